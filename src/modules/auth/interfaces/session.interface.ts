import type { ApiSchemas } from '../../../core/api/api-schemas';

export type User = ApiSchemas['User'];

export type SignOutReason = 'requested' | 'tokenRejected' | 'accountDeleted';

export interface EndedSession {
  user: User;
  reason: SignOutReason;
}

export type SessionState =
  | { status: 'loading' }
  | { status: 'signedOut'; endedSession: EndedSession | null }
  | { status: 'signedIn'; user: User };

export interface WipeResult {
  /** When false, the next launch deletes the remaining local data. */
  isWipeComplete: boolean;
}
