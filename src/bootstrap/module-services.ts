import type { AccountDependencies } from '../core/account-dependencies';
import type { AuthServices } from '../modules/auth/auth.services';
import {
  createFeedbackServices,
  type FeedbackServices,
} from '../modules/feedback/feedback.services';
import {
  createHistoryServices,
  type HistoryServices,
} from '../modules/history/history.services';
import {
  createLiveServices,
  type LiveServices,
} from '../modules/live/live.services';
import {
  createLocationServices,
  type LocationServices,
} from '../modules/locations/locations.services';
import type { PreferenceServices } from '../modules/preferences/preferences.services';
import {
  createRecordingServices,
  type RecordingServices,
} from '../modules/recording/recording.services';
import {
  createReportServices,
  type ReportServices,
} from '../modules/reports/reports.services';
import {
  createStorageServices,
  type StorageServices,
} from '../modules/storage/storage.services';
import { createRemoteTripSource } from '../modules/sync/repositories/remote-trip.repository';
import {
  createSyncServices,
  type SyncServices,
} from '../modules/sync/sync.services';
import {
  createTripServices,
  type TripServices,
} from '../modules/trips/trips.services';
import {
  createVehicleServices,
  type VehicleServices,
} from '../modules/vehicles/vehicles.services';
import type { AccountStore } from '../store/account-store';

export interface ModuleDependencies extends AccountDependencies {
  session: AuthServices['session'];
  store: AccountStore['store'];
  preferences: PreferenceServices;
}

export interface ModuleServices {
  vehicles: VehicleServices;
  feedback: FeedbackServices;
  locations: LocationServices;
  trips: TripServices;
  history: HistoryServices;
  storage: StorageServices;
  sync: SyncServices;
  live: LiveServices;
  recording: RecordingServices;
  reports: ReportServices;
}

/** Creates the services in three layers. Each layer depends only on those before it. */
export async function createModuleServices(
  base: ModuleDependencies,
): Promise<ModuleServices> {
  const beforeTrips = {
    ...base,
    vehicles: createVehicleServices(base),
    feedback: createFeedbackServices(base),
    locations: createLocationServices(base),
    live: createLiveServices(base),
    remoteTripSource: createRemoteTripSource(base),
  };
  const withTrips = { ...beforeTrips, trips: createTripServices(beforeTrips) };
  const withStorage = {
    ...withTrips,
    storage: createStorageServices(withTrips),
  };

  return {
    ...withStorage,
    sync: await createSyncServices(withStorage),
    history: createHistoryServices(withStorage),
    recording: createRecordingServices(withStorage),
    reports: createReportServices(withStorage),
  };
}
