import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import {
  AppText,
  Icon,
  type IconName,
  Touchable,
} from '../../../shared/components';
import {
  createThemedStyles,
  RADIUS,
  SIZE,
  useTheme,
} from '../../../shared/theme';

interface ControlButtonProps {
  label: string;
  icon: IconName;
  variant?: 'default' | 'active' | 'main';
  isDisabled?: boolean;
  isLoading?: boolean;
  onPress(): void;
}

const MAIN_DISC_SIZE = 84;
const MAX_LABEL_FONT_SCALE = 1.3;

/** A round button that is large enough to press while driving. */
export function ControlButton({
  label,
  icon,
  variant = 'default',
  isDisabled = false,
  isLoading = false,
  onPress,
}: ControlButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <View style={[styles.disc, styles[variant]]}>
        {isLoading ? (
          <ActivityIndicator aria-hidden color={colors.onOverlay} />
        ) : (
          <Icon
            name={icon}
            size={variant === 'main' ? 38 : 28}
            color="onOverlay"
          />
        )}
      </View>
      <AppText
        variant="label"
        color="onOverlay"
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { alignItems: 'center', gap: 4, minWidth: MAIN_DISC_SIZE },
  disabled: { opacity: 0.4 },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE.drivingTouchTarget,
    height: SIZE.drivingTouchTarget,
    borderRadius: RADIUS.pill,
  },
  default: { backgroundColor: colors.overlayControl },
  active: { backgroundColor: colors.brand },
  main: {
    width: MAIN_DISC_SIZE,
    height: MAIN_DISC_SIZE,
    backgroundColor: colors.recording,
    borderColor: colors.onOverlay,
    borderWidth: 4,
  },
}));
