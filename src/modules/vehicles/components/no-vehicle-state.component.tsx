import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '../../../shared/components';

export function NoVehicleState(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="car-outline"
      title="Add a vehicle to start"
      message="Every trip belongs to a vehicle, so its odometer and stats stay up to date."
      action={{
        label: 'Add a vehicle',
        onPress: () => navigation.navigate('VehicleEdit'),
      }}
    />
  );
}
