import { SEGMENT_DURATION_MS } from '../constants/trip.constant';
import type {
  Timeline,
  TimelineSegment,
  TimeRange,
} from '../interfaces/timeline.interface';
import {
  findUncoveredRanges,
  SEGMENT_JOIN_TOLERANCE_MS,
} from './timeline.util';

/** With more, separate blocks would be too narrow to see on a phone. */
const MAX_SEPARATE_BLOCK_COUNT = 40;

export type BlockKind =
  'video' | 'protected' | 'damaged' | 'other_phone' | 'deleted' | 'gap';

export interface SegmentBlock extends TimeRange {
  kind: BlockKind;
}

function getBlockKind({
  location,
  isDamaged,
  segment,
}: TimelineSegment): BlockKind {
  if (location === 'deleted' || location === 'other_phone') {
    return location;
  }
  if (isDamaged) {
    return 'damaged';
  }
  return segment.protected ? 'protected' : 'video';
}

/** Returns a block per segment and gap. On a long timeline, adjacent blocks of one kind are merged. */
export function buildSegmentBlocks(timeline: Timeline): SegmentBlock[] {
  const gapBlocks = findUncoveredRanges(timeline, timeline.segments)
    .filter(({ startMs, endMs }) => endMs - startMs > SEGMENT_JOIN_TOLERANCE_MS)
    .map((range): SegmentBlock => ({ ...range, kind: 'gap' }));
  const blocks = timeline.segments
    .map(segment => ({
      startMs: segment.startMs,
      endMs: segment.endMs,
      kind: getBlockKind(segment),
    }))
    .concat(gapBlocks)
    .sort((left, right) => left.startMs - right.startMs);

  const isLong =
    timeline.endMs - timeline.startMs >
    MAX_SEPARATE_BLOCK_COUNT * SEGMENT_DURATION_MS;
  return isLong ? mergeAdjacentBlocks(blocks) : blocks;
}

function mergeAdjacentBlocks(blocks: SegmentBlock[]): SegmentBlock[] {
  const mergedBlocks: SegmentBlock[] = [];
  for (const block of blocks) {
    const previous = mergedBlocks[mergedBlocks.length - 1];
    if (previous?.kind === block.kind) {
      previous.endMs = block.endMs;
    } else {
      mergedBlocks.push({ ...block });
    }
  }
  return mergedBlocks;
}
