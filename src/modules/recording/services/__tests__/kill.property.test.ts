import { eq } from 'drizzle-orm';
import { sum } from 'es-toolkit/math';
import fc from 'fast-check';

import { replayTrip } from '../../../../../dev/replay/replay-trip';
import { insertSegment } from '../../../../../test/factories/segment.factory';
import { insertTrip } from '../../../../../test/factories/trip.factory';
import {
  createFakeAdapters,
  type FakeAdapters,
} from '../../../../../test/fakes/adapters.fake';
import { createKillableProcess } from '../../../../../test/support/killable-process';
import {
  createTestRecording,
  type TestRecording,
} from '../../../../../test/support/test-recording';
import {
  incidents,
  odometerEntries,
  trackOverviews,
  trackPoints,
} from '../../../../core/database/schema';
import { isSegmentProtectedByIncidents } from '../../../trips/utils/incident-window.util';

const ACTIONS = {
  async brakeHard(app: TestRecording) {
    await app.driveFor(3, 54);
    await app.driveFor(2, 34);
    await app.driveFor(1, 44);
  },
  /** The impact also rotates the segment. */
  async emitCollision(app: TestRecording) {
    await app.emitCollision();
    await app.driveFor(6);
  },
  async saveClip(app: TestRecording) {
    app.recorder.saveClip();
    await app.driveFor(1);
  },
  async switchApps(app: TestRecording) {
    app.adapters.appLifecycle.isForeground.setValue(false);
    await app.driveFor(1);
    app.adapters.appLifecycle.isForeground.setValue(true);
    await app.driveFor(2);
  },
  async interruptCamera(app: TestRecording) {
    app.adapters.camera.interruptSession();
    await app.driveFor(3);
  },
};

const scenarioArbitrary = fc.record({
  actionNames: fc.array(
    fc.constantFrom(...(Object.keys(ACTIONS) as (keyof typeof ACTIONS)[])),
    { minLength: 2, maxLength: 4 },
  ),
  kill: fc.oneof(
    fc.record({
      phase: fc.constant('recording' as const),
      stepCount: fc.nat(160),
    }),
    fc.record({
      phase: fc.constant('finalising' as const),
      stepCount: fc.nat(36),
    }),
  ),
  recoveryStepCounts: fc.array(fc.nat(44), { maxLength: 2 }),
});

type Scenario =
  typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Fills the storage limit, so that kills also land in evictions. Returns the vehicle's id. */
async function seedHistory(app: TestRecording) {
  const { id: tripId, vehicleId } = await insertTrip(app.database, {
    startedAt: 0,
  });
  for (let index = 0; index < 8; index++) {
    await insertSegment(app, {
      tripId,
      index,
      startedAt: index,
      sizeBytes: 500e6,
      sha256: 'seeded',
    });
  }
  await app.vehicles.odometer.saveManualReading({
    vehicleId,
    readingKm: 1_000,
    date: '2026-06-01',
  });
  return vehicleId;
}

async function recordUntilKilled(
  phone: FakeAdapters,
  { actionNames, kill }: Scenario,
) {
  const process = createKillableProcess(phone);
  const app = await createTestRecording(process.adapters);
  const vehicleId = await seedHistory(app);
  return process.runUntilKilled(async () => {
    // Before the first step no trip exists to recover.
    process.killAfterSteps(
      kill.phase === 'recording' ? kill.stepCount + 1 : Infinity,
    );
    await app.startTrip(vehicleId);
    await app.driveFor(2);
    for (const name of actionNames) {
      await ACTIONS[name](app);
    }
    if (kill.phase === 'finalising') {
      process.killAfterSteps(kill.stepCount);
      await app.recorder.stopTrip();
    }
  });
}

async function recoverUntilKilled(phone: FakeAdapters, stepCount: number) {
  const process = createKillableProcess(phone);
  const app = await createTestRecording(process.adapters);
  process.killAfterSteps(stepCount);
  return process.runUntilKilled(() =>
    app.prepareRecording().then(app.waitForMaintenance),
  );
}

