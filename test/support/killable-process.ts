import { setImmediate } from 'node:timers/promises';

import { mapValues, pick } from 'es-toolkit/object';

import { createObservable } from '../../src/core/state/observable';
import { createFakeAdapters, type FakeAdapters } from '../fakes/adapters.fake';
import { createFakeClock } from '../fakes/clock.fake';

type AsyncMethods = Record<string, (...args: never[]) => Promise<unknown>>;

/**
 * One run of the app on a phone's stored data. Each database or file call is two steps, one on
 * either side of its effect. From the kill on, no call settles and no time passes.
 */
export interface KillableProcess {
  adapters: FakeAdapters;
  killAfterSteps(stepCount: number): void;
  /** Resolves to whether the kill came before `task` had finished. Either way the process is then dead. */
  runUntilKilled(task: () => Promise<void>): Promise<boolean>;
}

export function createKillableProcess(phone: FakeAdapters): KillableProcess {
  const isKilled = createObservable(false);
  let remainingStepCount = Infinity;

  async function haltIfKilled(): Promise<void> {
    if (isKilled.getValue()) {
      await new Promise(() => {});
    }
  }

  function takeStep(): Promise<void> {
    if (remainingStepCount-- === 0) {
      isKilled.setValue(true);
    }
    return haltIfKilled();
  }

  function addSteps<Methods extends AsyncMethods>(methods: Methods): Methods {
    return mapValues(methods, method => async (...args: never[]) => {
      await takeStep();
      const result = await method(...args);
      await takeStep();
      return result;
    }) as Methods;
  }

  const appLifecycle = { isForeground: createObservable(true) };
  const adapters = createFakeAdapters({
    appLifecycle,
    keyValueStorage: phone.keyValueStorage,
    clock: createFakeClock({
      startMs: phone.clock.getNowMs(),
      appLifecycle,
      flushTasks: () => setImmediate().then(haltIfKilled),
    }),
    fileSystem: {
      ...phone.fileSystem,
      ...addSteps(
        pick(phone.fileSystem, [
          'calculateSha256',
          'createDirectory',
          'deletePath',
          'getFileSize',
          'listDirectory',
          'writeFile',
        ]),
      ),
    },
    sqlite: {
      ...phone.sqlite,
      async openDatabase(name) {
        const driver = await phone.sqlite.openDatabase(name);
        return {
          ...driver,
          ...addSteps(pick(driver, ['executeBatch', 'executeQuery'])),
        };
      },
    },
  });

  return {
    adapters,
    killAfterSteps(stepCount) {
      remainingStepCount = stepCount;
    },
    async runUntilKilled(task) {
      await Promise.race([new Promise(isKilled.subscribe), task()]);
      const wasKilled = isKilled.getValue();
      isKilled.setValue(true);
      await setImmediate();
      phone.clock.setNowMs(adapters.clock.getNowMs());
      return wasKilled;
    },
  };
}
