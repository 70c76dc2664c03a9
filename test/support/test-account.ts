import axios, { AxiosError } from 'axios';

import type { AccountDependencies } from '../../src/core/account-dependencies';
import type { ApiClient } from '../../src/core/api/api-client';
import { initializeDatabase } from '../../src/core/database/database';
import { getAccountDirectory } from '../../src/core/files/directories';
import {
  createPreferenceServices,
  type PreferenceServices,
} from '../../src/modules/preferences/preferences.services';
import {
  type AccountStore,
  createAccountStore,
} from '../../src/store/account-store';
import { TEST_ACCOUNT_ID } from '../factories/defaults';
import { createFakeAdapters, type FakeAdapters } from '../fakes/adapters.fake';

export interface TestAccount extends AccountDependencies, AccountStore {
  adapters: FakeAdapters;
  preferences: PreferenceServices;
}

/** Every request fails as it does without a connection. */
function createUnreachableApi(): ApiClient {
  const rejectRequest = (): Promise<never> =>
    Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK));
  return {
    http: axios.create({ adapter: rejectRequest }),
    getAuthorizedRequest: rejectRequest,
  };
}

/** Opens an account's migrated database and store on `adapters`, keeping any data already there. */
export async function createTestAccount({
  adapters = createFakeAdapters(),
  api = createUnreachableApi(),
  accountId = TEST_ACCOUNT_ID,
}: Partial<
  Pick<TestAccount, 'adapters' | 'api' | 'accountId'>
> = {}): Promise<TestAccount> {
  const sqlDriver = await adapters.sqlite.openDatabase(accountId);
  const accountStorage = adapters.keyValueStorage.openStorage(accountId);
  const accountStore = await createAccountStore(
    accountStorage,
    adapters.device.getLocale().countryCode,
  );

  return {
    ...(await initializeDatabase(sqlDriver)),
    ...accountStore,
    adapters,
    api,
    accountId,
    accountStorage,
    accountDirectory: getAccountDirectory(accountId),
    preferences: createPreferenceServices(accountStore.store),
  };
}
