import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, type Tone, useTheme } from '../../theme';
import { AppText } from '../base/app-text.component';
import { Icon, type IconName } from '../base/icon.component';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({
  label,
  tone = 'primary',
  icon,
}: BadgeProps): ReactElement {
  const tint = useTheme().tints[tone];
  return (
    <View style={[styles.badge, { backgroundColor: tint.background }]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <AppText variant="label" style={[styles.label, { color: tint.text }]}>
        {label}
      </AppText>
    </View>
  );
}

/** Lays badges out at their own width, wrapping when they do not fit. */
export function BadgeGroup({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1, fontSize: 12.5, fontWeight: '700' },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
});
