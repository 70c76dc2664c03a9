import { round } from 'es-toolkit/math';

import type {
  RouteVertex,
  ThumbnailRoute,
  TrackOverview,
} from '../../../core/database/schema';
import type { RoutePoint } from '../../scoring';
import { simplifyRoute } from './route-simplification.util';
import { createSpeedSeriesBuilder } from './speed-series.util';

const MAX_ROUTE_VERTEX_COUNT = 1_000;
const MAX_BUFFERED_VERTEX_COUNT = 2 * MAX_ROUTE_VERTEX_COUNT;
const MAX_THUMBNAIL_VERTEX_COUNT = 40;
/** About 10 cm. */
const ROUTE_DECIMALS = 6;
const THUMBNAIL_DECIMALS = 5;

export interface TrackSummary {
  overview: TrackOverview;
  thumbnailRoute: ThumbnailRoute;
}

export interface TrackOverviewBuilder {
  /** Points must arrive in chronological order. */
  addPoint(point: RoutePoint): void;
  /** Leaves the builder unchanged, so more points may follow. */
  build(): TrackSummary;
}

/** Summarises a track of any length in bounded memory and amortised constant time per point. */
export function createTrackOverviewBuilder(): TrackOverviewBuilder {
  const speedSeries = createSpeedSeriesBuilder();
  let vertices: RouteVertex[] = [];

  return {
    addPoint({ timestampMs, lat, lng, speedKmh }) {
      if (vertices.length === MAX_BUFFERED_VERTEX_COUNT) {
        vertices = simplifyRoute(vertices, MAX_ROUTE_VERTEX_COUNT);
      }
      vertices.push({
        timestampMs,
        lat: round(lat, ROUTE_DECIMALS),
        lng: round(lng, ROUTE_DECIMALS),
      });
      if (speedKmh !== null) {
        speedSeries.addSpeed({ timestampMs, speedKmh });
      }
    },
    build() {
      const route = simplifyRoute(vertices, MAX_ROUTE_VERTEX_COUNT);
      return {
        overview: { route, speeds: speedSeries.build() },
        thumbnailRoute: simplifyRoute(route, MAX_THUMBNAIL_VERTEX_COUNT).map(
          ({ lat, lng }) => [
            round(lat, THUMBNAIL_DECIMALS),
            round(lng, THUMBNAIL_DECIMALS),
          ],
        ),
      };
    },
  };
}
