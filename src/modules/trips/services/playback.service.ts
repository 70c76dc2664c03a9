import { throttle } from 'es-toolkit/function';
import { clamp } from 'es-toolkit/math';

import type {
  VideoPlayerHandle,
  VideoPlayerProps,
} from '../../../core/interfaces/video-player.interface';
import {
  createObservable,
  type ReadonlyObservable,
} from '../../../core/state/observable';
import type {
  Timeline,
  TimelineSegment,
} from '../interfaces/timeline.interface';
import {
  findSegmentAt,
  hasVideoAt,
  isSegmentAvailable,
} from '../utils/timeline.util';
import {
  createSegmentLoader,
  isSameFile,
  type SegmentLoaderDependencies,
  type VideoState,
} from './segment-loader.service';

const SCRUB_SEEK_INTERVAL_MS = 200;
const LEAD_IN_MS = 5_000;
const ROUTE_REPLAY_TICK_MS = 100;
/** Ten times real time: without video there is only the marker to watch. */
const ROUTE_REPLAY_STEP_MS = 1_000;
/** A seek to the very end of a file shows no frame on some players. */
const LAST_FRAME_MARGIN_MS = 100;

export interface Playback {
  /** Epoch milliseconds. The video, the map marker and the chart all follow it. */
  playheadMs: ReadonlyObservable<number>;
  isPlaying: ReadonlyObservable<boolean>;
  video: ReadonlyObservable<VideoState>;
  isFileLoaded: ReadonlyObservable<boolean>;
  /** The props that connect the one mounted `VideoPlayer`. */
  playerProps: Pick<
    VideoPlayerProps,
    'onLoad' | 'onProgress' | 'onEnd' | 'onError'
  > & { ref(player: VideoPlayerHandle | null): void };
  setTimeline(timeline: Timeline): void;
  play(): void;
  pause(): void;
  seekTo(timestampMs: number): void;
  /** Plays the video from a few seconds before `timestampMs`, or pauses there if it has none. */
  reviewMoment(timestampMs: number): void;
  /** Moves the playhead at once and the video a few times a second, until `endScrub`. */
  scrubTo(timestampMs: number): void;
  endScrub(): void;
  /** Loads the file at the playhead again, for a player that is about to mount. */
  reloadVideo(): void;
}

