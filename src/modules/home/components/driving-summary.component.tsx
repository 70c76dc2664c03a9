import type { ReactElement } from 'react';

import { ListCard, Section } from '../../../shared/components';
import { DrivingScoreCard } from '../../feedback/components/driving-score-card.component';
import { ScoreChangeBadge } from '../../feedback/components/score-change-badge.component';
import { StreakBadge } from '../../feedback/components/streak-badge.component';
import { TotalsRow } from '../../feedback/components/totals-row.component';
import type { HomeSummary } from '../services/home-summary.service';

interface DrivingSummaryProps {
  summary: HomeSummary;
  onScorePress: () => void;
}

export function DrivingSummary({
  summary,
  onScorePress,
}: DrivingSummaryProps): ReactElement {
  const { score, scoreChange, streakDayCount, week } = summary;
  return (
    <>
      <DrivingScoreCard score={score} onPress={onScorePress}>
        <StreakBadge dayCount={streakDayCount} />
        {scoreChange !== null && <ScoreChangeBadge change={scoreChange} />}
      </DrivingScoreCard>
      <Section title="This week">
        <ListCard>
          <TotalsRow totals={week} />
        </ListCard>
      </Section>
    </>
  );
}
