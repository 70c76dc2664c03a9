import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../shared/components';
import { createThemedStyles, RADIUS } from '../../../shared/theme';
import type { DayStatus } from '../utils/streak-calendar.util';

interface StreakDayMarkerProps {
  status: DayStatus;
  size: number;
  label?: string;
}

/** Each status has its own fill or outline, so colour is not the only signal. */
export function StreakDayMarker({
  status,
  size,
  label,
}: StreakDayMarkerProps): ReactElement {
  const styles = useStyles();
  const labelStyles = useLabelStyles();
  return (
    <View
      style={[styles.marker, styles[status], { width: size, height: size }]}
    >
      {label !== undefined && (
        <AppText
          variant="label"
          maxFontSizeMultiplier={1.3}
          style={labelStyles[status]}
        >
          {label}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  currentStreak: { backgroundColor: colors.warning },
  bestStreak: {
    backgroundColor: tints.warning.background,
    borderColor: colors.warning,
    borderWidth: 2,
  },
  passed: {
    backgroundColor: tints.success.background,
    borderColor: tints.success.border,
    borderWidth: 1,
  },
  failed: {
    borderColor: colors.danger,
    borderStyle: 'dashed',
    borderWidth: 1.5,
  },
  noTrips: {},
}));

const useLabelStyles = createThemedStyles(({ colors, tints }) => ({
  currentStreak: { color: colors.surface },
  bestStreak: { color: tints.warning.text },
  passed: { color: tints.success.text },
  failed: { color: tints.danger.text },
  noTrips: { color: colors.textMuted, fontWeight: '400' },
}));
