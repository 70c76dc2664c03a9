import type { AccountDependencies } from '../../core/account-dependencies';
import type { VehicleServices } from '../vehicles/vehicles.services';
import type { RemoteTripSource } from './interfaces/remote-trip-source.interface';
import {
  createNoteDraftRepository,
  type NoteDraftRepository,
} from './repositories/note-draft.repository';
import { createTrackRepository } from './repositories/track.repository';
import {
  createTripRepository,
  type TripRepository,
} from './repositories/trip.repository';
import {
  createTrackService,
  type TrackService,
} from './services/track.service';
import {
  createTripEditor,
  type TripEditor,
} from './services/trip-editor.service';
import {
  createTripExports,
  type TripExports,
} from './services/trip-export.service';

interface TripDependencies extends Pick<
  AccountDependencies,
  'accountDirectory' | 'accountStorage' | 'adapters' | 'database'
> {
  remoteTripSource: RemoteTripSource;
  vehicles: VehicleServices;
}

export interface TripServices {
  exports: TripExports;
  noteDrafts: NoteDraftRepository;
  remoteTripSource: RemoteTripSource;
  tracks: TrackService;
  tripEditor: TripEditor;
  tripRepository: TripRepository;
}

export function createTripServices(
  dependencies: TripDependencies,
): TripServices {
  const { accountStorage, database, remoteTripSource } = dependencies;
  const noteDrafts = createNoteDraftRepository(accountStorage);
  const tracks = createTrackService(
    createTrackRepository(database),
    remoteTripSource,
  );
  const tripRepository = createTripRepository(database);
  return {
    exports: createTripExports({ ...dependencies, tracks }),
    noteDrafts,
    remoteTripSource,
    tracks,
    tripEditor: createTripEditor({
      ...dependencies,
      noteDrafts,
      tripRepository,
    }),
    tripRepository,
  };
}
