import type { ApiSchemas } from '../../src/core/api/api-schemas';
import { buildVehicle } from '../factories/vehicle.factory';
import type { Account } from './support/accounts';
import { expect, test } from './support/fixtures';

const TRIP_ROW_NAME = /^(Morning|Afternoon|Evening|Night) trip/;

async function listServerTrips({ http }: Account) {
  const { data } = await http.get<ApiSchemas['TripPage']>('/trips');
  return data.trips;
}

test(
  'a trip recorded in airplane mode syncs when the network returns',
  { tag: '@acceptance-7' },
  async ({ phone, page }) => {
    const account = await phone.launchSignedIn({
      permissions: { camera: 'blocked' },
    });
    await expect
      .poll(() => phone.controls.executeSql('select * from pending_changes'))
      .toEqual([]);
    await phone.controls.updateSettings({ connectionType: 'offline' });

    await phone.recordTrip({ durationS: 70 });
    await phone.pressButton('Back');
    const banner = page.getByText("1 trip will sync when you're back online");
    await expect(banner).toBeVisible();
    await phone.openTab('History');
    await expect(
      page.getByRole('button', { name: TRIP_ROW_NAME }),
    ).toBeVisible();
    expect(await listServerTrips(account)).toEqual([]);

    await phone.controls.updateSettings({ connectionType: 'cellular' });

    await expect
      .poll(() => listServerTrips(account), { timeout: 60_000 })
      .toMatchObject([{ state: 'complete', durationS: 70 }]);
    await phone.openTab('Home');
    await expect(banner).toBeHidden();
  },
);

test('a new phone gets the trip, its totals and its backed-up clip', async ({
  phone,
  page,
  addPhone,
}) => {
  const account = await phone.launchSignedIn({
    preferences: { isBackupEnabled: true },
  });
  await phone.recordTrip({ durationS: 60 });
  await phone.pressButton('Back');
  await expect(page.getByRole('group', { name: 'Trips: 1' })).toBeVisible();
  const distanceName = await page
    .getByRole('group', { name: /^Distance:/ })
    .getAttribute('aria-label');
  await expect
    .poll(() => listServerTrips(account), { timeout: 60_000 })
    .toMatchObject([{ segments: [{ remoteKey: expect.any(String) }] }]);

  const newPhone = await addPhone();
  await newPhone.launchSignedIn({
    account,
    nowMs: await phone.controls.getNowMs(),
  });

  await expect(
    newPhone.page.getByRole('group', { name: distanceName! }),
  ).toBeVisible();
  await newPhone.openTab('History');
  await newPhone.pressButton(TRIP_ROW_NAME);
  await expect(
    newPhone.page.getByRole('img', { name: /^Speed/ }),
  ).toBeVisible();
  await newPhone.pressButton(/^Play,/);
  const video = newPhone.page.getByTestId('video-player').locator('video');
  await expect
    .poll(() =>
      video.evaluate((element: HTMLVideoElement) => element.currentTime),
    )
    .toBeGreaterThan(0.5);
});

test('a refused item shows its reason and can be retried', async ({
  phone,
  page,
}) => {
  const message = 'This request was refused.';
  await page.route(
    /\/vehicles\/[0-9a-f-]{36}$/,
    route =>
      route.fulfill({
        status: 400,
        json: { code: 'bad_request', message, fieldErrors: {} },
      }),
    { times: 1 },
  );
  await phone.launchSignedIn({
    rows: { vehicles: [buildVehicle({ name: 'Van 2' })] },
  });

  await phone.pressButton("1 change couldn't sync");
  await expect(page.getByText(message)).toBeVisible();
  await phone.pressButton('Retry Van 2');

  await expect(page.getByText('Everything is synced')).toBeVisible();
});
