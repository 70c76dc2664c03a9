import {
  index,
  integer,
  real,
  sqliteTable,
  text,
  unique,
} from 'drizzle-orm/sqlite-core';

import { vehicles } from './vehicle.table';

/** At most 40 `[lat, lng]` vertices. */
export type ThumbnailRoute = [number, number][];

export const trips = sqliteTable(
  'trips',
  {
    id: text().primaryKey(),
    vehicleId: text()
      .notNull()
      .references(() => vehicles.id),
    state: text({
      enum: ['recording', 'finalising', 'complete', 'interrupted'],
    }).notNull(),
    /** Epoch milliseconds, like every other instant in this database. */
    startedAt: integer().notNull(),
    /** Null until `state` is `complete` or `interrupted`. */
    endedAt: integer(),
    /** The device-local day of `startedAt`, as `YYYY-MM-DD`. It stays the same after travel. */
    startDate: text().notNull(),
    /** Minutes east of UTC at `startedAt`. */
    utcOffsetMin: integer().notNull(),
    timeZone: text().notNull(),
    startLat: real(),
    startLng: real(),
    endLat: real(),
    endLng: real(),
    /** Both labels are derived from `saved_locations`. */
    startLabel: text(),
    endLabel: text(),
    distanceM: real().notNull().default(0),
    durationS: integer().notNull().default(0),
    maxSpeedKmh: real().notNull().default(0),
    avgSpeedKmh: real().notNull().default(0),
    /** Null for a trip that is unfinished or too short to score. */
    score: integer(),
    sensitivity: text({ enum: ['low', 'normal', 'high'] }).notNull(),
    speedCapKmh: real(),
    note: text().notNull().default(''),
    protected: integer({ mode: 'boolean' }).notNull().default(false),
    /** Why some or all of the trip was recorded without video. */
    missingVideoReason: text({
      enum: ['camera_denied', 'camera_failed', 'low_disk'],
    }),
    thumbnailRoute: text({ mode: 'json' })
      .$type<ThumbnailRoute>()
      .notNull()
      .default([]),
    updatedAt: integer()
      .notNull()
      .$onUpdateFn(() => Date.now()),
  },
  table => [
    index('trips_start').on(table.startDate, table.startedAt, table.id),
    index('trips_vehicle_start').on(
      table.vehicleId,
      table.startDate,
      table.startedAt,
    ),
    index('trips_day_score').on(table.startDate, table.score),
    index('trips_state').on(table.state),
  ],
);

/** The column that ties a row to its trip and deletes it with the trip. */
export function createTripIdColumn() {
  return text()
    .notNull()
    .references(() => trips.id, { onDelete: 'cascade' });
}

export const drivingEvents = sqliteTable(
  'driving_events',
  {
    id: text().primaryKey(),
    tripId: createTripIdColumn(),
    type: text({
      enum: ['harsh_brake', 'harsh_accel', 'speeding', 'phone_motion'],
    }).notNull(),
    timestampMs: integer().notNull(),
    lat: real().notNull(),
    lng: real().notNull(),
    severity: integer().notNull(),
    durationMs: integer().notNull(),
    startSpeedKmh: real().notNull(),
    endSpeedKmh: real().notNull(),
    peakSpeedKmh: real().notNull(),
    dismissed: integer({ mode: 'boolean' }).notNull().default(false),
  },
  table => [
    unique('driving_events_identity').on(
      table.tripId,
      table.type,
      table.timestampMs,
    ),
  ],
);

export const savedLocations = sqliteTable('saved_locations', {
  id: text().primaryKey(),
  name: text().notNull(),
  lat: real().notNull(),
  lng: real().notNull(),
});

export type Trip = typeof trips.$inferSelect;
export type DrivingEvent = typeof drivingEvents.$inferSelect;
export type SavedLocation = typeof savedLocations.$inferSelect;
