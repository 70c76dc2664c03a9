import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, type Tone, useTheme } from '../../theme';
import { Icon, type IconName } from './icon.component';

interface IconDiscProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconDisc({
  icon,
  tone = 'primary',
  size = SIZE.iconDisc,
}: IconDiscProps): ReactElement {
  const backgroundColor = useTheme().tints[tone].background;
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
