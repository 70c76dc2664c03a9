import { randomUUID } from 'node:crypto';

import axios, { type AxiosInstance } from 'axios';

import type { ApiSchemas } from '../../../src/core/api/api-schemas';
import { API_URL } from './environment';
import { waitForMailCode } from './mail';

type Registration = Required<ApiSchemas['Registration']>;

export interface Account extends Registration {
  id: string;
  /** Calls the API as this account. */
  http: AxiosInstance;
}

export function buildRegistration(
  overrides: Partial<Registration> = {},
): Registration {
  return {
    email: `driver-${randomUUID().slice(0, 8)}@example.com`,
    password: 'end-to-end-password',
    displayName: 'Test Driver',
    ...overrides,
  };
}

export async function registerAccount(
  overrides: Partial<Registration> = {},
): Promise<Account> {
  const registration = buildRegistration(overrides);
  const http = axios.create({ baseURL: API_URL, proxy: false });
  const { data } = await http.post<ApiSchemas['SessionGrant']>(
    '/auth/register',
    registration,
  );
  http.defaults.headers.common.Authorization = `Bearer ${data.accessToken}`;
  return { ...registration, id: data.user.id, http };
}

export async function registerVerifiedAccount(
  overrides: Partial<Registration> = {},
): Promise<Account> {
  const account = await registerAccount(overrides);
  const code = await waitForMailCode(account.email, 'verification code');
  await account.http.post('/account/email-verification', { code });
  return account;
}
