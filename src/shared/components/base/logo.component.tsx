import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../theme';

export function Logo({ size = 84 }: { size?: number }): ReactElement {
  const { brand, brandAccent, onBrand } = useTheme().colors;
  return (
    <View accessible role="img" aria-label="Clearmile">
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={24} fill={brand} />
        <Path
          d="M44 42h8l14.5 27.6A28.5 28.5 0 0 1 29.5 69.6z"
          fill={onBrand}
        />
        <Circle
          cx={48}
          cy={48}
          r={29}
          fill="none"
          stroke={onBrand}
          strokeWidth={6}
        />
        <Path d="M48 47v5m0 5v7m0 5v7" stroke={brand} strokeWidth={2.6} />
        <Circle cx={77} cy={19} r={6} fill={brandAccent} />
      </Svg>
    </View>
  );
}
