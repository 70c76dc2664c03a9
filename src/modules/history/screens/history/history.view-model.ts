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
import { useHistoryServices } from '../../history.context';
import type {
  HistoryTrip,
  PageCursor,
  TripFilter,
  TripPage,
} from '../../interfaces/history.interface';

const TABLES = [trips, incidents, savedLocations];

interface HistoryViewModel {
  filter: TripFilter;
  tripsQuery: UseInfiniteQueryResult<HistoryTrip[]>;
  /** The number of trips that match `filter`. */
  matchCount: number | undefined;
  totalCount: number | undefined;
  updateFilter(changes: TripFilter): void;
  clearFilter(): void;
  loadNextPage(): void;
}

function joinPages({ pages }: { pages: TripPage[] }): HistoryTrip[] {
  return pages.flatMap(page => page.trips);
}

function useTripCount(filter: TripFilter): number | undefined {
  const { countTrips } = useHistoryServices();
  return useDatabaseQuery({
    queryKey: ['history', 'count', filter],
    tables: TABLES,
    queryFn: () => countTrips(filter),
    placeholderData: keepPreviousData,
  }).data;
}

/** `routeFilter` replaces the filter each time another screen opens History with one. */
export function useHistoryViewModel(
  routeFilter: TripFilter | undefined,
): HistoryViewModel {
  const { readTripPage } = useHistoryServices();
  const [filter, setFilter] = useState(routeFilter ?? {});

  useEffect(() => {
    if (routeFilter) {
      setFilter(routeFilter);
    }
  }, [routeFilter]);

  const tripsQuery = useInfiniteQuery({
    ...createDatabaseQueryOptions(TABLES),
    queryKey: ['history', 'pages', filter],
    queryFn: ({ pageParam }) => readTripPage(filter, pageParam),
    initialPageParam: null as PageCursor | null,
    getNextPageParam: page => page.nextCursor,
    select: joinPages,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  return {
    filter,
    tripsQuery,
    matchCount: useTripCount(filter),
    totalCount: useTripCount({}),
    updateFilter: changes => setFilter(current => ({ ...current, ...changes })),
    clearFilter: () => setFilter({}),
    loadNextPage() {
      if (tripsQuery.hasNextPage && !tripsQuery.isFetching) {
        tripsQuery.fetchNextPage();
      }
    },
  };
}
