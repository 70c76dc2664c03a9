/** @jest-environment node */
import { range } from 'es-toolkit/math';
import fc from 'fast-check';

import {
  TEST_ORIGIN,
  TEST_START_MS,
} from '../../../../test/factories/defaults';
import { buildVehicle } from '../../../../test/factories/vehicle.factory';
import {
  readSyncedData,
  type RequestFault,
  setUpSyncTestContext,
  storeTrip,
  type SyncedPhone,
  TRIP_FIXES,
} from '../../../../test/support/synced-phone';
import { createId } from '../../../shared/utils/id.util';
import { toLocalDate } from '../../../shared/utils/local-date.util';
import { calculateScore } from '../../scoring';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 1);
const STEP_COUNT = 150;
const HOUR_MS = 3_600_000;

interface StepContext {
  phone: SyncedPhone;
  data: Awaited<ReturnType<typeof readSyncedData>>;
  nowMs: number;
  /** The step's random number. */
  value: number;
  /** Returns one of `items`, or none if it is empty. */
  pickItem<Item>(items: Item[]): Item[];
  /** What must hold at the end: whether each trip that nobody deleted is protected. */
  expectedProtection: Map<string, boolean>;
}

const EDITS: Record<string, (step: StepContext) => Promise<unknown>[]> = {
  addVehicle: ({ phone, value }) => [
    phone.vehicles.vehicleEditor.addVehicle(
      buildVehicle(),
      value % 2 ? value : null,
    ),
  ],
  editVehicle: ({ phone, data, pickItem, value }) =>
    pickItem(data.vehicles).map(({ id }) =>
      phone.vehicles.vehicleEditor.updateVehicle(id, {
        [value % 3 ? 'name' : 'plate']: `Van ${value}`,
      }),
    ),
  removeVehicle: ({ phone, data, pickItem }) =>
    pickItem(data.vehicles).map(({ id }) =>
      phone.vehicles.vehicleEditor.removeVehicle(id),
    ),
  addReading: ({ phone, data, pickItem, nowMs, value }) =>
    pickItem(data.vehicles).map(({ id }) =>
      phone.vehicles.odometer.saveManualReading({
        vehicleId: id,
        readingKm: value,
        date: toLocalDate(nowMs - (value % 48) * HOUR_MS),
      }),
    ),
  deleteReading: ({ phone, data, pickItem }) =>
    pickItem(data.entries).map(({ id }) =>
      phone.vehicles.odometer.deleteManualEntry(id),
    ),
  recordTrip: ({ phone, data, pickItem, nowMs, value, expectedProtection }) =>
    pickItem(data.vehicles).map(async ({ id }) => {
      const trip = await storeTrip(phone, {
        vehicleId: id,
        startedAt: nowMs,
        distanceM: 1000 + value,
      });
      expectedProtection.set(trip.id, false);
    }),
  editNote: ({ phone, data, pickItem, value }) =>
    pickItem(data.trips).map(({ id }) =>
      phone.trips.tripEditor.saveNote(id, `Note ${value}`),
    ),
  protectTrip: ({ phone, data, pickItem, expectedProtection }) =>
    pickItem(data.trips).map(({ id }) => {
      if (expectedProtection.has(id)) {
        expectedProtection.set(id, true);
      }
      return phone.trips.tripEditor.setTripProtected(id, true);
    }),
  toggleEvent: ({ phone, data, pickItem }) =>
    pickItem(
      data.trips.flatMap(trip =>
        data.events.filter(event => event.tripId === trip.id),
      ),
    ).map(({ tripId, id, dismissed }) =>
      phone.trips.tripEditor.setEventDismissed(tripId, id, !dismissed),
    ),
  moveTrip: ({ phone, data, pickItem }) =>
    pickItem(data.trips).map(({ id }) =>
      phone.trips.tripEditor.moveTrip(id, pickItem(data.vehicles)[0].id),
    ),
  deleteTrip: ({ phone, data, pickItem, expectedProtection }) =>
    pickItem(data.trips).map(({ id }) => {
      expectedProtection.delete(id);
      return phone.trips.tripEditor.deleteTrip(id);
    }),
  saveLocation: ({ phone, data, pickItem, value }) =>
    pickItem([
      ...data.locations,
      { ...TEST_ORIGIN, id: createId(), lat: TEST_ORIGIN.lat + value * 1e-8 },
    ]).map(location =>
      phone.locations.labels.saveLocation({
        ...location,
        name: `Depot ${value}`,
      }),
    ),
  removeLocation: ({ phone, data, pickItem }) =>
    pickItem(data.locations).map(location =>
      phone.locations.labels.removeLocation(location),
    ),
  setSpeedCap: ({ phone, value }) => {
    phone.preferences.updatePreferences({ speedCapKmh: 30 + (value % 100) });
    return [];
  },
};

