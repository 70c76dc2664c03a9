import type {
  MotionSample,
  Vector3,
} from '../../../core/interfaces/motion.interface';
import type { Impact } from '../interfaces/scoring.interface';
import {
  addScaledVector,
  applyLowPass,
  calculateMagnitude,
  GRAVITY_MPS2,
  ZERO_VECTOR,
} from '../utils/vector.util';

const GRAVITY_TIME_CONSTANT_MS = 1_000;
const MIN_PULSE_G = 2;
/** Potholes shake a mounted phone by up to about 2.3 g, and some sensors clip at 4 g. */
const MIN_PEAK_G = 3.5;
/** A tap on the phone can be as sharp as a collision, but is too brief to change its velocity this much. */
const MIN_VELOCITY_CHANGE_MPS = 1.5;
/** A pulse is cut off here, so that the impact is reported while shaking continues. */
const MAX_PULSE_MS = 300;
const MERGE_WINDOW_MS = 5_000;

interface Pulse extends Impact {
  velocityChangeMps: Vector3;
}

interface ImpactDetector {
  addSample(sample: MotionSample, intervalMs: number): void;
  flush(): void;
}

/** Detects an acceleration pulse that is both strong and long enough to be a collision. */
export function createImpactDetector(
  onImpact: (impact: Impact) => void,
): ImpactDetector {
  let gravity: Vector3 | null = null;
  let pulse: Pulse | null = null;
  let lastImpactMs = -Infinity;

  function flush(): void {
    if (
      pulse &&
      pulse.peakG >= MIN_PEAK_G &&
      calculateMagnitude(pulse.velocityChangeMps) >= MIN_VELOCITY_CHANGE_MPS &&
      Math.abs(pulse.timestampMs - lastImpactMs) > MERGE_WINDOW_MS
    ) {
      lastImpactMs = pulse.timestampMs;
      onImpact({ timestampMs: pulse.timestampMs, peakG: pulse.peakG });
    }
    pulse = null;
  }

  function addSample(
    { timestampMs, acceleration }: MotionSample,
    intervalMs: number,
  ): void {
    gravity ??= acceleration;
    const linearAcceleration = addScaledVector(acceleration, gravity, -1);
    const accelerationG = calculateMagnitude(linearAcceleration) / GRAVITY_MPS2;
    gravity = applyLowPass(
      gravity,
      acceleration,
      intervalMs,
      GRAVITY_TIME_CONSTANT_MS,
    );
    if (accelerationG < MIN_PULSE_G) {
      flush();
      return;
    }
    pulse ??= { timestampMs, peakG: 0, velocityChangeMps: ZERO_VECTOR };
    pulse.peakG = Math.max(pulse.peakG, accelerationG);
    pulse.velocityChangeMps = addScaledVector(
      pulse.velocityChangeMps,
      linearAcceleration,
      intervalMs / 1_000,
    );
    if (timestampMs - pulse.timestampMs >= MAX_PULSE_MS) {
      flush();
    }
  }

  return { addSample, flush };
}
