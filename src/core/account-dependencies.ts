import type { ApiClient } from './api/api-client';
import type { AccountDatabase } from './database/database';
import type { Adapters } from './interfaces/adapters.interface';
import type { KeyValueStorage } from './interfaces/key-value-storage.interface';

/** What every module's services can depend on. Each factory picks the members that it uses. */
export interface AccountDependencies extends AccountDatabase {
  adapters: Adapters;
  api: ApiClient;
  accountId: string;
  accountDirectory: string;
  accountStorage: KeyValueStorage;
}
