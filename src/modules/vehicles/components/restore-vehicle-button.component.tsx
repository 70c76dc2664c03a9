import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { Vehicle } from '../../../core/database/schema';
import { PillButton, showToast } from '../../../shared/components';
import { useFailureHandler } from '../../../shared/hooks/use-failure-handler.hook';
import { useVehicleServices } from '../vehicles.context';

export function RestoreVehicleButton({
  vehicle,
}: {
  vehicle: Vehicle;
}): ReactElement {
  const { vehicleEditor } = useVehicleServices();
  const { mutate: restoreVehicle } = useMutation({
    mutationFn: () => vehicleEditor.restoreVehicle(vehicle.id),
    onSuccess: () => showToast(`${vehicle.name} restored`),
    onError: useFailureHandler("Couldn't restore this vehicle. Try again."),
  });
  return (
    <PillButton
      label="Restore"
      aria-label={`Restore ${vehicle.name}`}
      variant="secondary"
      onPress={restoreVehicle}
    />
  );
}
