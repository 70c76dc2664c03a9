import { memo, type ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import type { ThumbnailRoute } from '../../core/database/schema';
import { useTheme } from '../theme';
import { projectPosition } from './projection.util';
import { buildRoutePath, fitViewport, toScreenPoint } from './viewport.util';

const PADDING = { top: 9, right: 9, bottom: 9, left: 9 };
const CORNER_RADIUS = 12;
const PIN_RADIUS = 3;

interface RouteThumbnailProps {
  route: ThumbnailRoute;
  size?: number;
}

/** A decorative square that shows the shape of a route. */
export const RouteThumbnail = memo(function RouteThumbnailView({
  route,
  size = 52,
}: RouteThumbnailProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} aria-hidden>
      <Rect
        width={size}
        height={size}
        rx={CORNER_RADIUS}
        fill={colors.mapBackground}
      />
      {route.length > 0 && <RouteShape route={route} size={size} />}
    </Svg>
  );
});

function RouteShape({
  route,
  size,
}: Required<RouteThumbnailProps>): ReactElement {
  const { colors } = useTheme();
  const points = route.map(([lat, lng]) => projectPosition({ lat, lng }));
  const viewport = fitViewport(points, { width: size, height: size }, PADDING);
  const start = toScreenPoint(viewport, points[0]);
  const end = toScreenPoint(viewport, points[points.length - 1]);
  return (
    <>
      <Path
        d={buildRoutePath(viewport, points)}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={start.x} cy={start.y} r={PIN_RADIUS} fill={colors.success} />
      <Circle cx={end.x} cy={end.y} r={PIN_RADIUS} fill={colors.text} />
    </>
  );
}
