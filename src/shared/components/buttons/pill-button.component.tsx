import type { ReactElement } from 'react';
import { type AccessibilityProps, ActivityIndicator, View } from 'react-native';

import { createThemedStyles, RADIUS, SIZE, useTheme } from '../../theme';
import { AppText } from '../base/app-text.component';
import { Icon, type IconName } from '../base/icon.component';
import { Touchable } from '../base/touchable.component';

interface PillButtonProps extends Pick<
  AccessibilityProps,
  'role' | 'aria-label' | 'aria-checked'
> {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary';
  icon?: IconName;
  trailingIcon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
}

/** A small action inside a row. Its touch target is taller than the visible pill. */
export function PillButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isDisabled = false,
  isLoading = false,
  ...accessibilityProps
}: PillButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const enabledColor = variant === 'primary' ? 'onPrimary' : 'text';
  const color = isDisabled ? 'textMuted' : enabledColor;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      {...accessibilityProps}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[styles.pill, styles[variant], isDisabled && styles.disabled]}
      >
        {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
        {icon && !isLoading && <Icon name={icon} size={16} color={color} />}
        <AppText
          variant="label"
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    justifyContent: 'center',
    minHeight: SIZE.touchTarget,
    minWidth: SIZE.touchTarget,
    maxWidth: '100%',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 13,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  primary: { backgroundColor: colors.primary, borderColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderColor: colors.border },
  disabled: { backgroundColor: colors.background, borderColor: colors.border },
  label: { flexShrink: 1 },
}));
