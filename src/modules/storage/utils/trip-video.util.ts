import type {
  StoredSegment,
  VideoDeletionOptions,
} from '../interfaces/storage.interface';
import { calculateUsage } from './storage-usage.util';

export interface VideoSummary {
  segmentCount: number;
  localCount: number;
  localBytes: number;
  protectedCount: number;
  uploadedCount: number;
}

export function summarizeVideo(
  segments: readonly StoredSegment[],
): VideoSummary {
  const localSegments = segments.filter(({ localUri }) => localUri !== null);
  return {
    segmentCount: segments.length,
    localCount: localSegments.length,
    localBytes: calculateUsage(localSegments).usedBytes,
    protectedCount: segments.filter(({ isProtected }) => isProtected).length,
    uploadedCount: segments.filter(({ state }) => state === 'uploaded').length,
  };
}

/** Returns the segments that "delete video only" affects. */
export function selectSegmentsToDelete(
  segments: readonly StoredSegment[],
  { keepsProtected, keepsCloudCopy }: VideoDeletionOptions,
): StoredSegment[] {
  return segments
    .filter(segment => !(keepsProtected && segment.isProtected))
    .filter(segment => !(keepsCloudCopy && segment.localUri === null));
}
