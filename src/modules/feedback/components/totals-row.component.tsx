import type { ReactElement } from 'react';

import { StatRow } from '../../../shared/components';
import { getDurationParts } from '../../../shared/utils/time-format.util';
import { useUnitFormatter } from '../../preferences/hooks/use-unit-formatter.hook';
import type { DrivingTotals } from '../interfaces/feedback.interface';

export function TotalsRow({ totals }: { totals: DrivingTotals }): ReactElement {
  const formatter = useUnitFormatter();
  return (
    <StatRow
      stats={[
        { label: 'Distance', ...formatter.getDistanceParts(totals.distanceM) },
        { label: 'Time', ...getDurationParts(totals.durationS) },
        { label: 'Trips', value: formatter.formatNumber(totals.tripCount) },
      ]}
    />
  );
}
