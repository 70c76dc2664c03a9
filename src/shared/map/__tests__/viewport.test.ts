import { calculateDistanceM, type LatLng } from '../../utils/geo.util';
import { calculateMapScale } from '../map-scale.util';
import { interpolatePosition, projectPosition } from '../projection.util';
import {
  buildRoutePath,
  createViewport,
  fitViewport,
  getMetresPerPixel,
  panViewport,
  toScreenPoint,
  zoomViewport,
} from '../viewport.util';

const SIZE = { width: 400, height: 200 };
const PADDING = { top: 20, right: 60, bottom: 20, left: 20 };
const ORIGIN = { x: 0, y: 0 };

function fitPositions(positions: LatLng[]) {
  const points = positions.map(projectPosition);
  const viewport = fitViewport(points, SIZE, PADDING);
  return {
    viewport,
    screenPoints: points.map(point => toScreenPoint(viewport, point)),
  };
}

describe('fitViewport', () => {
  it.each([0, 53, -70])(
    'draws northward and eastward legs to one scale at latitude %d',
    lat => {
      const positions = [
        { lat: lat + 0.01, lng: 10 },
        { lat, lng: 10 },
        { lat, lng: 10.02 },
      ];

      const {
        viewport,
        screenPoints: [north, corner, east],
      } = fitPositions(positions);

      const metresPerPixel = getMetresPerPixel(viewport);
      expect((corner.y - north.y) * metresPerPixel).toBeCloseTo(
        calculateDistanceM(positions[0], positions[1]),
        0,
      );
      expect((east.x - corner.x) * metresPerPixel).toBeCloseTo(
        calculateDistanceM(positions[1], positions[2]),
        0,
      );
    },
  );

  it('draws a route across the antimeridian from west to east, inside the padding', () => {
    const {
      screenPoints: [west, east],
    } = fitPositions([
      { lat: -16.8, lng: 179.99 },
      { lat: -16.8, lng: -179.99 },
    ]);

    expect(west.x).toBeCloseTo(20);
    expect(east.x).toBeCloseTo(340);
  });

  it('shows a single position at street scale', () => {
    const { viewport } = fitPositions([{ lat: 53, lng: -6 }]);

    expect(getMetresPerPixel(viewport)).toBeCloseTo(1);
  });
});

describe('panViewport and zoomViewport', () => {
  const viewport = createViewport(ORIGIN, 10, SIZE);

  it('moves the ground with the finger', () => {
    const panned = panViewport(viewport, { x: 30, y: -10 });

    expect(toScreenPoint(panned, ORIGIN)).toEqual({ x: 230, y: 90 });
  });

  it('keeps the ground under the focus of a zoom', () => {
    const point = { x: 700, y: -300 };
    const focus = toScreenPoint(viewport, point);

    const zoomed = zoomViewport(viewport, 4, focus);

    expect(getMetresPerPixel(zoomed)).toBeCloseTo(2.5);
    expect(toScreenPoint(zoomed, point)).toEqual(focus);
  });

  it('limits the zoom in both directions', () => {
    expect(getMetresPerPixel(zoomViewport(viewport, 1e9))).toBe(0.15);
    expect(getMetresPerPixel(zoomViewport(viewport, 1e-9))).toBe(40_000);
  });
});

describe('buildRoutePath', () => {
  it('keeps a line that crosses the view and drops one that lies beyond it', () => {
    const points = [
      { x: -500, y: 0 },
      { x: 500, y: 0 },
      { x: 900, y: 0 },
    ];

    const path = buildRoutePath(createViewport(ORIGIN, 1, SIZE), points);

    expect(path).toBe('M-300 100L700 100');
  });
});

describe('calculateMapScale', () => {
  it.each([
    ['metric', 3, '200 m', 200],
    ['metric', 12, '1 km', 1000],
    ['metric', 700, '50 km', 50_000],
    ['imperial', 3, '500 ft', 152.4],
    ['imperial', 40, '2 mi', 3218.688],
  ] as const)(
    'in %s units at %d m per pixel is %s',
    (units, metresPerPixel, label, lengthM) => {
      const scale = calculateMapScale(
        createViewport(ORIGIN, metresPerPixel, SIZE),
        units,
      );

      expect(scale).toEqual({
        label,
        lengthPx: expect.closeTo(lengthM / metresPerPixel),
      });
    },
  );
});

describe('interpolatePosition', () => {
  it('takes the short way across the antimeridian', () => {
    const position = interpolatePosition(
      { lat: 0, lng: 179 },
      { lat: 4, lng: -179 },
      0.75,
    );

    expect(position).toEqual({ lat: 3, lng: -179.5 });
  });
});
