import type { Fix } from '../../src/core/interfaces/location.interface';
import { METRES_PER_LATITUDE_DEGREE } from '../../src/shared/utils/geo.util';
import { TEST_ORIGIN, TEST_START_MS } from './defaults';

export function buildFix(overrides: Partial<Fix> = {}): Fix {
  return {
    timestampMs: TEST_START_MS,
    ...TEST_ORIGIN,
    speedKmh: 50,
    accuracyM: 5,
    heading: 0,
    ...overrides,
  };
}

/** One fix a second, heading north from `start`, with positions that agree with `speedsKmh`. */
export function generateFixes(
  speedsKmh: readonly number[],
  start: Partial<Fix> = {},
): Fix[] {
  const firstFix = buildFix(start);
  let distanceM = 0;
  return speedsKmh.map((speedKmh, index) => {
    if (index > 0) {
      distanceM += (speedsKmh[index - 1] + speedKmh) / 2 / 3.6;
    }
    return {
      ...firstFix,
      timestampMs: firstFix.timestampMs + index * 1000,
      lat: firstFix.lat + distanceM / METRES_PER_LATITUDE_DEGREE,
      speedKmh,
    };
  });
}
