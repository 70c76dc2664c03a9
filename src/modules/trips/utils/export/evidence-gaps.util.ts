import { MAX_POINT_INTERVAL_MS } from '../../constants/trip.constant';
import type {
  Evidence,
  EvidenceSegment,
} from '../../interfaces/evidence.interface';
import type {
  SegmentLocation,
  TimeRange,
} from '../../interfaces/timeline.interface';
import {
  findUncoveredRanges,
  SEGMENT_JOIN_TOLERANCE_MS,
} from '../timeline.util';

interface EvidenceGap extends TimeRange {
  description: string;
}

const MISSING_FILE_DESCRIPTIONS: Record<SegmentLocation, string> = {
  this_phone: 'No video: the file was not found on the phone',
  backup: 'No video: it is in the cloud backup, which could not be reached',
  other_phone: 'No video: it is on the phone that recorded the trip',
  deleted: 'No video: it was deleted before this export',
};

function describeSegmentGap(segment: EvidenceSegment): string | null {
  if (segment.file === null) {
    return MISSING_FILE_DESCRIPTIONS[segment.location];
  }
  return segment.isDamaged
    ? 'Video may be incomplete: the recording was cut off'
    : null;
}

/** Lists, in order, every part of the evidence period that lacks video or GPS. */
export function listEvidenceGaps({
  period,
  points,
  segments,
}: Pick<Evidence, 'period' | 'points' | 'segments'>): EvidenceGap[] {
  const unrecordedGaps = findUncoveredRanges(period, segments).map(range => ({
    ...range,
    description:
      range.endMs - range.startMs <= SEGMENT_JOIN_TOLERANCE_MS
        ? 'No video: the camera was opening or closing a file'
        : 'No video: the camera was not recording',
  }));

  const segmentGaps = segments.flatMap(segment => {
    const description = describeSegmentGap(segment);
    const startMs = Math.max(segment.startMs, period.startMs);
    const endMs = Math.min(segment.endMs, period.endMs);
    return description && endMs > startMs
      ? { startMs, endMs, description }
      : [];
  });

  const pointRanges = points.map(({ timestampMs }) => ({
    startMs: timestampMs,
    endMs: timestampMs,
  }));
  const gpsGaps = findUncoveredRanges(period, pointRanges)
    .filter(({ startMs, endMs }) => endMs - startMs > MAX_POINT_INTERVAL_MS)
    .map(range => ({ ...range, description: 'No usable GPS reading' }));

  return [...unrecordedGaps, ...segmentGaps, ...gpsGaps].sort(
    (left, right) => left.startMs - right.startMs,
  );
}
