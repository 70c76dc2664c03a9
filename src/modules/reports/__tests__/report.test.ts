import { range, sumBy } from 'es-toolkit/math';

import { buildEvent } from '../../../../test/factories/event.factory';
import { insertTrip } from '../../../../test/factories/trip.factory';
import { createTestAccount } from '../../../../test/support/test-account';
import { setTimeZoneForSuite } from '../../../../test/support/time-zone';
import { drivingEvents } from '../../../core/database/schema';
import {
  addLocalDays,
  parseLocalDate,
} from '../../../shared/utils/local-date.util';
import { createFeedbackServices } from '../../feedback/feedback.services';
import { createReportServices } from '../reports.services';
import {
  getNextPeriod,
  getPeriod,
  getPreviousPeriod,
  listDates,
} from '../utils/period.util';

const WEDNESDAY = '2026-06-10';

let database;
let reports;

beforeEach(async () => {
  ({ database } = await createTestAccount());
  ({ reports } = createReportServices({
    database,
    feedback: createFeedbackServices({ database }),
  }));
});

function insertTripAt(localTime, overrides = {}) {
  return insertTrip(database, {
    startedAt: new Date(localTime).getTime(),
    ...overrides,
  });
}

function loadReport(kind, date) {
  const period = getPeriod(kind, date);
  return reports.loadReport(period, getPreviousPeriod(period));
}

describe('a report', () => {
  it('sums its trips and weights the score by distance', async () => {
    await insertTripAt('2026-06-08T08:00', {
      distanceM: 80_000,
      durationS: 3_600,
      score: 100,
    });
    await insertTripAt('2026-06-08T18:00', {
      distanceM: 10_000,
      durationS: 600,
      score: 50,
    });
    await insertTripAt('2026-06-10T08:00', {
      distanceM: 10_000,
      durationS: 900,
      score: 60,
    });

    const { totals } = await loadReport('week', WEDNESDAY);

    expect(totals).toEqual({
      tripCount: 3,
      distanceM: 100_000,
      durationS: 5_100,
      score: 91,
    });
  });

  it.each([{ score: null }, { state: 'recording' }])(
    'leaves out a trip with %j, and its events',
    async overrides => {
      const trip = await insertTripAt('2026-06-10T08:00', overrides);
      await database
        .insert(drivingEvents)
        .values(buildEvent({ tripId: trip.id }));

      const { totals, eventSummaries } = await loadReport('week', WEDNESDAY);

      expect(totals).toEqual({
        tripCount: 0,
        distanceM: 0,
        durationS: 0,
        score: null,
      });
      expect(eventSummaries.map(summary => summary.eventCount)).toEqual([
        0, 0, 0, 0,
      ]);
    },
  );

  it('leaves out dismissed events', async () => {
    const { id: tripId } = await insertTripAt('2026-06-10T08:00');
    await database
      .insert(drivingEvents)
      .values([
        buildEvent({ tripId, dismissed: true }),
        buildEvent({ tripId, type: 'speeding' }),
      ]);

    const { eventSummaries } = await loadReport('week', WEDNESDAY);

    expect(eventSummaries.map(summary => summary.eventCount)).toEqual([
      0, 0, 1, 0,
    ]);
  });

  it('attributes every point lost from its average to an event type', async () => {
    const shortTrip = await insertTripAt('2026-06-09T08:00', {
      distanceM: 5_000,
      score: 96,
    });
    const longTrip = await insertTripAt('2026-06-10T08:00', {
      distanceM: 25_000,
      score: 98,
    });
    await database
      .insert(drivingEvents)
      .values([
        buildEvent({ tripId: shortTrip.id, type: 'harsh_accel' }),
        buildEvent({ tripId: longTrip.id }),
      ]);

    const { eventSummaries } = await loadReport('week', WEDNESDAY);

    expect(sumBy(eventSummaries, summary => summary.pointsLost)).toBeCloseTo(
      100 - (96 * 5 + 98 * 25) / 30,
    );
  });

  it('attributes no more than 100 points to a trip that scored 0', async () => {
    const { id: tripId } = await insertTripAt('2026-06-09T08:00', { score: 0 });
    await insertTripAt('2026-06-10T08:00', { score: 100 });
    await database
      .insert(drivingEvents)
      .values(
        range(30).map(index => buildEvent({ tripId, timestampMs: index })),
      );

    const { eventSummaries } = await loadReport('week', WEDNESDAY);

    expect(eventSummaries[0].pointsLost).toBeCloseTo(50);
  });

  it('keeps a trip on the day where it was driven after the phone changes time zone', async () => {
    await insertTripAt('2026-06-07T20:00', {
      startDate: '2026-06-08',
      utcOffsetMin: 720,
    });

    expect((await loadReport('week', WEDNESDAY)).totals.tripCount).toBe(1);
  });
});

describe.each([
  ['America/New_York', { '2026-03-08': 23, '2026-11-01': 25 }],
  ['Europe/London', { '2026-03-29': 23, '2026-10-25': 25 }],
  // Clocks change at midnight, so 6 September has no 00:00.
  ['America/Santiago', { '2026-09-06': 23, '2026-04-04': 25 }],
  ['Pacific/Auckland', { '2026-09-27': 23, '2026-04-05': 25 }],
  ['Asia/Kathmandu', { '2026-03-29': 24 }],
])('in %s', (timeZone, hourCountsByDate) => {
  setTimeZoneForSuite(timeZone);

  it.each([
    ['week', '2026-06-07', '2026-06-08'],
    ['month', '2026-12-31', '2027-01-01'],
    ['month', '2028-02-29', '2028-03-01'],
  ])(
    'a trip that crosses midnight stays in the %s of %s',
    async (kind, lastDate, firstDate) => {
      await insertTripAt(`${lastDate}T23:59:59`, { distanceM: 1_000 });
      await insertTripAt(`${firstDate}T00:00:00`, { distanceM: 2_000 });

      const { totals, previousTotals } = await loadReport(kind, firstDate);

      expect([previousTotals.distanceM, totals.distanceM]).toEqual([
        1_000, 2_000,
      ]);
    },
  );

  it('the week of New Year runs from Monday to Sunday', () => {
    expect(getNextPeriod(getPeriod('week', '2026-12-27'))).toMatchObject({
      fromDate: '2026-12-28',
      toDate: '2027-01-03',
    });
  });

  describe.each(Object.entries(hourCountsByDate))(
    '%s, a day of %d hours,',
    (date, hourCount) => {
      beforeEach(async () => {
        const firstMs = parseLocalDate(addLocalDays(date, -1)).getTime();
        await Promise.all(
          range(60).map(hour =>
            insertTrip(database, { startedAt: firstMs + hour * 3_600_000 }),
          ),
        );
      });

      it('holds one hourly trip for each hour', async () => {
        const { days } = await loadReport('week', date);

        expect(days.find(day => day.date === date).tripCount).toBe(hourCount);
      });

      it.each(['week', 'month'])(
        'leaves each trip in exactly one %s',
        async kind => {
          const { totals, previousTotals } = await loadReport(
            kind,
            addLocalDays(date, 1),
          );

          expect(totals.tripCount + previousTotals.tripCount).toBe(60);
        },
      );

      it('is one day of a streak and of a week', async () => {
        const { current } = await reports.loadStreakHistory(
          addLocalDays(date, 1),
        );

        expect(current.dayCount).toBe(3);
        expect(new Set(listDates(getPeriod('week', date))).size).toBe(7);
      });
    },
  );
});
