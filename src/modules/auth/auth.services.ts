import {
  type ApiClient,
  createApiClient,
  createHttpClient,
} from '../../core/api/api-client';
import type { Adapters } from '../../core/interfaces/adapters.interface';
import { createAccountRepository } from './repositories/account.repository';
import { createAuthRepository } from './repositories/auth.repository';
import { createSessionRepository } from './repositories/session.repository';
import { createTokenRepository } from './repositories/token.repository';
import {
  type AccountService,
  createAccountService,
} from './services/account.service';
import {
  createSessionService,
  type SessionService,
} from './services/session.service';
import { createTokenSource } from './services/token-source.service';

export interface AuthServices {
  api: ApiClient;
  session: SessionService;
  account: AccountService;
}

interface AuthDependencies {
  adapters: Pick<
    Adapters,
    'config' | 'crashReporter' | 'keyValueStorage' | 'secureStorage'
  >;
  deleteLocalData(accountId: string): Promise<void>;
}

export function createAuthServices({
  adapters,
  deleteLocalData,
}: AuthDependencies): AuthServices {
  const { apiUrl } = adapters.config;
  const { reportError } = adapters.crashReporter;
  const authRepository = createAuthRepository(createHttpClient(apiUrl));
  const tokenRepository = createTokenRepository(adapters.secureStorage);
  const session = createSessionService({
    authRepository,
    sessionRepository: createSessionRepository(adapters.keyValueStorage),
    tokenRepository,
    deleteLocalData,
    reportError,
  });
  const api = createApiClient(
    apiUrl,
    createTokenSource({
      authRepository,
      tokenRepository,
      forceSignOut: session.forceSignOut,
    }),
  );
  const account = createAccountService({
    accountRepository: createAccountRepository(api.http),
    authRepository,
    session,
  });

  session.restoreSession().catch(reportError);
  return { api, session, account };
}
