import { StyleSheet } from 'react-native';

import { SPACING } from '../../../../shared/theme';

export const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  summaryTexts: { flex: 1, gap: 2 },
});
