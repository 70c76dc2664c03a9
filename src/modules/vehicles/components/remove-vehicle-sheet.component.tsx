import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { trips, type Vehicle } from '../../../core/database/schema';
import { useDatabaseQuery } from '../../../core/database/use-database-query.hook';
import {
  Button,
  ConfirmSheet,
  Sheet,
  showToast,
} from '../../../shared/components';
import { useFailureHandler } from '../../../shared/hooks/use-failure-handler.hook';
import { vehicleQueryKeys } from '../constants/query-key.constant';
import { useVehicleServices } from '../vehicles.context';

interface RemoveVehicleSheetProps {
  vehicle: Vehicle;
  isOpen: boolean;
  onClose: () => void;
}

const REMOVAL_TEXTS = {
  archive: {
    action: 'Archive',
    result: 'archived',
    message:
      'It has trips, so it is archived rather than deleted. Its trips and odometer history are kept, and you can restore it at any time.',
  },
  delete: {
    action: 'Delete',
    result: 'deleted',
    message:
      "Its details and odometer history will be lost. This can't be undone.",
  },
};

export function RemoveVehicleSheet({
  vehicle,
  ...sheetProps
}: RemoveVehicleSheetProps): ReactElement | null {
  const navigation = useNavigation();
  const { vehicleEditor } = useVehicleServices();
  const { data: plannedRemoval } = useDatabaseQuery({
    queryKey: vehicleQueryKeys.removal(vehicle.id),
    tables: [trips],
    queryFn: () => vehicleEditor.planRemoval(vehicle.id),
  });
  const removal = useMutation({
    mutationFn: () => vehicleEditor.removeVehicle(vehicle.id),
    onSuccess(outcome) {
      if (outcome !== 'blocked') {
        showToast(`${vehicle.name} ${REMOVAL_TEXTS[outcome].result}`);
        sheetProps.onClose();
        navigation.goBack();
      }
    },
    onError: useFailureHandler("Couldn't remove this vehicle. Try again."),
  });

  if (plannedRemoval === undefined) {
    return null;
  }
  if (plannedRemoval === 'blocked') {
    return (
      <Sheet
        {...sheetProps}
        title="This vehicle is on a trip"
        message={`Stop the recording before you remove ${vehicle.name}.`}
      >
        <Button label="OK" variant="secondary" onPress={sheetProps.onClose} />
      </Sheet>
    );
  }
  const { action, message } = REMOVAL_TEXTS[plannedRemoval];
  return (
    <ConfirmSheet
      {...sheetProps}
      title={`${action} ${vehicle.name}?`}
      message={message}
      confirmLabel={action}
      isDestructive={plannedRemoval === 'delete'}
      isLoading={removal.isPending}
      onConfirm={removal.mutate}
    />
  );
}
