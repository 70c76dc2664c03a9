import { toApiError } from '../../../core/api/api-error';
import type { ApiSchemas } from '../../../core/api/api-schemas';
import type { User, WipeResult } from '../interfaces/session.interface';
import type { AccountRepository } from '../repositories/account.repository';
import type { AuthRepository } from '../repositories/auth.repository';
import type { SessionService } from './session.service';

/** The account operations that screens start. Each one needs the server. */
export interface AccountService {
  signUp(registration: ApiSchemas['Registration']): Promise<void>;
  signIn(credentials: ApiSchemas['Credentials']): Promise<void>;
  sendPasswordResetCode(email: string): Promise<void>;
  resetPassword(reset: ApiSchemas['PasswordReset']): Promise<void>;
  /** Picks up changes made on another phone. */
  reloadUser(): Promise<User>;
  updateUser(update: ApiSchemas['AccountUpdate']): Promise<User>;
  sendVerificationCode(): Promise<void>;
  verifyEmail(verification: ApiSchemas['EmailVerification']): Promise<User>;
  changePassword(change: ApiSchemas['PasswordChange']): Promise<void>;
  deleteAccount(accountId: string, password: string): Promise<WipeResult>;
}

interface AccountServiceDependencies {
  accountRepository: AccountRepository;
  authRepository: AuthRepository;
  session: SessionService;
}

export function createAccountService({
  accountRepository,
  authRepository,
  session,
}: AccountServiceDependencies): AccountService {
  function cacheUser(user: User): User {
    session.updateUser(user);
    return user;
  }

  return {
    signUp: registration =>
      authRepository.registerUser(registration).then(session.startSession),
    signIn: credentials =>
      authRepository.logIn(credentials).then(session.startSession),
    sendPasswordResetCode: authRepository.sendPasswordResetCode,
    resetPassword: reset =>
      authRepository.resetPassword(reset).then(session.startSession),
    reloadUser: () => accountRepository.fetchUser().then(cacheUser),
    updateUser: update => accountRepository.updateUser(update).then(cacheUser),
    sendVerificationCode: accountRepository.sendVerificationCode,
    verifyEmail: verification =>
      accountRepository.verifyEmail(verification).then(cacheUser),
    changePassword: accountRepository.changePassword,
    async deleteAccount(accountId, password) {
      try {
        await accountRepository.requestDeletion({ password });
      } catch (error) {
        // account_deleted means that an earlier attempt succeeded and its response was lost.
        if (toApiError(error).code !== 'account_deleted') {
          throw error;
        }
      }
      return session.wipeAccount(accountId);
    },
  };
}
