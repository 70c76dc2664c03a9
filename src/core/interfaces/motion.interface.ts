import type { Unsubscribe } from './subscription.interface';

export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

export interface MotionSample {
  timestampMs: number;
  /** m/s², gravity included. */
  acceleration: Vector3;
  /** rad/s. Null on a phone without a gyroscope. */
  rotationRate: Vector3 | null;
}

export interface MotionSensors {
  /** Delivers about 50 samples a second, in batches. */
  startSampling(onSamples: (samples: MotionSample[]) => void): Unsubscribe;
}
