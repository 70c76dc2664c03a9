import type { AccountDependencies } from '../../core/account-dependencies';
import type { SavedLocation } from '../../core/database/schema';
import {
  countTripsByLabel,
  listLocations,
} from './repositories/location.repository';
import {
  createLabelService,
  type LabelService,
} from './services/label.service';

export interface LocationServices {
  labels: LabelService;
  listLocations(): Promise<SavedLocation[]>;
  countTripsByLabel(): Promise<Map<string, number>>;
}

export function createLocationServices({
  database,
}: Pick<AccountDependencies, 'database'>): LocationServices {
  return {
    labels: createLabelService(database),
    listLocations: () => listLocations(database),
    countTripsByLabel: () => countTripsByLabel(database),
  };
}
