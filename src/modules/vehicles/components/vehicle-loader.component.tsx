import type { ReactElement } from 'react';

import { EmptyState, QueryContent, Screen } from '../../../shared/components';
import { useVehicles } from '../hooks/use-vehicles.hook';
import type { VehicleWithReading } from '../interfaces/vehicle.interface';

interface VehicleLoaderProps {
  vehicleId: string;
  children: (vehicle: VehicleWithReading) => ReactElement;
}

/** Renders a vehicle's screen, or a whole screen that says why the vehicle is unavailable. */
export function VehicleLoader({
  vehicleId,
  children,
}: VehicleLoaderProps): ReactElement {
  const vehiclesQuery = useVehicles();
  const vehicle = vehiclesQuery.data?.find(({ id }) => id === vehicleId);
  if (vehicle) {
    return children(vehicle);
  }
  return (
    <Screen title="Vehicle" hasBackButton>
      <QueryContent
        query={vehiclesQuery}
        errorTitle="Couldn't load this vehicle"
      >
        {() => (
          <EmptyState
            icon="car-outline"
            tone="neutral"
            title="This vehicle was deleted"
            message="Go back to see your other vehicles."
          />
        )}
      </QueryContent>
    </Screen>
  );
}
