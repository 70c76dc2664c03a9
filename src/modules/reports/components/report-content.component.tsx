import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, ListCard, Section } from '../../../shared/components';
import { SPACING } from '../../../shared/theme';
import { ScoreChangeBadge } from '../../feedback/components/score-change-badge.component';
import { TotalsRow } from '../../feedback/components/totals-row.component';
import { calculateScoreChange } from '../../feedback/utils/totals.util';
import { VehicleMileage } from '../../history/components/vehicle-mileage.component';
import { useUnitFormatter } from '../../preferences/hooks/use-unit-formatter.hook';
import type { Report } from '../interfaces/report.interface';
import { describePreviousTotals } from '../utils/period-comparison.util';
import { EventBreakdown } from './event-breakdown.component';
import { ReportTips } from './report-tips.component';
import { ScoreTrendChart } from './score-trend-chart.component';
import { TitledCard } from './titled-card.component';

interface ReportContentProps {
  report: Report;
  /** The previous period's name, such as "last week". */
  baseline: string;
}

export function ReportContent({
  report,
  baseline,
}: ReportContentProps): ReactElement {
  const { totals, previousTotals } = report;
  const comparison = describePreviousTotals(
    previousTotals,
    baseline,
    useUnitFormatter(),
  );
  const scoreChange = calculateScoreChange(totals, previousTotals);
  return (
    <>
      <ListCard>
        <TotalsRow totals={totals} />
        {comparison !== null && (
          <AppText variant="caption" align="center" style={styles.comparison}>
            {comparison}
          </AppText>
        )}
      </ListCard>
      <TitledCard
        title={`Average score ${totals.score}`}
        badge={
          scoreChange !== null && (
            <ScoreChangeBadge change={scoreChange} baseline={baseline} />
          )
        }
      >
        <ScoreTrendChart range={report.range} days={report.days} />
      </TitledCard>
      <EventBreakdown summaries={report.eventSummaries} />
      <VehicleMileage
        fromDate={report.range.fromDate}
        toDate={report.range.toDate}
      />
      <Section title="Tips">
        <ReportTips insights={report.insights} baseline={baseline} />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ comparison: { padding: SPACING.small } });
