import type { ReactElement } from 'react';

import type { LatLng } from '../../../shared/utils/geo.util';
import { useSavedLocations } from '../hooks/use-saved-locations.hook';
import { findNearestLocation } from '../utils/nearest-location.util';
import { LocationSheet } from './location-sheet.component';

interface NameLocationSheetProps {
  /** The sheet is open while this is not null. */
  position: LatLng | null;
  onClose: () => void;
}

/** Names `position`, or renames the saved location that already covers it. */
export function NameLocationSheet({
  position,
  onClose,
}: NameLocationSheetProps): ReactElement | null {
  const { data: locations } = useSavedLocations();
  if (!position || !locations) {
    return null;
  }
  return (
    <LocationSheet
      location={findNearestLocation(locations, position) ?? position}
      onClose={onClose}
    />
  );
}
