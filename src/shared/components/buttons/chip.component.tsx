import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';
import type { IconName } from '../base/icon.component';
import { PillButton } from './pill-button.component';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  trailingIcon?: IconName;
  /** `button` opens a chooser, `checkbox` toggles a filter, and `radio` is one of a group. */
  role?: 'button' | 'checkbox' | 'radio';
}

export function Chip({
  isSelected,
  role = 'button',
  ...pillProps
}: ChipProps): ReactElement {
  return (
    <PillButton
      {...pillProps}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      variant={isSelected ? 'primary' : 'secondary'}
    />
  );
}

/** Just under 100, so that rounding cannot wrap the last column. */
const FULL_ROW_PERCENT = 99.9;

interface ChipGroupProps extends PropsWithChildren {
  /** Accessible name. */
  label: string;
  role?: 'group' | 'radiogroup';
  /** Lays the chips out in a grid. A chip too wide for its column takes more. */
  columnCount?: number;
}

export function ChipGroup({
  label,
  role = 'group',
  columnCount,
  children,
}: ChipGroupProps): ReactElement {
  return (
    <View role={role} aria-label={label} style={styles.group}>
      {Children.map(
        children,
        chip =>
          chip && (
            <View
              style={[
                styles.cell,
                columnCount
                  ? { minWidth: `${FULL_ROW_PERCENT / columnCount}%` }
                  : null,
              ]}
            >
              {chip}
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -SPACING.small / 2,
  },
  cell: { maxWidth: '100%', paddingHorizontal: SPACING.small / 2 },
});
