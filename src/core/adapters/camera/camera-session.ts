import { noop } from 'es-toolkit/function';
import { withTimeout } from 'es-toolkit/promise';
import {
  type CameraPreviewOutput,
  VisionCamera,
} from 'react-native-vision-camera';

import type {
  CameraSession,
  CameraSessionOptions,
} from '../../interfaces/camera.interface';
import type { Observable } from '../../state/observable';
import { connectOutputs } from './camera-outputs';
import { createFrameEncoder } from './frame-encoder';
import { createSegmentRecorder } from './segment-recorder';

const START_TIMEOUT_MS = 10_000;

export async function openCameraSession(
  options: CameraSessionOptions,
  activePreview: Observable<CameraPreviewOutput | undefined>,
): Promise<CameraSession> {
  const session = await VisionCamera.createCameraSession(false);
  // The device's orientation is right even when the driver has locked screen rotation.
  const orientationManager = VisionCamera.createOrientationManager('device');
  const cleanups: (() => void)[] = [];

  async function closeSession(): Promise<void> {
    cleanups.splice(0).forEach(cleanup => cleanup());
    await session.stop();
    await session.configure([]);
  }

  /** `session.start` resolves before the camera delivers frames. */
  function startSession(): Promise<void> {
    return new Promise((resolve, reject) => {
      let handleFailure: (error: Error) => void = reject;
      const subscriptions = [
        session.addOnStartedListener(() => {
          handleFailure = options.onUnavailable;
          resolve();
        }),
        session.addOnErrorListener(error => handleFailure(error)),
        session.addOnInterruptionStartedListener(reason =>
          handleFailure(new Error(`Camera interrupted: ${reason}`)),
        ),
      ];
      cleanups.push(() =>
        subscriptions.forEach(subscription => subscription.remove()),
      );
      session.start().catch(reject);
    });
  }

  try {
    const { controller, previewOutput, videoOutput, frameOutput } =
      await connectOutputs(session, options);
    const frameEncoder = frameOutput && createFrameEncoder(frameOutput);
    orientationManager.startOrientationUpdates(orientation => {
      if (frameOutput) {
        frameOutput.outputOrientation = orientation;
      }
    });
    activePreview.setValue(previewOutput);
    cleanups.push(() => {
      frameEncoder?.stopEncoder();
      orientationManager.stopOrientationUpdates();
      activePreview.setValue(undefined);
    });
    await withTimeout(startSession, START_TIMEOUT_MS);

    return {
      frameEncoder,
      closeSession,
      createRecorder: (path, maxDurationS) =>
        createSegmentRecorder(videoOutput, {
          path,
          maxDurationS,
          getOrientation: () => orientationManager.currentOrientation ?? 'up',
        }),
      lockFocus: () =>
        controller.focusTo(
          VisionCamera.createNormalizedMeteringPoint(0.5, 0.5),
          {
            modes: ['AF'],
            adaptiveness: 'locked',
            autoResetAfter: null,
          },
        ),
    };
  } catch (error) {
    // Closing can fail for the same cause, and must not replace `error`.
    await closeSession().catch(noop);
    throw error;
  }
}
