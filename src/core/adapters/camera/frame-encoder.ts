import { Platform } from 'react-native';
import type { EncodedImageData, Image } from 'react-native-nitro-image';
import {
  type CameraFrameOutput,
  type Frame,
  HybridFrameConverter,
} from 'react-native-vision-camera';
import { provider } from 'react-native-vision-camera-worklets';
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';

import type {
  EncodedFrame,
  FrameEncoder,
  FrameRequest,
} from '../../interfaces/camera.interface';
import type { Unsubscribe } from '../../interfaces/subscription.interface';

const IS_ANDROID = Platform.OS === 'android';

function encodeFrame(frame: Frame, request: FrameRequest): EncodedImageData {
  'worklet';
  const sourceImage = HybridFrameConverter.convertFrameToImage(frame);
  let resizedImage: Image | undefined;
  let rotatedImage: Image | undefined;
  try {
    const scale = Math.min(
      1,
      request.longEdgePx / Math.max(sourceImage.width, sourceImage.height),
    );
    // On iOS, resize also applies the image's orientation to its pixels.
    resizedImage = sourceImage.resize(
      Math.round(sourceImage.width * scale),
      Math.round(sourceImage.height * scale),
    );
    // On Android, VisionCamera 5.2.3 rotates by 270° where CameraX asks for 90°, and the reverse.
    const isSideways =
      frame.orientation === 'left' || frame.orientation === 'right';
    if (IS_ANDROID && isSideways) {
      rotatedImage = resizedImage.rotate(180);
    }
    return (rotatedImage ?? resizedImage).toEncodedImageData(
      'jpg',
      request.quality,
    );
  } finally {
    // With scale 1, resize can return the source's Android Bitmap, so disposal follows encoding.
    rotatedImage?.dispose();
    resizedImage?.dispose();
    sourceImage.dispose();
  }
}

/**
 * Encodes on the frame output's own thread. Its worklet runtime starts with the first request, so a
 * trip that never goes live runs no JavaScript per frame.
 */
export function createFrameEncoder(
  frameOutput: CameraFrameOutput,
): FrameEncoder & { stopEncoder(): void } {
  const pendingRequest = createSynchronizable<FrameRequest | null>(null);
  let currentListener: ((frame: EncodedFrame) => void) | undefined;
  let unsubscribeFromFrames: Unsubscribe | undefined;

  function deliverFrame(
    jpeg: ArrayBuffer,
    width: number,
    height: number,
  ): void {
    currentListener?.({ jpeg, width, height });
  }

  function subscribeToFrames(): Unsubscribe {
    const runtime = provider.createRuntimeForThread(frameOutput.thread);
    runtime.setOnFrameCallback(frameOutput, frame => {
      'worklet';
      try {
        const request = pendingRequest.getBlocking();
        if (request !== null) {
          pendingRequest.setBlocking(null);
          const { buffer, width, height } = encodeFrame(frame, request);
          scheduleOnRN(deliverFrame, buffer, width, height);
        }
      } finally {
        frame.dispose();
      }
    });
    return () => runtime.setOnFrameCallback(frameOutput, undefined);
  }

  return {
    requestFrame({ longEdgePx, quality }, onEncoded) {
      currentListener = onEncoded;
      pendingRequest.setBlocking({ longEdgePx, quality });
      unsubscribeFromFrames ??= subscribeToFrames();
    },
    stopEncoder() {
      currentListener = undefined;
      unsubscribeFromFrames?.();
    },
  };
}
