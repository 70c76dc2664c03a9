import { range } from 'es-toolkit/math';

import type { MotionSample } from '../../src/core/interfaces/motion.interface';
import { METRES_PER_LATITUDE_DEGREE } from '../../src/shared/utils/geo.util';
import { TEST_ORIGIN } from '../factories/defaults';
import { buildFix } from '../factories/fix.factory';
import type { FakeAdapters } from '../fakes/adapters.fake';

const GRAVITY_MPS2 = 9.81;
const MOTION_INTERVAL_MS = 20;

/** A vehicle that heads north and feeds the fake sensors. */
export interface TestVehicle {
  /** Advances the clock by `durationS`, with one fix at the end of each second. */
  driveFor(durationS: number, speedKmh?: number): Promise<void>;
  /** Emits a 6 g pulse of 100 ms that began 100 ms ago. */
  emitCollision(): Promise<void>;
}

export function createTestVehicle({
  clock,
  location,
  motion,
}: FakeAdapters): TestVehicle {
  let { lat } = TEST_ORIGIN;
  let previousSpeedKmh: number | null = null;

  function buildSample(ageMs: number, forwardG: number): MotionSample {
    return {
      timestampMs: clock.getNowMs() - ageMs,
      acceleration: { x: 0, y: GRAVITY_MPS2, z: forwardG * GRAVITY_MPS2 },
      rotationRate: null,
    };
  }

  return {
    async driveFor(durationS, speedKmh = 54) {
      for (let elapsedS = 0; elapsedS < durationS; elapsedS++) {
        await clock.advanceTime(1_000);
        const meanSpeedKmh = ((previousSpeedKmh ?? speedKmh) + speedKmh) / 2;
        lat += meanSpeedKmh / 3.6 / METRES_PER_LATITUDE_DEGREE;
        previousSpeedKmh = speedKmh;
        location.emitFix(
          buildFix({ timestampMs: clock.getNowMs(), lat, speedKmh }),
        );
      }
      await clock.advanceTime(0);
    },
    async emitCollision() {
      motion.emitSamples([
        buildSample(120, 0),
        ...range(100, 0, -MOTION_INTERVAL_MS).map(ageMs =>
          buildSample(ageMs, 6),
        ),
        buildSample(0, 0),
      ]);
      await clock.advanceTime(0);
    },
  };
}
