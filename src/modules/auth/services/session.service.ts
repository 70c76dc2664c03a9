import { noop } from 'es-toolkit/function';

import type { ApiSchemas } from '../../../core/api/api-schemas';
import {
  createObservable,
  type ReadonlyObservable,
} from '../../../core/state/observable';
import type {
  SessionState,
  SignOutReason,
  User,
  WipeResult,
} from '../interfaces/session.interface';
import type { AuthRepository } from '../repositories/auth.repository';
import type { SessionRepository } from '../repositories/session.repository';
import type { TokenRepository } from '../repositories/token.repository';

const INITIAL_SIGNED_OUT_STATE: SessionState = {
  status: 'signedOut',
  endedSession: null,
};

export interface SessionService {
  state: ReadonlyObservable<SessionState>;
  isSignOutLocked: ReadonlyObservable<boolean>;
  /** Loads the cached session without the network, after finishing an interrupted wipe. */
  restoreSession(): Promise<void>;
  startSession(grant: ApiSchemas['SessionGrant']): Promise<void>;
  /** Does nothing unless `user` is the one who is signed in. */
  updateUser(user: User): void;
  /** Keeps the account's local data. Works offline. */
  signOut(): Promise<void>;
  /** Signs out as soon as no sign-out lock is held. */
  forceSignOut(reason: SignOutReason): void;
  /** Returns the function that releases the lock. */
  acquireSignOutLock(): () => void;
  /** Signs out and deletes the account's local data. */
  wipeAccount(accountId: string): Promise<WipeResult>;
}

interface SessionDependencies {
  authRepository: AuthRepository;
  sessionRepository: SessionRepository;
  tokenRepository: TokenRepository;
  deleteLocalData(accountId: string): Promise<void>;
  reportError(error: unknown): void;
}

export function createSessionService({
  authRepository,
  sessionRepository,
  tokenRepository,
  deleteLocalData,
  reportError,
}: SessionDependencies): SessionService {
  const state = createObservable<SessionState>({ status: 'loading' });
  const isSignOutLocked = createObservable(false);
  const locks = new Set<symbol>();
  let deferredReason: SignOutReason | null = null;

  function saveState(nextState: SessionState): void {
    sessionRepository.writeState(nextState);
    state.setValue(nextState);
  }

  function endSession(reason: SignOutReason): void {
    const currentState = state.getValue();
    deferredReason = null;
    if (currentState.status === 'signedIn') {
      saveState({
        status: 'signedOut',
        endedSession: { user: currentState.user, reason },
      });
      tokenRepository.deleteTokens().catch(reportError);
    }
  }

  function forceSignOut(reason: SignOutReason): void {
    if (isSignOutLocked.getValue()) {
      deferredReason = reason;
    } else {
      endSession(reason);
    }
  }

  async function finishPendingWipe(): Promise<void> {
    const accountId = sessionRepository.readPendingWipe();
    if (accountId !== null) {
      await deleteLocalData(accountId);
      sessionRepository.clearPendingWipe();
    }
  }

  return {
    state,
    isSignOutLocked,
    forceSignOut,
    async restoreSession() {
      await finishPendingWipe().catch(reportError);
      const cachedState =
        sessionRepository.readState() ?? INITIAL_SIGNED_OUT_STATE;
      if (cachedState.status !== 'signedIn') {
        // The iOS keychain outlives a reinstall, so it can hold an earlier install's tokens.
        await tokenRepository.deleteTokens().catch(reportError);
      }
      state.setValue(cachedState);
    },
    async startSession(grant) {
      await tokenRepository.writeTokens(grant);
      saveState({ status: 'signedIn', user: grant.user });
    },
    updateUser(user) {
      const currentState = state.getValue();
      if (
        currentState.status === 'signedIn' &&
        currentState.user.id === user.id
      ) {
        saveState({ status: 'signedIn', user });
      }
    },
    async signOut() {
      if (isSignOutLocked.getValue()) {
        throw new Error('signOut was called while a sign-out lock is held');
      }
      const tokens = await tokenRepository.readTokens().catch(reportError);
      endSession('requested');
      if (tokens) {
        // If this fails, the server deletes the unused session after its idle timeout.
        authRepository.logOut(tokens.refreshToken).catch(noop);
      }
    },
    acquireSignOutLock() {
      const lock = Symbol('signOutLock');
      locks.add(lock);
      isSignOutLocked.setValue(true);
      return () => {
        locks.delete(lock);
        isSignOutLocked.setValue(locks.size > 0);
        if (deferredReason) {
          forceSignOut(deferredReason);
        }
      };
    },
    async wipeAccount(accountId) {
      sessionRepository.writePendingWipe(accountId);
      saveState(INITIAL_SIGNED_OUT_STATE);
      await tokenRepository.deleteTokens().catch(reportError);
      await finishPendingWipe().catch(reportError);
      return { isWipeComplete: sessionRepository.readPendingWipe() === null };
    },
  };
}
