import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { getYear } from 'date-fns/getYear';
import { pickBy } from 'es-toolkit/object';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useAdapters } from '../../../../core/adapters.context';
import type { Vehicle } from '../../../../core/database/schema';
import { showToast } from '../../../../shared/components';
import { useClockSelector } from '../../../../shared/hooks/use-clock-selector.hook';
import { useUnitFormatter } from '../../../preferences/hooks/use-unit-formatter.hook';
import {
  createVehicleSchema,
  type ParsedVehicleForm,
  type VehicleFormValues,
} from '../../schemas/vehicle.schema';
import { describeParsedReading } from '../../utils/reading-description.util';
import { useVehicleServices } from '../../vehicles.context';

interface VehicleEditViewModel {
  form: UseFormReturn<VehicleFormValues, unknown, ParsedVehicleForm>;
  distanceUnit: string;
  parsedReadingHint: string | undefined;
  saveError: string | undefined;
  isSaving: boolean;
  hasChanges: boolean;
  submitForm(): void;
}

function toFormValues(vehicle: Vehicle | undefined): VehicleFormValues {
  return {
    name: vehicle?.name ?? '',
    make: vehicle?.make ?? '',
    model: vehicle?.model ?? '',
    year: String(vehicle?.year ?? ''),
    plate: vehicle?.plate ?? '',
    fuelType: vehicle?.fuelType ?? 'petrol',
    reading: '',
  };
}

/** Edits `vehicle`, or adds a vehicle when it is undefined. */
export function useVehicleEditViewModel(
  vehicle: Vehicle | undefined,
): VehicleEditViewModel {
  const navigation = useNavigation();
  const { crashReporter } = useAdapters();
  const { vehicleEditor } = useVehicleServices();
  const formatter = useUnitFormatter();
  const currentYear = useClockSelector(getYear);
  const form = useForm({
    defaultValues: toFormValues(vehicle),
    resolver: zodResolver(createVehicleSchema(currentYear, formatter)),
  });
  const { dirtyFields, errors, isDirty, isSubmitting, isSubmitSuccessful } =
    form.formState;
  // Stays true while the screen closes, so that a second tap cannot save again.
  const isSaving = isSubmitting || isSubmitSuccessful;

  async function saveVehicle({
    details,
    readingKm,
  }: ParsedVehicleForm): Promise<void> {
    try {
      if (vehicle) {
        // Sync may have changed the untouched fields since the form opened.
        await vehicleEditor.updateVehicle(
          vehicle.id,
          pickBy(details, (_value, field) => dirtyFields[field] === true),
        );
      } else {
        await vehicleEditor.addVehicle(details, readingKm);
      }
      showToast(vehicle ? 'Vehicle saved' : 'Vehicle added');
      navigation.goBack();
    } catch (error) {
      crashReporter.reportError(error);
      form.setError('root', {
        message:
          "Couldn't save this vehicle. Check that your phone has free space, then try again.",
      });
    }
  }

  return {
    form,
    distanceUnit: formatter.distanceUnit,
    parsedReadingHint: describeParsedReading(form.watch('reading'), formatter),
    saveError: errors.root?.message,
    isSaving,
    hasChanges: isDirty && !isSaving,
    submitForm: form.handleSubmit(saveVehicle),
  };
}
