import type { PropsWithChildren, ReactElement, ReactNode, Ref } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '../../hooks/use-bottom-inset.hook';
import { createThemedStyles, SIZE, SPACING } from '../../theme';
import {
  ScreenHeader,
  type ScreenHeaderProps,
} from './screen-header.component';

export type ScreenScrollRef = KeyboardAwareScrollViewRef;

interface ScreenProps extends ScreenHeaderProps, PropsWithChildren {
  /** False gives `children` the whole body without padding, for a `ScreenList`. */
  isScrollable?: boolean;
  /** Scrolls with the content, above it and without the gutter. */
  fullWidthContent?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: Ref<ScreenScrollRef>;
}

/** Space kept under the caret for the rest of the field and its error message. */
const FIELD_CLEARANCE = 56;
const FOOTER_HEIGHT = SIZE.control + 2 * SPACING.gap;

export function Screen({
  isScrollable = true,
  fullWidthContent,
  footer,
  contentStyle,
  scrollRef,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const bodyInsetStyle = footer ? null : { paddingBottom: bottomInset };
  return (
    <View style={styles.screen}>
      <ScreenHeader {...headerProps} />
      <View style={[styles.body, { paddingLeft: left, paddingRight: right }]}>
        {isScrollable ? (
          <KeyboardAwareScrollView
            ref={scrollRef}
            tabIndex={0}
            bottomOffset={FIELD_CLEARANCE + (footer ? FOOTER_HEIGHT : 0)}
            keyboardShouldPersistTaps="handled"
            style={styles.body}
            contentContainerStyle={[styles.scrollContainer, bodyInsetStyle]}
          >
            {fullWidthContent}
            <View style={[styles.content, contentStyle]}>{children}</View>
          </KeyboardAwareScrollView>
        ) : (
          children
        )}
        {footer ? (
          <KeyboardStickyView offset={{ opened: bottomInset }}>
            <View
              style={[
                styles.footer,
                { paddingBottom: bottomInset + SPACING.gap },
              ]}
            >
              {footer}
            </View>
          </KeyboardStickyView>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  scrollContainer: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.gap,
    padding: SPACING.gutter,
    paddingTop: SPACING.card,
  },
  footer: {
    gap: SPACING.small,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.gap,
    backgroundColor: colors.background,
  },
}));
