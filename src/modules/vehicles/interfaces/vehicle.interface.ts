import type { Vehicle } from '../../../core/database/schema';

export type VehicleDetails = Omit<Vehicle, 'id' | 'archived' | 'createdAt'>;

export interface VehicleWithReading extends Vehicle {
  /** The current odometer reading; null until one has been entered. */
  readingKm: number | null;
}

export interface VehicleStats {
  tripCount: number;
  distanceM: number;
  /** Weighted by distance; null without a scored trip. */
  averageScore: number | null;
}

export interface MonthlyDistance {
  /** `YYYY-MM` */
  month: string;
  distanceM: number;
}

/** A vehicle with trips is archived instead of deleted. Removal is blocked while it is being recorded. */
export type VehicleRemoval = 'delete' | 'archive' | 'blocked';
