import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';

import {
  formatDate,
  formatDateRange,
} from '../../../shared/utils/date-format.util';
import {
  addLocalDays,
  type LocalDate,
  parseLocalDate,
  toLocalDate,
} from '../../../shared/utils/local-date.util';
import type { DateRange } from '../../feedback/interfaces/feedback.interface';
import type { Period, PeriodKind } from '../interfaces/report.interface';

/** The Monday-to-Sunday week, or the calendar month, that contains `date`. */
export function getPeriod(kind: PeriodKind, date: LocalDate): Period {
  const day = parseLocalDate(date);
  const [start, end] =
    kind === 'week'
      ? [startOfISOWeek(day), endOfISOWeek(day)]
      : [startOfMonth(day), endOfMonth(day)];
  return { kind, fromDate: toLocalDate(start), toDate: toLocalDate(end) };
}

export function getPreviousPeriod({ kind, fromDate }: Period): Period {
  return getPeriod(kind, addLocalDays(fromDate, -1));
}

export function getNextPeriod({ kind, toDate }: Period): Period {
  return getPeriod(kind, addLocalDays(toDate, 1));
}

export function includesDate(
  { fromDate, toDate }: DateRange,
  date: LocalDate,
): boolean {
  return fromDate <= date && date <= toDate;
}

export function listDates({ fromDate, toDate }: DateRange): LocalDate[] {
  return eachDayOfInterval({
    start: parseLocalDate(fromDate),
    end: parseLocalDate(toDate),
  }).map(toLocalDate);
}

/** "4–10 January", "January 2027" */
export function formatPeriod(
  { kind, fromDate, toDate }: Period,
  today: LocalDate,
): string {
  return kind === 'week'
    ? formatDateRange(fromDate, toDate, today)
    : formatDate(fromDate, 'MMMM yyyy');
}

/** Names the period before `period`: "last week", "the week before", "November". */
export function formatBaseline(period: Period, today: LocalDate): string {
  if (period.kind === 'month') {
    return formatDate(getPreviousPeriod(period).fromDate, 'MMMM');
  }
  return includesDate(period, today) ? 'last week' : 'the week before';
}
