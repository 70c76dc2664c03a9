import { type ScaleLinear, scaleLinear } from 'd3-scale';
import { area } from 'd3-shape';

import type { SpeedSample } from '../../../core/database/schema';
import type { Size } from '../../../shared/map/viewport.util';
import type { UnitFormatter } from '../../../shared/utils/unit-formatter.util';
import type { TimeRange } from '../interfaces/timeline.interface';

/** In km/h or mph. A multiple of it has a round half for the middle tick. */
const AXIS_STEP = 20;

export interface SpeedChartLayout {
  linePath: string;
  areaPath: string;
  /** The top of the axis, in the driver's speed unit. */
  axisMax: number;
  timeScale: ScaleLinear<number, number>;
  /** Returns the line's height at `timestampMs`, or the baseline where the speed is unknown. */
  getLineY(timestampMs: number): number;
}

/** Lays the chronological `samples` within `range` out in `size`. An unknown speed breaks the line. */
export function buildSpeedChart(
  samples: readonly SpeedSample[],
  { startMs, endMs }: TimeRange,
  { width, height }: Size,
  formatter: UnitFormatter,
): SpeedChartLayout {
  const visibleSamples = samples.filter(
    ({ timestampMs }) => timestampMs >= startMs && timestampMs <= endMs,
  );
  const maxSpeed = formatter.convertFromKm(
    Math.max(1, ...visibleSamples.map(({ speedKmh }) => speedKmh ?? 0)),
  );
  const axisMax = Math.ceil(maxSpeed / AXIS_STEP) * AXIS_STEP;

  const timeScale = scaleLinear([startMs, endMs], [0, width]).clamp(true);
  const speedScale = scaleLinear(
    [0, formatter.convertToKm(axisMax)],
    [height, 0],
  );
  const getSampleY = ({ speedKmh }: SpeedSample): number =>
    speedScale(speedKmh ?? 0);
  const buildArea = area<SpeedSample>()
    .defined(({ speedKmh }) => speedKmh !== null)
    .x(({ timestampMs }) => timeScale(timestampMs))
    .y0(height)
    .y1(getSampleY);

  return {
    linePath: buildArea.lineY1()(visibleSamples) ?? '',
    areaPath: buildArea(visibleSamples) ?? '',
    axisMax,
    timeScale,
    getLineY:
      visibleSamples.length < 2
        ? () => height
        : scaleLinear(
            visibleSamples.map(({ timestampMs }) => timestampMs),
            visibleSamples.map(getSampleY),
          ).clamp(true),
  };
}
