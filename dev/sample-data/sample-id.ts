import { v5 } from 'uuid';

/** The same `key` gives the same id, so seeding again creates no duplicate. */
export function createSampleId(parentId: string, key: string): string {
  return v5(key, parentId);
}

/** Returns a number in [0, 1) that depends only on `key`. */
export function hashToFraction(key: string): number {
  return parseInt(v5(key, v5.URL).slice(0, 8), 16) / 2 ** 32;
}
