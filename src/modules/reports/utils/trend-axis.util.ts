import { range } from 'es-toolkit/math';

import { formatDate } from '../../../shared/utils/date-format.util';
import type { LocalDate } from '../../../shared/utils/local-date.util';

const DAYS_PER_WEEK = 7;
const GRID_STEP = 20;
/** The axis always reaches this low, so that small differences look small. */
const MAX_AXIS_MINIMUM = 70;

export function calculateScoreAxis(scores: readonly number[]): {
  minScore: number;
  gridScores: number[];
} {
  const lowestScore = Math.min(...scores);
  const minScore = Math.max(
    0,
    Math.min(MAX_AXIS_MINIMUM, Math.floor((lowestScore - 5) / 10) * 10),
  );
  return { minScore, gridScores: range(100, minScore - 1, -GRID_STEP) };
}

/** Weekday names for a week, and one date a week for anything longer. */
export function listDateTicks(
  dates: readonly LocalDate[],
): { date: LocalDate; label: string }[] {
  return dates.length <= DAYS_PER_WEEK
    ? dates.map(date => ({ date, label: formatDate(date, 'EEE') }))
    : dates
        .filter((_, index) => index % DAYS_PER_WEEK === 0)
        .map(date => ({ date, label: formatDate(date, 'd MMM') }));
}
