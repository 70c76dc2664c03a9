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

/** A trip's child records get the trip's revision. */
export function groupRecordsByTable(
  page: ChangePage,
): [SyncedTable, PulledRecord[]][] {
  const listChildRecords = (
    name: keyof typeof TRIP_CHILD_TABLES,
  ): PulledRecord[] =>
    page.trips.flatMap(trip =>
      trip[name].map(record => ({ ...record, revision: trip.revision })),
    );
  return [
    [ENTITY_TABLES.vehicle, page.vehicles],
    [ENTITY_TABLES.odometerEntry, page.odometerEntries],
    [ENTITY_TABLES.savedLocation, page.savedLocations],
    [ENTITY_TABLES.trip, page.trips],
    [TRIP_CHILD_TABLES.events, listChildRecords('events')],
    [TRIP_CHILD_TABLES.incidents, listChildRecords('incidents')],
    [TRIP_CHILD_TABLES.segments, listChildRecords('segments')],
  ];
}
