import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import type { OdometerEntry } from '../../../../core/database/schema';
import type { ScreenProps } from '../../../../navigation/types';
import {
  ErrorState,
  ListCardItem,
  Screen,
  ScreenList,
  SectionLabel,
} from '../../../../shared/components';
import { useToday } from '../../../../shared/hooks/use-today.hook';
import { useUnitFormatter } from '../../../preferences/hooks/use-unit-formatter.hook';
import { OdometerEntryRow } from '../../components/odometer-entry-row.component';
import { ReadingSheet } from '../../components/reading-sheet/reading-sheet.component';
import { RemoveVehicleSheet } from '../../components/remove-vehicle-sheet.component';
import { VehicleLoader } from '../../components/vehicle-loader.component';
import { VehicleSummary } from '../../components/vehicle-summary.component';
import { useOdometerHistory } from '../../hooks/use-odometer-history.hook';
import type { VehicleWithReading } from '../../interfaces/vehicle.interface';
import { describeModel } from '../../utils/vehicle-description.util';

type OpenSheet =
  { name: 'reading'; entry?: OdometerEntry } | { name: 'removal' };

export function VehicleDetailScreen({
  route,
}: ScreenProps<'VehicleDetail'>): ReactElement {
  return (
    <VehicleLoader vehicleId={route.params.vehicleId}>
      {vehicle => <VehicleDetail vehicle={vehicle} />}
    </VehicleLoader>
  );
}

function VehicleDetail({
  vehicle,
}: {
  vehicle: VehicleWithReading;
}): ReactElement {
  const navigation = useNavigation();
  const formatter = useUnitFormatter();
  const today = useToday();
  const history = useOdometerHistory(vehicle.id);
  const entries = history.data ?? [];
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <Screen
      title={vehicle.name}
      subtitle={describeModel(vehicle)}
      hasBackButton
      isScrollable={false}
      actions={[
        {
          icon: 'create-outline',
          label: 'Edit vehicle',
          onPress: () =>
            navigation.navigate('VehicleEdit', { vehicleId: vehicle.id }),
        },
        ...(vehicle.archived
          ? []
          : [
              {
                icon: 'trash-outline',
                label: 'Remove vehicle',
                onPress: () => setOpenSheet({ name: 'removal' }),
              } as const,
            ]),
      ]}
    >
      <ScreenList
        data={entries}
        ListHeaderComponent={
          <>
            <VehicleSummary
              vehicle={vehicle}
              onAddReading={() => setOpenSheet({ name: 'reading' })}
            />
            {entries.length > 0 && <SectionLabel title="Odometer history" />}
          </>
        }
        renderItem={({ item: entry, index }) => (
          <ListCardItem
            isFirst={index === 0}
            isLast={index === entries.length - 1}
          >
            <OdometerEntryRow
              entry={entry}
              formatter={formatter}
              today={today}
              onCorrect={() => setOpenSheet({ name: 'reading', entry })}
            />
          </ListCardItem>
        )}
        ListFooterComponent={
          history.isError ? (
            <ErrorState
              title="Couldn't load the odometer history"
              onRetry={history.refetch}
            />
          ) : null
        }
        onEndReached={() => history.fetchNextPage({ cancelRefetch: false })}
      />
      {openSheet?.name === 'reading' && (
        <ReadingSheet
          vehicleId={vehicle.id}
          entry={openSheet.entry}
          onClose={closeSheet}
        />
      )}
      <RemoveVehicleSheet
        vehicle={vehicle}
        isOpen={openSheet?.name === 'removal'}
        onClose={closeSheet}
      />
    </Screen>
  );
}
