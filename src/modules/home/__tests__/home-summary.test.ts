import { insertTrip } from '../../../../test/factories/trip.factory';
import { createTestAccount } from '../../../../test/support/test-account';
import { createFeedbackServices } from '../../feedback/feedback.services';
import { loadHomeSummary } from '../services/home-summary.service';

async function loadSummary(today, scoresByDate) {
  const { database } = await createTestAccount();
  for (const [startDate, score] of Object.entries(scoresByDate)) {
    await insertTrip(database, { startDate, score });
  }
  return loadHomeSummary(createFeedbackServices({ database }), today);
}

it('has no score without trips', async () => {
  expect(await loadSummary('2026-06-30', {})).toMatchObject({
    score: null,
    scoreChange: null,
    streakDayCount: 0,
  });
});

it('scores the 30 days that end today, against the 30 before them', async () => {
  const summary = await loadSummary('2026-06-30', {
    '2026-05-01': 10,
    '2026-05-02': 80,
    '2026-05-31': 90,
    '2026-06-01': 84,
    '2026-06-30': 100,
  });

  expect(summary).toMatchObject({ score: 92, scoreChange: 7 });
});

it('starts a new week on Monday and keeps the streak', async () => {
  const summary = await loadSummary('2026-06-08', {
    '2026-06-06': 90,
    '2026-06-07': 90,
  });

  expect(summary).toMatchObject({ streakDayCount: 2, week: { tripCount: 0 } });
});
