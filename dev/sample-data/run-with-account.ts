import { createAccountManager } from '../../src/bootstrap/account-manager';
import type { AccountServices } from '../../src/bootstrap/account-services';
import type { AppServices } from '../../src/bootstrap/app-services';
import type { Adapters } from '../../src/core/interfaces/adapters.interface';
import { createAuthServices } from '../../src/modules/auth/auth.services';

async function createServices(adapters: Adapters): Promise<AppServices> {
  const accountManager = createAccountManager(adapters);
  const auth = createAuthServices({
    adapters,
    deleteLocalData: accountManager.deleteLocalData,
  });
  await auth.session.restoreSession();
  return { accountManager, auth };
}

/** Leaves a session on the phone for the app's next launch. */
export async function signIn(
  adapters: Adapters,
  { email, password }: { email: string; password: string },
): Promise<void> {
  const { auth } = await createServices(adapters);
  await auth.account.signIn({ email, password });
}

/** Opens the signed-in account's services for `operation`. The app must not have them open. */
export async function runWithAccount(
  adapters: Adapters,
  operation: (account: AccountServices) => Promise<void>,
): Promise<void> {
  const { accountManager, auth } = await createServices(adapters);
  const session = auth.session.state.getValue();
  if (session.status !== 'signedIn') {
    throw new Error(`Expected session status signedIn, got ${session.status}`);
  }
  try {
    await operation(await accountManager.openAccount(session.user.id, auth));
  } finally {
    await accountManager.closeAccount();
  }
}
