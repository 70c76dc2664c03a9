import type { ApiClient } from '../../core/api/api-client';
import type { Adapters } from '../../core/interfaces/adapters.interface';
import {
  createObservable,
  type ReadonlyObservable,
} from '../../core/state/observable';

type SessionState =
  | { status: 'loading' | 'signedOut' }
  | { status: 'signedIn'; user: { id: string } };

export interface AuthServices {
  api: ApiClient;
  session: {
    state: ReadonlyObservable<SessionState>;
    acquireSignOutLock(): () => void;
  };
}

export function createAuthServices(_dependencies: {
  adapters: Adapters;
  deleteLocalData(accountId: string): Promise<void>;
}): AuthServices {
  return {
    api: {} as ApiClient,
    session: {
      state: createObservable<SessionState>({ status: 'signedOut' }),
      acquireSignOutLock: () => () => {},
    },
  };
}
