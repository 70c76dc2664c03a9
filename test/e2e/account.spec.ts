import type { Locator, Page } from '@playwright/test';

import { buildSegment } from '../factories/segment.factory';
import { buildTrip } from '../factories/trip.factory';
import { buildVehicle } from '../factories/vehicle.factory';
import { buildRegistration, registerAccount } from './support/accounts';
import { expect, test } from './support/fixtures';
import { waitForMailCode } from './support/mail';
import type { Phone } from './support/phone';

const NEW_PASSWORD = 'replacement-password';

function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

async function submitForm(
  phone: Phone,
  values: Record<string, string>,
  buttonName: string,
): Promise<void> {
  for (const [name, value] of Object.entries(values)) {
    await getField(phone.page, name).fill(value);
  }
  await phone.pressButton(buttonName);
}

async function openAccountScreen(phone: Phone): Promise<void> {
  await phone.openTab('Settings');
  await phone.pressButton(/^Your account/);
}

async function signOut(phone: Phone): Promise<void> {
  await phone.pressButton('Sign out');
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
}

test('a wrong password is explained and keeps the typed email', async ({
  phone,
  page,
}) => {
  const { email, password } = await registerAccount();
  await phone.launchApp();
  await phone.pressButton('Sign in');

  await submitForm(
    phone,
    { Email: email.toUpperCase(), Password: 'wrong' },
    'Sign in',
  );
  await expect(page.getByRole('alert')).toContainText(
    'The email or password is incorrect.',
  );

  await submitForm(phone, { Password: password }, 'Sign in');
  await expect(getButton(page, 'Continue')).toBeVisible();
});

test('a taken email is explained and carried over to Sign in', async ({
  phone,
  page,
}) => {
  const { email, password } = await registerAccount();
  await phone.launchApp();
  await phone.pressButton('Get started');

  await submitForm(
    phone,
    { Name: 'Van 2', Email: email, Password: password },
    'Create account',
  );
  await expect(
    page.getByText('An account with this email already exists.'),
  ).toBeVisible();

  await phone.pressButton('Sign in');
  await expect(getField(page, 'Email')).toHaveValue(email);
});

test('sign-up explains that the server is down and succeeds without retyping', async ({
  phone,
  page,
}) => {
  const { email, password } = buildRegistration();
  await phone.launchApp();
  await phone.pressButton('Get started');
  await page.route('**/auth/register', route => route.abort(), { times: 1 });

  await submitForm(
    phone,
    { Name: 'Van 2', Email: email, Password: password },
    'Create account',
  );
  await expect(page.getByRole('alert')).toContainText("Can't reach Clearmile");

  await phone.pressButton('Create account');
  await expect(getButton(page, 'Continue')).toBeVisible();
});

test('a returning driver opens Home offline', async ({ phone, page }) => {
  await phone.launchSignedIn();
  await expect(getButton(page, 'Record')).toBeEnabled();

  await phone.relaunchApp({ settings: { connectionType: 'offline' } });

  await expect(getButton(page, 'Record')).toBeEnabled();
});

test('the emailed code resets a forgotten password', async ({
  phone,
  page,
}) => {
  const { email } = await registerAccount();
  await phone.launchApp();
  await phone.pressButton('Sign in');
  await submitForm(phone, { Email: email }, 'Forgot your password?');
  await phone.pressButton('Send code');

  const code = await waitForMailCode(email, 'reset');
  await submitForm(
    phone,
    { '6-digit code': code, 'New password': NEW_PASSWORD },
    'Save and sign in',
  );

  await expect(getButton(page, 'Continue')).toBeVisible();
});

test('the emailed code verifies the address', async ({ phone, page }) => {
  const { email } = await phone.launchSignedIn();
  await openAccountScreen(phone);
  await phone.pressButton(/Enter your code/);

  await submitForm(
    phone,
    { '6-digit code': await waitForMailCode(email) },
    'Verify',
  );

  await expect(page.getByText('Verified', { exact: true })).toBeVisible();
});

test('a changed name is shown on the account screen', async ({
  phone,
  page,
}) => {
  await phone.launchSignedIn();
  await openAccountScreen(phone);
  await phone.pressButton(/^Name/);

  await submitForm(phone, { Name: 'Van 2' }, 'Save');

  await expect(getButton(page, 'Name Van 2')).toBeVisible();
});

test('a changed password signs in after a sign-out', async ({
  phone,
  page,
}) => {
  const { password } = await phone.launchSignedIn();
  await openAccountScreen(phone);
  await phone.pressButton('Change password');
  await submitForm(
    phone,
    { 'Current password': password, 'New password': NEW_PASSWORD },
    'Save password',
  );
  await expect(
    page.getByRole('heading', { name: 'Your account' }),
  ).toBeVisible();
  await phone.pressButton('Back');
  await signOut(phone);

  await submitForm(phone, { Password: NEW_PASSWORD }, 'Sign in');

  await expect(getButton(page, 'Record')).toBeEnabled();
});

test('a sign-in ended elsewhere keeps the unsynced trip for the next sign-in', async ({
  phone,
  page,
}) => {
  const { http, password } = await phone.launchSignedIn();
  await phone.controls.updateSettings({ connectionType: 'offline' });
  await http.put('/account/password', { password, newPassword: NEW_PASSWORD });
  await phone.recordTrip({ durationS: 20 });

  await phone.controls.updateSettings({ connectionType: 'wifi' });
  await expect(page.getByText(/You were signed out/)).toBeVisible();
  await submitForm(phone, { Password: NEW_PASSWORD }, 'Sign in');

  await expect
    .poll(async () => (await http.get('/sync/changes')).data.trips)
    .toHaveLength(1);
});

test("the next account on a phone gets none of the previous one's unsynced data", async ({
  phone,
  page,
}) => {
  const { email, password, http } = await registerAccount();
  await phone.launchSignedIn();
  await phone.controls.updateSettings({ connectionType: 'offline' });
  await phone.recordTrip({ durationS: 5 });
  await phone.pressButton('Back');
  await phone.openTab('Settings');
  await signOut(phone);
  await phone.controls.updateSettings({ connectionType: 'wifi' });
  const pull = page.waitForResponse(/\/sync\/changes/);

  await submitForm(phone, { Email: email, Password: password }, 'Sign in');
  await phone.pressButton('Continue');

  await expect(page.getByText('Add a vehicle to start')).toBeVisible();
  await pull;
  expect((await http.get('/trips')).data.trips).toEqual([]);
});

test('deletion warns of protected video and wipes the phone', async ({
  phone,
  page,
}) => {
  const vehicle = buildVehicle();
  const trip = buildTrip({ vehicleId: vehicle.id, protected: true });
  const { http, password } = await phone.launchSignedIn({
    rows: {
      vehicles: [vehicle],
      trips: [trip],
      videoSegments: [buildSegment({ tripId: trip.id })],
    },
  });
  await openAccountScreen(phone);
  await phone.pressButton(/^Delete account/);
  await expect(
    page.getByText(/You have 30 MB of protected video/),
  ).toBeVisible();
  await phone.pressButton('Delete my account');

  await submitForm(phone, { Password: password }, 'Delete everything');

  await expect(page.getByText('Welcome to Clearmile')).toBeVisible();
  await expect.poll(() => phone.controls.listFiles()).toEqual([]);
  await expect(http.get('/account')).rejects.toThrow('401');
});
