import type { AxiosInstance } from 'axios';

import { buildAuthHeaders } from '../../../core/api/api-client';
import type { ApiSchemas } from '../../../core/api/api-schemas';

type SessionGrant = ApiSchemas['SessionGrant'];

/** The requests that need no access token. */
export interface AuthRepository {
  registerUser(registration: ApiSchemas['Registration']): Promise<SessionGrant>;
  logIn(credentials: ApiSchemas['Credentials']): Promise<SessionGrant>;
  refreshAccessToken(refreshToken: string): Promise<ApiSchemas['AccessToken']>;
  logOut(refreshToken: string): Promise<void>;
  sendPasswordResetCode(email: string): Promise<void>;
  resetPassword(reset: ApiSchemas['PasswordReset']): Promise<SessionGrant>;
}

export function createAuthRepository(http: AxiosInstance): AuthRepository {
  async function postBody<Result>(path: string, body: object): Promise<Result> {
    return (await http.post<Result>(path, body)).data;
  }

  async function postToken<Result>(
    path: string,
    token: string,
  ): Promise<Result> {
    const headers = buildAuthHeaders(token);
    return (await http.post<Result>(path, {}, { headers })).data;
  }

  return {
    registerUser: registration => postBody('/auth/register', registration),
    logIn: credentials => postBody('/auth/login', credentials),
    refreshAccessToken: refreshToken =>
      postToken('/auth/refresh', refreshToken),
    logOut: refreshToken => postToken('/auth/logout', refreshToken),
    sendPasswordResetCode: email =>
      postBody('/auth/password-reset/code', { email }),
    resetPassword: reset => postBody('/auth/password-reset', reset),
  };
}
