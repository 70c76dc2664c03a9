import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, IconDisc } from '../../../shared/components';
import { useHasWidthForIcons } from '../../../shared/hooks/use-has-width-for-icons.hook';
import { SPACING } from '../../../shared/theme';
import { attachUnits } from '../../../shared/utils/line-break.util';
import type { Tip } from '../interfaces/feedback.interface';

/** `children`, such as a map, fill the card's width under the text. */
export function TipCard({
  tip,
  children,
}: PropsWithChildren<{ tip: Tip }>): ReactElement {
  const hasWidthForIcons = useHasWidthForIcons();
  return (
    <Card isPadded={false}>
      <View accessible style={styles.row}>
        {hasWidthForIcons && <IconDisc icon={tip.icon} tone={tip.tone} />}
        <View style={styles.texts}>
          <AppText variant="title">{tip.title}</AppText>
          <AppText variant="caption">{attachUnits(tip.message)}</AppText>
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
