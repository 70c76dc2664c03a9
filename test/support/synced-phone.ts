import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { omit } from 'es-toolkit/object';

import {
  createModuleServices,
  type ModuleServices,
} from '../../src/bootstrap/module-services';
import { createHttpClient } from '../../src/core/api/api-client';
import type { ApiSchemas } from '../../src/core/api/api-schemas';
import { executeBatch } from '../../src/core/database/database';
import * as schema from '../../src/core/database/schema';
import {
  type AuthServices,
  createAuthServices,
} from '../../src/modules/auth/auth.services';
import {
  type AuthRepository,
  createAuthRepository,
} from '../../src/modules/auth/repositories/auth.repository';
import { calculateScore } from '../../src/modules/scoring';
import { createId } from '../../src/shared/utils/id.util';
import { buildEvent } from '../factories/event.factory';
import { generateFixes } from '../factories/fix.factory';
import { insertTrip } from '../factories/trip.factory';
import {
  createFakeAdapters,
  createRelaunchedAdapters,
  type FakeAdapters,
} from '../fakes/adapters.fake';
import { type RealServer, startRealServer } from './real-server';
import { createTestAccount, type TestAccount } from './test-account';

type SessionGrant = ApiSchemas['SessionGrant'];

/** A number answers with that status in place of the server. */
export type RequestFault = 'dropRequest' | 'dropResponse' | number | null;

export interface SyncedPhone extends TestAccount, ModuleServices {
  auth: AuthServices;
  grant: SessionGrant;
  /** Each request so far, as "METHOD /path". */
  requests: string[];
  /** Assign it to inject faults. It is awaited before the request is sent. */
  selectFault(
    request: string,
    body: string,
  ): RequestFault | Promise<RequestFault>;
}

export interface SyncTestContext {
  getServer(): RealServer;
  getAuthRepository(): AuthRepository;
  /** Signs up on a new phone. Sync runs only when a test calls `syncNow` or `startSync`. */
  createPhone(): Promise<SyncedPhone>;
  /** Syncs a new phone of the same account. It reuses the tokens, because password hashing is slow. */
  addPhone(phone: SyncedPhone, adapters?: FakeAdapters): Promise<SyncedPhone>;
  /** Kills the app, and launches it again with the phone's stored data. */
  relaunchPhone(phone: SyncedPhone): Promise<SyncedPhone>;
}

export const PHONE_PASSWORD = 'a-long-test-password';
export const TRIP_FIXES = generateFixes([40, 50, 60]);

function injectFaults(phone: SyncedPhone): void {
  const sendRequest = axios.getAdapter('http');
  phone.api.http.defaults.adapter = async (
    config: InternalAxiosRequestConfig,
  ) => {
    const request = `${config.method?.toUpperCase()} ${config.url}`;
    phone.requests.push(request);
    const fault = await phone.selectFault(request, config.data ?? '');
    if (fault === null) {
      return sendRequest(config);
    }
    if (typeof fault === 'number') {
      const response = {
        status: fault,
        statusText: '',
        data: '',
        headers: {},
        config,
      };
      throw new AxiosError(
        `Status ${fault}`,
        undefined,
        config,
        null,
        response,
      );
    }
    if (fault === 'dropResponse') {
      await sendRequest(config);
    }
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  };
}

