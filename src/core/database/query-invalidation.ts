import type { Query, QueryClient } from '@tanstack/react-query';
import { getTableName, type Table } from 'drizzle-orm';

import type { Unsubscribe } from '../interfaces/subscription.interface';
import type { AccountDatabase } from './database';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tableNames?: string[] };
  }
}

/** Options that keep a query, paged ones included, fresh until one of `tables` is written. */
export function createDatabaseQueryOptions(tables: Table[]): {
  meta: { tableNames: string[] };
  staleTime: number;
  retry: false;
} {
  return {
    meta: { tableNames: tables.map(getTableName) },
    staleTime: Infinity,
    retry: false,
  };
}

export function invalidateQueriesOnWrite(
  queryClient: QueryClient,
  tableChanges: AccountDatabase['tableChanges'],
): Unsubscribe {
  return tableChanges.subscribe(async changedTables => {
    const predicate = (query: Query): boolean =>
      query.meta?.tableNames?.some(name => changedTables.has(name)) ?? false;
    // invalidateQueries alone reuses a first fetch in flight, which may predate the write.
    await queryClient.cancelQueries({ predicate });
    await queryClient.invalidateQueries({ predicate });
  });
}
