import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  useObservable,
  useObservableSelector,
} from '../../../../core/state/use-observable.hook';
import { OverlayPill, Touchable } from '../../../../shared/components';
import { SIZE } from '../../../../shared/theme';
import { formatClockTimeWithSeconds } from '../../../../shared/utils/time-format.util';
import { useUnitFormatter } from '../../../preferences/hooks/use-unit-formatter.hook';
import type { TripReview } from '../../hooks/use-trip-review.hook';

/** Plays or pauses, and shows the time and speed at the playhead. */
export function PlayButton({
  review: { playback, sampler, trip },
}: {
  review: TripReview;
}): ReactElement {
  const formatter = useUnitFormatter();
  const isPlaying = useObservable(playback.isPlaying);
  const speed = useObservableSelector(sampler.speedKmh, formatter.formatSpeed);
  const time = useObservableSelector(playback.playheadMs, playheadMs =>
    formatClockTimeWithSeconds(playheadMs, trip.utcOffsetMin),
  );
  const readout = `${time} · ${speed}`;
  return (
    <Touchable
      aria-label={`${isPlaying ? 'Pause' : 'Play'}, ${readout}`}
      onPress={isPlaying ? playback.pause : playback.play}
      style={styles.target}
    >
      <OverlayPill
        accessible={false}
        icon={isPlaying ? 'pause' : 'play'}
        label={readout}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: SIZE.touchTarget,
  },
});
