import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { Pressable, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, TextButton } from '../../../../shared/components';
import { createThemedStyles, SPACING } from '../../../../shared/theme';
import { SEEK_STEP_MS } from '../../constants/trip.constant';
import type { TripReview } from '../../hooks/use-trip-review.hook';
import { PlayButton } from './play-button.component';
import { Scrubber } from './scrubber.component';
import { SegmentVideo } from './segment-video.component';

const CHART_HEIGHT = 24;
const SEEK_STEP_S = SEEK_STEP_MS / 1000;

interface FullScreenPlayerProps {
  review: TripReview;
  onExit: () => void;
}

/** Covers the screen and lets the phone rotate. Going back exits it instead of leaving the trip. */
export function FullScreenPlayer({
  review,
  onExit,
}: FullScreenPlayerProps): ReactElement {
  const { playback } = review;
  const styles = useStyles();
  const navigation = useNavigation();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const [isTimelineVisible, setIsTimelineVisible] = useState(true);

  usePreventRemove(true, onExit);
  useEffect(() => {
    navigation.setOptions({ orientation: 'all' });
    return () => navigation.setOptions({ orientation: 'portrait_up' });
  }, [navigation]);

  function seekBy(offsetMs: number): void {
    playback.seekTo(playback.playheadMs.getValue() + offsetMs);
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.screen]}>
      <StatusBar hidden />
      <SegmentVideo playback={playback} />
      <Pressable
        role="button"
        aria-label={isTimelineVisible ? 'Hide timeline' : 'Show timeline'}
        onPress={() => setIsTimelineVisible(!isTimelineVisible)}
        style={StyleSheet.absoluteFill}
      />
      {/* These lie over the sky, so that in landscape the road stays in view. */}
      <View
        style={[
          styles.topControls,
          { marginTop: top, marginRight: right, marginLeft: left },
        ]}
      >
        <PlayButton review={review} />
        <IconButton
          icon="contract"
          iconSize={18}
          label="Exit full screen"
          isOverlay
          onPress={onExit}
        />
      </View>
      {isTimelineVisible && (
        <View
          style={[
            styles.panel,
            {
              paddingRight: right + SPACING.small,
              paddingBottom: bottom + SPACING.small,
              paddingLeft: left + SPACING.small,
            },
          ]}
        >
          <TextButton
            label={`−${SEEK_STEP_S} s`}
            aria-label={`Back ${SEEK_STEP_S} seconds`}
            onPress={() => seekBy(-SEEK_STEP_MS)}
          />
          <View style={styles.scrubber}>
            <Scrubber review={review} chartHeight={CHART_HEIGHT} />
          </View>
          <TextButton
            label={`+${SEEK_STEP_S} s`}
            aria-label={`Forward ${SEEK_STEP_S} seconds`}
            onPress={() => seekBy(SEEK_STEP_MS)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: {
    justifyContent: 'space-between',
    backgroundColor: colors.videoBackground,
  },
  topControls: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.small,
    padding: SPACING.gap,
    pointerEvents: 'box-none',
  },
  panel: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    backgroundColor: colors.overlayPanel,
  },
  scrubber: { flex: 1 },
}));
