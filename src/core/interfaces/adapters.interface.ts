import type { AlertSound } from './alert-sound.interface';
import type { AppLifecycle } from './app-lifecycle.interface';
import type { BuildConfig } from './build-config.interface';
import type { Camera } from './camera.interface';
import type { Clock } from './clock.interface';
import type { CrashReporter } from './crash-reporter.interface';
import type { Device } from './device.interface';
import type { FileSystem } from './file-system.interface';
import type { FileTransfer } from './file-transfer.interface';
import type { KeyValueStorageFactory } from './key-value-storage.interface';
import type { LocationTracker } from './location.interface';
import type { MotionSensors } from './motion.interface';
import type { Network } from './network.interface';
import type { Notifications } from './notifications.interface';
import type { Permissions } from './permissions.interface';
import type { SecureStorage } from './secure-storage.interface';
import type { ShareSheet } from './share-sheet.interface';
import type { Sqlite } from './sqlite.interface';
import type { NativeViews } from './views.interface';

/** Every device capability that the app uses. The entry point passes one set to `App`. */
export interface Adapters {
  alertSound: AlertSound;
  appLifecycle: AppLifecycle;
  camera: Camera;
  clock: Clock;
  config: BuildConfig;
  crashReporter: CrashReporter;
  device: Device;
  fileSystem: FileSystem;
  fileTransfer: FileTransfer;
  keyValueStorage: KeyValueStorageFactory;
  location: LocationTracker;
  motion: MotionSensors;
  network: Network;
  notifications: Notifications;
  permissions: Permissions;
  secureStorage: SecureStorage;
  shareSheet: ShareSheet;
  sqlite: Sqlite;
  views: NativeViews;
}
