import { useClockSelector } from '../../../shared/hooks/use-clock-selector.hook';
import { formatDuration } from '../../../shared/utils/time-format.util';

const MS_PER_MINUTE = 60_000;

/** Formats the whole minutes since `startedAtMs`, a server time. Returns null in the first minute. */
export function useLiveDuration(
  startedAtMs: number | undefined,
): string | null {
  const minuteCount = useClockSelector(() =>
    startedAtMs === undefined
      ? 0
      : Math.floor((Date.now() - startedAtMs) / MS_PER_MINUTE),
  );
  return minuteCount < 1 ? null : formatDuration(60 * minuteCount);
}
