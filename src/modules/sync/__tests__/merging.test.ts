/** @jest-environment node */
import {
  TEST_ORIGIN,
  TEST_START_MS,
} from '../../../../test/factories/defaults';
import { buildIncident } from '../../../../test/factories/incident.factory';
import { insertSegment } from '../../../../test/factories/segment.factory';
import { insertTrip } from '../../../../test/factories/trip.factory';
import {
  buildVehicle,
  insertVehicle,
} from '../../../../test/factories/vehicle.factory';
import { createFakeAdapters } from '../../../../test/fakes/adapters.fake';
import {
  readSyncedData,
  setUpSyncTestContext,
  storeTrip,
  type SyncedPhone,
  syncPhones,
  TRIP_FIXES,
} from '../../../../test/support/synced-phone';
import { incidents, trips } from '../../../core/database/schema';
import { createId } from '../../../shared/utils/id.util';

const context = setUpSyncTestContext();

/** Two phones that both have one trip in a vehicle whose odometer started at 50,000 km. */
async function createSyncedPair() {
  const first = await context.createPhone();
  const vehicleId = await first.vehicles.vehicleEditor.addVehicle(
    buildVehicle(),
    50_000,
  );
  const trip = await storeTrip(first, { vehicleId, distanceM: 12_400 });
  await first.sync.syncNow();
  return { first, second: await context.addPhone(first), trip, vehicleId };
}

async function readConvergedData(first: SyncedPhone, second: SyncedPhone) {
  await syncPhones(first, second, first, second, first);
  const data = await readSyncedData(first);
  expect(await readSyncedData(second)).toEqual(data);
  return data;
}

describe('a new phone', () => {
  it('gets the same records, labels and totals as the old one', async () => {
    const { first, trip } = await createSyncedPair();
    await first.locations.labels.saveLocation({
      id: createId(),
      name: 'Home',
      ...TEST_ORIGIN,
    });
    await first.database
      .insert(incidents)
      .values(buildIncident({ tripId: trip.id }));
    await insertSegment(first, { tripId: trip.id, sizeBytes: 1000 });
    await first.sync.syncNow();

    const newPhone = await context.addPhone(first);

    const data = await readSyncedData(newPhone);
    expect(data).toEqual(await readSyncedData(first));
    expect(data.trips).toMatchObject([
      { startLabel: 'Home', distanceM: 12_400 },
    ]);
    expect(
      await newPhone.vehicles.vehicleRepository.listVehicles(),
    ).toMatchObject([{ readingKm: 50_012.4 }]);
  });

  it('pushes nothing back', async () => {
    const { second } = await createSyncedPair();

    expect(await second.sync.listPendingEntities()).toEqual([]);
  });

  it('takes chosen settings and keeps its regional units and its own storage limit', async () => {
    const oldPhone = await context.createPhone();
    oldPhone.preferences.updatePreferences({
      speedCapKmh: 112.654,
      storageLimitMb: 500,
    });
    await oldPhone.sync.syncNow();
    const adapters = createFakeAdapters({ config: context.getServer().config });
    adapters.device.locale = { ...adapters.device.locale, countryCode: 'US' };

    const newPhone = await context.addPhone(oldPhone, adapters);

    expect(newPhone.preferences.getPreferences()).toMatchObject({
      speedCapKmh: 112.654,
      units: 'imperial',
      storageLimitMb: 4000,
    });
  });

  it('finishes a paged pull that a kill interrupted', async () => {
    const { first, second, vehicleId } = await createSyncedPair();
    await first.locations.labels.saveLocation({
      id: createId(),
      name: 'Home',
      ...TEST_ORIGIN,
    });
    await first.sync.syncNow();
    await storeTrip(first, { vehicleId });
    await first.sync.syncNow();
    second.api.http.defaults.params = { pageSize: 1 };
    second.requests = [];
    second.selectFault = () =>
      second.requests.length > 1 ? 'dropRequest' : null;
    await second.sync.syncNow();

    const relaunched = await context.relaunchPhone(second);
    await relaunched.sync.syncNow();

    expect(await readSyncedData(relaunched)).toEqual(
      await readSyncedData(first),
    );
  });
});

