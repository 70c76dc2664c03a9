import { type Column, inArray, type SQL, sql } from 'drizzle-orm';

import { trips } from './schema';

export const IS_UNFINISHED_TRIP = inArray(trips.state, [
  'recording',
  'finalising',
]);

/** Like `inArray`, with one bound parameter, so `values` can exceed SQLite's parameter limit. */
export function isInList(column: Column, values: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}
