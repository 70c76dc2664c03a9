import { useNavigation } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { trips, vehicles } from '../../../core/database/schema';
import { useDatabaseQuery } from '../../../core/database/use-database-query.hook';
import {
  AppText,
  CardNotes,
  ListCard,
  ListRow,
  Section,
} from '../../../shared/components';
import { formatCount } from '../../../shared/utils/count-format.util';
import { useUnitFormatter } from '../../preferences/hooks/use-unit-formatter.hook';
import { useHistoryServices } from '../history.context';
import type { DateRange, VehicleTotals } from '../interfaces/history.interface';

/** Renders nothing unless several vehicles have trips in the range. */
export function VehicleMileage({
  fromDate,
  toDate,
}: DateRange): ReactElement | null {
  const navigation = useNavigation();
  const formatter = useUnitFormatter();
  const { listVehicleTotals } = useHistoryServices();
  const { data: vehicleTotals = [] } = useDatabaseQuery<VehicleTotals[]>({
    queryKey: ['history', 'vehicle-totals', fromDate, toDate],
    tables: [trips, vehicles],
    queryFn: () => listVehicleTotals({ fromDate, toDate }),
    placeholderData: keepPreviousData,
  });
  if (vehicleTotals.length < 2) {
    return null;
  }

  return (
    <Section title="Mileage by vehicle">
      <ListCard>
        {vehicleTotals.map(
          ({ vehicleId, vehicleName, tripCount, distanceM }) => (
            <ListRow
              key={vehicleId}
              title={vehicleName}
              subtitle={formatCount(tripCount, 'trip')}
              trailing={
                <AppText variant="title">
                  {formatter.formatDistance(distanceM)}
                </AppText>
              }
              hasChevron
              onPress={() =>
                navigation.navigate('Tabs', {
                  screen: 'History',
                  params: { fromDate, toDate, vehicleId },
                })
              }
            />
          ),
        )}
        <CardNotes
          notes={['Very short trips count here, as they do in the export.']}
        />
      </ListCard>
    </Section>
  );
}
