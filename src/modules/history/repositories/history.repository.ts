import {
  and,
  count,
  desc,
  eq,
  exists,
  getTableColumns,
  gte,
  lte,
  ne,
  not,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';

import type { Database } from '../../../core/database/database';
import {
  incidents,
  odometerEntries,
  savedLocations,
  trips,
  vehicles,
} from '../../../core/database/schema';
import {
  IS_UNFINISHED_TRIP,
  isInList,
} from '../../../core/database/sql-conditions';
import type {
  MileageRecord,
  PageCursor,
  TripFilter,
  TripPage,
  VehicleTotals,
} from '../interfaces/history.interface';

const PAGE_SIZE = 30;
const SORT_COLUMNS = [trips.startDate, trips.startedAt, trips.id];
const SEARCHED_COLUMNS = [trips.startLabel, trips.endLabel, trips.note];

export interface TripCriteria extends Omit<TripFilter, 'searchText'> {
  /** For each search term, the labels and notes that match it. A trip needs one from every list. */
  textsPerTerm: string[][];
}

export interface HistoryRepository {
  listSearchableTexts(): Promise<string[]>;
  readTripPage(
    criteria: TripCriteria,
    cursor: PageCursor | null,
  ): Promise<TripPage>;
  countTrips(criteria: TripCriteria): Promise<number>;
  /** The longest distance first. Vehicles without a matching trip are absent. */
  listVehicleTotals(criteria: TripCriteria): Promise<VehicleTotals[]>;
  /** Oldest first. */
  listMileageRecords(criteria: TripCriteria): Promise<MileageRecord[]>;
}

export function createHistoryRepository(database: Database): HistoryRepository {
  function hasIncident(condition: SQL): SQL {
    return exists(
      database
        .select({ id: incidents.id })
        .from(incidents)
        .where(and(eq(incidents.tripId, trips.id), condition)),
    );
  }

  const hasProtection = sql`(${trips.protected} or ${hasIncident(eq(incidents.protected, true))})`;

  function buildCondition({
    fromDate,
    toDate,
    vehicleId,
    isProtected,
    textsPerTerm,
  }: TripCriteria): SQL | undefined {
    return and(
      fromDate ? gte(trips.startDate, fromDate) : undefined,
      toDate ? lte(trips.startDate, toDate) : undefined,
      vehicleId ? eq(trips.vehicleId, vehicleId) : undefined,
      isProtected ? hasProtection : undefined,
      ...textsPerTerm.map(texts =>
        or(...SEARCHED_COLUMNS.map(column => isInList(column, texts))),
      ),
    );
  }

  return {
    async listSearchableTexts() {
      const rows = await database
        .select({ text: savedLocations.name })
        .from(savedLocations)
        .union(
          database
            .select({ text: trips.note })
            .from(trips)
            .where(ne(trips.note, '')),
        );
      return rows.map(({ text }) => text);
    },

    async readTripPage(criteria, cursor) {
      const isAfterCursor = cursor
        ? sql`${SORT_COLUMNS} < (${cursor.startDate}, ${cursor.startedAt}, ${cursor.id})`
        : undefined;
      const rows = await database
        .select({
          ...getTableColumns(trips),
          hasImpact: hasIncident(eq(incidents.source, 'impact')).mapWith(
            Boolean,
          ),
          hasSavedClip: hasIncident(eq(incidents.source, 'manual')).mapWith(
            Boolean,
          ),
          hasProtection: hasProtection.mapWith(Boolean),
        })
        .from(trips)
        .where(
          and(not(IS_UNFINISHED_TRIP), buildCondition(criteria), isAfterCursor),
        )
        .orderBy(...SORT_COLUMNS.map(desc))
        .limit(PAGE_SIZE);
      return { trips: rows, nextCursor: rows.at(PAGE_SIZE - 1) ?? null };
    },

    async countTrips(criteria) {
      // SQLite counts a whole table without reading its rows, so the unfinished trips are subtracted.
      const condition = buildCondition(criteria);
      const tripCount = await database.$count(trips, condition);
      const unfinishedCount = await database.$count(
        trips,
        and(IS_UNFINISHED_TRIP, condition),
      );
      return tripCount - unfinishedCount;
    },

    listVehicleTotals: criteria =>
      database
        .select({
          vehicleId: trips.vehicleId,
          vehicleName: vehicles.name,
          tripCount: count(),
          distanceM: sql<number>`total(${trips.distanceM})`,
        })
        .from(trips)
        .innerJoin(vehicles, eq(vehicles.id, trips.vehicleId))
        .where(and(not(IS_UNFINISHED_TRIP), buildCondition(criteria)))
        // Without the unary plus, SQLite scans all of trips_vehicle_start when `toDate` is absent.
        .groupBy(sql`+${trips.vehicleId}`)
        .orderBy(({ distanceM }) => desc(distanceM)),

    listMileageRecords: criteria =>
      database
        .select({
          trip: trips,
          vehicleName: vehicles.name,
          plate: vehicles.plate,
          readingKm: odometerEntries.readingKm,
        })
        .from(trips)
        .innerJoin(vehicles, eq(vehicles.id, trips.vehicleId))
        .leftJoin(odometerEntries, eq(odometerEntries.tripId, trips.id))
        .where(and(not(IS_UNFINISHED_TRIP), buildCondition(criteria)))
        .orderBy(...SORT_COLUMNS),
  };
}
