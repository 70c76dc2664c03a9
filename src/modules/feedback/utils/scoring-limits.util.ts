import { formatDuration } from '../../../shared/utils/time-format.util';
import type { UnitFormatter } from '../../../shared/utils/unit-formatter.util';
import { MIN_SCORED_DISTANCE_M, MIN_SCORED_DURATION_S } from '../../scoring';

export function describeShortTripRule(formatter: UnitFormatter): string {
  return `Trips under ${formatter.formatDistance(MIN_SCORED_DISTANCE_M)} or ${formatDuration(MIN_SCORED_DURATION_S)} are kept, but don't count towards your score, streak or reports.`;
}
