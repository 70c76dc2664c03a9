import { chunk } from 'es-toolkit/array';

import type { LocalDate } from '../../../shared/utils/local-date.util';
import { isStreakDay } from '../../feedback/utils/streak.util';
import type { Period, StreakHistory } from '../interfaces/report.interface';
import { getPeriod, includesDate, listDates } from './period.util';

export type DayStatus =
  'currentStreak' | 'bestStreak' | 'passed' | 'failed' | 'noTrips';

export interface CalendarDay {
  date: LocalDate;
  /** Null for the days of adjacent months that complete the first and last week. */
  status: DayStatus | null;
}

function getDayStatus(
  date: LocalDate,
  { days, current, best }: StreakHistory,
): DayStatus {
  if (current && includesDate(current, date)) {
    return 'currentStreak';
  }
  if (best && includesDate(best, date)) {
    return 'bestStreak';
  }
  const day = days.find(candidate => candidate.date === date);
  if (!day) {
    return 'noTrips';
  }
  return isStreakDay(day) ? 'passed' : 'failed';
}

/** The Monday-to-Sunday rows of `month`. */
export function buildCalendarWeeks(
  month: Period,
  history: StreakHistory,
): CalendarDay[][] {
  const dates = listDates({
    fromDate: getPeriod('week', month.fromDate).fromDate,
    toDate: getPeriod('week', month.toDate).toDate,
  });
  return chunk(
    dates.map(date => ({
      date,
      status: includesDate(month, date) ? getDayStatus(date, history) : null,
    })),
    7,
  );
}
