import type { OdometerEntry } from '../../../core/database/schema';
import type { LocalDate } from '../../../shared/utils/local-date.util';

export interface ManualReading {
  vehicleId: string;
  /** An existing entry with this id is corrected; otherwise an entry is added. */
  entryId?: string;
  readingKm: number;
  date: LocalDate;
}

export interface TripDistance {
  tripId: string;
  vehicleId: string;
  distanceM: number;
  endedAt: number;
}

/** A reading is `lower` than the `entry` before it, or `higher` than the manual `entry` after it. */
export interface ReadingConflict {
  kind: 'lower' | 'higher';
  entry: OdometerEntry;
}

export interface OdometerHistoryEntry extends OdometerEntry {
  /** The entry's trip, unless it has been deleted. */
  existingTripId: string | null;
}

export type OdometerCursor = Pick<OdometerEntry, 'recordedAt' | 'id'>;

export interface OdometerHistoryPage {
  entries: OdometerHistoryEntry[];
  nextCursor: OdometerCursor | null;
}
