import { buildEncodedFrame } from '../../../../../test/fakes/frame-encoder.fake';
import { FAKE_SESSION_ID } from '../../../../../test/fakes/live-server.fake';
import {
  buildTelemetryEvent,
  createTestLiveServices,
} from '../../../../../test/support/live-services';

const advanceTime = jest.advanceTimersByTimeAsync;

let server;
let watch;

function emitTelemetry(overrides = {}) {
  server.emitEvent('telemetry', buildTelemetryEvent(overrides));
}

function emitFrame({ timestampMs = Date.now(), acknowledge = () => {} } = {}) {
  const frame = { ...buildEncodedFrame(), timestampMs };
  server.emitEvent('frame', frame, acknowledge);
}

function getStatus() {
  return watch.state.getValue().status;
}

beforeEach(async () => {
  jest.useFakeTimers();
  const services = createTestLiveServices();
  server = services.server;
  watch = services.createWatch();
  watch.startWatching(FAKE_SESSION_ID);
  await advanceTime(0);
});

afterEach(() => jest.clearAllTimers());

it('is connecting until the first frame', () => {
  emitTelemetry();

  expect(getStatus()).toBe('connecting');
});

it('acknowledges each frame', () => {
  const acknowledge = jest.fn();

  emitFrame({ acknowledge });

  expect(acknowledge).toHaveBeenCalledTimes(1);
});

it('shows the speed and position of a GPS-only trip', () => {
  emitTelemetry({ cameraState: 'off' });

  expect(watch.state.getValue()).toMatchObject({
    status: 'gps_only',
    speedKmh: 64,
  });
  expect(watch.position.getValue()).toEqual({ lat: 51.5, lng: -0.1 });
});

it.each([-3_600_000, 3_600_000])(
  "is live when the driver's clock is off by %i ms",
  offsetMs => {
    emitTelemetry({ timestampMs: Date.now() + offsetMs });
    emitFrame({ timestampMs: Date.now() + offsetMs });

    expect(getStatus()).toBe('live');
  },
);

it.each([
  [100, 'good'],
  [200, 'fair'],
  [500, 'weak'],
])('rates a frame every %i ms as %s', async (intervalMs, expectedQuality) => {
  for (let index = 0; index < 10; index += 1) {
    await advanceTime(intervalMs);
    emitFrame();
  }

  expect(watch.state.getValue().connectionQuality).toBe(expectedQuality);
});

it('keeps a bounded route', () => {
  for (let index = 0; index < 400; index += 1) {
    emitTelemetry();
  }

  expect(watch.route.getValue()).toHaveLength(300);
});

describe('while live', () => {
  beforeEach(() => {
    emitTelemetry();
    emitFrame();
  });

  it('does not change the state for another frame', () => {
    const liveState = watch.state.getValue();

    emitFrame();

    expect(watch.state.getValue()).toBe(liveState);
  });

  it("reports the frame's age and no speed once events stop", async () => {
    await advanceTime(7_000);

    expect(watch.state.getValue()).toMatchObject({
      status: 'reconnecting',
      staleAgeS: 7,
      speedKmh: null,
      isPositionCurrent: false,
    });
  });

  it('is not live when only telemetry arrives', async () => {
    await advanceTime(3_000);

    emitTelemetry();

    expect(getStatus()).toBe('reconnecting');
  });

  it('is not live for a frame that was delayed in transit', async () => {
    await advanceTime(5_000);

    emitFrame({ timestampMs: Date.now() - 4_000 });

    expect(watch.state.getValue()).toMatchObject({
      status: 'reconnecting',
      staleAgeS: 4,
    });
  });

  it('is reconnecting as soon as the socket drops', () => {
    server.setReachable(false);

    expect(getStatus()).toBe('reconnecting');
  });

  it('is live again after a reconnection', async () => {
    server.setReachable(false);
    await advanceTime(20_000);
    server.setReachable(true);
    await advanceTime(1_500);

    emitFrame();

    expect(getStatus()).toBe('live');
  });

  it('loses the connection after 30 s without the relay', async () => {
    server.setReachable(false);

    await advanceTime(30_000);

    expect(getStatus()).toBe('connection_lost');
  });

  it('reports a paused camera', () => {
    emitTelemetry({ cameraState: 'paused' });

    expect(getStatus()).toBe('camera_paused');
  });

  it('keeps the last position of a failed session', () => {
    server.emitEvent('ended', { reason: 'failed' });

    expect(getStatus()).toBe('connection_lost');
    expect(watch.position.getValue()).toEqual({ lat: 51.5, lng: -0.1 });
  });

  it.each([
    ['ended', { reason: 'ended' }, 'ended'],
    ['revoked', { sessionId: FAKE_SESSION_ID }, 'access_removed'],
  ])('discards frame and route on "%s"', (name, event, expectedStatus) => {
    server.emitEvent(name, event);

    expect(getStatus()).toBe(expectedStatus);
    expect(watch.frame.getValue()).toBeNull();
    expect(watch.route.getValue()).toEqual([]);
  });

  it('does not try to rejoin after a revocation', async () => {
    server.emitEvent('revoked', { sessionId: FAKE_SESSION_ID });

    await advanceTime(60_000);

    expect(server.requests).toHaveLength(1);
  });

  it.each([
    ['live_session_not_found', 'access_removed'],
    ['live_session_ended', 'ended'],
    ['live_session_failed', 'connection_lost'],
  ])('maps %s on reconnection to %s', async (code, expectedStatus) => {
    server.setReachable(false);
    server.joinTokenErrorCode = code;
    server.setReachable(true);

    await advanceTime(1_500);

    expect(getStatus()).toBe(expectedStatus);
  });

  it('leaves no socket or timer after stopping', () => {
    watch.stopWatching();

    expect([server.isConnected(), jest.getTimerCount()]).toEqual([false, 0]);
  });
});
