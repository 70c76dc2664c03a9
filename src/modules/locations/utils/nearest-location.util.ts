import { minBy } from 'es-toolkit/array';

import type { SavedLocation } from '../../../core/database/schema';
import {
  calculateDistanceM,
  type LatLng,
  METRES_PER_LATITUDE_DEGREE,
} from '../../../shared/utils/geo.util';

const LABEL_RADIUS_M = 150;
export const LABEL_RADIUS_LATITUDE_DEGREES =
  LABEL_RADIUS_M / METRES_PER_LATITUDE_DEGREE;

/** Returns the nearest of `locations` within `LABEL_RADIUS_M` of `position`. */
export function findNearestLocation(
  locations: SavedLocation[],
  position: LatLng,
): SavedLocation | undefined {
  const nearbyLocations = locations.filter(
    location =>
      // The latitude comparison skips the haversine for almost every pair.
      Math.abs(location.lat - position.lat) <= LABEL_RADIUS_LATITUDE_DEGREES &&
      calculateDistanceM(location, position) <= LABEL_RADIUS_M,
  );
  return minBy(nearbyLocations, location =>
    calculateDistanceM(location, position),
  );
}
