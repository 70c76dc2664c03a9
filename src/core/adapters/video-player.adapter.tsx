import { type ReactElement, useImperativeHandle, useMemo, useRef } from 'react';
import Video, {
  type ReactVideoSource,
  type VideoRef,
} from 'react-native-video';

import { createId } from '../../shared/utils/id.util';
import type { VideoPlayerProps } from '../interfaces/video-player.interface';
import { resolvePath } from './files/native-paths';

function toNativeSource(source: VideoPlayerProps['source']): ReactVideoSource {
  const startPosition = Math.round(source.startPositionMs);
  return 'path' in source
    ? { uri: `file://${resolvePath(source.path)}`, startPosition }
    : { uri: source.url, headers: source.headers, startPosition };
}

export function VideoPlayer({
  ref,
  source,
  isPaused,
  onLoad,
  onProgress,
  onEnd,
  onError,
  style,
}: VideoPlayerProps): ReactElement {
  const videoRef = useRef<VideoRef>(null);
  // The native view ignores a source equal to its current one, so each source gets its own view.
  const { key, nativeSource } = useMemo(
    () => ({ key: createId(), nativeSource: toNativeSource(source) }),
    [source],
  );

  useImperativeHandle(
    ref,
    () => ({ seekTo: positionMs => videoRef.current?.seek(positionMs / 1000) }),
    [],
  );

  return (
    <Video
      key={key}
      ref={videoRef}
      source={nativeSource}
      paused={isPaused}
      resizeMode="contain"
      progressUpdateInterval={250}
      mixWithOthers="mix"
      disableFocus
      onLoad={() => onLoad()}
      onProgress={({ currentTime }) => onProgress(currentTime * 1000)}
      onEnd={onEnd}
      onError={() => onError()}
      style={style}
    />
  );
}
