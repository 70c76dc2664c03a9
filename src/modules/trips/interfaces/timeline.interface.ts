import type { VideoSegment } from '../../../core/database/schema';

/** Epoch milliseconds. `endMs` is exclusive. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

/** Where the nearest copy of a segment's file is. */
export type SegmentLocation =
  'this_phone' | 'backup' | 'other_phone' | 'deleted';

export interface TimelineSegment extends TimeRange {
  segment: VideoSegment;
  /** Position in the trip, from 1. Deleted segments keep theirs. */
  ordinal: number;
  location: SegmentLocation;
  isDamaged: boolean;
}

export interface Timeline extends TimeRange {
  /** Chronological and without overlaps. */
  segments: TimelineSegment[];
}
