import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';
import { range, sumBy } from 'es-toolkit/math';
import Papa from 'papaparse';

import { buildTrip } from '../factories/trip.factory';
import { buildVehicle } from '../factories/vehicle.factory';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

const NOW_MS = Date.parse('2027-01-08T12:00Z');
const HOUR_MS = 3_600_000;

test.use({ timezoneId: 'UTC' });

const getTripRows = (page: Page) =>
  page.getByRole('button', { name: /km · \d+ min/ });

function buildRecentTrips(vehicleId: string, overrides: object[]) {
  return overrides.map((trip, index) =>
    buildTrip({
      vehicleId,
      startedAt: NOW_MS - (index + 1) * 5 * HOUR_MS,
      ...trip,
    }),
  );
}

test('History without trips says so', async ({ phone, page }) => {
  await phone.launchSignedIn();

  await phone.openTab('History');

  await expect(page.getByText('No trips yet', { exact: true })).toBeVisible();
});

test(
  "filtering by the second vehicle shows only that vehicle's trips",
  { tag: '@acceptance-8' },
  async ({ phone, page }) => {
    const vehicles = [buildVehicle(), buildVehicle({ name: 'Work van' })];
    const trips = [
      ...buildRecentTrips(vehicles[0].id, [{}, {}]),
      ...buildRecentTrips(vehicles[1].id, [{ distanceM: 33_300 }]),
    ];
    await phone.launchSignedIn({ nowMs: NOW_MS, rows: { vehicles, trips } });
    await phone.openTab('History');
    await expect(getTripRows(page)).toHaveCount(3);

    await phone.pressButton('Vehicle');
    await page.getByRole('radio', { name: 'Work van' }).click();

    await expect(getTripRows(page)).toHaveText([/33\.3\skm/]);
    await expect(page.getByText('1 of 3 trips')).toBeVisible();
  },
);

test('naming one trip end makes every trip there searchable, offline', async ({
  phone,
  page,
}) => {
  const vehicle = buildVehicle();
  const trips = buildRecentTrips(vehicle.id, [{}, {}, { endLat: 40 }]);
  await phone.launchSignedIn({
    nowMs: NOW_MS,
    rows: { vehicles: [vehicle], trips },
  });
  await phone.controls.updateSettings({ connectionType: 'offline' });
  await phone.openTab('History');
  await getTripRows(page).first().click();
  await page.getByRole('button', { name: /^End\b/ }).click();
  await page.getByRole('textbox', { name: 'Place name' }).fill('Office');
  await phone.pressButton('Save place');
  await phone.pressButton('Back');

  await page.getByRole('searchbox').fill('ofice');
  await expect(getTripRows(page)).toHaveText([/→ Office/, /→ Office/]);

  await page.getByRole('searchbox').fill('airport');
  await expect(page.getByText('No trips match')).toBeVisible();
});

test('scrolling loads trips beyond the first page', async ({ phone, page }) => {
  const vehicle = buildVehicle();
  const trips = buildRecentTrips(vehicle.id, [
    ...range(40).map(() => ({})),
    { distanceM: 77_700 },
  ]);
  await phone.launchSignedIn({
    nowMs: NOW_MS,
    rows: { vehicles: [vehicle], trips },
  });
  await phone.openTab('History');
  await getTripRows(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5_000);
    await expect(page.getByText('77.7 km ·')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [100] });
});

/** Each van has two trips of 12.4 km in December, and one on either side of it. */
async function launchWithFiveVans(phone: Phone): Promise<void> {
  const vehicles = range(1, 6).map(number =>
    buildVehicle({ name: `Van ${number}` }),
  );
  const starts = [
    '2026-11-30T23:50Z',
    '2026-12-01T00:00Z',
    '2026-12-31T23:55Z',
    '2027-01-01T00:10Z',
  ];
  const trips = vehicles.flatMap(({ id }) =>
    starts.map(start =>
      buildTrip({
        vehicleId: id,
        startedAt: Date.parse(start),
        distanceM: 12_400,
      }),
    ),
  );
  await phone.launchSignedIn({ nowMs: NOW_MS, rows: { vehicles, trips } });
}

test("a van's mileage in a monthly report opens its trips", async ({
  phone,
  page,
}) => {
  await launchWithFiveVans(phone);
  await phone.openTab('Reports');
  await page.getByText('Month', { exact: true }).click();
  await phone.pressButton(/^Previous/);

  await phone.pressButton(/^Van 3 2 trips 24\.8 km/);

  await expect(page.getByText('2 of 20 trips · 24.8 km')).toBeVisible();
});

test("last month's export for five vans adds up", async ({ phone, page }) => {
  await launchWithFiveVans(phone);
  await phone.openTab('History');
  await phone.pressButton('Any date');
  await phone.pressButton('Last month');
  await expect(page.getByText('10 of 20 trips · 124 km')).toBeVisible();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    phone.pressButton('Export trips as CSV'),
  ]);

  const csv = readFileSync(await download.path(), 'utf8');
  const { data: rows } = Papa.parse(csv, { header: true });
  expect(sumBy(rows, row => Number(row['Distance (km)']))).toBeCloseTo(124);
});