/** Owns a trip's playhead. It lives outside React, so only its subscribers render when it moves. */
export function createPlayback(
  dependencies: SegmentLoaderDependencies,
  initialTimeline: Timeline,
): Playback {
  const loader = createSegmentLoader(dependencies);
  const playheadMs = createObservable(initialTimeline.startMs);
  const isPlaying = createObservable(false);
  const syncVideoThrottled = throttle(syncVideo, SCRUB_SEEK_INTERVAL_MS);
  let timeline = initialTimeline;
  let shownSegment: TimelineSegment | null = null;
  let routeReplayTimer: ReturnType<typeof setTimeout> | undefined;
  let shouldResumeAfterScrub = false;

  function movePlayhead(timestampMs: number): void {
    playheadMs.setValue(
      clamp(Math.round(timestampMs), timeline.startMs, timeline.endMs),
    );
  }

  /** Returns the segment whose player drives the playhead. Other player events are stale. */
  function findPlayingSegment(): TimelineSegment | null {
    const isDriving =
      isPlaying.getValue() &&
      loader.isFileLoaded.getValue() &&
      playheadMs.getValue() < (shownSegment?.endMs ?? 0);
    return isDriving ? shownSegment : null;
  }

  function syncVideo(): void {
    const timestampMs = playheadMs.getValue();
    shownSegment = findSegmentAt(timeline, timestampMs);
    const positionMs = shownSegment
      ? Math.min(timestampMs, shownSegment.endMs - LAST_FRAME_MARGIN_MS) -
        shownSegment.startMs
      : 0;
    loader.showSegment(shownSegment, Math.max(0, positionMs));
  }

  /** Plays the first available video from `timestampMs` on, or replays the route if there is none. */
  function continueFrom(timestampMs: number): void {
    clearTimeout(routeReplayTimer);
    const nextSegment = timeline.segments.find(
      segment => segment.endMs > timestampMs && isSegmentAvailable(segment),
    );
    movePlayhead(Math.max(timestampMs, nextSegment?.startMs ?? timestampMs));
    if (timestampMs >= timeline.endMs) {
      pause();
    } else if (!nextSegment) {
      routeReplayTimer = setTimeout(
        () => continueFrom(playheadMs.getValue() + ROUTE_REPLAY_STEP_MS),
        ROUTE_REPLAY_TICK_MS,
      );
    }
    syncVideo();
  }

  function playFrom(timestampMs: number): void {
    if (loader.video.getValue().status === 'unavailable') {
      loader.discardSegment();
    }
    isPlaying.setValue(true);
    continueFrom(timestampMs);
  }

  /** Retries a backup that failed, skips a damaged file, and starts over at the end. */
  function play(): void {
    const video = loader.video.getValue();
    const isDamaged =
      video.status === 'unavailable' && video.reason === 'damaged';
    const resumeMs =
      isDamaged && shownSegment ? shownSegment.endMs : playheadMs.getValue();
    playFrom(resumeMs < timeline.endMs ? resumeMs : timeline.startMs);
  }

  function pause(): void {
    clearTimeout(routeReplayTimer);
    isPlaying.setValue(false);
  }

  function seekTo(timestampMs: number): void {
    movePlayhead(timestampMs);
    // Playback would skip a stretch without video, and leave the time that was asked for.
    if (isPlaying.getValue() && hasVideoAt(timeline, playheadMs.getValue())) {
      continueFrom(playheadMs.getValue());
    } else {
      pause();
      syncVideo();
    }
  }

  // A file that fails stops playback, so that the driver sees why.
  loader.video.subscribe(({ status }) => {
    if (
      status === 'unavailable' &&
      shownSegment &&
      isSegmentAvailable(shownSegment)
    ) {
      pause();
    }
  });

  return {
    playheadMs,
    isPlaying,
    video: loader.video,
    isFileLoaded: loader.isFileLoaded,
    playerProps: {
      ref: loader.attachPlayer,
      onLoad: loader.handleLoad,
      onError: loader.handleError,
      onProgress(positionMs) {
        const segment = findPlayingSegment();
        if (segment) {
          movePlayhead(
            Math.min(segment.startMs + positionMs, segment.endMs - 1),
          );
        }
      },
      onEnd() {
        const segment = findPlayingSegment();
        if (segment) {
          continueFrom(segment.endMs);
        }
      },
    },
    play,
    pause,
    seekTo,
    setTimeline(newTimeline) {
      timeline = newTimeline;
      if (
        !isSameFile(
          shownSegment,
          findSegmentAt(timeline, playheadMs.getValue()),
        )
      ) {
        seekTo(playheadMs.getValue());
      }
    },
    reviewMoment(timestampMs) {
      if (hasVideoAt(timeline, timestampMs)) {
        playFrom(timestampMs - LEAD_IN_MS);
      } else {
        seekTo(timestampMs);
      }
    },
    scrubTo(timestampMs) {
      shouldResumeAfterScrub ||= isPlaying.getValue();
      pause();
      movePlayhead(timestampMs);
      syncVideoThrottled();
    },
    endScrub() {
      syncVideoThrottled.cancel();
      if (
        shouldResumeAfterScrub &&
        hasVideoAt(timeline, playheadMs.getValue())
      ) {
        playFrom(playheadMs.getValue());
      } else {
        syncVideo();
      }
      shouldResumeAfterScrub = false;
    },
    reloadVideo() {
      loader.discardSegment();
      syncVideo();
    },
  };
}
