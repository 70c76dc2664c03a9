import { round } from 'es-toolkit/math';

import type { ApiSchemas } from '../../../core/api/api-schemas';
import type { Fix } from '../../../core/interfaces/location.interface';

type TrackPoints = ApiSchemas['TrackPoints'];

export type TrackPointRow = [
  timestampMs: number,
  lat: number,
  lng: number,
  speedKmh: number | null,
  accuracyM: number | null,
  heading: number | null,
];

/** About 1 cm. */
const COORDINATE_DECIMALS = 7;

function roundMeasurement(
  value: number | null,
  decimals: number,
): number | null {
  return value === null ? null : round(value, decimals);
}

/** Keeps the order of `rows` and their faults. Rounding is far below GPS resolution. */
export function encodeTrackPoints(rows: TrackPointRow[]): TrackPoints {
  const points: TrackPoints = {
    timestampDeltasMs: [],
    lat: [],
    lng: [],
    speedKmh: [],
    accuracyM: [],
    heading: [],
  };
  let previousMs = 0;
  for (const [timestampMs, lat, lng, speedKmh, accuracyM, heading] of rows) {
    points.timestampDeltasMs.push(Math.round(timestampMs) - previousMs);
    points.lat.push(round(lat, COORDINATE_DECIMALS));
    points.lng.push(round(lng, COORDINATE_DECIMALS));
    points.speedKmh.push(roundMeasurement(speedKmh, 2));
    points.accuracyM.push(roundMeasurement(accuracyM, 2));
    points.heading.push(roundMeasurement(heading, 1));
    previousMs = Math.round(timestampMs);
  }
  return points;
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
