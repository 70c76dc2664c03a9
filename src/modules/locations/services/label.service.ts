import { eq } from 'drizzle-orm';

import {
  type Database,
  executeBatch,
  type WriteStatement,
} from '../../../core/database/database';
import {
  type SavedLocation,
  savedLocations,
  trips,
} from '../../../core/database/schema';
import { isInList } from '../../../core/database/sql-conditions';
import { createSerialQueue } from '../../../core/state/serial-queue';
import type { LatLng } from '../../../shared/utils/geo.util';
import { listLocations } from '../repositories/location.repository';
import {
  buildNearbyTripsCondition,
  buildRelabelStatements,
} from '../repositories/trip-label.repository';
import { findNearestLocation } from '../utils/nearest-location.util';

/** Keeps each trip end's label equal to the name of the nearest saved location. */
export interface LabelService {
  findLabel(position: LatLng): Promise<string | null>;
  /** Relabels the given trips, or all of them. */
  relabelTrips(tripIds?: string[]): Promise<void>;
  /** Adds `location`, or renames the one with its id. */
  saveLocation(location: SavedLocation): Promise<void>;
  removeLocation(location: SavedLocation): Promise<void>;
}

export function createLabelService(database: Database): LabelService {
  const runSerially = createSerialQueue();

  /** Commits `statement`, which replaces `location` by `replacements`, together with the new labels. */
  function commitLocationChange(
    location: SavedLocation,
    replacements: SavedLocation[],
    statement: WriteStatement,
  ): Promise<void> {
    return runSerially(async () => {
      const otherLocations = (await listLocations(database)).filter(
        ({ id }) => id !== location.id,
      );
      const relabelStatements = await buildRelabelStatements(
        database,
        [...otherLocations, ...replacements],
        buildNearbyTripsCondition(location),
      );
      await executeBatch(database, [statement, ...relabelStatements]);
    });
  }

  return {
    findLabel: async position =>
      findNearestLocation(await listLocations(database), position)?.name ??
      null,
    relabelTrips: tripIds =>
      runSerially(async () => {
        const locations = await listLocations(database);
        const condition = tripIds && isInList(trips.id, tripIds);
        await executeBatch(
          database,
          await buildRelabelStatements(database, locations, condition),
        );
      }),
    saveLocation: location =>
      commitLocationChange(
        location,
        [location],
        database
          .insert(savedLocations)
          .values(location)
          .onConflictDoUpdate({
            target: savedLocations.id,
            set: { name: location.name },
          }),
      ),
    removeLocation: location =>
      commitLocationChange(
        location,
        [],
        database
          .delete(savedLocations)
          .where(eq(savedLocations.id, location.id)),
      ),
  };
}
