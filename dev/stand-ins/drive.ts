import { clamp } from 'es-toolkit/math';

import type { Unsubscribe } from '../../src/core/interfaces/subscription.interface';
import type { ReadonlyObservable } from '../../src/core/state/observable';
import type { FakeClock } from '../../test/fakes/clock.fake';
import type { FakeLocation } from '../../test/fakes/location.fake';
import type { FakeMotion } from '../../test/fakes/motion.fake';
import type { PhoneSettings } from '../phone/phone-settings';
import { createMotionSimulator } from '../simulation/motion-simulator';
import { interpolateNumber, type Manoeuvre } from '../simulation/route';
import { ROUTES } from '../simulation/routes';
import {
  createVehicleSimulator,
  type VehicleSimulator,
  type VehicleStep,
} from '../simulation/vehicle-simulator';
import type { ScenePose } from './road-scene';

const STEP_MS = 1000;
const RETAINED_STEP_COUNT = 8;

export interface Drive {
  getPose(timestampMs: number): ScenePose;
  queueManoeuvre(manoeuvre: Manoeuvre): void;
}

interface DriveDependencies {
  clock: FakeClock;
  location: FakeLocation;
  motion: FakeMotion;
  settings: ReadonlyObservable<PhoneSettings>;
}

/** `steps` are one second apart. */
export function interpolatePose(
  steps: readonly VehicleStep[],
  timestampMs: number,
): ScenePose {
  if (steps.length === 0) {
    return { travelledM: 0, headingRad: 0, turnRateRadPerS: 0 };
  }
  const lastIndex = steps.length - 1;
  const position = clamp(
    (timestampMs - steps[0].fix.timestampMs) / STEP_MS,
    0,
    lastIndex,
  );
  const [before, from, to] = [-1, 0, 1].map(
    offset => steps[clamp(Math.floor(position) + offset, 0, lastIndex)],
  );
  const fraction = position % 1;
  return {
    travelledM: interpolateNumber(from.travelledM, to.travelledM, fraction),
    headingRad: interpolateNumber(from.headingRad, to.headingRad, fraction),
    turnRateRadPerS: interpolateNumber(
      from.headingRad - before.headingRad,
      to.headingRad - from.headingRad,
      fraction,
    ),
  };
}

/** Drives the selected route from its start whenever the app begins tracking. */
export function createDrive({
  clock,
  location,
  motion,
  settings,
}: DriveDependencies): Drive {
  let vehicle: VehicleSimulator | null = null;
  let recentSteps: VehicleStep[] = [];
  let stopInterval: Unsubscribe | null = null;

  function startDriving(simulator: VehicleSimulator): Unsubscribe {
    const generateSamples = createMotionSimulator();
    function emitStep(): void {
      const { isParked, isGpsLost } = settings.getValue();
      const step = simulator.advanceVehicle(clock.getNowMs(), isParked);
      recentSteps = [...recentSteps, step].slice(-RETAINED_STEP_COUNT);
      motion.emitSamples(generateSamples(step));
      if (!isGpsLost) {
        location.emitFix(step.fix);
      }
    }
    recentSteps = [];
    queueMicrotask(emitStep);
    return clock.startNativeInterval(emitStep, STEP_MS);
  }

  location.trackingOptions.subscribe(options => {
    stopInterval?.();
    vehicle =
      options &&
      createVehicleSimulator(ROUTES[settings.getValue().routeId].build());
    stopInterval = vehicle && startDriving(vehicle);
  });

  return {
    // One step behind, because the next step is not known yet.
    getPose: timestampMs => interpolatePose(recentSteps, timestampMs - STEP_MS),
    queueManoeuvre: manoeuvre => vehicle?.queueManoeuvre(manoeuvre),
  };
}
