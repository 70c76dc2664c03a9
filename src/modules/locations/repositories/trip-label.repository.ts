import { between, or, type SQL } from 'drizzle-orm';

import type { Database, WriteStatement } from '../../../core/database/database';
import { type SavedLocation, trips } from '../../../core/database/schema';
import { isInList } from '../../../core/database/sql-conditions';
import {
  findNearestLocation,
  LABEL_RADIUS_LATITUDE_DEGREES,
} from '../utils/nearest-location.util';

const TRIP_ENDS = [
  { labelField: 'startLabel', lat: trips.startLat, lng: trips.startLng },
  { labelField: 'endLabel', lat: trips.endLat, lng: trips.endLng },
] as const;

/** Matches at least every trip whose labels `location` can affect. */
export function buildNearbyTripsCondition({
  lat,
}: SavedLocation): SQL | undefined {
  return or(
    ...TRIP_ENDS.map(end =>
      between(
        end.lat,
        lat - LABEL_RADIUS_LATITUDE_DEGREES,
        lat + LABEL_RADIUS_LATITUDE_DEGREES,
      ),
    ),
  );
}

/** Returns the updates that make the labels of the trips matching `condition` agree with `locations`. */
export async function buildRelabelStatements(
  database: Database,
  locations: SavedLocation[],
  condition: SQL | undefined,
): Promise<WriteStatement[]> {
  const statements: WriteStatement[] = [];

  for (const { labelField, ...positionColumns } of TRIP_ENDS) {
    const ends = await database
      .select({ id: trips.id, label: trips[labelField], ...positionColumns })
      .from(trips)
      .where(condition);

    const tripIdsByNewLabel = new Map<string | null, string[]>();
    for (const { id, label, lat, lng } of ends) {
      const location =
        lat === null || lng === null
          ? undefined
          : findNearestLocation(locations, { lat, lng });
      const newLabel = location?.name ?? null;
      if (newLabel !== label) {
        const tripIds = tripIdsByNewLabel.get(newLabel) ?? [];
        tripIds.push(id);
        tripIdsByNewLabel.set(newLabel, tripIds);
      }
    }

    for (const [newLabel, tripIds] of tripIdsByNewLabel) {
      statements.push(
        database
          .update(trips)
          .set({ [labelField]: newLabel })
          .where(isInList(trips.id, tripIds)),
      );
    }
  }

  return statements;
}
