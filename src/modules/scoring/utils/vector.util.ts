import type { Vector3 } from '../../../core/interfaces/motion.interface';

export const GRAVITY_MPS2 = 9.81;
export const ZERO_VECTOR: Vector3 = { x: 0, y: 0, z: 0 };

export function calculateMagnitude({ x, y, z }: Vector3): number {
  return Math.sqrt(x * x + y * y + z * z);
}

/** Returns `a + factor * b`. */
export function addScaledVector(
  a: Vector3,
  b: Vector3,
  factor: number,
): Vector3 {
  return {
    x: a.x + factor * b.x,
    y: a.y + factor * b.y,
    z: a.z + factor * b.z,
  };
}

export function calculateAngleRad(a: Vector3, b: Vector3): number {
  const cosine =
    (a.x * b.x + a.y * b.y + a.z * b.z) /
    (calculateMagnitude(a) * calculateMagnitude(b));
  return Math.acos(Math.max(-1, Math.min(1, cosine)));
}

/** One step of a first-order low-pass filter, independent of the sample rate. */
export function applyLowPass(
  state: Vector3,
  input: Vector3,
  intervalMs: number,
  timeConstantMs: number,
): Vector3 {
  const weight = 1 - Math.exp(-intervalMs / timeConstantMs);
  return {
    x: state.x + (input.x - state.x) * weight,
    y: state.y + (input.y - state.y) * weight,
    z: state.z + (input.z - state.z) * weight,
  };
}
