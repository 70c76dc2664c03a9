import {
  and,
  between,
  eq,
  getTableColumns,
  getTableName,
  is,
  type SQL,
  sql,
} from 'drizzle-orm';
import { type SQLiteColumn, SQLiteInteger } from 'drizzle-orm/sqlite-core';
import { groupBy, uniq } from 'es-toolkit/array';
import { mapValues, omit, pick } from 'es-toolkit/object';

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
    const { table, entityIdColumn, fields, syncedWhen } = syncedTable;
    const rows = await database
      .select(
        mapValues(
          pick(getTableColumns(table), ['id', ...fields]),
          selectUploadValue,
        ),
      )
      .from(table)
      .where(
        and(
          eq(entityIdColumn, entityId),
          isNew
            ? undefined
            : isInList(table.id, [entityId, ...Object.keys(markersByRecordId)]),
          syncedWhen && sql.raw(syncedWhen(getTableName(table))),
        ),
      );
    return rows.map(row =>
      buildRecordUpload(row, markersByRecordId[String(row.id)] ?? [], isNew),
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

/** SQLite keeps a fraction written to an integer column, such as a sensor's timestamp. The API refuses it. */
function selectUploadValue(column: SQLiteColumn): SQLiteColumn | SQL {
  return is(column, SQLiteInteger) ? sql`round(${column})` : column;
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

  const editedFields = listFields('update');
  const isNew =
    isEntityNew || markers.some(marker => marker.operation === 'create');
  // The response to an earlier attempt may have been lost. The server then applies only
  // `editedFields`, so that the repeated creation cannot undo another phone's edits.
  const upload: Upload = isNew
    ? { ...row, editedFields }
    : pick(row, ['id', ...editedFields]);
  for (const flag of listFields('flag')) {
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
