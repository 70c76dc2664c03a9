import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Badge,
  BadgeGroup,
  Card,
  Meter,
} from '../../../shared/components';
import { useUnitFormatter } from '../../preferences/hooks/use-unit-formatter.hook';
import { BYTES_PER_MB } from '../constants/storage.constant';
import type { StorageState } from '../utils/storage-usage.util';
import { UsageMeter } from './usage-meter.component';

export function UsageCard({ state }: { state: StorageState }): ReactElement {
  const { formatBytes } = useUnitFormatter();
  const { usedBytes, protectedBytes, storageLimitMb, diskSpace } = state;
  const limitBytes = storageLimitMb * BYTES_PER_MB;
  const isEvictionDue =
    state.autoDelete && usedBytes > Math.max(limitBytes, protectedBytes);
  const usedSize = formatBytes(usedBytes);
  const limitText = `of your ${formatBytes(limitBytes)} limit`;

  return (
    <Card>
      <View style={styles.group}>
        <View
          accessible
          role="group"
          aria-label={`${usedSize} ${limitText}`}
          style={styles.headline}
        >
          <AppText variant="heading">{usedSize}</AppText>
          <AppText variant="bodySmall">{limitText}</AppText>
        </View>
        <UsageMeter state={state} />
        <BadgeGroup>
          <Badge
            tone="warning"
            icon="lock-closed"
            label={`${formatBytes(protectedBytes)} protected`}
          />
          <Badge
            label={`${formatBytes(usedBytes - protectedBytes)} other video`}
          />
        </BadgeGroup>
        {isEvictionDue && (
          <AppText variant="label" color="warning">
            Your oldest unprotected video will be deleted when you next record.
          </AppText>
        )}
      </View>
      {diskSpace && (
        <View style={styles.diskGroup}>
          <AppText variant="caption">
            {`This phone · ${formatBytes(diskSpace.freeBytes)} free of ${formatBytes(diskSpace.totalBytes)}`}
          </AppText>
          <Meter
            label={`${formatBytes(diskSpace.totalBytes - diskSpace.freeBytes)} used on this phone`}
            segments={[
              {
                fraction: 1 - diskSpace.freeBytes / diskSpace.totalBytes,
                color: 'neutral',
              },
            ]}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 10 },
  diskGroup: { gap: 6 },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
});
