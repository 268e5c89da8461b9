import { listPayerKeys, type Customer } from '@chanjang/core';
import { sql } from 'kysely';
import { selectRecordIds } from '../customers/queries';
import type { StoreContext } from '../stores/storeTransaction';

/** Also clears the names of the ignored deposits that repeat one of depositIds. */
export async function clearPayerNames(context: StoreContext, depositIds: string[]): Promise<void> {
  await context.transaction
    .updateTable('deposits')
    .set({ payerName: null, holderName: null, payerKey: null, isPayerIgnored: false })
    .where(sql<boolean>`(id = any(${depositIds}) or status = 'ignored' and duplicate_of_id = any(${depositIds}))`)
    .execute();
  context.publishChange({ topic: 'deposits' });
}

/**
 * Clears the payer names of the deposits that paid for `customer`. An unallocated deposit is cleared too if it has one
 * of their names or payers, unless that is also the name or a payer of another customer.
 */
export async function anonymizeDeposits(context: StoreContext, customer: Customer): Promise<void> {
  const nameKeys = listPayerKeys([customer.name, ...customer.aliases]);
  const { rows } = await sql<{ id: string }>`
    with paying_deposits as (
      select id, payer_key from deposits where id in (
        select deposit_id from deposit_allocations
        where payment_id = any(array(
          select payments.id from payments join orders on orders.id = order_id where customer_id = ${customer.id}
        )) or prepaid_entry_id = any(array(
          select id from prepaid_entries where customer_id in ${selectRecordIds(context.transaction, customer.id)}
        ))
      )
    )
    select id from paying_deposits
    union all
    select id from deposits
    where store_id = ${customer.storeId} and status in ('unmatched', 'ignored') and remaining_amount = amount
      and (payer_key = any(${nameKeys}) or payer_key in (select payer_key from paying_deposits))
      and not exists (
        select from customers where store_id = deposits.store_id and id <> ${customer.id} and name = deposits.payer_name
      )
      and not exists (
        select from deposits as others join deposit_shares on deposit_id = others.id
        where others.store_id = deposits.store_id and others.payer_key = deposits.payer_key
          and others.remaining_amount < others.amount and customer_id <> ${customer.id}
      )
  `.execute(context.transaction);
  await clearPayerNames(
    context,
    rows.map(({ id }) => id),
  );
}
