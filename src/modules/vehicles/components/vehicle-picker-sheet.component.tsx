import type { PropsWithChildren, ReactElement } from 'react';

import { type ChoiceOption, ChoiceSheet } from '../../../shared/components';
import { useUnitFormatter } from '../../preferences/hooks/use-unit-formatter.hook';
import { useVehicles } from '../hooks/use-vehicles.hook';
import { describeVehicle } from '../utils/vehicle-description.util';

interface VehiclePickerSheetProps extends PropsWithChildren {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  vehicleId: string | null;
  includeArchived?: boolean;
  onSelect: (vehicleId: string) => void;
}

export function VehiclePickerSheet({
  vehicleId,
  includeArchived = false,
  ...sheetProps
}: VehiclePickerSheetProps): ReactElement {
  const formatter = useUnitFormatter();
  const { data: vehicles = [] } = useVehicles();
  const options = vehicles
    .filter(
      ({ id, archived }) => includeArchived || !archived || id === vehicleId,
    )
    .map<ChoiceOption<string>>(vehicle => ({
      value: vehicle.id,
      label: vehicle.name,
      description: vehicle.archived
        ? 'Archived'
        : describeVehicle(vehicle, formatter),
      icon: vehicle.archived ? 'archive-outline' : 'car-outline',
    }));
  return (
    <ChoiceSheet
      {...sheetProps}
      options={options}
      value={vehicleId ?? undefined}
    />
  );
}
