import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  BadgeGroup,
  Card,
  ScoreRing,
} from '../../../shared/components';
import { useIsNarrowWindow } from '../../../shared/hooks/use-is-narrow-window.hook';
import { SPACING } from '../../../shared/theme';
import { CURRENT_SCORE_DAY_COUNT } from '../constants/feedback.constant';
import { getScoreHeadlines } from '../utils/score-headline.util';

interface DrivingScoreCardProps extends PropsWithChildren {
  score: number | null;
  onPress?: () => void;
}

/** The 30-day score. `children` are its badges. */
export function DrivingScoreCard({
  score,
  onPress,
  children,
}: DrivingScoreCardProps): ReactElement {
  const isNarrow = useIsNarrowWindow();
  return (
    <Card
      onPress={onPress}
      style={[styles.card, isNarrow && styles.narrowCard]}
    >
      <ScoreRing score={score} size={isNarrow ? 68 : 88} />
      <View style={styles.texts}>
        <AppText variant="caption">
          {`Driving score · ${isNarrow ? '' : 'last '}${CURRENT_SCORE_DAY_COUNT} days`}
        </AppText>
        <AppText
          variant="heading"
          style={[styles.headline, isNarrow && styles.narrowHeadline]}
        >
          {score === null ? 'No score yet' : getScoreHeadlines(score).driver}
        </AppText>
        {score === null ? (
          <AppText variant="caption">It appears after your next trip.</AppText>
        ) : (
          <BadgeGroup>{children}</BadgeGroup>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.card },
  narrowCard: { gap: SPACING.gap, paddingRight: 4 },
  texts: { flex: 1 },
  headline: { marginBottom: 4 },
  narrowHeadline: { fontSize: 20 },
});
