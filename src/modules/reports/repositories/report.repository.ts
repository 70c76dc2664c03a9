import { and, eq } from 'drizzle-orm';

import type { Database } from '../../../core/database/database';
import { drivingEvents, trips } from '../../../core/database/schema';
import type { LocalDate } from '../../../shared/utils/local-date.util';
import type { DateRange } from '../../feedback/interfaces/feedback.interface';
import { buildScoredTripCondition } from '../../feedback/repositories/day-summary.repository';
import type { ReportEvent, TripTiming } from '../interfaces/report.interface';

export interface ReportRepository {
  /** Events belong to the day on which their trip started. */
  listEvents(range: DateRange): Promise<ReportEvent[]>;
  listTripTimings(range: DateRange): Promise<TripTiming[]>;
  findFirstTripDate(): Promise<LocalDate | null>;
}

export function createReportRepository(database: Database): ReportRepository {
  return {
    async listEvents(range) {
      const { id, tripId, type, timestampMs, lat, lng } = drivingEvents;
      return database
        .select({
          id,
          tripId,
          type,
          timestampMs,
          lat,
          lng,
          tripDistanceM: trips.distanceM,
          utcOffsetMin: trips.utcOffsetMin,
        })
        .from(trips)
        .innerJoin(drivingEvents, eq(tripId, trips.id))
        .where(
          and(
            buildScoredTripCondition(range),
            eq(drivingEvents.dismissed, false),
          ),
        );
    },

    async listTripTimings(range) {
      const { startedAt, durationS, utcOffsetMin } = trips;
      return database
        .select({ startedAt, durationS, utcOffsetMin })
        .from(trips)
        .where(buildScoredTripCondition(range));
    },

    async findFirstTripDate() {
      const [firstTrip] = await database
        .select({ startDate: trips.startDate })
        .from(trips)
        .where(buildScoredTripCondition())
        .orderBy(trips.startDate)
        .limit(1);
      return firstTrip?.startDate ?? null;
    },
  };
}
