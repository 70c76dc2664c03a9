import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useObservableSelector } from '../../../../core/state/use-observable.hook';
import {
  AppText,
  IconButton,
  type IconName,
} from '../../../../shared/components';
import { SPACING } from '../../../../shared/theme';
import { formatClockTime } from '../../../../shared/utils/time-format.util';
import type { TripReview } from '../../hooks/use-trip-review.hook';
import { findAdjacentSegment, findSegmentAt } from '../../utils/timeline.util';

/** The times at both ends of the timeline, and between them the current segment. */
export function TimelineFooter({
  review,
}: {
  review: TripReview;
}): ReactElement {
  const { timeline, trip } = review;
  return (
    <View style={styles.footer}>
      <AppText variant="caption">
        {formatClockTime(timeline.startMs, trip.utcOffsetMin)}
      </AppText>
      {timeline.segments.length > 0 && (
        <View style={styles.stepper}>
          <StepButton
            review={review}
            direction="previous"
            icon="chevron-back"
            label="Previous clip"
          />
          <SegmentLabel review={review} />
          <StepButton
            review={review}
            direction="next"
            icon="chevron-forward"
            label="Next clip"
          />
        </View>
      )}
      <AppText variant="caption">
        {formatClockTime(timeline.endMs, trip.utcOffsetMin)}
      </AppText>
    </View>
  );
}

function SegmentLabel({
  review: { playback, timeline },
}: {
  review: TripReview;
}): ReactElement {
  const segment = useObservableSelector(playback.playheadMs, playheadMs =>
    findSegmentAt(timeline, playheadMs),
  );
  return (
    <AppText variant="caption" align="center" style={styles.segmentLabel}>
      {segment
        ? `Clip ${segment.ordinal} of ${timeline.segments.length}`
        : 'No clip'}
    </AppText>
  );
}

interface StepButtonProps {
  review: TripReview;
  direction: 'previous' | 'next';
  icon: IconName;
  label: string;
}

function StepButton({
  review: { playback, timeline },
  direction,
  ...buttonProps
}: StepButtonProps): ReactElement {
  const target = useObservableSelector(playback.playheadMs, playheadMs =>
    findAdjacentSegment(timeline, playheadMs, direction),
  );
  return (
    <IconButton
      {...buttonProps}
      iconSize={16}
      color="textSecondary"
      isDisabled={target === null}
      onPress={() => target && playback.seekTo(target.startMs)}
    />
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 36,
    marginTop: -4,
    paddingHorizontal: SPACING.card,
  },
  stepper: { flexDirection: 'row', flexShrink: 1, alignItems: 'center' },
  segmentLabel: { flexShrink: 1, minWidth: 64 },
});
