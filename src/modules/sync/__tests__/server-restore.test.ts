/** @jest-environment node */
import { eq } from 'drizzle-orm';

import { insertSegment } from '../../../../test/factories/segment.factory';
import { buildVehicle } from '../../../../test/factories/vehicle.factory';
import {
  readSyncedData,
  setUpSyncTestContext,
  storeTrip,
  type SyncedPhone,
  syncPhones,
  TRIP_FIXES,
} from '../../../../test/support/synced-phone';
import { odometerEntries } from '../../../core/database/schema';

const context = setUpSyncTestContext();
let phone: SyncedPhone;
let vehicleId: string;
let tripId: string;
let restoreServer: () => Promise<void>;

beforeEach(async () => {
  phone = await context.createPhone();
  vehicleId = await phone.vehicles.vehicleEditor.addVehicle(
    buildVehicle(),
    50_000,
  );
  tripId = (await storeTrip(phone, { vehicleId })).id;
  await insertSegment(phone, { tripId, sizeBytes: 1000 });
  await phone.sync.syncNow();
  restoreServer = await context.getServer().backUpDatabase();
});

it('gives a new phone the trips, edits and video that were synced after the backup', async () => {
  await storeTrip(phone, { vehicleId });
  await phone.trips.tripEditor.setTripProtected(tripId, true);
  await phone.vehicles.vehicleEditor.updateVehicle(vehicleId, {
    name: 'Van 2',
  });
  phone.preferences.updatePreferences({ isBackupEnabled: true });
  await phone.sync.syncNow();
  await phone.sync.backUpSegments();
  await phone.sync.syncNow();
  const expectedData = await readSyncedData(phone);
  await restoreServer();

  await syncPhones(phone, phone);
  await phone.sync.backUpSegments();

  expect(expectedData.segments).toMatchObject([{ state: 'uploaded' }]);
  expect(await readSyncedData(await context.addPhone(phone))).toEqual(
    expectedData,
  );
});

it('uploads neither unchanged records nor derived readings', async () => {
  const [manualEntry] = (await readSyncedData(phone)).entries;
  await phone.database
    .update(odometerEntries)
    .set({ readingKm: 60_000 })
    .where(eq(odometerEntries.id, manualEntry.id));
  await phone.vehicles.odometer.recomputeReadings(vehicleId);
  await phone.sync.syncNow();
  await restoreServer();
  phone.requests = [];

  await syncPhones(phone, phone, phone);

  expect(phone.requests.filter(request => !request.startsWith('GET'))).toEqual([
    `PUT /odometer-entries/${manualEntry.id}`,
  ]);
});

it('uploads the points of a trip that a phone without them restored first', async () => {
  const lostTrip = await storeTrip(phone, { vehicleId });
  await phone.sync.syncNow();
  const secondPhone = await context.addPhone(phone);
  await restoreServer();

  await syncPhones(secondPhone, secondPhone, phone, phone);

  expect(
    await secondPhone.trips.remoteTripSource.fetchTrackPoints(lostTrip.id),
  ).toHaveLength(TRIP_FIXES.length);
});

it("keeps lost protection beside another phone's edit after the restore", async () => {
  const secondPhone = await context.addPhone(phone);
  await phone.trips.tripEditor.setTripProtected(tripId, true);
  await phone.trips.tripEditor.saveNote(tripId, 'Before the restore');
  await phone.sync.syncNow();
  await restoreServer();
  await secondPhone.trips.tripEditor.saveNote(tripId, 'After the restore');

  await syncPhones(secondPhone, phone, phone, secondPhone);

  expect((await readSyncedData(secondPhone)).trips).toMatchObject([
    { protected: true, note: 'After the restore' },
  ]);
});

it('pulls a trip whose deletion the restore undid', async () => {
  await phone.trips.tripEditor.deleteTrip(tripId);
  await phone.sync.syncNow();
  await restoreServer();

  await phone.sync.syncNow();

  expect((await readSyncedData(phone)).trips).toMatchObject([{ id: tripId }]);
});
