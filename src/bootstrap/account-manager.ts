import { getAccountDirectory } from '../core/files/directories';
import type { Adapters } from '../core/interfaces/adapters.interface';
import { createSerialQueue } from '../core/state/serial-queue';
import type { AuthServices } from '../modules/auth/auth.services';
import {
  type AccountServices,
  createAccountServices,
  getAccountStorageName,
} from './account-services';

/** Keeps at most one account's services running. Calls run one after another. */
export interface AccountManager {
  /** Returns the running services when `accountId` is already open. */
  openAccount(accountId: string, auth: AuthServices): Promise<AccountServices>;
  closeAccount(): Promise<void>;
  /** Deletes the account's database, preferences and video from this phone. */
  deleteLocalData(accountId: string): Promise<void>;
}

export function createAccountManager(adapters: Adapters): AccountManager {
  const runSerially = createSerialQueue();
  let openServices: AccountServices | null = null;

  async function closeServices(): Promise<void> {
    const services = openServices;
    openServices = null;
    await services?.closeServices();
  }

  return {
    openAccount: (accountId, auth) =>
      runSerially(async () => {
        if (openServices?.accountId !== accountId) {
          await closeServices();
          openServices = await createAccountServices(adapters, auth, accountId);
        }
        return openServices;
      }),
    closeAccount: () => runSerially(closeServices),
    deleteLocalData: accountId =>
      runSerially(async () => {
        if (openServices?.accountId === accountId) {
          await closeServices();
        }
        const storageName = getAccountStorageName(accountId);
        await adapters.fileSystem.deletePath(getAccountDirectory(accountId));
        await adapters.shareSheet.deleteCopies();
        await adapters.sqlite.deleteDatabase(storageName);
        adapters.keyValueStorage.openStorage(storageName).clearItems();
      }),
  };
}
