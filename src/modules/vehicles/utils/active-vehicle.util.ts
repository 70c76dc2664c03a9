import type { VehicleWithReading } from '../interfaces/vehicle.interface';

/** Falls back to the first available vehicle when `preferredId` is unset, archived or deleted. */
export function selectActiveVehicle(
  vehicles: readonly VehicleWithReading[],
  preferredId: string | null,
): VehicleWithReading | null {
  const availableVehicles = vehicles.filter(({ archived }) => !archived);
  return (
    availableVehicles.find(({ id }) => id === preferredId) ??
    availableVehicles[0] ??
    null
  );
}
