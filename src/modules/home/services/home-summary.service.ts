import type { LocalDate } from '../../../shared/utils/local-date.util';
import type { FeedbackServices } from '../../feedback/feedback.services';
import type { DrivingTotals } from '../../feedback/interfaces/feedback.interface';
import {
  calculateScoreChange,
  calculateTotals,
  getPreviousScoreRange,
  getScoreRange,
} from '../../feedback/utils/totals.util';
import { getPeriod } from '../../reports/utils/period.util';

export interface HomeSummary {
  score: number | null;
  scoreChange: number | null;
  streakDayCount: number;
  week: DrivingTotals;
}

export async function loadHomeSummary(
  { daySummaries, streaks }: FeedbackServices,
  today: LocalDate,
): Promise<HomeSummary> {
  const ranges = [
    getScoreRange(today),
    getPreviousScoreRange(today),
    getPeriod('week', today),
  ];
  const [current, previous, week] = await Promise.all(
    ranges.map(async range =>
      calculateTotals(await daySummaries.listDays(range)),
    ),
  );
  return {
    score: current.score,
    scoreChange: calculateScoreChange(current, previous),
    streakDayCount: await streaks.countCurrentDays(today),
    week,
  };
}
