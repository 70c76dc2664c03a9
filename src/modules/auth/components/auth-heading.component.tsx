import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/components';
import { SPACING } from '../../../shared/theme';

interface AuthHeadingProps {
  image: ReactNode;
  title: string;
  message: string;
}

export function AuthHeading({
  image,
  title,
  message,
}: AuthHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <View style={styles.image}>{image}</View>
      <AppText role="heading" variant="display" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.small, marginVertical: SPACING.gap },
  image: { alignItems: 'center', marginBottom: SPACING.gap },
});
