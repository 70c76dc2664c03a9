export interface RecordingServices {
  prepareRecording(): Promise<void>;
}

export function createRecordingServices(
  _dependencies: object,
): RecordingServices {
  return { async prepareRecording() {} };
}
