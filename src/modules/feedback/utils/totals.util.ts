import { sumBy } from 'es-toolkit/math';

import {
  addLocalDays,
  type LocalDate,
} from '../../../shared/utils/local-date.util';
import { CURRENT_SCORE_DAY_COUNT } from '../constants/feedback.constant';
import type {
  DateRange,
  DaySummary,
  DrivingTotals,
} from '../interfaces/feedback.interface';

/** The days whose trips make up the driving score on `date`. */
export function getScoreRange(date: LocalDate): DateRange {
  return {
    fromDate: addLocalDays(date, 1 - CURRENT_SCORE_DAY_COUNT),
    toDate: date,
  };
}

export function getPreviousScoreRange(date: LocalDate): DateRange {
  return getScoreRange(addLocalDays(date, -CURRENT_SCORE_DAY_COUNT));
}

export function calculateTotals(days: readonly DaySummary[]): DrivingTotals {
  const distanceM = sumBy(days, day => day.distanceM);
  return {
    tripCount: sumBy(days, day => day.tripCount),
    distanceM,
    durationS: sumBy(days, day => day.durationS),
    score:
      distanceM > 0
        ? Math.round(
            sumBy(days, day => day.meanScore * day.distanceM) / distanceM,
          )
        : null,
  };
}

/** Null unless both periods have a score. */
export function calculateScoreChange(
  current: DrivingTotals,
  previous: DrivingTotals,
): number | null {
  return current.score === null || previous.score === null
    ? null
    : current.score - previous.score;
}
