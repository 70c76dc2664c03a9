import { eq } from 'drizzle-orm';
import { sumBy } from 'es-toolkit/math';
import fc from 'fast-check';

import { insertSegment } from '../../../../../test/factories/segment.factory';
import { insertTrip } from '../../../../../test/factories/trip.factory';
import {
  createTestAccount,
  type TestAccount,
} from '../../../../../test/support/test-account';
import {
  type Trip,
  trips,
  type VideoSegment,
  videoSegments,
} from '../../../../core/database/schema';
import {
  createStorageServices,
  type StorageServices,
} from '../../storage.services';

let account: TestAccount;
let storage: StorageServices;
let segmentCount: number;

beforeEach(async () => {
  account = await createTestAccount();
  account.preferences.updatePreferences({ storageLimitMb: 500 });
  storage = createStorageServices(account);
  segmentCount = 0;
});

/** Inserts a trip whose segments, 100 MB by default, follow all earlier ones. */
async function insertVideo(
  segmentValues: Partial<VideoSegment>[],
  tripValues: Partial<Trip> = {},
) {
  const trip = await insertTrip(account.database, tripValues);
  const segments = [];
  for (const values of segmentValues) {
    const segment = await insertSegment(account, {
      tripId: trip.id,
      index: segmentCount++,
      sizeBytes: 100e6,
      sha256: null,
      ...values,
    });
    segments.push({
      ...segment,
      isProtected: segment.protected || trip.protected,
    });
  }
  return segments;
}

const hasFile = ({ localUri }: VideoSegment) =>
  account.adapters.fileSystem.hasPath(localUri!);
const listRows = () =>
  account.database
    .select()
    .from(videoSegments)
    .orderBy(videoSegments.startedAt);

describe('evictSegments', () => {
  it('never removes a protected segment, and removes the oldest others as far as needed', async () => {
    const isProtected = fc.nat(3).map(value => value === 0);
    const tripArbitrary = fc.record({
      isTripProtected: isProtected,
      segmentValues: fc.array(
        fc.record({
          protected: isProtected,
          sizeBytes: fc.integer({ min: 1, max: 200e6 }),
        }),
        { minLength: 1, maxLength: 8 },
      ),
    });

    await fc.assert(
      fc.asyncProperty(
        fc.array(tripArbitrary, { minLength: 2, maxLength: 4 }),
        fc.integer({ min: 500, max: 1_200 }),
        async (tripValues, storageLimitMb) => {
          await account.database.delete(trips);
          account.preferences.updatePreferences({ storageLimitMb });
          const segments = [];
          for (const { segmentValues, isTripProtected } of tripValues) {
            segments.push(
              ...(await insertVideo(segmentValues, {
                protected: isTripProtected,
              })),
            );
          }

          await storage.evictSegments('current');

          const candidates = segments
            .slice(0, -5)
            .filter(segment => !segment.isProtected);
          const removed = segments.filter(segment => !hasFile(segment));
          const excessBytes =
            sumBy(segments.filter(hasFile), ({ sizeBytes }) => sizeBytes) -
            storageLimitMb * 1e6;
          expect(removed).toEqual(candidates.slice(0, removed.length));
          expect(excessBytes <= 0 || removed.length === candidates.length).toBe(
            true,
          );
          expect(
            excessBytes + (removed.at(-1)?.sizeBytes ?? Infinity),
          ).toBeGreaterThan(0);
        },
      ),
      { seed: 4_000, numRuns: 60, unbiased: true },
    );
  });

  it('retains a segment that is protected while an earlier one is being deleted', async () => {
    const segments = await insertVideo(Array(8).fill({}));
    const { fileSystem } = account.adapters;
    const { deletePath } = fileSystem;
    jest.spyOn(fileSystem, 'deletePath').mockImplementationOnce(async path => {
      await account.database
        .update(videoSegments)
        .set({ protected: true })
        .where(eq(videoSegments.id, segments[1].id));
      await deletePath(path);
    });

    await storage.evictSegments('current');

    expect(segments.slice(0, 4).map(hasFile)).toEqual([
      false,
      true,
      false,
      true,
    ]);
  });

  it('continues past a file that cannot be deleted', async () => {
    const segments = await insertVideo(Array(7).fill({}));
    jest
      .spyOn(account.adapters.fileSystem, 'deletePath')
      .mockRejectedValueOnce(new Error('EIO'));

    await storage.evictSegments('current');

    expect(segments.slice(0, 2).map(hasFile)).toEqual([true, false]);
    expect(account.adapters.crashReporter.errors).toHaveLength(1);
  });

  it('keeps the cloud copy of an evicted segment', async () => {
    await insertVideo([
      { state: 'uploaded' },
      { state: 'uploading' },
      ...Array(5).fill({}),
    ]);

    await storage.evictSegments('current');

    expect((await listRows()).slice(0, 2)).toMatchObject([
      { localUri: null, state: 'uploaded' },
      { localUri: null, state: 'deleted' },
    ]);
  });

  it('removes nothing with autoDelete off', async () => {
    account.preferences.updatePreferences({ autoDelete: false });
    const segments = await insertVideo(Array(8).fill({}));

    await storage.evictSegments('current');

    expect(segments.every(hasFile)).toBe(true);
  });
});

describe('deleteTripVideo', () => {
  it("deletes one trip's files, and keeps the trip and the times of its segments", async () => {
    const [deleted] = await insertVideo([{}]);
    const [kept] = await insertVideo([{}]);

    await storage.deleteTripVideo(deleted.tripId, {
      keepsProtected: false,
      keepsCloudCopy: true,
    });

    expect(account.adapters.fileSystem.listFiles()).toEqual([kept.localUri]);
    expect((await listRows())[0]).toMatchObject({
      state: 'deleted',
      localUri: null,
      durationMs: 60_000,
    });
  });

  it.each([
    [true, 'uploaded'],
    [false, 'deleted'],
  ])(
    'with keepsCloudCopy %s leaves backed-up segments %s',
    async (keepsCloudCopy, state) => {
      const [{ tripId }] = await insertVideo([
        { state: 'uploaded' },
        { state: 'uploaded', localUri: null },
      ]);

      await storage.deleteTripVideo(tripId, {
        keepsProtected: false,
        keepsCloudCopy,
      });

      expect(await listRows()).toMatchObject(
        Array(2).fill({ localUri: null, state }),
      );
    },
  );

  it.each([true, false])(
    'keeps protected segments only when keepsProtected is true (%s)',
    async keepsProtected => {
      const segments = await insertVideo([{}, { protected: true }]);

      await storage.deleteTripVideo(segments[0].tripId, {
        keepsProtected,
        keepsCloudCopy: false,
      });

      expect(segments.map(hasFile)).toEqual([false, keepsProtected]);
    },
  );
});
