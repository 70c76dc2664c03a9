import type { RecordingDependencies } from './interfaces/recording-dependencies.interface';
import { createRecorder, type Recorder } from './services/recorder.service';
import { createRecovery, type Recovery } from './services/recovery.service';
import { createSegmentMaintenance } from './services/segment-maintenance.service';

export interface RecordingServices {
  recorder: Recorder;
  recovery: Recovery;
  /** Recovers from a kill. Called at launch, before the first screen. */
  prepareRecording(): Promise<void>;
  /** Resolves once eviction and hashing no longer use the database. */
  waitForMaintenance(): Promise<void>;
}

export function createRecordingServices(
  dependencies: RecordingDependencies,
): RecordingServices {
  const maintenance = createSegmentMaintenance(dependencies);
  const recovery = createRecovery(dependencies);

  return {
    recorder: createRecorder(dependencies, maintenance),
    recovery,
    async prepareRecording() {
      await recovery.recoverTrips();
      maintenance.scheduleHashing();
    },
    waitForMaintenance: maintenance.waitUntilIdle,
  };
}
