import type { PropsWithChildren, ReactElement } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import { useObservable } from '../../../../core/state/use-observable.hook';
import { createThemedStyles, RADIUS } from '../../../../shared/theme';
import { formatClockTimeWithSeconds } from '../../../../shared/utils/time-format.util';
import { SEEK_STEP_MS } from '../../constants/trip.constant';
import type { TripReview } from '../../hooks/use-trip-review.hook';
import { SEGMENT_BAR_HEIGHT } from './segment-bar.component';

const THUMB_SIZE = 16;
const SLIDER_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface PlayheadProps extends PropsWithChildren {
  review: TripReview;
  getX: (timestampMs: number) => number;
}

/** The only part of the scrubber that renders as the playhead moves. It reveals `children` up to it. */
export function Playhead({
  review: { playback, timeline, trip },
  getX,
  children,
}: PlayheadProps): ReactElement {
  const styles = useStyles();
  const playheadMs = useObservable(playback.playheadMs);
  const x = getX(playheadMs);

  function handleAccessibilityAction({
    nativeEvent,
  }: AccessibilityActionEvent): void {
    playback.seekTo(
      playheadMs +
        (nativeEvent.actionName === 'increment' ? SEEK_STEP_MS : -SEEK_STEP_MS),
    );
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label="Trip timeline"
      aria-valuemin={0}
      aria-valuemax={Math.floor((timeline.endMs - timeline.startMs) / 1000)}
      aria-valuenow={Math.floor((playheadMs - timeline.startMs) / 1000)}
      aria-valuetext={formatClockTimeWithSeconds(playheadMs, trip.utcOffsetMin)}
      accessibilityActions={SLIDER_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      style={StyleSheet.absoluteFill}
    >
      <View style={[styles.played, { width: x }]}>{children}</View>
      <View style={[styles.line, { left: x }]} />
      <View style={[styles.thumb, { left: x }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  played: { position: 'absolute', bottom: 0, overflow: 'hidden' },
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    marginLeft: -1,
    backgroundColor: colors.text,
  },
  thumb: {
    position: 'absolute',
    bottom: (SEGMENT_BAR_HEIGHT - THUMB_SIZE) / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    backgroundColor: colors.text,
    borderRadius: RADIUS.pill,
  },
}));
