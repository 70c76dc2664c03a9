import type { AppLifecycle } from '../../src/core/interfaces/app-lifecycle.interface';
import type {
  Camera,
  CameraSession,
  CameraSessionOptions,
  EncodedFrame,
  FrameEncoder,
  FrameRequest,
} from '../../src/core/interfaces/camera.interface';
import type { FakeClock } from './clock.fake';
import { createSparseFile, type FakeFileSystem } from './file-system.fake';
import type { FakePermissions } from './permissions.fake';
import {
  createFakeSegmentRecorder,
  type FakeSegmentRecorder,
  type StartEncoding,
} from './segment-recorder.fake';

export interface FakeCamera extends Camera {
  /** Assign a field to inject a fault. */
  faults: {
    openError: Error | null;
    startError: Error | null;
    /** Time from the end of a file to `onFinished`. `Infinity` never calls back. */
    callbackDelayMs: number;
    isFrameEncoderMissing: boolean;
  };
  /** Every recorder created so far, oldest first. */
  recorders: FakeSegmentRecorder[];
  getActiveRecorder(): FakeSegmentRecorder | null;
  /** Returns null when no session is open. */
  getSessionOptions(): CameraSessionOptions | null;
  isRunning(): boolean;
  isFocusLocked(): boolean;
  /** The OS takes the camera: calls `onUnavailable` and ends the file without an error. */
  interruptSession(error?: Error): void;
  getFrameRequest(): FrameRequest | null;
  /** Answers the pending frame request, if there is one. */
  emitFrame(): Promise<void>;
}

interface FakeCameraOptions {
  appLifecycle: AppLifecycle;
  clock: FakeClock;
  fileSystem: FakeFileSystem;
  permissions: FakePermissions;
  startEncoding?: StartEncoding;
  encodeFrame?(request: FrameRequest): Promise<EncodedFrame>;
}

interface SessionState {
  options: CameraSessionOptions;
  isRunning: boolean;
  isFocusLocked: boolean;
  lastStartedRecorder: FakeSegmentRecorder | null;
  frameRequest: Parameters<FrameEncoder['requestFrame']> | null;
}

const startEmptyEncoding: StartEncoding =
  () => async (_durationMs, sizeBytes) =>
    createSparseFile(sizeBytes);

async function encodeEmptyFrame(request: FrameRequest): Promise<EncodedFrame> {
  const width = request.longEdgePx;
  const height = Math.round((width * 9) / 16);
  const sizeBytes = Math.round((width * height * request.quality) / 800);
  return { jpeg: new ArrayBuffer(sizeBytes), width, height };
}

/** Files grow at the session's bitrate. The camera stops in the background and without permission. */
export function createFakeCamera({
  appLifecycle,
  clock,
  fileSystem,
  permissions,
  startEncoding = startEmptyEncoding,
  encodeFrame = encodeEmptyFrame,
}: FakeCameraOptions): FakeCamera {
  const recorders: FakeSegmentRecorder[] = [];
  const faults: FakeCamera['faults'] = {
    openError: null,
    startError: null,
    callbackDelayMs: 0,
    isFrameEncoderMissing: false,
  };
  let openState: SessionState | null = null;

  function findAccessError(options: CameraSessionOptions): Error | null {
    if (!appLifecycle.isForeground.getValue()) {
      return new Error('The camera is unavailable in the background');
    }
    if (!permissions.isGranted('camera')) {
      return new Error('The camera permission is not granted');
    }
    return options.isAudioEnabled && !permissions.isGranted('microphone')
      ? new Error('isAudioEnabled requires the microphone permission')
      : null;
  }

  async function stopSession(state: SessionState): Promise<void> {
    state.isRunning = false;
    state.frameRequest = null;
    await state.lastStartedRecorder?.finishRecording();
  }

  function interruptSession(error = new Error('The camera is in use')): void {
    if (openState?.isRunning) {
      stopSession(openState);
      openState.options.onUnavailable(error);
    }
  }

  function enforceAccess(): void {
    const error = openState && findAccessError(openState.options);
    if (error) {
      interruptSession(error);
    }
  }

  function assertRunning(state: SessionState): void {
    if (!state.isRunning) {
      throw new Error('The camera session is not running');
    }
  }

  function assertCanStart(state: SessionState): void {
    assertRunning(state);
    const previous = state.lastStartedRecorder;
    if (previous && previous.getState() !== 'closed') {
      throw new Error(`The recorder of "${previous.path}" has not finished`);
    }
    if (faults.startError) {
      throw faults.startError;
    }
  }

  function createSession(state: SessionState): CameraSession {
    const frameEncoder: FrameEncoder = {
      requestFrame(...frameRequest) {
        state.frameRequest = state.isRunning ? frameRequest : null;
      },
    };
    return {
      frameEncoder: faults.isFrameEncoderMissing ? null : frameEncoder,
      async createRecorder(path, maxDurationS) {
        assertRunning(state);
        await fileSystem.writeFile(path, createSparseFile(0));
        const recorder = createFakeSegmentRecorder({
          clock,
          fileSystem,
          path,
          maxDurationS,
          startEncoding,
          bitsPerSecond: state.options.bitsPerSecond,
          getCallbackDelayMs: () => faults.callbackDelayMs,
          acquireCamera() {
            assertCanStart(state);
            state.lastStartedRecorder = recorder;
          },
        });
        recorders.push(recorder);
        return recorder;
      },
      async lockFocus() {
        assertRunning(state);
        state.isFocusLocked = true;
      },
      async closeSession() {
        if (openState === state) {
          openState = null;
        }
        await stopSession(state);
      },
    };
  }

  appLifecycle.isForeground.subscribe(enforceAccess);
  permissions.statuses.subscribe(enforceAccess);

  return {
    faults,
    recorders,
    interruptSession,
    videoFormat: { extension: 'mp4', mediaType: 'video/mp4' },
    getSessionOptions: () => openState?.options ?? null,
    isRunning: () => openState?.isRunning ?? false,
    isFocusLocked: () => openState?.isFocusLocked ?? false,
    getFrameRequest: () => openState?.frameRequest?.[0] ?? null,
    getActiveRecorder() {
      const recorder = openState?.lastStartedRecorder;
      return recorder?.getState() === 'recording' ? recorder : null;
    },
    async openSession(options) {
      if (openState) {
        throw new Error('The previous camera session has not been closed');
      }
      const error = faults.openError ?? findAccessError(options);
      if (error) {
        throw error;
      }
      openState = {
        options,
        isRunning: true,
        isFocusLocked: false,
        lastStartedRecorder: null,
        frameRequest: null,
      };
      return createSession(openState);
    },
    async emitFrame() {
      const state = openState;
      if (state?.frameRequest) {
        const [request, onEncoded] = state.frameRequest;
        state.frameRequest = null;
        const frame = await encodeFrame(request);
        if (state.isRunning) {
          onEncoded(frame);
        }
      }
    },
  };
}
