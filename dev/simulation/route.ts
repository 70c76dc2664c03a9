import { range } from 'es-toolkit/math';

import {
  calculateDistanceM,
  KMH_PER_MPS,
  type LatLng,
  METRES_PER_LATITUDE_DEGREE,
  RADIANS_PER_DEGREE,
} from '../../src/shared/utils/geo.util';

const MAP_ORIGIN: LatLng = { lat: 53.32, lng: -6.35 };
const VERTEX_SPACING_M = 5;
const MAX_LATERAL_MPS2 = 1.8;
export const BRAKING_MPS2 = 1.4;

export type Manoeuvre = 'brakeHard' | 'accelerateHard' | 'liftPhone' | 'impact';

/** Metres east and north of the map's origin. */
export type MapPoint = readonly [eastM: number, northM: number];

export interface Waypoint {
  point: MapPoint;
  /** The speed of the leg that ends here. */
  speedKmh: number;
  /** A stop just before the corner. */
  stopS?: number;
  /** Performed halfway along the leg that ends here. */
  manoeuvre?: Manoeuvre;
}

export interface RouteVertex {
  point: MapPoint;
  distanceM: number;
  /** Clockwise from north. It accumulates and does not wrap. */
  headingRad: number;
  /** Already allows for the braking before slower vertices. */
  maxSpeedMps: number;
}

export interface Route {
  vertices: RouteVertex[];
  /** Ordered by distance. The last stop is the end of the route. */
  stops: { distanceM: number; durationS: number }[];
  manoeuvres: { distanceM: number; type: Manoeuvre }[];
}

export function convertToLatLng([eastM, northM]: MapPoint): LatLng {
  const lat = MAP_ORIGIN.lat + northM / METRES_PER_LATITUDE_DEGREE;
  const metresPerLongitudeDegree =
    METRES_PER_LATITUDE_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
  return { lat, lng: MAP_ORIGIN.lng + eastM / metresPerLongitudeDegree };
}

export function interpolateNumber(
  from: number,
  to: number,
  fraction: number,
): number {
  return from + (to - from) * fraction;
}

export function interpolatePoint(
  from: MapPoint,
  to: MapPoint,
  fraction: number,
): MapPoint {
  return [
    interpolateNumber(from[0], to[0], fraction),
    interpolateNumber(from[1], to[1], fraction),
  ];
}

function measureLengthM(from: MapPoint, to: MapPoint): number {
  return calculateDistanceM(convertToLatLng(from), convertToLatLng(to));
}

/** Appends a quadratic curve that starts at the last vertex. */
function appendCurve(
  vertices: RouteVertex[],
  control: MapPoint,
  end: MapPoint,
  speedKmh: number,
): void {
  const start = vertices.at(-1)!.point;
  const stepCount = Math.ceil(measureLengthM(start, end) / VERTEX_SPACING_M);
  for (const step of range(1, stepCount + 1)) {
    const fraction = step / stepCount;
    const point = interpolatePoint(
      interpolatePoint(start, control, fraction),
      interpolatePoint(control, end, fraction),
      fraction,
    );
    const previous = vertices.at(-1)!;
    const lengthM = measureLengthM(previous.point, point);
    const bearingRad = Math.atan2(
      point[0] - previous.point[0],
      point[1] - previous.point[1],
    );
    if (vertices.length === 1) {
      previous.headingRad = bearingRad;
    }
    const turnRad = Math.asin(Math.sin(bearingRad - previous.headingRad));
    const corneringMps = Math.sqrt(
      (MAX_LATERAL_MPS2 * lengthM) / Math.abs(turnRad),
    );
    vertices.push({
      point,
      distanceM: previous.distanceM + lengthM,
      headingRad: previous.headingRad + turnRad,
      maxSpeedMps: Math.min(speedKmh / KMH_PER_MPS, corneringMps),
    });
  }
}

/** Joins `waypoints` with rounded corners. A route that ends at `start` repeats; any other parks. */
export function buildRoute(start: MapPoint, waypoints: Waypoint[]): Route {
  const vertices: RouteVertex[] = [
    { point: start, distanceM: 0, headingRad: 0, maxSpeedMps: Infinity },
  ];
  const route: Route = { vertices, stops: [], manoeuvres: [] };

  waypoints.forEach(({ point, speedKmh, stopS, manoeuvre }, index) => {
    const legStart = vertices.at(-1)!;
    const next = waypoints.at(index + 1);
    const legM = measureLengthM(legStart.point, point);
    const nextLegM = next ? measureLengthM(point, next.point) : 0;
    const cornerSpeedKmh = Math.min(speedKmh, next?.speedKmh ?? 0);
    const cornerM = Math.min(
      cornerSpeedKmh > 60 ? 500 : 25,
      legM / 3,
      nextLegM / 3,
    );
    const legEnd = interpolatePoint(point, legStart.point, cornerM / legM);

    appendCurve(
      vertices,
      interpolatePoint(legStart.point, legEnd, 0.5),
      legEnd,
      speedKmh,
    );
    const { distanceM } = vertices.at(-1)!;
    if (manoeuvre) {
      route.manoeuvres.push({
        distanceM: (legStart.distanceM + distanceM) / 2,
        type: manoeuvre,
      });
    }
    if (!next) {
      route.stops.push({
        distanceM,
        durationS: point === start ? 5 : Infinity,
      });
      return;
    }
    if (stopS) {
      route.stops.push({ distanceM, durationS: stopS });
    }
    appendCurve(
      vertices,
      point,
      interpolatePoint(point, next.point, cornerM / nextLegM),
      cornerSpeedKmh,
    );
  });

  for (let index = vertices.length - 2; index >= 0; index--) {
    const [vertex, next] = [vertices[index], vertices[index + 1]];
    const brakingMps = Math.sqrt(
      next.maxSpeedMps ** 2 +
        2 * BRAKING_MPS2 * (next.distanceM - vertex.distanceM),
    );
    vertex.maxSpeedMps = Math.min(vertex.maxSpeedMps, brakingMps);
  }
  return route;
}

/** Returns a route that parks after `lengthM`. */
export function truncateRoute(route: Route, lengthM: number): Route {
  const stops = route.stops.filter(stop => stop.distanceM < lengthM);
  return {
    ...route,
    stops: [...stops, { distanceM: lengthM, durationS: Infinity }],
  };
}
