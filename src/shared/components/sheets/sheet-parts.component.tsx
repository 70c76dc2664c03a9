import {
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetHandle,
  type BottomSheetHandleProps,
} from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
} from 'react-native-reanimated';

import { useSheetStyles } from './sheet.style';

/** By default the library exposes each part as one accessibility element, which hides its children. */
export const NO_ACCESSIBILITY_ELEMENT = {
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
};

export function SheetContainer({ children }: PropsWithChildren): ReactElement {
  const styles = useSheetStyles();
  return (
    <View
      accessibilityViewIsModal
      style={[StyleSheet.absoluteFill, styles.container]}
    >
      {children}
    </View>
  );
}

export function SheetBackground({
  style,
}: BottomSheetBackgroundProps): ReactElement {
  return <View style={style} />;
}

export function SheetHandle(props: BottomSheetHandleProps): ReactElement {
  return <BottomSheetHandle {...props} {...NO_ACCESSIBILITY_ELEMENT} />;
}

/** Unlike the library's backdrop, it leaves the decision to close to `onPress`. */
export function SheetBackdrop({
  animatedIndex,
  onPress,
}: BottomSheetBackdropProps & { onPress: () => void }): ReactElement {
  const styles = useSheetStyles();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.value, [-1, 0], [0, 1], 'clamp'),
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onPress}
        style={styles.backdrop}
      />
    </Animated.View>
  );
}
