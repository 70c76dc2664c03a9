import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, RADIUS, SIZE } from '../../theme';
import { AppText } from '../base/app-text.component';
import { Touchable } from '../base/touchable.component';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

const SEGMENT_INSET = 3;

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="label"
                color={isSelected ? 'text' : 'textSecondary'}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  track: {
    flexDirection: 'row',
    backgroundColor: isDark ? colors.surface : colors.border,
    borderRadius: RADIUS.card,
  },
  target: { flex: 1, padding: SEGMENT_INSET },
  segment: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SIZE.touchTarget - 2 * SEGMENT_INSET,
    borderRadius: RADIUS.card - SEGMENT_INSET,
  },
  selected: { backgroundColor: isDark ? colors.toggleTrack : colors.surface },
  label: { fontSize: 14 },
}));
