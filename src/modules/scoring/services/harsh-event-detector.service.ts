import type { ScoredEvent } from '../interfaces/scoring.interface';
import type { TrackSample } from '../interfaces/track.interface';
import { createEvent, extendEvent } from '../utils/event.util';
import {
  estimateSpeedErrorKmh,
  measureStep,
  type SpeedStep,
} from '../utils/speed-step.util';
import { calculateSeverity, SPEED_ROUNDING_KMH } from '../utils/threshold.util';

const STEP_MS = 1_000;
const SUSTAINED_STEP_MS = 2_000;
/** A step is judged by the 4 s before it and the one sample after it. */
const WINDOW_MS = 6_500;
const MIN_STEADY_STEP_COUNT = 6;
const MAX_STEADY_RATE_KMH_PER_S = 2;
/** 3 s, plus an allowance for jitter in the fix interval. */
const MERGE_WINDOW_MS = 3_250;

interface HarshEventDetector {
  addSample(sample: TrackSample): void;
  flush(): void;
}

interface Manoeuvre {
  event: ScoredEvent;
  startMs: number;
}

/**
 * Raises an event for a speed change that exceeds the threshold by more than the
 * local GPS error. That error is 0 on a clean track, where the threshold is exact.
 */
export function createHarshEventDetector(
  thresholdKmhPerS: number,
  onEvent: (event: ScoredEvent) => void,
): HarshEventDetector {
  const minRateKmhPerS = thresholdKmhPerS + SPEED_ROUNDING_KMH;
  const samples: TrackSample[] = [];
  const manoeuvres: { harsh_brake?: Manoeuvre; harsh_accel?: Manoeuvre } = {};

  function isConfirmed(step: SpeedStep, endIndex: number): boolean {
    const direction = Math.sign(step.rateKmhPerS);
    const windowSteps = samples
      .slice(1)
      .map((_, index) => measureStep(samples, index + 1, STEP_MS));

    // Positions cannot check a speed that was derived from them.
    if (!step.isSpeedReported) {
      return (
        windowSteps.length >= MIN_STEADY_STEP_COUNT &&
        windowSteps.every(
          other =>
            other !== null &&
            (Math.abs(other.rateKmhPerS) <= MAX_STEADY_RATE_KMH_PER_S ||
              direction * other.rateKmhPerS > minRateKmhPerS) &&
            other.mismatchKmh === 0,
        )
      );
    }

    const errorKmh = estimateSpeedErrorKmh(windowSteps);
    // A change that lasts 2 s is twice as large, against the same error.
    const sustainedRateKmhPerS =
      measureStep(samples, endIndex, SUSTAINED_STEP_MS)?.rateKmhPerS ?? 0;
    return (
      direction * step.rateKmhPerS - errorKmh > minRateKmhPerS ||
      direction * sustainedRateKmhPerS - errorKmh / 2 > minRateKmhPerS
    );
  }

  function recordStep({ start, end, rateKmhPerS }: SpeedStep): void {
    const type = rateKmhPerS < 0 ? 'harsh_brake' : 'harsh_accel';
    const previous = manoeuvres[type];
    const isContinuation =
      previous &&
      end.timestampMs - previous.startMs - previous.event.durationMs <=
        MERGE_WINDOW_MS;
    const manoeuvre = isContinuation
      ? previous
      : {
          event: createEvent(type, { ...end, speedKmh: start.speedKmh }),
          startMs: start.timestampMs,
        };
    manoeuvre.event = extendEvent(manoeuvre.event, {
      durationMs: end.timestampMs - manoeuvre.startMs,
      endSpeedKmh: end.speedKmh,
      severity: calculateSeverity(Math.abs(rateKmhPerS), thresholdKmhPerS),
    });
    manoeuvres[type] = manoeuvre;
    onEvent(manoeuvre.event);
  }

  function evaluateStep(endIndex: number): void {
    const step = measureStep(samples, endIndex, STEP_MS);
    if (
      step &&
      Math.abs(step.rateKmhPerS) > minRateKmhPerS &&
      isConfirmed(step, endIndex)
    ) {
      recordStep(step);
    }
  }

  function addSample(sample: TrackSample): void {
    samples.push(sample);
    evaluateStep(samples.length - 2);
    while (
      sample.point.timestampMs - samples[0].point.timestampMs >
      WINDOW_MS - STEP_MS
    ) {
      samples.shift();
    }
  }

  function flush(): void {
    evaluateStep(samples.length - 1);
    samples.length = 0;
  }

  return { addSample, flush };
}
