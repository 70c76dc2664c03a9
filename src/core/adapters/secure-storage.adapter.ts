import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { SecureStorage } from '../interfaces/secure-storage.interface';

const service = 'com.clearmile.app.session';

export const secureStorage: SecureStorage = {
  async readSecret() {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },
  async writeSecret(secret) {
    await setGenericPassword('session', secret, {
      service,
      // Tokens are refreshed while the phone is locked, during a recording.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async deleteSecret() {
    await resetGenericPassword({ service });
  },
};
