import { Mutex } from 'es-toolkit/promise';

export type RunSerially = <Result>(
  operation: () => Promise<Result>,
) => Promise<Result>;

/** Returns a function that runs operations one at a time, in call order. */
export function createSerialQueue(): RunSerially {
  const mutex = new Mutex();
  return async operation => {
    await mutex.acquire();
    try {
      return await operation();
    } finally {
      mutex.release();
    }
  };
}
