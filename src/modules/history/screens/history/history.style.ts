import { StyleSheet } from 'react-native';

import { SPACING } from '../../../../shared/theme';

export const styles = StyleSheet.create({
  list: { flexGrow: 1, padding: SPACING.gutter, paddingTop: SPACING.card },
  dayHeading: { paddingTop: SPACING.card },
  emptyState: { paddingTop: SPACING.small },
});
