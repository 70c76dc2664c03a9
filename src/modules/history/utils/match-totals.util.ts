import { formatCount } from '../../../shared/utils/count-format.util';
import type { UnitFormatter } from '../../../shared/utils/unit-formatter.util';
import type { MatchTotals } from '../interfaces/history.interface';

/** "87 trips", "46 of 87 trips", "46 of 87 trips · 490 km" */
export function describeTotals(
  { tripCount, distanceM }: MatchTotals,
  unfilteredCount: number,
  formatter: UnitFormatter,
): string {
  const allTrips = formatCount(unfilteredCount, 'trip');
  const count =
    tripCount < unfilteredCount ? `${tripCount} of ${allTrips}` : allTrips;
  return distanceM
    ? `${count} · ${formatter.formatDistance(distanceM)}`
    : count;
}
