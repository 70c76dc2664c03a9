import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { getScoreTone, useTheme } from '../../theme';
import { AppText } from '../base/app-text.component';

interface ScoreRingProps {
  score: number | null;
  size?: number;
}

export function ScoreRing({ score, size = 88 }: ScoreRingProps): ReactElement {
  const { colors } = useTheme();
  const center = size / 2;
  const strokeWidth = size / 11;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    strokeWidth,
  };
  return (
    <View
      accessible
      role="img"
      aria-label={score === null ? 'No score' : `Score ${score}`}
      style={{ width: size, height: size }}
    >
      <Svg width={size} height={size}>
        <Circle {...circleProps} stroke={colors.border} />
        {score !== null && (
          <Circle
            {...circleProps}
            stroke={colors[getScoreTone(score)]}
            strokeDasharray={[(circumference * score) / 100, circumference]}
            strokeLinecap="round"
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.center]}>
        <AppText
          variant="heading"
          color={score === null ? 'textMuted' : 'text'}
          allowFontScaling={false}
          style={{ fontSize: size * 0.35 }}
        >
          {score ?? '–'}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
});
