import axios, {
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

export const CORRECT_PASSWORD = 'correct-password';
const ACCESS_TOKEN_LIFETIME_S = 900;

type Reply = [status: number, body: unknown];

/** Each email is its own user id. Paths outside /auth echo the user of the access token. */
export interface FakeAuthServer {
  requestedPaths: string[];
  /** Runs after a request to the path is handled, and can delay or replace its reply. */
  interceptors: Map<string, (reply: Reply) => Reply | Promise<Reply>>;
  expireAccessTokens(): void;
  revokeSessions(): void;
}

export function loseResponse(): never {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

function buildErrorReply(status: number, code: string): Reply {
  return [status, { code, message: code, fieldErrors: {} }];
}

/** Serves every axios client that is created after this call. */
export function installFakeAuthServer(): FakeAuthServer {
  const userIdByAccessToken = new Map<string, string>();
  const userIdByRefreshToken = new Map<string, string>();
  let tokenCount = 0;
  let rejectionCode = 'token_revoked';

  const server: FakeAuthServer = {
    requestedPaths: [],
    interceptors: new Map(),
    expireAccessTokens: () => userIdByAccessToken.clear(),
    revokeSessions() {
      userIdByAccessToken.clear();
      userIdByRefreshToken.clear();
    },
  };

  function issueToken(
    userIdByToken: Map<string, string>,
    userId: string,
  ): string {
    tokenCount += 1;
    const claims = {
      sub: userId,
      jti: tokenCount,
      iat: 0,
      exp: ACCESS_TOKEN_LIFETIME_S,
    };
    const token = `header.${btoa(JSON.stringify(claims))}.signature`;
    userIdByToken.set(token, userId);
    return token;
  }

  function handleRequest({
    url,
    headers,
    data,
  }: InternalAxiosRequestConfig): Reply {
    const body = JSON.parse(data ?? '{}');
    if (url === '/auth/login') {
      const accessToken = issueToken(userIdByAccessToken, body.email);
      const refreshToken = issueToken(userIdByRefreshToken, body.email);
      return [200, { accessToken, refreshToken, user: { id: body.email } }];
    }

    const userIdByToken = url?.startsWith('/auth/')
      ? userIdByRefreshToken
      : userIdByAccessToken;
    const userId = userIdByToken.get(
      String(headers.Authorization).replace('Bearer ', ''),
    );
    if (!userId) {
      return buildErrorReply(401, rejectionCode);
    }
    if (url === '/auth/refresh') {
      return [200, { accessToken: issueToken(userIdByAccessToken, userId) }];
    }
    if (url === '/account/deletion') {
      if (body.password !== CORRECT_PASSWORD) {
        return buildErrorReply(403, 'wrong_password');
      }
      server.revokeSessions();
      rejectionCode = 'account_deleted';
    }
    return [200, { id: userId, ...body }];
  }

  axios.defaults.adapter = async config => {
    const path = config.url ?? '';
    server.requestedPaths.push(path);
    const reply = handleRequest(config);
    const [status, data] =
      (await server.interceptors.get(path)?.(reply)) ?? reply;
    const response: AxiosResponse = {
      config,
      data,
      status,
      statusText: '',
      headers: {},
    };
    if (status >= 400) {
      throw new AxiosError(
        `Status ${status}`,
        undefined,
        config,
        null,
        response,
      );
    }
    return response;
  };
  return server;
}
