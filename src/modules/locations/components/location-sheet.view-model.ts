import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { z } from 'zod';

import type { SavedLocation } from '../../../core/database/schema';
import { showToast } from '../../../shared/components';
import { useFailureHandler } from '../../../shared/hooks/use-failure-handler.hook';
import type { LatLng } from '../../../shared/utils/geo.util';
import { createId } from '../../../shared/utils/id.util';
import { useLocationServices } from '../locations.context';

const MAX_NAME_LENGTH = 40;

const locationSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Enter a name, such as Home or Office.')
    .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`),
});

export interface LocationSheetProps {
  /** A saved location to rename, or the position of a new one. */
  location: LatLng & Partial<SavedLocation>;
  onClose: () => void;
}

interface LocationSheetViewModel {
  control: Control<z.infer<typeof locationSchema>>;
  hasChanges: boolean;
  isSaving: boolean;
  isRemoving: boolean;
  submitForm(): void;
  removeLocation(): void;
}

export function useLocationSheetViewModel({
  location,
  onClose,
}: LocationSheetProps): LocationSheetViewModel {
  const { labels } = useLocationServices();
  const [initialLocation] = useState<SavedLocation>(() => ({
    id: createId(),
    name: '',
    ...location,
  }));
  const form = useForm({
    defaultValues: { name: initialLocation.name },
    resolver: zodResolver(locationSchema),
  });

  function closeWithToast(message: string): void {
    showToast(message);
    onClose();
  }

  const saving = useMutation({
    mutationFn: (name: string) =>
      labels.saveLocation({ ...initialLocation, name }),
    onSuccess: () => closeWithToast('Place saved'),
    onError: useFailureHandler("Couldn't save this place. Try again."),
  });
  const removal = useMutation({
    mutationFn: () => labels.removeLocation(initialLocation),
    onSuccess: () => closeWithToast('Place removed'),
    onError: useFailureHandler("Couldn't remove this place. Try again."),
  });

  return {
    control: form.control,
    hasChanges: form.formState.isDirty,
    isSaving: saving.isPending,
    isRemoving: removal.isPending,
    submitForm: form.handleSubmit(({ name }) => saving.mutate(name)),
    removeLocation: () => removal.mutate(),
  };
}