async function readStoredData(app: TestRecording) {
  const {
    database,
    adapters: { fileSystem },
  } = app;
  return {
    trip: await app.getLatestTrip(),
    fixes: await database.select().from(trackPoints).orderBy(trackPoints.id),
    segments: await app.listSegments(),
    incidents: await database.select().from(incidents),
    overviewCount: await database.$count(trackOverviews),
    tripEntries: await database
      .select()
      .from(odometerEntries)
      .where(eq(odometerEntries.source, 'trip')),
    recoveredTrip: await app.recovery.findRecoveredTrip(),
    files: fileSystem.listFiles().map(localUri => ({
      localUri,
      sizeBytes: fileSystem.readFile(localUri).sizeBytes,
    })),
  };
}

type StoredData = Awaited<ReturnType<typeof readStoredData>>;

async function recoverAndRead(app: TestRecording) {
  await app.prepareRecording();
  await app.waitForMaintenance();
  return readStoredData(app);
}

function expectNothingLost(before: StoredData, after: StoredData) {
  expect(after.fixes).toEqual(before.fixes);
  expect(after.files).toEqual(before.files.filter(file => file.sizeBytes > 0));
  for (const { id, fileStatus, startedAt, durationMs } of before.segments) {
    if (fileStatus === 'closed') {
      expect(after.segments).toContainEqual(
        expect.objectContaining({ id, fileStatus, startedAt, durationMs }),
      );
    }
  }
}

function expectRowsToMatchFiles(data: StoredData) {
  const localSegments = data.segments.filter(
    ({ localUri }) => localUri !== null,
  );
  expect(localSegments).toHaveLength(data.files.length);
  for (const segment of localSegments) {
    const { localUri, sizeBytes, fileStatus, sha256 } = segment;
    expect(data.files).toContainEqual({ localUri, sizeBytes });
    expect(fileStatus).not.toBe('open');
    expect(sha256).not.toBeNull();
    expect(segment.protected).toBe(
      isSegmentProtectedByIncidents(segment, data.incidents),
    );
  }
}

function expectFinalisedOnce(before: StoredData, after: StoredData) {
  const wasComplete = before.trip.state === 'complete';
  const { distanceM } = replayTrip(before.fixes);
  expect(after.trip).toMatchObject({
    state: wasComplete ? 'complete' : 'interrupted',
    distanceM,
  });
  expect(after.recoveredTrip).toEqual(wasComplete ? null : after.trip);
  expect(after.overviewCount).toBe(1);
  expect(after.tripEntries).toMatchObject([
    { readingKm: expect.closeTo(1_000 + distanceM / 1_000, 2) },
  ]);
}

it('loses no stored fix and no footage when killed at any step', async () => {
  const killCounts = { recording: 0, finalising: 0, recovery: 0 };

  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async scenario => {
      const phone = createFakeAdapters();
      killCounts[scenario.kill.phase] += Number(
        await recordUntilKilled(phone, scenario),
      );
      const killedAtMs = phone.clock.getNowMs();
      const before = await readStoredData(await createTestRecording(phone));
      for (const stepCount of scenario.recoveryStepCounts) {
        killCounts.recovery += Number(
          await recoverUntilKilled(phone, stepCount),
        );
      }

      const app = await createTestRecording(phone);
      const after = await recoverAndRead(app);

      expectNothingLost(before, after);
      expectRowsToMatchFiles(after);
      expectFinalisedOnce(before, after);
      expect(after.trip.endedAt).toBeLessThanOrEqual(killedAtMs);
      expect(await recoverAndRead(app)).toEqual(after);
      expect(phone.crashReporter.errors).toEqual([]);
    }),
    { seed: 20_260_610, numRuns: 140, unbiased: true, endOnFailure: true },
  );

  expect(sum(Object.values(killCounts))).toBeGreaterThanOrEqual(200);
  expect(Math.min(...Object.values(killCounts))).toBeGreaterThanOrEqual(40);
}, 120_000);
