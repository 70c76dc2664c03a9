import axios, { type AxiosInstance, isAxiosError } from 'axios';

import type { HttpRequestTarget } from '../interfaces/file-transfer.interface';

const REQUEST_TIMEOUT_MS = 20_000;
const BEARER_PREFIX = 'Bearer ';

export interface TokenSource {
  /** Returns a token that is not about to expire. */
  getAccessToken(): Promise<string>;
  /** Returns a successor of `rejectedToken` for the same user. */
  replaceAccessToken(rejectedToken: string): Promise<string>;
}

export interface ApiClient {
  /** Sends the access token, and repeats a request once with a new token after a 401. */
  http: AxiosInstance;
  /** For requests made outside axios: file transfers and the video player. */
  getAuthorizedRequest(path: string): Promise<HttpRequestTarget>;
}

export function buildAuthHeaders(token: string): { Authorization: string } {
  return { Authorization: BEARER_PREFIX + token };
}

/** Creates a client that sends no token by itself. */
export function createHttpClient(apiUrl: string): AxiosInstance {
  return axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
}

export function createApiClient(
  apiUrl: string,
  tokenSource: TokenSource,
): ApiClient {
  const http = createHttpClient(apiUrl);
  // Has no interceptors, so a second 401 reaches the caller.
  const retryHttp = createHttpClient(apiUrl);

  http.interceptors.request.use(async config => {
    config.headers.set(buildAuthHeaders(await tokenSource.getAccessToken()));
    return config;
  });

  http.interceptors.response.use(undefined, async (error: unknown) => {
    if (!isAxiosError(error) || error.response?.status !== 401) {
      throw error;
    }
    const { config } = error.response;
    const accessToken = await tokenSource.replaceAccessToken(
      String(config.headers.Authorization).slice(BEARER_PREFIX.length),
    );
    config.headers.set(buildAuthHeaders(accessToken));
    return retryHttp.request(config);
  });

  return {
    http,
    getAuthorizedRequest: async path => ({
      url: apiUrl + path,
      headers: buildAuthHeaders(await tokenSource.getAccessToken()),
    }),
  };
}
