import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {
  type ColorToken,
  createThemedStyles,
  RADIUS,
  SIZE,
  SPACING,
  useTheme,
} from '../../theme';
import { AppText } from '../base/app-text.component';
import { Icon, type IconName } from '../base/icon.component';
import { Touchable } from '../base/touchable.component';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  secondary: 'primary',
  danger: 'danger',
  dangerFilled: 'onDanger',
} satisfies Record<string, ColorToken>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconName;
  trailingIcon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isDisabled ? 'textMuted' : CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} color={color} />}
      <AppText
        variant="title"
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} color={color} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => {
  const outlined = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
  };
  return {
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.small,
      minHeight: SIZE.control,
      paddingHorizontal: SPACING.gutter,
      paddingVertical: SPACING.small,
      borderRadius: RADIUS.card,
    },
    primary: {
      backgroundColor: colors.primary,
      boxShadow: `0 6px 14px ${colors.primaryShadow}`,
    },
    secondary: outlined,
    danger: outlined,
    dangerFilled: { backgroundColor: colors.danger },
    compact: { minHeight: 46, boxShadow: 'none' },
    disabled: { backgroundColor: colors.border, boxShadow: 'none' },
    label: { flexShrink: 1, fontSize: 16 },
  };
});
