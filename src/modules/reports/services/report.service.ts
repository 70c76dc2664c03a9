import type { LocalDate } from '../../../shared/utils/local-date.util';
import type { FeedbackServices } from '../../feedback/feedback.services';
import type {
  DateRange,
  DaySummary,
} from '../../feedback/interfaces/feedback.interface';
import { findBestStreak } from '../../feedback/utils/streak.util';
import { calculateTotals } from '../../feedback/utils/totals.util';
import type { Report, StreakHistory } from '../interfaces/report.interface';
import type { ReportRepository } from '../repositories/report.repository';
import { summarizeEvents } from '../utils/event-summary.util';
import { findInsights, type PeriodData } from '../utils/insight.util';

export interface ReportService {
  loadReport(range: DateRange, previousRange: DateRange): Promise<Report>;
  /** Reads one row for each day ever driven, because the best streak can lie anywhere. */
  loadStreakHistory(today: LocalDate): Promise<StreakHistory>;
}

export function createReportService(
  reportRepository: ReportRepository,
  { daySummaries, streaks }: FeedbackServices,
): ReportService {
  async function loadPeriodData(
    range: DateRange,
  ): Promise<PeriodData & { days: DaySummary[] }> {
    const [days, events] = await Promise.all([
      daySummaries.listDays(range),
      reportRepository.listEvents(range),
    ]);
    return { days, events, totals: calculateTotals(days) };
  }

  return {
    async loadReport(range, previousRange) {
      const [current, previous, trips] = await Promise.all([
        loadPeriodData(range),
        loadPeriodData(previousRange),
        reportRepository.listTripTimings(range),
      ]);
      return {
        range,
        days: current.days,
        totals: current.totals,
        previousTotals: previous.totals,
        eventSummaries: summarizeEvents(
          current.events,
          current.totals.distanceM,
        ),
        insights: findInsights(current, previous, trips),
      };
    },

    async loadStreakHistory(today) {
      const days = await daySummaries.listDays();
      return {
        days,
        current: await streaks.findCurrentStreak(today),
        best: findBestStreak(days),
      };
    },
  };
}
