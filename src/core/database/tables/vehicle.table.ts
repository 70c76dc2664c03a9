import {
  index,
  integer,
  real,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';

export const vehicles = sqliteTable('vehicles', {
  id: text().primaryKey(),
  name: text().notNull(),
  make: text().notNull(),
  model: text().notNull(),
  year: integer().notNull(),
  plate: text(),
  fuelType: text({
    enum: ['petrol', 'diesel', 'electric', 'hybrid', 'other'],
  }).notNull(),
  archived: integer({ mode: 'boolean' }).notNull().default(false),
  createdAt: integer().notNull(),
});

export const odometerEntries = sqliteTable(
  'odometer_entries',
  {
    /** A trip entry's id is its trip's id, so two phones create the same entry. */
    id: text().primaryKey(),
    vehicleId: text()
      .notNull()
      .references(() => vehicles.id, { onDelete: 'cascade' }),
    /** Not a foreign key: an entry outlives its trip. */
    tripId: text().unique('odometer_entries_trip'),
    source: text({ enum: ['manual', 'trip'] }).notNull(),
    /** For a trip entry, the previous entry's reading plus `distanceM`. */
    readingKm: real().notNull(),
    distanceM: real(),
    recordedAt: integer().notNull(),
  },
  table => [
    index('odometer_entries_vehicle_time').on(
      table.vehicleId,
      table.recordedAt,
      table.id,
    ),
  ],
);

export type Vehicle = typeof vehicles.$inferSelect;
export type OdometerEntry = typeof odometerEntries.$inferSelect;
