import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useAdapters } from '../../../core/adapters.context';
import { usePreferences } from '../../preferences/hooks/use-preferences.hook';
import type { StorageState } from '../utils/storage-usage.util';
import { useStorageUsage } from './use-storage-usage.hook';

const DISK_POLL_INTERVAL_MS = 5_000;

/** Returns the inputs of the storage meter and its warnings, or null while they load. */
export function useStorageState(): StorageState | null {
  const { device } = useAdapters();
  const { storageLimitMb, autoDelete, quality } = usePreferences();
  const { isLoaded, ...usage } = useStorageUsage();
  const { data: diskSpace = null } = useQuery({
    queryKey: ['storage', 'disk-space', usage.usedBytes],
    queryFn: () => device.getDiskSpace(),
    placeholderData: keepPreviousData,
    refetchInterval: DISK_POLL_INTERVAL_MS,
    gcTime: 0,
  });

  return isLoaded
    ? { ...usage, storageLimitMb, autoDelete, quality, diskSpace }
    : null;
}
