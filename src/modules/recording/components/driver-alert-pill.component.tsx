import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useObservable } from '../../../core/state/use-observable.hook';
import { AppText, Icon, type IconName } from '../../../shared/components';
import {
  createThemedStyles,
  RADIUS,
  SPACING,
  type Tone,
} from '../../../shared/theme';
import { EVENT_PRESENTATION } from '../../feedback/constants/event.constant';
import type {
  ActiveTrip,
  DriverAlert,
} from '../interfaces/recording.interface';

const INCIDENT_LABELS = {
  impact: { withVideo: 'Impact: clip saved', withoutVideo: 'Impact marked' },
  manual: { withVideo: 'Clip saved', withoutVideo: 'Moment marked' },
};

function getPresentation(alert: DriverAlert): {
  label: string;
  icon: IconName;
  tone: Tone;
} {
  if (alert.kind === 'event') {
    return EVENT_PRESENTATION[alert.type];
  }
  const { withVideo, withoutVideo } = INCIDENT_LABELS[alert.source];
  return {
    label: alert.hasVideo ? withVideo : withoutVideo,
    icon: 'lock-closed',
    tone: 'warning',
  };
}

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

  const { label, icon, tone } = getPresentation(alert);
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
