import { buildManualEntry } from '../factories/odometer-entry.factory';
import { buildVehicle } from '../factories/vehicle.factory';
import { expect, test } from './support/fixtures';

test('miles apply on every screen', async ({ phone, page }) => {
  const getVisibleText = (pattern: RegExp) =>
    page.getByText(pattern).filter({ visible: true });
  async function expectOnlyImperialUnits() {
    await expect(getVisibleText(/\b(mi|mph)\b/).first()).toBeVisible();
    await expect(getVisibleText(/\bkm\b/)).toHaveText([]);
  }
  const vehicle = buildVehicle();
  await phone.launchSignedIn({
    preferences: { speedCapKmh: 100 },
    rows: {
      vehicles: [vehicle],
      odometerEntries: [buildManualEntry({ vehicleId: vehicle.id })],
    },
  });

  await phone.openTab('Settings');
  await phone.pressButton('Units Kilometres');
  await page.getByRole('radio', { name: 'Miles' }).click();
  await expect(page.getByRole('button', { name: 'Speed cap' })).toContainText(
    '62 mph',
  );

  await phone.openTab('Home');
  await phone.startRecording('hardBrake');
  await phone.driveVehicle(90);
  await expectOnlyImperialUnits();
  await phone.stopRecording();
  await expect(page.getByRole('heading', { name: 'Why 95' })).toBeVisible();
  await expectOnlyImperialUnits();
  await phone.pressButton('Back');
  for (const tab of ['History', 'Reports', 'Home'] as const) {
    await phone.openTab(tab);
    await expectOnlyImperialUnits();
  }
  await phone.pressButton(/Driving score/);
  await expectOnlyImperialUnits();
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('the speed cap is chosen in mph and survives a relaunch', async ({
    phone,
    page,
  }) => {
    await phone.launchSignedIn();
    await phone.openTab('Settings');
    await phone.pressButton(/^Speed cap/);
    await expect(page.getByRole('dialog')).toContainText(
      "doesn't know road speed limits",
    );
    await page.getByRole('radio', { name: '70 mph' }).click();
    await expect(page.getByRole('dialog')).toBeHidden();

    await phone.relaunchApp();
    await phone.openTab('Settings');

    await expect(page.getByRole('button', { name: 'Speed cap' })).toContainText(
      '70 mph',
    );
  });
});

test('audio turns on only once the microphone is allowed', async ({
  phone,
  page,
}) => {
  const audioSwitch = page.getByRole('switch', { name: 'Record audio' });
  await phone.launchSignedIn({ permissions: { microphone: 'blocked' } });
  await phone.openTab('Settings');

  await audioSwitch.click();
  await phone.pressButton('Open settings');
  await expect(audioSwitch).not.toBeChecked();

  await phone.controls.setForeground(false);
  await phone.controls.setPermission('microphone', 'granted');
  await phone.controls.setForeground(true);
  await expect(audioSwitch).toBeChecked();
});

test('a blocked permission leads to the system settings', async ({ phone }) => {
  await phone.launchSignedIn({ permissions: { camera: 'blocked' } });
  await phone.openTab('Settings');

  await phone.pressButton('Permissions Camera off');
  await phone.pressButton('Allow camera');
  await phone.pressButton('Settings for camera');

  await expect
    .poll(phone.controls.getStatus)
    .toMatchObject({ openSettingsCount: 1 });
});

test('a viewer continues without allowing any permission', async ({
  phone,
  page,
}) => {
  await phone.launchApp();
  await phone.signUp();

  await phone.pressButton('Continue');

  await expect(page.getByRole('tab', { name: 'Live' })).toBeVisible();
  expect(
    Object.values((await phone.controls.getStatus()).permissions),
  ).not.toContain('granted');
});
