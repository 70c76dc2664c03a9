import type { Clock } from '../interfaces/clock.interface';

export const clock: Clock = {
  getNowMs: () => Date.now(),
  startInterval(onTick, intervalMs) {
    const intervalId = setInterval(onTick, intervalMs);
    return () => clearInterval(intervalId);
  },
};
