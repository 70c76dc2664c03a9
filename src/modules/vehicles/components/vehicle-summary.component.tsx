import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Badge,
  BadgeGroup,
  Button,
  Card,
  ListCard,
  ListRow,
  SettingRow,
} from '../../../shared/components';
import { SPACING } from '../../../shared/theme';
import { useUnitFormatter } from '../../preferences/hooks/use-unit-formatter.hook';
import { FUEL_TYPE_LABELS } from '../constants/vehicle.constant';
import { useActiveVehicle } from '../hooks/use-active-vehicle.hook';
import type { VehicleWithReading } from '../interfaces/vehicle.interface';
import { MonthlyDistanceChart } from './monthly-distance-chart.component';
import { RestoreVehicleButton } from './restore-vehicle-button.component';
import { VehicleStatRow } from './vehicle-stat-row.component';

interface VehicleSummaryProps {
  vehicle: VehicleWithReading;
  onAddReading: () => void;
}

export function VehicleSummary({
  vehicle,
  onAddReading,
}: VehicleSummaryProps): ReactElement {
  const navigation = useNavigation();
  const formatter = useUnitFormatter();
  const activeVehicle = useActiveVehicle();
  const { id: vehicleId, readingKm } = vehicle;
  return (
    <View style={styles.cards}>
      {vehicle.archived && (
        <ListCard>
          <ListRow
            icon="archive-outline"
            tone="neutral"
            title="Archived"
            subtitle="Not offered for new trips"
            action={<RestoreVehicleButton vehicle={vehicle} />}
          />
        </ListCard>
      )}
      <Card>
        <View accessible>
          <AppText variant="caption">Odometer</AppText>
          {readingKm === null ? (
            <AppText variant="heading" color="textMuted">
              No reading yet
            </AppText>
          ) : (
            <AppText role="heading" aria-level={2} variant="display">
              {formatter.formatOdometer(readingKm)}
            </AppText>
          )}
        </View>
        <BadgeGroup>
          {vehicleId === activeVehicle?.id && <Badge label="Active" />}
          {vehicle.plate ? (
            <Badge label={vehicle.plate} tone="neutral" />
          ) : null}
          <Badge
            label={FUEL_TYPE_LABELS[vehicle.fuelType]}
            tone="neutral"
            icon={vehicle.fuelType === 'electric' ? 'flash' : 'water'}
          />
        </BadgeGroup>
        {readingKm === null && (
          <AppText variant="bodySmall">
            Enter the total on your dashboard once, and each trip you record is
            added to it.
          </AppText>
        )}
        <Button
          label="Add a reading"
          icon="add"
          isCompact
          onPress={onAddReading}
        />
      </Card>
      <ListCard>
        <VehicleStatRow vehicleId={vehicleId} />
        <SettingRow
          icon="time-outline"
          label="See trips in History"
          onPress={() =>
            navigation.navigate(
              'Tabs',
              { screen: 'History', params: { vehicleId } },
              { pop: true },
            )
          }
        />
      </ListCard>
      <MonthlyDistanceChart vehicleId={vehicleId} />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.gap, paddingBottom: SPACING.gap },
});
