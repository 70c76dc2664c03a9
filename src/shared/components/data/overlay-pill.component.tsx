import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { type ColorToken, useTheme } from '../../theme';
import { AppText } from '../base/app-text.component';
import { Icon, type IconName } from '../base/icon.component';

interface OverlayPillProps extends Omit<ViewProps, 'children'> {
  label: string;
  icon?: IconName;
  iconColor?: ColorToken;
  iconSize?: number;
  trailingIcon?: IconName;
  backgroundColor?: 'overlay' | 'recording';
}

/** A status that stays legible over video or a map, in either theme. */
export function OverlayPill({
  label,
  icon,
  iconColor = 'onOverlay',
  iconSize = 16,
  trailingIcon,
  backgroundColor = 'overlay',
  style,
  ...viewProps
}: OverlayPillProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      accessible
      {...viewProps}
      style={[styles.pill, { backgroundColor: colors[backgroundColor] }, style]}
    >
      {icon && <Icon name={icon} size={iconSize} color={iconColor} />}
      <AppText variant="title" color="onOverlay" style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && (
        <Icon name={trailingIcon} size={14} color="onOverlayMuted" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: 32,
    paddingHorizontal: 13,
    paddingVertical: 6,
    borderRadius: 16,
  },
  label: { flexShrink: 1, fontSize: 14 },
});
