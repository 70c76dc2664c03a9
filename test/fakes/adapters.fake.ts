import { createHash } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { memoize } from 'es-toolkit/function';

import type { Adapters } from '../../src/core/interfaces/adapters.interface';
import type { ConnectionType } from '../../src/core/interfaces/network.interface';
import {
  createObservable,
  type Observable,
} from '../../src/core/state/observable';
import { TEST_START_MS } from '../factories/defaults';
import { createFakeAlertSound, type FakeAlertSound } from './alert-sound.fake';
import { createFakeCamera, type FakeCamera } from './camera.fake';
import { createFakeClock, type FakeClock } from './clock.fake';
import {
  createFakeCrashReporter,
  type FakeCrashReporter,
} from './crash-reporter.fake';
import { createFakeDevice, type FakeDevice } from './device.fake';
import {
  createFakeFileSystem,
  type FakeFileSystem,
  readByteRange,
  type SparseFile,
} from './file-system.fake';
import { createFakeFileTransfer } from './file-transfer.fake';
import { createFakeKeyValueStorage } from './key-value-storage.fake';
import { createFakeLocation, type FakeLocation } from './location.fake';
import { createFakeMotion, type FakeMotion } from './motion.fake';
import {
  createFakeNotifications,
  type FakeNotifications,
} from './notifications.fake';
import {
  createFakePermissions,
  type FakePermissions,
} from './permissions.fake';
import { createFakeSecureStorage } from './secure-storage.fake';
import { createFakeShareSheet, type FakeShareSheet } from './share-sheet.fake';
import { createFakeSqlite, type FakeSqlite } from './sqlite.fake';
import { createFakeViews, type FakeViews } from './views.fake';

export interface FakeAdapters extends Adapters {
  alertSound: FakeAlertSound;
  appLifecycle: { isForeground: Observable<boolean> };
  camera: FakeCamera;
  clock: FakeClock;
  crashReporter: FakeCrashReporter;
  device: FakeDevice;
  fileSystem: FakeFileSystem;
  location: FakeLocation;
  motion: FakeMotion;
  network: { connectionType: Observable<ConnectionType> };
  notifications: FakeNotifications;
  permissions: FakePermissions;
  shareSheet: FakeShareSheet;
  sqlite: FakeSqlite;
  views: FakeViews;
}

function hashBytes(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

// Every full segment of the fake camera is the same 30 MB of zeros.
const hashZeros = memoize((sizeBytes: number) =>
  hashBytes(new Uint8Array(sizeBytes)),
);

function hashFile(file: SparseFile): string {
  return file.bytes.length === 0
    ? hashZeros(file.sizeBytes)
    : hashBytes(readByteRange(file));
}

/** A phone in the foreground, on Wi-Fi, with every permission granted. */
export function createFakeAdapters(
  overrides: Partial<FakeAdapters> = {},
): FakeAdapters {
  const {
    appLifecycle = { isForeground: createObservable(true) },
    network = { connectionType: createObservable<ConnectionType>('wifi') },
    permissions = createFakePermissions(),
    fileSystem = createFakeFileSystem({ hashFile }),
    clock = createFakeClock({
      startMs: TEST_START_MS,
      appLifecycle,
      flushTasks: () => setImmediate(),
    }),
  } = overrides;

  return {
    appLifecycle,
    clock,
    fileSystem,
    network,
    permissions,
    alertSound: createFakeAlertSound(),
    camera: createFakeCamera({ appLifecycle, clock, fileSystem, permissions }),
    config: {
      apiUrl: 'https://api.invalid',
      relayUrl: 'https://relay.invalid',
      appVersion: '1.0.0',
    },
    crashReporter: createFakeCrashReporter(),
    device: createFakeDevice(),
    fileTransfer: createFakeFileTransfer(fileSystem, network),
    keyValueStorage: createFakeKeyValueStorage(),
    location: createFakeLocation(permissions),
    motion: createFakeMotion(),
    notifications: createFakeNotifications(permissions),
    secureStorage: createFakeSecureStorage(
      createFakeKeyValueStorage().openStorage('keychain'),
    ),
    shareSheet: createFakeShareSheet(fileSystem),
    sqlite: createFakeSqlite(),
    views: createFakeViews(),
    ...overrides,
  };
}

/** The same phone after a kill: stored data and the time remain; sessions, timers and listeners do not. */
export function createRelaunchedAdapters(previous: FakeAdapters): FakeAdapters {
  const { config, device, fileSystem, keyValueStorage, secureStorage, sqlite } =
    previous;
  const adapters = createFakeAdapters({
    config,
    device,
    fileSystem,
    keyValueStorage,
    secureStorage,
    sqlite,
    permissions: createFakePermissions(
      createObservable(previous.permissions.statuses.getValue()),
      createObservable(previous.permissions.answers.getValue()),
    ),
  });
  adapters.clock.setNowMs(previous.clock.getNowMs());
  device.setKeepAwake(false);
  return adapters;
}
