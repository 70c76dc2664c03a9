import type { Database } from '../../core/database/database';
import type { Adapters } from '../../core/interfaces/adapters.interface';
import {
  createVehicleRepository,
  type VehicleRepository,
} from './repositories/vehicle.repository';
import {
  createVehicleStatsRepository,
  type VehicleStatsRepository,
} from './repositories/vehicle-stats.repository';
import {
  createOdometerService,
  type OdometerService,
} from './services/odometer.service';
import {
  createVehicleEditor,
  type VehicleEditor,
} from './services/vehicle-editor.service';

export interface VehicleServices {
  vehicleRepository: VehicleRepository;
  statsRepository: VehicleStatsRepository;
  odometer: OdometerService;
  vehicleEditor: VehicleEditor;
}

interface VehicleDependencies {
  database: Database;
  adapters: Pick<Adapters, 'clock'>;
}

export function createVehicleServices({
  database,
  adapters: { clock },
}: VehicleDependencies): VehicleServices {
  const services = {
    vehicleRepository: createVehicleRepository(database),
    statsRepository: createVehicleStatsRepository(database),
    odometer: createOdometerService(database, clock),
  };
  return {
    ...services,
    vehicleEditor: createVehicleEditor({ ...services, database, clock }),
  };
}
