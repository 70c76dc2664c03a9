import { insertTrip } from '../../../../../test/factories/trip.factory';
import { insertVehicle } from '../../../../../test/factories/vehicle.factory';
import { createTestAccount } from '../../../../../test/support/test-account';
import { createVehicleStatsRepository } from '../vehicle-stats.repository';

const VEHICLE_ID = 'vehicle';

async function createRepositoryWithTrips(trips) {
  const { database } = await createTestAccount();
  await insertVehicle(database, { id: VEHICLE_ID });
  for (const trip of trips) {
    await insertTrip(database, { vehicleId: VEHICLE_ID, ...trip });
  }
  return createVehicleStatsRepository(database);
}

describe('vehicle stats', () => {
  it('weights the average score by distance', async () => {
    const repository = await createRepositoryWithTrips([
      { distanceM: 30_000, score: 100 },
      { distanceM: 10_000, score: 60 },
    ]);

    expect((await repository.getStats(VEHICLE_ID)).averageScore).toBe(90);
  });

  it('counts an unscored trip in the totals only', async () => {
    const repository = await createRepositoryWithTrips([
      { distanceM: 300, score: 80 },
      { distanceM: 100, score: null },
    ]);

    expect(await repository.getStats(VEHICLE_ID)).toEqual({
      tripCount: 2,
      distanceM: 400,
      averageScore: 80,
    });
  });

  it('excludes unfinished trips and the trips of other vehicles', async () => {
    const repository = await createRepositoryWithTrips([
      { state: 'recording' },
      { vehicleId: undefined },
    ]);

    expect(await repository.getStats(VEHICLE_ID)).toEqual({
      tripCount: 0,
      distanceM: 0,
      averageScore: null,
    });
  });

  it('sums distance by the month in which each trip started', async () => {
    const repository = await createRepositoryWithTrips([
      { startDate: '2027-01-01', distanceM: 4_000 },
      { startDate: '2026-12-31', distanceM: 1_000 },
      { startDate: '2026-12-01', distanceM: 2_000 },
    ]);

    expect(await repository.listMonthlyDistances(VEHICLE_ID)).toEqual([
      { month: '2026-12', distanceM: 3_000 },
      { month: '2027-01', distanceM: 4_000 },
    ]);
  });
});
