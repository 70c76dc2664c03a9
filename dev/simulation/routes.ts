import { buildRoute, type MapPoint, type Route, truncateRoute } from './route';

export const HOME: MapPoint = [0, 0];

export const ROUTES = {
  town: {
    label: 'Town circuit',
    build: () =>
      buildRoute(HOME, [
        { point: [20, 220], speedKmh: 40 },
        { point: [420, 260], speedKmh: 50, stopS: 6 },
        { point: [440, 640], speedKmh: 50 },
        { point: [1300, 760], speedKmh: 60 },
        { point: [1700, 1300], speedKmh: 60, stopS: 15 },
        { point: [2600, 1100], speedKmh: 70 },
        { point: [3000, 100], speedKmh: 70, stopS: 20 },
        { point: [2100, -300], speedKmh: 50 },
        { point: [2000, -750], speedKmh: 30, stopS: 8 },
        { point: [700, -650], speedKmh: 60 },
        { point: [-30, -350], speedKmh: 50 },
        { point: HOME, speedKmh: 30 },
      ]),
  },
  motorway: {
    label: 'Motorway ring',
    build: () =>
      buildRoute(HOME, [
        { point: [0, 250], speedKmh: 50 },
        { point: [900, 500], speedKmh: 80 },
        { point: [2400, 2600], speedKmh: 110 },
        { point: [7000, 4200], speedKmh: 120 },
        { point: [12_500, 1500], speedKmh: 120 },
        { point: [13_500, -4500], speedKmh: 100 },
        { point: [7500, -8000], speedKmh: 120 },
        { point: [1500, -5000], speedKmh: 120 },
        { point: [0, -900], speedKmh: 90, stopS: 12 },
        { point: HOME, speedKmh: 50 },
      ]),
  },
  measured: {
    label: '12.4 km, then parks',
    build: () =>
      truncateRoute(
        buildRoute(HOME, [
          { point: [300, 1500], speedKmh: 80 },
          { point: [3200, 3000], speedKmh: 100 },
          { point: [4200, 6200], speedKmh: 100 },
          { point: [9000, 7500], speedKmh: 100 },
        ]),
        12_400,
      ),
  },
  hardBrake: {
    label: 'Short, with one hard brake',
    build: () =>
      buildRoute(HOME, [
        { point: [20, 200], speedKmh: 40 },
        { point: [720, 280], speedKmh: 60, manoeuvre: 'brakeHard' },
        { point: [740, 600], speedKmh: 50 },
      ]),
  },
} satisfies Record<string, { label: string; build(): Route }>;

export type RouteId = keyof typeof ROUTES;
