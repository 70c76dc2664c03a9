import { expect, test } from './support/fixtures';

test(
  'a two-minute drive has a route, a distance, a score and two clips',
  { tag: '@acceptance-2' },
  async ({ phone, page }) => {
    await phone.launchSignedIn();
    await phone.startRecording('town');
    await phone.driveVehicle(120);
    await expect(page.getByText('REC', { exact: true })).toBeVisible();
    await expect(page.getByRole('group', { name: 'Time: 2:00' })).toBeVisible();

    await phone.stopRecording();

    await expect(page.getByRole('img', { name: /^Route map/ })).toBeVisible();
    await expect(page.getByText(/^1\.\d km · 2 min$/)).toBeVisible();
    await expect(page.getByRole('img', { name: 'Score 100' })).toBeVisible();
    await expect(page.getByText('Clip 1 of 2')).toBeVisible();
  },
);

test(
  'Record is blocked without location and offers the settings',
  { tag: '@acceptance-3' },
  async ({ phone, page }) => {
    await phone.launchSignedIn({ permissions: { location: 'blocked' } });

    await phone.pressButton('Record');
    await page
      .getByRole('dialog', { name: 'Allow location to record' })
      .getByRole('button', { name: 'Open settings' })
      .click();

    expect(await phone.controls.getStatus()).toMatchObject({
      openSettingsCount: 1,
      isTracking: false,
    });
    expect(await phone.controls.executeSql('select id from trips')).toEqual([]);
  },
);

test(
  'without the camera a trip has a route, no video and a banner that says why',
  { tag: '@acceptance-4' },
  async ({ phone, page }) => {
    await phone.launchSignedIn({ permissions: { camera: 'blocked' } });
    await phone.startRecording();
    await phone.driveVehicle(70);
    await expect(page.getByRole('alert')).toContainText('Camera access is off');
    await expect(page.getByText('REC', { exact: true })).toBeHidden();

    await phone.stopRecording();

    await expect(page.getByRole('img', { name: /^Route map/ })).toBeVisible();
    await expect(
      page.getByText('This trip has no video because camera access was off.'),
    ).toBeVisible();
    expect(await phone.controls.listFiles()).toEqual([]);
  },
);

test(
  'a drop of 20 km/h in 1 s is one marked event and scores 95',
  { tag: '@acceptance-5' },
  async ({ phone, page }) => {
    await phone.launchSignedIn();

    await phone.recordTrip({ routeId: 'hardBrake' });

    await expect(
      page.getByRole('button', { name: /^Hard braking marker/ }),
    ).toHaveCount(1);
    await expect(page.getByRole('img', { name: 'Score 95' })).toBeVisible();
    expect(
      await phone.controls.executeSql(
        'select type, round(start_speed_kmh - end_speed_kmh) from driving_events',
      ),
    ).toEqual([['harsh_brake', 20]]);
  },
);

test('a double tap on Record and on Stop makes one trip', async ({
  phone,
  page,
}) => {
  await phone.launchSignedIn();

  await page.getByRole('button', { name: 'Record', exact: true }).dblclick();
  await expect(page.getByRole('button', { name: 'Stop' })).toBeVisible();
  await phone.driveVehicle(5);
  await page.getByRole('button', { name: 'Stop' }).dblclick();

  await expect(page.getByText('Clip 1 of 1')).toBeVisible();
  expect(await phone.controls.executeSql('select state from trips')).toEqual([
    ['complete'],
  ]);
  await phone.pressButton('Back');
  await expect(
    page.getByRole('button', { name: 'Record', exact: true }),
  ).toBeVisible();
});

test('a killed trip is recovered at the next launch with its clips', async ({
  phone,
  page,
}) => {
  await phone.launchSignedIn();
  await phone.startRecording();
  await phone.driveVehicle(75);

  await phone.relaunchApp();
  await phone.pressButton(/Your trip was interrupted/);

  await expect(page.getByText('This trip was interrupted.')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Score 100' })).toBeVisible();
  await expect(page.getByText('Clip 1 of 2')).toBeVisible();
});
