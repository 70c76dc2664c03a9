import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';

import {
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
  if (fromDate) {
    return formatDateRange(fromDate, toDate ?? today, today);
  }
  return toDate ? `Until ${formatShortDate(toDate, today)}` : 'Any date';
}
