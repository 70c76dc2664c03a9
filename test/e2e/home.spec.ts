import { registerAccount, registerVerifiedAccount } from './support/accounts';
import { expect, test } from './support/fixtures';
import { buildScoredTripRows } from './support/trip-rows';

test.use({ timezoneId: 'UTC' });

test(
  'a new account is asked for a vehicle and cannot record',
  { tag: '@acceptance-1' },
  async ({ phone, page }) => {
    await phone.launchApp();
    await phone.signUp();
    await phone.pressButton('Continue');

    await expect(page.getByText('Add a vehicle to start')).toBeVisible();
    await expect(
      page.getByRole('button', { name: 'Record', exact: true }),
    ).toBeDisabled();
  },
);

test('Home moves to the new day and week while it stays open', async ({
  phone,
  page,
}) => {
  await phone.launchSignedIn({
    nowMs: Date.parse('2027-01-03T23:30Z'),
    rows: buildScoredTripRows([
      { start: '2027-01-01T10:00', distanceM: 8_000 },
      { start: '2027-01-02T10:00', distanceM: 8_000 },
    ]),
  });
  await expect(page.getByText('2-day streak')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Trips: 2' })).toBeVisible();

  await phone.controls.setNowMs(Date.parse('2027-01-04T00:00Z'));

  await expect(page.getByText('Monday, 4 January')).toBeVisible();
  await expect(page.getByText('No streak')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Trips: 0' })).toBeVisible();
});

test('someone without a vehicle finds an invitation and then its driver on Home', async ({
  phone,
  page,
}) => {
  const driver = await registerAccount({ displayName: 'Van 2' });
  const account = await registerVerifiedAccount();
  await driver.http.post('/viewer-links', { email: account.email });
  await phone.launchSignedIn({ account });

  await phone.pressButton(/^Van 2 Answer their invitation/);
  await phone.pressButton('Accept');
  await phone.openTab('Home');

  await expect(
    page.getByRole('button', { name: 'Watch Van 2' }),
  ).toBeDisabled();
});
