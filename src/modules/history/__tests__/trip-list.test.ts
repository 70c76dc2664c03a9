import { buildIncident } from '../../../../test/factories/incident.factory';
import { insertTrip } from '../../../../test/factories/trip.factory';
import { incidents } from '../../../core/database/schema';
import { describeDateRange, listDatePresets } from '../utils/date-range.util';
import { createHistoryFixture } from './history-fixture';

it('pages through every trip once, newest first', async () => {
  const startTimes = Array.from(
    { length: 65 },
    (_, index) => Math.floor(index / 4) * 36_000_000,
  );
  const { history } = await createHistoryFixture(
    startTimes.map(startedAt => ({ startedAt })),
  );

  const listedTrips = [];
  let cursor = null;
  do {
    const page = await history.readTripPage({}, cursor);
    listedTrips.push(...page.trips);
    cursor = page.nextCursor;
  } while (cursor);

  expect(listedTrips.map(({ startedAt }) => startedAt)).toEqual(
    startTimes.reverse(),
  );
  expect(new Set(listedTrips.map(({ id }) => id)).size).toBe(65);
});

it('includes the first and the last day of a date range', async () => {
  const { findTripIds } = await createHistoryFixture([
    { id: 'before', startedAt: new Date(2026, 4, 31, 23, 59).getTime() },
    { id: 'first', startedAt: new Date(2026, 5, 1, 0, 0).getTime() },
    { id: 'last', startedAt: new Date(2026, 5, 30, 23, 59).getTime() },
    { id: 'after', startedAt: new Date(2026, 6, 1, 0, 0).getTime() },
  ]);

  expect(
    await findTripIds({ fromDate: '2026-06-01', toDate: '2026-06-30' }),
  ).toEqual(['first', 'last']);
});

it('filters by vehicle', async () => {
  const { findTripIds, database } = await createHistoryFixture([{}, {}]);
  const { id, vehicleId } = await insertTrip(database);

  expect(await findTripIds({ vehicleId })).toEqual([id]);
});

it('lists a trip with a protected incident as protected', async () => {
  const { history, database } = await createHistoryFixture([
    { id: 'impact' },
    { id: 'unprotected' },
  ]);
  await database.insert(incidents).values([
    buildIncident({ tripId: 'impact', source: 'impact' }),
    buildIncident({
      tripId: 'unprotected',
      source: 'manual',
      protected: false,
    }),
  ]);

  const page = await history.readTripPage({ isProtected: true }, null);

  expect(page.trips).toMatchObject([
    { id: 'impact', hasImpact: true, hasSavedClip: false, hasProtection: true },
  ]);
});

it('does not count the trip that is being recorded', async () => {
  const { history } = await createHistoryFixture([
    { state: 'recording' },
    { state: 'interrupted' },
    {},
  ]);

  expect(await history.countTrips({})).toBe(2);
});

it('gives December as last month in January', () => {
  const preset = listDatePresets('2027-01-08').find(
    ({ label }) => label === 'Last month',
  );

  expect(preset.range).toEqual({
    fromDate: '2026-12-01',
    toDate: '2026-12-31',
  });
});

it('totals the finished trips of a date range', async () => {
  const startedAt = new Date(2026, 5, 15).getTime();
  const { history } = await createHistoryFixture([
    { startedAt, distanceM: 12_400 },
    { startedAt, distanceM: 100, score: null },
    { startedAt, distanceM: 5_000, state: 'recording' },
    { startedAt: new Date(2026, 6, 1).getTime(), distanceM: 7_000 },
  ]);

  expect(
    await history.calculateTotals({
      fromDate: '2026-06-01',
      toDate: '2026-06-30',
    }),
  ).toEqual({ tripCount: 2, distanceM: 12_500 });
});

it('describes a range that covers one whole month by its name', () => {
  const range = { fromDate: '2026-12-01', toDate: '2026-12-31' };

  expect(describeDateRange(range, '2027-01-08')).toBe('Dec 2026');
});

it('totals each vehicle, the longest distance first', async () => {
  const { history, database, vehicle } = await createHistoryFixture([
    { distanceM: 12_400 },
    { distanceM: 100, score: null },
  ]);
  const { vehicleId } = await insertTrip(database, { distanceM: 30_000 });

  expect(await history.listVehicleTotals({})).toMatchObject([
    { vehicleId, tripCount: 1, distanceM: 30_000 },
    { vehicleId: vehicle.id, tripCount: 2, distanceM: 12_500 },
  ]);
});
