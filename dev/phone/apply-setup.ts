import type { PermissionName } from '../../src/core/interfaces/permissions.interface';
import { runWithAccount, signIn } from '../sample-data/run-with-account';
import { seedRows } from '../sample-data/seed-rows';
import { writeSegmentFile } from '../sample-data/segment-files';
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

function applyAccountData(
  { adapters }: SimulatedPhone,
  { preferences, rows = {} }: PhoneSetup,
): Promise<void> {
  return runWithAccount(adapters, async account => {
    account.preferences.updatePreferences({
      hasSeenPermissions: true,
      ...preferences,
    });
    const videoSegments = await Promise.all(
      (rows.videoSegments ?? []).map(async segment => ({
        ...segment,
        ...(segment.localUri &&
          (await writeSegmentFile(
            adapters.fileSystem,
            account.accountDirectory,
            segment,
          ))),
      })),
    );
    await seedRows(account, { ...rows, videoSegments });
  });
}

export async function applySetup(
  phone: SimulatedPhone,
  setup: PhoneSetup,
): Promise<void> {
  const { adapters, settings } = phone;
  // Before the settings, which may take the phone offline.
  if (setup.credentials) {
    await signIn(adapters, setup.credentials);
  }
  settings.setValue({ ...settings.getValue(), ...setup.settings });
  applyPermissions(phone, setup);
  if (setup.nowMs !== undefined) {
    adapters.clock.setNowMs(setup.nowMs);
  }
  if (setup.credentials || setup.preferences || setup.rows) {
    await applyAccountData(phone, setup);
  }
}
