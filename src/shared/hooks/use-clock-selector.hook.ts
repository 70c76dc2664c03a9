import { useCallback, useSyncExternalStore } from 'react';

import { useAdapters } from '../../core/adapters.context';

const POLL_INTERVAL_MS = 10_000;

/** Re-renders when a coarse function of the time, such as the day or the hour, changes. */
export function useClockSelector<Selection extends string | number>(
  select: (nowMs: number) => Selection,
): Selection {
  const { clock, appLifecycle } = useAdapters();

  const subscribe = useCallback(
    (onChange: () => void) => {
      const stopInterval = clock.startInterval(onChange, POLL_INTERVAL_MS);
      const unsubscribe = appLifecycle.isForeground.subscribe(onChange);
      return () => {
        stopInterval();
        unsubscribe();
      };
    },
    [clock, appLifecycle],
  );

  return useSyncExternalStore(subscribe, () => select(clock.getNowMs()));
}
