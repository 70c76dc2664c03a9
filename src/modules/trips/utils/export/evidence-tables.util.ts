import { chunk } from 'es-toolkit/array';

import { formatClockTimeWithSeconds } from '../../../../shared/utils/time-format.util';
import type {
  Evidence,
  EvidenceSegment,
  HashedFile,
} from '../../interfaces/evidence.interface';
import type { TimeRange } from '../../interfaces/timeline.interface';
import { findNearestPoint } from '../track-sample.util';
import { listEvidenceGaps } from './evidence-gaps.util';
import { formatOffsetS } from './export-format.util';
import { type Markup, markup, type MarkupContent } from './markup.util';

const SPEED_TABLE_HALF_DURATION_MS = 10_000;
const MIN_REPORTED_GAP_S = 0.1;

function renderRow(cells: MarkupContent[], isHighlighted = false): Markup {
  const attributes = isHighlighted ? markup` class="highlighted"` : null;
  return markup`<tr${attributes}>${cells.map(cell => markup`<td>${cell}</td>`)}</tr>\n`;
}

function renderTable(headings: string[], rows: Markup[]): Markup {
  const headingCells = headings.map(
    heading => markup`<th scope="col">${heading}</th>`,
  );
  return markup`<table><thead><tr>${headingCells}</tr></thead><tbody>\n${rows}</tbody></table>`;
}

export function formatTimeRange(
  { startMs, endMs }: TimeRange,
  utcOffsetMin: number,
): string {
  return [startMs, endMs]
    .map(timestampMs => formatClockTimeWithSeconds(timestampMs, utcOffsetMin))
    .join('–');
}

/** One row per GPS reading. No value is interpolated. */
export function renderSpeedTable({
  formatter,
  moment,
  points,
  trip,
}: Evidence): Markup {
  const momentPoint = findNearestPoint(points, moment.timestampMs);
  const rows = points
    .filter(
      ({ timestampMs }) =>
        Math.abs(timestampMs - moment.timestampMs) <=
        SPEED_TABLE_HALF_DURATION_MS,
    )
    .map(point =>
      renderRow(
        [
          formatClockTimeWithSeconds(point.timestampMs, trip.utcOffsetMin),
          formatOffsetS(
            (point.timestampMs - moment.timestampMs) / 1000,
            formatter,
            1,
          ),
          point.speedKmh === null
            ? 'Unknown'
            : formatter.formatSpeed(point.speedKmh),
        ],
        point === momentPoint,
      ),
    );
  if (rows.length === 0) {
    return markup`<p>There is no usable GPS reading within 10 seconds of the moment.</p>`;
  }
  const tables = chunk(rows, Math.ceil(rows.length / 2)).map(columnRows =>
    renderTable(['Time', 'From the moment', 'Speed'], columnRows),
  );
  return markup`<div class="columns">${tables}</div>`;
}

export function renderMomentTable({ markedMoments, trip }: Evidence): Markup {
  const rows = markedMoments.map(({ timestampMs, title, description }) =>
    renderRow([
      formatClockTimeWithSeconds(timestampMs, trip.utcOffsetMin),
      title,
      description,
    ]),
  );
  return rows.length > 0
    ? renderTable(['Time', 'Event', 'Details'], rows)
    : markup`<p>None.</p>`;
}

export function renderGapTable(evidence: Evidence): Markup {
  const { formatter, trip } = evidence;
  const rows = listEvidenceGaps(evidence).map(gap => {
    const durationS = Math.max(
      MIN_REPORTED_GAP_S,
      (gap.endMs - gap.startMs) / 1000,
    );
    return renderRow([
      formatTimeRange(gap, trip.utcOffsetMin),
      `${formatter.formatNumber(durationS, 1)} s`,
      gap.description,
    ]);
  });
  return rows.length > 0
    ? renderTable(['Time', 'Length', 'Cause'], rows)
    : markup`<p>None. Video and GPS cover the whole period.</p>`;
}

function renderIntegrity(
  { segment, isDamaged }: EvidenceSegment,
  file: HashedFile,
): Markup {
  if (segment.sha256 !== null && segment.sha256 !== file.sha256) {
    return markup`<small class="warning">Differs from the checksum stored after recording: <code>${segment.sha256}</code></small>`;
  }
  if (isDamaged) {
    return markup`<small class="warning">The recording was cut off, so this file may not play to its end.</small>`;
  }
  return segment.sha256 === null
    ? markup`<small>Checksum first calculated for this export.</small>`
    : markup`<small>Matches the checksum stored after recording.</small>`;
}

export function renderFileTable({
  formatter,
  period,
  routeFile,
  segments,
  trip,
}: Evidence): Markup {
  const renderFileRow = (
    coverage: string,
    file: HashedFile,
    remark: Markup,
  ): Markup =>
    renderRow([
      markup`${coverage}<small>${formatter.formatNumber(file.sizeBytes)} bytes</small>`,
      markup`<b>${file.fileName}</b><br><code>${file.sha256}</code>${remark}`,
    ]);

  const segmentRows = segments.flatMap(segment =>
    segment.file
      ? renderFileRow(
          formatTimeRange(segment, trip.utcOffsetMin),
          segment.file,
          renderIntegrity(segment, segment.file),
        )
      : [],
  );
  const routeRow = renderFileRow(
    formatTimeRange(period, trip.utcOffsetMin),
    routeFile,
    markup`<small>Positions and speeds in GPX 1.1 format.</small>`,
  );
  return renderTable(
    ['Covers', 'File and SHA-256'],
    [...segmentRows, routeRow],
  );
}
