import type {
  MotionSample,
  Vector3,
} from '../../src/core/interfaces/motion.interface';
import { TEST_START_MS } from './defaults';

const GRAVITY_MPS2 = 9.81;

interface MotionScript {
  durationS: number;
  rateHz?: number;
  hasGyroscope?: boolean;
  /** The phone's rotation about its x axis, from lying flat. */
  getTiltDeg?: (elapsedS: number) => number;
  getYawRateRadPerS?: (elapsedS: number) => number;
  /** Acceleration other than gravity. */
  getAccelerationG?: (elapsedS: number) => Partial<Vector3>;
}

export function generateMotionSamples({
  durationS,
  rateHz = 50,
  hasGyroscope = true,
  getTiltDeg = () => 0,
  getYawRateRadPerS = () => 0,
  getAccelerationG = () => ({}),
}: MotionScript): MotionSample[] {
  const getTiltRad = (elapsedS: number): number =>
    (getTiltDeg(elapsedS) * Math.PI) / 180;
  return Array.from({ length: durationS * rateHz }, (_, index) => {
    const elapsedS = index / rateHz;
    const tiltRad = getTiltRad(elapsedS);
    const { x = 0, y = 0, z = 0 } = getAccelerationG(elapsedS);
    return {
      timestampMs: TEST_START_MS + Math.round(elapsedS * 1_000),
      acceleration: {
        x: x * GRAVITY_MPS2,
        y: (y + Math.sin(tiltRad)) * GRAVITY_MPS2,
        z: (z + Math.cos(tiltRad)) * GRAVITY_MPS2,
      },
      rotationRate: hasGyroscope
        ? {
            x: (tiltRad - getTiltRad(elapsedS - 1 / rateHz)) * rateHz,
            y: 0,
            z: getYawRateRadPerS(elapsedS),
          }
        : null,
    };
  });
}
