import { range } from 'es-toolkit/math';

import type { LocalSegment } from '../../interfaces/storage.interface';
import { selectSegmentsToEvict } from '../eviction.util';

/** Each argument is a count of consecutive 100-byte segments, and their values. */
function selectIndexes(
  limitBytes: number,
  ...groups: [number, Partial<LocalSegment>?][]
) {
  const segments = groups
    .flatMap(([count, values]) => range(count).map(() => values))
    .map((values, index): LocalSegment => ({
      id: String(index),
      tripId: 'earlier',
      startedAt: index,
      sizeBytes: 100,
      fileStatus: 'closed',
      localUri: `${index}.mp4`,
      isProtected: false,
      ...values,
    }));
  return selectSegmentsToEvict({
    segments,
    limitBytes,
    currentTripId: 'current',
  }).map(segment => segment.startedAt);
}

describe('selectSegmentsToEvict', () => {
  it('selects nothing at exactly the limit', () => {
    expect(selectIndexes(1_000, [10])).toEqual([]);
  });

  it('selects the oldest segments until usage is within the limit', () => {
    expect(selectIndexes(750, [10])).toEqual([0, 1, 2]);
  });

  it('skips protected segments', () => {
    expect(selectIndexes(800, [2, { isProtected: true }], [8])).toEqual([2, 3]);
  });

  it('retains the newest 5 segments, without counting open ones among them', () => {
    expect(selectIndexes(100, [7], [2, { fileStatus: 'open' }])).toEqual([
      0, 1,
    ]);
  });

  it('treats the current trip as newest after the system clock was set back', () => {
    expect(selectIndexes(800, [3, { tripId: 'current' }], [7])).toEqual([3, 4]);
  });

  it("selects the current trip's older segments while protected video fits the limit", () => {
    expect(
      selectIndexes(
        300,
        [3, { isProtected: true }],
        [7, { tripId: 'current' }],
      ),
    ).toEqual([3, 4]);
  });

  it('retains the whole current trip when protected video alone exceeds the limit', () => {
    expect(
      selectIndexes(
        299,
        [3, { isProtected: true }],
        [1],
        [7, { tripId: 'current' }],
      ),
    ).toEqual([3]);
  });
});
