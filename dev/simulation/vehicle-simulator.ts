import { clamp } from 'es-toolkit/math';

import type { Fix } from '../../src/core/interfaces/location.interface';
import {
  KMH_PER_MPS,
  RADIANS_PER_DEGREE,
} from '../../src/shared/utils/geo.util';
import {
  BRAKING_MPS2,
  convertToLatLng,
  interpolatePoint,
  type Manoeuvre,
  type Route,
} from './route';

const ACCELERATION_MPS2 = 1.4;
/** Below the harsh-braking threshold of the highest sensitivity. */
const MAX_SMOOTH_BRAKING_MPS2 = 2.2;
const MIN_MANOEUVRE_SPEED_MPS = 30 / KMH_PER_MPS;
const MIN_ACCELERATION_CLEARANCE_S = 15;
/** A speed that returned at once would look like a GPS fault. */
const MANOEUVRE_HOLD_S = 4;
const SPEED_CHANGES_MPS: Record<Manoeuvre, number> = {
  brakeHard: -20 / KMH_PER_MPS,
  accelerateHard: 16 / KMH_PER_MPS,
  liftPhone: 0,
  impact: 0,
};

export interface VehicleStep {
  fix: Fix;
  travelledM: number;
  headingRad: number;
  /** The manoeuvre that began in this second. */
  manoeuvre: Manoeuvre | null;
  hasArrived: boolean;
}

export interface VehicleSimulator {
  /** The first call returns the start of the route, and each later call drives for one second. */
  advanceVehicle(timestampMs: number, isParked?: boolean): VehicleStep;
  /** The manoeuvre waits until the vehicle is fast enough for it. */
  queueManoeuvre(manoeuvre: Manoeuvre): void;
}

export function createVehicleSimulator({
  vertices,
  stops,
  manoeuvres,
}: Route): VehicleSimulator {
  const queue: Manoeuvre[] = [];
  let elapsedS = 0;
  let travelledM = 0;
  let lapDistanceM = 0;
  let speedMps = 0;
  let vertexIndex = 0;
  let stopIndex = 0;
  let remainingStopS = 1;
  let remainingHoldS = 0;

  const getDistanceToStopM = (): number =>
    stops[stopIndex].distanceM - lapDistanceM;

  function canPerform(manoeuvre: Manoeuvre): boolean {
    const hasClearance =
      manoeuvre !== 'accelerateHard' ||
      getDistanceToStopM() > speedMps * MIN_ACCELERATION_CLEARANCE_S;
    return (
      manoeuvre === 'impact' ||
      (remainingHoldS === 0 &&
        speedMps >= MIN_MANOEUVRE_SPEED_MPS &&
        hasClearance)
    );
  }

  function calculateSmoothSpeedMps(isParked: boolean): number {
    const trafficFactor =
      0.96 + 0.025 * Math.sin(elapsedS / 7) + 0.015 * Math.sin(elapsedS / 2.3);
    // The highest speed at the end of this second from which the vehicle still reaches the stop at 0.
    const brakingM = Math.max(0, getDistanceToStopM() - speedMps / 2);
    const stoppingMps =
      Math.sqrt(BRAKING_MPS2 ** 2 / 4 + 2 * BRAKING_MPS2 * brakingM) -
      BRAKING_MPS2 / 2;
    const cruisingMps =
      remainingHoldS > 0
        ? speedMps
        : vertices[vertexIndex + 1].maxSpeedMps * trafficFactor;
    return clamp(
      isParked ? 0 : Math.min(cruisingMps, stoppingMps),
      Math.max(0, speedMps - MAX_SMOOTH_BRAKING_MPS2),
      speedMps + ACCELERATION_MPS2,
    );
  }

  function moveVehicle(nextSpeedMps: number): void {
    const stepM = Math.min((speedMps + nextSpeedMps) / 2, getDistanceToStopM());
    for (const { distanceM, type } of manoeuvres) {
      if (distanceM > lapDistanceM && distanceM <= lapDistanceM + stepM) {
        queue.push(type);
      }
    }
    speedMps = nextSpeedMps;
    travelledM += stepM;
    lapDistanceM += stepM;
    if (getDistanceToStopM() < 0.01 && speedMps < 0.01) {
      speedMps = 0;
      remainingStopS = stops[stopIndex].durationS;
      stopIndex = (stopIndex + 1) % stops.length;
      if (stopIndex === 0 && remainingStopS !== Infinity) {
        lapDistanceM = 0;
        vertexIndex = 0;
      }
    }
    while (
      vertexIndex < vertices.length - 2 &&
      vertices[vertexIndex + 1].distanceM < lapDistanceM
    ) {
      vertexIndex++;
    }
  }

  function createFix(timestampMs: number): Fix {
    const [from, to] = [vertices[vertexIndex], vertices[vertexIndex + 1]];
    const fraction =
      (lapDistanceM - from.distanceM) / (to.distanceM - from.distanceM);
    return {
      timestampMs,
      ...convertToLatLng(interpolatePoint(from.point, to.point, fraction)),
      speedKmh: Math.round(speedMps * 36) / 10,
      accuracyM: 5,
      heading:
        ((Math.round(to.headingRad / RADIANS_PER_DEGREE) % 360) + 360) % 360,
    };
  }

  return {
    queueManoeuvre: manoeuvre => queue.push(manoeuvre),
    advanceVehicle(timestampMs, isParked = false) {
      const queueIndex = queue.findIndex(canPerform);
      const manoeuvre = queueIndex < 0 ? null : queue.splice(queueIndex, 1)[0];
      elapsedS++;
      if (remainingStopS > 0) {
        remainingStopS--;
      } else if (manoeuvre) {
        moveVehicle(speedMps + SPEED_CHANGES_MPS[manoeuvre]);
        remainingHoldS = MANOEUVRE_HOLD_S;
      } else {
        moveVehicle(calculateSmoothSpeedMps(isParked));
        remainingHoldS = Math.max(0, remainingHoldS - 1);
      }
      return {
        fix: createFix(timestampMs),
        travelledM,
        headingRad: vertices[vertexIndex + 1].headingRad,
        manoeuvre,
        hasArrived: remainingStopS === Infinity,
      };
    },
  };
}
