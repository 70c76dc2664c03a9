import { StyleSheet } from 'react-native';

import { SPACING } from '../../../../shared/theme';

export const styles = StyleSheet.create({
  content: { padding: SPACING.gutter, paddingTop: SPACING.card },
  header: { gap: SPACING.gap },
});
