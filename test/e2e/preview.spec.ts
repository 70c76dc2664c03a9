import { expect, test } from './support/fixtures';

test('a narrow window shows the app alone', async ({ page }) => {
  await page.goto('/');

  await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();
  await expect(page.getByRole('complementary')).toHaveCount(0);
});

test.describe('a wide window', () => {
  test.use({ viewport: { width: 1440, height: 900 } });

  test('signs in on the second phone without affecting the first', async ({
    page,
  }) => {
    const getPhone = (phoneId: number) =>
      page.getByTitle(`Phone ${phoneId}`).contentFrame();
    await page.goto('/');
    await page.getByRole('button', { name: 'Second phone' }).click();
    await page.getByRole('button', { name: 'Viewer' }).click();
    await expect(getPhone(2).getByRole('tab', { name: 'Live' })).toBeVisible();

    await page.reload();

    await expect(getPhone(2).getByRole('tab', { name: 'Live' })).toBeVisible();
    await expect(
      getPhone(1).getByRole('button', { name: 'Get started' }),
    ).toBeVisible();
  });
});

test('a replay at 30× skips no fix and records a video of the simulated duration', async ({
  page,
  phone,
}) => {
  await phone.launchSignedIn({ settings: { replaySpeed: 30 } });
  await phone.startRecording();
  const startMs = await phone.controls.getNowMs();

  await expect.poll(phone.controls.getNowMs).toBeGreaterThan(startMs + 65_000);
  await phone.controls.updateSettings({ replaySpeed: 0 });
  await phone.stopRecording();

  await expect(page.locator('video')).toHaveJSProperty('duration', 60);
  const intervalsMs = await phone.controls.executeSql(
    'select distinct timestamp_ms - lag(timestamp_ms) over (order by id) from track_points',
  );
  expect(intervalsMs.flat()).toEqual([null, 1000]);
});

test('a kill loses no committed write and does not turn the clock back', async ({
  page,
  phone,
}) => {
  await phone.launchSignedIn();
  await phone.startRecording();
  await phone.driveVehicle(30);
  const killedAtMs = await phone.controls.getNowMs();

  await phone.relaunchApp();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  expect(
    await phone.controls.executeSql('select count(*) from track_points'),
  ).toEqual([[31]]);
  expect(await phone.controls.getNowMs()).toBeGreaterThanOrEqual(killedAtMs);
});

test('going offline closes sockets and fails requests', async ({
  page,
  phone,
}) => {
  await phone.launchApp();

  const outcomes = await page.evaluate(async () => {
    const socket = new WebSocket('/socket.io/?EIO=4&transport=websocket');
    await new Promise(resolve => socket.addEventListener('open', resolve));
    window.phone!.updateSettings({ connectionType: 'offline' });
    const request = new XMLHttpRequest();
    request.open('GET', '/api/health');
    request.send();
    await new Promise(resolve => request.addEventListener('loadend', resolve));
    return {
      isSocketOpen: socket.readyState === WebSocket.OPEN,
      status: request.status,
    };
  });

  expect(outcomes).toEqual({ isSocketOpen: false, status: 0 });
});

test('finishing a video file takes no simulated time', async ({ phone }) => {
  await phone.launchSignedIn();
  await phone.startRecording();

  await phone.controls.queueManoeuvre('impact');
  await phone.driveVehicle(12);

  const [[, firstEndMs], [secondStartMs]] = await phone.controls.executeSql(
    'select started_at, started_at + duration_ms from video_segments order by "index"',
  );
  expect(secondStartMs).toBe(firstEndMs);
});
