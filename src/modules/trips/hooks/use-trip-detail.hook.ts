import type { UseQueryResult } from '@tanstack/react-query';

import {
  drivingEvents,
  incidents,
  trips,
  vehicles,
  videoSegments,
} from '../../../core/database/schema';
import { useDatabaseQuery } from '../../../core/database/use-database-query.hook';
import { TRIP_QUERY_KEYS } from '../constants/trip.constant';
import type { TripDetail } from '../interfaces/trip.interface';
import { useTripServices } from '../trips.context';

/** The data is null once the trip has been deleted. */
export function useTripDetail(
  tripId: string,
): UseQueryResult<TripDetail | null> {
  const { tripRepository } = useTripServices();
  return useDatabaseQuery({
    queryKey: TRIP_QUERY_KEYS.detail(tripId),
    tables: [trips, vehicles, drivingEvents, incidents, videoSegments],
    queryFn: () => tripRepository.findTripDetail(tripId),
    // A cached copy would briefly offer files that have been evicted since.
    gcTime: 0,
  });
}
