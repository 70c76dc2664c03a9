import type { Clock } from '../../../core/interfaces/clock.interface';
import type { Unsubscribe } from '../../../core/interfaces/subscription.interface';

export function startTimeout(
  clock: Clock,
  onTimeout: () => void,
  timeoutMs: number,
): Unsubscribe {
  const stopTimer = clock.startInterval(() => {
    stopTimer();
    onTimeout();
  }, timeoutMs);
  return stopTimer;
}

/** Rejects if `operation` has not settled after `timeoutMs` on `clock`. It is not cancelled. */
export function waitWithTimeout<Result>(
  operation: Promise<Result>,
  { clock, timeoutMs, name }: { clock: Clock; timeoutMs: number; name: string },
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const stopTimer = startTimeout(
      clock,
      () => reject(new Error(`${name} did not finish within ${timeoutMs} ms`)),
      timeoutMs,
    );
    operation.then(resolve, reject).finally(stopTimer);
  });
}
