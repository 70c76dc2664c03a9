import { buildRoute, type Route, type Waypoint } from '../simulation/route';
import { HOME } from '../simulation/routes';

/** Each road starts at `HOME`. */
export const ROADS = {
  driveway: [{ point: [5, 70], speedKmh: 15 }],
  local: [
    { point: [20, 200], speedKmh: 40 },
    { point: [720, 280], speedKmh: 60 },
    { point: [740, 600], speedKmh: 50 },
  ],
  suburb: [
    { point: [20, 420], speedKmh: 40, stopS: 8 },
    { point: [-700, 520], speedKmh: 50 },
    { point: [-820, 1350], speedKmh: 50, stopS: 25 },
    { point: [-1700, 1500], speedKmh: 50 },
    { point: [-1740, 1900], speedKmh: 30 },
  ],
  crossTown: [
    { point: [-30, -350], speedKmh: 40 },
    { point: [700, -650], speedKmh: 50, stopS: 15 },
    { point: [2000, -750], speedKmh: 60 },
    { point: [2150, -1900], speedKmh: 60, stopS: 30 },
    { point: [3300, -2100], speedKmh: 50 },
    { point: [3350, -1650], speedKmh: 40 },
  ],
  commute: [
    { point: [20, 420], speedKmh: 40, stopS: 8 },
    { point: [1300, 560], speedKmh: 50, stopS: 30 },
    { point: [1450, 1900], speedKmh: 60 },
    { point: [3600, 2150], speedKmh: 80 },
    { point: [5200, 3500], speedKmh: 80, stopS: 40 },
    { point: [7300, 3300], speedKmh: 60, stopS: 20 },
    { point: [7400, 4100], speedKmh: 50 },
    { point: [7900, 4150], speedKmh: 30 },
  ],
  motorway: [
    { point: [0, -900], speedKmh: 50, stopS: 12 },
    { point: [1500, -3500], speedKmh: 90 },
    { point: [7000, -5500], speedKmh: 120 },
    { point: [10_000, -11_000], speedKmh: 120 },
    { point: [14_500, -12_000], speedKmh: 100, stopS: 15 },
    { point: [15_500, -10_200], speedKmh: 60 },
    { point: [16_300, -10_400], speedKmh: 40 },
  ],
} satisfies Record<string, Waypoint[]>;

export type RoadId = keyof typeof ROADS;

export interface Journey {
  roadId: RoadId;
  isReturn?: boolean;
  /** Scales every speed down and every stop up. 1 is an empty road. */
  trafficFactor?: number;
  /** By the leg's index in the direction of travel. */
  legOverrides?: Record<number, Partial<Waypoint>>;
}

export function buildJourneyRoute({
  roadId,
  isReturn,
  trafficFactor = 1,
  legOverrides,
}: Journey): Route {
  const road: Waypoint[] = ROADS[roadId];
  const legs = isReturn
    ? road
        .map(({ speedKmh }, index) => ({
          ...(road[index - 1] ?? { point: HOME }),
          speedKmh,
        }))
        .reverse()
    : road;
  return buildRoute(
    isReturn ? road.at(-1)!.point : HOME,
    legs.map(({ point, speedKmh, stopS = 0 }, index) => ({
      point,
      speedKmh: speedKmh * trafficFactor,
      stopS: Math.round(stopS / trafficFactor ** 3),
      ...legOverrides?.[index],
    })),
  );
}
