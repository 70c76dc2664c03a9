import type { DrivingEvent, Trip } from '../../../core/database/schema';
import type {
  DateRange,
  DaySummary,
  DrivingTotals,
  Streak,
} from '../../feedback/interfaces/feedback.interface';
import type { EventType } from '../../scoring';

export type PeriodKind = 'week' | 'month';

export interface Period extends DateRange {
  kind: PeriodKind;
}

export type TripTiming = Pick<Trip, 'startedAt' | 'durationS' | 'utcOffsetMin'>;

/** An event that counts: not dismissed, and on a scored trip. */
export interface ReportEvent extends Pick<
  DrivingEvent,
  'id' | 'tripId' | 'type' | 'timestampMs' | 'lat' | 'lng'
> {
  tripDistanceM: number;
  utcOffsetMin: number;
}

export interface EventTypeSummary {
  type: EventType;
  eventCount: number;
  /** Points taken off the period's distance-weighted score. */
  pointsLost: number;
}

/** A pattern in the driver's data, with the figures that support it. */
export type Insight =
  | ({ kind: 'costliestType' } & EventTypeSummary)
  | {
      kind: 'timeOfDay';
      type: EventType;
      startHour: number;
      endHour: number;
      eventCount: number;
      totalEventCount: number;
      drivingTimeShare: number;
    }
  | {
      kind: 'repeatedLocation';
      type: EventType;
      events: ReportEvent[];
      tripCount: number;
    }
  | {
      kind: 'rateChange';
      type: EventType;
      ratePer100Km: number;
      previousRatePer100Km: number;
    }
  | { kind: 'noEvents'; tripCount: number; distanceM: number };

export interface Report {
  range: DateRange;
  days: DaySummary[];
  totals: DrivingTotals;
  previousTotals: DrivingTotals;
  eventSummaries: EventTypeSummary[];
  insights: Insight[];
}

export interface StreakHistory {
  days: DaySummary[];
  current: Streak | null;
  best: Streak | null;
}
