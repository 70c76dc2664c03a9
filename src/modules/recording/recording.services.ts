import { noop } from 'es-toolkit/function';

import type { RecordingDependencies } from './interfaces/recording-dependencies.interface';
import { createRecorder, type Recorder } from './services/recorder.service';
import { createRecovery, type Recovery } from './services/recovery.service';
import { createSegmentMaintenance } from './services/segment-maintenance.service';
import { waitWithTimeout } from './utils/timeout.util';

/** After this the app opens, and recovery continues in the background. */
const LAUNCH_TIMEOUT_MS = 3_000;

export interface RecordingServices {
  recorder: Recorder;
  recovery: Recovery;
  /** Recovers from a kill. Called at launch, before the first screen. */
  prepareRecording(): Promise<void>;
  /** Resolves once the scheduled eviction and hashing have finished. */
  waitForMaintenance(): Promise<void>;
  /** Called before the account's database is closed. */
  stopBackgroundWork(): Promise<void>;
}

export function createRecordingServices(
  dependencies: RecordingDependencies,
): RecordingServices {
  const maintenance = createSegmentMaintenance(dependencies);
  const recorder = createRecorder(dependencies, maintenance);
  const recovery = createRecovery(dependencies, tripId => {
    const state = recorder.state.getValue();
    return 'trip' in state && state.trip.tripId === tripId;
  });

  return {
    recorder,
    recovery,
    prepareRecording: () =>
      waitWithTimeout(
        recovery.recoverTrips().then(maintenance.scheduleHashing),
        {
          clock: dependencies.adapters.clock,
          timeoutMs: LAUNCH_TIMEOUT_MS,
          name: 'recoverTrips',
        },
      ).catch(noop),
    waitForMaintenance: maintenance.waitUntilIdle,
    stopBackgroundWork() {
      recovery.stopRetries();
      return maintenance.stopMaintenance();
    },
  };
}
