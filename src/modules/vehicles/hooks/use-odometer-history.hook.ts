import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { createDatabaseQueryOptions } from '../../../core/database/query-invalidation';
import { odometerEntries, trips } from '../../../core/database/schema';
import { vehicleQueryKeys } from '../constants/query-key.constant';
import type {
  OdometerCursor,
  OdometerHistoryEntry,
} from '../interfaces/odometer.interface';
import { useVehicleServices } from '../vehicles.context';

export function useOdometerHistory(
  vehicleId: string,
): UseInfiniteQueryResult<OdometerHistoryEntry[]> {
  const { odometer } = useVehicleServices();
  return useInfiniteQuery({
    ...createDatabaseQueryOptions([odometerEntries, trips]),
    queryKey: vehicleQueryKeys.odometerHistory(vehicleId),
    initialPageParam: null as OdometerCursor | null,
    queryFn: ({ pageParam }) => odometer.listHistoryPage(vehicleId, pageParam),
    getNextPageParam: page => page.nextCursor,
    select: ({ pages }) => pages.flatMap(page => page.entries),
  });
}
