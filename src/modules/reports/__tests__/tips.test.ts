import { buildEvent } from '../../../../test/factories/event.factory';
import { offsetFix } from '../../../../test/factories/track.factory';
import { createUnitFormatter } from '../../../shared/utils/unit-formatter.util';
import { findInsights } from '../utils/insight.util';
import { createReportTip } from '../utils/report-tip.util';

const UTC_OFFSET_MIN = 120;

function toTimestampMs(localHour) {
  return Date.UTC(2026, 5, 10, localHour, 10 - UTC_OFFSET_MIN);
}

/** Each event is on its own trip, `spacingM` from the previous one. */
function buildEvents(localHours, { spacingM = 1_000, ...overrides } = {}) {
  return localHours.map((hour, index) => ({
    ...offsetFix(
      buildEvent({ timestampMs: toTimestampMs(hour), ...overrides }),
      0,
      index * spacingM,
    ),
    tripDistanceM: 10_000,
    utcOffsetMin: UTC_OFFSET_MIN,
  }));
}

function findMessage(
  kind,
  {
    events = [],
    distanceM = 100_000,
    tripHours = [8, 12, 17, 23],
    previousEvents = [],
    previousDistanceM = 100_000,
    units = 'metric',
  },
) {
  const insight = findInsights(
    { events, totals: { distanceM, tripCount: 10 } },
    { events: previousEvents, totals: { distanceM: previousDistanceM } },
    tripHours.map(hour => ({
      startedAt: toTimestampMs(hour),
      durationS: 1_800,
      utcOffsetMin: UTC_OFFSET_MIN,
    })),
  ).find(candidate => candidate.kind === kind);
  return (
    insight &&
    createReportTip(insight, 'last week', createUnitFormatter(units, 'en-GB'))
      .message
  );
}

describe('the costliest event type', () => {
  it('goes by points, not by count', () => {
    const events = [
      ...buildEvents([8, 12, 17]),
      ...buildEvents([8, 9, 12, 17, 20], { type: 'phone_motion' }),
    ];

    expect(findMessage('costliestType', { events })).toMatch(
      /^3 hard brakes cost you the most: 1\.5 points/,
    );
  });

  it('is not claimed from two events', () => {
    expect(
      findMessage('costliestType', { events: buildEvents([8, 12]) }),
    ).toBeUndefined();
  });
});

describe('the time of day', () => {
  it("is cited in the trip's local time, with its share of the driving", () => {
    expect(
      findMessage('timeOfDay', { events: buildEvents([8, 17, 17, 18, 18]) }),
    ).toBe(
      '4 of your 5 hard brakes came between 17:00 and 19:00, in 25% of your driving time.',
    );
  });

  it('can span midnight', () => {
    expect(
      findMessage('timeOfDay', { events: buildEvents([23, 23, 0, 0]) }),
    ).toContain('between 23:00 and 01:00');
  });

  it.each([
    [
      'most of the driving is done then',
      { events: buildEvents([17, 17, 17, 17]), tripHours: [8, 17, 17, 17] },
    ],
    ['there are three events', { events: buildEvents([17, 17, 17]) }],
    [
      'all events are on one trip',
      { events: buildEvents([17, 17, 17, 17], { tripId: 'one-trip' }) },
    ],
  ])('is not claimed when %s', (_reason, period) => {
    expect(findMessage('timeOfDay', period)).toBeUndefined();
  });
});

describe('a repeated location', () => {
  it('is cited with its events and trips', () => {
    expect(
      findMessage('repeatedLocation', {
        events: buildEvents([8, 12, 17], { spacingM: 60 }),
      }),
    ).toMatch(/^3 hard brakes happened here, on 3 different trips\./);
  });

  it.each([
    ['150 m apart', { spacingM: 150 }],
    ['on one trip', { spacingM: 10, tripId: 'one-trip' }],
  ])('is not claimed for events %s', (_reason, overrides) => {
    expect(
      findMessage('repeatedLocation', {
        events: buildEvents([8, 12, 17], overrides),
      }),
    ).toBeUndefined();
  });
});

describe('the change since the previous period', () => {
  const TEN_EVENTS = buildEvents(Array(10).fill(8));

  it.each([
    ['metric', 'Down from 10 to 2.5 per 100 km, compared with last week.'],
    ['imperial', 'Down from 16.1 to 4 per 100 mi, compared with last week.'],
  ])('compares rates, not counts, in %s units', (units, expected) => {
    expect(
      findMessage('rateChange', {
        events: TEN_EVENTS,
        distanceM: 400_000,
        previousEvents: TEN_EVENTS,
        units,
      }),
    ).toBe(expected);
  });

  it.each([
    [
      'chance can explain it',
      { events: TEN_EVENTS.slice(3), previousEvents: TEN_EVENTS },
    ],
    [
      'the previous period is under 50 km',
      { previousEvents: TEN_EVENTS, previousDistanceM: 49_000 },
    ],
  ])('is not claimed when %s', (_reason, period) => {
    expect(findMessage('rateChange', period)).toBeUndefined();
  });
});

it.each([
  [100_000, '100 km over 10 trips without losing a point.'],
  [19_000, undefined],
])('praise for %d m without events is %j', (distanceM, expected) => {
  expect(findMessage('noEvents', { distanceM })).toBe(expected);
});
