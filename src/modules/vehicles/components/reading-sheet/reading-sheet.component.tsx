import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import {
  Button,
  ConfirmSheet,
  DateField,
  FormSheet,
  FormTextField,
} from '../../../../shared/components';
import { DeleteReadingButton } from './delete-reading-button.component';
import {
  type ReadingSheetProps,
  useReadingSheetViewModel,
} from './reading-sheet.view-model';

/** Open for as long as it is mounted. */
export function ReadingSheet(props: ReadingSheetProps): ReactElement {
  const { entry, onClose } = props;
  const { form, today, conflict, ...viewModel } =
    useReadingSheetViewModel(props);
  return (
    <>
      <FormSheet
        isOpen
        onClose={onClose}
        title={entry ? 'Correct reading' : 'Add a reading'}
        hasChanges={viewModel.hasChanges}
      >
        <FormTextField
          control={form.control}
          name="reading"
          label="Odometer"
          icon="speedometer-outline"
          inputMode="decimal"
          suffix={viewModel.distanceUnit}
          hint={
            viewModel.parsedReadingHint ??
            'The total on your dashboard. Later trips are added to it.'
          }
          onSubmitEditing={viewModel.submitForm}
        />
        <Controller
          control={form.control}
          name="date"
          render={({ field }) => (
            <DateField
              label="Date"
              value={field.value}
              maximumDate={today}
              hint={
                field.value < today &&
                field.value !== form.formState.defaultValues?.date
                  ? "Counts as the reading after that day's last trip."
                  : undefined
              }
              onChange={field.onChange}
            />
          )}
        />
        <Button
          label="Save reading"
          isLoading={viewModel.isSaving}
          onPress={viewModel.submitForm}
        />
        {entry && <DeleteReadingButton entry={entry} onDeleted={onClose} />}
      </FormSheet>
      {conflict && (
        <ConfirmSheet
          {...conflict}
          isOpen
          onClose={viewModel.dismissConflict}
          confirmLabel="Save anyway"
          cancelLabel="Change it"
          isLoading={viewModel.isSaving}
          onConfirm={viewModel.confirmConflict}
        />
      )}
    </>
  );
}
