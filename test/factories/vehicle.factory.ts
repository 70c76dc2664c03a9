import type { Database } from '../../src/core/database/database';
import { type Vehicle, vehicles } from '../../src/core/database/schema';
import { createId } from '../../src/shared/utils/id.util';
import { TEST_START_MS } from './defaults';

export function buildVehicle(overrides: Partial<Vehicle> = {}): Vehicle {
  return {
    id: createId(),
    name: 'Blue Corolla',
    make: 'Toyota',
    model: 'Corolla',
    year: 2019,
    plate: null,
    fuelType: 'petrol',
    archived: false,
    createdAt: TEST_START_MS,
    ...overrides,
  };
}

export async function insertVehicle(
  database: Database,
  overrides: Partial<Vehicle> = {},
): Promise<Vehicle> {
  const vehicle = buildVehicle(overrides);
  await database.insert(vehicles).values(vehicle);
  return vehicle;
}
