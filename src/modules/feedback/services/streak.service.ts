import type { Trip } from '../../../core/database/schema';
import {
  addLocalDays,
  type LocalDate,
} from '../../../shared/utils/local-date.util';
import type {
  DaySummary,
  StreakEffect,
} from '../interfaces/feedback.interface';
import type { DaySummaryRepository } from '../repositories/day-summary.repository';
import { findCurrentStreak, getStreakEffect } from '../utils/streak.util';

const INITIAL_WINDOW_DAY_COUNT = 32;

export interface StreakService {
  countCurrentDays(today: LocalDate): Promise<number>;
  /** Null for an unscored trip. */
  findTripEffect(
    trip: Pick<Trip, 'score' | 'startDate' | 'startedAt'>,
  ): Promise<StreakEffect | null>;
}

export function createStreakService(
  daySummaries: DaySummaryRepository,
): StreakService {
  /** Widens the window until it holds the whole streak, so the cost follows the streak and not the history. */
  async function listRecentDays(
    toDate: LocalDate,
    dayCount = INITIAL_WINDOW_DAY_COUNT,
  ): Promise<DaySummary[]> {
    const fromDate = addLocalDays(toDate, -dayCount);
    const days = await daySummaries.listDays({ fromDate, toDate });
    return findCurrentStreak(days, toDate)?.fromDate === fromDate
      ? listRecentDays(toDate, dayCount * 4)
      : days;
  }

  async function countDaysEndingOn(date: LocalDate): Promise<number> {
    const streak = findCurrentStreak(await listRecentDays(date), date);
    return streak?.toDate === date ? streak.dayCount : 0;
  }

  return {
    async countCurrentDays(today) {
      return (
        findCurrentStreak(await listRecentDays(today), today)?.dayCount ?? 0
      );
    },

    async findTripEffect(trip) {
      if (trip.score === null) {
        return null;
      }
      return getStreakEffect({
        score: trip.score,
        earlierMinScore: await daySummaries.findEarlierMinScore(trip),
        previousDayCount: await countDaysEndingOn(
          addLocalDays(trip.startDate, -1),
        ),
      });
    },
  };
}
