import { DomainError, standingOrderSchema, type StandingOrder } from '@chanjang/core';
import type { Executor } from '../../database/connection';
import { requireRow } from '../../database/rows';
import type { StoreContext } from '../stores/storeTransaction';

const STANDING_ORDER_COLUMNS = standingOrderSchema.keyof().options;

/** Includes the ended ones. */
export async function listStandingOrders(
  executor: Executor,
  storeId: string,
  { ids, customerId }: { ids?: string[]; customerId?: string } = {},
): Promise<StandingOrder[]> {
  let query = executor.selectFrom('standingOrders').select(STANDING_ORDER_COLUMNS).where('storeId', '=', storeId);
  if (ids) query = query.where('id', 'in', ids);
  if (customerId) query = query.where('customerId', '=', customerId);
  return query.orderBy('startsOn').orderBy('id').execute();
}

export async function getStandingOrder(executor: Executor, storeId: string, id: string): Promise<StandingOrder> {
  const [standingOrder] = await listStandingOrders(executor, storeId, { ids: [id] });
  return requireRow(standingOrder);
}

/** Throws 'not_found' when the id belongs to a standing order of another store. */
export async function upsertStandingOrder(context: StoreContext, standingOrder: StandingOrder): Promise<void> {
  const { transaction, store, revision } = context;
  const row = { ...standingOrder, lines: JSON.stringify(standingOrder.lines) };
  const savedRow = await transaction
    .insertInto('standingOrders')
    .values({ ...row, storeId: store.id, revision })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row).where('standingOrders.storeId', '=', store.id))
    .returning('id')
    .executeTakeFirst();
  if (!savedRow) throw new DomainError('not_found');
  context.publishChange({ topic: 'standingOrders' });
}
