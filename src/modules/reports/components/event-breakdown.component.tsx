import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Meter } from '../../../shared/components';
import { SPACING } from '../../../shared/theme';
import { EVENT_PRESENTATION } from '../../feedback/constants/event.constant';
import type { EventTypeSummary } from '../interfaces/report.interface';
import { TitledCard } from './titled-card.component';

export function EventBreakdown({
  summaries,
}: {
  summaries: readonly EventTypeSummary[];
}): ReactElement {
  const maxCount = Math.max(1, ...summaries.map(summary => summary.eventCount));
  return (
    <TitledCard title="Events">
      <View style={styles.rows}>
        {summaries.map(({ type, eventCount }) => {
          const { label, tone } = EVENT_PRESENTATION[type];
          return (
            <View key={type} style={styles.row}>
              <AppText
                aria-hidden
                variant="bodySmall"
                color="text"
                style={styles.label}
              >
                {label}
              </AppText>
              <Meter
                label={`${label}: ${eventCount}`}
                segments={[{ fraction: eventCount / maxCount, color: tone }]}
                style={styles.meter}
              />
              <AppText
                aria-hidden
                variant="title"
                align="right"
                style={styles.count}
              >
                {eventCount}
              </AppText>
            </View>
          );
        })}
      </View>
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  label: { flex: 1, minWidth: 112 },
  meter: { flex: 1 },
  count: { minWidth: 26, fontSize: 14 },
});
