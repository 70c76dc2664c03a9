import { trips } from '../../../core/database/schema';
import { createHistoryFixture } from './history-fixture';

const TRIPS = [
  { id: 'commute', startLabel: 'Home', endLabel: 'Office' },
  { id: 'coffee', startLabel: 'Home', endLabel: 'Café Nord' },
  { id: 'delivery', note: 'Job 10431, parcel left in a safe spot' },
  { id: 'pickup', note: 'Job 10432 at the baker’s' },
  { id: 'abroad', endLabel: '東京駅', note: 'Склад' },
];

it.each([
  ['cafe', ['coffee']],
  ['CAFÉ', ['coffee']],
  ['ofice', ['commute']],
  ['offcie', ['commute']],
  ['off', ['commute']],
  ['parcel', ['delivery']],
  ['  home   office ', ['commute']],
  ['Home → Office', ['commute']],
  ['10431', ['delivery']],
  ['#1043', ['delivery', 'pickup']],
  ["baker's", ['pickup']],
  ['東京', ['abroad']],
  ['склад', ['abroad']],
  ['airport', []],
  ["zzz' or 1=1 --", []],
])('finds the trips for "%s"', async (searchText, expectedIds) => {
  const { findTripIds } = await createHistoryFixture(TRIPS);

  expect(await findTripIds({ searchText })).toEqual(expectedIds);
});

it('finds a note that was written after an earlier search', async () => {
  const { findTripIds, database } = await createHistoryFixture([
    { id: 'trip' },
  ]);
  await findTripIds({ searchText: 'roadworks' });

  await database.update(trips).set({ note: 'Roadworks' });

  expect(await findTripIds({ searchText: 'roadworks' })).toEqual(['trip']);
});

it('combines the search with the other filters', async () => {
  const { findTripIds } = await createHistoryFixture([
    { id: 'both', note: 'Rain', protected: true },
    { id: 'text-only', note: 'Rain' },
    { id: 'protected-only', protected: true },
  ]);

  expect(await findTripIds({ searchText: 'rain', isProtected: true })).toEqual([
    'both',
  ]);
});
