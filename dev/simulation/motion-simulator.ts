import { clamp, range } from 'es-toolkit/math';

import type { MotionSample } from '../../src/core/interfaces/motion.interface';
import type { VehicleStep } from './vehicle-simulator';

const GRAVITY_MPS2 = 9.81;
const SAMPLE_INTERVAL_MS = 20;
const LIFT = { durationMs: 4000, turnMs: 500, angleRad: 1.3 };
const IMPACT = { durationMs: 100, accelerationMps2: 6 * GRAVITY_MPS2 };

function calculateLiftAngleRad(elapsedMs: number): number {
  const turnedMs = Math.min(elapsedMs, LIFT.durationMs - elapsedMs);
  return LIFT.angleRad * clamp(turnedMs / LIFT.turnMs, 0, 1);
}

/** Returns a function that gives the samples of the second that ends at each step, for an upright phone. */
export function createMotionSimulator(): (step: VehicleStep) => MotionSample[] {
  let liftStartMs = -Infinity;
  let impactStartMs = -Infinity;

  function createSample(timestampMs: number): MotionSample {
    const angleRad = calculateLiftAngleRad(timestampMs - liftStartMs);
    const turnRad =
      angleRad -
      calculateLiftAngleRad(timestampMs - liftStartMs - SAMPLE_INTERVAL_MS);
    const impactMps2 =
      timestampMs - impactStartMs < IMPACT.durationMs
        ? IMPACT.accelerationMps2
        : 0;
    return {
      timestampMs,
      acceleration: {
        x: 0,
        y: GRAVITY_MPS2 * Math.cos(angleRad),
        z: GRAVITY_MPS2 * Math.sin(angleRad) + impactMps2,
      },
      rotationRate: { x: (turnRad * 1000) / SAMPLE_INTERVAL_MS, y: 0, z: 0 },
    };
  }

  return ({ fix, manoeuvre }) => {
    const startMs = fix.timestampMs - 1000 + SAMPLE_INTERVAL_MS;
    if (manoeuvre === 'liftPhone') {
      liftStartMs = startMs;
    } else if (manoeuvre === 'impact') {
      impactStartMs = startMs;
    }
    return range(startMs, startMs + 1000, SAMPLE_INTERVAL_MS).map(createSample);
  };
}
