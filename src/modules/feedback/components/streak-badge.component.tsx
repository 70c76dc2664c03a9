import type { ReactElement } from 'react';

import { Badge } from '../../../shared/components';
import type { StreakEffect } from '../interfaces/feedback.interface';

export function StreakBadge({ dayCount }: { dayCount: number }): ReactElement {
  return dayCount > 0 ? (
    <Badge label={`${dayCount}-day streak`} tone="warning" icon="flame" />
  ) : (
    <Badge label="No streak" tone="neutral" icon="flame-outline" />
  );
}

export function StreakEffectBadge({
  effect,
}: {
  effect: StreakEffect;
}): ReactElement {
  switch (effect.kind) {
    case 'extended':
      return <StreakBadge dayCount={effect.dayCount} />;
    case 'started':
      return <Badge label="Streak started" tone="warning" icon="flame" />;
    case 'kept':
      return <Badge label="Streak kept" tone="warning" icon="flame" />;
    case 'ended':
      return <Badge label="Streak ended" tone="neutral" icon="flame-outline" />;
    case 'none':
      return (
        <Badge label="Not a streak day" tone="neutral" icon="flame-outline" />
      );
  }
}
