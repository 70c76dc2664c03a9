import {
  BACKED_UP_SEGMENT,
  buildTestTimeline,
  DELETED_SEGMENT,
  getTripTimeMs,
} from '../../../../../test/factories/timeline.factory';
import type { VideoSegment } from '../../../../core/database/schema';
import type { ConnectionType } from '../../../../core/interfaces/network.interface';
import { createObservable } from '../../../../core/state/observable';
import { createPlayback } from '../playback.service';

function createTestPlayback(
  segments: Partial<VideoSegment>[],
  durationS?: number,
) {
  const connectionType = createObservable<ConnectionType>('wifi');
  const getSegmentRequest = jest.fn(async (id: string) => ({
    url: `/segments/${id}`,
    headers: { Authorization: 'token' },
  }));
  const playback = createPlayback(
    { network: { connectionType }, remoteTripSource: { getSegmentRequest } },
    buildTestTimeline(segments, durationS),
  );
  const seekPlayer = jest.fn();
  playback.playerProps.ref({ seekTo: seekPlayer });
  playback.seekTo(getTripTimeMs(0));
  playback.playerProps.onLoad();

  const getState = () => ({
    ...playback.video.getValue(),
    elapsedS: (playback.playheadMs.getValue() - getTripTimeMs(0)) / 1000,
    isPlaying: playback.isPlaying.getValue(),
  });
  return {
    playback,
    player: playback.playerProps,
    seekPlayer,
    getState,
    connectionType,
    getSegmentRequest,
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('seeking', () => {
  it('seeks within the loaded file without loading it again', () => {
    const { playback, seekPlayer } = createTestPlayback([{}]);
    const video = playback.video.getValue();

    playback.seekTo(getTripTimeMs(42));

    expect(seekPlayer).toHaveBeenCalledWith(42_000);
    expect(playback.video.getValue()).toBe(video);
  });

  it('loads another file at the offset from its own start', () => {
    const { playback, getState } = createTestPlayback([
      {},
      { startedAt: getTripTimeMs(200) },
    ]);

    playback.seekTo(getTripTimeMs(215));

    expect(getState()).toMatchObject({
      source: { path: '1.mp4', startPositionMs: 15_000 },
    });
  });

  it('applies a seek made during loading once the file has loaded', () => {
    const { playback, player, seekPlayer } = createTestPlayback([{}, {}]);

    playback.seekTo(getTripTimeMs(70));
    playback.seekTo(getTripTimeMs(80));
    expect(seekPlayer).not.toHaveBeenCalled();

    player.onLoad();
    expect(seekPlayer).toHaveBeenCalledWith(20_000);
  });

  it.each([
    ['deleted', DELETED_SEGMENT],
    ['other_phone', { localUri: null }],
    ['gap', { startedAt: getTripTimeMs(200) }],
  ])(
    'pauses at the requested time where the video is missing: %s',
    (reason, segment) => {
      const { playback, getState } = createTestPlayback([{}, segment]);
      playback.play();

      playback.seekTo(getTripTimeMs(90));

      expect(getState()).toMatchObject({
        reason,
        elapsedS: 90,
        isPlaying: false,
      });
    },
  );

  it('stays within the timeline', () => {
    const { playback, getState } = createTestPlayback([{}]);

    playback.seekTo(getTripTimeMs(999));

    expect(getState().elapsedS).toBe(60);
  });
});

describe('playing', () => {
  it("moves the playhead with the player's position", () => {
    const { playback, player, getState } = createTestPlayback([{}]);

    playback.play();
    player.onProgress(12_250);

    expect(getState().elapsedS).toBe(12.25);
  });

  it('continues with the next available file, at its own time', () => {
    const { playback, player, getState } = createTestPlayback([
      {},
      DELETED_SEGMENT,
      { startedAt: getTripTimeMs(300) },
    ]);

    playback.play();
    player.onEnd();

    expect(getState()).toMatchObject({
      elapsedS: 300,
      isPlaying: true,
      source: { path: '2.mp4', startPositionMs: 0 },
    });
  });

  it('ignores events of the previous file until the next one has loaded', () => {
    const { playback, player, getState } = createTestPlayback([{}, {}, {}]);
    playback.play();
    player.onEnd();

    player.onProgress(59_900);
    player.onEnd();

    expect(getState().elapsedS).toBe(60);
  });

  it('stops at the end of a trip that outlasts its last file', () => {
    const { playback, player, getState } = createTestPlayback([{}], 61.5);
    playback.play();

    player.onEnd();
    jest.advanceTimersByTime(100);
    player.onEnd();
    jest.advanceTimersByTime(100);

    expect(getState()).toMatchObject({ elapsedS: 61.5, isPlaying: false });
  });

  it('starts over from the end', () => {
    const { playback, getState } = createTestPlayback([{}, {}]);
    playback.seekTo(getTripTimeMs(120));

    playback.play();

    expect(getState()).toMatchObject({
      elapsedS: 0,
      isPlaying: true,
      source: { path: '0.mp4' },
    });
  });

  it('replays a trip without video at ten times real time', () => {
    const { playback, getState } = createTestPlayback([], 600);

    playback.play();
    jest.advanceTimersByTime(3_000);

    expect(getState().elapsedS).toBe(30);
  });

  it('stops at a file that fails, and skips it on the next play', () => {
    const { playback, player, getState } = createTestPlayback([
      { fileStatus: 'damaged' },
      {},
    ]);
    playback.play();

    player.onError();
    expect(getState()).toMatchObject({ reason: 'damaged', isPlaying: false });

    playback.play();
    expect(getState()).toMatchObject({
      elapsedS: 60,
      source: { path: '1.mp4' },
    });
  });

  it('reviews a moment from 5 s before it, in the previous file if need be', () => {
    const { playback, getState } = createTestPlayback([{}, {}, {}]);

    playback.reviewMoment(getTripTimeMs(122));

    expect(getState()).toMatchObject({
      isPlaying: true,
      source: { path: '1.mp4', startPositionMs: 57_000 },
    });
  });

  it('rests on a reviewed moment that has no video', () => {
    const { playback, getState } = createTestPlayback([DELETED_SEGMENT, {}]);

    playback.reviewMoment(getTripTimeMs(30));

    expect(getState()).toMatchObject({ elapsedS: 30, isPlaying: false });
  });
});

describe('scrubbing', () => {
  it('does not load the files that a fast drag passes over', () => {
    const { playback, getState } = createTestPlayback(Array(100).fill({}));
    const handleVideoChange = jest.fn();
    playback.video.subscribe(handleVideoChange);

    for (let minute = 1; minute < 100; minute++) {
      playback.scrubTo(getTripTimeMs(minute * 60));
    }
    playback.endScrub();

    expect(handleVideoChange).toHaveBeenCalledTimes(2);
    expect(getState()).toMatchObject({ source: { path: '99.mp4' } });
  });

  it('pauses during the drag and resumes after it', () => {
    const { playback, getState } = createTestPlayback([{}]);
    playback.play();

    playback.scrubTo(getTripTimeMs(20));
    playback.scrubTo(getTripTimeMs(30));
    expect(getState().isPlaying).toBe(false);

    playback.endScrub();
    expect(getState()).toMatchObject({ elapsedS: 30, isPlaying: true });
  });
});

describe('backed-up segments', () => {
  it('streams the file with a fresh token', async () => {
    const { playback, getState } = createTestPlayback([{}, BACKED_UP_SEGMENT]);

    playback.seekTo(getTripTimeMs(75));
    await jest.runAllTimersAsync();

    expect(getState()).toMatchObject({
      source: {
        url: '/segments/1',
        headers: { Authorization: 'token' },
        startPositionMs: 15_000,
      },
    });
  });

  it('drops a token that arrives after the playhead has left', async () => {
    const { playback, getState } = createTestPlayback([{}, BACKED_UP_SEGMENT]);

    playback.seekTo(getTripTimeMs(75));
    playback.seekTo(getTripTimeMs(10));
    await jest.runAllTimersAsync();

    expect(getState()).toMatchObject({ source: { path: '0.mp4' } });
  });

  it('stops while offline, and streams on the next play after reconnecting', async () => {
    const { playback, player, getState, connectionType } = createTestPlayback([
      {},
      BACKED_UP_SEGMENT,
    ]);
    connectionType.setValue('offline');
    playback.play();

    player.onEnd();
    expect(getState()).toMatchObject({ reason: 'offline', isPlaying: false });

    connectionType.setValue('cellular');
    playback.play();
    await jest.runAllTimersAsync();
    expect(getState()).toMatchObject({
      isPlaying: true,
      source: { url: '/segments/1' },
    });
  });

  it('reports a token that cannot be refreshed', async () => {
    const { playback, getState, getSegmentRequest } = createTestPlayback([
      {},
      BACKED_UP_SEGMENT,
    ]);
    getSegmentRequest.mockRejectedValue(new Error('Network Error'));

    playback.seekTo(getTripTimeMs(75));
    await jest.runAllTimersAsync();

    expect(getState()).toMatchObject({ reason: 'backup_unreachable' });
  });
});

describe('a changed timeline', () => {
  it('leaves the player alone when only the backup state changes', () => {
    const { playback, seekPlayer } = createTestPlayback([{}]);
    const video = playback.video.getValue();

    playback.setTimeline(buildTestTimeline([{ state: 'uploaded' }]));

    expect(playback.video.getValue()).toBe(video);
    expect(seekPlayer).not.toHaveBeenCalled();
  });

  it('stops playing a file that has been deleted', () => {
    const { playback, getState } = createTestPlayback([{}]);
    playback.play();

    playback.setTimeline(buildTestTimeline([DELETED_SEGMENT]));

    expect(getState()).toMatchObject({ reason: 'deleted', isPlaying: false });
  });
});
