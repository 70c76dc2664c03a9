import { StyleSheet } from 'react-native';

import { SPACING } from '../../../../shared/theme';

export const styles = StyleSheet.create({
  content: { gap: SPACING.card },
  fieldPair: { flexDirection: 'row', gap: SPACING.gap },
  pairedField: { flex: 1 },
});
