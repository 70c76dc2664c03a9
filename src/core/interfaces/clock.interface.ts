import type { Unsubscribe } from './subscription.interface';

/** The time base of trips and of the calendar. */
export interface Clock {
  getNowMs(): number;
  /** Android suspends the interval in the background, so deadlines are kept as timestamps. */
  startInterval(onTick: () => void, intervalMs: number): Unsubscribe;
}
