import { ANONYMIZED_ORDER_FIELDS, type Order } from '@chanjang/core';
import { sql } from 'kysely';
import type { Executor } from '../../database/connection';
import type { StoreContext } from '../stores/storeTransaction';
import { selectRecordIds } from '../customers/queries';

export function listOrderAmounts(
  executor: Executor,
  customerId: string,
): Promise<Pick<Order, 'status' | 'amountDue' | 'amountPaid'>[]> {
  return executor
    .selectFrom('orders')
    .select(['status', 'amountDue', 'amountPaid'])
    .where('customerId', '=', customerId)
    .execute();
}

const CORRECTIONS_WITHOUT_REASONS = sql<string>`(
  select coalesce(jsonb_agg(correction || '{"reason": null}' order by sort), '[]')
  from jsonb_array_elements(corrections) with ordinality as elements (correction, sort)
)`;

/** Clears the personal data in orders, ledger entries and import records, also those of records merged into customerId. */
export async function anonymizeCustomerRows(executor: Executor, customerId: string): Promise<void> {
  const recordIds = selectRecordIds(executor, customerId);
  await executor
    .updateTable('orders')
    .set({ ...ANONYMIZED_ORDER_FIELDS, corrections: CORRECTIONS_WITHOUT_REASONS })
    .where('customerId', '=', customerId)
    .execute();
  const orderIds = executor.selectFrom('orders').select('id').where('customerId', '=', customerId);
  await executor.updateTable('orderLines').set({ note: null }).where('orderId', 'in', orderIds).execute();
  await executor.updateTable('importRecords').set({ values: null }).where('customerId', 'in', recordIds).execute();
  await executor.updateTable('prepaidEntries').set({ note: null }).where('customerId', 'in', recordIds).execute();
}

/** Moves orders and earlier merged records, so mergedIntoId never refers to another merged record. */
export async function reassignCustomerRows(
  { transaction }: StoreContext,
  sourceId: string,
  targetId: string,
): Promise<void> {
  await transaction.updateTable('orders').set({ customerId: targetId }).where('customerId', '=', sourceId).execute();
  await transaction
    .updateTable('customers')
    .set({ mergedIntoId: targetId })
    .where('mergedIntoId', '=', sourceId)
    .execute();
}
