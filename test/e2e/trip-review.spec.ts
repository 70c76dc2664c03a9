import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import type { Download, Locator, Page } from '@playwright/test';

import type { SeedRows } from '../../dev/sample-data/seed-rows';
import type { VideoSegment } from '../../src/core/database/schema';
import { buildEvent } from '../factories/event.factory';
import { generateFixes } from '../factories/fix.factory';
import { buildIncident } from '../factories/incident.factory';
import { buildSegment } from '../factories/segment.factory';
import {
  BACKED_UP_SEGMENT,
  getTripTimeMs,
} from '../factories/timeline.factory';
import { buildTrip } from '../factories/trip.factory';
import { buildVehicle } from '../factories/vehicle.factory';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

/** Three minutes from 12:00:00, with a hard brake from 80 to 61 km/h at 12:01:30. */
function buildTripRows(
  segments: Partial<VideoSegment>[] = [{}, {}, {}],
): SeedRows {
  const vehicle = buildVehicle();
  const fixes = generateFixes([...Array(90).fill(80), ...Array(91).fill(61)]);
  const trip = buildTrip({
    vehicleId: vehicle.id,
    durationS: 180,
    distanceM: 3_500,
    score: 95,
    utcOffsetMin: 0,
    thumbnailRoute: [fixes[0], fixes[180]].map(({ lat, lng }) => [lat, lng]),
  });
  const tripId = trip.id;
  const { timestampMs, lat, lng } = fixes[90];
  return {
    vehicles: [vehicle, buildVehicle({ name: 'Van 2' })],
    trips: [trip],
    trackPoints: fixes.map(fix => ({ ...fix, tripId })),
    drivingEvents: [buildEvent({ tripId, timestampMs, lat, lng })],
    videoSegments: segments.map((segment, index) =>
      buildSegment({ tripId, index, sizeBytes: 0, ...segment }),
    ),
  };
}

async function openTrip(
  phone: Phone,
  title = /^(Morning|Afternoon|Evening|Night) trip/,
): Promise<void> {
  await phone.openTab('History');
  await phone.pressButton(title);
}

function getVideoTimeS(page: Page): Promise<number> {
  return page
    .locator('video')
    .evaluate((video: HTMLVideoElement) => video.currentTime);
}

async function getCenter(locator: Locator): Promise<{ x: number; y: number }> {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: Math.round(x + width / 2), y: Math.round(y + height / 2) };
}

/** Drags from the centre of `locator` by `offset` pixels. */
async function dragFromCenter(
  locator: Locator,
  offset: { x: number; y: number },
): Promise<void> {
  const { mouse } = locator.page();
  const { x, y } = await getCenter(locator);
  await mouse.move(x, y);
  await mouse.down();
  await mouse.move(x + offset.x, y + offset.y, { steps: 12 });
  await mouse.up();
}

function collectDownloads(page: Page): Download[] {
  const downloads: Download[] = [];
  page.on('download', download => downloads.push(download));
  return downloads;
}

function waitForBackedUpSegment({ controls }: Phone): Promise<void> {
  return expect(async () => {
    expect(
      await controls.executeSql('SELECT state FROM video_segments'),
    ).toEqual([['uploaded']]);
  }).toPass();
}

async function hashDownload(download: Download): Promise<string> {
  return createHash('sha256')
    .update(readFileSync(await download.path()))
    .digest('hex');
}

