import type { RouteVertex } from '../../../core/database/schema';
import type { Unsubscribe } from '../../../core/interfaces/subscription.interface';
import {
  createObservable,
  type ReadonlyObservable,
} from '../../../core/state/observable';
import type { LatLng } from '../../../shared/utils/geo.util';
import type { RoutePoint } from '../../scoring';
import { MAX_POINT_INTERVAL_MS } from '../constants/trip.constant';
import type { TimeRange } from '../interfaces/timeline.interface';
import { findNearestPoint, interpolateRoute } from '../utils/track-sample.util';

const PAGE_DURATION_MS = 60_000;

interface PlayheadSamplerOptions {
  playheadMs: ReadonlyObservable<number>;
  /** The simplified route. It positions the vehicle inside a GPS gap. */
  route: readonly RouteVertex[];
  listPoints(range: TimeRange): Promise<RoutePoint[]>;
  onError(error: unknown): void;
}

export interface PlayheadSampler {
  position: ReadonlyObservable<LatLng | null>;
  /** Null where the speed is unknown. */
  speedKmh: ReadonlyObservable<number | null>;
  startSampling(): Unsubscribe;
}

/**
 * Follows the playhead with the recorded speed and position. It holds one page of points and reads
 * one at a time, so a fast drag skips the pages that it has already left.
 */
export function createPlayheadSampler({
  playheadMs,
  route,
  listPoints,
  onError,
}: PlayheadSamplerOptions): PlayheadSampler {
  const position = createObservable<LatLng | null>(null);
  const speedKmh = createObservable<number | null>(null);
  let page: { index: number; points: RoutePoint[] } | null = null;
  let isLoadingPage = false;

  async function loadPage(index: number): Promise<void> {
    isLoadingPage = true;
    const points = await listPoints({
      startMs: index * PAGE_DURATION_MS - MAX_POINT_INTERVAL_MS,
      endMs: (index + 1) * PAGE_DURATION_MS + MAX_POINT_INTERVAL_MS,
    }).catch(error => {
      onError(error);
      return [];
    });
    page = { index, points };
    isLoadingPage = false;
    updateSample();
  }

  function updateSample(): void {
    const timestampMs = playheadMs.getValue();
    const pageIndex = Math.floor(timestampMs / PAGE_DURATION_MS);
    if (page?.index === pageIndex) {
      const nearestPoint = findNearestPoint(page.points, timestampMs);
      speedKmh.setValue(nearestPoint?.speedKmh ?? null);
      position.setValue(
        interpolateRoute(nearestPoint ? page.points : route, timestampMs),
      );
    } else if (!isLoadingPage) {
      loadPage(pageIndex);
    }
  }

  return {
    position,
    speedKmh,
    startSampling() {
      updateSample();
      return playheadMs.subscribe(updateSample);
    },
  };
}
