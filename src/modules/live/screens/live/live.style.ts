import { StyleSheet } from 'react-native';

import { SPACING } from '../../../../shared/theme';

export const styles = StyleSheet.create({
  notes: { gap: SPACING.small, paddingHorizontal: SPACING.card, paddingTop: 4 },
});
