import {
  and,
  between,
  eq,
  getTableColumns,
  getTableName,
  sql,
} from 'drizzle-orm';
import { groupBy, uniq } from 'es-toolkit/array';
import { omit, pick } from 'es-toolkit/object';

import type { Database } from '../../../core/database/database';
import { type ChangeMarker, trackPoints } from '../../../core/database/schema';
import { isInList } from '../../../core/database/sql-conditions';
import type { Fix } from '../../../core/interfaces/location.interface';
import {
  ENTITY_TABLES,
  TRIP_CHILD_TABLES,
} from '../constants/synced-tables.constant';
import type { PendingEntity, Upload } from '../interfaces/sync.interface';
import type { SyncedTable } from '../interfaces/synced-table.interface';
import { encodeTrackPoints } from '../utils/track-points.util';

/** Reads the current values of what `markers` name. Resolves to null if the entity's row is gone. */
export async function readUpload(
  database: Database,
  { entity, entityId, isNew }: PendingEntity,
  markers: ChangeMarker[],
): Promise<Upload | null> {
  const markersByRecordId = groupBy(markers, marker => marker.recordId);

  async function readRecords(syncedTable: SyncedTable): Promise<Upload[]> {
    const { table, entityIdColumn, fields, syncedWhen } = syncedTable;
    const rows = await database
      .select(pick(getTableColumns(table), ['id', ...fields]))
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
    upload.points = encodeTrackPoints(await readFixes(database, entityId));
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

async function readFixes(database: Database, tripId: string): Promise<Fix[]> {
  return database
    .select(omit(getTableColumns(trackPoints), ['id', 'tripId']))
    .from(trackPoints)
    .where(
      and(
        eq(trackPoints.tripId, tripId),
        // The server would refuse the whole trip for one impossible coordinate.
        between(trackPoints.lat, -90, 90),
        between(trackPoints.lng, -180, 180),
      ),
    )
    .orderBy(trackPoints.id);
}
