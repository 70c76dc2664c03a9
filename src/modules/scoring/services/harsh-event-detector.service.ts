import type { ScoredEvent } from '../interfaces/scoring.interface';
import type { TrackSample } from '../interfaces/track.interface';
import { createEvent, extendEvent } from '../utils/event.util';
import {
  estimateSpeedErrorKmh,
  MAX_SCATTER_ERROR_KMH,
  measureStep,
  type SpeedStep,
} from '../utils/speed-step.util';
import { calculateSeverity, SPEED_ROUNDING_KMH } from '../utils/threshold.util';
import { createReceptionMonitor } from './reception-monitor.service';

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
  const receptionMonitor = createReceptionMonitor();
  /** The step that ends at the newest sample. It is evaluated one sample later. */
  let newestStep: SpeedStep | null = null;
  let isPositionFrozen = false;
  /** Braking within 0 m is a stop or a lost signal. The next new position tells which. */
  let pendingStop: SpeedStep | null = null;

  function isConfirmed(step: SpeedStep, endIndex: number): boolean {
    if (step.isSpeedReported && receptionMonitor.isClean()) {
      return true;
    }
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
    // A stale speed catches up in one step, so a single step must also clear the baseline.
    const stepErrorKmh = Math.max(
      errorKmh,
      receptionMonitor.getBaselineErrorKmh(),
    );
    // A change that lasts 2 s is twice as large, against the same error.
    const sustainedRateKmhPerS =
      measureStep(samples, endIndex, SUSTAINED_STEP_MS)?.rateKmhPerS ?? 0;
    return (
      direction * step.rateKmhPerS - stepErrorKmh > minRateKmhPerS ||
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

  function resolvePendingStop(isRealStop: boolean): void {
    if (pendingStop && isRealStop) {
      recordStep(pendingStop);
    }
    pendingStop = null;
  }

  function evaluateStep(step: SpeedStep | null, endIndex: number): void {
    // A frozen position that then jumps was a gap, whatever speeds were reported in it.
    const isGap =
      !step || (isPositionFrozen && step.mismatchKmh > MAX_SCATTER_ERROR_KMH);
    isPositionFrozen = step?.distanceM === 0;
    if (!isPositionFrozen) {
      resolvePendingStop(!isGap);
    }
    if (
      isGap ||
      Math.abs(step.rateKmhPerS) <= minRateKmhPerS ||
      !isConfirmed(step, endIndex)
    ) {
      return;
    }
    if (isPositionFrozen && step.rateKmhPerS < 0) {
      pendingStop = step;
    } else {
      recordStep(step);
    }
  }

  function addSample(sample: TrackSample): void {
    samples.push(sample);
    const previousStep = newestStep;
    newestStep = measureStep(samples, samples.length - 1, STEP_MS);
    if (newestStep) {
      receptionMonitor.addStep(newestStep);
    }
    evaluateStep(previousStep, samples.length - 2);
    while (
      sample.point.timestampMs - samples[0].point.timestampMs >
      WINDOW_MS - STEP_MS
    ) {
      samples.shift();
    }
  }

  function flush(): void {
    evaluateStep(newestStep, samples.length - 1);
    resolvePendingStop(true);
    newestStep = null;
    samples.length = 0;
  }

  return { addSample, flush };
}
