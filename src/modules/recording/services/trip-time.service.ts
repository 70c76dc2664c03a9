import type { Adapters } from '../../../core/interfaces/adapters.interface';

/** A smaller step cannot be told from delivery lag, and costs only a few fixes. */
const MIN_CLOCK_SETBACK_MS = 5_000;

/**
 * Returns `adapters` for one trip, with a time base that continues when the system clock is set
 * back. Otherwise later fixes would be rejected, and later segments would sort before earlier ones.
 * A step forward looks like a suspended app, and stays in the trip as a gap.
 */
export function applyTripTime(adapters: Adapters): Adapters {
  const { clock, location, motion } = adapters;
  let lastSystemMs = clock.getNowMs();
  let offsetMs = 0;

  function getNowMs(): number {
    const systemMs = clock.getNowMs();
    if (lastSystemMs - systemMs >= MIN_CLOCK_SETBACK_MS) {
      offsetMs += lastSystemMs - systemMs;
    }
    lastSystemMs = systemMs;
    return systemMs + offsetMs;
  }

  /** A reading from before the change, or with satellite time, is already in the trip's time base. */
  function alignReading<Reading extends { timestampMs: number }>(
    reading: Reading,
  ): Reading {
    const ageMs = getNowMs() - reading.timestampMs;
    return offsetMs > 0 && ageMs > offsetMs / 2
      ? { ...reading, timestampMs: reading.timestampMs + offsetMs }
      : reading;
  }

  return {
    ...adapters,
    clock: { ...clock, getNowMs },
    location: {
      ...location,
      startTracking: options =>
        location.startTracking({
          ...options,
          onFix: fix => options.onFix(alignReading(fix)),
        }),
    },
    motion: {
      startSampling: onSamples =>
        motion.startSampling(samples => onSamples(samples.map(alignReading))),
    },
  };
}
