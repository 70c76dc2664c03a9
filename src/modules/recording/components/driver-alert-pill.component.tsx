import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useObservable } from '../../../core/state/use-observable.hook';
import { AppText, Icon } from '../../../shared/components';
import { createThemedStyles, RADIUS, SPACING } from '../../../shared/theme';
import { EVENT_PRESENTATION } from '../../feedback/constants/event.constant';
import type { ActiveTrip } from '../interfaces/recording.interface';

const INCIDENT_PRESENTATION = {
  impact: { label: 'Impact: clip saved', icon: 'lock-closed', tone: 'warning' },
  manual: { label: 'Clip saved', icon: 'lock-closed', tone: 'warning' },
} as const;

export function DriverAlertPill({
  trip,
}: {
  trip: ActiveTrip;
}): ReactElement | null {
  const styles = useStyles();
  const alert = useObservable(trip.alert);
  if (alert === null) {
    return null;
  }

  const { label, icon, tone } =
    alert.kind === 'event'
      ? EVENT_PRESENTATION[alert.type]
      : INCIDENT_PRESENTATION[alert.source];
  return (
    <View accessible role="alert" aria-live="assertive" style={styles.pill}>
      <Icon name={icon} size={22} color={tone} />
      <AppText variant="header" color="onOverlay" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.small,
    backgroundColor: colors.overlay,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1, fontWeight: '700' },
}));
