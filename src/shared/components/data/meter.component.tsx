import { clamp } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import {
  type ColorToken,
  createThemedStyles,
  RADIUS,
  useTheme,
} from '../../theme';

interface MeterProps {
  /** Text summary for screen readers. */
  label: string;
  /** Stacked from the left. Each `fraction` is a share of the whole bar, from 0 to 1. */
  segments: readonly { fraction: number; color: ColorToken }[];
  style?: StyleProp<ViewStyle>;
}

export function Meter({ label, segments, style }: MeterProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.track, style]}
    >
      {segments.map(({ fraction, color }) => (
        <View
          key={color}
          style={{
            width: `${clamp(fraction, 0, 1) * 100}%`,
            backgroundColor: colors[color],
          }}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    height: 8,
    overflow: 'hidden',
    backgroundColor: colors.border,
    borderRadius: RADIUS.pill,
  },
}));
