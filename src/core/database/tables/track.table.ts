import {
  index,
  integer,
  real,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';

import type { LatLng } from '../../interfaces/location.interface';
import { createTripIdColumn } from './trip.table';

/** Every fix as it arrived, faults included. `id` gives the order of arrival. */
export const trackPoints = sqliteTable(
  'track_points',
  {
    id: integer().primaryKey(),
    tripId: createTripIdColumn(),
    timestampMs: integer().notNull(),
    lat: real().notNull(),
    lng: real().notNull(),
    speedKmh: real(),
    accuracyM: real(),
    heading: real(),
  },
  table => [
    index('track_points_trip_time').on(table.tripId, table.timestampMs),
  ],
);

export interface RouteVertex extends LatLng {
  timestampMs: number;
}

export interface SpeedSample {
  timestampMs: number;
  /** Null marks a GPS gap that lasts until the next sample. */
  speedKmh: number | null;
}

export interface TrackOverview {
  route: RouteVertex[];
  speeds: SpeedSample[];
}

/** The filtered track at a bounded size, so that opening a trip does not depend on its length. */
export const trackOverviews = sqliteTable('track_overviews', {
  tripId: createTripIdColumn().primaryKey(),
  overview: text({ mode: 'json' }).$type<TrackOverview>().notNull(),
});
