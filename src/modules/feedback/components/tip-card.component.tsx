import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, IconDisc } from '../../../shared/components';
import { SPACING } from '../../../shared/theme';
import type { Tip } from '../interfaces/feedback.interface';

/** `children`, such as a map, fill the card's width under the text. */
export function TipCard({
  tip,
  children,
}: PropsWithChildren<{ tip: Tip }>): ReactElement {
  return (
    <Card isPadded={false}>
      <View accessible style={styles.row}>
        <IconDisc icon={tip.icon} tone={tip.tone} />
        <View style={styles.texts}>
          <AppText variant="title">{tip.title}</AppText>
          <AppText variant="caption">{tip.message}</AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    padding: SPACING.card,
  },
  texts: { flex: 1, gap: 2 },
});
