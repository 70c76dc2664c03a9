import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A calendar day as `YYYY-MM-DD`. String order is chronological order. */
export type LocalDate = string;

/** Returns the day of `instant` in the device's time zone. */
export function toLocalDate(instant: Date | number): LocalDate {
  return formatISO(instant, { representation: 'date' });
}

/** Returns the start of the day in the device's time zone. */
export function parseLocalDate(localDate: LocalDate): Date {
  return parseISO(localDate);
}

export function addLocalDays(
  localDate: LocalDate,
  dayCount: number,
): LocalDate {
  return toLocalDate(addDays(parseLocalDate(localDate), dayCount));
}

/** Returns the device's offset at `timestampMs`, in minutes east of UTC. */
export function getUtcOffsetMin(timestampMs: number): number {
  return 0 - new Date(timestampMs).getTimezoneOffset();
}
