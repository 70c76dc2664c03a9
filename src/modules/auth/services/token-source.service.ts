import { jwtDecode } from 'jwt-decode';

import type { TokenSource } from '../../../core/api/api-client';
import { toApiError } from '../../../core/api/api-error';
import type { SignOutReason } from '../interfaces/session.interface';
import type { AuthRepository } from '../repositories/auth.repository';
import type {
  StoredTokens,
  TokenRepository,
} from '../repositories/token.repository';

// The video player reuses one token for all range requests of a 60 s segment.
const EXPIRY_MARGIN_MS = 180_000;

// Only the server's own codes end a session. A 401 from a proxy or a captive portal does not.
const SIGN_OUT_REASON_BY_ERROR_CODE: Record<string, SignOutReason | undefined> =
  {
    token_invalid: 'tokenRejected',
    token_revoked: 'tokenRejected',
    account_deleted: 'accountDeleted',
  };

interface TokenSourceDependencies {
  authRepository: AuthRepository;
  tokenRepository: TokenRepository;
  forceSignOut(reason: SignOutReason): void;
}

export function createTokenSource({
  authRepository,
  tokenRepository,
  forceSignOut,
}: TokenSourceDependencies): TokenSource {
  const pendingRefreshes = new Map<string, Promise<string>>();

  async function requireTokens(): Promise<StoredTokens> {
    const tokens = await tokenRepository.readTokens();
    if (!tokens) {
      // A backup restored onto another phone has the cached session but not its keychain item.
      forceSignOut('tokenRejected');
      throw new Error('The keychain holds no tokens');
    }
    return tokens;
  }

  /** False when the driver signed out while the request was in flight. */
  async function isCurrentToken(refreshToken: string): Promise<boolean> {
    return (await tokenRepository.readTokens())?.refreshToken === refreshToken;
  }

  async function requestAccessToken(refreshToken: string): Promise<string> {
    try {
      const { accessToken } =
        await authRepository.refreshAccessToken(refreshToken);
      if (await isCurrentToken(refreshToken)) {
        await tokenRepository.writeTokens({ accessToken, refreshToken });
      }
      return accessToken;
    } catch (error) {
      const reason = SIGN_OUT_REASON_BY_ERROR_CODE[toApiError(error).code];
      if (reason && (await isCurrentToken(refreshToken))) {
        forceSignOut(reason);
      }
      throw error;
    } finally {
      pendingRefreshes.delete(refreshToken);
    }
  }

  /** Concurrent callers share one request. */
  function refreshAccessToken({ refreshToken }: StoredTokens): Promise<string> {
    const refresh =
      pendingRefreshes.get(refreshToken) ?? requestAccessToken(refreshToken);
    pendingRefreshes.set(refreshToken, refresh);
    return refresh;
  }

  return {
    async getAccessToken() {
      const tokens = await requireTokens();
      const remainingMs = tokens.accessTokenExpiresAtMs - Date.now();
      return remainingMs > EXPIRY_MARGIN_MS
        ? tokens.accessToken
        : refreshAccessToken(tokens);
    },
    async replaceAccessToken(rejectedToken) {
      const tokens = await requireTokens();
      if (jwtDecode(rejectedToken).sub !== jwtDecode(tokens.accessToken).sub) {
        throw new Error('rejectedToken belongs to a user who has signed out');
      }
      return rejectedToken === tokens.accessToken
        ? refreshAccessToken(tokens)
        : tokens.accessToken;
    },
  };
}
