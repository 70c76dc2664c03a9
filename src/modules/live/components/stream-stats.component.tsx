import type { ReactElement } from 'react';

import { useObservable } from '../../../core/state/use-observable.hook';
import { ListCard, StatRow } from '../../../shared/components';
import { useUnitFormatter } from '../../preferences/hooks/use-unit-formatter.hook';
import type { WatchService } from '../interfaces/watch.interface';

const QUALITY_LABELS = { good: 'Good', fair: 'Fair', weak: 'Weak' };

export function StreamStats({ watch }: { watch: WatchService }): ReactElement {
  const { speedKmh, connectionQuality } = useObservable(watch.state);
  const { getSpeedParts } = useUnitFormatter();
  return (
    <ListCard>
      <StatRow
        stats={[
          { label: 'Speed', ...getSpeedParts(speedKmh) },
          {
            label: 'Connection',
            value: connectionQuality ? QUALITY_LABELS[connectionQuality] : '–',
          },
        ]}
      />
    </ListCard>
  );
}
