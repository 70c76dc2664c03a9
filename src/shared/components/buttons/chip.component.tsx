import type { PropsWithChildren, ReactElement } from 'react';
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

interface ChipGroupProps extends PropsWithChildren {
  /** Accessible name. */
  label: string;
  role?: 'group' | 'radiogroup';
}

export function ChipGroup({
  label,
  role = 'group',
  children,
}: ChipGroupProps): ReactElement {
  return (
    <View role={role} aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.small },
});
