import { isEqual } from 'es-toolkit/predicate';

import type { Database } from '../../../core/database/database';
import type { NewChangeMarker } from '../../../core/database/schema';
import { isInList } from '../../../core/database/sql-conditions';
import {
  ENTITY_TABLES,
  SYNCED_TABLES,
} from '../constants/synced-tables.constant';
import type { ChangePage } from '../interfaces/sync.interface';
import type { SyncedTable } from '../interfaces/synced-table.interface';
import type { SyncApi } from '../repositories/sync-api.repository';
import {
  listSyncedRows,
  readSyncedRecords,
} from '../repositories/synced-record.repository';
import { groupRecordsByTable } from '../utils/change-page.util';

interface LostChangeDependencies {
  database: Database;
  syncApi: SyncApi;
}

interface Comparison {
  isWrittenSinceRestore: boolean;
  lostFields: string[];
}

/** These are restored to a record that has no value for them, even if it was written since. */
const PRESERVED_FIELDS = ['protected', 'note'];

/** A trip and its odometer entry share an id. */
function getRecordKey({ entity }: SyncedTable, recordId: string): string {
  return `${entity}:${recordId}`;
}

/** Compares each record that both the phone and the server have. The result is by record key. */
async function compareWithServer(
  { database, syncApi }: LostChangeDependencies,
  lostCursor: number,
): Promise<Map<string, Comparison>> {
  const comparisons = new Map<string, Comparison>();
  let page: ChangePage | undefined;
  do {
    page = await syncApi.fetchChanges(page?.cursor ?? 0);
    for (const [syncedTable, records] of groupRecordsByTable(page)) {
      const recordsById = new Map(records.map(record => [record.id, record]));
      const isInPage = isInList(syncedTable.table.id, [...recordsById.keys()]);
      for (const local of await readSyncedRecords(
        database,
        syncedTable,
        isInPage,
      )) {
        const remote = recordsById.get(local.id)!;
        const isWrittenSinceRestore = remote.revision > lostCursor;
        const lostFields = isWrittenSinceRestore
          ? PRESERVED_FIELDS.filter(field => local[field] && !remote[field])
          : syncedTable.fields.filter(
              field => !isEqual(local[field], remote[field]),
            );
        comparisons.set(getRecordKey(syncedTable, local.id), {
          isWrittenSinceRestore,
          lostFields,
        });
      }
    }
  } while (page.hasMore);
  return comparisons;
}

/**
 * Returns the markers that upload what the server lost when it was restored from a backup older
 * than `lostCursor`. This phone's values are the newer ones, except in records written since.
 */
export async function findLostChanges(
  dependencies: LostChangeDependencies,
  lostCursor: number,
): Promise<NewChangeMarker[]> {
  const comparisons = await compareWithServer(dependencies, lostCursor);
  const markers: NewChangeMarker[] = [];

  for (const syncedTable of SYNCED_TABLES) {
    const rows = await listSyncedRows(dependencies.database, syncedTable);
    for (const { entityId, recordId, isDerived } of rows) {
      const reference = { entity: syncedTable.entity, entityId, recordId };
      const comparison = comparisons.get(getRecordKey(syncedTable, recordId));
      // A phone that never downloaded a trip's points creates the trip without them.
      const mayLackPoints =
        syncedTable === ENTITY_TABLES.trip && comparison?.isWrittenSinceRestore;
      if (!comparison || mayLackPoints) {
        markers.push({ ...reference, operation: 'create' });
      }
      for (const field of comparison?.lostFields ?? []) {
        if (!isDerived?.[field]) {
          markers.push({ ...reference, operation: 'update', field });
        }
      }
    }
  }
  return markers;
}
