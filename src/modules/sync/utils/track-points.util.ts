import { round } from 'es-toolkit/math';

import type { ApiSchemas } from '../../../core/api/api-schemas';
import type { Fix } from '../../../core/interfaces/location.interface';

type TrackPoints = ApiSchemas['TrackPoints'];

/** About 1 cm. */
const COORDINATE_DECIMALS = 7;

function roundMeasurement(
  value: number | null,
  decimals: number,
): number | null {
  return value === null ? null : round(value, decimals);
}

/** Keeps the order of `fixes` and their faults. Rounding is far below GPS resolution. */
export function encodeTrackPoints(fixes: Fix[]): TrackPoints {
  const timestampsMs = fixes.map(fix => Math.round(fix.timestampMs));
  return {
    timestampDeltasMs: timestampsMs.map(
      (timestampMs, index) => timestampMs - (timestampsMs[index - 1] ?? 0),
    ),
    lat: fixes.map(fix => round(fix.lat, COORDINATE_DECIMALS)),
    lng: fixes.map(fix => round(fix.lng, COORDINATE_DECIMALS)),
    speedKmh: fixes.map(fix => roundMeasurement(fix.speedKmh, 2)),
    accuracyM: fixes.map(fix => roundMeasurement(fix.accuracyM, 2)),
    heading: fixes.map(fix => roundMeasurement(fix.heading, 1)),
  };
}

export function decodeTrackPoints(points: TrackPoints): Fix[] {
  let timestampMs = 0;
  return points.timestampDeltasMs.map((deltaMs, index) => {
    timestampMs += deltaMs;
    return {
      timestampMs,
      lat: points.lat[index],
      lng: points.lng[index],
      speedKmh: points.speedKmh[index],
      accuracyM: points.accuracyM[index],
      heading: points.heading[index],
    };
  });
}
