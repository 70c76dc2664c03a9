import type { AccountDependencies } from '../../core/account-dependencies';
import {
  createDaySummaryRepository,
  type DaySummaryRepository,
} from './repositories/day-summary.repository';
import {
  createStreakService,
  type StreakService,
} from './services/streak.service';

export interface FeedbackServices {
  daySummaries: DaySummaryRepository;
  streaks: StreakService;
}

export function createFeedbackServices({
  database,
}: Pick<AccountDependencies, 'database'>): FeedbackServices {
  const daySummaries = createDaySummaryRepository(database);
  return { daySummaries, streaks: createStreakService(daySummaries) };
}
