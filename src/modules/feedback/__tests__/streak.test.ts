import { insertTrip } from '../../../../test/factories/trip.factory';
import { createTestAccount } from '../../../../test/support/test-account';
import {
  addLocalDays,
  parseLocalDate,
} from '../../../shared/utils/local-date.util';
import { createFeedbackServices } from '../feedback.services';
import { findBestStreak } from '../utils/streak.util';

const TODAY = '2027-01-02';

/** `dailyScores` holds each day's trip scores, and ends on TODAY. */
async function createHistory(dailyScores) {
  const { database } = await createTestAccount();
  const trips = [];
  for (const [dayIndex, scores] of dailyScores.entries()) {
    const day = parseLocalDate(
      addLocalDays(TODAY, dayIndex + 1 - dailyScores.length),
    );
    for (const [tripIndex, score] of scores.entries()) {
      trips.push(
        await insertTrip(database, {
          score,
          startedAt: day.setHours(8 + tripIndex),
        }),
      );
    }
  }
  return { ...createFeedbackServices({ database }), trips };
}

describe('the current streak', () => {
  it.each([
    ['is 0 without trips', [], 0],
    ['counts back from today, across the new year', [[80], [95], [100]], 3],
    ['counts back from yesterday while today has no trip', [[90], [90], []], 2],
    ['ends on a past day without trips', [[90], [], [90]], 1],
    ['is 0 after a whole day without trips', [[90], [], []], 0],
    ['ends on a day with one trip under 80', [[90], [100, 79], [90]], 1],
    ['is 0 once today has a trip under 80', [[90], [90], [79]], 0],
    ['ignores an unscored trip', [[90], [90, null], [null]], 2],
    ['ends on a past day with only an unscored trip', [[90], [null], [90]], 1],
    ['has no upper limit', Array(140).fill([90]), 140],
  ])('%s', async (_behaviour, dailyScores, expected) => {
    const { streaks } = await createHistory(dailyScores);

    expect(await streaks.countCurrentDays(TODAY)).toBe(expected);
  });
});

it('finds the dates of the current streak', async () => {
  const { streaks } = await createHistory([[60], [90], [90], []]);

  expect(await streaks.findCurrentStreak(TODAY)).toEqual({
    fromDate: '2026-12-31',
    toDate: '2027-01-01',
    dayCount: 2,
  });
});

it('finds the best streak anywhere in the history', async () => {
  const { daySummaries } = await createHistory([
    [90],
    [90],
    [90],
    [60],
    [90],
    [90],
  ]);

  expect(findBestStreak(await daySummaries.listDays())).toEqual({
    fromDate: '2026-12-28',
    toDate: '2026-12-30',
    dayCount: 3,
  });
});

describe('the effect of a trip on the streak', () => {
  it.each([
    [[[90], [], [90]], { kind: 'started' }],
    [[[90], [90], [90]], { kind: 'extended', dayCount: 3 }],
    [[[90], [90, 85]], { kind: 'kept' }],
    [[[90], [70]], { kind: 'ended' }],
    [[[90, 70]], { kind: 'ended' }],
    [[[90], [70, 100]], { kind: 'none' }],
    [[[70]], { kind: 'none' }],
    [[[90], [null]], null],
  ])('for the last of %j is %j', async (dailyScores, expected) => {
    const { streaks, trips } = await createHistory(dailyScores);

    expect(await streaks.findTripEffect(trips.at(-1))).toEqual(expected);
  });

  it('is not changed by later trips', async () => {
    const { streaks, trips } = await createHistory([[90], [90, 50], [90]]);

    expect(await streaks.findTripEffect(trips[1])).toEqual({
      kind: 'extended',
      dayCount: 2,
    });
  });
});
