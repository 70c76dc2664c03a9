import { type Database, executeBatch } from '../../../core/database/database';
import type { LocationServices } from '../../locations/locations.services';
import { calculateScore } from '../../scoring';
import type { TripServices } from '../../trips/trips.services';
import { isSegmentProtectedByIncidents } from '../../trips/utils/incident-window.util';
import type { VehicleServices } from '../../vehicles/vehicles.services';
import type { ChangePage } from '../interfaces/sync.interface';
import {
  listAffectedVehicleIds,
  listTripIdsWithToggledChildren,
} from '../repositories/page-effect.repository';
import { listDeletedIds } from '../utils/change-page.util';

/** What a page makes out of date. */
export interface PageEffects {
  /** Undefined for every trip. */
  tripIdsToRelabel: string[] | undefined;
  tripIdsToReconcile: string[];
  vehicleIds: string[];
}

export interface DerivedDataService {
  /** Compares `page` with the stored rows, so it has to be called before the page is applied. */
  findPageEffects(page: ChangePage): Promise<PageEffects>;
  /**
   * Recomputes a trip's score and segment protection, and so queues any correction. They are wrong
   * after two phones have each changed a different event or incident of the trip.
   */
  reconcileTrip(tripId: string): Promise<void>;
  /** Recomputes the labels and odometer readings in `effects`, or all of them. */
  recomputeLabelsAndReadings(effects: PageEffects | null): Promise<void>;
}

export interface DerivedDataDependencies {
  database: Database;
  locations: Pick<LocationServices, 'labels'>;
  trips: Pick<TripServices, 'tripRepository'>;
  vehicles: Pick<VehicleServices, 'odometer' | 'vehicleRepository'>;
}

export function createDerivedDataService({
  database,
  locations,
  trips: { tripRepository },
  vehicles,
}: DerivedDataDependencies): DerivedDataService {
  return {
    async findPageEffects(page) {
      const hasLocationChanges =
        page.savedLocations.length > 0 ||
        listDeletedIds(page, 'savedLocation').length > 0;
      return {
        tripIdsToRelabel: hasLocationChanges
          ? undefined
          : page.trips.map(trip => trip.id),
        tripIdsToReconcile: await listTripIdsWithToggledChildren(
          database,
          page,
        ),
        vehicleIds: await listAffectedVehicleIds(database, page),
      };
    },

    async reconcileTrip(tripId) {
      const detail = await tripRepository.findTripDetail(tripId);
      if (!detail) {
        return;
      }
      const { trip, events, incidents, segments } = detail;
      const score = calculateScore({
        ...trip,
        events: events.filter(event => !event.dismissed),
      });
      const segmentsToProtect = segments.filter(
        segment =>
          !segment.protected &&
          isSegmentProtectedByIncidents(segment, incidents),
      );
      await executeBatch(database, [
        tripRepository.buildTripUpdate(tripId, { score }),
        ...segmentsToProtect.map(({ id }) =>
          tripRepository.buildSegmentUpdate(id, { protected: true }),
        ),
      ]);
    },

    async recomputeLabelsAndReadings(effects) {
      await locations.labels.relabelTrips(effects?.tripIdsToRelabel);
      const vehicleIds =
        effects?.vehicleIds ??
        (await vehicles.vehicleRepository.listVehicles()).map(({ id }) => id);
      for (const vehicleId of vehicleIds) {
        await vehicles.odometer.recomputeReadings(vehicleId);
      }
    },
  };
}
