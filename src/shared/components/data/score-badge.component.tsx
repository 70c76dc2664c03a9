import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getScoreTone, RADIUS, useTheme } from '../../theme';
import { AppText } from '../base/app-text.component';
import { Badge } from './badge.component';

/** A trip's score in a list row. A null `score` means that the trip was too short to score. */
export function ScoreBadge({ score }: { score: number | null }): ReactElement {
  const tint = useTheme().tints[getScoreTone(score)];
  if (score === null) {
    return <Badge label="Too short" tone="neutral" />;
  }
  return (
    <View
      accessible
      role="img"
      aria-label={`Score ${score}`}
      style={[styles.disc, { backgroundColor: tint.background }]}
    >
      <AppText
        variant="title"
        maxFontSizeMultiplier={1.3}
        style={{ color: tint.text }}
      >
        {score}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 44,
    height: 44,
    borderRadius: RADIUS.pill,
  },
});
