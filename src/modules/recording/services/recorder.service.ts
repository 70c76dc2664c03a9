import type { PermissionName } from '../../../core/interfaces/permissions.interface';
import {
  createObservable,
  type ReadonlyObservable,
} from '../../../core/state/observable';
import { IDLE_END_NOTIFICATION } from '../constants/notification.constant';
import type {
  RecordingState,
  StartResult,
  TripVehicle,
} from '../interfaces/recording.interface';
import type { RecordingDependencies } from '../interfaces/recording-dependencies.interface';
import type { SegmentMaintenance } from './segment-maintenance.service';
import {
  type OpenTrip,
  openTrip,
  type StopCause,
} from './trip-lifecycle.service';

/** The recording state machine. It lives outside React, so a trip outlives every screen. */
export interface Recorder {
  state: ReadonlyObservable<RecordingState>;
  /** A call during a start or a trip starts no second trip. Rejects if the trip cannot be stored. */
  startTrip(vehicle: TripVehicle): Promise<StartResult>;
  /** A call during finalisation joins it. Never rejects: a failure leads to the phase `unsaved`. */
  stopTrip(): Promise<void>;
  /** Protects the footage around the present moment. */
  saveClip(): void;
}

export function createRecorder(
  dependencies: RecordingDependencies,
  maintenance: SegmentMaintenance,
): Recorder {
  const { crashReporter, notifications, permissions } = dependencies.adapters;
  const state = createObservable<RecordingState>({
    phase: 'idle',
    finishedTripId: null,
  });
  let current: { trip: OpenTrip; releaseSignOutLock(): void } | null = null;
  let lastStart = Promise.resolve<StartResult>('started');
  let lastStop = Promise.resolve();

  async function ensurePermission(name: PermissionName): Promise<boolean> {
    const status = await permissions.checkPermission(name);
    return status === 'denied'
      ? (await permissions.requestPermission(name)) === 'granted'
      : status === 'granted';
  }

  async function runStart(vehicle: TripVehicle): Promise<StartResult> {
    state.setValue({ phase: 'starting' });
    const releaseSignOutLock = dependencies.session.acquireSignOutLock();
    try {
      if (!(await ensurePermission('location'))) {
        return 'location_denied';
      }
      await ensurePermission('camera');
      const trip = await openTrip(dependencies, {
        vehicle,
        maintenance,
        onIdleTimeout: () => requestStop('idle_timeout'),
      });
      current = { trip, releaseSignOutLock };
      state.setValue({ phase: 'recording', trip });
      return 'started';
    } finally {
      if (!current) {
        state.setValue({ phase: 'idle', finishedTripId: null });
        releaseSignOutLock();
      }
    }
  }

  async function runStop(
    { trip, releaseSignOutLock }: NonNullable<typeof current>,
    cause: StopCause,
  ): Promise<void> {
    state.setValue({ phase: 'finalising', trip });
    try {
      await trip.closeTrip(cause);
    } catch (error) {
      crashReporter.reportError(error);
      state.setValue({ phase: 'unsaved', trip });
      return;
    }
    current = null;
    state.setValue({ phase: 'idle', finishedTripId: trip.tripId });
    releaseSignOutLock();
    if (cause === 'idle_timeout') {
      await notifications
        .showNotification(IDLE_END_NOTIFICATION)
        .catch(crashReporter.reportError);
    }
  }

  function requestStop(cause: StopCause): Promise<void> {
    if (current && state.getValue().phase !== 'finalising') {
      lastStop = runStop(current, cause);
    }
    return lastStop;
  }

  return {
    state,
    startTrip(vehicle) {
      if (state.getValue().phase === 'idle') {
        lastStart = runStart(vehicle);
      }
      return lastStart;
    },
    stopTrip: () => requestStop('driver'),
    saveClip() {
      if (state.getValue().phase === 'recording') {
        current?.trip.saveClip();
      }
    },
  };
}