/** Runs the real server for the calling test file. A test fails if a phone reports an error. */
export function setUpSyncTestContext(
  serverVariables?: Record<string, string>,
): SyncTestContext {
  const phones: SyncedPhone[] = [];
  let server: RealServer;

  beforeAll(async () => {
    server = await startRealServer(serverVariables);
  }, 60_000);
  afterAll(() => server.stopServer());
  afterEach(async () => {
    const usedPhones = phones.splice(0);
    await Promise.all(usedPhones.map(phone => phone.sync.stopSync()));
    expect(
      usedPhones.flatMap(phone => phone.adapters.crashReporter.errors),
    ).toEqual([]);
  });

  async function openPhone(
    grant: SessionGrant,
    adapters = createFakeAdapters({ config: server.config }),
  ): Promise<SyncedPhone> {
    const auth = createAuthServices({ adapters, deleteLocalData: jest.fn() });
    await auth.session.startSession(grant);
    const account = await createTestAccount({
      adapters,
      api: auth.api,
      accountId: grant.user.id,
    });
    const modules = await createModuleServices({
      ...account,
      session: auth.session,
    });
    const phone: SyncedPhone = {
      ...account,
      ...modules,
      auth,
      grant,
      requests: [],
      selectFault: () => null,
    };
    injectFaults(phone);
    phones.push(phone);
    return phone;
  }

  function getAuthRepository(): AuthRepository {
    return createAuthRepository(createHttpClient(server.config.apiUrl));
  }

  return {
    getServer: () => server,
    getAuthRepository,
    createPhone: async () =>
      openPhone(
        await getAuthRepository().registerUser({
          email: `${createId()}@example.com`,
          password: PHONE_PASSWORD,
          displayName: 'Driver',
        }),
      ),
    async addPhone({ grant }, adapters) {
      const phone = await openPhone(grant, adapters);
      await phone.sync.syncNow();
      return phone;
    },
    async relaunchPhone(phone) {
      await phone.sync.stopSync();
      await phone.persistor.flush();
      return openPhone(phone.grant, createRelaunchedAdapters(phone.adapters));
    },
  };
}

/** Stores a finished trip with TRIP_FIXES, two events and its odometer entry. */
export async function storeTrip(
  { database, vehicles }: SyncedPhone,
  overrides: Partial<schema.Trip> = {},
): Promise<schema.Trip & { events: schema.DrivingEvent[] }> {
  const id = createId();
  const events = [
    buildEvent({ tripId: id, type: 'harsh_brake' }),
    buildEvent({ tripId: id, type: 'harsh_accel' }),
  ];
  const totals = { distanceM: overrides.distanceM ?? 8000, durationS: 600 };
  const trip = await insertTrip(database, {
    id,
    ...totals,
    score: calculateScore({ ...totals, events }),
    ...overrides,
  });
  await executeBatch(database, [
    database.insert(schema.drivingEvents).values(events),
    database
      .insert(schema.trackPoints)
      .values(TRIP_FIXES.map(fix => ({ ...fix, tripId: id }))),
    ...(await vehicles.odometer.buildTripEntryStatements({
      ...trip,
      tripId: id,
      endedAt: trip.endedAt!,
    })),
  ]);
  return { ...trip, events };
}

export async function syncPhones(...phones: SyncedPhone[]): Promise<void> {
  for (const phone of phones) {
    await phone.sync.syncNow();
  }
}

/** Reads everything that has to be equal on all of an account's phones, derived columns included. */
export async function readSyncedData({ database }: SyncedPhone) {
  const {
    drivingEvents,
    incidents,
    odometerEntries,
    savedLocations,
    trips,
    vehicles,
    videoSegments,
  } = schema;
  const tripRows = await database
    .select()
    .from(trips)
    .orderBy(trips.startedAt, trips.id);
  const segmentRows = await database
    .select()
    .from(videoSegments)
    .orderBy(videoSegments.startedAt, videoSegments.id);
  return {
    vehicles: await database
      .select()
      .from(vehicles)
      .orderBy(vehicles.createdAt, vehicles.id),
    entries: await database
      .select()
      .from(odometerEntries)
      .orderBy(odometerEntries.recordedAt, odometerEntries.id),
    locations: await database
      .select()
      .from(savedLocations)
      .orderBy(savedLocations.lat, savedLocations.id),
    trips: tripRows.map(trip => omit(trip, ['updatedAt'])),
    events: await database
      .select()
      .from(drivingEvents)
      .orderBy(drivingEvents.type, drivingEvents.id),
    incidents: await database.select().from(incidents).orderBy(incidents.id),
    segments: segmentRows.map(segment => omit(segment, ['localUri'])),
  };
}
