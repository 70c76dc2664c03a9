import { type Trip, trips } from '../../../core/database/schema';
import { useDatabaseQuery } from '../../../core/database/use-database-query.hook';
import { useFeedbackServices } from '../feedback.context';
import type { StreakEffect } from '../interfaces/feedback.interface';

/** Null while loading, and for an unscored trip. */
export function useStreakEffect({
  score,
  startDate,
  startedAt,
}: Trip): StreakEffect | null {
  const { streaks } = useFeedbackServices();
  const { data } = useDatabaseQuery({
    queryKey: ['feedback', 'streak-effect', startDate, startedAt, score],
    tables: [trips],
    queryFn: () => streaks.findTripEffect({ score, startDate, startedAt }),
  });
  return data ?? null;
}
