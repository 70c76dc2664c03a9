import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type {
  MapMarker,
  RouteMapProps,
} from '../../core/interfaces/map.interface';
import { useObservable } from '../../core/state/use-observable.hook';
import { Touchable } from '../components';
import { SIZE } from '../theme';
import type { LatLng } from '../utils/geo.util';
import { projectPosition } from './projection.util';
import { findVisiblePoint, type Viewport } from './viewport.util';

/** Large enough for any marker view, which is centred in it. */
const ANCHOR_SIZE = 80;

interface AnchorProps extends PropsWithChildren {
  position: LatLng | null;
  viewport: Viewport;
}

function Anchor({
  position,
  viewport,
  children,
}: AnchorProps): ReactElement | null {
  const point =
    position && findVisiblePoint(viewport, projectPosition(position));
  return (
    point && (
      <View style={[styles.anchor, { left: point.x, top: point.y }]}>
        {children}
      </View>
    )
  );
}

interface GridMarkerProps {
  marker: MapMarker;
  viewport: Viewport;
}

export function GridMarker({
  marker,
  viewport,
}: GridMarkerProps): ReactElement {
  const { accessibilityLabel, onPress, position, view } = marker;
  return (
    <Anchor position={position} viewport={viewport}>
      {onPress ? (
        <Touchable
          aria-label={accessibilityLabel}
          onPress={onPress}
          style={styles.target}
        >
          {view}
        </Touchable>
      ) : (
        <View
          accessible
          role="img"
          aria-label={accessibilityLabel}
          style={styles.inert}
        >
          {view}
        </View>
      )}
    </Anchor>
  );
}

interface GridVehicleProps {
  vehicle: NonNullable<RouteMapProps['vehicle']>;
  viewport: Viewport;
}

export function GridVehicle({
  vehicle,
  viewport,
}: GridVehicleProps): ReactElement {
  return (
    <Anchor position={useObservable(vehicle.position)} viewport={viewport}>
      <View
        accessible
        role="img"
        aria-label="Vehicle position"
        style={styles.inert}
      >
        {vehicle.view}
      </View>
    </Anchor>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: ANCHOR_SIZE,
    height: ANCHOR_SIZE,
    margin: -ANCHOR_SIZE / 2,
    pointerEvents: 'box-none',
  },
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: SIZE.touchTarget,
    height: SIZE.touchTarget,
  },
  inert: { pointerEvents: 'none' },
});
