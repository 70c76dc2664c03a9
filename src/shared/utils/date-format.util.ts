import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

// Every date parameter in this file is a local date, `YYYY-MM-DD`.

/** Formats `date` with a date-fns `pattern`; by default as "8 Jan 2027". */
export function formatDate(date: string, pattern = 'd MMM yyyy'): string {
  return format(parseISO(date), pattern);
}

function formatWithOptionalYear(
  date: string,
  pattern: string,
  referenceDate: string,
): string {
  const isYearImplied = isSameYear(parseISO(date), parseISO(referenceDate));
  return formatDate(date, isYearImplied ? pattern : `${pattern} yyyy`);
}

function findRelativeDayName(date: string, today: string): string | undefined {
  return ['Today', 'Yesterday'][
    differenceInCalendarDays(parseISO(today), parseISO(date))
  ];
}

/** "Today", "Yesterday", "Sat 2 January", "Thu 31 December 2026" */
export function formatDayHeading(date: string, today: string): string {
  return (
    findRelativeDayName(date, today) ??
    formatWithOptionalYear(date, 'EEE d MMMM', today)
  );
}

/** "Fri 8 Jan", "Thu 31 Dec 2026" */
export function formatShortDate(date: string, today: string): string {
  return formatWithOptionalYear(date, 'EEE d MMM', today);
}

/** "Today", "Yesterday", "Sat 2 Jan" */
export function formatRelativeDate(date: string, today: string): string {
  return findRelativeDayName(date, today) ?? formatShortDate(date, today);
}

/** "4–10 January", "25 Jan – 7 Feb", "28 Dec 2026 – 3 Jan 2027" */
export function formatDateRange(
  firstDate: string,
  lastDate: string,
  today: string,
): string {
  if (isSameMonth(parseISO(firstDate), parseISO(lastDate))) {
    const lastDateText = formatWithOptionalYear(lastDate, 'd MMMM', today);
    return firstDate === lastDate
      ? lastDateText
      : `${formatDate(firstDate, 'd')}–${lastDateText}`;
  }
  return isSameYear(parseISO(firstDate), parseISO(lastDate))
    ? `${formatDate(firstDate, 'd MMM')} – ${formatWithOptionalYear(lastDate, 'd MMM', today)}`
    : `${formatDate(firstDate)} – ${formatDate(lastDate)}`;
}
