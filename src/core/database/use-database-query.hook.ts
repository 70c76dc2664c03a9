import {
  type QueryKey,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Table } from 'drizzle-orm';

import { createDatabaseQueryOptions } from './query-invalidation';

interface DatabaseQueryOptions<Data> extends Pick<
  UseQueryOptions<Data>,
  'enabled' | 'placeholderData' | 'gcTime'
> {
  queryKey: QueryKey;
  /** Include `trips` when reading its child tables, because deleting a trip cascades to them. */
  tables: Table[];
  queryFn: () => Promise<Data>;
}

/** Reads from SQLite, and reads again after each write to `tables`. */
export function useDatabaseQuery<Data>({
  tables,
  ...options
}: DatabaseQueryOptions<Data>): UseQueryResult<Data> {
  return useQuery({ ...createDatabaseQueryOptions(tables), ...options });
}
