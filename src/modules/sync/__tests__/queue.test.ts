/** @jest-environment node */
import { waitFor } from '@testing-library/react-native';

import { TEST_START_MS } from '../../../../test/factories/defaults';
import { generateFixes } from '../../../../test/factories/fix.factory';
import { buildIncident } from '../../../../test/factories/incident.factory';
import { insertVehicle } from '../../../../test/factories/vehicle.factory';
import { playFixes } from '../../../../test/support/play-fixes';
import {
  PHONE_PASSWORD,
  setUpSyncTestContext,
  storeTrip,
  type SyncedPhone,
  syncPhones,
} from '../../../../test/support/synced-phone';
import type { ApiSchemas } from '../../../core/api/api-schemas';
import { incidents, pendingChanges } from '../../../core/database/schema';

const TRIP_UPLOAD = 'POST /sync/trips';
const PULL = 'GET /sync/changes';

const context = setUpSyncTestContext();
let phone: SyncedPhone;

beforeEach(async () => {
  phone = await context.createPhone();
});

async function listServerTrips() {
  const { data } = await phone.api.http.get<ApiSchemas['TripPage']>('/trips');
  return data.trips;
}

function waitForServerTrip() {
  return waitFor(async () => expect(await listServerTrips()).toHaveLength(1), {
    timeout: 15_000,
  });
}

function listFailures() {
  return Object.values(phone.store.getState().syncQueue.failuresByKey);
}

function countRequests(expectedRequest: string) {
  return phone.requests.filter(request => request === expectedRequest).length;
}

async function syncWithTripFault(fault: 'dropResponse' | number) {
  phone.selectFault = request => (request === TRIP_UPLOAD ? fault : null);
  await phone.sync.syncNow();
  phone.selectFault = () => null;
}

describe('a lost response', () => {
  it('makes no duplicate when the request is repeated', async () => {
    await storeTrip(phone);
    await syncWithTripFault('dropResponse');

    await phone.sync.syncNow();

    expect(countRequests(TRIP_UPLOAD)).toBe(2);
    expect(await listServerTrips()).toMatchObject([{ events: [{}, {}] }]);
    expect(await phone.sync.listPendingEntities()).toEqual([]);
  });

  it("does not let the repeated creation clear another phone's protection", async () => {
    const trip = await storeTrip(phone);
    phone.selectFault = request =>
      request.startsWith('PUT') ? null : 'dropResponse';
    await phone.sync.syncNow();
    const secondPhone = await context.addPhone(phone);
    await secondPhone.trips.tripEditor.setTripProtected(trip.id, true);
    await phone.trips.tripEditor.saveNote(trip.id, 'Client visit');
    phone.selectFault = () => null;

    await syncPhones(secondPhone, phone);

    expect(await listServerTrips()).toMatchObject([
      { protected: true, note: 'Client visit' },
    ]);
  });
});

it.each([TRIP_UPLOAD, PULL])(
  'keeps an edit made while %s is in flight',
  async requestInFlight => {
    const trip = await storeTrip(phone);
    phone.selectFault = async request => {
      if (request === requestInFlight) {
        await phone.trips.tripEditor.saveNote(trip.id, 'Typed meanwhile');
      }
      return null;
    };
    await phone.sync.syncNow();
    phone.selectFault = () => null;

    await phone.sync.syncNow();

    expect(await listServerTrips()).toMatchObject([
      { note: 'Typed meanwhile' },
    ]);
  },
);

it('syncs an impact whose sensor timestamp has a fraction', async () => {
  const { id: tripId } = await storeTrip(phone);
  await phone.database
    .insert(incidents)
    .values(buildIncident({ tripId, timestampMs: TEST_START_MS + 0.25 }));

  await phone.sync.syncNow();

  expect(await listServerTrips()).toMatchObject([
    { incidents: [{ timestampMs: TEST_START_MS }] },
  ]);
});

