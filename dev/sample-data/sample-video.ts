import { and, eq, isNull, ne } from 'drizzle-orm';

import type { AccountServices } from '../../src/bootstrap/account-services';
import {
  type Trip,
  trips,
  videoSegments,
} from '../../src/core/database/schema';
import type { Adapters } from '../../src/core/interfaces/adapters.interface';
import { createSessionRepository } from '../../src/modules/auth/repositories/session.repository';
import { toLocalDate } from '../../src/shared/utils/local-date.util';
import type { FakeFileSystem } from '../../test/fakes/file-system.fake';
import type { SimulatedPhone } from '../phone/simulated-phone';
import { interpolatePose } from '../stand-ins/drive';
import testLogins from '../test-logins.json';
import { runWithAccount } from './run-with-account';
import { createSampleId } from './sample-id';
import { VIDEO_TRIP_PLAN } from './sample-profiles';
import { simulateJourney } from './sample-trip';
import { createSegmentRenderer, writeSegmentFile } from './segment-files';

const FRAMES_PER_SECOND = 4;

async function restoreVideo(
  account: AccountServices,
  fileSystem: FakeFileSystem,
  trip: Trip,
): Promise<void> {
  const { database, accountDirectory } = account;
  const steps = simulateJourney(VIDEO_TRIP_PLAN, trip.startedAt);
  const renderSegment = createSegmentRenderer(
    timestampMs => interpolatePose(steps, timestampMs),
    FRAMES_PER_SECOND,
  );
  const segments = await database
    .select()
    .from(videoSegments)
    .where(
      and(
        eq(videoSegments.tripId, trip.id),
        isNull(videoSegments.localUri),
        ne(videoSegments.state, 'uploaded'),
      ),
    );

  await Promise.all(
    segments.map(async segment => {
      const fileColumns = await writeSegmentFile(
        fileSystem,
        accountDirectory,
        segment,
        renderSegment,
      );
      await database
        .update(videoSegments)
        .set({ ...fileColumns, state: 'local' })
        .where(eq(videoSegments.id, segment.id));
    }),
  );
}

/** Returns the latest video trip, and the first one, which has the incident. */
async function listVideoTrips({
  accountId,
  database,
}: AccountServices): Promise<Trip[]> {
  const allTrips = await database.select().from(trips).orderBy(trips.startedAt);
  return allTrips
    .filter(
      trip =>
        trip.id ===
        createSampleId(accountId, `${trip.startDate}/${VIDEO_TRIP_PLAN.key}`),
    )
    .filter(
      (_trip, index, videoTrips) =>
        index === 0 || index === videoTrips.length - 1,
    );
}

/**
 * The sample trips come from the server, but only a browser can encode their video. The returned
 * adapters do so, once a day, when the app is about to open the database of the driver's test login.
 */
export function addSampleVideo(adapters: SimulatedPhone['adapters']): Adapters {
  const storage = adapters.keyValueStorage.openStorage('sample-video');

  async function restoreMissingVideo(account: AccountServices): Promise<void> {
    await account.sync.syncNow();
    for (const trip of await listVideoTrips(account)) {
      // Video that the user has deleted since stays deleted.
      if (storage.getItem(trip.id) === null) {
        await restoreVideo(account, adapters.fileSystem, trip);
        storage.setItem(trip.id, 'restored');
      }
      storage.setItem(account.accountId, toLocalDate(Date.now()));
    }
  }

  return {
    ...adapters,
    sqlite: {
      ...adapters.sqlite,
      async openDatabase(name) {
        const session = createSessionRepository(
          adapters.keyValueStorage,
        ).readState();
        const isDriver =
          session?.status === 'signedIn' &&
          session.user.email === testLogins.driver.email;
        if (
          isDriver &&
          storage.getItem(session.user.id) !== toLocalDate(Date.now())
        ) {
          await runWithAccount(adapters, restoreMissingVideo);
        }
        return adapters.sqlite.openDatabase(name);
      },
    },
  };
}
