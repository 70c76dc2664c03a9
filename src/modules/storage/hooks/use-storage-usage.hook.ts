import { trips, videoSegments } from '../../../core/database/schema';
import { useDatabaseQuery } from '../../../core/database/use-database-query.hook';
import type { StorageUsage } from '../interfaces/storage.interface';
import { useStorageServices } from '../storage.context';
import { calculateUsage } from '../utils/storage-usage.util';

/** Returns the size of the video on this phone. Both sizes are 0 until `isLoaded`. */
export function useStorageUsage(): StorageUsage & { isLoaded: boolean } {
  const { videos } = useStorageServices();
  const { data } = useDatabaseQuery({
    queryKey: ['storage', 'usage'],
    tables: [trips, videoSegments],
    queryFn: async () => calculateUsage(await videos.listLocalSegments()),
  });
  return { usedBytes: 0, protectedBytes: 0, ...data, isLoaded: Boolean(data) };
}
