import type { Fix } from '../../src/core/interfaces/location.interface';
import {
  METRES_PER_LATITUDE_DEGREE,
  RADIANS_PER_DEGREE,
} from '../../src/shared/utils/geo.util';
import { buildFix } from './fix.factory';

interface TrackOptions {
  /** The weight of an interval's end speed in its distance: 0 uses the start speed, 0.5 the mean. */
  endSpeedWeight?: number;
  /** Repeated for the whole track. */
  intervalsMs?: readonly number[];
}

export function repeatSpeed(speedKmh: number, count: number): number[] {
  return new Array<number>(count).fill(speedKmh);
}

export function offsetFix(fix: Fix, northM: number, eastM = 0): Fix {
  const metresPerLongitudeDegree =
    METRES_PER_LATITUDE_DEGREE * Math.cos(fix.lat * RADIANS_PER_DEGREE);
  return {
    ...fix,
    lat: fix.lat + northM / METRES_PER_LATITUDE_DEGREE,
    lng: fix.lng + eastM / metresPerLongitudeDegree,
  };
}

/** A clean, northbound track with a chosen integration rule and fix intervals. */
export function generateTrack(
  speedsKmh: readonly number[],
  { endSpeedWeight = 0.5, intervalsMs = [1_000] }: TrackOptions = {},
): Fix[] {
  let fix = buildFix({ speedKmh: speedsKmh[0] });
  return speedsKmh.map((speedKmh, index) => {
    if (index > 0) {
      const intervalMs = intervalsMs[index % intervalsMs.length];
      const meanSpeedKmh =
        speedKmh * endSpeedWeight + speedsKmh[index - 1] * (1 - endSpeedWeight);
      fix = {
        ...offsetFix(fix, (meanSpeedKmh * intervalMs) / 3_600),
        timestampMs: fix.timestampMs + intervalMs,
        speedKmh,
      };
    }
    return fix;
  });
}

/** Replaces the reported speeds from `startIndex` on, and leaves the positions true. */
export function overrideSpeeds(
  fixes: readonly Fix[],
  startIndex: number,
  speedsKmh: readonly (number | null)[],
): Fix[] {
  return fixes.map((fix, index) => {
    const speedKmh = speedsKmh[index - startIndex];
    return speedKmh === undefined ? fix : { ...fix, speedKmh };
  });
}

export function removeSpeeds(fixes: readonly Fix[]): Fix[] {
  return fixes.map(fix => ({ ...fix, speedKmh: null }));
}
