import { compact } from 'es-toolkit/array';

import type { Vehicle } from '../../../core/database/schema';
import type { UnitFormatter } from '../../../shared/utils/unit-formatter.util';
import type { VehicleWithReading } from '../interfaces/vehicle.interface';

/** "2019 Toyota Corolla" */
export function describeModel({ year, make, model }: Vehicle): string {
  return compact([year, make, model]).join(' ');
}

/** "KT19 XRD · 50,012.4 km", or the model when the vehicle has neither a plate nor a reading. */
export function describeVehicle(
  vehicle: VehicleWithReading,
  formatter: UnitFormatter,
): string {
  const reading =
    vehicle.readingKm === null
      ? null
      : formatter.formatOdometer(vehicle.readingKm);
  return (
    compact([vehicle.plate, reading]).join(' · ') || describeModel(vehicle)
  );
}
