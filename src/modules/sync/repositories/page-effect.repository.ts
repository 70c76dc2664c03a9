import { uniq } from 'es-toolkit/array';

import type { Database } from '../../../core/database/database';
import {
  drivingEvents,
  incidents,
  odometerEntries,
  trips,
} from '../../../core/database/schema';
import { isInList } from '../../../core/database/sql-conditions';
import type { ChangePage } from '../interfaces/sync.interface';
import { listDeletedIds } from '../utils/change-page.util';

/** Lists the stored trips in which `page` changes an event's `dismissed` or an incident's `protected`. */
export async function listTripIdsWithToggledChildren(
  database: Database,
  page: ChangePage,
): Promise<string[]> {
  const tripIds = page.trips.map(trip => trip.id);
  const storedToggles = await database
    .select({ id: drivingEvents.id, value: drivingEvents.dismissed })
    .from(drivingEvents)
    .where(isInList(drivingEvents.tripId, tripIds))
    .unionAll(
      database
        .select({ id: incidents.id, value: incidents.protected })
        .from(incidents)
        .where(isInList(incidents.tripId, tripIds)),
    );
  const storedValues = new Map(
    storedToggles.map(({ id, value }) => [id, value]),
  );

  return page.trips
    .filter(
      trip =>
        trip.events.some(
          event => storedValues.get(event.id) === !event.dismissed,
        ) ||
        trip.incidents.some(
          incident => storedValues.get(incident.id) === !incident.protected,
        ),
    )
    .map(trip => trip.id);
}

/** Lists the vehicles that gain a trip, or in which an odometer entry changes, arrives or leaves. */
export async function listAffectedVehicleIds(
  database: Database,
  page: ChangePage,
): Promise<string[]> {
  const storedEntries = await database
    .select({ vehicleId: odometerEntries.vehicleId })
    .from(odometerEntries)
    .where(
      isInList(odometerEntries.id, [
        ...page.odometerEntries.map(entry => entry.id),
        ...listDeletedIds(page, 'odometerEntry'),
      ]),
    );
  const storedTrips = await database
    .select({ id: trips.id, vehicleId: trips.vehicleId })
    .from(trips)
    .where(
      isInList(
        trips.id,
        page.trips.map(trip => trip.id),
      ),
    );
  const storedVehicleIds = new Map(
    storedTrips.map(({ id, vehicleId }) => [id, vehicleId]),
  );
  const addedTrips = page.trips.filter(
    trip => storedVehicleIds.get(trip.id) !== trip.vehicleId,
  );

  return uniq(
    [...storedEntries, ...page.odometerEntries, ...addedTrips].map(
      record => record.vehicleId,
    ),
  );
}
