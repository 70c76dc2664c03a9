import type { AxiosInstance } from 'axios';

import type { ApiSchemas } from '../../../core/api/api-schemas';
import type { User } from '../interfaces/session.interface';

export interface AccountRepository {
  fetchUser(): Promise<User>;
  updateUser(update: ApiSchemas['AccountUpdate']): Promise<User>;
  sendVerificationCode(): Promise<void>;
  verifyEmail(verification: ApiSchemas['EmailVerification']): Promise<User>;
  changePassword(change: ApiSchemas['PasswordChange']): Promise<void>;
  requestDeletion(deletion: ApiSchemas['AccountDeletion']): Promise<void>;
}

export function createAccountRepository(
  http: AxiosInstance,
): AccountRepository {
  return {
    fetchUser: async () => (await http.get<User>('/account')).data,
    updateUser: async update =>
      (await http.patch<User>('/account', update)).data,
    async sendVerificationCode() {
      await http.post('/account/email-verification/code', {});
    },
    verifyEmail: async verification =>
      (await http.post<User>('/account/email-verification', verification)).data,
    async changePassword(change) {
      await http.put('/account/password', change);
    },
    async requestDeletion(deletion) {
      await http.post('/account/deletion', deletion);
    },
  };
}
