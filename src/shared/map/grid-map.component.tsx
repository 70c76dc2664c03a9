import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { G, Path } from 'react-native-svg';

import type { RouteMapProps } from '../../core/interfaces/map.interface';
import { createObservable } from '../../core/state/observable';
import { useObservable } from '../../core/state/use-observable.hook';
import { createThemedStyles, useTheme } from '../theme';
import type { LatLng } from '../utils/geo.util';
import type { Units } from '../utils/unit-formatter.util';
import { GridMarker, GridVehicle } from './grid-markers.component';
import { MapControls, ScaleBar } from './map-controls.component';
import { buildGridPath, calculateMapScale } from './map-scale.util';
import { projectPosition } from './projection.util';
import { useMapViewport } from './use-map-viewport.hook';
import {
  buildRoutePath,
  createViewport,
  findVisiblePoint,
  fitViewport,
  type Size,
} from './viewport.util';

/** Keeps a fitted route clear of the buttons and the scale bar. */
const FIT_PADDING = { top: 22, right: 64, bottom: 34, left: 40 };
const FOLLOW_METRES_PER_PIXEL = 3;
const GRID_CELLS_PER_SCALE_BAR = 2;
const WORLD_CENTER = { x: 0, y: 0 };
const NO_POSITION = createObservable<LatLng | null>(null);

export interface GridMapProps extends RouteMapProps {
  /** The units of the scale bar. */
  units: Units;
}

/** Draws the route in true proportions on a blank grid. It needs no network. */
export function GridMap({ style, ...canvasProps }: GridMapProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
      style={[useStyles().map, style]}
    >
      {size && <GridCanvas {...canvasProps} size={size} />}
    </View>
  );
}

function GridCanvas({
  route,
  markers,
  vehicle,
  accessibilityLabel,
  units,
  size,
}: GridMapProps & { size: Size }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const followedPosition = useObservable(
    vehicle?.isFollowed ? vehicle.position : NO_POSITION,
  );
  const routePoints = useMemo(() => route.map(projectPosition), [route]);

  const defaultViewport = useMemo(() => {
    if (followedPosition) {
      return createViewport(
        projectPosition(followedPosition),
        FOLLOW_METRES_PER_PIXEL,
        size,
      );
    }
    const points = routePoints.concat(
      markers.map(({ position }) => projectPosition(position)),
    );
    return fitViewport(
      points.length > 0 ? points : [WORLD_CENTER],
      size,
      FIT_PADDING,
    );
  }, [followedPosition, markers, routePoints, size]);

  const { viewport, gesture, isAdjusted, zoomMap, resetViewport } =
    useMapViewport(defaultViewport, followedPosition !== null);
  const scale = calculateMapScale(viewport, units);
  const routePath = buildRoutePath(viewport, routePoints);
  const gridPath = buildGridPath(
    viewport,
    routePoints[0] ?? defaultViewport.center,
    scale.lengthPx / GRID_CELLS_PER_SCALE_BAR,
  );

  // The centre of a fitted route is often empty ground, so the buttons zoom on the vehicle.
  function zoomOnVehicle(factor: number): void {
    const position = vehicle?.position.getValue();
    const focus =
      position && findVisiblePoint(viewport, projectPosition(position));
    zoomMap(factor, focus ?? undefined);
  }

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.canvas}>
          <View accessible role="img" aria-label={accessibilityLabel}>
            <Svg {...size}>
              <Path d={gridPath} fill="none" stroke={colors.mapGrid} />
              <G fill="none" strokeLinecap="round" strokeLinejoin="round">
                <Path d={routePath} stroke={colors.surface} strokeWidth={8} />
                <Path d={routePath} stroke={colors.primary} strokeWidth={4.5} />
              </G>
            </Svg>
          </View>
          {vehicle && <GridVehicle vehicle={vehicle} viewport={viewport} />}
          {markers.map(marker => (
            <GridMarker key={marker.id} marker={marker} viewport={viewport} />
          ))}
        </View>
      </GestureDetector>
      <ScaleBar {...scale} />
      <MapControls
        onZoom={zoomOnVehicle}
        onReset={isAdjusted ? resetViewport : undefined}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  map: { overflow: 'hidden', backgroundColor: colors.mapBackground },
  canvas: { position: 'absolute', inset: 0 },
}));
