import { type LocalDate, toLocalDate } from '../utils/local-date.util';
import { useClockSelector } from './use-clock-selector.hook';

/** Returns the current day, and re-renders after midnight. */
export function useToday(): LocalDate {
  return useClockSelector(toLocalDate);
}
