import { uniq } from 'es-toolkit/array';

import { createAccountServices } from '../../../src/bootstrap/account-services';
import { incidents, trips } from '../../../src/core/database/schema';
import { createAuthServices } from '../../../src/modules/auth/auth.services';
import {
  addLocalDays,
  toLocalDate,
} from '../../../src/shared/utils/local-date.util';
import {
  TEST_ACCOUNT_ID,
  TEST_START_MS,
} from '../../../test/factories/defaults';
import { createFakeAdapters } from '../../../test/fakes/adapters.fake';
import { SAMPLE_PROFILES } from '../sample-profiles';
import { seedProfile } from '../seed-profile';

const profile = { ...SAMPLE_PROFILES.driver, historyDayCount: 6 };
const today = toLocalDate(TEST_START_MS);
let account;

const listTrips = () =>
  account.database.select().from(trips).orderBy(trips.startedAt);

beforeEach(async () => {
  const adapters = createFakeAdapters();
  adapters.network.connectionType.setValue('offline');
  const auth = createAuthServices({ adapters, deleteLocalData: jest.fn() });
  account = await createAccountServices(adapters, auth, TEST_ACCOUNT_ID);
  await seedProfile(account, profile);
});

afterEach(() => account.closeServices());

it('gives the driver a streak that began after a poor trip six days ago', async () => {
  const scoredTrips = (await listTrips()).filter(trip => trip.score !== null);

  expect(uniq(scoredTrips.map(trip => trip.startDate))).toHaveLength(7);
  expect(scoredTrips.filter(trip => trip.score < 80)).toMatchObject([
    { startDate: addLocalDays(today, -6) },
  ]);
});

it('changes nothing when it runs again', async () => {
  const expectedTrips = await listTrips();

  await seedProfile(account, profile);

  expect(await listTrips()).toEqual(expectedTrips);
});

it('continues the history on a later day without a second incident', async () => {
  account.adapters.clock.setNowMs(TEST_START_MS + 2 * 86_400_000);

  await seedProfile(account, profile);

  expect(uniq((await listTrips()).map(trip => trip.startDate))).toHaveLength(9);
  expect(await account.database.$count(incidents)).toBe(1);
});
