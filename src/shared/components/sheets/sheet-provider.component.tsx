import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useId,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { createObservable } from '../../../core/state/observable';
import { useObservableSelector } from '../../../core/state/use-observable.hook';

/** The topmost sheet is last. */
const openSheetIds = createObservable<readonly string[]>([]);

/** Registers the calling sheet as open until it unmounts. Returns whether a later sheet covers it. */
export function useSheetStack(): { isCovered: boolean } {
  const sheetId = useId();
  useEffect(() => {
    openSheetIds.setValue([...openSheetIds.getValue(), sheetId]);
    return () =>
      openSheetIds.setValue(
        openSheetIds.getValue().filter(id => id !== sheetId),
      );
  }, [sheetId]);
  return {
    isCovered: useObservableSelector(openSheetIds, ids =>
      ids.slice(0, -1).includes(sheetId),
    ),
  };
}

/** Hides `children` from screen readers while a sheet is open: Android ignores `accessibilityViewIsModal`. */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const isCovered = useObservableSelector(openSheetIds, ids => ids.length > 0);
  return (
    <BottomSheetModalProvider>
      <View aria-hidden={isCovered} collapsable={false} style={styles.screens}>
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
