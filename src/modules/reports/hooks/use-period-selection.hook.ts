import { useState } from 'react';

import { trips } from '../../../core/database/schema';
import { useDatabaseQuery } from '../../../core/database/use-database-query.hook';
import type { LocalDate } from '../../../shared/utils/local-date.util';
import type { Period, PeriodKind } from '../interfaces/report.interface';
import { useReportServices } from '../reports.context';
import {
  formatPeriod,
  getNextPeriod,
  getPeriod,
  getPreviousPeriod,
} from '../utils/period.util';

export interface PeriodSelection {
  period: Period;
  title: string;
  hasPrevious: boolean;
  hasNext: boolean;
  selectPrevious(): void;
  selectNext(): void;
  /** Switches to the current period of `kind`. */
  selectKind(kind: PeriodKind): void;
}

/** Steps between the period of the first scored trip and that of `today`. */
export function usePeriodSelection(
  initialKind: PeriodKind,
  today: LocalDate,
): PeriodSelection {
  const { reportRepository } = useReportServices();
  const [kind, setKind] = useState(initialKind);
  // Null follows `today`, so the current period rolls over at midnight.
  const [pastPeriod, setPastPeriod] = useState<Period | null>(null);
  const { data: firstTripDate } = useDatabaseQuery({
    queryKey: ['reports', 'first-trip-date'],
    tables: [trips],
    queryFn: reportRepository.findFirstTripDate,
  });
  const period = pastPeriod ?? getPeriod(kind, today);

  return {
    period,
    title: formatPeriod(period, today),
    hasPrevious: (firstTripDate ?? today) < period.fromDate,
    hasNext: period.toDate < today,
    selectPrevious: () => setPastPeriod(getPreviousPeriod(period)),
    selectNext() {
      const nextPeriod = getNextPeriod(period);
      setPastPeriod(nextPeriod.toDate < today ? nextPeriod : null);
    },
    selectKind(nextKind) {
      setKind(nextKind);
      setPastPeriod(null);
    },
  };
}
