import type { Trip } from '../../../core/database/schema';
import type { LocalDate } from '../../../shared/utils/local-date.util';

/** Both days are included. */
export interface DateRange {
  fromDate?: LocalDate;
  toDate?: LocalDate;
}

export interface TripFilter extends DateRange {
  searchText?: string;
  vehicleId?: string;
  /** Keeps the trips that are protected or have a protected incident. */
  isProtected?: boolean;
}

export interface HistoryTrip extends Trip {
  hasImpact: boolean;
  hasSavedClip: boolean;
  hasProtection: boolean;
}

export interface MatchTotals {
  tripCount: number;
  /** Null without a date range, where the sum would read the whole history. */
  distanceM: number | null;
}

export interface VehicleTotals {
  vehicleId: string;
  vehicleName: string;
  tripCount: number;
  distanceM: number;
}

/** The sort key of the last trip on a page. */
export type PageCursor = Pick<Trip, 'startDate' | 'startedAt' | 'id'>;

export interface TripPage {
  trips: HistoryTrip[];
  nextCursor: PageCursor | null;
}

export interface MileageRecord {
  trip: Trip;
  vehicleName: string;
  plate: string | null;
  /** The odometer after the trip; null when the vehicle had no reading yet. */
  readingKm: number | null;
}
