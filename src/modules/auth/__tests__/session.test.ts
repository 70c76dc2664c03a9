import { createFakeAdapters } from '../../../../test/fakes/adapters.fake';
import {
  CORRECT_PASSWORD,
  loseResponse,
} from '../../../../test/fakes/auth-server.fake';
import {
  launchAuth,
  launchSignedIn,
  USER_ID,
} from '../../../../test/support/auth-services';
import { toApiError } from '../../../core/api/api-error';

describe('launch', () => {
  it('restores the session without a request', async () => {
    const { adapters, server } = await launchSignedIn();

    const { session } = await launchAuth(adapters);

    expect(session.state.getValue()).toEqual({
      status: 'signedIn',
      user: { id: USER_ID },
    });
    expect(server.requestedPaths).toEqual([]);
  });

  it('deletes keychain tokens that survived a reinstall', async () => {
    const { secureStorage } = (await launchSignedIn()).adapters;

    await launchAuth(createFakeAdapters({ secureStorage }));

    expect(await secureStorage.readSecret()).toBeNull();
  });

  it('keeps the session after a failed keychain read', async () => {
    const { adapters } = await launchSignedIn();
    jest
      .spyOn(adapters.secureStorage, 'readSecret')
      .mockRejectedValueOnce(new Error('Keychain is locked'));
    const { api } = await launchAuth(adapters);
    await expect(api.http.get('/trips')).rejects.toThrow('Keychain is locked');

    const { data } = await api.http.get('/trips');

    expect(data.id).toBe(USER_ID);
  });

  it('asks for a sign-in when the cached session has no keychain item', async () => {
    const { keyValueStorage } = (await launchSignedIn()).adapters;
    const { api, session } = await launchAuth(
      createFakeAdapters({ keyValueStorage }),
    );

    await api.http.get('/trips').catch(toApiError);

    expect(session.state.getValue().status).toBe('signedOut');
  });
});

describe('forced sign-out', () => {
  it('follows a rejected refresh token and keeps local data', async () => {
    const { api, deleteLocalData, server, session } = await launchSignedIn();
    server.revokeSessions();

    await api.http.get('/trips').catch(toApiError);

    expect(session.state.getValue()).toMatchObject({
      endedSession: { reason: 'tokenRejected' },
    });
    expect(deleteLocalData).not.toHaveBeenCalled();
  });

  it('waits for the release of the sign-out lock', async () => {
    const { api, server, session } = await launchSignedIn();
    const releaseLock = session.acquireSignOutLock();
    server.revokeSessions();

    await api.http.get('/trips').catch(toApiError);
    expect(session.state.getValue().status).toBe('signedIn');

    releaseLock();
    expect(session.state.getValue().status).toBe('signedOut');
  });
});

describe('signOut', () => {
  it('works offline and holds after a relaunch', async () => {
    const { adapters, server, session } = await launchSignedIn();
    server.interceptors.set('/auth/logout', loseResponse);

    await session.signOut();

    expect(await adapters.secureStorage.readSecret()).toBeNull();
    expect((await launchAuth(adapters)).session.state.getValue().status).toBe(
      'signedOut',
    );
  });

  it('revokes the session on the server', async () => {
    const { adapters, server, session } = await launchSignedIn();

    await session.signOut();
    await adapters.clock.advanceTime(0);

    expect(server.requestedPaths).toEqual(['/auth/logout']);
  });

  it('is refused while the sign-out lock is held', async () => {
    const { session } = await launchSignedIn();
    session.acquireSignOutLock();

    await expect(session.signOut()).rejects.toThrow('sign-out lock');
  });
});

describe('deleteAccount', () => {
  it('wipes local data, tokens and the cached user', async () => {
    const { account, adapters, deleteLocalData, session } =
      await launchSignedIn();

    await account.deleteAccount(USER_ID, CORRECT_PASSWORD);

    expect(deleteLocalData).toHaveBeenCalledWith(USER_ID);
    expect(await adapters.secureStorage.readSecret()).toBeNull();
    expect(session.state.getValue()).toEqual({
      status: 'signedOut',
      endedSession: null,
    });
  });

  it('wipes nothing after a wrong password', async () => {
    const { account, deleteLocalData } = await launchSignedIn();

    await expect(account.deleteAccount(USER_ID, 'wrong')).rejects.toThrow(
      '403',
    );

    expect(deleteLocalData).not.toHaveBeenCalled();
  });

  it('wipes on a second attempt after a lost response', async () => {
    const { account, deleteLocalData, server } = await launchSignedIn();
    server.interceptors.set('/account/deletion', loseResponse);
    await expect(
      account.deleteAccount(USER_ID, CORRECT_PASSWORD),
    ).rejects.toThrow('Network Error');
    server.interceptors.clear();

    await account.deleteAccount(USER_ID, CORRECT_PASSWORD);

    expect(deleteLocalData).toHaveBeenCalledWith(USER_ID);
  });

  it('finishes an interrupted wipe at the next launch, and only then', async () => {
    const { account, adapters, deleteLocalData } = await launchSignedIn();
    deleteLocalData.mockReturnValue(new Promise(() => {}));
    account.deleteAccount(USER_ID, CORRECT_PASSWORD);
    await adapters.clock.advanceTime(0);

    const secondLaunch = await launchAuth(adapters);
    const thirdLaunch = await launchAuth(adapters);

    expect(secondLaunch.deleteLocalData).toHaveBeenCalledWith(USER_ID);
    expect(thirdLaunch.deleteLocalData).not.toHaveBeenCalled();
  });

  it('reports a wipe that failed', async () => {
    const { account, deleteLocalData } = await launchSignedIn();
    deleteLocalData.mockRejectedValue(new Error('I/O error'));

    const result = await account.deleteAccount(USER_ID, CORRECT_PASSWORD);

    expect(result).toEqual({ isWipeComplete: false });
  });
});
