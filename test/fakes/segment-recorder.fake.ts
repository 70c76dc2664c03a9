import type { SegmentRecorder } from '../../src/core/interfaces/camera.interface';
import type { Unsubscribe } from '../../src/core/interfaces/subscription.interface';
import type { FakeClock } from './clock.fake';
import {
  createSparseFile,
  type FakeFileSystem,
  type SparseFile,
} from './file-system.fake';

const FLUSH_INTERVAL_MS = 1000;

/** Starts encoding one video, and returns the function that finishes its file. */
export type StartEncoding = () => (
  durationMs: number,
  sizeBytes: number,
) => Promise<SparseFile>;

export interface FakeSegmentRecorder extends SegmentRecorder {
  path: string;
  getState(): 'created' | 'recording' | 'closing' | 'closed';
  /** The file stops growing and `maxDurationS` no longer ends it. */
  stallRecording(): void;
  /** Closes the file, if it is being written, and calls `onFinished`. */
  finishRecording(error?: Error): Promise<void>;
}

interface RecorderOptions {
  clock: FakeClock;
  fileSystem: FakeFileSystem;
  path: string;
  maxDurationS: number;
  bitsPerSecond: number;
  startEncoding: StartEncoding;
  /** Throws if the session cannot start a recorder now. */
  acquireCamera(): void;
  getCallbackDelayMs(): number;
}

export function createFakeSegmentRecorder(
  options: RecorderOptions,
): FakeSegmentRecorder {
  const { clock, fileSystem, path } = options;
  let state: ReturnType<FakeSegmentRecorder['getState']> = 'created';
  let startedAtMs = 0;
  let stalledAtMs: number | null = null;
  let intervalStoppers: Unsubscribe[] = [];
  let finishEncoding: ReturnType<StartEncoding>;
  let notifyFinished: (error?: Error) => void;

  const getDurationMs = (): number =>
    Math.max(0, (stalledAtMs ?? clock.getNowMs()) - startedAtMs);
  const getSizeBytes = (): number =>
    Math.round((getDurationMs() * options.bitsPerSecond) / 8000);
  const stopIntervals = (): void => intervalStoppers.forEach(stop => stop());

  /** Writing to a deleted file succeeds and does not restore it. */
  async function writeFile(file: SparseFile): Promise<void> {
    if (fileSystem.hasPath(path)) {
      await fileSystem.writeFile(path, file);
    }
  }

  function closeRecorder(error?: Error): void {
    state = 'closed';
    notifyFinished(error);
  }

  async function finishRecording(error?: Error): Promise<void> {
    if (state !== 'recording') {
      return;
    }
    state = 'closing';
    stopIntervals();
    await writeFile(await finishEncoding(getDurationMs(), getSizeBytes()));
    const delayMs = options.getCallbackDelayMs();
    if (delayMs === 0) {
      closeRecorder(error);
      return;
    }
    const stopDelay = clock.startNativeInterval(() => {
      stopDelay();
      closeRecorder(error);
    }, delayMs);
  }

  return {
    path,
    finishRecording,
    getState: () => state,
    getRecordedBytes: () => (state === 'recording' ? getSizeBytes() : 0),
    async startRecording(onFinished) {
      if (state !== 'created') {
        throw new Error(`The recorder of "${path}" is single-use`);
      }
      options.acquireCamera();
      state = 'recording';
      startedAtMs = clock.getNowMs();
      notifyFinished = onFinished;
      intervalStoppers = [
        clock.startNativeInterval(finishRecording, options.maxDurationS * 1000),
        clock.startNativeInterval(
          () => writeFile(createSparseFile(getSizeBytes())),
          FLUSH_INTERVAL_MS,
        ),
      ];
      finishEncoding = options.startEncoding();
    },
    async stopRecording() {
      if (state !== 'recording') {
        throw new Error(
          `Cannot stop the recorder of "${path}": it is ${state}`,
        );
      }
      // Not awaited: on a phone, onFinished may follow the result of stopRecording.
      finishRecording();
    },
    stallRecording() {
      stalledAtMs ??= clock.getNowMs();
      stopIntervals();
    },
  };
}
