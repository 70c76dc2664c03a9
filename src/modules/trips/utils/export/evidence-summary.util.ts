import {
  formatClockTimeWithSeconds,
  formatDuration,
  formatElapsedTime,
} from '../../../../shared/utils/time-format.util';
import { describeModel } from '../../../vehicles/utils/vehicle-description.util';
import { MAX_POINT_INTERVAL_MS } from '../../constants/trip.constant';
import type { Evidence } from '../../interfaces/evidence.interface';
import { isInRange } from '../timeline.util';
import { findNearestPoint } from '../track-sample.util';
import { formatCoordinates, formatTripTitle } from '../trip-title.util';
import { renderRouteFigure, renderSpeedFigure } from './evidence-figures.util';
import { EVIDENCE_STYLE } from './evidence-style.constant';
import {
  formatTimeRange,
  renderFileTable,
  renderGapTable,
  renderMomentTable,
  renderSpeedTable,
} from './evidence-tables.util';
import {
  formatFullDate,
  formatUtcOffset,
  formatUtcTime,
} from './export-format.util';
import { type Markup, markup } from './markup.util';

/** About 1 m. */
const POSITION_DECIMALS = 5;

function renderFact(label: string, value: string, remark: string): Markup {
  return markup`<div><dt>${label}</dt><dd>${value}<small>${remark}</small></dd></div>\n`;
}

function renderTimeFact({ moment, trip }: Evidence): Markup {
  const time = formatClockTimeWithSeconds(
    moment.timestampMs,
    trip.utcOffsetMin,
  );
  return renderFact(
    'Time',
    `${time} (${formatUtcOffset(trip.utcOffsetMin)})`,
    `Time zone ${trip.timeZone}`,
  );
}

function renderPositionFact({ moment, points }: Evidence): Markup {
  const point = findNearestPoint(points, moment.timestampMs);
  return point
    ? renderFact(
        'Position',
        formatCoordinates(point, POSITION_DECIMALS),
        'Latitude and longitude (WGS 84)',
      )
    : renderFact('Position', 'Unknown', 'No GPS reading at this time');
}

/** The reading nearest to a collision may follow it, so this takes the last one before. */
function renderSpeedFact({
  formatter,
  moment,
  points,
  trip,
}: Evidence): Markup {
  const precedingRange = {
    startMs: moment.timestampMs - MAX_POINT_INTERVAL_MS,
    endMs: moment.timestampMs,
  };
  const point = points
    .filter(
      ({ speedKmh, timestampMs }) =>
        speedKmh !== null && isInRange(timestampMs, precedingRange),
    )
    .pop();
  return point
    ? renderFact(
        'Speed just before',
        formatter.formatSpeed(point.speedKmh),
        `GPS reading at ${formatClockTimeWithSeconds(point.timestampMs, trip.utcOffsetMin)}`,
      )
    : renderFact('Speed just before', 'Unknown', 'No GPS reading at this time');
}

function renderVehicleFact({ vehicle }: Evidence): Markup {
  const { name, plate } = vehicle;
  return renderFact(
    'Vehicle',
    describeModel(vehicle),
    plate ? `Plate ${plate} · ${name}` : name,
  );
}

function renderTripFact({ formatter, trip }: Evidence): Markup {
  const details = [
    `From ${formatClockTimeWithSeconds(trip.startedAt, trip.utcOffsetMin)}`,
    formatDuration(trip.durationS),
    formatter.formatDistance(trip.distanceM),
    ...(trip.state === 'interrupted' ? ['Recording was interrupted'] : []),
  ];
  return renderFact('Trip', formatTripTitle(trip), details.join(' · '));
}

function renderVideoFact({ moment, segments }: Evidence): Markup {
  // The end is inclusive here: a collision that stops the phone is the last instant of its file.
  const segment = segments
    .filter(
      ({ startMs, endMs }) =>
        startMs <= moment.timestampMs && moment.timestampMs <= endMs,
    )
    .pop();
  return segment?.file
    ? renderFact(
        'In the video',
        `${formatElapsedTime((moment.timestampMs - segment.startMs) / 1000)} into clip ${segment.ordinal}`,
        segment.isDamaged
          ? `${segment.file.fileName} was cut off and may end before the moment`
          : segment.file.fileName,
      )
    : renderFact('In the video', 'Not covered', 'See the gaps below');
}

/** Returns one HTML page that has no script and loads nothing from elsewhere. */
export function renderEvidenceSummary(evidence: Evidence): string {
  const { exportedAt, moment, period, points, trip } = evidence;
  const date = formatFullDate(moment.timestampMs, trip.utcOffsetMin);
  const time = formatClockTimeWithSeconds(
    moment.timestampMs,
    trip.utcOffsetMin,
  );
  const periodText = formatTimeRange(period, trip.utcOffsetMin);
  const facts = [
    renderTimeFact,
    renderPositionFact,
    renderSpeedFact,
    renderVehicleFact,
    renderTripFact,
    renderVideoFact,
  ].map(render => render(evidence));
  const figures =
    points.length > 0
      ? markup`<div class="columns">${renderSpeedFigure(evidence)}${renderRouteFigure(evidence)}</div>`
      : null;

  return markup`<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Dashcam evidence: ${moment.title}, ${date}, ${time}</title>
<style>${EVIDENCE_STYLE}</style>
</head>
<body>
<header><strong>Clearmile</strong><span>Dashcam evidence summary</span></header>
<main>
<h1>${moment.title}</h1>
<p>${date} at ${time} · ${moment.description}</p>
<dl>${facts}</dl>
${trip.note ? markup`<h2>Driver’s note</h2><blockquote>${trip.note}</blockquote>` : null}
<h2>Speed and route around the moment</h2>
${figures}
${renderSpeedTable(evidence)}
<h2>Recorded events, ${periodText}</h2>
${renderMomentTable(evidence)}
<h2>Gaps in the recording, ${periodText}</h2>
${renderGapTable(evidence)}
<h2>Enclosed files</h2>
${renderFileTable(evidence)}
</main>
<footer>
<h2>About this record</h2>
<ul>
<li>Clearmile exports video files as they are, without trimming or re-encoding.</li>
<li>To confirm that a file matches this summary, compare its SHA-256 with the output of
<code>shasum -a 256 FILE</code> (macOS, Linux) or <code>certutil -hashfile FILE SHA256</code> (Windows).
The summary itself is not digitally signed.</li>
<li>Times come from the phone and are given in ${formatUtcOffset(trip.utcOffsetMin)}. The moment is ${formatUtcTime(moment.timestampMs)}.</li>
<li>Positions and speeds come from the phone’s GPS, about once a second, and not from the vehicle’s instruments.
Inaccurate or impossible positions are left out. A missing or faulty speed is calculated from the positions.</li>
<li>An impact is measured by the phone’s motion sensor, so its strength depends on how the phone was mounted.</li>
<li>The vehicle details, place names and note were entered by the driver.</li>
</ul>
<p>Exported ${formatUtcTime(exportedAt)} · Trip reference ${trip.id}</p>
</footer>
</body>
</html>
`.source;
}