test.describe('a trip with three clips and a hard brake', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.launchSignedIn({ rows: buildTripRows() });
    await openTrip(phone);
  });

  test('plays from a scrubbed position into the next clip', async ({
    phone,
    page,
  }) => {
    const timeline = page.getByRole('slider', { name: 'Trip timeline' });
    const pixelsPerSecond = (await timeline.boundingBox())!.width / 180;
    await dragFromCenter(timeline, { x: 28.5 * pixelsPerSecond, y: 0 });
    await expect(page.getByText('12:01:58 · 61 km/h')).toBeVisible();
    await expect.poll(() => getVideoTimeS(page)).toBeGreaterThan(58);

    await phone.pressButton(/^Play,/);

    await expect(page.getByText('Clip 3 of 3')).toBeVisible();
    await expect(page.getByText(/^12:02:0[1-9] /)).toBeVisible();
    expect(await getVideoTimeS(page)).toBeLessThan(30);
  });

  test('moves the video, the vehicle and the chart to a tapped marker, and keeps them in full screen', async ({
    phone,
    page,
  }) => {
    const marker = page.getByRole('button', { name: /^Hard braking marker/ });

    await marker.click();

    await expect(page.getByRole('slider')).toHaveAttribute(
      'aria-valuetext',
      '12:01:30',
    );
    await expect.poll(() => getVideoTimeS(page)).toBe(30);
    await expect
      .poll(() =>
        getCenter(page.getByRole('img', { name: 'Vehicle position' })),
      )
      .toEqual(await getCenter(marker));

    await phone.pressButton('Full screen');
    await expect.poll(() => getVideoTimeS(page)).toBe(30);
    await phone.pressButton('Back 10 seconds');
    await phone.pressButton('Exit full screen');
    await expect.poll(() => getVideoTimeS(page)).toBe(20);
  });

  test('scrolls back to the video and plays an event from the list', async ({
    phone,
    page,
  }) => {
    await page.getByRole('textbox', { name: 'Note' }).scrollIntoViewIfNeeded();

    await phone.pressButton('Watch hard braking at 12:01');

    await expect(page.locator('video')).toBeInViewport({ ratio: 1 });
    await expect(
      page.getByRole('button', { name: /^Pause, 12:01:(2[6-9]|3)/ }),
    ).toBeVisible();
  });

  test('dismisses an event and undoes that', async ({ phone, page }) => {
    await phone.pressButton(/^Hard braking 12:01/);
    await phone.pressButton(/^Dismiss/);

    await expect(page.getByRole('heading', { name: 'Why 100' })).toBeVisible();
    await expect(
      page.getByText('12:01 · 80 → 61 km/h in 1 s · Dismissed'),
    ).toBeVisible();

    await phone.pressButton(/^Undo dismissal/);
    await expect(page.getByRole('heading', { name: 'Why 95' })).toBeVisible();
  });

  test('keeps a place name, the vehicle, the protection and a note typed just before a kill', async ({
    phone,
    page,
  }) => {
    const protectSwitch = page.getByRole('switch', { name: 'Protect' });
    const note = page.getByRole('textbox', { name: 'Note' });
    await phone.pressButton(/^Start/);
    await page.getByRole('textbox', { name: 'Place name' }).fill('Depot');
    await phone.pressButton('Save place');
    await phone.pressButton(/^Vehicle/);
    await page.getByRole('radio', { name: 'Van 2' }).click();
    await protectSwitch.click();
    await expect(protectSwitch).toBeChecked();
    await note.fill('Roadworks on the bridge');

    await phone.relaunchApp();
    await openTrip(phone, /^Depot →/);

    await expect(
      page.getByRole('button', { name: 'Vehicle Van 2' }),
    ).toBeVisible();
    await expect(protectSwitch).toBeChecked();
    await expect(note).toHaveValue('Roadworks on the bridge');
  });

  test('deletes the trip and its video after naming what is lost', async ({
    phone,
    page,
  }) => {
    await phone.pressButton('Delete');
    await expect(page.getByRole('dialog')).toContainText('3 video clips');

    await phone.pressButton('Delete trip');

    await expect(page.getByText('No trips yet')).toBeVisible();
    expect(await phone.controls.listFiles()).toEqual([]);
  });

  test('leaves vertical drags to the screen until the map has been moved', async ({
    page,
  }) => {
    const marker = page.getByRole('button', { name: /^Hard braking marker/ });
    const start = await getCenter(marker);

    await dragFromCenter(marker, { x: 0, y: 50 });
    expect(await getCenter(marker)).toEqual(start);

    await dragFromCenter(marker, { x: -80, y: 0 });
    await dragFromCenter(marker, { x: 0, y: 50 });
    const end = await getCenter(marker);
    expect(end.x).toBeLessThan(start.x - 50);
    expect(end.y).toBeGreaterThan(start.y + 30);
  });
});

