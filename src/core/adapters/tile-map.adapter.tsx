import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import MapView, {
  type LatLng as Coordinate,
  Marker,
  Polyline,
} from 'react-native-maps';

import type { LatLng } from '../interfaces/location.interface';
import type { TileMapProps } from '../interfaces/map.interface';
import { useObservable } from '../state/use-observable.hook';

const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };
const EDGE_PADDING = { top: 32, right: 32, bottom: 32, left: 32 };
const STREET_SPAN = { latitudeDelta: 0.01, longitudeDelta: 0.01 };

function toCoordinate({ lat, lng }: LatLng): Coordinate {
  return { latitude: lat, longitude: lng };
}

function VehicleMarker({
  position,
  view,
}: NonNullable<TileMapProps['vehicle']>): ReactElement | null {
  const currentPosition = useObservable(position);
  return (
    currentPosition && (
      <Marker coordinate={toCoordinate(currentPosition)} anchor={CENTRE_ANCHOR}>
        <View collapsable={false}>{view}</View>
      </Marker>
    )
  );
}

export function TileMap({
  route,
  markers,
  vehicle,
  routeColor,
  isDark,
  accessibilityLabel,
  onLoaded,
  style,
}: TileMapProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [hasLayout, setHasLayout] = useState(false);
  const coordinates = useMemo(() => route.map(toCoordinate), [route]);
  const followedPosition = vehicle?.isFollowed ? vehicle.position : null;
  const initialCentre =
    followedPosition?.getValue() ?? route.at(0) ?? markers.at(0)?.position;

  // Google Maps cannot move its camera before it has a size.
  const canMoveCamera = isReady && hasLayout;

  useEffect(() => {
    if (canMoveCamera && !followedPosition && coordinates.length > 1) {
      mapRef.current?.fitToCoordinates(coordinates, {
        edgePadding: EDGE_PADDING,
        animated: false,
      });
    }
  }, [canMoveCamera, followedPosition, coordinates]);

  useEffect(() => {
    if (!canMoveCamera) {
      return;
    }
    // Only the first position sets the zoom, so that later ones keep the viewer's own.
    let hasZoomed = false;
    return followedPosition?.subscribe(position => {
      if (position && hasZoomed) {
        mapRef.current?.animateCamera({ center: toCoordinate(position) });
      } else if (position) {
        mapRef.current?.animateToRegion({
          ...toCoordinate(position),
          ...STREET_SPAN,
        });
        hasZoomed = true;
      }
    });
  }, [canMoveCamera, followedPosition]);

  function handleMapReady(): void {
    setIsReady(true);
    // Apple Maps has no onMapLoaded event.
    if (Platform.OS === 'ios') {
      onLoaded();
    }
  }

  return (
    <MapView
      ref={mapRef}
      style={style}
      accessibilityLabel={accessibilityLabel}
      initialRegion={
        initialCentre && { ...toCoordinate(initialCentre), ...STREET_SPAN }
      }
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onLayout={() => setHasLayout(true)}
      onMapReady={handleMapReady}
      onMapLoaded={onLoaded}
    >
      {coordinates.length > 1 && (
        <Polyline
          coordinates={coordinates}
          strokeColor={routeColor}
          strokeWidth={5}
        />
      )}
      {vehicle && <VehicleMarker {...vehicle} />}
      {markers.map((marker, index) => (
        <Marker
          key={marker.id}
          coordinate={toCoordinate(marker.position)}
          anchor={CENTRE_ANCHOR}
          zIndex={index + 1}
          accessibilityLabel={marker.accessibilityLabel}
          onPress={marker.onPress}
        >
          {/* A marker takes its size from one native child, so Fabric must not flatten it. */}
          <View collapsable={false}>{marker.view}</View>
        </Marker>
      ))}
    </MapView>
  );
}
