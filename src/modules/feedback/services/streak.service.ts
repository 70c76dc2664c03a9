import type { Trip } from '../../../core/database/schema';
import {
  addLocalDays,
  type LocalDate,
} from '../../../shared/utils/local-date.util';
import type { Streak, StreakEffect } from '../interfaces/feedback.interface';
import type { DaySummaryRepository } from '../repositories/day-summary.repository';
import { getStreakEffect } from '../utils/streak.util';

export interface StreakService {
  /** The streak that reaches `today`, or yesterday while `today` has no scored trip. */
  findCurrentStreak(today: LocalDate): Promise<Streak | null>;
  countCurrentDays(today: LocalDate): Promise<number>;
  /** Null for an unscored trip. */
  findTripEffect(
    trip: Pick<Trip, 'score' | 'startDate' | 'startedAt'>,
  ): Promise<StreakEffect | null>;
}

export function createStreakService(
  daySummaries: DaySummaryRepository,
): StreakService {
  async function findCurrentStreak(today: LocalDate): Promise<Streak | null> {
    const [todaySummary] = await daySummaries.listDays({
      fromDate: today,
      toDate: today,
    });
    const toDate = todaySummary ? today : addLocalDays(today, -1);
    const dayCount = await daySummaries.countStreakDays(toDate);
    return dayCount > 0
      ? { fromDate: addLocalDays(toDate, 1 - dayCount), toDate, dayCount }
      : null;
  }

  return {
    findCurrentStreak,

    async countCurrentDays(today) {
      return (await findCurrentStreak(today))?.dayCount ?? 0;
    },

    async findTripEffect(trip) {
      if (trip.score === null) {
        return null;
      }
      return getStreakEffect({
        score: trip.score,
        earlierMinScore: await daySummaries.findEarlierMinScore(trip),
        previousDayCount: await daySummaries.countStreakDays(
          addLocalDays(trip.startDate, -1),
        ),
      });
    },
  };
}
