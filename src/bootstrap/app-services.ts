import { focusManager, onlineManager } from '@tanstack/react-query';
import { memoize } from 'es-toolkit/function';

import type { Adapters } from '../core/interfaces/adapters.interface';
import {
  type AuthServices,
  createAuthServices,
} from '../modules/auth/auth.services';
import { type AccountManager, createAccountManager } from './account-manager';

export interface AppServices {
  auth: AuthServices;
  accountManager: AccountManager;
}

/** Creates the services that exist with or without a signed-in account. */
function createAppServices(adapters: Adapters): AppServices {
  focusManager.setEventListener(adapters.appLifecycle.isForeground.subscribe);
  onlineManager.setEventListener(setOnline =>
    adapters.network.connectionType.subscribe(type =>
      setOnline(type !== 'offline'),
    ),
  );

  const accountManager = createAccountManager(adapters);
  const auth = createAuthServices({
    adapters,
    deleteLocalData: accountManager.deleteLocalData,
  });
  return { auth, accountManager };
}

/** Android can remount the app in a live JavaScript runtime, which must not start the services twice. */
export const getAppServices = memoize(createAppServices);