describe('concurrent edits', () => {
  it('keeps protection and points when a stale phone edits the note', async () => {
    const { first, second, trip } = await createSyncedPair();
    await first.trips.tripEditor.setTripProtected(trip.id, true);
    await second.trips.tripEditor.saveNote(trip.id, 'Client visit');

    const data = await readConvergedData(first, second);

    expect(data.trips).toMatchObject([
      { protected: true, note: 'Client visit' },
    ]);
    expect(
      await second.trips.remoteTripSource.fetchTrackPoints(trip.id),
    ).toEqual(
      TRIP_FIXES.map(fix => ({ ...fix, lat: expect.closeTo(fix.lat, 6) })),
    );
  });

  it('gives one field to the last edit received', async () => {
    const { first, second, trip } = await createSyncedPair();
    await second.trips.tripEditor.saveNote(trip.id, 'Received last');
    await first.trips.tripEditor.saveNote(trip.id, 'Received first');

    expect((await readConvergedData(first, second)).trips).toMatchObject([
      { note: 'Received last' },
    ]);
  });

  it('rescores a trip in which each phone dismissed a different event', async () => {
    const { first, second, trip } = await createSyncedPair();
    await first.trips.tripEditor.setEventDismissed(
      trip.id,
      trip.events[0].id,
      true,
    );
    await second.trips.tripEditor.setEventDismissed(
      trip.id,
      trip.events[1].id,
      true,
    );

    expect((await readConvergedData(first, second)).trips).toMatchObject([
      { score: 100 },
    ]);
  });

  it('keeps a segment protected while one of its incidents is', async () => {
    const { first, second, trip } = await createSyncedPair();
    const protectedIncident = buildIncident({ tripId: trip.id });
    const otherIncident = buildIncident({ tripId: trip.id, protected: false });
    await first.database
      .insert(incidents)
      .values([protectedIncident, otherIncident]);
    await insertSegment(first, {
      tripId: trip.id,
      sizeBytes: 1000,
      protected: true,
    });
    await syncPhones(first, second);

    await first.trips.tripEditor.setIncidentProtected(
      trip.id,
      protectedIncident.id,
      false,
    );
    await second.trips.tripEditor.setIncidentProtected(
      trip.id,
      otherIncident.id,
      true,
    );

    expect((await readConvergedData(first, second)).segments).toMatchObject([
      { protected: true },
    ]);
  });

  it('adds a late trip to the odometer on both phones', async () => {
    const { first, second, vehicleId } = await createSyncedPair();
    await storeTrip(first, {
      vehicleId,
      distanceM: 1000,
      startedAt: TEST_START_MS + 7_200_000,
    });
    await storeTrip(second, {
      vehicleId,
      distanceM: 2000,
      startedAt: TEST_START_MS + 3_600_000,
    });

    const { entries } = await readConvergedData(first, second);

    expect(entries.map(entry => entry.readingKm)).toEqual([
      50_000, 50_012.4, 50_014.4, 50_015.4,
    ]);
  });
});

describe('deletions', () => {
  it('does not bring a deleted trip back from a second phone', async () => {
    const { first, second, trip } = await createSyncedPair();
    await first.trips.tripEditor.deleteTrip(trip.id);
    await second.trips.tripEditor.saveNote(trip.id, 'Client visit');

    const data = await readConvergedData(first, second);

    expect(data.trips).toEqual([]);
    expect(data.entries).toHaveLength(2);
  });

  it('does not bring a trip back while its deletion is still queued', async () => {
    const { first, second, trip } = await createSyncedPair();
    await second.trips.tripEditor.saveNote(trip.id, 'Client visit');
    await first.trips.tripEditor.deleteTrip(trip.id);
    first.selectFault = request => (request.startsWith('DELETE') ? 503 : null);

    await syncPhones(second, first);

    expect((await readSyncedData(first)).trips).toEqual([]);
  });

  it('deletes the local video of a trip that another phone deleted', async () => {
    const { first, second, trip } = await createSyncedPair();
    await insertSegment(first, { tripId: trip.id, sizeBytes: 1000 });
    await second.trips.tripEditor.deleteTrip(trip.id);

    await syncPhones(second, first);

    expect(first.adapters.fileSystem.listFiles()).toEqual([]);
  });

  it.each(['deletion', 'trip'])(
    'archives a vehicle deleted while another phone drove it, when the %s syncs first',
    async earlierChange => {
      const { first, second } = await createSyncedPair();
      const vehicleId = await first.vehicles.vehicleEditor.addVehicle(
        buildVehicle({ name: 'Van 2' }),
        100,
      );
      await syncPhones(first, second);
      await first.vehicles.vehicleEditor.removeVehicle(vehicleId);
      await storeTrip(second, { vehicleId });
      await syncPhones(earlierChange === 'deletion' ? first : second);

      expect((await readConvergedData(first, second)).trips).toHaveLength(2);
      expect(
        await first.vehicles.vehicleRepository.listVehicles(),
      ).toContainEqual(
        expect.objectContaining({
          name: 'Van 2',
          archived: true,
          readingKm: 108,
        }),
      );
    },
  );

  it("keeps a trip that is being recorded when its vehicle's tombstone arrives", async () => {
    const { first, second } = await createSyncedPair();
    const { id: vehicleId } = await insertVehicle(first.database);
    await syncPhones(first, second);
    await insertTrip(second.database, { vehicleId, state: 'recording' });
    await first.vehicles.vehicleEditor.removeVehicle(vehicleId);
    await syncPhones(first, second);

    await second.database
      .update(trips)
      .set({ state: 'complete', endedAt: TEST_START_MS + 600_000 });

    const data = await readConvergedData(first, second);
    expect(data.trips).toHaveLength(2);
    expect(data.vehicles).toContainEqual(
      expect.objectContaining({ id: vehicleId, archived: true }),
    );
  });
});
