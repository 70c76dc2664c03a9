import type { ReactElement } from 'react';

import {
  EmptyState,
  QueryContent,
  Screen,
  SegmentedControl,
} from '../../../../shared/components';
import { PeriodStepper } from '../../components/period-stepper.component';
import { ReportContent } from '../../components/report-content.component';
import { useReportsViewModel } from './reports.view-model';

const PERIOD_OPTIONS = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
] as const;

export function ReportsScreen(): ReactElement {
  const { selection, reportQuery, baseline, isCurrentPeriod, exportAction } =
    useReportsViewModel();
  const { kind } = selection.period;

  return (
    <Screen title="Reports" actions={[exportAction]}>
      <SegmentedControl
        options={PERIOD_OPTIONS}
        value={kind}
        onChange={selection.selectKind}
      />
      <PeriodStepper selection={selection} />
      <QueryContent query={reportQuery} errorTitle="Couldn't load this report">
        {report =>
          report.totals.tripCount > 0 ? (
            <ReportContent report={report} baseline={baseline} />
          ) : (
            <EmptyState
              icon="stats-chart-outline"
              title={`No trips ${isCurrentPeriod ? 'this' : 'that'} ${kind}`}
              message={
                isCurrentPeriod
                  ? "Distance, score and tips appear here after your next drive. Very short trips aren't counted."
                  : `Use the arrows to see another ${kind}. Very short trips aren't counted.`
              }
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
