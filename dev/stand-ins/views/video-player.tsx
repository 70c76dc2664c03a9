import { noop } from 'es-toolkit/function';
import {
  type FC,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
} from 'react';
import { View } from 'react-native';

import type { Network } from '../../../src/core/interfaces/network.interface';
import type {
  VideoPlayerProps,
  VideoSource,
} from '../../../src/core/interfaces/video-player.interface';
import type { FakeFileSystem } from '../../../test/fakes/file-system.fake';
import { fetchOverNetwork } from '../../../test/fakes/file-transfer.fake';
import { createFileBlob } from '../file-system';

function applyPause(video: HTMLVideoElement, isPaused: boolean): void {
  if (isPaused) {
    video.pause();
  } else {
    // play() rejects when a pause or another source interrupts it. Real failures raise `error`.
    video.play().catch(noop);
  }
}

export function createVideoPlayer(
  fileSystem: FakeFileSystem,
  network: Network,
): FC<VideoPlayerProps> {
  /** A video element cannot send headers, so a remote source is downloaded first. */
  async function loadBlob(
    source: VideoSource,
    signal: AbortSignal,
  ): Promise<Blob> {
    if ('path' in source) {
      return createFileBlob(fileSystem.readFile(source.path), source.mediaType);
    }
    const response = await fetchOverNetwork(network, source.url, {
      headers: source.headers,
      signal,
    });
    if (!response.ok) {
      throw new Error(`GET ${source.url} returned status ${response.status}`);
    }
    return response.blob();
  }

  return function VideoPlayer({
    ref,
    source,
    isPaused,
    onLoad,
    onProgress,
    onEnd,
    onError,
    style,
  }) {
    const videoRef = useRef<HTMLVideoElement>(null);
    const reportLoadError = useEffectEvent(onError);

    useImperativeHandle(ref, () => ({
      seekTo(positionMs) {
        videoRef.current!.currentTime = positionMs / 1000;
      },
    }));

    useEffect(() => {
      const video = videoRef.current!;
      const controller = new AbortController();
      const { signal } = controller;
      loadBlob(source, signal).then(
        blob =>
          signal.aborted ||
          video.setAttribute('src', URL.createObjectURL(blob)),
        () => signal.aborted || reportLoadError(),
      );
      return () => {
        controller.abort();
        URL.revokeObjectURL(video.src);
        video.removeAttribute('src');
        video.load();
      };
    }, [source]);

    useEffect(() => applyPause(videoRef.current!, isPaused), [isPaused]);

    return (
      <View style={style} testID="video-player">
        <video
          ref={videoRef}
          className="native-view"
          muted
          playsInline
          onLoadedMetadata={({ currentTarget: video }) => {
            video.currentTime = source.startPositionMs / 1000;
            applyPause(video, isPaused);
            onLoad();
          }}
          onTimeUpdate={({ currentTarget: video }) =>
            video.paused || onProgress(video.currentTime * 1000)
          }
          onEnded={() => onEnd()}
          onError={() => onError()}
        />
      </View>
    );
  };
}
