import { integer, sqliteTable, text, unique } from 'drizzle-orm/sqlite-core';

/** Dirty markers and tombstones. */
export const pendingChanges = sqliteTable(
  'pending_changes',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    entity: text().notNull(),
    entityId: text().notNull(),
    field: text().notNull(),
  },
  table => [
    unique('pending_changes_field').on(
      table.entity,
      table.entityId,
      table.field,
    ),
  ],
);
