import { StyleSheet } from 'react-native';

import { SPACING } from '../../../../shared/theme';

export const styles = StyleSheet.create({
  dayHeading: { paddingTop: SPACING.card },
  emptyState: { paddingTop: SPACING.small },
});
