import {
  addCalendarDays,
  appendToGroup,
  listPayerKeys,
  MATCH_WINDOW_DAYS,
  splitPayerKey,
  toBusinessDate,
  toTimestamp,
  type OpenOrder,
  type PayingCustomer,
  type Receivables,
  type RecordedTransfer,
  type UnmatchedDeposit,
} from '@chanjang/core';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Executor } from '../../database/connection';
import type { Tables } from '../../database/tables';
import { getCustomer } from '../customers/queries';
import { IS_UNPAID } from '../settlement/unpaidQueries';
import { ORDER_LABEL } from './queries';

/** A payer is remembered for the customers of this many of its latest deposits. */
const REMEMBERED_DEPOSIT_COUNT = 10;

/** `id` is that of the payment or top-up. */
type TransferRow = RecordedTransfer & { id: string; orderId: string | null };
type TransferQuery = SelectQueryBuilder<Tables & { transfers: TransferRow }, 'transfers', TransferRow>;

/** Returns the earliest time of a recorded transfer that can belong to a deposit of depositedAt. */
export function getWindowStart(depositedAt: string): string {
  return toTimestamp(addCalendarDays(toBusinessDate(depositedAt), -MATCH_WINDOW_DAYS), '00:00');
}

function selectOpenOrders(executor: Executor, storeId: string): SelectQueryBuilder<Tables, 'orders', OpenOrder> {
  return executor
    .selectFrom('orders')
    .select(['id as orderId', 'number', 'businessDate', 'customerId', 'payerName', 'address', 'createdAt'])
    .select(sql<number>`amount_due - amount_paid`.as('amountOutstanding'))
    .where('storeId', '=', storeId)
    .where(IS_UNPAID);
}

/** Selects the transfer payments and top-ups that no deposit is linked to. */
export function selectRecordedTransfers(executor: Executor, storeId: string): TransferQuery {
  const transfers = sql<TransferRow>`(
    select payments.id, customer_id, order_id, ${ORDER_LABEL} as "order", amount, paid_at as "at"
    from payments join orders on orders.id = order_id
    where payments.store_id = ${storeId} and method = 'transfer' and amount > 0 and voided_at is null
      and not exists (select from deposit_allocations where payment_id = payments.id)
    union all
    select entries.id, coalesce(merged_into_id, customer_id), null, null, amount, entries.created_at
    from prepaid_entries as entries join customers on customers.id = customer_id
    where entries.store_id = ${storeId} and method = 'transfer' and kind = 'top_up' and voided_at is null
      and not exists (select from deposit_allocations where prepaid_entry_id = entries.id)
  )`;
  return executor.selectFrom(transfers.as('transfers')).selectAll();
}

/** Returns those of payerKeys that have paid for each customer, by customer id. */
async function listRememberedPayers(
  executor: Executor,
  storeId: string,
  payerKeys: string[],
): Promise<Map<string, string[]>> {
  const { rows } = await sql<{ payerKey: string; customerIds: string[] }>`
    select payer_key, array(
      select distinct customer_id::text from deposit_shares where deposit_id = latest.id and customer_id is not null
    ) as customer_ids
    from unnest(${payerKeys}::text[]) as payers (payer_key), lateral (
      select id from deposits
      where store_id = ${storeId} and payer_key = payers.payer_key and remaining_amount < amount
      order by deposited_at desc limit ${REMEMBERED_DEPOSIT_COUNT}
    ) as latest
  `.execute(executor);
  const keysByCustomerId = new Map<string, string[]>();
  for (const { payerKey, customerIds } of rows) {
    for (const customerId of customerIds) appendToGroup(keysByCustomerId, customerId, payerKey);
  }
  return keysByCustomerId;
}

/** Returns the customers with debtorIds and those that a deposit names, who may be topping up. */
async function listPayingCustomers(
  executor: Executor,
  storeId: string,
  { deposits, debtorIds }: { deposits: UnmatchedDeposit[]; debtorIds: string[] },
): Promise<PayingCustomer[]> {
  const names = deposits.flatMap(({ payerName, holderName }) => [payerName ?? [], holderName ?? []].flat());
  const payerKeys = [...new Set(listPayerKeys(names).flatMap((key) => [key, splitPayerKey(key).nameKey]))];
  const keysByCustomerId = await listRememberedPayers(executor, storeId, payerKeys);
  const customerIds = [...new Set([...debtorIds, ...keysByCustomerId.keys()])];

  const customers = await executor
    .selectFrom('customers')
    .select(['id', 'name', 'aliases', 'phone', 'otherPhones', 'address'])
    .where('storeId', '=', storeId)
    .where(sql<boolean>`(id = any(${customerIds}) or status = 'active' and name = any(${[...names, ...payerKeys]}))`)
    .orderBy('id')
    .execute();
  return customers.map((customer) => ({ ...customer, payerKeys: keysByCustomerId.get(customer.id) ?? [] }));
}

/** Returns all that `deposits` can be matched against. */
export async function loadReceivables(
  executor: Executor,
  storeId: string,
  deposits: UnmatchedDeposit[],
): Promise<Receivables> {
  const [earliestTime] = deposits.map((deposit) => deposit.depositedAt).sort();
  if (!earliestTime) return { orders: [], transfers: [], customers: [] };

  const orders = await selectOpenOrders(executor, storeId).execute();
  const transfers = await selectRecordedTransfers(executor, storeId)
    .where('at', '>=', getWindowStart(earliestTime))
    .orderBy('at')
    .execute();
  const debtorIds = [...orders, ...transfers].flatMap(({ customerId }) => customerId ?? []);
  return { orders, transfers, customers: await listPayingCustomers(executor, storeId, { deposits, debtorIds }) };
}

/** Returns the receivables of one customer or, without customerId, of the orders that have no customer. */
export async function loadCustomerReceivables(
  executor: Executor,
  storeId: string,
  { customerId, depositedAt }: { customerId?: string; depositedAt: string },
): Promise<Receivables> {
  const customer = customerId ? await getCustomer(executor, storeId, customerId) : null;
  const hasCustomer = customer ? sql<boolean>`customer_id = ${customer.id}` : sql<boolean>`customer_id is null`;
  const transferQuery = selectRecordedTransfers(executor, storeId).where('at', '>=', getWindowStart(depositedAt));
  return {
    orders: await selectOpenOrders(executor, storeId).where(hasCustomer).execute(),
    transfers: await transferQuery.where(hasCustomer).orderBy('at').execute(),
    customers: customer ? [{ ...customer, payerKeys: [] }] : [],
  };
}
