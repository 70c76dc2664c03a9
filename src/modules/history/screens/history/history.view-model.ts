import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { createDatabaseQueryOptions } from '../../../../core/database/query-invalidation';
import {
  incidents,
  savedLocations,
  trips,
} from '../../../../core/database/schema';
import { useDatabaseQuery } from '../../../../core/database/use-database-query.hook';
import { useUnitFormatter } from '../../../preferences/hooks/use-unit-formatter.hook';
import { useVehicles } from '../../../vehicles/hooks/use-vehicles.hook';
import { useHistoryServices } from '../../history.context';
import type {
  HistoryTrip,
  MatchTotals,
  PageCursor,
  TripFilter,
} from '../../interfaces/history.interface';
import { describeTotals } from '../../utils/match-totals.util';

const TABLES = [trips, incidents, savedLocations];

interface TripList {
  trips: HistoryTrip[];
  /** Covers every matching trip, loaded or not. Only the first page has it. */
  totals: MatchTotals | null;
}

interface HistoryViewModel {
  filter: TripFilter;
  tripsQuery: UseInfiniteQueryResult<TripList>;
  subtitle: string | undefined;
  totalCount: number | undefined;
  /** Returns undefined when the list can hold only one vehicle's trips. */
  getVehicleName(trip: HistoryTrip): string | undefined;
  updateFilter(changes: TripFilter): void;
  clearFilter(): void;
  loadNextPage(): void;
}

function joinPages({ pages }: { pages: TripList[] }): TripList {
  return { trips: pages.flatMap(page => page.trips), totals: pages[0].totals };
}

/** `routeFilter` replaces the filter each time another screen opens History with one. */
export function useHistoryViewModel(
  routeFilter: TripFilter | undefined,
): HistoryViewModel {
  const { calculateTotals, countTrips, readTripPage } = useHistoryServices();
  const formatter = useUnitFormatter();
  const { data: vehicles = [] } = useVehicles();
  const [filter, setFilter] = useState(routeFilter ?? {});

  useEffect(() => {
    if (routeFilter) {
      setFilter(routeFilter);
    }
  }, [routeFilter]);

  const tripsQuery = useInfiniteQuery({
    ...createDatabaseQueryOptions(TABLES),
    queryKey: ['history', 'pages', filter],
    // The totals are read with the first page, so that the header and the list change together.
    queryFn: async ({ pageParam }) => ({
      ...(await readTripPage(filter, pageParam)),
      totals: pageParam ? null : await calculateTotals(filter),
    }),
    initialPageParam: null as PageCursor | null,
    getNextPageParam: page => page.nextCursor,
    select: joinPages,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  const { data: totalCount } = useDatabaseQuery({
    queryKey: ['history', 'count'],
    tables: [trips],
    queryFn: () => countTrips({}),
  });
  const totals = tripsQuery.data?.totals;
  const hasSeveralVehicles =
    vehicles.length > 1 && filter.vehicleId === undefined;

  return {
    filter,
    tripsQuery,
    subtitle:
      totals && totalCount
        ? describeTotals(totals, totalCount, formatter)
        : undefined,
    totalCount,
    getVehicleName: trip =>
      hasSeveralVehicles
        ? vehicles.find(({ id }) => id === trip.vehicleId)?.name
        : undefined,
    updateFilter: changes => setFilter(current => ({ ...current, ...changes })),
    clearFilter: () => setFilter({}),
    loadNextPage() {
      if (tripsQuery.hasNextPage && !tripsQuery.isFetching) {
        tripsQuery.fetchNextPage();
      }
    },
  };
}
