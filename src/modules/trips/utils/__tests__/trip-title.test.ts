import { buildTrip } from '../../../../../test/factories/trip.factory';
import { formatTripTitle } from '../trip-title.util';

it('joins the names of both ends', () => {
  expect(
    formatTripTitle(buildTrip({ startLabel: 'Home', endLabel: 'Office' })),
  ).toBe('Home → Office');
});

it('shows short coordinates for an unnamed end', () => {
  const trip = buildTrip({
    startLabel: 'Home',
    endLat: 53.40049,
    endLng: -6.21071,
  });

  expect(formatTripTitle(trip)).toBe('Home → 53.400, -6.211');
});

it.each([
  [-480, 'Night trip'],
  [-420, 'Morning trip'],
  [0, 'Afternoon trip'],
  [330, 'Evening trip'],
  [600, 'Night trip'],
])(
  'names a trip without labels at 12:00 UTC, offset %d min, "%s"',
  (utcOffsetMin, expected) => {
    expect(formatTripTitle(buildTrip({ utcOffsetMin }))).toBe(expected);
  },
);
