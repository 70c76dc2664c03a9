import type { LatLng } from '../../shared/utils/geo.util';

export interface LocationServices {
  labels: {
    findLabel(position: LatLng): Promise<string | null>;
    relabelTrips(tripIds?: string[]): Promise<void>;
  };
}

export function createLocationServices(
  _dependencies: object,
): LocationServices {
  return { labels: { findLabel: async () => null, async relabelTrips() {} } };
}
