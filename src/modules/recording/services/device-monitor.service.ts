import type { Adapters } from '../../../core/interfaces/adapters.interface';
import type { PermissionName } from '../../../core/interfaces/permissions.interface';
import { isDiskFull } from '../../storage/utils/storage-usage.util';

const POLL_INTERVAL_MS = 5_000;

interface DeviceConditions {
  hasLocationPermission: boolean;
  hasCameraPermission: boolean;
  hasMicrophonePermission: boolean;
  isDiskFull: boolean;
}

/** Polls the permissions and the free space, because the OS sends no event for either. */
export interface DeviceMonitor {
  getConditions(): DeviceConditions;
  /** A value that cannot be read stays as it was. Never rejects. */
  refreshConditions(): Promise<void>;
  isRefreshDue(nowMs: number): boolean;
}

export function createDeviceMonitor({
  clock,
  crashReporter,
  device,
  permissions,
}: Adapters): DeviceMonitor {
  const conditions: DeviceConditions = {
    hasLocationPermission: true,
    hasCameraPermission: true,
    hasMicrophonePermission: false,
    isDiskFull: false,
  };
  let lastRefreshMs = -Infinity;

  async function isGranted(name: PermissionName): Promise<boolean> {
    return (await permissions.checkPermission(name)) === 'granted';
  }

  async function refreshPermissions(): Promise<void> {
    [
      conditions.hasLocationPermission,
      conditions.hasCameraPermission,
      conditions.hasMicrophonePermission,
    ] = await Promise.all([
      isGranted('location'),
      isGranted('camera'),
      isGranted('microphone'),
    ]);
  }

  async function refreshDiskSpace(): Promise<void> {
    const diskSpace = await device.getDiskSpace();
    if (diskSpace) {
      conditions.isDiskFull = isDiskFull(diskSpace);
    }
  }

  return {
    getConditions: () => conditions,
    async refreshConditions() {
      lastRefreshMs = clock.getNowMs();
      await Promise.all([refreshPermissions(), refreshDiskSpace()]).catch(
        crashReporter.reportError,
      );
    },
    isRefreshDue: nowMs => nowMs - lastRefreshMs >= POLL_INTERVAL_MS,
  };
}
