import type { TelemetryEvent } from '../../src/modules/live/interfaces/relay.interface';
import {
  createLiveServices,
  type LiveServices,
} from '../../src/modules/live/live.services';
import { createFakeAdapters, type FakeAdapters } from '../fakes/adapters.fake';
import {
  createFakeLiveServer,
  type FakeLiveServer,
} from '../fakes/live-server.fake';

interface TestLiveServices extends LiveServices {
  adapters: FakeAdapters;
  server: FakeLiveServer;
}

export function createTestLiveServices(): TestLiveServices {
  const adapters = createFakeAdapters();
  const server = createFakeLiveServer();
  return {
    ...createLiveServices({ adapters, api: server }, server.openSocket),
    adapters,
    server,
  };
}

export function buildTelemetryEvent(
  overrides: Partial<TelemetryEvent> = {},
): TelemetryEvent {
  return {
    speedKmh: 64,
    lat: 51.5,
    lng: -0.1,
    cameraState: 'on',
    timestampMs: Date.now(),
    ...overrides,
  };
}
