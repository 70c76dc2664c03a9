import type { ReactElement } from 'react';

import { Meter } from '../../../shared/components';
import { useUnitFormatter } from '../../preferences/hooks/use-unit-formatter.hook';
import { BYTES_PER_MB } from '../constants/storage.constant';
import { describeUsage } from '../utils/storage-text.util';
import type { StorageState } from '../utils/storage-usage.util';

export function UsageMeter({ state }: { state: StorageState }): ReactElement {
  const formatter = useUnitFormatter();
  const { usedBytes, protectedBytes, storageLimitMb } = state;
  const scaleBytes = Math.max(usedBytes, storageLimitMb * BYTES_PER_MB);
  return (
    <Meter
      label={`${describeUsage(state, formatter)} used, ${formatter.formatBytes(protectedBytes)} protected`}
      segments={[
        { fraction: protectedBytes / scaleBytes, color: 'warning' },
        {
          fraction: (usedBytes - protectedBytes) / scaleBytes,
          color: 'primary',
        },
      ]}
    />
  );
}
