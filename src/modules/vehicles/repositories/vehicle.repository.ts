import { and, desc, eq, exists, getTableColumns, sql } from 'drizzle-orm';

import type { Database, WriteStatement } from '../../../core/database/database';
import {
  odometerEntries,
  type Vehicle,
  vehicles,
} from '../../../core/database/schema';
import type { VehicleWithReading } from '../interfaces/vehicle.interface';

export interface VehicleRepository {
  /** Oldest first, archived vehicles included. */
  listVehicles(): Promise<VehicleWithReading[]>;
  buildInsert(vehicle: Vehicle): WriteStatement;
  updateVehicle(vehicleId: string, changes: Partial<Vehicle>): Promise<void>;
  deleteVehicle(vehicleId: string): Promise<void>;
}

export function createVehicleRepository(database: Database): VehicleRepository {
  return {
    async listVehicles() {
      const isOwnEntry = eq(odometerEntries.vehicleId, vehicles.id);
      const hasManualEntry = exists(
        database
          .select()
          .from(odometerEntries)
          .where(and(isOwnEntry, eq(odometerEntries.source, 'manual'))),
      );
      const latestReadingKm = database
        .select({ readingKm: odometerEntries.readingKm })
        .from(odometerEntries)
        .where(isOwnEntry)
        .orderBy(desc(odometerEntries.recordedAt), desc(odometerEntries.id))
        .limit(1);
      return database
        .select({
          ...getTableColumns(vehicles),
          readingKm: sql<
            number | null
          >`case when ${hasManualEntry} then ${latestReadingKm} end`,
        })
        .from(vehicles)
        .orderBy(vehicles.createdAt, vehicles.id);
    },

    buildInsert: vehicle => database.insert(vehicles).values(vehicle),

    async updateVehicle(vehicleId, changes) {
      await database
        .update(vehicles)
        .set(changes)
        .where(eq(vehicles.id, vehicleId));
    },

    async deleteVehicle(vehicleId) {
      await database.delete(vehicles).where(eq(vehicles.id, vehicleId));
    },
  };
}
