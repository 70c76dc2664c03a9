import type { Page } from '@playwright/test';

import type { SeedRows } from '../../dev/sample-data/seed-rows';
import { buildManualEntry } from '../factories/odometer-entry.factory';
import { buildTrip } from '../factories/trip.factory';
import { buildVehicle } from '../factories/vehicle.factory';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

const MEASURED_ROUTE_DURATION_S = 540;

function buildRows({
  readingKm = 50_000,
  tripDistancesM = [] as number[],
} = {}): SeedRows {
  const vehicle = buildVehicle();
  return {
    vehicles: [vehicle],
    odometerEntries: [buildManualEntry({ vehicleId: vehicle.id, readingKm })],
    trips: tripDistancesM.map(distanceM =>
      buildTrip({ vehicleId: vehicle.id, distanceM }),
    ),
  };
}

function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

async function openVehicleDetail(phone: Phone) {
  await phone.pressButton('Vehicles');
  await phone.pressButton(/^Blue Corolla.*Active/);
}

test(
  'a 12.4 km trip moves the odometer from 50,000 to 50,012.4 km',
  { tag: '@acceptance-12' },
  async ({ phone, page }) => {
    await phone.launchSignedIn({ rows: { vehicles: [] } });
    await phone.pressButton('Add a vehicle');
    await getField(page, 'Name').fill('Blue Corolla');
    await getField(page, 'Year').fill('2019');
    await getField(page, 'Odometer').fill('50,000');
    await phone.pressButton('Save vehicle');

    await phone.recordTrip({
      routeId: 'measured',
      durationS: MEASURED_ROUTE_DURATION_S,
    });
    await phone.pressButton('Back');

    await expect(
      page.getByRole('button', { name: 'Blue Corolla' }),
    ).toContainText('50,012.4 km');
  },
);

test('the vehicle form shows an error for each invalid field', async ({
  phone,
  page,
}) => {
  await phone.launchSignedIn({ rows: { vehicles: [] } });
  await phone.pressButton('Add a vehicle');
  await getField(page, 'Year').fill('1949');
  await getField(page, 'Odometer').fill('1,2,3');

  await phone.pressButton('Save vehicle');

  await expect(page.getByRole('alert')).toHaveText([
    'Give this vehicle a name.',
    /^Enter a year from 1950 to \d{4}\.$/,
    'Enter a number, like 50,012.4.',
  ]);
  await expect(getField(page, 'Year')).toHaveValue('1949');
});

test('the vehicle form asks before discarding typed text', async ({
  phone,
  page,
}) => {
  await phone.launchSignedIn({ rows: { vehicles: [] } });
  await phone.pressButton('Add a vehicle');
  await getField(page, 'Name').fill('Van 2');

  await phone.pressButton('Back');
  await phone.pressButton('Keep editing');
  await expect(getField(page, 'Name')).toHaveValue('Van 2');

  await phone.pressButton('Back');
  await phone.pressButton('Discard');
  await expect(page.getByText('Add a vehicle to start')).toBeVisible();
});

test('a lower reading is saved only after confirmation', async ({
  phone,
  page,
}) => {
  await phone.launchSignedIn({ rows: buildRows() });
  await openVehicleDetail(phone);
  await phone.pressButton('Add a reading');
  await getField(page, 'Odometer').fill('15,65');
  await expect(page.getByText('Saves as 15.65 km')).toBeVisible();

  await phone.pressButton('Save reading');
  await expect(
    page.getByRole('dialog', { name: 'Lower than the last reading' }),
  ).toContainText('50,000 km');
  await phone.pressButton('Save anyway');

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('heading', { name: '15.7 km' })).toBeVisible();
});

test('a tap outside the reading sheet asks before discarding typed text', async ({
  phone,
  page,
}) => {
  await phone.launchSignedIn({ rows: buildRows() });
  await openVehicleDetail(phone);
  await phone.pressButton('Add a reading');
  await getField(page, 'Odometer').fill('50100');

  await page.mouse.click(1, 1);

  await expect(
    page.getByRole('dialog', { name: 'Discard changes?' }),
  ).toBeVisible();
});

test('correcting a reading corrects the total after later trips', async ({
  phone,
  page,
}) => {
  await phone.launchSignedIn({
    rows: buildRows({ readingKm: 500_000, tripDistancesM: [12_400] }),
  });
  await openVehicleDetail(phone);

  await phone.pressButton(/^500,000 km/);
  await getField(page, 'Odometer').fill('50 000');
  await phone.pressButton('Save reading');

  await expect(
    page.getByRole('heading', { name: '50,012.4 km' }),
  ).toBeVisible();
});

test('deleting the only reading clears the odometer', async ({
  phone,
  page,
}) => {
  await phone.launchSignedIn({ rows: buildRows() });
  await openVehicleDetail(phone);

  await phone.pressButton(/^50,000 km/);
  await phone.pressButton('Delete reading');
  await phone.pressButton('Delete');

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByText('No reading yet')).toBeVisible();
});

test('a vehicle with trips is archived and can be restored', async ({
  phone,
  page,
}) => {
  await phone.launchSignedIn({ rows: buildRows({ tripDistancesM: [12_400] }) });
  await openVehicleDetail(phone);

  await phone.pressButton('Remove vehicle');
  await phone.pressButton('Archive');
  await phone.pressButton('Restore Blue Corolla');

  await expect(
    page.getByRole('group', { name: 'Distance: 12.4 km' }),
  ).toBeVisible();
});
