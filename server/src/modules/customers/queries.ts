import { customerSchema, type Customer } from '@chanjang/core';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Executor } from '../../database/connection';
import { requireRow } from '../../database/rows';
import type { Tables } from '../../database/tables';
import type { StoreContext } from '../stores/storeTransaction';

const CUSTOMER_COLUMNS = customerSchema.keyof().options;

export function selectCustomers(
  executor: Executor,
  storeId: string,
): SelectQueryBuilder<Tables, 'customers', Customer> {
  return executor.selectFrom('customers').select(CUSTOMER_COLUMNS).where('storeId', '=', storeId);
}

/** Follows mergedIntoId, so the id of the result can differ from customerId. */
export async function getCustomer(executor: Executor, storeId: string, customerId: string): Promise<Customer> {
  const customer = requireRow(await selectCustomers(executor, storeId).where('id', '=', customerId).executeTakeFirst());
  return customer.mergedIntoId ? getCustomer(executor, storeId, customer.mergedIntoId) : customer;
}

/** Selects customerId and the ids of the records that were merged into it. */
export function selectRecordIds(
  executor: Executor,
  customerId: string,
): SelectQueryBuilder<Tables, 'customers', { id: string }> {
  return executor
    .selectFrom('customers')
    .select('id')
    .where((eb) => eb.or({ id: customerId, mergedIntoId: customerId }));
}

/**
 * The condition on the store is outside the materialized query. With the stale statistics after an import, PostgreSQL
 * would otherwise scan all customers of the store. The comparison with '{}' is the condition of the partial index.
 */
export function listCustomersByPhone(executor: Executor, storeId: string, phones: string[]): Promise<Customer[]> {
  const hasPhone = sql<boolean>`phone = any(${phones}) or (other_phones && ${phones} and other_phones <> '{}')`;
  return executor
    .with(
      (cte) => cte('phoneOwners').materialized(),
      (query) => query.selectFrom('customers').select(CUSTOMER_COLUMNS).where(hasPhone),
    )
    .selectFrom('phoneOwners')
    .selectAll()
    .where('storeId', '=', storeId)
    .execute();
}
export async function insertCustomers(context: StoreContext, customers: Customer[]): Promise<void> {
  if (customers.length === 0) return;
  const rows = customers.map((customer) => ({ ...customer, revision: context.revision }));
  await context.transaction.insertInto('customers').values(rows).execute();
  context.publishChange({ topic: 'customers' });
}

/** Omits the counters, which change only through addPrepaidEntries and addCustomerStatistics. */
export async function updateCustomerRow(context: StoreContext, customer: Customer): Promise<void> {
  const { prepaidBalance, orderCount, totalSpent, lastOrderAt, ...fields } = customer;
  await context.transaction.updateTable('customers').set(fields).where('id', '=', customer.id).execute();
  context.publishChange({ topic: 'customers' });
}

export type StatisticsChange = { customerId: string; orderCount: number; totalSpent: number };

/** Adds to orderCount and totalSpent, and recomputes lastOrderAt from the stored orders. */
export async function addCustomerStatistics(context: StoreContext, changes: StatisticsChange[]): Promise<void> {
  if (changes.length === 0) return;
  const customerIds = changes.map((change) => change.customerId);
  await sql`
    update customers set
      order_count = customers.order_count + changes.order_count,
      total_spent = customers.total_spent + changes.total_spent,
      last_order_at = (select max(created_at) from orders where customer_id = customers.id and status <> 'cancelled'),
      revision = ${context.revision}
    from unnest(
      ${customerIds}::uuid[],
      ${changes.map((change) => change.orderCount)}::integer[],
      ${changes.map((change) => change.totalSpent)}::bigint[]
    ) as changes (id, order_count, total_spent)
    where customers.id = changes.id and customers.id = any(${customerIds}::uuid[])
  `.execute(context.transaction);
  context.publishChange({ topic: 'customers' });
}
