import type { UseQueryResult } from '@tanstack/react-query';

import { odometerEntries, vehicles } from '../../../core/database/schema';
import { useDatabaseQuery } from '../../../core/database/use-database-query.hook';
import { vehicleQueryKeys } from '../constants/query-key.constant';
import type { VehicleWithReading } from '../interfaces/vehicle.interface';
import { useVehicleServices } from '../vehicles.context';

/** Lists every vehicle, archived ones included. */
export function useVehicles(): UseQueryResult<VehicleWithReading[]> {
  const { vehicleRepository } = useVehicleServices();
  return useDatabaseQuery({
    queryKey: vehicleQueryKeys.list,
    tables: [vehicles, odometerEntries],
    queryFn: vehicleRepository.listVehicles,
  });
}
