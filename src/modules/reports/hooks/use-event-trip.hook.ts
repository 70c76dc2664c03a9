import { type RouteVertex, trips } from '../../../core/database/schema';
import { useDatabaseQuery } from '../../../core/database/use-database-query.hook';
import { formatDate } from '../../../shared/utils/date-format.util';
import { useTripServices } from '../../trips/trips.context';
import { formatTripTitle } from '../../trips/utils/trip-title.util';
import type { ReportEvent } from '../interfaces/report.interface';
import { selectRouteExcerpt } from '../utils/route-excerpt.util';

interface EventTrip {
  /** The road around the event. */
  route: RouteVertex[];
  tripDescription?: string;
}

const UNKNOWN_TRIP: EventTrip = { route: [] };

/** Empty while loading, and offline for a trip that was recorded on another phone. */
export function useEventTrip({ tripId, timestampMs }: ReportEvent): EventTrip {
  const { tracks, tripRepository } = useTripServices();
  const { data } = useDatabaseQuery({
    queryKey: ['reports', 'event-trip', tripId, timestampMs],
    tables: [trips],
    async queryFn(): Promise<EventTrip> {
      const trip = (await tripRepository.findTripDetail(tripId))?.trip;
      if (!trip) {
        return UNKNOWN_TRIP;
      }
      return {
        route: selectRouteExcerpt(
          (await tracks.loadOverview(trip)).route,
          timestampMs,
        ),
        tripDescription: `${formatTripTitle(trip)} · ${formatDate(trip.startDate, 'EEE d MMM')}`,
      };
    },
  });
  return data ?? UNKNOWN_TRIP;
}
