import {
  type CameraController,
  type CameraFrameOutput,
  type CameraOutput,
  type CameraPreviewOutput,
  type CameraSession,
  type CameraVideoOutput,
  CommonDynamicRanges,
  CommonResolutions,
  VisionCamera,
} from 'react-native-vision-camera';

import type { CameraSessionOptions } from '../../interfaces/camera.interface';

const RESOLUTIONS = {
  '720p': CommonResolutions.HD_16_9,
  '1080p': CommonResolutions.FHD_16_9,
};

export interface CameraOutputs {
  controller: CameraController;
  previewOutput: CameraPreviewOutput;
  videoOutput: CameraVideoOutput;
  /** Null when the camera refuses a third output. */
  frameOutput: CameraFrameOutput | null;
}

function createFrameOutput(): CameraFrameOutput {
  return VisionCamera.createFrameOutput({
    targetResolution: { width: 360, height: 640 },
    pixelFormat: 'yuv',
    dropFramesWhileBusy: true,
    allowDeferredStart: false,
    enableCameraMatrixDelivery: false,
    enablePhysicalBufferRotation: false,
    enablePreviewSizedOutputBuffers: false,
  });
}

/** Connects every output at once, because reconfiguring the session later would end the open segment. */
export async function connectOutputs(
  session: CameraSession,
  options: CameraSessionOptions,
): Promise<CameraOutputs> {
  const previewOutput = VisionCamera.createPreviewOutput();
  const videoOutput = VisionCamera.createVideoOutput({
    targetResolution: RESOLUTIONS[options.quality],
    targetBitRate: options.bitsPerSecond,
    enableAudio: options.isAudioEnabled,
    // A QuickTime file cut off by a kill plays up to its last fragment. Android always writes MP4.
    fileType: 'mov',
  });

  async function configureSession(
    frameOutput: CameraFrameOutput | null,
  ): Promise<CameraOutputs> {
    const outputs: CameraOutput[] = frameOutput
      ? [previewOutput, videoOutput, frameOutput]
      : [previewOutput, videoOutput];
    const [controller] = await session.configure(
      [
        {
          input: 'back',
          outputs: outputs.map(output => ({ output, mirrorMode: 'auto' })),
          constraints: [
            { resolutionBias: videoOutput },
            { fps: 30 },
            { videoDynamicRange: CommonDynamicRanges.ANY_SDR },
            { videoStabilizationMode: 'off' },
          ],
        },
      ],
      {
        allowBackgroundAudioPlayback: true,
        allowHapticsAndSystemSoundsPlayback: true,
      },
    );
    return { controller, previewOutput, videoOutput, frameOutput };
  }

  const outputs = await configureSession(createFrameOutput()).catch(() =>
    configureSession(null),
  );
  // iOS defaults to HEVC, which many recipients cannot play. Android lists no codecs.
  if (videoOutput.getSupportedVideoCodecs().includes('h264')) {
    await videoOutput.setOutputSettings({ codec: 'h264' });
  }
  return outputs;
}
