import { version } from '../../package.json';
import type { Adapters } from '../../src/core/interfaces/adapters.interface';
import {
  createObservable,
  type Observable,
} from '../../src/core/state/observable';
import type { FakeAdapters } from '../../test/fakes/adapters.fake';
import { createFakeFileTransfer } from '../../test/fakes/file-transfer.fake';
import { createFakeLocation } from '../../test/fakes/location.fake';
import { createFakeMotion } from '../../test/fakes/motion.fake';
import { createFakeNotifications } from '../../test/fakes/notifications.fake';
import {
  createFakePermissions,
  createPermissionStatuses,
} from '../../test/fakes/permissions.fake';
import { createFakeSecureStorage } from '../../test/fakes/secure-storage.fake';
import { createBrowserAlertSound } from '../stand-ins/alert-sound';
import {
  createStoredObservable,
  openBrowserDisk,
  openBrowserStorage,
} from '../stand-ins/browser-storage';
import { createSceneCamera } from '../stand-ins/camera';
import { createBrowserDevice } from '../stand-ins/device';
import { createDrive, type Drive } from '../stand-ins/drive';
import { openPersistentFileSystem } from '../stand-ins/file-system';
import { createReplayClock } from '../stand-ins/replay-clock';
import { createDownloadShareSheet } from '../stand-ins/share-sheet';
import {
  createPersistentSqlite,
  type PersistentSqlite,
} from '../stand-ins/sqlite';
import { createCameraPreview } from '../stand-ins/views/camera-preview';
import { DatePicker } from '../stand-ins/views/date-picker';
import { LiveFrame } from '../stand-ins/views/live-frame';
import { createVideoPlayer } from '../stand-ins/views/video-player';
import { DEFAULT_SETTINGS, type PhoneSettings } from './phone-settings';

type SharedFakes = Pick<
  FakeAdapters,
  | 'appLifecycle'
  | 'camera'
  | 'clock'
  | 'fileSystem'
  | 'location'
  | 'notifications'
  | 'permissions'
>;

export interface SimulatedPhone {
  adapters: Adapters & SharedFakes & { sqlite: PersistentSqlite };
  drive: Drive;
  settings: Observable<PhoneSettings>;
}

export async function erasePhone(phoneId: string): Promise<void> {
  openBrowserStorage(phoneId).clearItems();
  await openBrowserDisk(phoneId).eraseDisk();
}

export async function createSimulatedPhone(
  phoneId: string,
): Promise<SimulatedPhone> {
  const disk = openBrowserDisk(phoneId);
  const fileSystem = await openPersistentFileSystem(disk);
  const systemStorage = openBrowserStorage(phoneId, 'system');
  const settings = createStoredObservable(
    systemStorage,
    'settings',
    DEFAULT_SETTINGS,
  );
  const permissions = createFakePermissions(
    createStoredObservable(
      systemStorage,
      'permissions',
      createPermissionStatuses('denied'),
    ),
    createStoredObservable(
      systemStorage,
      'permissionAnswers',
      createPermissionStatuses('granted'),
    ),
  );

  const network = {
    connectionType: createObservable(settings.getValue().connectionType),
  };
  settings.subscribe(({ connectionType }) =>
    network.connectionType.setValue(connectionType),
  );

  const appLifecycle = { isForeground: createObservable(true) };
  const location = createFakeLocation(permissions);
  const motion = createFakeMotion();
  const clock = createReplayClock({
    appLifecycle,
    offsetMs: createStoredObservable(systemStorage, 'clockOffsetMs', 0),
    getReplaySpeed: () =>
      location.isTracking() ? settings.getValue().replaySpeed : 1,
    pendingWrites: disk.pendingWrites,
  });
  const drive = createDrive({ clock, location, motion, settings });
  const camera = createSceneCamera({
    appLifecycle,
    clock,
    drive,
    fileSystem,
    permissions,
    settings,
  });

  return {
    drive,
    settings,
    adapters: {
      appLifecycle,
      camera,
      clock,
      fileSystem,
      location,
      motion,
      network,
      permissions,
      alertSound: createBrowserAlertSound(),
      config: {
        apiUrl: `${window.origin}/api`,
        relayUrl: window.origin,
        appVersion: version,
      },
      crashReporter: {
        reportError: error => console.warn('Crash report:', error),
      },
      device: createBrowserDevice(settings),
      fileTransfer: createFakeFileTransfer(fileSystem, network),
      keyValueStorage: {
        openStorage: storageId => openBrowserStorage(phoneId, 'app', storageId),
      },
      notifications: createFakeNotifications(permissions),
      secureStorage: createFakeSecureStorage(systemStorage),
      shareSheet: createDownloadShareSheet(fileSystem),
      sqlite: createPersistentSqlite(disk),
      views: {
        CameraPreview: createCameraPreview(camera, clock, drive),
        DatePicker,
        LiveFrame,
        TileMap: null,
        VideoPlayer: createVideoPlayer(fileSystem, network),
        RootHost: () => null,
      },
    },
  };
}
