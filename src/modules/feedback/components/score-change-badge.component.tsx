import type { ReactElement } from 'react';

import { Badge } from '../../../shared/components';

interface ScoreChangeBadgeProps {
  change: number;
  /** The period that is compared with, such as "last week". */
  baseline?: string;
}

export function ScoreChangeBadge({
  change,
  baseline,
}: ScoreChangeBadgeProps): ReactElement {
  if (change === 0) {
    return (
      <Badge
        label={baseline ? `Same as ${baseline}` : 'No change'}
        tone="neutral"
      />
    );
  }
  const suffix = baseline ? ` on ${baseline}` : '';
  return change > 0 ? (
    <Badge label={`+${change}${suffix}`} tone="success" icon="trending-up" />
  ) : (
    <Badge label={`−${-change}${suffix}`} tone="danger" icon="trending-down" />
  );
}
