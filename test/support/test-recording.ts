import { desc } from 'drizzle-orm';

import {
  trackPoints,
  type Trip,
  trips,
  type VideoSegment,
  videoSegments,
} from '../../src/core/database/schema';
import {
  createLiveServices,
  type LiveServices,
} from '../../src/modules/live/live.services';
import {
  createLocationServices,
  type LocationServices,
} from '../../src/modules/locations/locations.services';
import type {
  ActiveTrip,
  TripStatus,
} from '../../src/modules/recording/interfaces/recording.interface';
import {
  createRecordingServices,
  type RecordingServices,
} from '../../src/modules/recording/recording.services';
import {
  createStorageServices,
  type StorageServices,
} from '../../src/modules/storage/storage.services';
import {
  createVehicleServices,
  type VehicleServices,
} from '../../src/modules/vehicles/vehicles.services';
import { insertVehicle } from '../factories/vehicle.factory';
import {
  createFakeAdapters,
  createRelaunchedAdapters,
} from '../fakes/adapters.fake';
import { createTestAccount, type TestAccount } from './test-account';
import { createTestVehicle, type TestVehicle } from './test-vehicle';

export interface TestRecording
  extends TestAccount, TestVehicle, RecordingServices {
  vehicles: VehicleServices;
  locations: LocationServices;
  storage: StorageServices;
  live: LiveServices;
  isSignOutLocked(): boolean;
  /** Starts a trip, in a new vehicle by default, and lets the camera open. */
  startTrip(vehicleId?: string): Promise<void>;
  getActiveTrip(): ActiveTrip;
  getStatus(): TripStatus;
  getLatestTrip(): Promise<Trip>;
  /** Oldest first, across all trips. */
  listSegments(): Promise<VideoSegment[]>;
  countFixes(): Promise<number>;
  listNotificationTitles(): string[];
  /** Abandons these services, as a kill does, and launches new ones on the same stored data. */
  relaunchApp(): Promise<TestRecording>;
}

/** The recording services with the real modules that they use, before `prepareRecording`. */
export async function createTestRecording(
  adapters = createFakeAdapters(),
): Promise<TestRecording> {
  const account = await createTestAccount({ adapters });
  const { database } = account;
  let lockCount = 0;
  const dependencies = {
    ...account,
    vehicles: createVehicleServices(account),
    locations: createLocationServices(account),
    storage: createStorageServices(account),
    live: createLiveServices(account),
    session: {
      acquireSignOutLock() {
        lockCount++;
        return () => lockCount--;
      },
    },
  };
  const recording = createRecordingServices(dependencies);

  function getActiveTrip(): ActiveTrip {
    const state = recording.recorder.state.getValue();
    if (!('trip' in state)) {
      throw new Error(`No trip is active in phase "${state.phase}"`);
    }
    return state.trip;
  }

  return {
    ...dependencies,
    ...recording,
    ...createTestVehicle(adapters),
    isSignOutLocked: () => lockCount > 0,
    async startTrip(vehicleId) {
      const id = vehicleId ?? (await insertVehicle(database)).id;
      await recording.recorder.startTrip({ id, name: 'Van 2' });
      await adapters.clock.advanceTime(0);
    },
    getActiveTrip,
    getStatus: () => getActiveTrip().status.getValue(),
    getLatestTrip: async () =>
      (await database.select().from(trips).orderBy(desc(trips.startedAt)))[0],
    listSegments: async () =>
      database
        .select()
        .from(videoSegments)
        .orderBy(videoSegments.startedAt, videoSegments.index),
    countFixes: async () => database.$count(trackPoints),
    listNotificationTitles: () =>
      adapters.notifications.displayed.getValue().map(({ title }) => title),
    async relaunchApp() {
      const app = await createTestRecording(createRelaunchedAdapters(adapters));
      await app.prepareRecording();
      await app.waitForMaintenance();
      return app;
    },
  };
}

/** Returns services whose trip has just started. */
export async function startTestRecording(): Promise<TestRecording> {
  const app = await createTestRecording();
  await app.startTrip();
  return app;
}
