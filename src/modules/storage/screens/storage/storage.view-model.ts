import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useAdapters } from '../../../../core/adapters.context';
import { trips, videoSegments } from '../../../../core/database/schema';
import { useDatabaseQuery } from '../../../../core/database/use-database-query.hook';
import { useObservable } from '../../../../core/state/use-observable.hook';
import { usePreferences } from '../../../preferences/hooks/use-preferences.hook';
import { useStorageState } from '../../hooks/use-storage-state.hook';
import type {
  BackupActivity,
  TripVideo,
} from '../../interfaces/storage.interface';
import { useStorageServices } from '../../storage.context';
import type { StorageState } from '../../utils/storage-usage.util';

interface StorageViewModel {
  state: StorageState | null;
  videosQuery: UseQueryResult<TripVideo[]>;
  backupActivity: BackupActivity;
  /** Why backup is not progressing, while there is video to back up. */
  backupMessage: string | null;
  videoToDelete: TripVideo | null;
  setVideoToDelete(video: TripVideo | null): void;
  openTrip(tripId: string): void;
}

function useBackupDelayReason(): string | null {
  const { backupWifiOnly } = usePreferences();
  const backupNotice = useObservable(useStorageServices().backupNotice);
  const connectionType = useObservable(useAdapters().network.connectionType);

  if (backupWifiOnly && connectionType !== 'wifi') {
    return "Backup continues when you're on Wi-Fi.";
  }
  return connectionType === 'offline'
    ? "Backup continues when you're back online."
    : backupNotice;
}

export function useStorageViewModel(): StorageViewModel {
  const navigation = useNavigation();
  const { videos } = useStorageServices();
  const { isBackupEnabled } = usePreferences();
  const state = useStorageState();
  const delayReason = useBackupDelayReason();
  const [videoToDelete, setVideoToDelete] = useState<TripVideo | null>(null);
  const videosQuery = useDatabaseQuery({
    queryKey: ['storage', 'trip-videos'],
    tables: [trips, videoSegments],
    queryFn: videos.listTripVideos,
  });

  const hasPendingVideo = videosQuery.data?.some(({ segments }) =>
    segments.some(segment => segment.state !== 'uploaded'),
  );
  const enabledActivity = delayReason === null ? 'running' : 'waiting';

  return {
    state,
    videosQuery,
    backupActivity: isBackupEnabled ? enabledActivity : 'off',
    backupMessage: isBackupEnabled && hasPendingVideo ? delayReason : null,
    videoToDelete,
    setVideoToDelete,
    openTrip: tripId => navigation.navigate('TripDetail', { tripId }),
  };
}
