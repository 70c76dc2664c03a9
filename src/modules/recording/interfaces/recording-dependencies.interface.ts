import type { AccountDependencies } from '../../../core/account-dependencies';
import type { AuthServices } from '../../auth/auth.services';
import type { LiveServices } from '../../live/live.services';
import type { LocationServices } from '../../locations/locations.services';
import type { PreferenceServices } from '../../preferences/preferences.services';
import type { StorageServices } from '../../storage/storage.services';
import type { VehicleServices } from '../../vehicles/vehicles.services';

export interface RecordingDependencies extends Pick<
  AccountDependencies,
  'adapters' | 'database' | 'accountDirectory' | 'accountStorage'
> {
  preferences: Pick<PreferenceServices, 'getPreferences'>;
  session: Pick<AuthServices['session'], 'acquireSignOutLock'>;
  vehicles: Pick<VehicleServices, 'odometer'>;
  locations: Pick<LocationServices, 'labels'>;
  storage: Pick<StorageServices, 'videos' | 'evictSegments'>;
  live: {
    broadcast: Pick<
      LiveServices['broadcast'],
      'stopBroadcast' | 'setFrameEncoder' | 'updateTelemetry'
    >;
  };
}