const stepArbitrary = fc.record({
  phoneIndex: fc.constantFrom(0, 1),
  editName: fc.constantFrom('recordTrip', 'recordTrip', ...Object.keys(EDITS)),
  value: fc.nat(99_999),
  isSynced: fc.constantFrom(true, false, false),
  faults: fc.array(
    fc.constantFrom<RequestFault>(
      null,
      null,
      null,
      null,
      'dropRequest',
      'dropResponse',
      500,
    ),
    { maxLength: 12 },
  ),
});

const context = setUpSyncTestContext();

/** The phone is offline otherwise, so that its backoff timer cannot change the order of events. */
async function syncWithFaults(phone: SyncedPhone, faults: RequestFault[]) {
  phone.selectFault = () => faults.shift() ?? null;
  phone.adapters.network.connectionType.setValue('wifi');
  await phone.sync.syncNow();
  phone.adapters.network.connectionType.setValue('offline');
}

/** A trip entry before its vehicle's first manual entry has no reading, so readings are compared as shown. */
async function readVisibleData(phone: SyncedPhone) {
  const data = await readSyncedData(phone);
  return {
    ...data,
    entries: data.entries.map(entry => ({ ...entry, readingKm: null })),
    odometerPages: await Promise.all(
      data.vehicles.map(({ id }) =>
        phone.vehicles.odometer.listHistoryPage(id, null),
      ),
    ),
    speedCapKmh: phone.preferences.getPreferences().speedCapKmh,
    pendingEntities: await phone.sync.listPendingEntities(),
  };
}

it.each(range(SEED_COUNT))(
  'converges and loses nothing after random edits and dropped requests (seed %i)',
  async seed => {
    const first = await context.createPhone();
    const phones = [first, await context.addPhone(first)];
    const expectedProtection = new Map<string, boolean>();
    const steps = fc.sample(stepArbitrary, {
      seed,
      numRuns: STEP_COUNT,
      unbiased: true,
    });

    for (const [index, step] of steps.entries()) {
      const { value } = step;
      const phone = phones[step.phoneIndex];
      const nowMs = TEST_START_MS + index * HOUR_MS;
      phone.adapters.clock.setNowMs(nowMs);
      const pickItem = <Item>(items: Item[]) =>
        items.filter((_item, itemIndex) => itemIndex === value % items.length);
      const data = await readSyncedData(phone);
      await Promise.all(
        EDITS[step.editName]({
          phone,
          data,
          nowMs,
          value,
          pickItem,
          expectedProtection,
        }),
      );
      if (step.isSynced) {
        await syncWithFaults(phone, step.faults);
      }
    }
    for (const phone of [...phones, ...phones, ...phones]) {
      await syncWithFaults(phone, []);
    }

    const newPhone = await context.addPhone(first);
    const result = await readVisibleData(newPhone);
    expect(await readVisibleData(phones[0])).toEqual(result);
    expect(await readVisibleData(phones[1])).toEqual(result);
    expect(result.pendingEntities).toEqual([]);
    expect(
      new Map(result.trips.map(trip => [trip.id, trip.protected])),
    ).toEqual(expectedProtection);
    for (const trip of result.trips) {
      const events = result.events.filter(
        event => event.tripId === trip.id && !event.dismissed,
      );
      expect(trip.score).toBe(calculateScore({ ...trip, events }));
      expect(
        await newPhone.trips.remoteTripSource.fetchTrackPoints(trip.id),
      ).toHaveLength(TRIP_FIXES.length);
    }
  },
  120_000,
);
