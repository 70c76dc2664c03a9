import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { drivingEvents, trips } from '../../../core/database/schema';
import { useDatabaseQuery } from '../../../core/database/use-database-query.hook';
import type { DateRange } from '../../feedback/interfaces/feedback.interface';
import type { Report } from '../interfaces/report.interface';
import { useReportServices } from '../reports.context';

export function useReport(
  range: DateRange,
  previousRange: DateRange,
): UseQueryResult<Report> {
  const { reports } = useReportServices();
  return useDatabaseQuery<Report>({
    queryKey: ['reports', 'report', range, previousRange],
    tables: [trips, drivingEvents],
    queryFn: () => reports.loadReport(range, previousRange),
    placeholderData: keepPreviousData,
  });
}
