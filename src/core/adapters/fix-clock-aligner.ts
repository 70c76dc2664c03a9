import type { Fix } from '../interfaces/location.interface';

const MAX_DELIVERY_LAG_MS = 2_000;
const MAX_LAG_SPREAD_MS = 500;
const SAMPLE_COUNT = 3;

/**
 * Android can stamp fixes with satellite time, while trips, video and motion use the phone's clock.
 * Returns a function that shifts the fixes of one trip by the difference between the two clocks.
 * The difference is measured once, from consecutive fixes with equal lag: a cached or delayed fix
 * has a lag unlike its neighbours'.
 */
export function createFixClockAligner(): (
  fix: Fix,
  receivedAtMs: number,
) => Fix | null {
  let recentLagsMs: number[] = [];
  let lastSampledMs = -Infinity;
  let clockOffsetMs: number | null = null;

  function measureClockOffsetMs(
    timestampMs: number,
    lagMs: number,
  ): number | null {
    // Repeats of one cached fix have equal lags too.
    if (timestampMs - lastSampledMs <= MAX_LAG_SPREAD_MS) {
      return null;
    }
    lastSampledMs = timestampMs;
    recentLagsMs = [...recentLagsMs, lagMs].slice(-SAMPLE_COUNT);
    const minLagMs = Math.min(...recentLagsMs);
    const spreadMs = Math.max(...recentLagsMs) - minLagMs;
    if (recentLagsMs.length < SAMPLE_COUNT || spreadMs > MAX_LAG_SPREAD_MS) {
      return null;
    }
    return Math.abs(minLagMs) > MAX_DELIVERY_LAG_MS ? minLagMs : 0;
  }

  return (fix, receivedAtMs) => {
    const lagMs = receivedAtMs - fix.timestampMs;
    clockOffsetMs ??= measureClockOffsetMs(fix.timestampMs, lagMs);
    if (clockOffsetMs !== null) {
      return { ...fix, timestampMs: fix.timestampMs + clockOffsetMs };
    }
    // After a fix dated in the future, scoring would reject the shifted ones as out of order.
    return lagMs < -MAX_DELIVERY_LAG_MS ? null : fix;
  };
}
