import type { VideoSegment } from '../../src/core/database/schema';
import type { Timeline } from '../../src/modules/trips/interfaces/timeline.interface';
import { buildTimeline } from '../../src/modules/trips/utils/timeline.util';
import { TEST_START_MS } from './defaults';
import { buildSegment } from './segment.factory';
import { buildTrip } from './trip.factory';

export const BACKED_UP_SEGMENT = { localUri: null, state: 'uploaded' } as const;
export const DELETED_SEGMENT = { localUri: null, state: 'deleted' } as const;

/** Returns the instant `elapsedS` seconds into a trip that the factories built. */
export function getTripTimeMs(elapsedS: number): number {
  return TEST_START_MS + elapsedS * 1000;
}

/** Unless overridden, `segments` are consecutive minutes with the paths `0.mp4`, `1.mp4` and so on. */
export function buildTestTimeline(
  segments: Partial<VideoSegment>[],
  durationS = segments.length * 60,
): Timeline {
  return buildTimeline({
    trip: buildTrip({ durationS }),
    incidents: [],
    segments: segments.map((segment, index) =>
      buildSegment({
        id: String(index),
        index,
        localUri: `${index}.mp4`,
        ...segment,
      }),
    ),
  });
}
