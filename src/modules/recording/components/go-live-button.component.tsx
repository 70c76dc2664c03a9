import type { ReactElement } from 'react';

import { useBroadcast } from '../../live/hooks/use-broadcast.hook';
import type { ActiveTrip } from '../interfaces/recording.interface';
import { ControlButton } from './control-button.component';

interface GoLiveButtonProps {
  trip: ActiveTrip;
  isDisabled: boolean;
}

export function GoLiveButton({
  trip: { tripId, vehicle },
  isDisabled,
}: GoLiveButtonProps): ReactElement {
  const { status, toggleBroadcast } = useBroadcast();
  const isOff = status === 'off';
  return (
    <ControlButton
      label={isOff ? 'Go Live' : 'End Live'}
      icon={isOff ? 'radio-outline' : 'radio'}
      variant={isOff ? 'default' : 'active'}
      isDisabled={isDisabled}
      onPress={() =>
        toggleBroadcast({
          tripId,
          vehicleId: vehicle.id,
          vehicleName: vehicle.name,
        })
      }
    />
  );
}
