import { scaleLinear } from 'd3-scale';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';

import { AppText } from '../../../shared/components';
import { useTheme } from '../../../shared/theme';
import { formatDate } from '../../../shared/utils/date-format.util';
import type {
  DateRange,
  DaySummary,
} from '../../feedback/interfaces/feedback.interface';
import { listDates } from '../utils/period.util';
import { calculateScoreAxis, listDateTicks } from '../utils/trend-axis.util';

const HEIGHT = 124;
const PLOT_INSET = { top: 8, right: 14, bottom: 28, left: 44 };
const GRID_LEFT = 28;
const LABEL_SIZE = { width: 48, height: 16 };
const MAX_LABEL_FONT_SCALE = 1.15;

interface ScoreTrendChartProps {
  range: DateRange;
  days: readonly DaySummary[];
}

/** Each day's distance-weighted score. */
export function ScoreTrendChart({
  range,
  days,
}: ScoreTrendChartProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const dates = listDates(range);
  const { minScore, gridScores } = calculateScoreAxis(
    days.map(day => day.meanScore),
  );
  const scaleIndex = scaleLinear(
    [0, dates.length - 1],
    [PLOT_INSET.left, width - PLOT_INSET.right],
  );
  const scaleScore = scaleLinear(
    [minScore, 100],
    [HEIGHT - PLOT_INSET.bottom, PLOT_INSET.top],
  );
  const points = days.map(({ date, meanScore }) => ({
    date,
    x: scaleIndex(dates.indexOf(date)),
    y: scaleScore(meanScore),
  }));
  const isDense = dates.length > 7;
  const summary = days
    .map(
      day =>
        `${formatDate(day.date, 'EEEE d MMMM')}: ${Math.round(day.meanScore)}`,
    )
    .join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={`Daily scores. ${summary}`}
      style={styles.chart}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <>
          <Svg width={width} height={HEIGHT}>
            {gridScores.map(score => (
              <Line
                key={score}
                x1={GRID_LEFT}
                x2={width}
                y1={scaleScore(score)}
                y2={scaleScore(score)}
                stroke={colors.border}
                strokeDasharray="4 4"
              />
            ))}
            <Polyline
              points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
              fill="none"
              stroke={colors.primary}
              strokeWidth={2}
              strokeLinejoin="round"
            />
            {points.map(({ date, x, y }) => (
              <Circle
                key={date}
                cx={x}
                cy={y}
                r={isDense ? 3.25 : 5}
                fill={colors.primary}
                stroke={colors.surface}
                strokeWidth={isDense ? 1 : 2}
              />
            ))}
          </Svg>
          {gridScores.map(score => (
            <AppText
              key={score}
              color="textMuted"
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              style={[
                styles.label,
                { top: scaleScore(score) - LABEL_SIZE.height / 2 },
              ]}
            >
              {score}
            </AppText>
          ))}
          {listDateTicks(dates).map(({ date, label }) => (
            <AppText
              key={date}
              color="textMuted"
              align="center"
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              style={[
                styles.label,
                styles.dateLabel,
                {
                  left: scaleIndex(dates.indexOf(date)) - LABEL_SIZE.width / 2,
                },
              ]}
            >
              {label}
            </AppText>
          ))}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
  label: {
    position: 'absolute',
    width: LABEL_SIZE.width,
    fontSize: 11.5,
    lineHeight: LABEL_SIZE.height,
  },
  dateLabel: { bottom: 0 },
});
