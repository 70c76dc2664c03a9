import type { IconName } from '../../../shared/components';
import type { Tone } from '../../../shared/theme';
import type { LocalDate } from '../../../shared/utils/local-date.util';

/** Includes both days. */
export interface DateRange {
  fromDate: LocalDate;
  toDate: LocalDate;
}

/** The scored trips that started on one day. A day without any has no summary. */
export interface DaySummary {
  date: LocalDate;
  tripCount: number;
  distanceM: number;
  durationS: number;
  /** Weighted by distance, and not rounded. */
  meanScore: number;
  minScore: number;
}

export interface DrivingTotals {
  tripCount: number;
  distanceM: number;
  durationS: number;
  /** The rounded, distance-weighted mean. Null without scored trips. */
  score: number | null;
}

export interface Streak extends DateRange {
  dayCount: number;
}

/** What one trip did to the streak, at the time it was driven. */
export type StreakEffect =
  | { kind: 'extended'; dayCount: number }
  | { kind: 'started' | 'kept' | 'ended' | 'none' };

export interface Tip {
  title: string;
  message: string;
  icon: IconName;
  tone: Tone;
}
