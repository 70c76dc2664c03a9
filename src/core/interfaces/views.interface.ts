import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { EncodedFrame } from './camera.interface';
import type { TileMapProps } from './map.interface';
import type { VideoPlayerProps } from './video-player.interface';

export interface CameraPreviewProps {
  style?: StyleProp<ViewStyle>;
}

export interface LiveFrameProps {
  frame: EncodedFrame;
  style?: StyleProp<ViewStyle>;
}

/** Mount it to ask for one date: Android opens a dialog, and iOS shows a calendar in place. */
export interface DatePickerProps {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  accessibilityLabel: string;
  onSelect(date: Date): void;
  onDismiss(): void;
}

export interface NativeViews {
  CameraPreview: ComponentType<CameraPreviewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  LiveFrame: ComponentType<LiveFrameProps>;
  /** Null when the build has no map provider. */
  TileMap: ComponentType<TileMapProps> | null;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  /** Mounted once at the root, for capabilities whose library is a hook or a component. */
  RootHost: ComponentType;
}
