import { createSegmentRecorder } from '../camera/segment-recorder';

jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { DocumentDir: '/documents' } },
}));

async function startRecorder() {
  const nativeRecorder = {
    recordedFileSize: 500,
    startRecording: jest.fn(async () => {}),
    stopRecording: jest.fn(async () => {}),
  };
  const videoOutput = {
    outputOrientation: 'up',
    createRecorder: jest.fn(async () => nativeRecorder),
  };
  const recorder = await createSegmentRecorder(videoOutput, {
    path: 'video/0.mov',
    maxDurationS: 60,
    getOrientation: () => 'left',
  });
  await recorder.startRecording(() => {});
  return {
    recorder,
    nativeRecorder,
    videoOutput,
    finishRecording: nativeRecorder.startRecording.mock.lastCall[0],
  };
}

it('records to an absolute path without a URL scheme', async () => {
  const { videoOutput } = await startRecorder();

  expect(videoOutput.createRecorder).toHaveBeenCalledWith({
    filePath: '/documents/video/0.mov',
    maxDuration: 60,
  });
});

it('applies the device orientation at the start of a segment', async () => {
  const { videoOutput } = await startRecorder();

  expect(videoOutput.outputOrientation).toBe('left');
});

it('does not stop the shared output through a finished recorder', async () => {
  const { recorder, nativeRecorder, finishRecording } = await startRecorder();

  finishRecording();

  await expect(recorder.stopRecording()).rejects.toThrow('not recording');
  expect(nativeRecorder.stopRecording).not.toHaveBeenCalled();
});

it('reports no bytes after it has finished', async () => {
  const { recorder, finishRecording } = await startRecorder();

  finishRecording();

  expect(recorder.getRecordedBytes()).toBe(0);
});
