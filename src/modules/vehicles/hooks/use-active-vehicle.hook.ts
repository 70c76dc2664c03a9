import { usePreferences } from '../../preferences/hooks/use-preferences.hook';
import type { VehicleWithReading } from '../interfaces/vehicle.interface';
import { selectActiveVehicle } from '../utils/active-vehicle.util';
import { useVehicles } from './use-vehicles.hook';

/** Returns the vehicle of the next trip; null while loading and when there is none. */
export function useActiveVehicle(): VehicleWithReading | null {
  const { activeVehicleId } = usePreferences();
  const { data: vehicles = [] } = useVehicles();
  return selectActiveVehicle(vehicles, activeVehicleId);
}
