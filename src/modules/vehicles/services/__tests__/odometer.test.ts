import { eq } from 'drizzle-orm';
import fc from 'fast-check';

import { insertTrip } from '../../../../../test/factories/trip.factory';
import { insertVehicle } from '../../../../../test/factories/vehicle.factory';
import { createTestAccount } from '../../../../../test/support/test-account';
import { executeBatch } from '../../../../core/database/database';
import { odometerEntries, trips } from '../../../../core/database/schema';
import { addLocalDays } from '../../../../shared/utils/local-date.util';
import { createUnitFormatter } from '../../../../shared/utils/unit-formatter.util';
import { HISTORY_PAGE_SIZE } from '../../repositories/odometer.repository';
import { createReadingSchema } from '../../schemas/reading.schema';
import { createVehicleServices } from '../../vehicles.services';

const TODAY = '2026-06-10';
const YESTERDAY = '2026-06-09';
const LAST_WEEK = '2026-06-03';

let account;
let services;
let odometer;
let carId;
let vanId;

function toTimestampMs(date, time) {
  return new Date(`${date}T${time}`).getTime();
}

beforeEach(async () => {
  account = await createTestAccount();
  account.adapters.clock.setNowMs(toTimestampMs(TODAY, '12:00'));
  services = createVehicleServices(account);
  odometer = services.odometer;
  carId = (await insertVehicle(account.database)).id;
  vanId = (await insertVehicle(account.database)).id;
});

function saveReading(readingKm, date, overrides = {}) {
  return odometer.saveManualReading({
    vehicleId: carId,
    readingKm,
    date,
    ...overrides,
  });
}

async function assignTrip(trip, vehicleId) {
  await executeBatch(account.database, [
    account.database
      .update(trips)
      .set({ vehicleId })
      .where(eq(trips.id, trip.id)),
    ...(await odometer.buildTripEntryStatements({
      ...trip,
      tripId: trip.id,
      vehicleId,
    })),
  ]);
}

async function finishTrip(distanceM, date, time = '15:00', vehicleId = carId) {
  const trip = await insertTrip(account.database, {
    vehicleId,
    distanceM,
    endedAt: toTimestampMs(date, time),
  });
  await assignTrip(trip, vehicleId);
  return trip;
}

async function listEntries(vehicleId = carId) {
  return (await odometer.listHistoryPage(vehicleId, null)).entries.reverse();
}

async function listReadings(vehicleId = carId) {
  return (await listEntries(vehicleId)).map(entry => entry.readingKm);
}

async function getCurrentReading(vehicleId = carId) {
  const vehicles = await services.vehicleRepository.listVehicles();
  return vehicles.find(({ id }) => id === vehicleId).readingKm;
}

describe('trip entries', () => {
  it('adds the distance of a trip to the previous reading', async () => {
    await saveReading(50_000, TODAY);

    await finishTrip(12_400, TODAY);

    expect(await getCurrentReading()).toBe(50_012.4);
  });

  it('adds no entry while the vehicle has no reading', async () => {
    await finishTrip(12_400, TODAY);

    expect(await account.database.$count(odometerEntries)).toBe(0);
  });

  it('counts a trip once when it is finalised twice', async () => {
    await saveReading(50_000, TODAY);
    const trip = await finishTrip(12_400, TODAY);

    await assignTrip(trip, carId);

    expect(await listReadings()).toEqual([50_000, 50_012.4]);
  });

  it('recomputes later entries when an earlier trip arrives', async () => {
    await saveReading(1_000, LAST_WEEK);
    await finishTrip(10_000, TODAY);

    await finishTrip(5_000, YESTERDAY);

    expect(await listReadings()).toEqual([1_000, 1_005, 1_015]);
  });

  it('keeps the reading when a trip is deleted', async () => {
    await saveReading(1_000, LAST_WEEK);
    await finishTrip(10_000, TODAY);

    await account.database.delete(trips);
    await odometer.recomputeReadings(carId);

    expect(await getCurrentReading()).toBe(1_010);
  });

  it('recomputes both vehicles when a trip is moved', async () => {
    await saveReading(1_000, LAST_WEEK);
    await saveReading(2_000, LAST_WEEK, { vehicleId: vanId });
    const trip = await finishTrip(5_000, YESTERDAY);
    await finishTrip(10_000, TODAY);
    await finishTrip(20_000, TODAY, '16:00', vanId);

    await assignTrip(trip, vanId);

    expect(await listReadings(carId)).toEqual([1_000, 1_010]);
    expect(await listReadings(vanId)).toEqual([2_000, 2_005, 2_025]);
  });

  it('gives no reading to a vehicle that only received a moved trip', async () => {
    await saveReading(1_000, LAST_WEEK);
    const trip = await finishTrip(5_000, YESTERDAY);

    await assignTrip(trip, vanId);

    expect(await getCurrentReading(vanId)).toBeNull();
    expect(await listReadings(vanId)).toEqual([]);
  });
});

