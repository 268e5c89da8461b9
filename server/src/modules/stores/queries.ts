import { storeSchema, type Store } from '@chanjang/core';
import type { Insertable } from 'kysely';
import type { Executor } from '../../database/connection';
import { requireRow } from '../../database/rows';
import type { Tables } from '../../database/tables';

const STORE_COLUMNS = storeSchema.keyof().options;

export async function getStore(executor: Executor, storeId: string): Promise<Store> {
  return requireRow(
    await executor.selectFrom('stores').select(STORE_COLUMNS).where('id', '=', storeId).executeTakeFirst(),
  );
}

/**
 * Takes the row lock of the store for the rest of the transaction by incrementing and recording its revision.
 * Returns undefined, without waiting, if another transaction has the lock or the store does not exist.
 */
export function tryLockStore(
  transaction: Executor,
  storeId: string,
): Promise<(Store & { revision: number }) | undefined> {
  const unlockedId = transaction
    .selectFrom('stores')
    .select('id')
    .where('id', '=', storeId)
    .forNoKeyUpdate()
    .skipLocked();
  return transaction
    .with('locked', (query) =>
      query
        .updateTable('stores')
        .set((eb) => ({ revision: eb('revision', '+', 1) }))
        .where('id', '=', unlockedId)
        .returning([...STORE_COLUMNS, 'revision']),
    )
    .with('recorded', (query) =>
      query
        .insertInto('storeRevisions')
        .columns(['storeId', 'revision'])
        .expression(query.selectFrom('locked').select(['id', 'revision'])),
    )
    .selectFrom('locked')
    .selectAll()
    .executeTakeFirst();
}

export function insertStore(executor: Executor, store: Insertable<Tables['stores']>): Promise<Store> {
  return executor.insertInto('stores').values(store).returning(STORE_COLUMNS).executeTakeFirstOrThrow();
}

export async function updateStoreRow(executor: Executor, { id, ...fields }: Store): Promise<void> {
  await executor.updateTable('stores').set(fields).where('id', '=', id).execute();
}

/** True when the store has an order, or owes a customer a prepaid balance. */
export async function isStoreInUse(executor: Executor, storeId: string): Promise<boolean> {
  const orders = executor.selectFrom('orders').select('id').where('storeId', '=', storeId);
  const prepaidCustomers = executor
    .selectFrom('customers')
    .select('id')
    .where('storeId', '=', storeId)
    .where('prepaidBalance', '>', 0);
  return (await orders.unionAll(prepaidCustomers).limit(1).executeTakeFirst()) !== undefined;
}

/** All data of the store is deleted by cascade. */
export async function deleteStoreRow(executor: Executor, storeId: string): Promise<void> {
  await executor.deleteFrom('stores').where('id', '=', storeId).execute();
}
