import { expect, test } from './support/fixtures';
import { buildScoredTripRows } from './support/trip-rows';

const FRIDAY_MS = Date.parse('2027-01-08T12:00Z');

test.use({ timezoneId: 'UTC' });

test(
  "the week's report adds up Monday's and Wednesday's trips",
  { tag: '@acceptance-11' },
  async ({ phone, page }) => {
    await phone.launchSignedIn({
      nowMs: FRIDAY_MS,
      rows: buildScoredTripRows([
        { start: '2027-01-03T23:55', distanceM: 30_000 },
        { start: '2027-01-04T08:00', distanceM: 12_400 },
        { start: '2027-01-06T17:30', distanceM: 8_100 },
      ]),
    });

    await phone.openTab('Reports');

    await expect(page.getByText('4–10 January')).toBeVisible();
    await expect(page.getByRole('group', { name: 'Trips: 2' })).toBeVisible();
    await expect(
      page.getByRole('group', { name: 'Distance: 20.5 km' }),
    ).toBeVisible();
  },
);

test('reports step back from an empty month to the first trip', async ({
  phone,
  page,
}) => {
  await phone.launchSignedIn({
    nowMs: FRIDAY_MS,
    rows: buildScoredTripRows([
      {
        start: '2026-11-30T08:00',
        distanceM: 5_000,
        eventTypes: ['harsh_accel'],
      },
      { start: '2026-12-31T08:00', distanceM: 5_000 },
    ]),
  });
  await phone.openTab('Reports');
  await page.getByRole('tab', { name: 'Month' }).click();
  await expect(page.getByText('No trips this month')).toBeVisible();

  await phone.pressButton('Previous month');
  await expect(page.getByText('+4 on November')).toBeVisible();

  await phone.pressButton('Previous month');
  await expect(
    page.getByRole('img', { name: 'Fast acceleration: 1' }),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Previous month' }),
  ).toBeDisabled();
});

test.describe('the Score screen', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.launchSignedIn({
      nowMs: FRIDAY_MS,
      rows: buildScoredTripRows(
        ['02', '03', '04', '07', '08'].map(day => ({
          start: `2027-01-${day}T08:00`,
          distanceM: 10_000,
          eventTypes: ['harsh_brake'],
        })),
      ),
    });
    await phone.pressButton(/Driving score/);
  });

  test('shows the score, a rating for each habit and both streaks', async ({
    page,
  }) => {
    await expect(page.getByText('5 times · 10 per 100 km')).toBeVisible();
    await expect(page.getByRole('img', { name: 'Score 95' })).toBeVisible();
    await expect(page.getByText('Excellent')).toHaveCount(3);
    await expect(
      page.getByRole('group', { name: 'Current streak: 2 days' }),
    ).toBeVisible();
    await expect(
      page.getByRole('group', { name: 'Best streak: 3 days' }),
    ).toBeVisible();
  });

  test('maps a repeated location and opens its latest trip', async ({
    phone,
    page,
  }) => {
    await expect(
      page.getByRole('img', { name: 'Map of where hard braking repeats' }),
    ).toBeVisible();

    await phone.pressButton(/See the latest one/);

    await expect(page.getByText('You braked hard from 80 km/h.')).toBeVisible();
  });
});
