import { mapValues, pick } from 'es-toolkit/object';

import type { Camera } from '../../src/core/interfaces/camera.interface';
import { createSerialQueue } from '../../src/core/state/serial-queue';
import type { FakeAdapters } from '../fakes/adapters.fake';

type AsyncMethods = Record<string, (...args: never[]) => Promise<unknown>>;

/** Returns `adapters` in which each camera, database and file call waits `getLatencyMs()` on either side of its effect. */
export function addLatency(
  adapters: FakeAdapters,
  getLatencyMs: () => number,
): FakeAdapters {
  const { camera, clock, fileSystem, sqlite } = adapters;

  async function waitForLatency(): Promise<void> {
    const latencyMs = getLatencyMs();
    if (latencyMs > 0) {
      await new Promise(resolve => {
        const stopTimer: () => void = clock.startNativeInterval(
          () => resolve(stopTimer()),
          latencyMs,
        );
      });
    }
  }

  function delayCalls<Methods extends AsyncMethods>(methods: Methods): Methods {
    return mapValues(methods, method => async (...args: never[]) => {
      await waitForLatency();
      return method(...args).finally(waitForLatency);
    }) as Methods;
  }

  const openSession: Camera['openSession'] = async options => {
    const session = await camera.openSession(options);
    return {
      ...session,
      ...delayCalls({
        closeSession: session.closeSession,
        async createRecorder(path: string, maxDurationS: number) {
          const recorder = await session.createRecorder(path, maxDurationS);
          return {
            ...recorder,
            ...delayCalls(pick(recorder, ['startRecording', 'stopRecording'])),
          };
        },
      }),
    };
  };

  return {
    ...adapters,
    camera: { ...camera, ...delayCalls({ openSession }) },
    fileSystem: {
      ...fileSystem,
      ...delayCalls(
        pick(fileSystem, [
          'calculateSha256',
          'createDirectory',
          'deletePath',
          'getFileSize',
        ]),
      ),
    },
    sqlite: {
      ...sqlite,
      async openDatabase(name) {
        const driver = await sqlite.openDatabase(name);
        const { executeBatch, executeQuery } = delayCalls(
          pick(driver, ['executeBatch', 'executeQuery']),
        );
        const runSerially = createSerialQueue();
        return {
          ...driver,
          executeBatch: batch => runSerially(() => executeBatch(batch)),
          executeQuery: query => runSerially(() => executeQuery(query)),
        };
      },
    },
  };
}
