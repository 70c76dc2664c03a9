import {
  buildGridPath,
  calculateMapScale,
} from '../../../../shared/map/map-scale.util';
import { projectPosition } from '../../../../shared/map/projection.util';
import {
  buildRoutePath,
  fitViewport,
  toScreenPoint,
} from '../../../../shared/map/viewport.util';
import type { Evidence } from '../../interfaces/evidence.interface';
import { buildSpeedChart } from '../speed-chart.util';
import { findNearestPoint, splitAtGaps } from '../track-sample.util';
import { formatOffsetS } from './export-format.util';
import { type Markup, markup } from './markup.util';

const CHART_SIZE = { width: 360, height: 140 };
const CHART_TICK_OFFSETS_S = [-30, -20, -10, 0, 10, 20, 30];
const CHART_HALF_DURATION_MS = 30_000;
const MAP_SIZE = { width: 250, height: 176 };
const MAP_PADDING = { top: 20, right: 30, bottom: 36, left: 20 };

export function renderSpeedFigure({
  formatter,
  moment,
  points,
}: Evidence): Markup {
  const { width, height } = CHART_SIZE;
  const samples = splitAtGaps(points).flatMap(run => [
    ...run,
    { ...run[run.length - 1], speedKmh: null },
  ]);
  const { areaPath, axisMax, linePath, timeScale } = buildSpeedChart(
    samples,
    {
      startMs: moment.timestampMs - CHART_HALF_DURATION_MS,
      endMs: moment.timestampMs + CHART_HALF_DURATION_MS,
    },
    CHART_SIZE,
    formatter,
  );
  const speedTicks = [0, 0.5, 1].map(fraction => {
    const y = height * (1 - fraction);
    return markup`<path class="grid" d="M0 ${y}H${width}"/><text x="-6" y="${y + 4}" text-anchor="end">${axisMax * fraction}</text>`;
  });
  const timeTicks = CHART_TICK_OFFSETS_S.map(offsetS => {
    const x = timeScale(moment.timestampMs + offsetS * 1000);
    return markup`<text x="${x}" y="${height + 18}" text-anchor="middle">${formatOffsetS(offsetS, formatter)}</text>`;
  });

  return markup`<figure class="chart">
<svg viewBox="-30 -10 ${width + 50} ${MAP_SIZE.height}" role="img" aria-label="Speed chart">
${speedTicks}${timeTicks}
<path class="area" d="${areaPath}"/><path class="line" d="${linePath}"/>
<path class="moment-line" d="M${width / 2} -6V${height}"/>
</svg>
<figcaption>Speed in ${formatter.speedUnit}. The dashed line and the dot mark the moment.</figcaption>
</figure>`;
}

/** `points` must not be empty. */
export function renderRouteFigure({
  formatter,
  moment,
  points,
}: Evidence): Markup {
  const { width, height } = MAP_SIZE;
  const routePoints = points.map(projectPosition);
  const viewport = fitViewport(routePoints, MAP_SIZE, MAP_PADDING);
  const scale = calculateMapScale(viewport, formatter.units);
  const start = toScreenPoint(viewport, routePoints[0]);
  const momentPoint = findNearestPoint(points, moment.timestampMs);
  const marker =
    momentPoint && toScreenPoint(viewport, projectPosition(momentPoint));
  const routePaths = splitAtGaps(points).map(run =>
    buildRoutePath(viewport, run.map(projectPosition)),
  );

  return markup`<figure class="map">
<svg viewBox="0 0 ${width} ${height}" role="img" aria-label="Route sketch">
<path class="grid" d="${buildGridPath(viewport, routePoints[0], scale.lengthPx / 2)}"/>
<path class="line" d="${routePaths}"/>
<circle class="start" cx="${start.x}" cy="${start.y}" r="4"/>
${marker && markup`<circle class="moment-marker" cx="${marker.x}" cy="${marker.y}" r="6"/>`}
<path class="scale" d="M10 ${height - 14}v5h${scale.lengthPx}v-5"/><text x="15" y="${height - 14}">${scale.label}</text>
<text x="${width - 10}" y="18" text-anchor="end">N ↑</text>
</svg>
<figcaption>The route starts at the ring.</figcaption>
</figure>`;
}
