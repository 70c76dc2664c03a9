import { retry } from 'es-toolkit/function';

import type { AccountServices } from '../../src/bootstrap/account-services';
import { createFakeAdapters } from '../../test/fakes/adapters.fake';
import testLogins from '../test-logins.json';
import { runWithAccount, signIn } from './run-with-account';
import { SAMPLE_PROFILES } from './sample-profiles';
import { seedProfile } from './seed-profile';

async function syncAllRecords({ sync }: AccountServices): Promise<void> {
  await sync.syncNow();
  const pendingEntities = await sync.listPendingEntities();
  if (pendingEntities.length > 0) {
    throw new Error(`${pendingEntities.length} records did not sync`);
  }
}

/** Signs in on an in-memory phone, adds the missing sample data and syncs it to the server. */
export async function seedServer(
  apiUrl: string,
  loginName: keyof typeof SAMPLE_PROFILES,
): Promise<void> {
  const adapters = createFakeAdapters();
  adapters.config.apiUrl = apiUrl;
  adapters.clock.setNowMs(Date.now());
  await signIn(adapters, testLogins[loginName]);

  await runWithAccount(adapters, async account => {
    await account.sync.syncNow();
    await seedProfile(account, SAMPLE_PROFILES[loginName]);
    // Seeding blocks the event loop, so the first request may use a socket that the server has closed.
    await retry(() => syncAllRecords(account), 1);
  });
}
