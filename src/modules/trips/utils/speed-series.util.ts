import { chunk, uniq } from 'es-toolkit/array';

import type { SpeedSample } from '../../../core/database/schema';
import { MAX_POINT_INTERVAL_MS } from '../constants/trip.constant';

/** Even, because buckets merge in pairs. */
const MAX_BUCKET_COUNT = 240;
const MAX_GAP_COUNT = 100;

interface KnownSpeed extends SpeedSample {
  speedKmh: number;
}

interface Bucket {
  slowest: KnownSpeed;
  fastest: KnownSpeed;
  sampleCount: number;
}

interface Gap {
  before: KnownSpeed;
  after: KnownSpeed;
  durationMs: number;
}

interface SpeedSeriesBuilder {
  addSpeed(sample: KnownSpeed): void;
  build(): SpeedSample[];
}

/**
 * Downsamples speeds in bounded memory. It keeps the slowest and fastest sample of each bucket,
 * whose size doubles as the trip grows, and both ends of the longest GPS gaps.
 */
export function createSpeedSeriesBuilder(): SpeedSeriesBuilder {
  let buckets: Bucket[] = [];
  let bucketCapacity = 1;
  let gaps: Gap[] = [];
  let firstSample: KnownSpeed | null = null;
  let lastSample: KnownSpeed | null = null;

  function addToBuckets(sample: KnownSpeed): void {
    const single = { slowest: sample, fastest: sample, sampleCount: 1 };
    const lastIndex = buckets.length - 1;
    if (lastIndex >= 0 && buckets[lastIndex].sampleCount < bucketCapacity) {
      buckets[lastIndex] = mergeBuckets(buckets[lastIndex], single);
      return;
    }
    if (buckets.length === MAX_BUCKET_COUNT) {
      buckets = chunk(buckets, 2).map(pair => mergeBuckets(pair[0], pair[1]));
      bucketCapacity *= 2;
    }
    buckets.push(single);
  }

  function recordGap(before: KnownSpeed, after: KnownSpeed): void {
    const durationMs = after.timestampMs - before.timestampMs;
    if (durationMs > MAX_POINT_INTERVAL_MS) {
      gaps = [...gaps, { before, after, durationMs }]
        .sort((left, right) => right.durationMs - left.durationMs)
        .slice(0, MAX_GAP_COUNT);
    }
  }

  return {
    addSpeed(sample) {
      recordGap(lastSample ?? sample, sample);
      addToBuckets(sample);
      firstSample ??= sample;
      lastSample = sample;
    },
    build() {
      if (firstSample === null || lastSample === null) {
        return [];
      }
      return uniq<SpeedSample>([
        firstSample,
        ...buckets.flatMap(({ slowest, fastest }) => [slowest, fastest]),
        ...gaps.flatMap(({ before, after }) => [
          before,
          { timestampMs: before.timestampMs + 1, speedKmh: null },
          after,
        ]),
        lastSample,
      ]).sort((left, right) => left.timestampMs - right.timestampMs);
    },
  };
}

function mergeBuckets(left: Bucket, right: Bucket): Bucket {
  const isRightSlower = right.slowest.speedKmh < left.slowest.speedKmh;
  const isRightFaster = right.fastest.speedKmh > left.fastest.speedKmh;
  return {
    slowest: isRightSlower ? right.slowest : left.slowest,
    fastest: isRightFaster ? right.fastest : left.fastest,
    sampleCount: left.sampleCount + right.sampleCount,
  };
}
