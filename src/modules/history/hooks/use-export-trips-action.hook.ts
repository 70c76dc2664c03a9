import { useMutation } from '@tanstack/react-query';

import { type IconButtonProps, showToast } from '../../../shared/components';
import { useFailureHandler } from '../../../shared/hooks/use-failure-handler.hook';
import { useUnitFormatter } from '../../preferences/hooks/use-unit-formatter.hook';
import { useHistoryServices } from '../history.context';
import type { TripFilter } from '../interfaces/history.interface';

/** Returns the header action that shares the trips matching `filter` as CSV. */
export function useExportTripsAction(filter: TripFilter): IconButtonProps {
  const { exportTrips } = useHistoryServices();
  const formatter = useUnitFormatter();
  const mutation = useMutation({
    mutationFn: () => exportTrips(filter, formatter),
    onSuccess(hasTrips) {
      if (!hasTrips) {
        showToast('There are no trips to export', 'info');
      }
    },
    onError: useFailureHandler(
      "Couldn't export these trips. Check your free space and try again.",
    ),
  });

  return {
    icon: 'share-outline',
    label: 'Export trips as CSV',
    isDisabled: mutation.isPending,
    onPress: () => mutation.mutate(),
  };
}
