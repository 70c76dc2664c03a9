import type { LocalDate } from '../../../shared/utils/local-date.util';
import { MIN_STREAK_SCORE } from '../constants/feedback.constant';
import type {
  DaySummary,
  Streak,
  StreakEffect,
} from '../interfaces/feedback.interface';

const MS_PER_DAY = 86_400_000;

type DayScore = Pick<DaySummary, 'date' | 'minScore'>;

export function isStreakDay({ minScore }: DayScore): boolean {
  return minScore >= MIN_STREAK_SCORE;
}

/** `Date.parse` reads a bare date as UTC, where every day has the same length. */
function isNextDay(date: LocalDate, nextDate: LocalDate): boolean {
  return Date.parse(nextDate) - Date.parse(date) === MS_PER_DAY;
}

/** The runs of consecutive streak days. `days` and the result are in date order. */
function findStreaks(days: readonly DayScore[]): Streak[] {
  const streaks: Streak[] = [];
  for (const { date } of days.filter(isStreakDay)) {
    const streak = streaks[streaks.length - 1];
    if (streak && isNextDay(streak.toDate, date)) {
      streak.toDate = date;
      streak.dayCount += 1;
    } else {
      streaks.push({ fromDate: date, toDate: date, dayCount: 1 });
    }
  }
  return streaks;
}

/** The longest streak, and the latest of equals. */
export function findBestStreak(days: readonly DayScore[]): Streak | null {
  return findStreaks(days).reduce<Streak | null>(
    (best, streak) => (best && best.dayCount > streak.dayCount ? best : streak),
    null,
  );
}

interface StreakContext {
  score: number;
  /** The lowest score of the same day's earlier trips, if there are any. */
  earlierMinScore: number | null;
  /** The length of the streak at the end of the previous day. */
  previousDayCount: number;
}

export function getStreakEffect({
  score,
  earlierMinScore,
  previousDayCount,
}: StreakContext): StreakEffect {
  const isPassing = score >= MIN_STREAK_SCORE;
  if (earlierMinScore !== null) {
    if (earlierMinScore < MIN_STREAK_SCORE) {
      return { kind: 'none' };
    }
    return { kind: isPassing ? 'kept' : 'ended' };
  }
  if (previousDayCount === 0) {
    return { kind: isPassing ? 'started' : 'none' };
  }
  return isPassing
    ? { kind: 'extended', dayCount: previousDayCount + 1 }
    : { kind: 'ended' };
}