describe('failures', () => {
  it.each([408, 429, 500, 503])(
    'keeps an item queued after status %i',
    async status => {
      await storeTrip(phone);
      await syncWithTripFault(status);
      expect(listFailures()).toMatchObject([
        { attemptCount: 1, rejectedVersion: null },
      ]);

      await phone.sync.syncNow();

      expect(await listServerTrips()).toHaveLength(1);
      expect(listFailures()).toEqual([]);
    },
  );

  it('syncs the other items past a rejected one, and gives the reason', async () => {
    await storeTrip(phone, { note: 'x'.repeat(501) });
    const validTrip = await storeTrip(phone);

    await phone.sync.syncNow();

    expect(await listServerTrips()).toMatchObject([{ id: validTrip.id }]);
    expect(listFailures()).toMatchObject([
      { reason: "Some of the details aren't valid. Check the note." },
    ]);
  });

  it('reaches the other items past several that always time out', async () => {
    for (const note of ['slow', 'slow', 'slow', 'slow', 'quick']) {
      await storeTrip(phone, { note });
    }
    phone.selectFault = (_request, body) =>
      body.includes('slow') ? 'dropRequest' : null;

    await syncPhones(phone, phone);

    expect(await listServerTrips()).toMatchObject([{ note: 'quick' }]);
  });

  it('sends a rejected item again only on Retry, even after a relaunch', async () => {
    const trip = await storeTrip(phone);
    await syncWithTripFault(400);
    phone = await context.relaunchPhone(phone);
    await phone.sync.syncNow();
    expect(countRequests(TRIP_UPLOAD)).toBe(0);

    await phone.sync.retryItems([`trip:${trip.id}`]);

    expect(await listServerTrips()).toHaveLength(1);
  });

  it('holds a trip until its rejected vehicle has been corrected', async () => {
    const { id: vehicleId } = await insertVehicle(phone.database, {
      year: 2999,
    });
    await storeTrip(phone, { vehicleId });
    await phone.sync.syncNow();
    expect(countRequests(TRIP_UPLOAD)).toBe(0);

    await phone.vehicles.vehicleEditor.updateVehicle(vehicleId, { year: 2019 });
    await phone.sync.syncNow();

    expect(await listServerTrips()).toHaveLength(1);
  });

  it('deletes a vehicle while a trip waits for another, rejected one', async () => {
    const rejectedVehicle = await insertVehicle(phone.database, { year: 2999 });
    await storeTrip(phone, { vehicleId: rejectedVehicle.id });
    const { id: deletedId } = await insertVehicle(phone.database);
    await phone.vehicles.vehicleEditor.removeVehicle(deletedId);

    await phone.sync.syncNow();

    expect(phone.requests).toContain(`DELETE /vehicles/${deletedId}`);
  });

  it('sends an edited trip and its vehicle whole to a server that has lost them', async () => {
    const trip = await storeTrip(phone);
    await phone.database.delete(pendingChanges);
    await phone.trips.tripEditor.saveNote(trip.id, 'Client visit');

    await phone.sync.syncNow();

    expect(await listServerTrips()).toMatchObject([
      { note: 'Client visit', distanceM: trip.distanceM },
    ]);
  });
});

it('keeps unsynced trips through a forced sign-out', async () => {
  const authRepository = context.getAuthRepository();
  const trip = await storeTrip(phone);
  await authRepository.logOut(phone.grant.refreshToken);
  await phone.sync.syncNow();
  expect(phone.auth.session.state.getValue().status).toBe('signedOut');

  const grant = await authRepository.logIn({
    email: phone.grant.user.email,
    password: PHONE_PASSWORD,
  });
  phone = await context.relaunchPhone({ ...phone, grant });
  await phone.sync.syncNow();

  expect(await listServerTrips()).toMatchObject([{ id: trip.id }]);
});

describe('a started sync', () => {
  beforeEach(async () => {
    phone.sync.startSync();
    await phone.sync.syncNow();
    phone.requests = [];
  });

  it('sends nothing offline, and pushes when the network returns', async () => {
    phone.adapters.network.connectionType.setValue('offline');
    await storeTrip(phone);
    await phone.sync.syncNow();
    expect(phone.requests).toEqual([]);

    phone.adapters.network.connectionType.setValue('cellular');

    await waitForServerTrip();
  });

  it('pushes after a write, and retries by itself', async () => {
    phone.selectFault = request =>
      request === TRIP_UPLOAD && countRequests(request) === 1 ? 503 : null;

    await storeTrip(phone);

    await waitForServerTrip();
    expect(countRequests(TRIP_UPLOAD)).toBe(2);
  });

  it('pulls on return to the foreground', async () => {
    phone.adapters.appLifecycle.isForeground.setValue(false);
    phone.adapters.appLifecycle.isForeground.setValue(true);

    await waitFor(() => expect(phone.requests).toEqual([PULL]));
  });

  it('sends nothing during a recording, and the whole trip after it', async () => {
    const vehicle = await insertVehicle(phone.database);
    await phone.sync.syncNow();
    phone.requests = [];
    await phone.recording.recorder.startTrip(vehicle);
    await phone.adapters.clock.advanceTime(0);
    // In the background every write starts a run without delay.
    phone.adapters.appLifecycle.isForeground.setValue(false);
    await playFixes(phone.adapters, generateFixes(Array(70).fill(50)));
    expect(phone.requests).toEqual([]);

    await phone.recording.recorder.stopTrip();

    await waitForServerTrip();
    const [{ id }] = await listServerTrips();
    expect(
      await phone.trips.remoteTripSource.fetchTrackPoints(id),
    ).toHaveLength(70);
  });
});
