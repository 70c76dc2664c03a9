import type { UseQueryResult } from '@tanstack/react-query';

import type { IconButtonProps } from '../../../../shared/components';
import { useToday } from '../../../../shared/hooks/use-today.hook';
import { useExportTripsAction } from '../../../history/hooks/use-export-trips-action.hook';
import {
  type PeriodSelection,
  usePeriodSelection,
} from '../../hooks/use-period-selection.hook';
import { useReport } from '../../hooks/use-report.hook';
import type { Report } from '../../interfaces/report.interface';
import {
  formatBaseline,
  getPreviousPeriod,
  includesDate,
} from '../../utils/period.util';

interface ReportsViewModel {
  selection: PeriodSelection;
  reportQuery: UseQueryResult<Report>;
  baseline: string;
  isCurrentPeriod: boolean;
  exportAction: IconButtonProps;
}

export function useReportsViewModel(): ReportsViewModel {
  const today = useToday();
  const selection = usePeriodSelection('week', today);
  const { period } = selection;
  return {
    selection,
    reportQuery: useReport(period, getPreviousPeriod(period)),
    baseline: formatBaseline(period, today),
    isCurrentPeriod: includesDate(period, today),
    exportAction: useExportTripsAction({
      fromDate: period.fromDate,
      toDate: period.toDate,
    }),
  };
}
