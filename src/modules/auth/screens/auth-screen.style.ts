import { StyleSheet } from 'react-native';

import { SPACING } from '../../../shared/theme';

export const styles = StyleSheet.create({
  centeredContent: { justifyContent: 'center' },
  trailingLink: { alignSelf: 'flex-end', marginTop: -SPACING.gap },
});
