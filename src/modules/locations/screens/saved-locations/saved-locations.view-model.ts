import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { type SavedLocation, trips } from '../../../../core/database/schema';
import { useDatabaseQuery } from '../../../../core/database/use-database-query.hook';
import { formatCount } from '../../../../shared/utils/count-format.util';
import { useSavedLocations } from '../../hooks/use-saved-locations.hook';
import { useLocationServices } from '../../locations.context';

interface SavedLocationsViewModel {
  locationsQuery: UseQueryResult<SavedLocation[]>;
  editedLocation: SavedLocation | null;
  describeLocation(location: SavedLocation): string | undefined;
  setEditedLocation(location: SavedLocation | null): void;
}

export function useSavedLocationsViewModel(): SavedLocationsViewModel {
  const { countTripsByLabel } = useLocationServices();
  const [editedLocation, setEditedLocation] = useState<SavedLocation | null>(
    null,
  );
  const { data: tripCounts } = useDatabaseQuery({
    queryKey: ['locations', 'trip-counts'],
    tables: [trips],
    queryFn: countTripsByLabel,
  });

  return {
    locationsQuery: useSavedLocations(),
    editedLocation,
    describeLocation: ({ name }) =>
      tripCounts && formatCount(tripCounts.get(name) ?? 0, 'trip'),
    setEditedLocation,
  };
}
