import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { ReadonlyObservable } from '../state/observable';
import type { LatLng } from './location.interface';

export interface MapMarker {
  id: string;
  position: LatLng;
  accessibilityLabel: string;
  /** A static view, centred on `position`. */
  view: ReactElement;
  onPress?: () => void;
}

export interface RouteMapProps {
  route: readonly LatLng[];
  markers: readonly MapMarker[];
  /** The vehicle's marker. It moves without re-rendering the map. */
  vehicle?: {
    position: ReadonlyObservable<LatLng | null>;
    view: ReactElement;
    /** Centres the map on the vehicle instead of fitting the route and markers. */
    isFollowed: boolean;
  };
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}

export interface TileMapProps extends RouteMapProps {
  routeColor: string;
  isDark: boolean;
  /** Never called when tiles fail: the map providers have no failure event. */
  onLoaded(): void;
}
