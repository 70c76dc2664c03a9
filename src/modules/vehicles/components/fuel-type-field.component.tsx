import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';

import { vehicles } from '../../../core/database/schema';
import { Chip, ChipGroup, Field } from '../../../shared/components';
import { FUEL_TYPE_LABELS } from '../constants/vehicle.constant';
import type {
  ParsedVehicleForm,
  VehicleFormValues,
} from '../schemas/vehicle.schema';

interface FuelTypeFieldProps {
  control: Control<VehicleFormValues, unknown, ParsedVehicleForm>;
}

export function FuelTypeField({ control }: FuelTypeFieldProps): ReactElement {
  const { field } = useController({ control, name: 'fuelType' });
  return (
    <Field label="Fuel">
      <ChipGroup role="radiogroup" label="Fuel" columnCount={3}>
        {vehicles.fuelType.enumValues.map(fuelType => (
          <Chip
            key={fuelType}
            role="radio"
            label={FUEL_TYPE_LABELS[fuelType]}
            isSelected={fuelType === field.value}
            onPress={() => field.onChange(fuelType)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
