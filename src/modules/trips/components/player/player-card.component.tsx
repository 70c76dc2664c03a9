import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, IconButton } from '../../../../shared/components';
import { createThemedStyles, SPACING } from '../../../../shared/theme';
import type { TripReview } from '../../hooks/use-trip-review.hook';
import { buildSegmentBlocks } from '../../utils/segment-bar.util';
import { PlayButton } from './play-button.component';
import { Scrubber } from './scrubber.component';
import { SegmentLegend } from './segment-bar.component';
import { SegmentVideo } from './segment-video.component';
import { TimelineFooter } from './timeline-footer.component';

const CHART_HEIGHT = 56;

interface PlayerCardProps {
  review: TripReview;
  /** The full-screen player has the only video view while it is open. */
  isFullScreen: boolean;
  onEnterFullScreen: () => void;
}

export function PlayerCard({
  review,
  isFullScreen,
  onEnterFullScreen,
}: PlayerCardProps): ReactElement {
  const styles = useStyles();
  const hasSegments = review.timeline.segments.length > 0;
  return (
    <Card isPadded={false}>
      {hasSegments ? (
        <View style={styles.video}>
          {!isFullScreen && <SegmentVideo playback={review.playback} />}
          <View style={styles.videoControls}>
            <PlayButton review={review} />
            <IconButton
              icon="expand"
              iconSize={18}
              label="Full screen"
              isOverlay
              onPress={onEnterFullScreen}
            />
          </View>
        </View>
      ) : (
        <View style={styles.routeControls}>
          <PlayButton review={review} />
        </View>
      )}
      <Scrubber review={review} chartHeight={CHART_HEIGHT} />
      <TimelineFooter review={review} />
      {hasSegments && (
        <SegmentLegend blocks={buildSegmentBlocks(review.timeline)} />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  video: {
    justifyContent: 'flex-end',
    aspectRatio: 16 / 9,
    backgroundColor: colors.videoBackground,
  },
  videoControls: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.small,
    padding: SPACING.small,
  },
  routeControls: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.card,
    paddingTop: SPACING.small,
  },
}));
