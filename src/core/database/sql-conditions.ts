import { type Column, type SQL, sql } from 'drizzle-orm';

/** Like `inArray`, with one bound parameter, so `values` can exceed SQLite's parameter limit. */
export function isInList(column: Column, values: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}
