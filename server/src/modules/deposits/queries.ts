import type { Deposit, DepositAllocation, DepositConfirmation, DepositSummary } from '@chanjang/core';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Executor } from '../../database/connection';
import { requireRow } from '../../database/rows';
import type { Tables } from '../../database/tables';

export type DepositRow = Omit<Deposit, 'suggestions'> & { payerKey: string | null };

/** An OrderLabel of the table `orders`. */
export const ORDER_LABEL = sql`
  json_build_object('orderId', orders.id, 'number', orders.number, 'businessDate', orders.business_date)
`;

const ALLOCATIONS = sql<DepositAllocation[]>`(
  select coalesce(json_agg(json_build_object(
    'amount', shares.amount, 'isRecorded', is_recorded, 'waivedAmount', waived_amount,
    'order', (select ${ORDER_LABEL} from orders where id = shares.order_id),
    'customerName', (select name from customers where id = shares.customer_id)
  ) order by sort), '[]') from deposit_shares as shares where deposit_id = deposits.id
)`;

const DUPLICATE_OF_TIME = sql<string | null>`(
  select deposited_at from deposits as originals where id = deposits.duplicate_of_id
)`;

/** Latest first. */
export function selectDeposits(
  executor: Executor,
  storeId: string,
): SelectQueryBuilder<Tables, 'deposits', DepositRow> {
  return executor
    .selectFrom('deposits')
    .select(['id', 'depositedAt', 'timePrecision', 'amount', 'remainingAmount', 'status'])
    .select(['payerName', 'holderName', 'payerKey', 'isPayerIgnored'])
    .select([ALLOCATIONS.as('allocations'), DUPLICATE_OF_TIME.as('duplicateOfTime')])
    .where('storeId', '=', storeId)
    .orderBy('depositedAt', 'desc')
    .orderBy('id', 'desc');
}

export async function getDepositRow(executor: Executor, storeId: string, depositId: string): Promise<DepositRow> {
  return requireRow(await selectDeposits(executor, storeId).where('id', '=', depositId).executeTakeFirst());
}

export function getDepositSummary(executor: Executor, storeId: string): Promise<DepositSummary> {
  return executor
    .selectFrom('deposits')
    .select(({ fn }) => fn.countAll<number>().as('unmatchedCount'))
    .select(sql<number>`coalesce(sum(remaining_amount), 0)`.as('unmatchedAmount'))
    .where('storeId', '=', storeId)
    .where('status', '=', 'unmatched')
    .executeTakeFirstOrThrow();
}

export function countMatchedDeposits(
  executor: Executor,
  storeId: string,
  depositIds: string[],
): Promise<DepositConfirmation> {
  return executor
    .selectFrom('deposits')
    .select(({ fn }) => fn.countAll<number>().as('matchedCount'))
    .where('storeId', '=', storeId)
    .where('id', 'in', depositIds)
    .where('status', '=', 'matched')
    .executeTakeFirstOrThrow();
}
