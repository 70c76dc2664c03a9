import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';

import { type ColorToken, useTheme } from '../../theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
  /** Accessible name. Without it the icon is decorative and hidden from screen readers. */
  label?: string;
}

export function Icon({
  name,
  size = 20,
  color = 'text',
  label,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Ionicons
      name={name}
      size={size}
      color={colors[color]}
      role="img"
      aria-label={label}
      aria-hidden={label === undefined}
    />
  );
}
