import { TEST_START_MS } from '../../../../../test/factories/defaults';
import {
  createTestRecording,
  startTestRecording,
} from '../../../../../test/support/test-recording';

describe('the writing status', () => {
  it('waits for the first bytes', async () => {
    const app = await startTestRecording();
    expect(app.getStatus().video).toBe('starting');

    await app.driveFor(1);

    expect(app.getStatus().video).toBe('writing');
  });

  it('does not change at a rotation', async () => {
    const app = await startTestRecording();
    await app.driveFor(55);
    const listener = jest.fn();
    app.getActiveTrip().status.subscribe(listener);

    await app.driveFor(10);

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('switching apps', () => {
  it('continues GPS and notifies that video is paused', async () => {
    const app = await startTestRecording();

    app.adapters.appLifecycle.isForeground.setValue(false);
    await app.driveFor(10);

    expect(await app.countFixes()).toBe(10);
    expect(app.listNotificationTitles()).toEqual(['Video is paused']);
  });

  it('keeps the screen awake again after the activity was recreated', async () => {
    const { appLifecycle, device } = (await startTestRecording()).adapters;
    appLifecycle.isForeground.setValue(false);
    device.isKeptAwake = false;

    appLifecycle.isForeground.setValue(true);

    expect(device.isKeptAwake).toBe(true);
  });

  it('resumes video on return, and leaves a gap that is not a camera failure', async () => {
    const app = await startTestRecording();
    await app.driveFor(10);
    app.adapters.appLifecycle.isForeground.setValue(false);
    await app.driveFor(20);

    app.adapters.appLifecycle.isForeground.setValue(true);
    await app.driveFor(5);

    expect(app.listNotificationTitles()).toEqual([]);
    await app.recorder.stopTrip();
    expect(await app.listSegments()).toMatchObject([
      { startedAt: TEST_START_MS, durationMs: 10_000 },
      { startedAt: TEST_START_MS + 30_000, durationMs: 5_000 },
    ]);
    expect((await app.getLatestTrip()).missingVideoReason).toBeNull();
    expect(app.adapters.crashReporter.errors).toEqual([]);
  });
});

describe('a call that holds the microphone', () => {
  async function startCall() {
    const app = await createTestRecording();
    const { camera } = app.adapters;
    const { openSession } = camera;
    app.preferences.updatePreferences({ isAudioEnabled: true });
    await app.startTrip();
    const call = jest
      .spyOn(camera, 'openSession')
      .mockImplementation(options =>
        options.isAudioEnabled
          ? Promise.reject(new Error('The microphone is in use'))
          : openSession(options),
      );
    camera.interruptSession();
    await app.driveFor(3);
    return { app, endCall: () => call.mockRestore() };
  }

  it('restarts video without sound', async () => {
    const { app } = await startCall();

    expect(app.getStatus()).toMatchObject({
      video: 'writing',
      audio: 'unavailable',
    });
  });

  it('gets the sound back after the call', async () => {
    const { app, endCall } = await startCall();

    endCall();
    await app.adapters.clock.advanceTime(5 * 60_000);

    expect(app.getStatus()).toMatchObject({ video: 'writing', audio: 'on' });
    expect(app.adapters.camera.getSessionOptions()?.isAudioEnabled).toBe(true);
  });

  it('loses under 2 s of video when it tries the sound again during a long call', async () => {
    const { app } = await startCall();

    await app.adapters.clock.advanceTime(5 * 60_000 + 500);

    expect(app.getStatus()).toMatchObject({
      video: 'writing',
      audio: 'unavailable',
    });
  });
});

describe('a camera error', () => {
  it.each([
    ['with an error', new Error('The encoder failed')],
    ['without an error, as on Android', undefined],
  ])(
    'keeps the file and restarts when the recorder ends %s',
    async (_name, error) => {
      const app = await startTestRecording();
      await app.driveFor(10);

      await app.adapters.camera.getActiveRecorder()?.finishRecording(error);
      expect(app.getStatus().video).toBe('restarting');
      await app.driveFor(2);

      expect(app.getStatus().video).toBe('writing');
      expect((await app.listSegments())[0]).toMatchObject({
        durationMs: 10_000,
        sizeBytes: 5e6,
      });
    },
  );

  it.each(['openError', 'startError'] as const)(
    'retries until a persistent %s clears',
    async fault => {
      const app = await createTestRecording();
      app.adapters.camera.faults[fault] = new Error('The camera is in use');
      await app.startTrip();
      await app.driveFor(30);
      expect(app.getStatus().video).toBe('restarting');

      app.adapters.camera.faults[fault] = null;
      await app.driveFor(8);
      await app.recorder.stopTrip();

      expect(await app.listSegments()).toMatchObject([
        { fileStatus: 'closed' },
      ]);
      expect(app.adapters.fileSystem.listFiles()).toHaveLength(1);
      expect((await app.getLatestTrip()).missingVideoReason).toBe(
        'camera_failed',
      );
      expect(app.adapters.crashReporter.errors).toHaveLength(1);
    },
  );

  it('saves the trip when the camera never opens', async () => {
    const app = await createTestRecording();
    jest
      .spyOn(app.adapters.camera, 'openSession')
      .mockReturnValue(new Promise(() => {}));
    await app.startTrip();
    await app.driveFor(5);

    app.recorder.stopTrip();
    await app.adapters.clock.advanceTime(10_000);

    expect(await app.getLatestTrip()).toMatchObject({
      state: 'complete',
      durationS: 5,
    });
  });
});

describe('a recorder that stops growing', () => {
  it('is not shown as writing 2 s later', async () => {
    const app = await startTestRecording();
    await app.driveFor(10);

    app.adapters.camera.getActiveRecorder()?.stallRecording();
    await app.driveFor(2);

    expect(app.getStatus().video).toBe('restarting');
  });

  it('is replaced, and its segment ends where the file stopped growing', async () => {
    const app = await startTestRecording();
    await app.driveFor(10);

    app.adapters.camera.getActiveRecorder()?.stallRecording();
    await app.driveFor(10);

    expect(app.getStatus().video).toBe('writing');
    expect((await app.listSegments())[0].durationMs).toBe(10_000);
  });
});

describe('a recorder that calls back late', () => {
  it('is not shown as writing while the callback is outstanding', async () => {
    const app = await startTestRecording();
    app.adapters.camera.faults.callbackDelayMs = 5_000;

    await app.adapters.clock.advanceTime(62_000);

    expect(app.getStatus().video).toBe('restarting');
  });

  it('leaves a gap of 5 s, with no overlap and no stretched segment', async () => {
    const app = await startTestRecording();
    app.adapters.camera.faults.callbackDelayMs = 5_000;
    await app.adapters.clock.advanceTime(75_000);

    app.recorder.stopTrip();
    await app.adapters.clock.advanceTime(5_000);

    expect(await app.listSegments()).toMatchObject([
      { startedAt: TEST_START_MS, durationMs: 60_000, fileStatus: 'closed' },
      {
        startedAt: TEST_START_MS + 65_000,
        durationMs: 10_000,
        fileStatus: 'closed',
      },
    ]);
    expect(app.adapters.crashReporter.errors).toEqual([]);
  });

  it('keeps the segment as damaged if the callback never comes', async () => {
    const app = await startTestRecording();
    app.adapters.camera.faults.callbackDelayMs = Infinity;
    await app.driveFor(10);

    app.recorder.stopTrip();
    await app.adapters.clock.advanceTime(7_000);

    expect((await app.getLatestTrip()).state).toBe('complete');
    expect(await app.listSegments()).toMatchObject([
      { fileStatus: 'damaged', durationMs: 10_000, sizeBytes: 5e6 },
    ]);
  });
});
