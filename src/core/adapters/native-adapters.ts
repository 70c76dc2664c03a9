import { Platform } from 'react-native';
import Config from 'react-native-config';
import { getVersion } from 'react-native-device-info';

import { parseServerUrls } from '../../config/server-urls';
import type { Adapters } from '../interfaces/adapters.interface';
import { createAlertSound } from './alert-sound.adapter';
import { createAppLifecycle } from './app-lifecycle.adapter';
import { createCamera } from './camera/camera.adapter';
import { LiveFrame } from './camera/live-frame.adapter';
import { clock } from './clock.adapter';
import { createCrashReporter } from './crash-reporter.adapter';
import { DatePicker } from './date-picker.adapter';
import { device } from './device.adapter';
import { createFileSystem } from './files/file-system.adapter';
import { fileTransfer } from './files/file-transfer.adapter';
import { createShareSheet } from './files/share-sheet.adapter';
import { keyValueStorage } from './key-value-storage.adapter';
import { createLocationTracker } from './location.adapter';
import { createMotionSensors } from './motion.adapter';
import { createNetwork } from './network.adapter';
import { notifications } from './notifications.adapter';
import { permissions } from './permissions.adapter';
import { secureStorage } from './secure-storage.adapter';
import { sqlite } from './sqlite.adapter';
import { TileMap } from './tile-map.adapter';
import { VideoPlayer } from './video-player.adapter';

export function createNativeAdapters(): Adapters {
  const crashReporter = createCrashReporter(Config.SENTRY_DSN);
  const { camera, CameraPreview } = createCamera();
  const { motion, MotionSensorHost } = createMotionSensors();
  // Google Maps crashes without a key. iOS uses Apple Maps, which needs none.
  const hasMapProvider =
    Platform.OS === 'ios' || Boolean(Config.GOOGLE_MAPS_API_KEY);

  return {
    alertSound: createAlertSound(crashReporter),
    appLifecycle: createAppLifecycle(),
    camera,
    clock,
    config: { ...parseServerUrls(Config, __DEV__), appVersion: getVersion() },
    crashReporter,
    device,
    fileSystem: createFileSystem(crashReporter),
    fileTransfer,
    keyValueStorage,
    location: createLocationTracker(crashReporter),
    motion,
    network: createNetwork(),
    notifications,
    permissions,
    secureStorage,
    shareSheet: createShareSheet(crashReporter),
    sqlite,
    views: {
      CameraPreview,
      DatePicker,
      LiveFrame,
      RootHost: MotionSensorHost,
      TileMap: hasMapProvider ? TileMap : null,
      VideoPlayer,
    },
  };
}
