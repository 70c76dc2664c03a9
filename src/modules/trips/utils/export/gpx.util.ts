import { round } from 'es-toolkit/math';

import type { Trip } from '../../../../core/database/schema';
import { KMH_PER_MPS, type LatLng } from '../../../../shared/utils/geo.util';
import type { RoutePoint } from '../../../scoring';
import type { MarkedMoment } from '../../interfaces/moment.interface';
import { splitAtGaps } from '../track-sample.util';
import { formatTripTitle } from '../trip-title.util';
import { type Markup, markup } from './markup.util';

const COORDINATE_DECIMALS = 6;

function renderCoordinates({ lat, lng }: LatLng): Markup {
  // The schema's longitude range excludes +180.
  const lon = round(lng, COORDINATE_DECIMALS) === 180 ? -180 : lng;
  return markup`lat="${lat.toFixed(COORDINATE_DECIMALS)}" lon="${lon.toFixed(COORDINATE_DECIMALS)}"`;
}

function renderTime(timestampMs: number): Markup {
  return markup`<time>${new Date(timestampMs).toISOString()}</time>`;
}

function renderWaypoint({
  position,
  timestampMs,
  title,
  description,
}: MarkedMoment): Markup | null {
  return (
    position &&
    markup`
  <wpt ${renderCoordinates(position)}>${renderTime(timestampMs)}<name>${title}</name><desc>${description}</desc></wpt>`
  );
}

/** GPX 1.1 has no speed element. Garmin's extension, in m/s, is the one that most tools read. */
function renderSpeed(speedKmh: number | null): Markup | null {
  return speedKmh === null
    ? null
    : markup`<extensions><gpxtpx:TrackPointExtension><gpxtpx:speed>${(speedKmh / KMH_PER_MPS).toFixed(2)}</gpxtpx:speed></gpxtpx:TrackPointExtension></extensions>`;
}

function renderTrackSegment(points: RoutePoint[]): Markup {
  const trackPoints = points.map(
    point => markup`
      <trkpt ${renderCoordinates(point)}>${renderTime(point.timestampMs)}${renderSpeed(point.speedKmh)}</trkpt>`,
  );
  return markup`
    <trkseg>${trackPoints}
    </trkseg>`;
}

/** Returns a GPX 1.1 document with a waypoint per moment and a new track segment after each GPS gap. */
export function renderGpx(
  trip: Trip,
  points: readonly RoutePoint[],
  moments: readonly MarkedMoment[],
): string {
  const title = formatTripTitle(trip);
  return markup`<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Clearmile"
  xmlns="http://www.topografix.com/GPX/1/1"
  xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v2"
  xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance"
  xsi:schemaLocation="http://www.topografix.com/GPX/1/1 http://www.topografix.com/GPX/1/1/gpx.xsd">
  <metadata><name>${title}</name>${renderTime(points[0]?.timestampMs ?? trip.startedAt)}</metadata>${moments.map(renderWaypoint)}
  <trk>
    <name>${title}</name>${trip.note ? markup`<desc>${trip.note}</desc>` : null}${splitAtGaps(points).map(renderTrackSegment)}
  </trk>
</gpx>
`.source;
}
