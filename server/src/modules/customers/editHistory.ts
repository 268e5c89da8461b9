import { anonymizeEditEvents, type EditedCustomer, type EditEvent } from '@chanjang/core';
import { sql } from 'kysely';
import type { Executor } from '../../database/connection';
import { getCustomer } from './queries';

export async function recordCustomerEdits(executor: Executor, customerId: string, events: EditEvent[]): Promise<void> {
  if (events.length === 0) return;
  const eventsByField = Object.fromEntries(events.map((event) => [event.field, event]));
  await executor
    .updateTable('customers')
    .set({ lastEdits: sql`last_edits || ${JSON.stringify(eventsByField)}::jsonb` })
    .where('id', '=', customerId)
    .execute();
}

export async function getEditedCustomer(
  executor: Executor,
  storeId: string,
  customerId: string,
): Promise<EditedCustomer> {
  const customer = await getCustomer(executor, storeId, customerId);
  const { lastEdits } = await executor
    .selectFrom('customers')
    .select('lastEdits')
    .where('id', '=', customer.id)
    .executeTakeFirstOrThrow();
  return { ...customer, editEvents: Object.values(lastEdits) };
}

/** Covers customerId and the records that were merged into it, and returns their ids. */
export async function clearCustomerEdits(executor: Executor, customerId: string): Promise<string[]> {
  const records = await executor
    .updateTable('customers')
    .set({ lastEdits: '{}' })
    .where((eb) => eb.or({ id: customerId, mergedIntoId: customerId }))
    .returning('id')
    .execute();
  return records.map(({ id }) => id);
}

/** Clears the personal data in the edits of customerId and of its orders, also those that now have another customer. */
export async function anonymizeEditHistory(executor: Executor, customerId: string): Promise<void> {
  const recordIds = await clearCustomerEdits(executor, customerId);
  const reassignments = recordIds.map((id) => JSON.stringify([{ field: 'customerId', from: id }]));
  const orders = await executor
    .selectFrom('orders')
    .select(['id', 'editEvents'])
    .where(
      sql<boolean>`edit_events <> '[]' and (customer_id = ${customerId} or edit_events @> any(${reassignments}::jsonb[]))`,
    )
    .execute();
  for (const order of orders) {
    const editEvents = JSON.stringify(anonymizeEditEvents(order.editEvents));
    await executor.updateTable('orders').set({ editEvents }).where('id', '=', order.id).execute();
  }
}
