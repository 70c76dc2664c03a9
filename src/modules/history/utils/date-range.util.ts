import { isLastDayOfMonth } from 'date-fns/isLastDayOfMonth';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';

import {
  formatDate,
  formatDateRange,
  formatShortDate,
} from '../../../shared/utils/date-format.util';
import {
  addLocalDays,
  type LocalDate,
  parseLocalDate,
  toLocalDate,
} from '../../../shared/utils/local-date.util';
import type { DateRange } from '../interfaces/history.interface';

function getMonthStart(date: LocalDate): LocalDate {
  return toLocalDate(startOfMonth(parseLocalDate(date)));
}

function isWholeMonth(fromDate: LocalDate, toDate: LocalDate): boolean {
  return (
    fromDate === getMonthStart(toDate) &&
    isLastDayOfMonth(parseLocalDate(toDate))
  );
}

/** The current periods have no `toDate`, so they still include new trips after midnight. */
export function listDatePresets(
  today: LocalDate,
): { label: string; range: DateRange }[] {
  const lastMonthEnd = addLocalDays(getMonthStart(today), -1);
  return [
    { label: 'Today', range: { fromDate: today } },
    {
      label: 'This week',
      range: { fromDate: toLocalDate(startOfISOWeek(parseLocalDate(today))) },
    },
    { label: 'This month', range: { fromDate: getMonthStart(today) } },
    {
      label: 'Last month',
      range: { fromDate: getMonthStart(lastMonthEnd), toDate: lastMonthEnd },
    },
  ];
}

export function describeDateRange(
  { fromDate, toDate }: DateRange,
  today: LocalDate,
): string {
  if (fromDate && toDate && isWholeMonth(fromDate, toDate)) {
    return formatDate(fromDate, 'MMM yyyy');
  }
  if (fromDate) {
    return formatDateRange(fromDate, toDate ?? today, today);
  }
  return toDate ? `Until ${formatShortDate(toDate, today)}` : 'Any date';
}