describe('manual entries', () => {
  it("orders today's reading between the trips before and after it", async () => {
    await saveReading(1_000, LAST_WEEK);
    await finishTrip(10_000, TODAY, '08:00');

    await saveReading(1_050, TODAY);
    await finishTrip(20_000, TODAY, '17:00');

    expect(await listReadings()).toEqual([1_000, 1_010, 1_050, 1_070]);
  });

  it("orders a past day's reading after that day's trips", async () => {
    await saveReading(1_000, LAST_WEEK);
    await finishTrip(10_000, YESTERDAY, '23:59:30');
    await finishTrip(20_000, TODAY, '00:05');

    await saveReading(1_050, YESTERDAY);

    expect(await listReadings()).toEqual([1_000, 1_010, 1_050, 1_070]);
  });

  it.each([TODAY, YESTERDAY])(
    'orders readings dated %s as they were entered',
    async date => {
      for (const readingKm of [1, 2, 3, 4]) {
        await saveReading(readingKm, date);
      }

      expect(await listReadings()).toEqual([1, 2, 3, 4]);
    },
  );

  it('adds the trips since a backdated first reading', async () => {
    await finishTrip(5_000, LAST_WEEK);
    await finishTrip(10_000, YESTERDAY);

    await saveReading(1_000, LAST_WEEK);

    expect(await listReadings()).toEqual([1_000, 1_010]);
  });

  it('corrects every later total when a mistyped reading is corrected', async () => {
    await saveReading(500_000, TODAY);
    await finishTrip(12_400, TODAY, '13:00');
    await finishTrip(7_600, TODAY, '14:00');
    account.adapters.clock.setNowMs(toTimestampMs(TODAY, '18:00'));
    const [entry] = await listEntries();

    await saveReading(50_000, TODAY, { entryId: entry.id });

    expect(await listReadings()).toEqual([50_000, 50_012.4, 50_020]);
  });

  it('stops a correction at the next manual reading', async () => {
    await saveReading(900, LAST_WEEK);
    await saveReading(1_050, YESTERDAY);
    await finishTrip(10_000, TODAY);
    const [entry] = await listEntries();

    await saveReading(1_000, LAST_WEEK, { entryId: entry.id });

    expect(await listReadings()).toEqual([1_000, 1_050, 1_060]);
  });

  it('counts later trips from the previous reading after a deletion', async () => {
    await saveReading(1_000, LAST_WEEK);
    await saveReading(9_999, YESTERDAY);
    await finishTrip(10_000, TODAY);
    const [, entry] = await listEntries();

    await odometer.deleteManualEntry(entry.id);

    expect(await listReadings()).toEqual([1_000, 1_010]);
  });

  it('has no reading after the only manual entry is deleted', async () => {
    await saveReading(1_000, LAST_WEEK);
    await finishTrip(10_000, TODAY);
    const [entry] = await listEntries();

    await odometer.deleteManualEntry(entry.id);

    expect(await getCurrentReading()).toBeNull();
  });

  it('reads 31,069 miles after saving and after switching units twice', async () => {
    const { preferences } = account;
    const getFormatter = () =>
      createUnitFormatter(preferences.getPreferences().units, 'en-US');
    preferences.updatePreferences({ units: 'imperial' });
    await saveReading(
      createReadingSchema(getFormatter()).parse('31,069'),
      TODAY,
    );

    const displayedReadings = [];
    for (const units of ['imperial', 'metric', 'imperial']) {
      preferences.updatePreferences({ units });
      displayedReadings.push(
        getFormatter().formatOdometer(await getCurrentReading()),
      );
    }

    expect(displayedReadings).toEqual([
      '31,069 mi',
      '50,000.7 km',
      '31,069 mi',
    ]);
  });
});

