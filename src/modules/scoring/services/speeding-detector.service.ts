import { SPEEDING_MIN_DURATION_MS } from '../constants/scoring.constant';
import type { ScoredEvent } from '../interfaces/scoring.interface';
import type { PointWithSpeed } from '../interfaces/track.interface';
import { createEvent, extendEvent } from '../utils/event.util';
import {
  calculateSeverity,
  SPEED_ROUNDING_KMH,
  type Thresholds,
} from '../utils/threshold.util';

/** Five fix intervals can add up to slightly under 5 s. */
const MIN_RUN_MS = SPEEDING_MIN_DURATION_MS - 100;

interface SpeedingDetector {
  addPoint(point: PointWithSpeed): void;
}

/** An episode starts after 5 s above limit + margin, and ends after 5 s at or under it. */
export function createSpeedingDetector(
  { speedLimitKmh, speedingMarginKmh }: Thresholds,
  onEvent: (event: ScoredEvent) => void,
): SpeedingDetector {
  const maxAllowedKmh = speedLimitKmh + speedingMarginKmh + SPEED_ROUNDING_KMH;
  let episode: ScoredEvent | null = null;
  let isEpisodeConfirmed = false;
  let wasAbove = false;
  /** The start of the unbroken run of points on one side of `maxAllowedKmh`. */
  let runStartMs = 0;
  let previousMs = -Infinity;

  function addPoint(point: PointWithSpeed): void {
    const { timestampMs, speedKmh } = point;
    const isAbove = speedKmh > maxAllowedKmh;
    const isNewRun =
      isAbove !== wasAbove || timestampMs - previousMs >= MIN_RUN_MS;
    wasAbove = isAbove;
    previousMs = timestampMs;
    if (isNewRun) {
      runStartMs = timestampMs;
      episode = isEpisodeConfirmed ? episode : null;
    }
    if (timestampMs - runStartMs >= MIN_RUN_MS) {
      isEpisodeConfirmed = isAbove;
    }
    if (!isAbove) {
      return;
    }

    episode ??= createEvent('speeding', point);
    episode = extendEvent(episode, {
      durationMs: timestampMs - episode.timestampMs,
      endSpeedKmh: speedKmh,
      severity: calculateSeverity(speedKmh - speedLimitKmh, speedingMarginKmh),
    });
    if (isEpisodeConfirmed) {
      onEvent(episode);
    }
  }

  return { addPoint };
}
