import {
  and,
  between,
  count,
  eq,
  isNotNull,
  lt,
  min,
  type SQL,
  sql,
} from 'drizzle-orm';

import type { Database } from '../../../core/database/database';
import { type Trip, trips } from '../../../core/database/schema';
import type { LocalDate } from '../../../shared/utils/local-date.util';
import { MIN_STREAK_SCORE } from '../constants/feedback.constant';
import type { DateRange, DaySummary } from '../interfaces/feedback.interface';

export interface DaySummaryRepository {
  /** In date order. Without `range`, every day. */
  listDays(range?: DateRange): Promise<DaySummary[]>;
  /** The length of the streak that ends on `lastDate`: 0 unless that day counts. */
  countStreakDays(lastDate: LocalDate): Promise<number>;
  /** The lowest score among the trips that started before `trip` on its day. */
  findEarlierMinScore(
    trip: Pick<Trip, 'startDate' | 'startedAt'>,
  ): Promise<number | null>;
}

/** Unfinished and very short trips have no score, and count towards no report or streak. */
export function buildScoredTripCondition(range?: DateRange): SQL | undefined {
  return and(
    isNotNull(trips.score),
    range && between(trips.startDate, range.fromDate, range.toDate),
  );
}

export function createDaySummaryRepository(
  database: Database,
): DaySummaryRepository {
  return {
    async listDays(range) {
      return database
        .select({
          date: trips.startDate,
          tripCount: count(),
          distanceM: sql<number>`total(${trips.distanceM})`,
          durationS: sql<number>`total(${trips.durationS})`,
          meanScore: sql<number>`total(${trips.score} * ${trips.distanceM}) / total(${trips.distanceM})`,
          minScore: sql<number>`min(${trips.score})`,
        })
        .from(trips)
        .where(buildScoredTripCondition(range))
        .groupBy(trips.startDate)
        .orderBy(trips.startDate);
    },

    async countStreakDays(lastDate) {
      // One index lookup for each day of the streak, however long the history is.
      const [[dayCount]] = await database.values<[number]>(sql`
        with recursive streak(julian_day) as (
          select julianday(${lastDate})
          union all
          select julian_day - 1 from streak
          where (
            select min(${trips.score}) from ${trips}
            where ${trips.startDate} = date(julian_day)
          ) >= ${MIN_STREAK_SCORE}
        )
        select count(*) - 1 from streak`);
      return dayCount;
    },

    async findEarlierMinScore({ startDate, startedAt }) {
      const [{ minScore }] = await database
        .select({ minScore: min(trips.score) })
        .from(trips)
        .where(
          and(eq(trips.startDate, startDate), lt(trips.startedAt, startedAt)),
        );
      return minScore;
    },
  };
}