test('hands over evidence of a collision in three taps, offline and after a kill', async ({
  phone,
  page,
}) => {
  await phone.launchSignedIn({
    nowMs: getTripTimeMs(0),
    settings: { connectionType: 'offline' },
  });
  await phone.startRecording('town');
  await phone.driveVehicle(20);
  await phone.controls.queueManoeuvre('impact');
  await phone.driveVehicle(10);
  await phone.relaunchApp();
  const downloads = collectDownloads(page);

  await openTrip(phone);
  await phone.pressButton('Export evidence');

  await expect
    .poll(() => downloads.at(-1)?.suggestedFilename())
    .toMatch(/route\.gpx$/);
  const [summary, ...enclosures] = downloads;
  const summaryPage = await page.context().newPage();
  await summaryPage.setContent(readFileSync(await summary.path(), 'utf8'));
  await expect(
    summaryPage.getByRole('heading', { name: 'Possible collision' }),
  ).toBeVisible();
  await expect(summaryPage.getByText(/^0:(19|20) into clip 1/)).toBeVisible();
  for (const file of enclosures) {
    const sha256 = await hashDownload(file);
    await expect(
      summaryPage.getByRole('row', { name: file.suggestedFilename() }),
    ).toContainText(sha256);
  }
});

test('plays and exports a trip from the server on a second phone, once it is online', async ({
  phone,
  addPhone,
}) => {
  const account = await phone.launchSignedIn({
    rows: buildTripRows([{}]),
    preferences: { isBackupEnabled: true },
  });
  await waitForBackedUpSegment(phone);
  const secondPhone = await addPhone();
  const { controls, page } = secondPhone;
  await secondPhone.launchSignedIn({ account });
  await waitForBackedUpSegment(secondPhone);

  await controls.updateSettings({ connectionType: 'offline' });
  await openTrip(secondPhone);
  await expect(page.getByText(/^You're offline. The full route/)).toBeVisible();
  await expect(page.getByRole('img', { name: /^Route map/ })).toBeVisible();

  await controls.updateSettings({ connectionType: 'wifi' });
  await secondPhone.pressButton('Play, 12:00:00 · 80 km/h');
  await expect.poll(() => getVideoTimeS(page)).toBeGreaterThan(0.5);

  const downloads = collectDownloads(page);
  await secondPhone.pressButton('Export');
  await secondPhone.pressButton(/^Current clip/);
  await expect.poll(() => downloads).toHaveLength(1);
  expect(
    await phone.controls.executeSql('SELECT sha256 FROM video_segments'),
  ).toEqual([[await hashDownload(downloads[0])]]);
});

test('unprotects a saved clip after a confirmation', async ({
  phone,
  page,
}) => {
  const rows = buildTripRows([{ protected: true }]);
  await phone.launchSignedIn({
    rows: {
      ...rows,
      incidents: [buildIncident({ tripId: rows.trips![0].id })],
    },
  });
  await openTrip(phone);

  await phone.pressButton('Unprotect');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Unprotect' })
    .click();

  await expect(
    page.getByRole('button', { name: 'Protect', exact: true }),
  ).toBeVisible();
  expect(
    await phone.controls.executeSql('SELECT protected FROM video_segments'),
  ).toEqual([[0]]);
});

test('offers the local part of the evidence when the backup is out of reach', async ({
  phone,
  page,
}) => {
  await phone.launchSignedIn({
    rows: buildTripRows([BACKED_UP_SEGMENT, {}, {}]),
    settings: { connectionType: 'offline' },
  });
  await openTrip(phone);
  const downloads = collectDownloads(page);

  await phone.pressButton(/^Hard braking 12:01/);
  await phone.pressButton('Export evidence');
  await phone.pressButton("Export what's on this phone");

  await expect
    .poll(() => downloads.map(download => download.suggestedFilename()))
    .toEqual([
      'clearmile-2026-06-10-120130-summary.html',
      'clearmile-2026-06-10-120100-clip-2.mp4',
      'clearmile-2026-06-10-120200-clip-3.mp4',
      'clearmile-2026-06-10-120000-route.gpx',
    ]);
});
