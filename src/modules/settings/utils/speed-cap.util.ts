import { uniqBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';

import type { UnitFormatter } from '../../../shared/utils/unit-formatter.util';
import {
  calculateThresholds,
  type ScoringOptions,
  SPEEDING_MIN_DURATION_MS,
} from '../../scoring';

/** Round speeds in each unit, within the supported range of 30 to 130 km/h. */
const CAP_VALUES = { metric: range(30, 131, 10), imperial: range(20, 81, 5) };

/** Lists the selectable caps in ascending order. A cap chosen in the other units stays listed. */
export function listSpeedCapsKmh(
  currentCapKmh: number | null,
  formatter: UnitFormatter,
): number[] {
  const roundCapsKmh = CAP_VALUES[formatter.units].map(formatter.convertToKm);
  const capsKmh =
    currentCapKmh === null ? roundCapsKmh : [currentCapKmh, ...roundCapsKmh];
  return uniqBy(capsKmh, formatter.formatSpeed).sort(
    (left, right) => left - right,
  );
}

export function describeSpeedingRule(
  options: ScoringOptions,
  formatter: UnitFormatter,
): string {
  const { speedLimitKmh, speedingMarginKmh } = calculateThresholds(options);
  const cap =
    options.speedCapKmh === null
      ? 'no cap'
      : `a cap of ${formatter.formatSpeed(options.speedCapKmh)}`;
  const threshold = formatter.formatSpeed(speedLimitKmh + speedingMarginKmh);
  return `With ${cap}, speeding is ${SPEEDING_MIN_DURATION_MS / 1_000} seconds or more above ${threshold}.`;
}
