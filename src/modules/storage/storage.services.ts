import type { AccountDependencies } from '../../core/account-dependencies';
import { createObservable, type Observable } from '../../core/state/observable';
import type { PreferenceServices } from '../preferences/preferences.services';
import {
  createVideoRepository,
  type VideoRepository,
} from './repositories/video.repository';
import {
  createVideoDeletion,
  type VideoDeletion,
} from './services/video-deletion.service';

export interface StorageServices extends VideoDeletion {
  videos: VideoRepository;
  /** Why backup cannot continue, in the driver's words. The sync module sets it. */
  backupNotice: Observable<string | null>;
}

interface StorageDependencies extends Pick<
  AccountDependencies,
  'adapters' | 'database'
> {
  preferences: Pick<PreferenceServices, 'getPreferences'>;
}

export function createStorageServices({
  adapters,
  database,
  preferences,
}: StorageDependencies): StorageServices {
  const videos = createVideoRepository(database);
  return {
    ...createVideoDeletion({ adapters, videos, preferences }),
    videos,
    backupNotice: createObservable<string | null>(null),
  };
}
