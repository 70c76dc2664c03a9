import { range } from 'es-toolkit/math';

import type { Trip, VideoSegment } from '../../src/core/database/schema';
import { TEST_START_MS } from '../factories/defaults';
import { buildSegment } from '../factories/segment.factory';
import { buildTrip } from '../factories/trip.factory';
import { buildVehicle } from '../factories/vehicle.factory';
import { expect, test } from './support/fixtures';

/** Each segment has 30 MB. */
function buildSegments(
  { id: tripId, startedAt }: Trip,
  count: number,
): VideoSegment[] {
  return range(count).map(index =>
    buildSegment({ tripId, index, startedAt: startedAt + index * 60_000 }),
  );
}

test(
  'the oldest unprotected video is removed when the next clip closes',
  { tag: '@acceptance-6' },
  async ({ phone, page }) => {
    const vehicle = buildVehicle();
    const protectedTrip = buildTrip({ vehicleId: vehicle.id, protected: true });
    const laterTrip = buildTrip({
      vehicleId: vehicle.id,
      startedAt: TEST_START_MS + 3_600_000,
    });
    const protectedSegments = buildSegments(protectedTrip, 3);
    const laterSegments = buildSegments(laterTrip, 20);
    const videoSegments = [...protectedSegments, ...laterSegments];
    await phone.launchSignedIn({
      rows: {
        vehicles: [vehicle],
        trips: [protectedTrip, laterTrip],
        videoSegments,
      },
    });
    await phone.pressButton(/^Storage:/);
    await phone.pressButton(/^Video limit/);
    await page.getByRole('radio', { name: /^500 MB/ }).click();
    await expect(
      page.getByRole('group', { name: '690 MB of your 500 MB limit' }),
    ).toBeVisible();
    await phone.pressButton('Back');

    await phone.recordTrip({ durationS: 65 });

    await phone.pressButton('Back');
    await phone.pressButton(/^Storage:/);
    await expect(
      page.getByRole('group', { name: /^48\d MB of your 500 MB limit/ }),
    ).toBeVisible();
    const files = await phone.controls.listFiles();
    expect(
      videoSegments.filter(({ id }) => files.some(path => path.includes(id))),
    ).toEqual([...protectedSegments, ...laterSegments.slice(8)]);
  },
);

test('"delete video only" names what is lost and keeps protected clips by default', async ({
  phone,
  page,
}) => {
  const vehicle = buildVehicle();
  const trip = buildTrip({ vehicleId: vehicle.id });
  const videoSegments = buildSegments(trip, 3);
  videoSegments[1].protected = true;
  await phone.launchSignedIn({
    rows: { vehicles: [vehicle], trips: [trip], videoSegments },
  });
  await phone.pressButton(/^Storage:/);

  await phone.pressButton(/^Delete video of/);
  await expect(page.getByRole('dialog')).toContainText(
    'This deletes 2 clips (60 MB) from this phone for good.',
  );
  await phone.pressButton('Delete video');

  await expect(page.getByText(/30\sMB · protected$/)).toBeVisible();
  expect(await phone.controls.listFiles()).toEqual([
    expect.stringContaining(videoSegments[1].id),
  ]);
});

test('under 300 MB free, Home warns and the trip records without video', async ({
  phone,
  page,
}) => {
  await phone.launchSignedIn({ settings: { freeDiskMb: 250 } });
  await expect(
    page.getByText('Your phone has under 300 MB free'),
  ).toBeVisible();

  await phone.startRecording();
  await phone.driveVehicle(5);

  await expect(
    page.getByText('Video stopped: your phone is full'),
  ).toBeVisible();
  await expect(page.getByText('GPS', { exact: true })).toBeVisible();
  expect(await phone.controls.listFiles()).toEqual([]);
});
