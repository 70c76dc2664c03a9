import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Path } from 'react-native-svg';

import type { Size } from '../../../../shared/map/viewport.util';
import { useTheme } from '../../../../shared/theme';
import type { SpeedChartLayout } from '../../utils/speed-chart.util';

const STROKE_WIDTH = 2;

interface SpeedChartProps {
  chart: SpeedChartLayout;
  size: Size;
  /** The text summary for screen readers. */
  summary: string;
}

export function SpeedChart({
  chart,
  size: { width, height },
  summary,
}: SpeedChartProps): ReactElement {
  const { colors, tints } = useTheme();
  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <Svg width={width} height={height + 2 * STROKE_WIDTH}>
        <G transform={`translate(0 ${STROKE_WIDTH})`}>
          <Line x2={width} stroke={colors.border} strokeDasharray="3 4" />
          <Path d={chart.areaPath} fill={tints.primary.background} />
          <Path
            d={chart.linePath}
            fill="none"
            stroke={colors.primary}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </G>
      </Svg>
    </View>
  );
}

// The drawing extends by a stroke width, so that the line is not clipped at the top or at zero.
const styles = StyleSheet.create({ chart: { marginVertical: -STROKE_WIDTH } });
