import { clamp, round } from 'es-toolkit/math';

import {
  calculateOffset,
  getMetresPerUnit,
  type Point,
  WORLD_WIDTH_M,
} from './projection.util';

export interface Size {
  width: number;
  height: number;
}

interface Padding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** The part of the projected world that a view shows. */
export interface Viewport extends Size {
  center: Point;
  unitsPerPixel: number;
}

const MIN_METRES_PER_PIXEL = 0.15;
/** Keeps a parked car's GPS drift from filling the view. */
const MIN_FITTED_METRES_PER_PIXEL = 1;
const MAX_UNITS_PER_PIXEL = 40_000;
const MAX_CENTER_Y = WORLD_WIDTH_M / 2;

export function createViewport(
  center: Point,
  metresPerPixel: number,
  size: Size,
): Viewport {
  const unitsPerPixel = metresPerPixel / getMetresPerUnit(center);
  return { ...size, center, unitsPerPixel };
}

/** Returns the closest viewport that shows all `points`, which must not be empty. */
export function fitViewport(
  points: readonly Point[],
  size: Size,
  { top, right, bottom, left }: Padding,
): Viewport {
  const origin = points[0];
  const min = { x: 0, y: 0 };
  const max = { x: 0, y: 0 };
  for (const point of points) {
    const { x, y } = calculateOffset(origin, point);
    min.x = Math.min(min.x, x);
    min.y = Math.min(min.y, y);
    max.x = Math.max(max.x, x);
    max.y = Math.max(max.y, y);
  }
  const unitsPerPixel = Math.max(
    (max.x - min.x) / Math.max(1, size.width - left - right),
    (max.y - min.y) / Math.max(1, size.height - top - bottom),
    MIN_FITTED_METRES_PER_PIXEL / getMetresPerUnit(origin),
  );
  const center = {
    x: origin.x + (min.x + max.x + (right - left) * unitsPerPixel) / 2,
    y: origin.y + (min.y + max.y + (bottom - top) * unitsPerPixel) / 2,
  };
  return { ...size, center, unitsPerPixel };
}

export function getMetresPerPixel(viewport: Viewport): number {
  return viewport.unitsPerPixel * getMetresPerUnit(viewport.center);
}

export function toScreenPoint(viewport: Viewport, point: Point): Point {
  const { x, y } = calculateOffset(viewport.center, point);
  return {
    x: viewport.width / 2 + x / viewport.unitsPerPixel,
    y: viewport.height / 2 + y / viewport.unitsPerPixel,
  };
}

/** Returns the screen point of `point`, or null if it lies outside the view. */
export function findVisiblePoint(
  viewport: Viewport,
  point: Point,
): Point | null {
  const { x, y } = toScreenPoint(viewport, point);
  const isVisible =
    x >= 0 && y >= 0 && x <= viewport.width && y <= viewport.height;
  return isVisible ? { x, y } : null;
}

/** Moves the map by `offset` pixels. */
export function panViewport(viewport: Viewport, offset: Point): Viewport {
  const { center, unitsPerPixel } = viewport;
  const y = center.y - offset.y * unitsPerPixel;
  return {
    ...viewport,
    center: {
      x: center.x - offset.x * unitsPerPixel,
      y: clamp(y, -MAX_CENTER_Y, MAX_CENTER_Y),
    },
  };
}

/** Magnifies the map by `factor`. The ground under the screen point `focus` stays there. */
export function zoomViewport(
  viewport: Viewport,
  factor: number,
  focus: Point = { x: viewport.width / 2, y: viewport.height / 2 },
): Viewport {
  const unitsPerPixel = clamp(
    viewport.unitsPerPixel / factor,
    MIN_METRES_PER_PIXEL / getMetresPerUnit(viewport.center),
    MAX_UNITS_PER_PIXEL,
  );
  const shiftRatio = 1 - viewport.unitsPerPixel / unitsPerPixel;
  return panViewport(
    { ...viewport, unitsPerPixel },
    {
      x: (focus.x - viewport.width / 2) * shiftRatio,
      y: (focus.y - viewport.height / 2) * shiftRatio,
    },
  );
}

/** Returns the SVG path of a polyline, without the lines that lie beyond one edge of the view. */
export function buildRoutePath(
  viewport: Viewport,
  points: readonly Point[],
): string {
  const screenPoints = points.map(point => toScreenPoint(viewport, point));
  let path = '';
  let isPreviousLineDrawn = false;
  for (let index = 1; index < screenPoints.length; index++) {
    const from = screenPoints[index - 1];
    const to = screenPoints[index];
    const isDrawn =
      Math.max(from.x, to.x) >= 0 &&
      Math.max(from.y, to.y) >= 0 &&
      Math.min(from.x, to.x) <= viewport.width &&
      Math.min(from.y, to.y) <= viewport.height;
    if (isDrawn) {
      path += isPreviousLineDrawn ? '' : `M${formatPoint(from)}`;
      path += `L${formatPoint(to)}`;
    }
    isPreviousLineDrawn = isDrawn;
  }
  return path;
}

function formatPoint({ x, y }: Point): string {
  return `${round(x, 1)} ${round(y, 1)}`;
}
