import type {
  Fix,
  LocationTracker,
  TrackingOptions,
} from '../../src/core/interfaces/location.interface';
import {
  createObservable,
  type ReadonlyObservable,
} from '../../src/core/state/observable';
import type { FakePermissions } from './permissions.fake';

export interface FakeLocation extends LocationTracker {
  /** Null while not tracking. */
  trackingOptions: ReadonlyObservable<TrackingOptions | null>;
  isTracking(): boolean;
  /** `fix` is dropped unless tracking is on and the location permission is granted. */
  emitFix(fix: Fix): void;
}

export function createFakeLocation(permissions: FakePermissions): FakeLocation {
  const trackingOptions = createObservable<TrackingOptions | null>(null);

  return {
    trackingOptions,
    isTracking: () => trackingOptions.getValue() !== null,
    async startTracking(options) {
      if (!permissions.isGranted('location')) {
        throw new Error('The location permission is not granted');
      }
      trackingOptions.setValue(options);
    },
    stopTracking: async () => trackingOptions.setValue(null),
    emitFix(fix) {
      if (permissions.isGranted('location')) {
        trackingOptions.getValue()?.onFix(fix);
      }
    },
  };
}
