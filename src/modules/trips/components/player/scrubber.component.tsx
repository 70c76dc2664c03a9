import { minBy, uniqBy } from 'es-toolkit/array';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '../../../../shared/components';
import { IconMarker } from '../../../../shared/map/map-markers.component';
import { groupOverlappingMarkers } from '../../../../shared/map/marker-group.util';
import { MarkerRow } from '../../../../shared/map/marker-row.component';
import type { Point } from '../../../../shared/map/projection.util';
import { SPACING } from '../../../../shared/theme';
import { useUnitFormatter } from '../../../preferences/hooks/use-unit-formatter.hook';
import type { TripReview } from '../../hooks/use-trip-review.hook';
import { buildSegmentBlocks } from '../../utils/segment-bar.util';
import { buildSpeedChart } from '../../utils/speed-chart.util';
import { Playhead } from './playhead.component';
import { SegmentBar } from './segment-bar.component';
import { SpeedChart } from './speed-chart.component';

/** The touch area extends this far beyond the plot, so that both of its ends are easy to reach. */
const PLOT_INSET = { x: SPACING.card, y: 22 };
const MARKER_SIZE = 20;
const MARKER_HIT_RADIUS = 22;
const DRAG_THRESHOLD_PX = 4;
const SCROLL_THRESHOLD_PX = 10;

interface ScrubberProps {
  review: TripReview;
  chartHeight: number;
}

/** The speed chart above the segment bar. A horizontal drag or a tap anywhere moves the playhead. */
export function Scrubber({ review, chartHeight }: ScrubberProps): ReactElement {
  const { hasTrackError, moments, overview, playback, timeline, trip } = review;
  const formatter = useUnitFormatter();
  const [width, setWidth] = useState(0);
  const blocks = useMemo(() => buildSegmentBlocks(timeline), [timeline]);
  const chart = useMemo(
    () =>
      buildSpeedChart(
        overview?.speeds ?? [],
        timeline,
        { width, height: chartHeight },
        formatter,
      ),
    [chartHeight, formatter, overview, timeline, width],
  );
  const { timeScale } = chart;
  const markers = moments.map(moment => ({
    ...moment,
    x: timeScale(moment.timestampMs),
    y: chart.getLineY(moment.timestampMs),
  }));
  const markerGroups = groupOverlappingMarkers(
    markers,
    (first, second) =>
      Math.hypot(first.x - second.x, first.y - second.y) < MARKER_SIZE / 2,
  );

  function handleTap(touch: Point): void {
    const x = touch.x - PLOT_INSET.x;
    const y = touch.y - PLOT_INSET.y;
    const getDistance = (marker: Point): number =>
      Math.hypot(marker.x - x, marker.y - y);
    const marker = minBy(markers, getDistance);
    playback.seekTo(
      marker && getDistance(marker) <= MARKER_HIT_RADIUS
        ? marker.timestampMs
        : timeScale.invert(x),
    );
  }

  const gesture = Gesture.Exclusive(
    Gesture.Pan()
      .withTestId('scrubber-drag')
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD_PX, DRAG_THRESHOLD_PX])
      .failOffsetY([-SCROLL_THRESHOLD_PX, SCROLL_THRESHOLD_PX])
      .onUpdate(({ x }) => playback.scrubTo(timeScale.invert(x - PLOT_INSET.x)))
      .onEnd(playback.endScrub),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(SCROLL_THRESHOLD_PX)
      .onStart(handleTap),
  );
  const pendingLabel = hasTrackError
    ? 'Speeds not downloaded'
    : 'Loading speeds…';

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.touchArea}>
        <AppText
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={1.3}
          style={styles.axisLabel}
        >
          {overview ? `${chart.axisMax} ${formatter.speedUnit}` : pendingLabel}
        </AppText>
        <View
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.plot}
        >
          <SpeedChart
            chart={chart}
            size={{ width, height: chartHeight }}
            summary={`Speed chart: average ${formatter.formatSpeed(trip.avgSpeedKmh)}, top speed ${formatter.formatSpeed(trip.maxSpeedKmh)}`}
          />
          <SegmentBar blocks={blocks} getX={timeScale} isUnplayed />
          <Playhead review={review} getX={timeScale}>
            <SegmentBar
              blocks={blocks.filter(({ kind }) => kind === 'video')}
              getX={timeScale}
            />
          </Playhead>
          {markerGroups.map(group => (
            <View
              key={group[0].id}
              style={[styles.marker, { left: group[0].x, top: group[0].y }]}
            >
              <MarkerRow>
                {uniqBy(group, marker => marker.icon).map(({ icon, tone }) => (
                  <IconMarker
                    key={icon}
                    icon={icon}
                    tone={tone}
                    size={MARKER_SIZE}
                  />
                ))}
              </MarkerRow>
            </View>
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  touchArea: {
    paddingHorizontal: PLOT_INSET.x,
    paddingTop: PLOT_INSET.y,
    paddingBottom: SPACING.small,
  },
  axisLabel: {
    position: 'absolute',
    top: 4,
    left: PLOT_INSET.x,
    fontSize: 11,
    lineHeight: 16,
  },
  plot: { gap: SPACING.small },
  marker: {
    position: 'absolute',
    transform: [{ translateX: '-50%' }, { translateY: '-50%' }],
    pointerEvents: 'none',
  },
});
