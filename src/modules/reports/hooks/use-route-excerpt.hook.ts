import {
  type RouteVertex,
  trackOverviews,
} from '../../../core/database/schema';
import { useDatabaseQuery } from '../../../core/database/use-database-query.hook';
import { useTripServices } from '../../trips/trips.context';
import type { ReportEvent } from '../interfaces/report.interface';
import { selectRouteExcerpt } from '../utils/route-excerpt.util';

const NO_ROUTE: RouteVertex[] = [];

/** The road around `event`. Empty while loading, and offline for a trip from another phone. */
export function useRouteExcerpt({
  tripId,
  timestampMs,
}: ReportEvent): RouteVertex[] {
  const { tracks, tripRepository } = useTripServices();
  const { data } = useDatabaseQuery({
    queryKey: ['reports', 'route-excerpt', tripId, timestampMs],
    tables: [trackOverviews],
    async queryFn() {
      const detail = await tripRepository.findTripDetail(tripId);
      return detail
        ? selectRouteExcerpt(
            (await tracks.loadOverview(detail.trip)).route,
            timestampMs,
          )
        : NO_ROUTE;
    },
  });
  return data ?? NO_ROUTE;
}
