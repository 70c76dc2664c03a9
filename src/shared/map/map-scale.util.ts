import { range, round } from 'es-toolkit/math';

import type { Units } from '../utils/unit-formatter.util';
import type { Point } from './projection.util';
import {
  getMetresPerPixel,
  toScreenPoint,
  type Viewport,
} from './viewport.util';

export interface MapScale {
  label: string;
  lengthPx: number;
}

const MAX_SCALE_LENGTH_PX = 90;
const ROUND_MULTIPLES = [5, 2, 1];

const SCALE_UNITS = {
  metric: {
    short: { symbol: 'm', lengthM: 1 },
    long: { symbol: 'km', lengthM: 1000 },
  },
  imperial: {
    short: { symbol: 'ft', lengthM: 0.3048 },
    long: { symbol: 'mi', lengthM: 1609.344 },
  },
};

/** Returns the longest round distance that fits the scale bar. */
export function calculateMapScale(viewport: Viewport, units: Units): MapScale {
  const metresPerPixel = getMetresPerPixel(viewport);
  const maxLengthM = MAX_SCALE_LENGTH_PX * metresPerPixel;
  const { short, long } = SCALE_UNITS[units];
  const unit = maxLengthM >= long.lengthM ? long : short;

  const maxValue = maxLengthM / unit.lengthM;
  const magnitude = 10 ** Math.floor(Math.log10(maxValue));
  const multiple =
    ROUND_MULTIPLES.find(candidate => candidate * magnitude <= maxValue) ?? 1;
  const value = multiple * magnitude;
  return {
    label: `${value} ${unit.symbol}`,
    lengthPx: (value * unit.lengthM) / metresPerPixel,
  };
}

/** Returns the SVG path of a square grid that has a crossing at the projected point `anchor`. */
export function buildGridPath(
  viewport: Viewport,
  anchor: Point,
  spacingPx: number,
): string {
  const { width, height } = viewport;
  const origin = toScreenPoint(viewport, anchor);
  const listLineOffsets = (originPx: number, lengthPx: number): number[] =>
    range(
      Math.ceil(-originPx / spacingPx),
      Math.ceil((lengthPx - originPx) / spacingPx),
    ).map(index => round(originPx + index * spacingPx, 1));

  return [
    ...listLineOffsets(origin.x, width).map(x => `M${x} 0V${height}`),
    ...listLineOffsets(origin.y, height).map(y => `M0 ${y}H${width}`),
  ].join('');
}
