import { calculateRetryDelayMs } from '../retry.util';

it.each([
  [1, 2000],
  [2, 4000],
  [5, 32_000],
  [6, 60_000],
  [5000, 60_000],
])(
  'after failure %i waits between half of and %i ms',
  (failureCount, maxDelayMs) => {
    const delayMs = calculateRetryDelayMs(failureCount);

    expect(delayMs).toBeGreaterThanOrEqual(maxDelayMs / 2);
    expect(delayMs).toBeLessThanOrEqual(maxDelayMs);
  },
);
