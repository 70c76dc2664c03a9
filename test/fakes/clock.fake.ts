import { minBy } from 'es-toolkit/array';

import type { AppLifecycle } from '../../src/core/interfaces/app-lifecycle.interface';
import type { Clock } from '../../src/core/interfaces/clock.interface';
import type { Unsubscribe } from '../../src/core/interfaces/subscription.interface';

export interface FakeClock extends Clock {
  /** Runs every due tick in order, and lets pending promises settle after each. */
  advanceTime(durationMs: number): Promise<void>;
  /** Changes the time without a tick, as a change in the system settings does. */
  setNowMs(nowMs: number): void;
  /** An interval of the OS: it also runs in the background. Time stops until `onTick` settles. */
  startNativeInterval(onTick: () => unknown, intervalMs: number): Unsubscribe;
  getIntervalCount(): number;
}

interface FakeClockOptions {
  startMs: number;
  appLifecycle: AppLifecycle;
  flushTasks(): Promise<void>;
}

interface Interval {
  dueMs: number;
  intervalMs: number;
  onTick(): unknown;
}

export function createFakeClock({
  startMs,
  appLifecycle,
  flushTasks,
}: FakeClockOptions): FakeClock {
  const intervals = new Set<Interval>();
  let nowMs = startMs;

  function startNativeInterval(
    onTick: () => unknown,
    intervalMs: number,
  ): Unsubscribe {
    if (!(intervalMs > 0)) {
      throw new RangeError(`intervalMs must be positive, got ${intervalMs}`);
    }
    const interval = { dueMs: nowMs + intervalMs, intervalMs, onTick };
    intervals.add(interval);
    return () => {
      intervals.delete(interval);
    };
  }

  function findDueInterval(endMs: number): Interval | undefined {
    const interval = minBy([...intervals], ({ dueMs }) => dueMs);
    return interval && interval.dueMs <= endMs ? interval : undefined;
  }

  return {
    getNowMs: () => nowMs,
    getIntervalCount: () => intervals.size,
    startNativeInterval,
    startInterval: (onTick, intervalMs) =>
      startNativeInterval(() => {
        if (appLifecycle.isForeground.getValue()) {
          onTick();
        }
      }, intervalMs),
    async advanceTime(durationMs) {
      const endMs = nowMs + durationMs;
      await flushTasks();
      let interval = findDueInterval(endMs);
      while (interval) {
        nowMs = interval.dueMs;
        interval.dueMs += interval.intervalMs;
        await interval.onTick();
        await flushTasks();
        interval = findDueInterval(endMs);
      }
      nowMs = Math.max(nowMs, endMs);
    },
    setNowMs(targetMs) {
      for (const interval of intervals) {
        interval.dueMs += targetMs - nowMs;
      }
      nowMs = targetMs;
    },
  };
}
