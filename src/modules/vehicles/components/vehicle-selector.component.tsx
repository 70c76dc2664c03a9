import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import {
  Button,
  Icon,
  ListCard,
  ListRow,
  QueryContent,
} from '../../../shared/components';
import { useUpdatePreferences } from '../../preferences/hooks/use-preferences.hook';
import { useUnitFormatter } from '../../preferences/hooks/use-unit-formatter.hook';
import { useActiveVehicle } from '../hooks/use-active-vehicle.hook';
import { useVehicles } from '../hooks/use-vehicles.hook';
import { describeVehicle } from '../utils/vehicle-description.util';
import { NoVehicleState } from './no-vehicle-state.component';
import { VehiclePickerSheet } from './vehicle-picker-sheet.component';

/** Shows the active vehicle and lets the driver change it, or invites them to add one. */
export function VehicleSelector(): ReactElement {
  const navigation = useNavigation();
  const formatter = useUnitFormatter();
  const updatePreferences = useUpdatePreferences();
  const vehiclesQuery = useVehicles();
  const vehicle = useActiveVehicle();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  if (vehicle === null) {
    return (
      <QueryContent
        query={vehiclesQuery}
        errorTitle="Couldn't load your vehicles"
      >
        {() => <NoVehicleState />}
      </QueryContent>
    );
  }
  return (
    <>
      <ListCard>
        <ListRow
          icon="car-outline"
          title={vehicle.name}
          subtitle={describeVehicle(vehicle, formatter)}
          trailing={
            <Icon
              name="chevron-down"
              color="textMuted"
              label="Change vehicle"
            />
          }
          onPress={() => setIsPickerOpen(true)}
        />
      </ListCard>
      <VehiclePickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title="Choose a vehicle"
        vehicleId={vehicle.id}
        onSelect={activeVehicleId => updatePreferences({ activeVehicleId })}
      >
        <Button
          label="Manage vehicles"
          variant="secondary"
          onPress={() => {
            setIsPickerOpen(false);
            navigation.navigate('Vehicles');
          }}
        />
      </VehiclePickerSheet>
    </>
  );
}
