import type { Image } from 'react-native-nitro-image';
import {
  type CameraFrameOutput,
  HybridFrameConverter,
} from 'react-native-vision-camera';
import { provider } from 'react-native-vision-camera-worklets';
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';

import type {
  EncodedFrame,
  FrameEncoder,
  FrameRequest,
} from '../../interfaces/camera.interface';

/** Encodes on the frame output's own thread. Frames that nobody requested are only disposed. */
export function startFrameEncoder(
  frameOutput: CameraFrameOutput,
): FrameEncoder & { stopEncoder(): void } {
  const runtime = provider.createRuntimeForThread(frameOutput.thread);
  const pendingRequest = createSynchronizable<FrameRequest | null>(null);
  let currentListener: ((frame: EncodedFrame) => void) | undefined;

  function deliverFrame(
    jpeg: ArrayBuffer,
    width: number,
    height: number,
  ): void {
    currentListener?.({ jpeg, width, height });
  }

  runtime.setOnFrameCallback(frameOutput, frame => {
    'worklet';
    let sourceImage: Image | undefined;
    let resizedImage: Image | undefined;
    try {
      const request = pendingRequest.getBlocking();
      if (request === null) {
        return;
      }
      pendingRequest.setBlocking(null);
      sourceImage = HybridFrameConverter.convertFrameToImage(frame);
      const scale = Math.min(
        1,
        request.longEdgePx / Math.max(sourceImage.width, sourceImage.height),
      );
      // On iOS, resize also applies the image's orientation to its pixels.
      resizedImage = sourceImage.resize(
        Math.round(sourceImage.width * scale),
        Math.round(sourceImage.height * scale),
      );
      const { buffer, width, height } = resizedImage.toEncodedImageData(
        'jpg',
        request.quality,
      );
      scheduleOnRN(deliverFrame, buffer, width, height);
    } finally {
      // With scale 1 both images can share one Android Bitmap, so disposal follows encoding.
      frame.dispose();
      resizedImage?.dispose();
      sourceImage?.dispose();
    }
  });

  return {
    requestFrame({ longEdgePx, quality }, onEncoded) {
      currentListener = onEncoded;
      pendingRequest.setBlocking({ longEdgePx, quality });
    },
    stopEncoder() {
      currentListener = undefined;
      runtime.setOnFrameCallback(frameOutput, undefined);
    },
  };
}
