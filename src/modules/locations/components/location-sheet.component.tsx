import { type ReactElement, useState } from 'react';

import {
  Button,
  ConfirmSheet,
  FormSheet,
  FormTextField,
} from '../../../shared/components';
import {
  type LocationSheetProps,
  useLocationSheetViewModel,
} from './location-sheet.view-model';

/** Open while it is mounted. */
export function LocationSheet({
  location,
  onClose,
}: LocationSheetProps): ReactElement {
  const viewModel = useLocationSheetViewModel({ location, onClose });
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const isSaved = location.id !== undefined;

  return (
    <>
      <FormSheet
        isOpen
        onClose={onClose}
        hasChanges={viewModel.hasChanges}
        title={isSaved ? 'Rename this place' : 'Name this place'}
        message="Every trip that starts or ends here takes this name, past and future."
      >
        <FormTextField
          control={viewModel.control}
          name="name"
          label="Place name"
          icon="location-outline"
          placeholder="Home, Office, Depot"
          autoCapitalize="words"
          enterKeyHint="done"
          onSubmitEditing={viewModel.submitForm}
        />
        <Button
          label="Save place"
          isLoading={viewModel.isSaving}
          onPress={viewModel.submitForm}
        />
        {isSaved && (
          <Button
            label="Remove place"
            icon="trash-outline"
            variant="danger"
            onPress={() => setIsConfirmingRemoval(true)}
          />
        )}
      </FormSheet>
      <ConfirmSheet
        isOpen={isConfirmingRemoval}
        onClose={() => setIsConfirmingRemoval(false)}
        title={`Remove ${location.name}?`}
        message="Trips that start or end here lose this name. The trips themselves stay."
        confirmLabel="Remove"
        isDestructive
        isLoading={viewModel.isRemoving}
        onConfirm={viewModel.removeLocation}
      />
    </>
  );
}
