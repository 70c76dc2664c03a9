import type {
  CameraOrientation,
  CameraVideoOutput,
} from 'react-native-vision-camera';

import type { SegmentRecorder } from '../../interfaces/camera.interface';
import { resolvePath } from '../files/native-paths';

interface SegmentRecorderOptions {
  path: string;
  maxDurationS: number;
  getOrientation(): CameraOrientation;
}

export async function createSegmentRecorder(
  videoOutput: CameraVideoOutput,
  { path, maxDurationS, getOrientation }: SegmentRecorderOptions,
): Promise<SegmentRecorder> {
  const recorder = await videoOutput.createRecorder({
    filePath: resolvePath(path),
    maxDuration: maxDurationS,
  });
  // On iOS all recorders share one native output, so a finished recorder would act on its successor.
  let isActive = false;

  return {
    async startRecording(onFinished) {
      function finishRecording(error?: Error): void {
        isActive = false;
        onFinished(error);
      }
      // A file has one orientation, so it changes only between segments.
      if (videoOutput.outputOrientation !== getOrientation()) {
        videoOutput.outputOrientation = getOrientation();
      }
      isActive = true;
      try {
        await recorder.startRecording(() => finishRecording(), finishRecording);
      } catch (error) {
        isActive = false;
        throw error;
      }
    },
    async stopRecording() {
      if (!isActive) {
        throw new Error(`The recorder for ${path} is not recording`);
      }
      await recorder.stopRecording();
    },
    getRecordedBytes: () => (isActive ? recorder.recordedFileSize : 0),
  };
}
