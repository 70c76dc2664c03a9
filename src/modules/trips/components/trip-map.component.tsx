import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import type { MapMarker } from '../../../core/interfaces/map.interface';
import {
  EndPin,
  IconMarker,
  StartPin,
  VehicleMarker,
} from '../../../shared/map/map-markers.component';
import { mergeCoincidentMarkers } from '../../../shared/map/marker-row.component';
import { RouteMap } from '../../../shared/map/route-map.component';
import { formatClockTime } from '../../../shared/utils/time-format.util';
import { useUnitFormatter } from '../../preferences/hooks/use-unit-formatter.hook';
import type { TripReview } from '../hooks/use-trip-review.hook';

export const TRIP_MAP_HEIGHT = 180;
/** More full-size markers would hide the route. */
const MAX_FULL_SIZE_MARKER_COUNT = 5;
const COMPACT_MARKER_SIZE = 18;

/** Shows the thumbnail route until the track is loaded, and nothing for a trip without GPS. */
export function TripMap({
  review,
}: {
  review: TripReview;
}): ReactElement | null {
  const { trip, moments, overview, playback, sampler } = review;
  const formatter = useUnitFormatter();
  const route = useMemo(
    () =>
      overview?.route ??
      trip.thumbnailRoute.map(([lat, lng]) => ({ lat, lng })),
    [overview, trip.thumbnailRoute],
  );
  if (route.length === 0) {
    return null;
  }

  const markerSize =
    moments.length > MAX_FULL_SIZE_MARKER_COUNT
      ? COMPACT_MARKER_SIZE
      : undefined;
  const markers: MapMarker[] = [
    {
      id: 'start',
      position: route[0],
      accessibilityLabel: 'Start pin',
      view: <StartPin />,
    },
    {
      id: 'end',
      position: route[route.length - 1],
      accessibilityLabel: 'End pin',
      view: <EndPin />,
    },
    ...moments.flatMap(({ id, icon, position, timestampMs, title, tone }) =>
      position
        ? {
            id,
            position,
            accessibilityLabel: `${title} marker at ${formatClockTime(timestampMs, trip.utcOffsetMin)}`,
            view: <IconMarker icon={icon} tone={tone} size={markerSize} />,
            onPress: () => playback.seekTo(timestampMs),
          }
        : [],
    ),
  ];

  return (
    <RouteMap
      route={route}
      markers={mergeCoincidentMarkers(markers)}
      vehicle={{
        position: sampler.position,
        view: <VehicleMarker />,
        isFollowed: false,
      }}
      units={formatter.units}
      accessibilityLabel={`Route map, ${formatter.formatDistance(trip.distanceM)}`}
      style={styles.map}
    />
  );
}

const styles = StyleSheet.create({ map: { height: TRIP_MAP_HEIGHT } });
