import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit/array';
import type { ReactElement } from 'react';

import {
  Badge,
  Button,
  ListCard,
  ListRow,
  QueryContent,
  Screen,
  Section,
} from '../../../../shared/components';
import { useUnitFormatter } from '../../../preferences/hooks/use-unit-formatter.hook';
import { NoVehicleState } from '../../components/no-vehicle-state.component';
import { RestoreVehicleButton } from '../../components/restore-vehicle-button.component';
import { VehicleStatRow } from '../../components/vehicle-stat-row.component';
import { useActiveVehicle } from '../../hooks/use-active-vehicle.hook';
import { useVehicles } from '../../hooks/use-vehicles.hook';
import type { VehicleWithReading } from '../../interfaces/vehicle.interface';
import { describeVehicle } from '../../utils/vehicle-description.util';

export function VehiclesScreen(): ReactElement {
  const navigation = useNavigation();
  const vehiclesQuery = useVehicles();
  return (
    <Screen
      title="Vehicles"
      hasBackButton
      actions={[
        {
          icon: 'add',
          iconSize: 26,
          label: 'New vehicle',
          onPress: () => navigation.navigate('VehicleEdit'),
        },
      ]}
    >
      <QueryContent
        query={vehiclesQuery}
        errorTitle="Couldn't load your vehicles"
      >
        {vehicles => <VehicleList vehicles={vehicles} />}
      </QueryContent>
    </Screen>
  );
}

function VehicleList({
  vehicles,
}: {
  vehicles: VehicleWithReading[];
}): ReactElement {
  const navigation = useNavigation();
  const formatter = useUnitFormatter();
  const activeVehicle = useActiveVehicle();
  const [archivedVehicles, availableVehicles] = partition(
    vehicles,
    vehicle => vehicle.archived,
  );
  const openVehicle = (vehicleId: string): void =>
    navigation.navigate('VehicleDetail', { vehicleId });
  return (
    <>
      {availableVehicles.map(vehicle => (
        <ListCard key={vehicle.id}>
          <ListRow
            icon="car-outline"
            title={vehicle.name}
            subtitle={describeVehicle(vehicle, formatter)}
            trailing={
              vehicle.id === activeVehicle?.id && <Badge label="Active" />
            }
            hasChevron
            onPress={() => openVehicle(vehicle.id)}
          />
          <VehicleStatRow vehicleId={vehicle.id} />
        </ListCard>
      ))}
      {availableVehicles.length === 0 ? (
        <NoVehicleState />
      ) : (
        <Button
          label="Add a vehicle"
          icon="add"
          variant="secondary"
          onPress={() => navigation.navigate('VehicleEdit')}
        />
      )}
      {archivedVehicles.length > 0 && (
        <Section title="Archived">
          <ListCard>
            {archivedVehicles.map(vehicle => (
              <ListRow
                key={vehicle.id}
                icon="archive-outline"
                tone="neutral"
                title={vehicle.name}
                subtitle={describeVehicle(vehicle, formatter)}
                action={<RestoreVehicleButton vehicle={vehicle} />}
                onPress={() => openVehicle(vehicle.id)}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}
