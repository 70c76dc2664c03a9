import type { Locator } from '@playwright/test';

import { buildVehicle } from '../factories/vehicle.factory';
import {
  type Account,
  buildRegistration,
  registerAccount,
  registerVerifiedAccount,
} from './support/accounts';
import { expect, test } from './support/fixtures';
import { waitForMail, waitForMailCode } from './support/mail';
import type { Phone } from './support/phone';

const WITHIN_10_S = { timeout: 10_000 };

async function launchDriver(phone: Phone): Promise<Account> {
  return phone.launchSignedIn({
    account: await registerAccount({ displayName: 'Van 2' }),
    rows: { vehicles: [buildVehicle({ name: 'Work van' })] },
    settings: { replaySpeed: 1 },
  });
}

async function launchViewer(phone: Phone): Promise<Account> {
  const account = await registerVerifiedAccount({ displayName: 'Office' });
  await phone.launchSignedIn({
    account,
    permissions: { camera: 'blocked', location: 'blocked' },
  });
  await phone.openTab('Live');
  return account;
}

function getWatchButton({ page }: Phone): Locator {
  return page.getByRole('button', { name: 'Watch Van 2' });
}

function getLiveVideo({ page }: Phone): Locator {
  return page.getByRole('img', { name: 'Live video' });
}

test('an invited viewer watches until the driver stops @acceptance-9', async ({
  phone: driver,
  addPhone,
}) => {
  const viewer = await addPhone();
  const [, { email }] = await Promise.all([
    launchDriver(driver),
    launchViewer(viewer),
  ]);

  await driver.openTab('Live');
  await driver.pressButton('Invite a viewer');
  await driver.page
    .getByRole('textbox', { name: "Viewer's email" })
    .fill(email);
  await driver.pressButton('Send invitation');
  await viewer.pressButton('Accept');
  await expect(getWatchButton(viewer)).toBeDisabled();

  await driver.openTab('Home');
  await driver.startRecording();
  await driver.pressButton('Go Live');
  await expect(driver.page.getByText('Nobody is watching')).toBeVisible();
  await getWatchButton(viewer).click(WITHIN_10_S);
  await expect(getLiveVideo(viewer)).toBeVisible(WITHIN_10_S);
  const firstImage = await getLiveVideo(viewer).screenshot();
  await expect
    .poll(async () =>
      firstImage.equals(await getLiveVideo(viewer).screenshot()),
    )
    .toBe(false);
  await expect(
    viewer.page.getByRole('group', { name: /^Speed: \d+ km\/h$/ }),
  ).toBeVisible();
  await expect(
    viewer.page.getByLabel("Map of the vehicle's position"),
  ).toBeVisible();
  await expect(
    driver.page.getByText(/^Office is watching · .* MB sent$/),
  ).toBeVisible();

  await viewer.pressButton('Full screen');
  await expect(
    viewer.page.getByRole('button', { name: 'Exit full screen' }),
  ).toBeVisible();

  await driver.stopRecording();
  await expect(viewer.page.getByText('Stream ended')).toBeVisible();
});

test('a revoked viewer is disconnected and cannot rejoin @acceptance-10', async ({
  phone: driver,
  addPhone,
}) => {
  const viewer = await addPhone();
  const [driverAccount, { email, http }] = await Promise.all([
    launchDriver(driver),
    launchViewer(viewer),
  ]);
  await driverAccount.http.post('/viewer-links', { email });
  await viewer.pressButton('Accept');
  await driver.startRecording();
  await driver.pressButton('Go Live');
  await getWatchButton(viewer).click();
  await expect(getLiveVideo(viewer)).toBeVisible();
  const { liveSession } = (await http.get('/viewer-links')).data.shared[0];

  await driver.pressButton(/^Office is watching/);
  await driver.pressButton(`Revoke ${email}`);
  await driver.pressButton('Revoke access');

  await expect(viewer.page.getByText('Access removed')).toBeVisible(
    WITHIN_10_S,
  );
  await expect(driver.page.getByText(/^Nobody is watching/)).toBeVisible();
  await viewer.pressButton('Back to Live');
  await expect(getWatchButton(viewer)).toBeHidden();
  await expect(
    http.post(`/live-sessions/${liveSession.id}/join-tokens`),
  ).rejects.toMatchObject({ status: 404 });
});

test('someone invited before signing up sees the invitation after verifying', async ({
  phone,
}) => {
  const driver = await registerAccount({ displayName: 'Van 2' });
  const { email } = buildRegistration();
  await driver.http.post('/viewer-links', { email });
  await waitForMail(email, 'Van 2 invited you');
  await phone.launchSignedIn({ account: await registerAccount({ email }) });
  const invitation = phone.page.getByText('Van 2 invited you to watch');

  await phone.openTab('Live');
  await expect(phone.page.getByText('Share the road, live')).toBeVisible();
  await phone.pressButton(/Verify email/);
  await phone.page
    .getByRole('textbox', { name: '6-digit code' })
    .fill(await waitForMailCode(email));
  await phone.pressButton(/^Verify/);

  await expect(invitation).toBeVisible();
});
