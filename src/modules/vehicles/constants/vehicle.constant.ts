import type { Vehicle } from '../../../core/database/schema';

export const MAX_NAME_LENGTH = 40;
export const MAX_PLATE_LENGTH = 15;
export const MIN_YEAR = 1950;
export const MAX_READING_KM = 5_000_000;

export const FUEL_TYPE_LABELS: Record<Vehicle['fuelType'], string> = {
  petrol: 'Petrol',
  diesel: 'Diesel',
  electric: 'Electric',
  hybrid: 'Hybrid',
  other: 'Other',
};
