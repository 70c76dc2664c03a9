import { type Database, executeBatch } from '../../../core/database/database';
import type { Clock } from '../../../core/interfaces/clock.interface';
import { createId } from '../../../shared/utils/id.util';
import { toLocalDate } from '../../../shared/utils/local-date.util';
import type {
  VehicleDetails,
  VehicleRemoval,
} from '../interfaces/vehicle.interface';
import type { VehicleRepository } from '../repositories/vehicle.repository';
import type { VehicleStatsRepository } from '../repositories/vehicle-stats.repository';
import type { OdometerService } from './odometer.service';

export interface VehicleEditor {
  /** Returns the new vehicle's id. */
  addVehicle(
    details: VehicleDetails,
    readingKm: number | null,
  ): Promise<string>;
  updateVehicle(
    vehicleId: string,
    changes: Partial<VehicleDetails>,
  ): Promise<void>;
  /** Returns what `removeVehicle` would do now. */
  planRemoval(vehicleId: string): Promise<VehicleRemoval>;
  removeVehicle(vehicleId: string): Promise<VehicleRemoval>;
  restoreVehicle(vehicleId: string): Promise<void>;
}

interface VehicleEditorDependencies {
  database: Database;
  clock: Clock;
  vehicleRepository: VehicleRepository;
  statsRepository: VehicleStatsRepository;
  odometer: OdometerService;
}

export function createVehicleEditor({
  database,
  clock,
  vehicleRepository,
  statsRepository,
  odometer,
}: VehicleEditorDependencies): VehicleEditor {
  async function planRemoval(vehicleId: string): Promise<VehicleRemoval> {
    if ((await statsRepository.countUnfinishedTrips(vehicleId)) > 0) {
      return 'blocked';
    }
    const { tripCount } = await statsRepository.getStats(vehicleId);
    return tripCount > 0 ? 'archive' : 'delete';
  }

  return {
    planRemoval,

    async addVehicle(details, readingKm) {
      const vehicleId = createId();
      const createdAt = clock.getNowMs();
      const readingStatements =
        readingKm === null
          ? []
          : await odometer.buildManualEntryStatements({
              vehicleId,
              readingKm,
              date: toLocalDate(createdAt),
            });
      await executeBatch(database, [
        vehicleRepository.buildInsert({
          ...details,
          id: vehicleId,
          archived: false,
          createdAt,
        }),
        ...readingStatements,
      ]);
      return vehicleId;
    },

    async updateVehicle(vehicleId, changes) {
      if (Object.keys(changes).length > 0) {
        await vehicleRepository.updateVehicle(vehicleId, changes);
      }
    },

    async removeVehicle(vehicleId) {
      const removal = await planRemoval(vehicleId);
      if (removal === 'archive') {
        await vehicleRepository.updateVehicle(vehicleId, { archived: true });
      } else if (removal === 'delete') {
        await vehicleRepository.deleteVehicle(vehicleId);
      }
      return removal;
    },

    restoreVehicle: vehicleId =>
      vehicleRepository.updateVehicle(vehicleId, { archived: false }),
  };
}
