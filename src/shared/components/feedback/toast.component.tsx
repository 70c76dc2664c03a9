import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';

import {
  createThemedStyles,
  DARK_THEME,
  RADIUS,
  SIZE,
  SPACING,
  ThemeOverrideContext,
} from '../../theme';
import { AppText } from '../base/app-text.component';
import { Icon } from '../base/icon.component';

const TOAST_KINDS = {
  success: { icon: 'checkmark-circle', color: 'success', durationMs: 2_500 },
  info: { icon: 'information-circle', color: 'primary', durationMs: 4_000 },
  error: { icon: 'alert-circle', color: 'danger', durationMs: 6_000 },
} as const;

/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 84;

type ToastKind = keyof typeof TOAST_KINDS;

export function showToast(message: string, kind: ToastKind = 'success'): void {
  Toast.show({
    type: kind,
    text1: message,
    visibilityTime: TOAST_KINDS[kind].durationMs,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastCard({
  kind,
  text1,
  isVisible,
}: ToastConfigParams<unknown> & { kind: ToastKind }): ReactElement {
  const styles = useStyles();
  const { icon, color } = TOAST_KINDS[kind];
  return (
    <View role="status" aria-hidden={!isVisible} style={styles.card}>
      <Icon name={icon} size={22} color={color} />
      <AppText variant="label" color="text" style={styles.message}>
        {text1}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: params => <ToastCard {...params} kind="success" />,
  info: params => <ToastCard {...params} kind="info" />,
  error: params => <ToastCard {...params} kind="error" />,
};

/** Shows toasts above the tab bar or the keyboard, dark in both themes. Touches pass through them. */
export function ToastHost(): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: bottom }} style={styles.host}>
      <ThemeOverrideContext value={DARK_THEME}>
        <Toast
          config={TOAST_CONFIG}
          swipeable={false}
          position="bottom"
          avoidKeyboard={false}
          bottomOffset={bottom + BOTTOM_OFFSET}
        />
      </ThemeOverrideContext>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  host: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    width: '92%',
    maxWidth: 440,
    minHeight: SIZE.control,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.gap,
    backgroundColor: colors.border,
    borderColor: colors.toggleTrack,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    boxShadow: `0 6px 16px ${colors.shadow}`,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1, fontSize: 14 },
}));
