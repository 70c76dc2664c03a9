import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Incident } from '../../../core/database/schema';
import { Card, Icon, ListRow, TextButton } from '../../../shared/components';
import { SPACING, useTheme } from '../../../shared/theme';
import { formatClockTimeWithSeconds } from '../../../shared/utils/time-format.util';
import { useUnitFormatter } from '../../preferences/hooks/use-unit-formatter.hook';
import type { TripExporter } from '../hooks/use-trip-export.hook';
import { toIncidentMoment } from '../utils/moment.util';
import { EvidenceButton } from './evidence-button.component';
import { WatchButton } from './watch-button.component';

interface IncidentCardProps {
  incident: Incident;
  utcOffsetMin: number;
  /** Gives the card the screen's one filled button. */
  isPrimary: boolean;
  exporter: TripExporter;
  onWatch: (timestampMs: number) => void;
  onToggleProtection: () => void;
}

export function IncidentCard({
  incident,
  utcOffsetMin,
  isPrimary,
  exporter,
  onWatch,
  onToggleProtection,
}: IncidentCardProps): ReactElement {
  const { tints } = useTheme();
  const moment = toIncidentMoment(incident, useUnitFormatter());
  return (
    <Card isPadded={false} style={{ borderColor: tints[moment.tone].border }}>
      <ListRow
        icon={moment.icon}
        tone={moment.tone}
        title={moment.title}
        titleAccessory={
          incident.protected && (
            <Icon
              name="lock-closed"
              size={14}
              color="warning"
              label="Video protected"
            />
          )
        }
        subtitle={`${formatClockTimeWithSeconds(moment.timestampMs, utcOffsetMin)} · ${moment.description}`}
        action={
          <WatchButton
            moment={moment}
            utcOffsetMin={utcOffsetMin}
            onWatch={onWatch}
          />
        }
      />
      <View style={styles.actions}>
        <EvidenceButton
          exporter={exporter}
          moment={moment}
          variant={isPrimary ? 'primary' : 'secondary'}
          isCompact
          style={styles.evidenceButton}
        />
        <TextButton
          label={incident.protected ? 'Unprotect' : 'Protect'}
          onPress={onToggleProtection}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.gap,
    paddingHorizontal: SPACING.card,
    paddingBottom: SPACING.gap,
  },
  evidenceButton: { flexGrow: 1, paddingHorizontal: SPACING.small },
});
