import type { ReactElement } from 'react';

import {
  AppText,
  QueryContent,
  Screen,
  Section,
} from '../../../../shared/components';
import { formatCount } from '../../../../shared/utils/count-format.util';
import { DrivingScoreCard } from '../../../feedback/components/driving-score-card.component';
import { ScoreChangeBadge } from '../../../feedback/components/score-change-badge.component';
import { CURRENT_SCORE_DAY_COUNT } from '../../../feedback/constants/feedback.constant';
import { calculateScoreChange } from '../../../feedback/utils/totals.util';
import { useUnitFormatter } from '../../../preferences/hooks/use-unit-formatter.hook';
import { EventRatings } from '../../components/event-ratings.component';
import { ReportTips } from '../../components/report-tips.component';
import { ScoreTrendChart } from '../../components/score-trend-chart.component';
import { ScoringRules } from '../../components/scoring-rules.component';
import { StreakCalendar } from '../../components/streak-calendar.component';
import { TitledCard } from '../../components/titled-card.component';
import type { Report } from '../../interfaces/report.interface';
import { useScoreViewModel } from './score.view-model';

const BASELINE = `the ${CURRENT_SCORE_DAY_COUNT} days before`;

function ScoreOverview({ report }: { report: Report }): ReactElement {
  const formatter = useUnitFormatter();
  const { totals, previousTotals } = report;
  const scoreChange = calculateScoreChange(totals, previousTotals);
  if (totals.score === null) {
    return <DrivingScoreCard score={null} />;
  }
  return (
    <>
      <DrivingScoreCard score={totals.score}>
        <AppText variant="label">
          {formatCount(totals.tripCount, 'trip')} ·{' '}
          {formatter.formatDistance(totals.distanceM)}
        </AppText>
      </DrivingScoreCard>
      <TitledCard
        title="Trend"
        badge={
          scoreChange !== null && (
            <ScoreChangeBadge change={scoreChange} baseline={BASELINE} />
          )
        }
      >
        <ScoreTrendChart range={report.range} days={report.days} />
      </TitledCard>
      <Section title="Your habits">
        <EventRatings
          summaries={report.eventSummaries}
          distanceM={totals.distanceM}
        />
      </Section>
    </>
  );
}

export function ScoreScreen(): ReactElement {
  const { today, reportQuery, streakQuery, monthSelection } =
    useScoreViewModel();
  const insights = reportQuery.data?.insights ?? [];

  return (
    <Screen title="Driving score" hasBackButton>
      <QueryContent query={reportQuery} errorTitle="Couldn't load your score">
        {report => <ScoreOverview report={report} />}
      </QueryContent>
      <Section title="Streak">
        <QueryContent
          query={streakQuery}
          errorTitle="Couldn't load your streak"
        >
          {history => (
            <StreakCalendar
              history={history}
              monthSelection={monthSelection}
              today={today}
            />
          )}
        </QueryContent>
      </Section>
      {insights.length > 0 && (
        <Section title="Tips">
          <ReportTips insights={insights} baseline={BASELINE} />
        </Section>
      )}
      <Section title="How scoring works">
        <ScoringRules />
      </Section>
    </Screen>
  );
}
