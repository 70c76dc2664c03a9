import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { type ColorToken, createThemedStyles, RADIUS, SIZE } from '../../theme';
import { Icon, type IconName } from '../base/icon.component';
import { Touchable } from '../base/touchable.component';

export interface IconButtonProps {
  icon: IconName;
  /** Accessible name. */
  label: string;
  onPress: () => void;
  /** Draws a dark disc behind the icon, for use over video or a map. */
  isOverlay?: boolean;
  color?: ColorToken;
  iconSize?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  isOverlay = false,
  color = isOverlay ? 'onOverlay' : 'text',
  iconSize = 22,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.target,
        isOverlay && styles.overlay,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
  },
  overlay: { backgroundColor: colors.overlay, borderRadius: RADIUS.pill },
  disabled: { opacity: 0.3 },
}));
