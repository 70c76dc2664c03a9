import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Logo } from '../shared/components';
import { useTheme } from '../shared/theme';

/** Continues the native launch screen while the session and the account's data load. */
export function LaunchScreen(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.container, { backgroundColor: colors.background }]}>
      <Logo size={112} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
