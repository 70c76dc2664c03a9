import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { SyncEntity } from '../../../core/database/schema';

/** Returns a SQL condition on `row`, which is `NEW`, `OLD` or a table name. */
type RowCondition = (row: string) => string;

export interface SyncedTable<Field extends string = string> {
  table: SQLiteTable & { id: SQLiteColumn };
  entity: SyncEntity;
  /** The column that holds the entity's id: `id`, or `tripId` in a trip's child table. */
  entityIdColumn: SQLiteColumn;
  /** Columns that are not listed are derived or belong to this phone. */
  fields: Field[];
  /** A row is neither tracked nor uploaded before this holds. */
  syncedWhen?: RowCondition;
  /** A field is neither tracked nor overwritten by a pull while its condition holds. */
  derivedWhen?: Partial<Record<Field, RowCondition>>;
  /** A deleted entity gets a tombstone only if this holds. */
  tombstoneWhen?: RowCondition;
  /** Upload flags, each set by an update that meets its condition on `OLD` and `NEW`. */
  flags?: Record<string, string>;
}
