import { createElement, type FC, useImperativeHandle } from 'react';

import type { VideoPlayerProps } from '../../src/core/interfaces/video-player.interface';
import type { NativeViews } from '../../src/core/interfaces/views.interface';

export interface FakeViews extends NativeViews {
  /** The argument of each `seekTo` call on a video player. */
  seekPositionsMs: number[];
}

/** Renders a host element that carries the props, so a test can read them and fire their events. */
export function createFakeView<Props extends object>(
  testID: string,
): FC<Props> {
  return props => createElement('FakeView', { ...props, testID });
}

export function createFakeViews(): FakeViews {
  const seekPositionsMs: number[] = [];
  const VideoView = createFakeView('video-player');

  const VideoPlayer: FC<VideoPlayerProps> = ({ ref, ...props }) => {
    useImperativeHandle(ref, () => ({
      seekTo: positionMs => seekPositionsMs.push(positionMs),
    }));
    return createElement(VideoView, props);
  };

  return {
    seekPositionsMs,
    VideoPlayer,
    CameraPreview: createFakeView('camera-preview'),
    DatePicker: createFakeView('date-picker'),
    LiveFrame: createFakeView('live-frame'),
    TileMap: null,
    RootHost: () => null,
  };
}
