import { delay } from 'es-toolkit/promise';

import type { AppLifecycle } from '../../src/core/interfaces/app-lifecycle.interface';
import type { Observable } from '../../src/core/state/observable';
import { createSerialQueue } from '../../src/core/state/serial-queue';
import { createFakeClock, type FakeClock } from '../../test/fakes/clock.fake';

const STEP_INTERVAL_MS = 33;
/** A machine that cannot keep up slows the replay down instead of building a backlog. */
const MAX_REPLAYED_ELAPSED_MS = 250;

/** `advanceTime` runs as fast as the machine allows. */
export interface ReplayClock extends FakeClock {
  /** Simulated time per unit of real time. */
  getSpeed(): number;
  /** Above 1×, simulated time stops until `work` settles. */
  pauseDuring<Result>(work: Promise<Result>): Promise<Result>;
}

interface ReplayClockOptions {
  appLifecycle: AppLifecycle;
  /** Simulated time minus real time. It is persisted, so time never goes backwards across a reload. */
  offsetMs: Observable<number>;
  getReplaySpeed(): number;
  pendingWrites: ReadonlySet<Promise<void>>;
}

/** Unlike a nested setTimeout, a message has no minimum delay. */
function createTaskYielder(): () => Promise<void> {
  const { port1, port2 } = new MessageChannel();
  const resolvers: (() => void)[] = [];
  port1.onmessage = () => resolvers.shift()?.();
  return () =>
    new Promise(resolve => {
      resolvers.push(resolve);
      port2.postMessage(null);
    });
}

/** Advances the fake clock from real time, so every tick runs, in order, at any speed. */
export function createReplayClock({
  appLifecycle,
  offsetMs,
  getReplaySpeed,
  pendingWrites,
}: ReplayClockOptions): ReplayClock {
  const runExclusively = createSerialQueue();
  const yieldTask = createTaskYielder();
  const pendingWork = new Set<Promise<unknown>>();
  let lastStepRealMs = Date.now();
  let isFastForwarding = false;
  const getSpeed = (): number =>
    isFastForwarding ? Infinity : getReplaySpeed();

  const clock = createFakeClock({
    startMs: lastStepRealMs + offsetMs.getValue(),
    appLifecycle,
    async flushTasks() {
      await yieldTask();
      // At replay speed, a write of a few milliseconds would otherwise last simulated seconds.
      while (getSpeed() > 1 && pendingWrites.size + pendingWork.size > 0) {
        await Promise.allSettled([...pendingWrites, ...pendingWork]);
        await yieldTask();
      }
    },
  });

  function runStep(
    getDurationMs: (elapsedMs: number) => number,
  ): Promise<void> {
    return runExclusively(async () => {
      const realMs = Date.now();
      const durationMs = getDurationMs(Math.max(0, realMs - lastStepRealMs));
      lastStepRealMs = realMs;
      offsetMs.setValue(clock.getNowMs() + durationMs - realMs);
      await clock.advanceTime(durationMs);
    });
  }

  function scaleElapsedMs(elapsedMs: number): number {
    const speed = getReplaySpeed();
    return speed === 1
      ? elapsedMs
      : Math.round(Math.min(elapsedMs, MAX_REPLAYED_ELAPSED_MS) * speed);
  }

  async function followRealTime(): Promise<void> {
    while (true) {
      await Promise.all([
        delay(STEP_INTERVAL_MS),
        runStep(scaleElapsedMs).catch(reportError),
      ]);
    }
  }

  followRealTime();
  return {
    ...clock,
    getSpeed,
    pauseDuring(work) {
      pendingWork.add(work);
      return work.finally(() => pendingWork.delete(work));
    },
    async advanceTime(durationMs) {
      isFastForwarding = true;
      try {
        await runStep(() => durationMs);
      } finally {
        isFastForwarding = false;
      }
    },
    setNowMs: nowMs =>
      runStep(() => {
        clock.setNowMs(nowMs);
        return 0;
      }),
  };
}
