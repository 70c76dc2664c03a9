import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { trips } from '../../../../core/database/schema';
import { useDatabaseQuery } from '../../../../core/database/use-database-query.hook';
import { useToday } from '../../../../shared/hooks/use-today.hook';
import type { LocalDate } from '../../../../shared/utils/local-date.util';
import {
  getPreviousScoreRange,
  getScoreRange,
} from '../../../feedback/utils/totals.util';
import {
  type PeriodSelection,
  usePeriodSelection,
} from '../../hooks/use-period-selection.hook';
import { useReport } from '../../hooks/use-report.hook';
import type { Report, StreakHistory } from '../../interfaces/report.interface';
import { useReportServices } from '../../reports.context';

interface ScoreViewModel {
  today: LocalDate;
  reportQuery: UseQueryResult<Report>;
  streakQuery: UseQueryResult<StreakHistory>;
  monthSelection: PeriodSelection;
}

export function useScoreViewModel(): ScoreViewModel {
  const { reports } = useReportServices();
  const today = useToday();
  return {
    today,
    reportQuery: useReport(getScoreRange(today), getPreviousScoreRange(today)),
    streakQuery: useDatabaseQuery<StreakHistory>({
      queryKey: ['reports', 'streak-history', today],
      tables: [trips],
      queryFn: () => reports.loadStreakHistory(today),
      placeholderData: keepPreviousData,
    }),
    monthSelection: usePeriodSelection('month', today),
  };
}
