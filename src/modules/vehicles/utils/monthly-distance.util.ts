import { format } from 'date-fns/format';
import { subMonths } from 'date-fns/subMonths';
import { rangeRight } from 'es-toolkit/math';

import {
  type LocalDate,
  parseLocalDate,
} from '../../../shared/utils/local-date.util';
import type { MonthlyDistance } from '../interfaces/vehicle.interface';

const MONTHS_PER_PAGE = 6;

/** Returns six consecutive months, oldest first. Page 0 ends with the month of `today`, and page 1 precedes it. */
export function selectMonthPage(
  distances: readonly MonthlyDistance[],
  today: LocalDate,
  pageIndex: number,
): MonthlyDistance[] {
  return rangeRight(MONTHS_PER_PAGE).map(offset => {
    const month = format(
      subMonths(parseLocalDate(today), pageIndex * MONTHS_PER_PAGE + offset),
      'yyyy-MM',
    );
    return (
      distances.find(distance => distance.month === month) ?? {
        month,
        distanceM: 0,
      }
    );
  });
}
