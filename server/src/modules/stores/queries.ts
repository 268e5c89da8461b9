import { storeSchema, type Member, type Store } from '@chanjang/core';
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

/** Takes the row lock of the store for the rest of the transaction by incrementing its revision. */
export async function lockStore(transaction: Executor, storeId: string): Promise<Store & { revision: number }> {
  const row = await transaction
    .updateTable('stores')
    .set((eb) => ({ revision: eb('revision', '+', 1) }))
    .where('id', '=', storeId)
    .returningAll()
    .executeTakeFirst();
  return requireRow(row);
}

export function insertStore(executor: Executor, store: Insertable<Tables['stores']>): Promise<Store> {
  return executor.insertInto('stores').values(store).returning(STORE_COLUMNS).executeTakeFirstOrThrow();
}

/** Returns false, inserting nothing, when the user is already a member. */
export async function insertMember(executor: Executor, member: Member): Promise<boolean> {
  const row = await executor
    .insertInto('members')
    .values(member)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

/** Includes removed members. */
export function listMembers(executor: Executor, storeId: string): Promise<Member[]> {
  return executor
    .selectFrom('members')
    .selectAll()
    .where('storeId', '=', storeId)
    .orderBy('role')
    .orderBy('displayName')
    .execute();
}
