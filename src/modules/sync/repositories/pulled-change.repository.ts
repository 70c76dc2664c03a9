import { and, eq, exists, inArray, not, or, type SQL, sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit/array';

import type { ApiSchemas } from '../../../core/api/api-schemas';
import {
  type Database,
  executeBatch,
  type WriteStatement,
} from '../../../core/database/database';
import {
  type NewChangeMarker,
  pendingChanges,
  type SyncEntity,
  type SyncState,
  syncState,
  trips,
  vehicles,
  type VideoSegment,
  videoSegments,
} from '../../../core/database/schema';
import { isInList } from '../../../core/database/sql-conditions';
import {
  ENTITY_TABLES,
  TRIP_CHILD_TABLES,
} from '../constants/synced-tables.constant';
import type { ChangePage } from '../interfaces/sync.interface';
import type { SyncedTable } from '../interfaces/synced-table.interface';
import { listChildRecords, listDeletedIds } from '../utils/change-page.util';
import {
  buildMergeAssignments,
  buildPendingFieldCondition,
} from '../utils/merge-sql.util';

export interface PulledChangeRepository {
  getSyncState(): Promise<SyncState>;
  /** Stores the page and its cursor in one transaction. Unpushed local changes win. */
  applyPage(page: ChangePage): Promise<void>;
  markPullComplete(): Promise<void>;
  /** Stores `markers` and returns the cursor to 0 in one transaction. */
  restartPull(markers: NewChangeMarker[]): Promise<void>;
}

/** Keeps a statement well below SQLite's 32,766 parameters. */
const ROWS_PER_INSERT = 500;

function getInitialState({
  remoteKey,
  isDeleted,
}: ApiSchemas['VideoSegment']): VideoSegment['state'] {
  if (remoteKey !== null) {
    return 'uploaded';
  }
  return isDeleted ? 'deleted' : 'local';
}

export function createPulledChangeRepository(
  database: Database,
): PulledChangeRepository {
  const hasTrips = exists(
    database
      .select({ id: trips.id })
      .from(trips)
      .where(eq(trips.vehicleId, vehicles.id)),
  );

  function buildUpserts(
    syncedTable: SyncedTable,
    rows: object[],
    otherAssignments: Record<string, SQL> = {},
  ): WriteStatement[] {
    const { table } = syncedTable;
    const set = { ...buildMergeAssignments(syncedTable), ...otherAssignments };
    return chunk(rows, ROWS_PER_INSERT).map(values =>
      database
        .insert(table)
        .values(values)
        .onConflictDoUpdate({ target: table.id, set }),
    );
  }

  function buildTripUpserts(page: ChangePage): WriteStatement[] {
    const { events, incidents, segments } = TRIP_CHILD_TABLES;
    const segmentRows = listChildRecords(page, trip => trip.segments).map(
      segment => ({ ...segment, state: getInitialState(segment) }),
    );
    const { state, localUri } = videoSegments;

    return [
      ...buildUpserts(ENTITY_TABLES.trip, page.trips, {
        updatedAt: sql`excluded.updated_at`,
      }),
      ...buildUpserts(
        events,
        listChildRecords(page, trip => trip.events),
      ),
      ...buildUpserts(
        incidents,
        listChildRecords(page, trip => trip.incidents),
      ),
      ...buildUpserts(segments, segmentRows, {
        remoteKey: sql`excluded.remote_key`,
        state: sql`case
          when ${sql.raw(buildPendingFieldCondition(segments, 'isDeleted'))} then ${state}
          when excluded.state = 'uploaded' then 'uploaded'
          when ${state} <> 'uploaded' and excluded.state <> 'deleted' then ${state}
          when ${localUri} is null then 'deleted'
          else 'local' end`,
      }),
    ];
  }

  /** Also deletes again any pulled row whose local tombstone has not been pushed yet. */
  function buildDeletion(
    page: ChangePage,
    entity: SyncEntity,
    condition?: SQL,
  ): WriteStatement[] {
    const { table } = ENTITY_TABLES[entity];
    const deletedIds = listDeletedIds(page, entity);
    const isEntityMarker = eq(pendingChanges.entity, entity);
    const locallyDeletedIds = database
      .select({ id: pendingChanges.entityId })
      .from(pendingChanges)
      .where(and(isEntityMarker, eq(pendingChanges.operation, 'delete')));
    const isRowKept = exists(
      database
        .select({ id: table.id })
        .from(table)
        .where(eq(table.id, pendingChanges.entityId)),
    );

    return [
      database
        .delete(table)
        .where(
          and(
            or(
              isInList(table.id, deletedIds),
              inArray(table.id, locallyDeletedIds),
            ),
            condition,
          ),
        ),
      database
        .delete(pendingChanges)
        .where(
          and(
            isEntityMarker,
            isInList(pendingChanges.entityId, deletedIds),
            not(isRowKept),
          ),
        ),
    ];
  }

  /** Archives each deleted vehicle that was kept for its trips, and asks the server to do the same. */
  function buildVehicleRestoration(page: ChangePage): WriteStatement[] {
    const isKept = isInList(vehicles.id, listDeletedIds(page, 'vehicle'));
    return [
      database.update(vehicles).set({ archived: true }).where(isKept),
      database.run(sql`
        insert into pending_changes (entity, entity_id, record_id, operation, field)
        select 'vehicle', id, id, 'flag', 'restore' from vehicles where ${isKept}`),
    ];
  }

  return {
    async getSyncState() {
      const [state] = await database.select().from(syncState);
      return state;
    },

    applyPage: page =>
      executeBatch(database, [
        database.update(syncState).set({ isApplyingPull: true }),
        ...buildUpserts(ENTITY_TABLES.vehicle, page.vehicles),
        ...buildUpserts(ENTITY_TABLES.savedLocation, page.savedLocations),
        ...buildUpserts(ENTITY_TABLES.odometerEntry, page.odometerEntries),
        ...buildTripUpserts(page),
        ...buildDeletion(page, 'trip'),
        ...buildDeletion(page, 'odometerEntry'),
        ...buildDeletion(page, 'savedLocation'),
        ...buildDeletion(page, 'vehicle', not(hasTrips)),
        ...buildVehicleRestoration(page),
        database.update(syncState).set({
          isApplyingPull: false,
          isPullIncomplete: true,
          pullCursor: page.cursor,
        }),
      ]),

    async markPullComplete() {
      await database.update(syncState).set({ isPullIncomplete: false });
    },

    restartPull: markers =>
      executeBatch(database, [
        ...chunk(markers, ROWS_PER_INSERT).map(values =>
          database.insert(pendingChanges).values(values),
        ),
        database
          .update(syncState)
          .set({ pullCursor: 0, isPullIncomplete: true }),
      ]),
  };
}
