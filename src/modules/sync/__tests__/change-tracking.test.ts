import { eq } from 'drizzle-orm';

import { buildEvent } from '../../../../test/factories/event.factory';
import { buildFix } from '../../../../test/factories/fix.factory';
import { buildSegment } from '../../../../test/factories/segment.factory';
import { insertTrip } from '../../../../test/factories/trip.factory';
import { createTestAccount } from '../../../../test/support/test-account';
import { type Database, executeBatch } from '../../../core/database/database';
import {
  drivingEvents,
  odometerEntries,
  pendingChanges,
  trackPoints,
  type Trip,
  trips,
  vehicles,
  videoSegments,
} from '../../../core/database/schema';
import { installChangeTracking } from '../repositories/change-tracking.repository';

let database: Database;
let trip: Trip;

async function listMarkers() {
  const markers = await database.select().from(pendingChanges);
  return markers.map(({ entity, operation, field }) =>
    [entity, operation, field].join(' ').trim(),
  );
}

beforeEach(async () => {
  const account = await createTestAccount();
  database = account.database;
  trip = await insertTrip(database);
  const entry = { vehicleId: trip.vehicleId, readingKm: 100, recordedAt: 1 };
  await executeBatch(database, [
    database.insert(drivingEvents).values(buildEvent({ tripId: trip.id })),
    database.insert(videoSegments).values(buildSegment({ tripId: trip.id })),
    database.insert(odometerEntries).values([
      { ...entry, id: 'manual', source: 'manual' },
      { ...entry, id: trip.id, source: 'trip' },
    ]),
  ]);
  await installChangeTracking(account.sqlDriver);
});

it('marks only the fields whose value changed', async () => {
  await database.update(trips).set({ note: 'Client visit', protected: false });

  expect(await listMarkers()).toEqual(['trip update note']);
});

it('writes no marker when the transaction rolls back', async () => {
  const batch = executeBatch(database, [
    database.update(trips).set({ note: 'Client visit' }),
    database.insert(trips).values(trip),
  ]);

  await expect(batch).rejects.toThrow();
  expect(await listMarkers()).toEqual([]);
});

it('ignores derived and per-device columns', async () => {
  await database.update(trips).set({ startLabel: 'Home' });
  await database
    .update(videoSegments)
    .set({ localUri: null, state: 'deleted' });

  expect(await listMarkers()).toEqual([]);
});

it("tracks a manual entry's reading and not a trip entry's", async () => {
  await database.update(odometerEntries).set({ readingKm: 200 });

  expect(await database.select().from(pendingChanges)).toMatchObject([
    { entityId: 'manual', field: 'readingKm' },
  ]);
});

it("files a child's change under its trip", async () => {
  await database.update(drivingEvents).set({ dismissed: true });

  expect(await database.select().from(pendingChanges)).toMatchObject([
    { entity: 'trip', entityId: trip.id, field: 'dismissed' },
  ]);
});

it('marks a recorded trip once, when it is finished', async () => {
  const { id: tripId } = await insertTrip(database, {
    vehicleId: trip.vehicleId,
    state: 'recording',
  });
  await database.insert(trackPoints).values({ ...buildFix(), tripId });
  await database.insert(drivingEvents).values(buildEvent({ tripId }));
  await database.insert(videoSegments).values(buildSegment({ tripId }));
  expect(await listMarkers()).toEqual([]);

  await database
    .update(trips)
    .set({ state: 'complete', endedAt: 1, score: 95 })
    .where(eq(trips.id, tripId));

  expect(await listMarkers()).toEqual(['trip create']);
});

it('writes no tombstone for rows deleted by a cascade', async () => {
  await database.delete(trips);
  await database.delete(vehicles);

  expect(await listMarkers()).toEqual(['trip delete', 'vehicle delete']);
});

it('writes a tombstone for a deleted odometer entry', async () => {
  await database
    .delete(odometerEntries)
    .where(eq(odometerEntries.id, 'manual'));

  expect(await listMarkers()).toEqual(['odometerEntry delete']);
});

it('writes nothing at a launch that finds its triggers installed', async () => {
  const { sqlDriver } = await createTestAccount();
  await installChangeTracking(sqlDriver);
  await sqlDriver.executeQuery({ sql: 'PRAGMA query_only = ON', params: [] });

  await expect(installChangeTracking(sqlDriver)).resolves.toBeUndefined();
});
