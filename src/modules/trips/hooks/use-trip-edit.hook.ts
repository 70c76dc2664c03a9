import { useMutation } from '@tanstack/react-query';

import { showToast } from '../../../shared/components';
import { useFailureHandler } from '../../../shared/hooks/use-failure-handler.hook';
import type { TripEditor } from '../services/trip-editor.service';
import { useTripServices } from '../trips.context';

interface TripEdit {
  apply(editor: TripEditor): Promise<void>;
  confirmation: string;
}

/** Returns a function that applies an edit and shows its outcome in a toast. */
export function useTripEdit(): (edit: TripEdit) => void {
  const { tripEditor } = useTripServices();
  return useMutation({
    mutationFn: (edit: TripEdit) => edit.apply(tripEditor),
    onSuccess: (_result, { confirmation }) => showToast(confirmation),
    onError: useFailureHandler("Couldn't save that change. Try again."),
  }).mutate;
}
