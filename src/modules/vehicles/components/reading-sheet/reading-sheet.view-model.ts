import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { OdometerEntry } from '../../../../core/database/schema';
import { showToast } from '../../../../shared/components';
import { useFailureHandler } from '../../../../shared/hooks/use-failure-handler.hook';
import { useToday } from '../../../../shared/hooks/use-today.hook';
import { createId } from '../../../../shared/utils/id.util';
import {
  type LocalDate,
  toLocalDate,
} from '../../../../shared/utils/local-date.util';
import { useUnitFormatter } from '../../../preferences/hooks/use-unit-formatter.hook';
import type { ManualReading } from '../../interfaces/odometer.interface';
import { createReadingSchema } from '../../schemas/reading.schema';
import {
  type ConflictDescription,
  describeConflict,
  describeParsedReading,
} from '../../utils/reading-description.util';
import { useVehicleServices } from '../../vehicles.context';

export interface ReadingSheetProps {
  vehicleId: string;
  /** The manual entry to correct. Without it the sheet adds one. */
  entry?: OdometerEntry;
  onClose: () => void;
}

interface ReadingFormValues<Reading> {
  reading: Reading;
  date: LocalDate;
}

interface ReadingSheetViewModel {
  form: UseFormReturn<
    ReadingFormValues<string>,
    unknown,
    ReadingFormValues<number>
  >;
  distanceUnit: string;
  parsedReadingHint: string | undefined;
  today: LocalDate;
  hasChanges: boolean;
  isSaving: boolean;
  conflict: ConflictDescription | null;
  submitForm(): void;
  confirmConflict(): void;
  dismissConflict(): void;
}

export function useReadingSheetViewModel({
  vehicleId,
  entry,
  onClose,
}: ReadingSheetProps): ReadingSheetViewModel {
  const { odometer } = useVehicleServices();
  const formatter = useUnitFormatter();
  const today = useToday();
  // A repeated submission overwrites the same entry.
  const [entryId] = useState(() => entry?.id ?? createId());
  const [conflict, setConflict] = useState<ConflictDescription | null>(null);
  const form = useForm({
    defaultValues: {
      reading: entry ? formatter.getOdometerParts(entry.readingKm).value : '',
      date: entry ? toLocalDate(entry.recordedAt) : today,
    },
    resolver: zodResolver(
      z.object({ reading: createReadingSchema(formatter), date: z.string() }),
    ),
  });
  const { dirtyFields, isDirty, isSubmitting } = form.formState;

  const save = useMutation({
    async mutationFn(reading: ManualReading & { isConfirmed: boolean }) {
      const foundConflict = reading.isConfirmed
        ? null
        : await odometer.findReadingConflict(reading);
      if (foundConflict) {
        setConflict(
          describeConflict(reading.readingKm, foundConflict, formatter),
        );
        return;
      }
      await odometer.saveManualReading(reading);
      showToast('Reading saved');
      onClose();
    },
    onError: useFailureHandler("Couldn't save this reading. Try again."),
  });

  const createSubmitHandler = (isConfirmed: boolean): (() => void) =>
    form.handleSubmit(({ reading, date }) => {
      // The field shows a rounded value, which must not replace the stored one.
      const readingKm =
        entry && !dirtyFields.reading ? entry.readingKm : reading;
      save.mutate({ vehicleId, entryId, readingKm, date, isConfirmed });
    });

  return {
    form,
    distanceUnit: formatter.distanceUnit,
    parsedReadingHint: describeParsedReading(form.watch('reading'), formatter),
    today,
    hasChanges: isDirty,
    isSaving: isSubmitting || save.isPending,
    conflict,
    submitForm: createSubmitHandler(false),
    confirmConflict: createSubmitHandler(true),
    dismissConflict: () => setConflict(null),
  };
}
