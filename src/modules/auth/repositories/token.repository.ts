import { jwtDecode } from 'jwt-decode';

import type { SecureStorage } from '../../../core/interfaces/secure-storage.interface';

export interface TokenPair {
  accessToken: string;
  refreshToken: string;
}

export interface StoredTokens extends TokenPair {
  /** On the phone's clock. */
  accessTokenExpiresAtMs: number;
}

/** The tokens in the keychain, cached in memory. */
export interface TokenRepository {
  readTokens(): Promise<StoredTokens | null>;
  /** `tokens.accessToken` must be newly issued. */
  writeTokens(tokens: TokenPair): Promise<void>;
  deleteTokens(): Promise<void>;
}

export function createTokenRepository(
  secureStorage: SecureStorage,
): TokenRepository {
  let cache: { tokens: StoredTokens | null } | undefined;

  return {
    async readTokens() {
      if (!cache) {
        const secret = await secureStorage.readSecret();
        cache ??= { tokens: JSON.parse(secret ?? 'null') };
      }
      return cache.tokens;
    },
    writeTokens({ accessToken, refreshToken }) {
      // Uses the token's lifetime, because the phone's clock can differ from the server's.
      const { exp, iat } = jwtDecode<{ exp: number; iat: number }>(accessToken);
      const accessTokenExpiresAtMs = Date.now() + (exp - iat) * 1000;
      cache = { tokens: { accessToken, refreshToken, accessTokenExpiresAtMs } };
      return secureStorage.writeSecret(JSON.stringify(cache.tokens));
    },
    deleteTokens() {
      cache = { tokens: null };
      return secureStorage.deleteSecret();
    },
  };
}
