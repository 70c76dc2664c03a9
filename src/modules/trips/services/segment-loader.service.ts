import type { Network } from '../../../core/interfaces/network.interface';
import type {
  VideoPlayerHandle,
  VideoPlayerProps,
  VideoSource,
} from '../../../core/interfaces/video-player.interface';
import {
  createObservable,
  type ReadonlyObservable,
} from '../../../core/state/observable';
import type { RemoteTripSource } from '../interfaces/remote-trip-source.interface';
import type { TimelineSegment } from '../interfaces/timeline.interface';

export type NoVideoReason =
  | 'gap'
  | 'deleted'
  | 'other_phone'
  | 'offline'
  | 'backup_unreachable'
  | 'damaged';

export type VideoState =
  | { status: 'authorizing' }
  | { status: 'ready'; source: VideoPlayerProps['source'] }
  | { status: 'unavailable'; reason: NoVideoReason };

export interface SegmentLoaderDependencies {
  network: Network;
  remoteTripSource: Pick<RemoteTripSource, 'getSegmentRequest'>;
}

interface SegmentLoader {
  video: ReadonlyObservable<VideoState>;
  /** Seeks within the current file, or loads another. Null stands for a gap. */
  showSegment(segment: TimelineSegment | null, positionMs: number): void;
  /** Makes the next `showSegment` load its file again. */
  discardSegment(): void;
  /** False from a change of file until `handleLoad`, while the player reports on the old one. */
  isFileLoaded: ReadonlyObservable<boolean>;
  attachPlayer(player: VideoPlayerHandle | null): void;
  handleLoad(): void;
  handleError(): void;
}

/** Keeps the video player on the requested segment and position. */
export function createSegmentLoader({
  network,
  remoteTripSource,
}: SegmentLoaderDependencies): SegmentLoader {
  const video = createObservable<VideoState>({
    status: 'unavailable',
    reason: 'gap',
  });
  const isFileLoaded = createObservable(false);
  let request: { target: TimelineSegment | null; positionMs: number } | null =
    null;
  let player: VideoPlayerHandle | null = null;

  function setUnavailable(reason: NoVideoReason): void {
    isFileLoaded.setValue(false);
    video.setValue({ status: 'unavailable', reason });
  }

  function setSource(source: VideoSource): void {
    const startPositionMs = request?.positionMs ?? 0;
    video.setValue({ status: 'ready', source: { ...source, startPositionMs } });
  }

  async function loadBackup({ segment }: TimelineSegment): Promise<void> {
    const ownRequest = request;
    video.setValue({ status: 'authorizing' });
    const target = await remoteTripSource
      .getSegmentRequest(segment.id)
      .catch(() => null);
    if (request !== ownRequest) {
      return;
    }
    if (target) {
      setSource({ ...target, mediaType: segment.mediaType });
    } else {
      setUnavailable('backup_unreachable');
    }
  }

  function loadSegment(target: TimelineSegment | null): void {
    isFileLoaded.setValue(false);
    if (target === null) {
      setUnavailable('gap');
    } else if (
      target.location === 'deleted' ||
      target.location === 'other_phone'
    ) {
      setUnavailable(target.location);
    } else if (target.segment.localUri !== null) {
      setSource({
        path: target.segment.localUri,
        mediaType: target.segment.mediaType,
      });
    } else if (network.connectionType.getValue() === 'offline') {
      setUnavailable('offline');
    } else {
      loadBackup(target);
    }
  }

  return {
    video,
    showSegment(target, positionMs) {
      if (request === null || !isSameFile(request.target, target)) {
        request = { target, positionMs };
        loadSegment(target);
        return;
      }
      request.positionMs = positionMs;
      if (isFileLoaded.getValue()) {
        player?.seekTo(positionMs);
      }
    },
    discardSegment() {
      request = null;
    },
    isFileLoaded,
    attachPlayer(handle) {
      player = handle;
    },
    handleLoad() {
      const state = video.getValue();
      if (request && state.status === 'ready') {
        isFileLoaded.setValue(true);
        if (request.positionMs !== state.source.startPositionMs) {
          player?.seekTo(request.positionMs);
        }
      }
    },
    handleError() {
      const isIntactBackup =
        request?.target?.location === 'backup' && !request.target.isDamaged;
      setUnavailable(isIntactBackup ? 'backup_unreachable' : 'damaged');
    },
  };
}

export function isSameFile(
  left: TimelineSegment | null,
  right: TimelineSegment | null,
): boolean {
  return (
    left?.segment.id === right?.segment.id && left?.location === right?.location
  );
}
