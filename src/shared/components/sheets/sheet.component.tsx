import {
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
} from 'react';
import { AccessibilityInfo, BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, ThemeOverrideContext, useTheme } from '../../theme';
import { AppText } from '../base/app-text.component';
import { IconButton } from '../buttons/icon-button.component';
import { IsInSheetContext } from './sheet.context';
import { useSheetStyles } from './sheet.style';
import {
  NO_ACCESSIBILITY_ELEMENT,
  SheetBackdrop,
  SheetBackground,
  SheetContainer,
  SheetHandle,
} from './sheet-parts.component';
import { useSheetStack } from './sheet-provider.component';

export interface SheetProps extends PropsWithChildren {
  isOpen: boolean;
  /** Called when the user asks to close the sheet, and never as a result of `isOpen` turning false. */
  onClose: () => void;
  title: string;
  message?: string;
  /** Set to false when `onClose` may leave the sheet open, because a swipe cannot be undone. */
  canSwipeToClose?: boolean;
}

const ANIMATION_CONFIG = { duration: 220 };

/** Presents on mount. On unmount the library slides the last rendered content out. */
function PresentedSheet({
  onClose,
  title,
  message,
  canSwipeToClose = true,
  children,
}: SheetProps): ReactElement {
  const theme = useTheme();
  const styles = useSheetStyles();
  const { isCovered } = useSheetStack();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  // Null during the closing animation, when the content must no longer react.
  const onCloseRef = useRef<(() => void) | null>(null);
  const requestClose = useCallback(() => onCloseRef.current?.(), []);

  useLayoutEffect(() => {
    onCloseRef.current = onClose;
    return () => {
      onCloseRef.current = null;
    };
  }, [onClose]);

  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        requestClose();
        return true;
      },
    );
    return () => {
      subscription.remove();
      modal?.dismiss();
      Keyboard.dismiss();
    };
  }, [requestClose]);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <SheetBackdrop {...props} onPress={requestClose} />
    ),
    [requestClose],
  );

  return (
    <BottomSheetModal
      {...NO_ACCESSIBILITY_ELEMENT}
      ref={modalRef}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      backgroundStyle={styles.background}
      containerComponent={SheetContainer}
      enableBlurKeyboardOnGesture
      enablePanDownToClose={canSwipeToClose}
      handleComponent={SheetHandle}
      handleIndicatorStyle={styles.handleIndicator}
      keyboardBlurBehavior="restore"
      onDismiss={requestClose}
      stackBehavior="push"
      topInset={top + SPACING.gap}
    >
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingRight: right,
          paddingBottom: bottom,
          paddingLeft: left,
        }}
      >
        {/* The content renders in a portal, outside the theme provider of its screen. */}
        <ThemeOverrideContext value={theme}>
          <View
            role="dialog"
            aria-label={title}
            aria-hidden={isCovered}
            onAccessibilityEscape={requestClose}
            onStartShouldSetResponderCapture={() => onCloseRef.current === null}
            style={styles.content}
          >
            <View>
              <View style={styles.titleLine}>
                <AppText
                  role="heading"
                  aria-level={2}
                  variant="heading"
                  style={styles.title}
                >
                  {title}
                </AppText>
                <IconButton
                  icon="close"
                  label="Close"
                  color="textMuted"
                  onPress={requestClose}
                  style={styles.closeButton}
                />
              </View>
              {message ? (
                <AppText variant="bodySmall">{message}</AppText>
              ) : null}
            </View>
            <IsInSheetContext value>{children}</IsInSheetContext>
          </View>
        </ThemeOverrideContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** A modal bottom sheet sized to its content. `children` mount each time it opens. */
export function Sheet(props: SheetProps): ReactElement | null {
  return props.isOpen ? <PresentedSheet {...props} /> : null;
}
