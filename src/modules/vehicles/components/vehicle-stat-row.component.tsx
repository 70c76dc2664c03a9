import type { ReactElement } from 'react';

import { trips } from '../../../core/database/schema';
import { useDatabaseQuery } from '../../../core/database/use-database-query.hook';
import { StatRow } from '../../../shared/components';
import { useUnitFormatter } from '../../preferences/hooks/use-unit-formatter.hook';
import { vehicleQueryKeys } from '../constants/query-key.constant';
import { useVehicleServices } from '../vehicles.context';

const UNKNOWN_VALUE = '–';

export function VehicleStatRow({
  vehicleId,
}: {
  vehicleId: string;
}): ReactElement {
  const formatter = useUnitFormatter();
  const { statsRepository } = useVehicleServices();
  const { data: stats } = useDatabaseQuery({
    queryKey: vehicleQueryKeys.stats(vehicleId),
    tables: [trips],
    queryFn: () => statsRepository.getStats(vehicleId),
  });
  const distance = stats
    ? formatter.getDistanceParts(stats.distanceM)
    : { value: UNKNOWN_VALUE };
  return (
    <StatRow
      stats={[
        {
          label: 'Trips',
          value: stats
            ? formatter.formatNumber(stats.tripCount)
            : UNKNOWN_VALUE,
        },
        { label: 'Distance', ...distance },
        {
          label: 'Average score',
          value: String(stats?.averageScore ?? UNKNOWN_VALUE),
        },
      ]}
    />
  );
}
