import { sumBy } from 'es-toolkit/math';
import fc from 'fast-check';

import { createFakeAdapters } from '../../../../../test/fakes/adapters.fake';
import { createFakeFileSystem } from '../../../../../test/fakes/file-system.fake';
import { addLatency } from '../../../../../test/support/latent-adapters';
import {
  createTestRecording,
  type TestRecording,
} from '../../../../../test/support/test-recording';
import { incidents } from '../../../../core/database/schema';
import { isSegmentProtectedByIncidents } from '../../../trips/utils/incident-window.util';

/** At 720p. */
const BYTES_PER_SECOND = 500_000;

const PARAMETERS = {
  seed: 20_270_108,
  numRuns: 40,
  unbiased: true,
  endOnFailure: true,
};

const ACTIONS = {
  emitCollision: app => app.emitCollision(),
  saveClip: app => app.recorder.saveClip(),
  interruptCamera: app => app.adapters.camera.interruptSession(),
  stallRecorder: app =>
    app.adapters.camera.getActiveRecorder()?.stallRecording(),
  failRecorder: app =>
    app.adapters.camera.getActiveRecorder()?.finishRecording(new Error('EIO')),
  toggleForeground({ adapters: { appLifecycle } }) {
    appLifecycle.isForeground.setValue(!appLifecycle.isForeground.getValue());
  },
  toggleLowDisk({ adapters: { device } }) {
    const freeBytes = device.diskSpace?.freeBytes === 1e6 ? 1e9 : 1e6;
    device.diskSpace = { freeBytes, totalBytes: 128e9 };
  },
} satisfies Record<string, (app: TestRecording) => unknown>;

const scenarioArbitrary = fc.record({
  /** Calls take their latencies from this list in turn. */
  latenciesMs: fc.array(
    fc.constantFrom(0, 0, 0, 0, 0, 0, 20, 20, 150, 600, 2_500, 9_000),
    {
      minLength: 7,
    },
  ),
  callbackDelayMs: fc.constantFrom(0, 300, 5_000, 9_000),
  steps: fc.array(
    fc.record({
      waitS: fc.constantFrom(0, 1, 2, 5, 6, 12),
      actionName: fc.constantFrom(
        ...(Object.keys(ACTIONS) as (keyof typeof ACTIONS)[]),
      ),
    }),
    { maxLength: 6 },
  ),
  /** 55 s puts the first actions around a rotation. */
  leadInS: fc.constantFrom(0, 55),
});

type Scenario =
  typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Returns a trip that has just started, with no latency until `runSteps`. */
async function startScenario(scenario: Scenario) {
  const fileSystem = createFakeFileSystem({
    hashFile: file => `hash-${file.sizeBytes}`,
  });
  let latenciesMs = [0];
  let callCount = 0;
  const app = await createTestRecording(
    addLatency(
      createFakeAdapters({ fileSystem }),
      () => latenciesMs[callCount++ % latenciesMs.length],
    ),
  );
  await app.startTrip();
  const { appLifecycle, camera, clock, device } = app.adapters;

  return {
    app,
    async runSteps() {
      await clock.advanceTime(scenario.leadInS * 1_000);
      latenciesMs = scenario.latenciesMs;
      camera.faults.callbackDelayMs = scenario.callbackDelayMs;
      for (const { waitS, actionName } of scenario.steps) {
        await app.driveFor(waitS);
        await ACTIONS[actionName](app);
      }
    },
    async clearFaults() {
      latenciesMs = [0];
      camera.faults.callbackDelayMs = 0;
      appLifecycle.isForeground.setValue(true);
      device.diskSpace = { freeBytes: 1e9, totalBytes: 128e9 };
      await clock.advanceTime(30_000);
    },
  };
}

it('loses no fix and no second of video, however calls interleave with Stop', async () => {
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async scenario => {
      const { app, clearFaults, runSteps } = await startScenario(scenario);
      const { clock, fileSystem } = app.adapters;
      const { deletePath } = fileSystem;
      const deletedSizesBytes: number[] = [];
      fileSystem.deletePath = path => {
        if (fileSystem.listFiles().includes(path)) {
          deletedSizesBytes.push(fileSystem.readFile(path).sizeBytes);
        }
        return deletePath(path);
      };

      await runSteps();
      app.recorder.stopTrip();
      await clock.advanceTime(60_000);
      await clearFaults();
      const nextLaunch = await app.relaunchApp();

      const segments = await nextLaunch.listSegments();
      const storedIncidents = await nextLaunch.database
        .select()
        .from(incidents);
      expect((await nextLaunch.getLatestTrip()).state).toBe('complete');
      expect(await nextLaunch.countFixes()).toBe(
        sumBy(scenario.steps, step => step.waitS),
      );
      expect(Math.max(...deletedSizesBytes)).toBeLessThan(BYTES_PER_SECOND);
      expect(segments.map(({ localUri }) => localUri).sort()).toEqual(
        fileSystem.listFiles(),
      );
      for (const segment of segments) {
        expect(segment).toMatchObject({
          sha256: await fileSystem.calculateSha256(segment.localUri!),
          protected: isSegmentProtectedByIncidents(segment, storedIncidents),
        });
      }
    }),
    PARAMETERS,
  );
});

it('has the status writing only within 2 s of a write', async () => {
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async scenario => {
      const { app, runSteps } = await startScenario(scenario);
      const { camera, clock } = app.adapters;
      let lastWrite = { timestampMs: -Infinity, recordedBytes: 0 };
      let maxWriteAgeMs = 0;
      clock.startNativeInterval(() => {
        const timestampMs = clock.getNowMs();
        const recordedBytes = camera.getActiveRecorder()?.getRecordedBytes();
        if (recordedBytes && recordedBytes !== lastWrite.recordedBytes) {
          lastWrite = { timestampMs, recordedBytes };
        }
        if (app.getStatus().video === 'writing') {
          maxWriteAgeMs = Math.max(
            maxWriteAgeMs,
            timestampMs - lastWrite.timestampMs,
          );
        }
      }, 250);

      await runSteps();
      await clock.advanceTime(10_000);

      expect(maxWriteAgeMs).toBeLessThanOrEqual(2_000);
    }),
    PARAMETERS,
  );
});

it('restarts video once the faults have cleared', async () => {
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async scenario => {
      const { app, clearFaults, runSteps } = await startScenario(scenario);
      await runSteps();

      await clearFaults();

      expect(app.getStatus().video).toBe('writing');
    }),
    PARAMETERS,
  );
});
