import type {
  MotionSample,
  Vector3,
} from '../../../core/interfaces/motion.interface';
import type { ScoredEvent } from '../interfaces/scoring.interface';
import type { PointWithSpeed } from '../interfaces/track.interface';
import { createEvent, extendEvent } from '../utils/event.util';
import { calculateSeverity } from '../utils/threshold.util';
import {
  applyLowPass,
  calculateAngleRad,
  calculateMagnitude,
  GRAVITY_MPS2,
  ZERO_VECTOR,
} from '../utils/vector.util';

/** Taps and potholes swing both ways, so they cancel out within this time. */
const SMOOTHING_TIME_CONSTANT_MS = 500;
const RESTING_TIME_CONSTANT_MS = 10_000;
const MIN_TILT_RAD = (35 * Math.PI) / 180;
const MIN_TILT_DURATION_MS = 700;
/** A phone that stays tilted for this long has been put down in a new orientation. */
const MAX_TILT_DURATION_MS = 180_000;
/** A car in a tight corner turns at under 1 rad/s. */
const MIN_ROTATION_RATE_RAD_PER_S = 1.5;
const MERGE_WINDOW_MS = 30_000;

interface PhoneMotionDetector {
  /** `vehicle` is null while moving the phone does not count, such as at a stop. */
  addSample(
    sample: MotionSample,
    intervalMs: number,
    vehicle: PointWithSpeed | null,
  ): void;
}

/**
 * The angle from the resting orientation that driving cannot explain. Braking and
 * cornering tilt the measured vector too, but they also lengthen it, to g / cos(tilt).
 */
function calculateTiltRad(acceleration: Vector3, resting: Vector3): number {
  const drivingTiltRad = Math.acos(
    Math.min(1, GRAVITY_MPS2 / calculateMagnitude(acceleration)),
  );
  return calculateAngleRad(acceleration, resting) - drivingTiltRad;
}

/** Detects the phone being tilted or, where it has a gyroscope, turned about any axis. */
export function createPhoneMotionDetector(
  onEvent: (event: ScoredEvent) => void,
): PhoneMotionDetector {
  let acceleration: Vector3 | null = null;
  let resting: Vector3 | null = null;
  let rotationRate = ZERO_VECTOR;
  let lastAtRestMs = 0;
  let lastMotionMs = 0;
  let episode: ScoredEvent | null = null;

  function recordMotion(
    timestampMs: number,
    thresholdRatio: number,
    vehicle: PointWithSpeed,
  ): void {
    const severity = calculateSeverity(thresholdRatio, 1);
    const isContinuation = timestampMs - lastMotionMs <= MERGE_WINDOW_MS;
    lastMotionMs = timestampMs;
    if (!episode || !isContinuation) {
      episode = {
        ...createEvent('phone_motion', { ...vehicle, timestampMs }),
        severity,
      };
      onEvent(episode);
      return;
    }
    // At most one update a second, not one a sample.
    const durationMs = timestampMs - episode.timestampMs;
    if (durationMs - episode.durationMs >= 1_000) {
      episode = extendEvent(episode, {
        durationMs,
        endSpeedKmh: vehicle.speedKmh,
        severity,
      });
      onEvent(episode);
    }
  }

  function addSample(
    sample: MotionSample,
    intervalMs: number,
    vehicle: PointWithSpeed | null,
  ): void {
    acceleration = applyLowPass(
      acceleration ?? sample.acceleration,
      sample.acceleration,
      intervalMs,
      SMOOTHING_TIME_CONSTANT_MS,
    );
    rotationRate = applyLowPass(
      rotationRate,
      sample.rotationRate ?? ZERO_VECTOR,
      intervalMs,
      SMOOTHING_TIME_CONSTANT_MS,
    );
    const tiltDurationMs = sample.timestampMs - lastAtRestMs;
    if (!vehicle || !resting || tiltDurationMs > MAX_TILT_DURATION_MS) {
      resting = acceleration;
      lastAtRestMs = sample.timestampMs;
      return;
    }

    const tiltRatio = calculateTiltRad(acceleration, resting) / MIN_TILT_RAD;
    const rotationRatio =
      calculateMagnitude(rotationRate) / MIN_ROTATION_RATE_RAD_PER_S;
    if (tiltRatio < 1) {
      resting = applyLowPass(
        resting,
        acceleration,
        intervalMs,
        RESTING_TIME_CONSTANT_MS,
      );
      lastAtRestMs = sample.timestampMs;
    }
    if (
      (tiltRatio >= 1 && tiltDurationMs >= MIN_TILT_DURATION_MS) ||
      rotationRatio >= 1
    ) {
      recordMotion(
        sample.timestampMs,
        Math.max(tiltRatio, rotationRatio),
        vehicle,
      );
    }
  }

  return { addSample };
}
