import type { ReactElement } from 'react';

import { TipCard } from '../../feedback/components/tip-card.component';
import type { Tip } from '../../feedback/interfaces/feedback.interface';
import { useUnitFormatter } from '../../preferences/hooks/use-unit-formatter.hook';
import type { Insight } from '../interfaces/report.interface';
import { createReportTip } from '../utils/report-tip.util';
import { RepeatedLocationMap } from './repeated-location-map.component';

const NO_PATTERN_TIP: Tip = {
  title: 'No pattern so far',
  message:
    'Tips appear when something repeats often enough to be more than chance.',
  icon: 'bulb-outline',
  tone: 'neutral',
};

interface ReportTipsProps {
  insights: readonly Insight[];
  /** The previous period's name, such as "last week". */
  baseline: string;
}

export function ReportTips({
  insights,
  baseline,
}: ReportTipsProps): ReactElement {
  const formatter = useUnitFormatter();
  if (insights.length === 0) {
    return <TipCard tip={NO_PATTERN_TIP} />;
  }
  return (
    <>
      {insights.map(insight => (
        <TipCard
          key={insight.kind}
          tip={createReportTip(insight, baseline, formatter)}
        >
          {insight.kind === 'repeatedLocation' && (
            <RepeatedLocationMap
              event={insight.events[insight.events.length - 1]}
            />
          )}
        </TipCard>
      ))}
    </>
  );
}
