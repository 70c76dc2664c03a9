import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Trip } from '../../../core/database/schema';
import { AppText, Card, ScoreRing } from '../../../shared/components';
import { SPACING } from '../../../shared/theme';
import { formatDuration } from '../../../shared/utils/time-format.util';
import { useUnitFormatter } from '../../preferences/hooks/use-unit-formatter.hook';
import { useStreakEffect } from '../hooks/use-streak-effect.hook';
import { getScoreHeadlines } from '../utils/score-headline.util';
import { describeShortTripRule } from '../utils/scoring-limits.util';
import { StreakEffectBadge } from './streak-badge.component';

interface TripScoreCardProps {
  trip: Trip;
  /** A trip with a collision gets a neutral headline and no streak badge, whatever its score. */
  hasImpact?: boolean;
}

function getHeadline(score: number | null, hasImpact: boolean): string {
  if (score === null) {
    return 'Too short to score';
  }
  return hasImpact ? 'Trip score' : getScoreHeadlines(score).trip;
}

export function TripScoreCard({
  trip,
  hasImpact = false,
}: TripScoreCardProps): ReactElement {
  const formatter = useUnitFormatter();
  const streakEffect = useStreakEffect(trip);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <ScoreRing score={trip.score} size={56} />
        <View style={styles.details}>
          <View style={styles.texts}>
            <AppText variant="title">
              {getHeadline(trip.score, hasImpact)}
            </AppText>
            <AppText variant="caption">
              {formatter.formatDistance(trip.distanceM)} ·{' '}
              {formatDuration(trip.durationS)}
            </AppText>
          </View>
          {streakEffect && !hasImpact && (
            <StreakEffectBadge effect={streakEffect} />
          )}
        </View>
      </View>
      {trip.score === null && (
        <AppText variant="caption">{describeShortTripRule(formatter)}</AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.gap },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  texts: { flexShrink: 1, gap: 1 },
});
