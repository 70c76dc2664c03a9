import { createAccountManager } from '../../src/bootstrap/account-manager';
import type { PermissionName } from '../../src/core/interfaces/permissions.interface';
import { createAuthServices } from '../../src/modules/auth/auth.services';
import { seedRows } from '../sample-data/seed-rows';
import { writeSegmentFiles } from '../sample-data/segment-files';
import type { PhoneSetup } from './phone-setup';
import type { SimulatedPhone } from './simulated-phone';

function applyPermissions(
  { adapters: { permissions } }: SimulatedPhone,
  setup: PhoneSetup,
): void {
  const statuses = {
    ...(setup.credentials && permissions.answers.getValue()),
    ...setup.permissions,
  };
  for (const [name, status] of Object.entries(statuses)) {
    permissions.setStatus(name as PermissionName, status);
  }
}

/** Signs in and writes through the app's own services, and closes them before the app launches. */
export async function applySetup(
  phone: SimulatedPhone,
  setup: PhoneSetup,
): Promise<void> {
  const { adapters, settings } = phone;
  const { credentials, preferences, rows } = setup;
  const accountManager = createAccountManager(adapters);
  const auth = createAuthServices({
    adapters,
    deleteLocalData: accountManager.deleteLocalData,
  });
  await auth.session.restoreSession();

  // Before the settings, which may take the phone offline.
  if (credentials) {
    await auth.account.signIn({
      email: credentials.email,
      password: credentials.password,
    });
  }
  settings.setValue({ ...settings.getValue(), ...setup.settings });
  applyPermissions(phone, setup);
  if (setup.nowMs !== undefined) {
    adapters.clock.setNowMs(setup.nowMs);
  }

  const session = auth.session.state.getValue();
  if (session.status === 'signedIn' && (credentials || preferences || rows)) {
    const account = await accountManager.openAccount(session.user.id, auth);
    account.preferences.updatePreferences({
      hasSeenPermissions: true,
      ...preferences,
    });
    await seedRows(account, {
      ...rows,
      videoSegments: await writeSegmentFiles(
        adapters.fileSystem,
        account.accountDirectory,
        rows?.videoSegments ?? [],
      ),
    });
    await accountManager.closeAccount();
  }
}
