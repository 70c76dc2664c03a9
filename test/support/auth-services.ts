import {
  type AuthServices,
  createAuthServices,
} from '../../src/modules/auth/auth.services';
import { createFakeAdapters, type FakeAdapters } from '../fakes/adapters.fake';
import {
  CORRECT_PASSWORD,
  type FakeAuthServer,
  installFakeAuthServer,
} from '../fakes/auth-server.fake';

export const USER_ID = 'driver@example.com';

interface LaunchedAuth extends AuthServices {
  adapters: FakeAdapters;
  deleteLocalData: jest.Mock<Promise<void>, [string]>;
}

/** Passing the adapters of an earlier launch simulates a launch after a kill. */
export async function launchAuth(
  adapters = createFakeAdapters(),
): Promise<LaunchedAuth> {
  const deleteLocalData = jest.fn().mockResolvedValue(undefined);
  const services = createAuthServices({ adapters, deleteLocalData });
  await adapters.clock.advanceTime(0);
  return { ...services, adapters, deleteLocalData };
}

export async function launchSignedIn(): Promise<
  LaunchedAuth & { server: FakeAuthServer }
> {
  const server = installFakeAuthServer();
  const auth = await launchAuth();
  await auth.account.signIn({ email: USER_ID, password: CORRECT_PASSWORD });
  server.requestedPaths.length = 0;
  return { ...auth, server };
}
