import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Dirty markers and tombstones. Triggers append them, and a successful push deletes them. */
export const pendingChanges = sqliteTable(
  'pending_changes',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    /** The unit of one push. Events, incidents and segments are part of their trip. */
    entity: text({
      enum: ['vehicle', 'trip', 'odometerEntry', 'savedLocation'],
    }).notNull(),
    entityId: text().notNull(),
    /** The changed row: the entity itself or one of its children. */
    recordId: text().notNull(),
    /** A `flag` uploads `field`, which is not a column, as true. */
    operation: text({ enum: ['create', 'update', 'flag', 'delete'] }).notNull(),
    field: text(),
  },
  table => [
    index('pending_changes_entity').on(table.entity, table.entityId),
    index('pending_changes_record').on(table.recordId, table.field),
  ],
);

/** Has exactly one row. */
export const syncState = sqliteTable('sync_state', {
  id: integer().primaryKey(),
  pullCursor: integer().notNull().default(0),
  /** True only inside the transaction that applies pulled changes. It suspends the triggers. */
  isApplyingPull: integer({ mode: 'boolean' }).notNull().default(false),
  /** True from a pull's first page until labels and odometer readings have been recomputed. */
  isPullIncomplete: integer({ mode: 'boolean' }).notNull().default(false),
});

export type ChangeMarker = typeof pendingChanges.$inferSelect;
export type NewChangeMarker = typeof pendingChanges.$inferInsert;
export type SyncEntity = ChangeMarker['entity'];
export type SyncState = typeof syncState.$inferSelect;
