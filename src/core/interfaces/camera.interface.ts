export type VideoQuality = '720p' | '1080p';

export interface CameraSessionOptions {
  quality: VideoQuality;
  bitsPerSecond: number;
  isAudioEnabled: boolean;
  /** The session failed, or the OS took the camera or microphone. Close it and open another. */
  onUnavailable(error: Error): void;
}

/** Writes one file. It is single-use, and two recorders must never run at once. */
export interface SegmentRecorder {
  /**
   * Resolves once frames are being written. `onFinished` is called once, when the file is closed:
   * at `maxDurationS`, after `stopRecording`, or early when the camera is lost (not always with an
   * `error`). The file may be playable after an error.
   */
  startRecording(onFinished: (error?: Error) => void): Promise<void>;
  /** Rejects if the recorder has already finished. */
  stopRecording(): Promise<void>;
  /** Returns 0 before the start and after the end. */
  getRecordedBytes(): number;
}

export interface FrameRequest {
  longEdgePx: number;
  /** JPEG quality, 0–100. */
  quality: number;
}

export interface EncodedFrame {
  jpeg: ArrayBuffer;
  width: number;
  height: number;
}

export interface FrameEncoder {
  /**
   * Encodes the next camera frame and passes it to `onEncoded`, which is never called if the
   * camera stops first. A new request replaces a pending one. Without a request nothing is encoded.
   */
  requestFrame(
    request: FrameRequest,
    onEncoded: (frame: EncodedFrame) => void,
  ): void;
}

export interface CameraSession {
  /** Null when the camera cannot deliver frames while it records. */
  frameEncoder: FrameEncoder | null;
  /** `path` is a `FileSystem` path whose directory exists. An empty file may appear there at once. */
  createRecorder(path: string, maxDurationS: number): Promise<SegmentRecorder>;
  lockFocus(): Promise<void>;
  closeSession(): Promise<void>;
}

export interface Camera {
  videoFormat: { extension: string; mediaType: string };
  /** Resolves once the camera runs. `views.CameraPreview` shows the open session. */
  openSession(options: CameraSessionOptions): Promise<CameraSession>;
}
