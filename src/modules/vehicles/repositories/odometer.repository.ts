import {
  and,
  desc,
  eq,
  getTableColumns,
  gt,
  gte,
  lte,
  ne,
  sql,
} from 'drizzle-orm';

import type { Database, WriteStatement } from '../../../core/database/database';
import {
  odometerEntries as entries,
  type OdometerEntry,
  trips,
} from '../../../core/database/schema';
import type {
  OdometerCursor,
  OdometerHistoryPage,
} from '../interfaces/odometer.interface';
import {
  selectDerivedReadings,
  selectFirstManualTimestamp,
} from '../utils/odometer-sql.util';

interface EntrySearch {
  vehicleId: string;
  recordedAt: number;
  excludedId?: string;
}

export interface OdometerRepository {
  findEntry(entryId: string): Promise<OdometerEntry | undefined>;
  /** Finds the latest entry at or before `recordedAt` that has a reading. */
  findPreviousEntry(search: EntrySearch): Promise<OdometerEntry | undefined>;
  findNextManualEntry(search: EntrySearch): Promise<OdometerEntry | undefined>;
  /** Lists the entries that have a reading, newest first. */
  listHistoryPage(
    vehicleId: string,
    cursor: OdometerCursor | null,
  ): Promise<OdometerHistoryPage>;
  buildUpsert(entry: OdometerEntry): WriteStatement;
  buildDelete(entryId: string): WriteStatement;
  /** Adds the entries of trips that ended after the first manual entry and have none yet. */
  buildMissingTripEntriesInsert(vehicleId: string): WriteStatement;
  /** Recomputes the reading of each trip entry recorded at or after `fromMs`. */
  buildReadingsUpdate(vehicleId: string, fromMs: number): WriteStatement;
}

export const HISTORY_PAGE_SIZE = 30;

const NEWEST_FIRST = [desc(entries.recordedAt), desc(entries.id)];

export function createOdometerRepository(
  database: Database,
): OdometerRepository {
  return {
    findEntry: entryId =>
      database.select().from(entries).where(eq(entries.id, entryId)).get(),

    findPreviousEntry: ({ vehicleId, recordedAt, excludedId = '' }) =>
      database
        .select()
        .from(entries)
        .where(
          and(
            eq(entries.vehicleId, vehicleId),
            gte(
              entries.recordedAt,
              selectFirstManualTimestamp(vehicleId, excludedId),
            ),
            lte(entries.recordedAt, recordedAt),
            ne(entries.id, excludedId),
          ),
        )
        .orderBy(...NEWEST_FIRST)
        .limit(1)
        .get(),

    findNextManualEntry: ({ vehicleId, recordedAt, excludedId = '' }) =>
      database
        .select()
        .from(entries)
        .where(
          and(
            eq(entries.vehicleId, vehicleId),
            eq(entries.source, 'manual'),
            gt(entries.recordedAt, recordedAt),
            ne(entries.id, excludedId),
          ),
        )
        .orderBy(entries.recordedAt, entries.id)
        .limit(1)
        .get(),

    async listHistoryPage(vehicleId, cursor) {
      const rows = await database
        .select({ ...getTableColumns(entries), existingTripId: trips.id })
        .from(entries)
        .leftJoin(trips, eq(trips.id, entries.tripId))
        .where(
          and(
            eq(entries.vehicleId, vehicleId),
            gte(entries.recordedAt, selectFirstManualTimestamp(vehicleId)),
            cursor
              ? sql`(${entries.recordedAt}, ${entries.id}) < (${cursor.recordedAt}, ${cursor.id})`
              : undefined,
          ),
        )
        .orderBy(...NEWEST_FIRST)
        .limit(HISTORY_PAGE_SIZE);
      return { entries: rows, nextCursor: rows[HISTORY_PAGE_SIZE - 1] ?? null };
    },

    buildUpsert: ({ id, ...values }) =>
      database
        .insert(entries)
        .values({ id, ...values })
        .onConflictDoUpdate({ target: entries.id, set: values }),

    buildDelete: entryId =>
      database.delete(entries).where(eq(entries.id, entryId)),

    buildMissingTripEntriesInsert: vehicleId =>
      database
        .insert(entries)
        .select(
          database
            .select({
              id: trips.id,
              vehicleId: trips.vehicleId,
              tripId: trips.id,
              source: sql`'trip'`.as('source'),
              readingKm: sql`0`.as('reading_km'),
              distanceM: trips.distanceM,
              recordedAt: trips.endedAt,
            })
            .from(trips)
            .where(
              and(
                eq(trips.vehicleId, vehicleId),
                gte(trips.endedAt, selectFirstManualTimestamp(vehicleId)),
              ),
            ),
        )
        .onConflictDoNothing(),

    buildReadingsUpdate: (vehicleId, fromMs) =>
      database
        .update(entries)
        .set({ readingKm: sql`derived.reading_km` })
        .from(sql`${selectDerivedReadings(vehicleId, fromMs)} as derived`)
        .where(
          and(
            eq(entries.id, sql`derived.id`),
            eq(entries.source, 'trip'),
            ne(entries.readingKm, sql`derived.reading_km`),
          ),
        ),
  };
}
