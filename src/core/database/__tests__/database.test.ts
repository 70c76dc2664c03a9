import { QueryObserver } from '@tanstack/react-query';

import { buildVehicle } from '../../../../test/factories/vehicle.factory';
import { createTestAccount } from '../../../../test/support/test-account';
import { createQueryClient } from '../../../config/query-client';
import { executeBatch } from '../database';
import {
  createDatabaseQueryOptions,
  invalidateQueriesOnWrite,
} from '../query-invalidation';
import { savedLocations, vehicles } from '../schema';

const waitForQueries = () => new Promise(resolve => setTimeout(resolve, 20));

async function observeVehicles(afterRead = async () => {}) {
  const { database, tableChanges } = await createTestAccount();
  const queryClient = createQueryClient();
  invalidateQueriesOnWrite(queryClient, tableChanges);
  const queryFn = jest.fn(async () => {
    const rows = await database.select().from(vehicles);
    await afterRead();
    return rows;
  });
  const observer = new QueryObserver(queryClient, {
    ...createDatabaseQueryOptions([vehicles]),
    queryKey: ['vehicles'],
    queryFn,
    gcTime: Infinity,
  });
  observer.subscribe(() => {});
  await waitForQueries();
  return { database, observer, queryFn };
}

it('rolls a batch back when one statement fails', async () => {
  const { database } = await createTestAccount();
  const insert = database.insert(vehicles).values(buildVehicle());

  await expect(executeBatch(database, [insert, insert])).rejects.toThrow(
    'UNIQUE',
  );

  expect(await database.select().from(vehicles)).toEqual([]);
});

it('refetches a query after a write to its table', async () => {
  const { database, observer } = await observeVehicles();

  await executeBatch(database, [
    database.insert(vehicles).values(buildVehicle()),
  ]);
  await waitForQueries();

  expect(observer.getCurrentResult().data).toHaveLength(1);
});

it('does not refetch a query after a write to another table', async () => {
  const { database, queryFn } = await observeVehicles();

  await database
    .insert(savedLocations)
    .values({ id: 'a', name: 'Home', lat: 0, lng: 0 });
  await waitForQueries();

  expect(queryFn).toHaveBeenCalledTimes(1);
});

it('discards a first read that a write overtakes', async () => {
  let finishRead;
  const pendingRead = new Promise(resolve => (finishRead = resolve));
  const { database, observer } = await observeVehicles(() => pendingRead);

  await database.insert(vehicles).values(buildVehicle());
  finishRead();
  await waitForQueries();

  expect(observer.getCurrentResult().data).toHaveLength(1);
});
