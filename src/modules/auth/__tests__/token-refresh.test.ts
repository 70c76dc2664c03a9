import {
  CORRECT_PASSWORD,
  loseResponse,
} from '../../../../test/fakes/auth-server.fake';
import {
  launchSignedIn,
  USER_ID,
} from '../../../../test/support/auth-services';
import { toApiError } from '../../../core/api/api-error';

const OTHER_CREDENTIALS = {
  email: 'other@example.com',
  password: CORRECT_PASSWORD,
};

afterEach(() => jest.restoreAllMocks());

it("uses a new token as it is, although the phone's clock is past its exp", async () => {
  const { api, server } = await launchSignedIn();

  await api.http.get('/trips');

  expect(server.requestedPaths).toEqual(['/trips']);
});

it('repeats a request with its body after a 401', async () => {
  const { api, server } = await launchSignedIn();
  server.expireAccessTokens();

  const { data } = await api.http.post('/trips', { note: 'Depot' });

  expect(data).toEqual({ id: USER_ID, note: 'Depot' });
});

it('shares one refresh between concurrent 401s', async () => {
  const { api, server } = await launchSignedIn();
  server.expireAccessTokens();

  await Promise.all(['/a', '/b', '/c'].map(path => api.http.get(path)));

  expect(
    server.requestedPaths.filter(path => path === '/auth/refresh'),
  ).toHaveLength(1);
});

it('repeats a request only once', async () => {
  const { api, server } = await launchSignedIn();
  server.interceptors.set('/trips', () => [401, '']);

  await expect(api.http.get('/trips')).rejects.toThrow('401');

  expect(server.requestedPaths).toEqual(['/trips', '/auth/refresh', '/trips']);
});

it('refreshes a token that is about to expire before handing it out', async () => {
  const { api } = await launchSignedIn();
  const firstRequest = await api.getAuthorizedRequest('/segments/1');
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 14 * 60_000);

  const secondRequest = await api.getAuthorizedRequest('/segments/1');

  expect(secondRequest.headers).not.toEqual(firstRequest.headers);
});

it.each([
  ['a lost response', loseResponse],
  ['a server error', (): [number, string] => [502, 'Bad Gateway']],
  ["a captive portal's 401", (): [number, string] => [401, '<html>']],
])(
  'keeps the session when the refresh ends in %s',
  async (_name, intercept) => {
    const { api, server } = await launchSignedIn();
    server.expireAccessTokens();
    server.interceptors.set('/auth/refresh', intercept);
    await expect(api.http.get('/trips')).rejects.toThrow();
    server.interceptors.clear();

    const { data } = await api.http.get('/trips');

    expect(data.id).toBe(USER_ID);
  },
);

it('reports a request cut off by a forced sign-out as retryable', async () => {
  const { api, server } = await launchSignedIn();
  server.revokeSessions();

  const result = await api.http.get('/trips').catch(toApiError);

  expect(result).toMatchObject({ isRetryable: true });
});

it("never repeats one user's request with the next user's token", async () => {
  const { account, api, server, session } = await launchSignedIn();
  server.interceptors.set('/trips', async () => {
    await session.signOut();
    await account.signIn(OTHER_CREDENTIALS);
    return [401, ''];
  });

  await expect(api.http.post('/trips', {})).rejects.toThrow('signed out');
});

it.each(['expireAccessTokens', 'revokeSessions'] as const)(
  'ignores a refresh that ends after the next user signed in (%s)',
  async invalidation => {
    const { account, api, server, session } = await launchSignedIn();
    server[invalidation]();
    server.interceptors.set('/auth/refresh', async reply => {
      await session.signOut();
      await account.signIn(OTHER_CREDENTIALS);
      return reply;
    });
    await api.http.get('/trips').catch(toApiError);

    const { data } = await api.http.get('/trips');

    expect(data.id).toBe(OTHER_CREDENTIALS.email);
  },
);
