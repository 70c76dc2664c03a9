import type { RoutePoint } from '../../src/modules/scoring';
import {
  METRES_PER_LATITUDE_DEGREE,
  RADIANS_PER_DEGREE,
} from '../../src/shared/utils/geo.util';
import { TEST_ORIGIN, TEST_START_MS } from './defaults';

const CORNER_INTERVAL_S = 900;

/** One point a second at 30–110 km/h, on a road that always bends and turns a corner every 15 minutes. */
export function generateWindingRoute(durationS: number): RoutePoint[] {
  let { lat, lng } = TEST_ORIGIN;
  return Array.from({ length: durationS }, (_, elapsedS) => {
    const speedKmh =
      70 + 30 * Math.sin(elapsedS / 700) + 10 * Math.sin(elapsedS / 41);
    const cornerRad =
      (Math.floor(elapsedS / CORNER_INTERVAL_S) % 2) * (Math.PI / 2);
    const headingRad = cornerRad + 0.4 * Math.sin(elapsedS / 30);
    const stepDegrees = speedKmh / 3.6 / METRES_PER_LATITUDE_DEGREE;
    lat += stepDegrees * Math.cos(headingRad);
    lng +=
      (stepDegrees * Math.sin(headingRad)) / Math.cos(lat * RADIANS_PER_DEGREE);
    return { timestampMs: TEST_START_MS + elapsedS * 1000, lat, lng, speedKmh };
  });
}
