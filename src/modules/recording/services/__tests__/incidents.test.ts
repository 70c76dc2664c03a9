import {
  TEST_ORIGIN,
  TEST_START_MS,
} from '../../../../../test/factories/defaults';
import {
  startTestRecording,
  type TestRecording,
} from '../../../../../test/support/test-recording';
import { incidents } from '../../../../core/database/schema';

async function listProtectedIndexes(app: TestRecording) {
  const segments = await app.listSegments();
  return segments
    .filter(segment => segment.protected && segment.localUri !== null)
    .map(segment => segment.index);
}

describe('Save clip', () => {
  it('protects the segments from 2 minutes before to 1 minute after', async () => {
    const app = await startTestRecording();
    await app.adapters.clock.advanceTime(210_000);

    app.recorder.saveClip();
    await app.adapters.clock.advanceTime(120_000);
    await app.recorder.stopTrip();

    expect(await listProtectedIndexes(app)).toEqual([1, 2, 3, 4]);
  });

  it('does not protect a segment that starts after the window, following a pause', async () => {
    const app = await startTestRecording();
    await app.driveFor(10);
    app.recorder.saveClip();
    app.adapters.appLifecycle.isForeground.setValue(false);
    await app.adapters.clock.advanceTime(60_000);

    app.adapters.appLifecycle.isForeground.setValue(true);
    await app.driveFor(10);
    await app.recorder.stopTrip();

    expect(await app.listSegments()).toMatchObject([
      { protected: true },
      { protected: false },
    ]);
  });

  it('stores one incident, with its position, for a double tap', async () => {
    const app = await startTestRecording();
    await app.driveFor(5);

    app.recorder.saveClip();
    await app.adapters.clock.advanceTime(300);
    app.recorder.saveClip();
    await app.recorder.stopTrip();

    expect(await app.database.select().from(incidents)).toMatchObject([
      {
        source: 'manual',
        timestampMs: TEST_START_MS + 5_000,
        lng: TEST_ORIGIN.lng,
        protected: true,
      },
    ]);
  });

  it('stores no position while GPS is lost', async () => {
    const app = await startTestRecording();
    await app.driveFor(5);
    await app.adapters.clock.advanceTime(30_000);

    app.recorder.saveClip();
    await app.recorder.stopTrip();

    expect(await app.database.select().from(incidents)).toMatchObject([
      { lat: null, lng: null },
    ]);
  });
});

describe('an impact', () => {
  it('is stored with its peak and does not change the score', async () => {
    const app = await startTestRecording();
    await app.driveFor(30);

    await app.emitCollision();
    await app.driveFor(35);
    await app.recorder.stopTrip();

    expect(await app.database.select().from(incidents)).toMatchObject([
      { source: 'impact', peakG: expect.closeTo(6, 0) },
    ]);
    expect((await app.getLatestTrip()).score).toBe(100);
  });

  it('closes the open segment 5 s later, so that it survives a power loss', async () => {
    const app = await startTestRecording();
    await app.driveFor(20);

    await app.emitCollision();
    await app.driveFor(7, 0);
    const relaunched = await app.relaunchApp();

    expect(await relaunched.listSegments()).toMatchObject([
      { fileStatus: 'closed', durationMs: 25_000, protected: true },
      {
        fileStatus: 'damaged',
        startedAt: TEST_START_MS + 25_000,
        protected: true,
      },
    ]);
  });

  it('keeps its footage when the drive continues far past the storage limit', async () => {
    const app = await startTestRecording();
    app.preferences.updatePreferences({ storageLimitMb: 500 });
    await app.adapters.clock.advanceTime(210_000);

    await app.emitCollision();
    await app.adapters.clock.advanceTime(20 * 60_000);

    const segments = await app.listSegments();
    expect(await listProtectedIndexes(app)).toEqual([1, 2, 3, 4]);
    expect([segments[0].state, segments[5].state]).toEqual([
      'deleted',
      'deleted',
    ]);
  });
});

describe("an incident's window", () => {
  it('protects the end of the previous trip', async () => {
    const app = await startTestRecording();
    await app.adapters.clock.advanceTime(130_000);
    await app.recorder.stopTrip();
    await app.startTrip();
    await app.adapters.clock.advanceTime(55_000);

    await app.emitCollision();
    await app.recorder.stopTrip();

    expect(await listProtectedIndexes(app)).toEqual([1, 2, 0]);
  });

  it('protects the start of a trip that follows a kill', async () => {
    const killedApp = await startTestRecording();
    await killedApp.driveFor(20);
    await killedApp.emitCollision();
    const app = await killedApp.relaunchApp();

    await app.startTrip();
    await app.adapters.clock.advanceTime(70_000);
    await app.recorder.stopTrip();

    expect(await listProtectedIndexes(app)).toEqual([0, 0]);
  });
});
