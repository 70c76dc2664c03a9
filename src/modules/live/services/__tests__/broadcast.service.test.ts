import { createFakeFrameEncoder } from '../../../../../test/fakes/frame-encoder.fake';
import { FAKE_SESSION_ID } from '../../../../../test/fakes/live-server.fake';
import { createTestLiveServices } from '../../../../../test/support/live-services';

const TRIP = { tripId: 'trip-1', vehicleId: 'van-2', vehicleName: 'Van 2' };
const FIX = { speedKmh: 64, lat: 51.5, lng: -0.1 };
const END_REQUEST = `DELETE /live-sessions/${FAKE_SESSION_ID}`;

const advanceTime = jest.advanceTimersByTimeAsync;

async function startBroadcast({
  viewerNames = ['Office'],
  hasCamera = true,
  uplinkKbps = 10_000,
} = {}) {
  const { adapters, broadcast, server } = createTestLiveServices();
  const encoder = createFakeFrameEncoder();
  server.uplinkKbps = uplinkKbps;
  broadcast.setFrameEncoder(hasCamera ? encoder : null);
  broadcast.updateTelemetry(FIX);
  await broadcast.startBroadcast(TRIP);
  await advanceTime(0);
  server.emitEvent('viewers', { viewerNames });
  return { adapters, broadcast, encoder, server };
}

function collectFrames(server, durationMs) {
  const startIndex = server.frames.length;
  jest.advanceTimersByTime(durationMs);
  return server.frames.slice(startIndex);
}

