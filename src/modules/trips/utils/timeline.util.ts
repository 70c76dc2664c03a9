import type { VideoSegment } from '../../../core/database/schema';
import { SEGMENT_DURATION_MS } from '../constants/trip.constant';
import type {
  SegmentLocation,
  Timeline,
  TimelineSegment,
  TimeRange,
} from '../interfaces/timeline.interface';
import type { TripDetail } from '../interfaces/trip.interface';

/** The camera takes up to this long to start or to change files. Review does not call that a gap. */
export const SEGMENT_JOIN_TOLERANCE_MS = 2_000;
const MIN_RANGE_DURATION_MS = 1_000;

function getSegmentLocation({
  localUri,
  state,
}: VideoSegment): SegmentLocation {
  if (localUri !== null) {
    return 'this_phone';
  }
  if (state === 'uploaded') {
    return 'backup';
  }
  return state === 'deleted' ? 'deleted' : 'other_phone';
}

/** Whether this phone can read the segment's file, from its own disk or from the server. */
export function isSegmentAvailable({ location }: TimelineSegment): boolean {
  return location === 'this_phone' || location === 'backup';
}

/**
 * Puts each segment at its own start time, so that a missing one never shifts the others. The
 * timeline extends beyond the trip's last movement to hold every segment and incident.
 */
export function buildTimeline({
  trip,
  segments,
  incidents,
}: Pick<TripDetail, 'trip' | 'segments' | 'incidents'>): Timeline {
  const tripEndMs = Math.max(
    trip.endedAt ?? trip.startedAt,
    ...incidents.map(({ timestampMs }) => timestampMs),
  );

  const timelineSegments = segments.map((segment, index) => {
    const nextStartMs = segments[index + 1]?.startedAt ?? Infinity;
    const isDamaged = segment.fileStatus !== 'closed';
    const storedEndMs =
      segment.startedAt + (segment.durationMs || MIN_RANGE_DURATION_MS);
    // A file that a kill cut off has an estimated duration, and may run to the end of the trip.
    const isDurationUncertain =
      segment.durationMs === 0 ||
      (isDamaged &&
        trip.state === 'interrupted' &&
        index === segments.length - 1);
    const latestEndMs = Math.min(
      segment.startedAt + SEGMENT_DURATION_MS,
      tripEndMs,
    );
    const endMs = isDurationUncertain
      ? Math.max(storedEndMs, latestEndMs)
      : storedEndMs;
    return {
      segment,
      ordinal: index + 1,
      startMs: segment.startedAt,
      endMs: Math.min(endMs, nextStartMs),
      location: getSegmentLocation(segment),
      isDamaged,
    };
  });

  const startMs = Math.min(trip.startedAt, segments[0]?.startedAt ?? Infinity);
  const endMs = Math.max(
    tripEndMs,
    startMs + MIN_RANGE_DURATION_MS,
    ...timelineSegments.map(segment => segment.endMs),
  );
  return { startMs, endMs, segments: timelineSegments };
}

/** Returns the segment that shows `timestampMs`, or null in a gap. */
export function findSegmentAt(
  { segments }: Timeline,
  timestampMs: number,
): TimelineSegment | null {
  const upcoming = segments.find(({ endMs }) => endMs > timestampMs);
  const candidate = upcoming ?? segments[segments.length - 1];
  return candidate &&
    timestampMs >= candidate.startMs - SEGMENT_JOIN_TOLERANCE_MS &&
    timestampMs <= candidate.endMs + SEGMENT_JOIN_TOLERANCE_MS
    ? candidate
    : null;
}

export function hasVideoAt(timeline: Timeline, timestampMs: number): boolean {
  const segment = findSegmentAt(timeline, timestampMs);
  return segment !== null && isSegmentAvailable(segment);
}

/** Returns the segment before or after the one at `timestampMs`, or around the gap there. */
export function findAdjacentSegment(
  timeline: Timeline,
  timestampMs: number,
  direction: 'previous' | 'next',
): TimelineSegment | null {
  const referenceMs =
    findSegmentAt(timeline, timestampMs)?.startMs ?? timestampMs;
  const segment =
    direction === 'next'
      ? timeline.segments.find(({ startMs }) => startMs > referenceMs)
      : timeline.segments.filter(({ startMs }) => startMs < referenceMs).pop();
  return segment ?? null;
}

export function isInRange(
  timestampMs: number,
  { startMs, endMs }: TimeRange,
): boolean {
  return timestampMs >= startMs && timestampMs < endMs;
}

/** Returns the parts of `range` outside the chronological `coveredRanges`. */
export function findUncoveredRanges(
  range: TimeRange,
  coveredRanges: readonly TimeRange[],
): TimeRange[] {
  const startTimes = [
    range.startMs,
    ...coveredRanges.map(({ endMs }) => endMs),
  ];
  return startTimes
    .map((startMs, index) => ({
      startMs: Math.max(startMs, range.startMs),
      endMs: Math.min(coveredRanges[index]?.startMs ?? Infinity, range.endMs),
    }))
    .filter(({ startMs, endMs }) => endMs > startMs);
}
