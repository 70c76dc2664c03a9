import type { AccountDependencies } from '../../core/account-dependencies';
import type { VehicleServices } from '../vehicles/vehicles.services';
import type { RemoteTripSource } from './interfaces/remote-trip-source.interface';
import { createTrackRepository } from './repositories/track.repository';
import {
  createTripRepository,
  type TripRepository,
} from './repositories/trip.repository';
import {
  createFileSharing,
  type FileSharing,
} from './services/file-sharing.service';
import {
  createTrackService,
  type TrackService,
} from './services/track.service';
import {
  createTripEditor,
  type TripEditor,
} from './services/trip-editor.service';

interface TripDependencies extends Pick<
  AccountDependencies,
  'accountDirectory' | 'adapters' | 'database'
> {
  remoteTripSource: RemoteTripSource;
  vehicles: VehicleServices;
}

export interface TripServices {
  exports: FileSharing;
  tracks: TrackService;
  tripEditor: TripEditor;
  tripRepository: TripRepository;
}

export function createTripServices(
  dependencies: TripDependencies,
): TripServices {
  const { accountDirectory, adapters, database, remoteTripSource } =
    dependencies;
  const tripRepository = createTripRepository(database);
  return {
    exports: createFileSharing(adapters, accountDirectory),
    tracks: createTrackService(
      createTrackRepository(database),
      remoteTripSource,
    ),
    tripEditor: createTripEditor({ ...dependencies, tripRepository }),
    tripRepository,
  };
}
