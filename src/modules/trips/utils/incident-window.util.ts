import type { Incident, VideoSegment } from '../../../core/database/schema';
import { SEGMENT_DURATION_MS } from '../constants/trip.constant';
import type { TimeRange } from '../interfaces/timeline.interface';

const WINDOW_BEFORE_INCIDENT_MS = 120_000;
const WINDOW_AFTER_INCIDENT_MS = 60_000;

type SegmentTiming = Pick<VideoSegment, 'startedAt' | 'durationMs'>;

/** Returns the time range that an incident protects and that its evidence covers. */
export function getIncidentWindow(timestampMs: number): TimeRange {
  return {
    startMs: timestampMs - WINDOW_BEFORE_INCIDENT_MS,
    endMs: timestampMs + WINDOW_AFTER_INCIDENT_MS,
  };
}

/** An open or damaged segment whose `durationMs` is 0 is assumed to have the full duration. */
function getSegmentEndMs(segment: SegmentTiming): number {
  return segment.startedAt + (segment.durationMs || SEGMENT_DURATION_MS);
}

export function isSegmentInIncidentWindow(
  segment: SegmentTiming,
  incidentTimestampMs: number,
): boolean {
  const { startMs, endMs } = getIncidentWindow(incidentTimestampMs);
  return segment.startedAt < endMs && getSegmentEndMs(segment) > startMs;
}

export function isSegmentProtectedByIncidents(
  segment: SegmentTiming,
  incidents: readonly Pick<Incident, 'timestampMs' | 'protected'>[],
): boolean {
  return incidents.some(
    incident =>
      incident.protected &&
      isSegmentInIncidentWindow(segment, incident.timestampMs),
  );
}
