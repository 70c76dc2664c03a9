import type { PropsWithChildren, ReactElement } from 'react';
import { type StyleProp, StyleSheet, type TextStyle, View } from 'react-native';

import { SPACING } from '../../theme';
import { AppText } from '../base/app-text.component';

interface SectionLabelProps {
  title: string;
  style?: StyleProp<TextStyle>;
}

export function SectionLabel({
  title,
  style,
}: SectionLabelProps): ReactElement {
  return (
    <AppText
      role="heading"
      aria-level={2}
      variant="sectionLabel"
      style={[styles.label, style]}
    >
      {title}
    </AppText>
  );
}

export function Section({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View>
      <SectionLabel title={title} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { padding: SPACING.small, paddingTop: 4 },
  content: { gap: SPACING.gap },
});
