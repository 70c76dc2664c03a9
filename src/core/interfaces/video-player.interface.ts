import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { HttpRequestTarget } from './file-transfer.interface';

export type VideoSource = { mediaType: string } & (
  { path: string } | HttpRequestTarget
);

export interface VideoPlayerHandle {
  /** Valid after `onLoad`. */
  seekTo(positionMs: number): void;
}

export interface VideoPlayerProps {
  ref?: Ref<VideoPlayerHandle>;
  /** A new `source` object loads the file again, at `startPositionMs`. */
  source: VideoSource & { startPositionMs: number };
  isPaused: boolean;
  onLoad(): void;
  /** Called about four times a second during playback. */
  onProgress(positionMs: number): void;
  onEnd(): void;
  onError(): void;
  style?: StyleProp<ViewStyle>;
}
