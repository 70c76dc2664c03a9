import { upperFirst } from 'es-toolkit/string';

import { formatCount } from '../../../shared/utils/count-format.util';
import { formatDuration } from '../../../shared/utils/time-format.util';
import type { UnitFormatter } from '../../../shared/utils/unit-formatter.util';
import type { DrivingTotals } from '../../feedback/interfaces/feedback.interface';

/** "Last week: 162 km · 3 h 40 min · 9 trips", or null when that period has no trips. */
export function describePreviousTotals(
  totals: DrivingTotals,
  baseline: string,
  formatter: UnitFormatter,
): string | null {
  if (totals.tripCount === 0) {
    return null;
  }
  const figures = [
    formatter.formatDistance(totals.distanceM),
    formatDuration(totals.durationS),
    formatCount(totals.tripCount, 'trip'),
  ];
  return `${upperFirst(baseline.replace(/^the /, ''))}: ${figures.join(' · ')}`;
}
