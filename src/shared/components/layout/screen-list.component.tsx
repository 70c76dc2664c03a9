import type { ReactElement } from 'react';
import { FlatList, type FlatListProps, StyleSheet } from 'react-native';

import { useBottomInset } from '../../hooks/use-bottom-inset.hook';
import { SPACING } from '../../theme';

/** The virtualised body of a `Screen` whose `isScrollable` is false. */
export function ScreenList<Item>(props: FlatListProps<Item>): ReactElement {
  const paddingBottom = SPACING.gutter + useBottomInset();
  return (
    <FlatList
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.card,
  },
});
