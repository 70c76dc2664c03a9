import type { ConnectionType } from '../../src/core/interfaces/network.interface';
import type { RouteId } from '../simulation/routes';

/** The simulated surroundings of one phone. They survive a reload. */
export interface PhoneSettings {
  /** Takes effect when the next trip starts. */
  routeId: RouteId;
  /** Simulated seconds per real second while tracking. At 0, only `advanceTime` moves the trip on. */
  replaySpeed: number;
  connectionType: ConnectionType;
  freeDiskMb: number;
  isParked: boolean;
  isGpsLost: boolean;
  isCameraBroken: boolean;
}

export const DEFAULT_SETTINGS: PhoneSettings = {
  routeId: 'town',
  replaySpeed: 1,
  connectionType: 'wifi',
  freeDiskMb: 64_000,
  isParked: false,
  isGpsLost: false,
  isCameraBroken: false,
};