function getWidths(frames) {
  return [...new Set(frames.map(frame => frame.width))];
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('demand', () => {
  it('encodes and sends nothing while nobody watches', async () => {
    const { encoder, server } = await startBroadcast({ viewerNames: [] });

    await advanceTime(10_000);

    expect([encoder.requests, server.telemetryEvents]).toEqual([[], []]);
  });

  it('stops encoding when the last viewer leaves', async () => {
    const { encoder, server } = await startBroadcast();
    await advanceTime(1_010);

    server.emitEvent('viewers', { viewerNames: [] });
    encoder.requests.length = 0;

    expect(collectFrames(server, 5_000)).toEqual([]);
    expect(encoder.requests).toEqual([]);
  });

  it('reports who is watching', async () => {
    const { broadcast } = await startBroadcast();

    expect(broadcast.state.getValue()).toMatchObject({
      status: 'live',
      viewerNames: ['Office'],
    });
  });

  it('reports 8 MB for a minute at full quality', async () => {
    const { broadcast } = await startBroadcast();

    jest.advanceTimersByTime(60_000);

    expect(broadcast.state.getValue().sentBytes / 1e6).toBeCloseTo(8, 1);
  });
});

describe('adaptation', () => {
  it('sends 10 frames a second at 640 px on 2 Mbit/s', async () => {
    const { server } = await startBroadcast({ uplinkKbps: 2_000 });

    const frames = collectFrames(server, 10_000);

    expect([frames.length, getWidths(frames)]).toEqual([100, [640]]);
  });

  it('sends at least 5 frames a second at 480 px on 400 kbit/s', async () => {
    const { server } = await startBroadcast({ uplinkKbps: 400 });
    await advanceTime(3_000);

    const frames = collectFrames(server, 20_000);

    expect(getWidths(frames)).toEqual([480]);
    expect(frames.length).toBeGreaterThanOrEqual(100);
  });

  it.each([64, 100, 150, 250, 400, 560, 800])(
    'keeps p95 latency under 1 s on %i kbit/s',
    async uplinkKbps => {
      const { server } = await startBroadcast({ uplinkKbps });
      jest.advanceTimersByTime(60_000);

      const frames = collectFrames(server, 120_000);

      const lateFrames = frames.filter(
        frame => frame.receivedAtMs - frame.timestampMs >= 1_000,
      );
      expect(lateFrames.length / frames.length).toBeLessThan(0.05);
    },
  );

  it('returns to 640 px when the link recovers', async () => {
    const { server } = await startBroadcast({ uplinkKbps: 400 });
    await advanceTime(10_000);

    server.uplinkKbps = 2_000;
    await advanceTime(6_000);

    expect(server.frames.at(-1).width).toBe(640);
  });

  it('encodes no more than 3 frames for a stalled link', async () => {
    const { encoder } = await startBroadcast({ uplinkKbps: 0 });

    await advanceTime(5_000);

    expect(encoder.requests).toHaveLength(3);
  });

  it('requests another frame when the encoder drops one', async () => {
    const { encoder, server } = await startBroadcast();
    jest.spyOn(encoder, 'requestFrame').mockImplementationOnce(() => {});
    await advanceTime(2_000);

    expect(collectFrames(server, 1_000)).toHaveLength(10);
  });
});

describe('telemetry', () => {
  it('is sent at once and then every 2 s', async () => {
    const { server } = await startBroadcast();
    const startMs = Date.now();

    await advanceTime(6_000);

    expect(
      server.telemetryEvents.map(event => event.timestampMs - startMs),
    ).toEqual([0, 2_000, 4_000, 6_000]);
  });

  it('carries the speed and position of a GPS-only trip', async () => {
    const { server } = await startBroadcast({ hasCamera: false });

    expect(server.telemetryEvents).toMatchObject([
      { ...FIX, cameraState: 'off' },
    ]);
  });

  it('reports a paused camera immediately', async () => {
    const { broadcast, server } = await startBroadcast();

    broadcast.setFrameEncoder(null);

    expect(server.telemetryEvents.at(-1).cameraState).toBe('paused');
  });

  it('does not repeat the last fix after GPS is lost', async () => {
    const { server } = await startBroadcast();

    await advanceTime(6_000);

    expect(server.telemetryEvents.at(-1)).toMatchObject({
      speedKmh: null,
      lat: null,
    });
  });

  it('is driven by fixes while timers are suspended', async () => {
    const { broadcast, server } = await startBroadcast({ hasCamera: false });

    jest.setSystemTime(Date.now() + 2_000);
    broadcast.updateTelemetry({ ...FIX, speedKmh: 70 });

    expect(server.telemetryEvents.at(-1).speedKmh).toBe(70);
  });
});

describe('network drop', () => {
  it('stops encoding while reconnecting', async () => {
    const { broadcast, encoder, server } = await startBroadcast();

    server.setReachable(false);
    await advanceTime(5_000);

    expect(broadcast.state.getValue().status).toBe('reconnecting');
    expect(encoder.requests).toHaveLength(1);
  });

  it('resumes within 30 s with a new token', async () => {
    const { server } = await startBroadcast({ uplinkKbps: 0 });
    await advanceTime(1_000);
    server.setReachable(false);
    await advanceTime(28_000);

    server.setReachable(true);
    server.uplinkKbps = 2_000;
    await advanceTime(1_500);
    server.emitEvent('viewers', { viewerNames: ['Office'] });

    expect(server.joinTokens).toEqual(['token-1', 'token-2']);
    expect(collectFrames(server, 5_000)).toHaveLength(50);
  });

  it('fails after 30 s', async () => {
    const { broadcast, server } = await startBroadcast();

    server.setReachable(false);
    await advanceTime(30_000);

    expect(broadcast.state.getValue()).toMatchObject({
      status: 'off',
      failureMessage: 'Live stopped: connection lost',
    });
  });

  it('notifies a driver in another app of the failure', async () => {
    const { adapters, broadcast, server } = await startBroadcast();
    adapters.appLifecycle.isForeground.setValue(false);
    server.setReachable(false);

    jest.setSystemTime(Date.now() + 30_000);
    broadcast.updateTelemetry(FIX);

    expect(adapters.notifications.displayed.getValue()).toMatchObject([
      { title: 'Live stopped: connection lost' },
    ]);
  });

  it('opens a new socket after a change from Wi-Fi to mobile data', async () => {
    const { adapters, server } = await startBroadcast();

    adapters.network.connectionType.setValue('cellular');
    await advanceTime(1_500);

    expect(server.joinTokens).toHaveLength(2);
  });
});

describe('start and stop', () => {
  it('ends the session and leaves no socket or timer', async () => {
    const { broadcast, server } = await startBroadcast();

    broadcast.stopBroadcast();
    await advanceTime(100);

    expect(server.requests).toContain(END_REQUEST);
    expect([server.isConnected(), jest.getTimerCount()]).toEqual([false, 0]);
  });

  it('ends a session that is created after the stop', async () => {
    const { broadcast, server } = createTestLiveServices();

    broadcast.startBroadcast(TRIP);
    broadcast.stopBroadcast();
    await advanceTime(0);

    expect(server.requests).toEqual(['POST /live-sessions', END_REQUEST]);
    expect(server.joinTokens).toEqual([]);
  });

  it('creates one session for two starts', async () => {
    const { broadcast, server } = createTestLiveServices();

    await Promise.all([
      broadcast.startBroadcast(TRIP),
      broadcast.startBroadcast(TRIP),
    ]);

    expect(server.requests).toEqual(['POST /live-sessions']);
  });

  it('shows a failed start for 10 s', async () => {
    const { broadcast, server } = createTestLiveServices();
    server.setReachable(false);

    await broadcast.startBroadcast(TRIP);
    expect(broadcast.state.getValue().failureMessage).toBe(
      "Can't go live: no connection",
    );

    await advanceTime(10_000);
    expect(broadcast.state.getValue().failureMessage).toBeNull();
  });

  it('stops when the relay ends the session', async () => {
    const { broadcast, server } = await startBroadcast();

    server.emitEvent('ended', { reason: 'ended' });

    expect(broadcast.state.getValue().status).toBe('off');
  });
});
