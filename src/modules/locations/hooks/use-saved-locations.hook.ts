import type { UseQueryResult } from '@tanstack/react-query';

import {
  type SavedLocation,
  savedLocations,
} from '../../../core/database/schema';
import { useDatabaseQuery } from '../../../core/database/use-database-query.hook';
import { useLocationServices } from '../locations.context';

export function useSavedLocations(): UseQueryResult<SavedLocation[]> {
  const { listLocations } = useLocationServices();
  return useDatabaseQuery({
    queryKey: ['locations', 'list'],
    tables: [savedLocations],
    queryFn: listLocations,
  });
}
