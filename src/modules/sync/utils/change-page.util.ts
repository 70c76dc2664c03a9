import type { ApiSchemas } from '../../../core/api/api-schemas';
import type { SyncEntity } from '../../../core/database/schema';
import {
  ENTITY_TABLES,
  TRIP_CHILD_TABLES,
} from '../constants/synced-tables.constant';
import type { ChangePage, SyncedRecord } from '../interfaces/sync.interface';
import type { SyncedTable } from '../interfaces/synced-table.interface';

type PulledRecord = SyncedRecord & { revision: number };

export function listDeletedIds(page: ChangePage, entity: SyncEntity): string[] {
  return page.tombstones
    .filter(tombstone => tombstone.entity === entity)
    .map(tombstone => tombstone.id);
}

/** Lists one kind of child record of the page's trips, each with its trip's id and revision. */
export function listChildRecords<Child>(
  page: ChangePage,
  getChildren: (trip: ApiSchemas['Trip']) => Child[],
): (Child & { tripId: string; revision: number })[] {
  return page.trips.flatMap(trip =>
    getChildren(trip).map(child => ({
      ...child,
      tripId: trip.id,
      revision: trip.revision,
    })),
  );
}

export function groupRecordsByTable(
  page: ChangePage,
): [SyncedTable, PulledRecord[]][] {
  const { events, incidents, segments } = TRIP_CHILD_TABLES;
  return [
    [ENTITY_TABLES.vehicle, page.vehicles],
    [ENTITY_TABLES.odometerEntry, page.odometerEntries],
    [ENTITY_TABLES.savedLocation, page.savedLocations],
    [ENTITY_TABLES.trip, page.trips],
    [events, listChildRecords(page, trip => trip.events)],
    [incidents, listChildRecords(page, trip => trip.incidents)],
    [segments, listChildRecords(page, trip => trip.segments)],
  ];
}
