import type { Database } from '../../src/core/database/database';
import { type Trip, trips } from '../../src/core/database/schema';
import { createId } from '../../src/shared/utils/id.util';
import {
  getUtcOffsetMin,
  toLocalDate,
} from '../../src/shared/utils/local-date.util';
import { TEST_ORIGIN, TEST_START_MS } from './defaults';
import { insertVehicle } from './vehicle.factory';

/** A complete trip. Its day, end and average speed follow `startedAt`, `durationS` and `distanceM`. */
export function buildTrip(overrides: Partial<Trip> = {}): Trip {
  const {
    startedAt = TEST_START_MS,
    durationS = 600,
    distanceM = 8000,
    state = 'complete',
  } = overrides;
  const isFinished = state === 'complete' || state === 'interrupted';

  return {
    id: createId(),
    vehicleId: createId(),
    state,
    startedAt,
    endedAt: isFinished ? startedAt + durationS * 1000 : null,
    startDate: toLocalDate(startedAt),
    utcOffsetMin: getUtcOffsetMin(startedAt),
    timeZone: 'UTC',
    startLat: TEST_ORIGIN.lat,
    startLng: TEST_ORIGIN.lng,
    endLat: TEST_ORIGIN.lat + 0.05,
    endLng: TEST_ORIGIN.lng + 0.05,
    startLabel: null,
    endLabel: null,
    distanceM,
    durationS,
    maxSpeedKmh: 80,
    avgSpeedKmh: durationS > 0 ? (distanceM / durationS) * 3.6 : 0,
    score: isFinished ? 100 : null,
    sensitivity: 'normal',
    speedCapKmh: null,
    note: '',
    protected: false,
    missingVideoReason: null,
    thumbnailRoute: [],
    updatedAt: startedAt,
    ...overrides,
  };
}

/** Also inserts a vehicle, unless `overrides` has a `vehicleId`. */
export async function insertTrip(
  database: Database,
  overrides: Partial<Trip> = {},
): Promise<Trip> {
  const vehicleId = overrides.vehicleId ?? (await insertVehicle(database)).id;
  const trip = buildTrip({ ...overrides, vehicleId });
  await database.insert(trips).values(trip);
  return trip;
}
