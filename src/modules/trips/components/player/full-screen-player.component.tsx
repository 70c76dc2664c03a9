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
import { TimelineFooter } from './timeline-footer.component';

const CHART_HEIGHT = 28;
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
  const [areControlsVisible, setAreControlsVisible] = useState(true);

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
        aria-label={areControlsVisible ? 'Hide controls' : 'Show controls'}
        onPress={() => setAreControlsVisible(!areControlsVisible)}
        style={styles.videoTarget}
      />
      <IconButton
        icon="contract"
        iconSize={18}
        label="Exit full screen"
        isOverlay
        onPress={onExit}
        style={[styles.exitButton, { top, right }]}
      />
      {areControlsVisible && (
        <View
          style={[
            styles.panel,
            { paddingRight: right, paddingBottom: bottom, paddingLeft: left },
          ]}
        >
          <View style={styles.buttons}>
            <TextButton
              label={`−${SEEK_STEP_S} s`}
              aria-label={`Back ${SEEK_STEP_S} seconds`}
              onPress={() => seekBy(-SEEK_STEP_MS)}
            />
            <PlayButton review={review} />
            <TextButton
              label={`+${SEEK_STEP_S} s`}
              aria-label={`Forward ${SEEK_STEP_S} seconds`}
              onPress={() => seekBy(SEEK_STEP_MS)}
            />
          </View>
          <Scrubber review={review} chartHeight={CHART_HEIGHT} />
          <TimelineFooter review={review} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { backgroundColor: colors.videoBackground },
  videoTarget: { flex: 1 },
  exitButton: { position: 'absolute', margin: SPACING.gap },
  panel: { backgroundColor: colors.overlayPanel },
  buttons: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.gap,
    paddingTop: 4,
  },
}));
