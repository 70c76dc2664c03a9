import type { QueryClient } from '@tanstack/react-query';

import { createQueryClient } from '../config/query-client';
import { initializeDatabase } from '../core/database/database';
import { invalidateQueriesOnWrite } from '../core/database/query-invalidation';
import { getAccountDirectory } from '../core/files/directories';
import type { Adapters } from '../core/interfaces/adapters.interface';
import type { AuthServices } from '../modules/auth/auth.services';
import { createPreferenceServices } from '../modules/preferences/preferences.services';
import { createAccountStore } from '../store/account-store';
import {
  createModuleServices,
  type ModuleDependencies,
  type ModuleServices,
} from './module-services';

export interface AccountServices extends ModuleDependencies, ModuleServices {
  queryClient: QueryClient;
  closeServices(): Promise<void>;
}

/** Names the account's database and its key-value storage. */
export function getAccountStorageName(accountId: string): string {
  return `account-${accountId}`;
}

/** Opens the account's local data, recovers an interrupted trip and starts syncing. */
export async function createAccountServices(
  adapters: Adapters,
  auth: AuthServices,
  accountId: string,
): Promise<AccountServices> {
  const storageName = getAccountStorageName(accountId);
  const accountStorage = adapters.keyValueStorage.openStorage(storageName);
  const { store, persistor } = await createAccountStore(
    accountStorage,
    adapters.device.getLocale().countryCode,
  );
  const sqlDriver = await adapters.sqlite.openDatabase(storageName);

  try {
    const dependencies: ModuleDependencies = {
      ...(await initializeDatabase(sqlDriver)),
      adapters,
      api: auth.api,
      session: auth.session,
      accountId,
      accountDirectory: getAccountDirectory(accountId),
      accountStorage,
      store,
      preferences: createPreferenceServices(store),
    };
    const modules = await createModuleServices(dependencies);
    await modules.recording.prepareRecording();
    modules.trips.exports.deleteTemporaryFiles();
    modules.sync.startSync();

    const queryClient = createQueryClient();
    const stopInvalidation = invalidateQueriesOnWrite(
      queryClient,
      dependencies.tableChanges,
    );

    return {
      ...dependencies,
      ...modules,
      queryClient,
      async closeServices() {
        stopInvalidation();
        await modules.sync.stopSync();
        await modules.recording.stopBackgroundWork();
        await persistor.flush();
        persistor.pause();
        queryClient.clear();
        await sqlDriver.closeConnection();
      },
    };
  } catch (error) {
    await sqlDriver.closeConnection();
    throw error;
  }
}
