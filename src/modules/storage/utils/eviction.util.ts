import { partition } from 'es-toolkit/array';

import { RETAINED_SEGMENT_COUNT } from '../constants/storage.constant';
import type { LocalSegment } from '../interfaces/storage.interface';
import { calculateUsage } from './storage-usage.util';

interface EvictionInput {
  /** Oldest first. */
  segments: readonly LocalSegment[];
  limitBytes: number;
  currentTripId: string;
}

/** Returns the oldest segments whose removal brings usage as near to `limitBytes` as the rules allow. */
export function selectSegmentsToEvict({
  segments,
  limitBytes,
  currentTripId,
}: EvictionInput): LocalSegment[] {
  const { usedBytes, protectedBytes } = calculateUsage(segments);
  const exemptTripId = protectedBytes > limitBytes ? currentTripId : null;
  // The current trip is the newest even if the system clock has been set back since the others.
  const [currentSegments, earlierSegments] = partition(
    segments,
    segment => segment.tripId === currentTripId,
  );
  const candidates = [...earlierSegments, ...currentSegments]
    .filter(segment => segment.fileStatus !== 'open')
    .slice(0, -RETAINED_SEGMENT_COUNT)
    .filter(segment => !segment.isProtected && segment.tripId !== exemptTripId);

  const selectedSegments: LocalSegment[] = [];
  let excessBytes = usedBytes - limitBytes;
  for (const segment of candidates) {
    if (excessBytes <= 0) {
      break;
    }
    selectedSegments.push(segment);
    excessBytes -= segment.sizeBytes;
  }
  return selectedSegments;
}
