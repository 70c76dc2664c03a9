import { and, between, eq } from 'drizzle-orm';
import { groupBy, uniq } from 'es-toolkit/array';
import { omit, pick } from 'es-toolkit/object';

import type { Database } from '../../../core/database/database';
import { type ChangeMarker, trackPoints } from '../../../core/database/schema';
import { isInList } from '../../../core/database/sql-conditions';
import {
  ENTITY_TABLES,
  TRIP_CHILD_TABLES,
} from '../constants/synced-tables.constant';
import type { PendingEntity, Upload } from '../interfaces/sync.interface';
import type { SyncedTable } from '../interfaces/synced-table.interface';
import {
  encodeTrackPoints,
  type TrackPointRow,
} from '../utils/track-points.util';
import { readSyncedRecords } from './synced-record.repository';

export type UploadSubject = Pick<
  PendingEntity,
  'entity' | 'entityId' | 'isNew'
>;

/** Reads the current values of what `markers` name. Resolves to null if the entity's row is gone. */
export async function readUpload(
  database: Database,
  { entity, entityId, isNew }: UploadSubject,
  markers: ChangeMarker[],
): Promise<Upload | null> {
  const markersByRecordId = groupBy(markers, marker => marker.recordId);

  async function readRecords(syncedTable: SyncedTable): Promise<Upload[]> {
    const { table, entityIdColumn } = syncedTable;
    const rows = await readSyncedRecords(
      database,
      syncedTable,
      and(
        eq(entityIdColumn, entityId),
        isNew
          ? undefined
          : isInList(table.id, [entityId, ...Object.keys(markersByRecordId)]),
      ),
    );
    return rows.map(row =>
      buildRecordUpload(row, markersByRecordId[row.id] ?? [], isNew),
    );
  }

  const [upload] = await readRecords(ENTITY_TABLES[entity]);
  if (!upload) {
    return null;
  }
  if (entity !== 'trip') {
    return omit(upload, ['id']);
  }
  for (const [name, childTable] of Object.entries(TRIP_CHILD_TABLES)) {
    const records = await readRecords(childTable);
    if (records.length > 0) {
      upload[name] = records;
    }
  }
  if (isNew) {
    upload.points = encodeTrackPoints(await readTrackRows(database, entityId));
  }
  return upload;
}

function buildRecordUpload(
  row: Upload,
  markers: ChangeMarker[],
  isEntityNew: boolean,
): Upload {
  const listFields = (operation: ChangeMarker['operation']): string[] =>
    uniq(
      markers.flatMap(marker =>
        marker.operation === operation ? (marker.field ?? []) : [],
      ),
    );

  const flags = listFields('flag');
  const editedFields = [...listFields('update'), ...flags];
  const isNew =
    isEntityNew || markers.some(marker => marker.operation === 'create');
  // The response to an earlier attempt may have been lost. The server then applies only
  // `editedFields`, so that the repeated creation cannot undo another phone's edits.
  const upload: Upload = isNew
    ? { ...row, editedFields }
    : pick(row, ['id', ...editedFields]);
  for (const flag of flags) {
    upload[flag] = true;
  }
  return upload;
}

/** Returns raw rows: mapping a long trip to objects would block the JavaScript thread. */
async function readTrackRows(
  database: Database,
  tripId: string,
): Promise<TrackPointRow[]> {
  const { timestampMs, lat, lng, speedKmh, accuracyM, heading } = trackPoints;
  return database
    .select({ timestampMs, lat, lng, speedKmh, accuracyM, heading })
    .from(trackPoints)
    .where(
      and(
        eq(trackPoints.tripId, tripId),
        // The server would refuse the whole trip for one impossible coordinate.
        between(lat, -90, 90),
        between(lng, -180, 180),
      ),
    )
    .orderBy(trackPoints.id)
    .values() as Promise<TrackPointRow[]>;
}
