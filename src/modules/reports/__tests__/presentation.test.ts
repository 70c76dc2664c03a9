import { createUnitFormatter } from '../../../shared/utils/unit-formatter.util';
import { findBestStreak } from '../../feedback/utils/streak.util';
import { ratePointsLost } from '../utils/event-summary.util';
import { getPeriod } from '../utils/period.util';
import { selectRouteExcerpt } from '../utils/route-excerpt.util';
import { describeEventRules } from '../utils/scoring-rules.util';
import { buildCalendarWeeks } from '../utils/streak-calendar.util';
import { calculateScoreAxis } from '../utils/trend-axis.util';

it('marks each day of the calendar, in rows that start on Monday', () => {
  const days = [90, 90, 90, 70, 85, 60, 95, 95].map((minScore, index) => ({
    date: `2027-01-0${index + 1}`,
    minScore,
  }));
  const history = {
    days,
    current: { fromDate: '2027-01-07', toDate: '2027-01-08', dayCount: 2 },
    best: findBestStreak(days),
  };

  const weeks = buildCalendarWeeks(getPeriod('month', '2027-01-08'), history);

  expect(weeks.slice(0, 2).map(week => week.map(day => day.status))).toEqual([
    [null, null, null, null, 'bestStreak', 'bestStreak', 'bestStreak'],
    [
      'failed',
      'passed',
      'failed',
      'currentStreak',
      'currentStreak',
      'noTrips',
      'noTrips',
    ],
  ]);
});

it.each([
  [0.9, 20_000, 'Excellent'],
  [1, 20_000, 'Good'],
  [3, 20_000, 'Fair'],
  [7, 20_000, 'Poor'],
  [0, 19_999, undefined],
])(
  'rates %d points lost over %d m as %s',
  (pointsLost, distanceM, expected) => {
    expect(ratePointsLost(pointsLost, distanceM)?.label).toBe(expected);
  },
);

it.each([
  [[99, 100], { minScore: 70, gridScores: [100, 80] }],
  [[62, 100], { minScore: 50, gridScores: [100, 80, 60] }],
  [[0], { minScore: 0, gridScores: [100, 80, 60, 40, 20, 0] }],
])('fits the trend axis to the scores %j', (scores, expected) => {
  expect(calculateScoreAxis(scores)).toEqual(expected);
});

it("explains the rules with the driver's sensitivity, speed cap and units", () => {
  const rules = describeEventRules(
    { sensitivity: 'high', speedCapKmh: 112.654 },
    createUnitFormatter('imperial', 'en-US'),
  );

  expect(rules).toMatchObject({
    harsh_brake: expect.stringContaining('6 mph'),
    speeding: expect.stringContaining('75 mph'),
  });
});

it('shows the road around an event even when its vertices are minutes apart', () => {
  const route = [0, 200_000, 400_000, 600_000].map(timestampMs => ({
    timestampMs,
    lat: 0,
    lng: 0,
  }));

  expect(selectRouteExcerpt(route, 300_000)).toEqual(route.slice(1, 3));
});
