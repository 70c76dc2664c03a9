import { clamp } from 'es-toolkit/math';

import {
  type LatLng,
  METRES_PER_LATITUDE_DEGREE,
  RADIANS_PER_DEGREE,
} from '../utils/geo.util';

export interface Point {
  x: number;
  y: number;
}

export const WORLD_WIDTH_M = 360 * METRES_PER_LATITUDE_DEGREE;
const WORLD_RADIUS_M = WORLD_WIDTH_M / (2 * Math.PI);
const MAX_LATITUDE = 85;

/**
 * Web Mercator, which keeps local proportions at every latitude. The unit is the metre at the
 * equator, and `y` grows southwards like a screen coordinate.
 */
export function projectPosition({ lat, lng }: LatLng): Point {
  const latRadians =
    clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return {
    x: lng * METRES_PER_LATITUDE_DEGREE,
    y: -WORLD_RADIUS_M * Math.asinh(Math.tan(latRadians)),
  };
}

/** Returns `to - from` for projected points, across the antimeridian where that is shorter. */
export function calculateOffset(from: Point, to: Point): Point {
  const offsetX = to.x - from.x;
  return {
    x: offsetX - Math.round(offsetX / WORLD_WIDTH_M) * WORLD_WIDTH_M,
    y: to.y - from.y,
  };
}

/** Returns the ground length of one projected unit at `point`. */
export function getMetresPerUnit(point: Point): number {
  return 1 / Math.cosh(point.y / WORLD_RADIUS_M);
}

/** Returns the position at `fraction` of the way, across the antimeridian where that is shorter. */
export function interpolatePosition(
  from: LatLng,
  to: LatLng,
  fraction: number,
): LatLng {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lng: wrapLongitude(from.lng + wrapLongitude(to.lng - from.lng) * fraction),
  };
}

function wrapLongitude(lng: number): number {
  return lng - Math.round(lng / 360) * 360;
}
