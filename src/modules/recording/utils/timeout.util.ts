import type { Clock } from '../../../core/interfaces/clock.interface';

/** Rejects if `operation` has not settled after `timeoutMs` on `clock`. It is not cancelled. */
export function waitWithTimeout<Result>(
  operation: Promise<Result>,
  { clock, timeoutMs, name }: { clock: Clock; timeoutMs: number; name: string },
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const stopTimer = clock.startInterval(() => {
      stopTimer();
      reject(new Error(`${name} did not finish within ${timeoutMs} ms`));
    }, timeoutMs);
    operation.then(resolve, reject).finally(stopTimer);
  });
}
