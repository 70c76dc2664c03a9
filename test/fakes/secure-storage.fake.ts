import type { KeyValueStorage } from '../../src/core/interfaces/key-value-storage.interface';
import type { SecureStorage } from '../../src/core/interfaces/secure-storage.interface';

const SECRET_KEY = 'secret';

export function createFakeSecureStorage(
  storage: KeyValueStorage,
): SecureStorage {
  return {
    readSecret: async () => storage.getItem(SECRET_KEY),
    async writeSecret(secret) {
      storage.setItem(SECRET_KEY, secret);
    },
    async deleteSecret() {
      storage.removeItem(SECRET_KEY);
    },
  };
}