describe('findReadingConflict', () => {
  const findConflict = (readingKm, date, entryId = undefined) =>
    odometer.findReadingConflict({
      vehicleId: carId,
      readingKm,
      date,
      entryId,
    });

  beforeEach(async () => {
    await saveReading(1_000, YESTERDAY);
    await finishTrip(12_440, TODAY, '08:00');
  });

  it('reports a reading lower than the last one', async () => {
    expect(await findConflict(1_012, TODAY)).toMatchObject({
      kind: 'lower',
      entry: { readingKm: 1_012.44 },
    });
  });

  it('accepts the last reading as it is displayed', async () => {
    expect(await findConflict(1_012.4, TODAY)).toBeNull();
  });

  it('accepts a lower reading with an earlier date', async () => {
    expect(await findConflict(900, LAST_WEEK)).toBeNull();
  });

  it('reports a backdated reading higher than a later manual one', async () => {
    expect(await findConflict(1_100, LAST_WEEK)).toMatchObject({
      kind: 'higher',
    });
  });

  it('does not compare a correction with the entry that it replaces', async () => {
    const [entry] = await listEntries();

    expect(await findConflict(100, YESTERDAY, entry.id)).toBeNull();
  });
});

it('lists each entry once across pages, also with equal timestamps', async () => {
  await saveReading(0, LAST_WEEK);
  for (let index = 0; index <= HISTORY_PAGE_SIZE; index++) {
    await finishTrip(1_000, YESTERDAY);
  }

  const firstPage = await odometer.listHistoryPage(carId, null);
  const lastPage = await odometer.listHistoryPage(carId, firstPage.nextCursor);

  expect(firstPage.entries.at(-1).readingKm).toBe(2);
  expect(lastPage).toMatchObject({
    entries: [{ readingKm: 1 }, { readingKm: 0 }],
    nextCursor: null,
  });
});

it('reads the latest manual reading plus later trips, in any order of arrival', async () => {
  const change = fc.record({
    isManual: fc.boolean(),
    dayOffset: fc.integer({ min: -30, max: -1 }),
    valueKm: fc.nat(500),
  });
  const changeLists = fc.uniqueArray(change, {
    selector: ({ dayOffset }) => dayOffset,
    maxLength: 8,
  });

  await fc.assert(
    fc.asyncProperty(changeLists, async changes => {
      carId = (await insertVehicle(account.database)).id;
      for (const { isManual, dayOffset, valueKm } of changes) {
        const date = addLocalDays(TODAY, dayOffset);
        await (isManual
          ? saveReading(valueKm, date)
          : finishTrip(valueKm * 1_000, date));
      }

      let expectedKm = null;
      for (const { isManual, valueKm } of changes.toSorted(
        (left, right) => left.dayOffset - right.dayOffset,
      )) {
        if (isManual) {
          expectedKm = valueKm;
        } else if (expectedKm !== null) {
          expectedKm += valueKm;
        }
      }
      expect(await getCurrentReading()).toBe(expectedKm);
    }),
    { seed: 1, numRuns: 30 },
  );
});
