import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles, SPACING } from '../../theme';
import { AppText } from '../base/app-text.component';

export interface Stat {
  label: string;
  value: string;
  unit?: string;
}

/** Three figures share a 320 pt screen, so they scale less than other text. */
const MAX_FIGURE_FONT_SCALE = 1.2;
/** The most characters of a value and its unit that fit a column at full size. */
const MAX_FULL_SIZE_LENGTH = 7;

/** Figures side by side. It brings its own padding, so its card is a `ListCard`. */
export function StatRow({ stats }: { stats: readonly Stat[] }): ReactElement {
  const styles = useStyles();
  const fontScale = Math.min(
    useWindowDimensions().fontScale,
    MAX_FIGURE_FONT_SCALE,
  );
  const isCompact = stats.some(
    ({ value, unit = '' }) =>
      (value.length + unit.length) * fontScale > MAX_FULL_SIZE_LENGTH,
  );
  return (
    <View style={styles.row}>
      {stats.map(({ label, value, unit }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={
            unit ? `${label}: ${value} ${unit}` : `${label}: ${value}`
          }
          style={[styles.stat, index > 0 && styles.separated]}
        >
          <AppText
            variant="heading"
            style={isCompact && styles.compactFigure}
            align="center"
            maxFontSizeMultiplier={MAX_FIGURE_FONT_SCALE}
          >
            {value}
            {unit ? (
              <AppText
                variant="label"
                maxFontSizeMultiplier={MAX_FIGURE_FONT_SCALE}
                style={styles.unit}
              >{` ${unit}`}</AppText>
            ) : null}
          </AppText>
          <AppText variant="caption" align="center">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', paddingVertical: SPACING.gap },
  stat: { flex: 1, paddingHorizontal: 4 },
  compactFigure: { fontSize: 18 },
  separated: { borderLeftColor: colors.border, borderLeftWidth: 1 },
  // A nested lineHeight would apply to the whole line and clip the figure.
  unit: { letterSpacing: 0, lineHeight: undefined },
}));
