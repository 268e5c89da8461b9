import { randomUUID } from 'node:crypto';
import {
  buildPaymentMutations,
  buildWaiverMutation,
  calculatePaymentBalance,
  DomainError,
  getAuthorship,
  limitToNow,
  sumAllocatedAmount,
  type AllocationRequest,
} from '@chanjang/core';
import { sql, type RawBuilder } from 'kysely';
import { clearPayerNames } from '../customerDirectory/anonymizeDeposits';
import { changePrepaidBalance } from '../customerDirectory/changePrepaidBalance';
import { getCustomer } from '../customers/queries';
import { changeOrder } from '../orderDesk/changeOrder';
import { getOrder } from '../orders/queries';
import type { MutationContext } from '../sync/executeMutation';
import { insertAllocations, type NewAllocation } from '../depositAllocations/queries';
import { getDepositRow, selectDeposits, type DepositRow } from './queries';
import { suggestMatches } from './readDeposits';
import { getWindowStart, selectRecordedTransfers } from './receivables';

type OrderRequest = AllocationRequest['orders'][number];
type TopUpRequest = NonNullable<AllocationRequest['topUp']>;

/** Returns the id of the hand-recorded transfer of share.amount that meets `condition` and is nearest to `deposit`. */
async function findRecordedTransferId(
  { transaction, store }: MutationContext,
  deposit: DepositRow,
  share: OrderRequest | TopUpRequest,
  condition: RawBuilder<boolean>,
): Promise<string | undefined> {
  if (share.isRecorded === false) return undefined;
  const transfer = await selectRecordedTransfers(transaction, store.id)
    .where(condition)
    .where('amount', '=', share.amount)
    .orderBy(sql`abs(extract(epoch from "at" - ${deposit.depositedAt}::timestamptz))`)
    .executeTakeFirst();
  if (share.isRecorded && !transfer) throw new DomainError('allocation_outdated');
  return transfer?.id;
}

async function payOrder(context: MutationContext, deposit: DepositRow, share: OrderRequest): Promise<NewAllocation[]> {
  const { orderId, amount } = share;
  const order = await getOrder(context.transaction, context.store.id, orderId);
  if (order.isAnonymized) await clearPayerNames(context, [deposit.id]);
  const paymentId = await findRecordedTransferId(context, deposit, share, sql`order_id = ${orderId}`);
  if (paymentId) return [{ paymentId, amount, isRecorded: true }];

  if (amount > calculatePaymentBalance(order).amountOutstanding) throw new DomainError('allocation_outdated');
  const payments = buildPaymentMutations(
    order,
    { amount, method: 'transfer', paidAt: deposit.depositedAt },
    randomUUID,
  );
  for (const payment of payments) await changeOrder(context, payment);
  return payments.map(({ body }) => ({ paymentId: body.id, amount: body.amount, isRecorded: false }));
}

/** Returns the id of the correction. Throws unless waivedAmount is all that is outstanding on the order. */
async function waiveRest(context: MutationContext, orderId: string, waivedAmount: number): Promise<string> {
  const { transaction, store } = context;
  const order = await getOrder(transaction, store.id, orderId);
  if (calculatePaymentBalance(order).amountOutstanding !== waivedAmount) throw new DomainError('allocation_outdated');

  const waiver = buildWaiverMutation(order, { id: randomUUID(), locale: store.locale }, getAuthorship(context));
  await changeOrder(context, waiver);
  return waiver.body.id;
}

async function allocateToOrder(
  context: MutationContext,
  deposit: DepositRow,
  share: OrderRequest,
): Promise<NewAllocation[]> {
  const allocations = await payOrder(context, deposit, share);
  const { orderId, waivedAmount } = share;
  if (!waivedAmount) return allocations;
  const waiver = { waivedAmount, correctionId: await waiveRest(context, orderId, waivedAmount) };
  return allocations.map((allocation, index) => (index === 0 ? { ...allocation, ...waiver } : allocation));
}

async function allocateToTopUp(
  context: MutationContext,
  deposit: DepositRow,
  share: TopUpRequest,
): Promise<NewAllocation> {
  const { amount } = share;
  const customer = await getCustomer(context.transaction, context.store.id, share.customerId);
  if (customer.status !== 'active') await clearPayerNames(context, [deposit.id]);
  const isRecentTopUp = sql<boolean>`
    order_id is null and customer_id = ${customer.id} and "at" >= ${getWindowStart(deposit.depositedAt)}
  `;
  const recordedId = await findRecordedTransferId(context, deposit, share, isRecentTopUp);
  if (recordedId) return { prepaidEntryId: recordedId, amount, isRecorded: true };

  const topUp = { id: randomUUID(), kind: 'top_up', amount, method: 'transfer' } as const;
  const depositTime = new Date(limitToNow(deposit.depositedAt, context.now));
  await changePrepaidBalance({ ...context, now: depositTime }, customer.id, topUp);
  return { prepaidEntryId: topUp.id, amount, isRecorded: false };
}

async function saveAllocations(
  context: MutationContext,
  deposit: DepositRow,
  request: AllocationRequest,
): Promise<void> {
  const allocations: NewAllocation[] = [];
  for (const share of request.orders) allocations.push(...(await allocateToOrder(context, deposit, share)));
  if (request.topUp) allocations.push(await allocateToTopUp(context, deposit, request.topUp));
  await insertAllocations(context, deposit.id, allocations);
}

/** `request` must use all that remains of the deposit, so a repeat or a second phone cannot pay anything twice. */
export async function allocateDeposit(
  context: MutationContext,
  depositId: string,
  request: AllocationRequest,
): Promise<string> {
  const deposit = await getDepositRow(context.transaction, context.store.id, depositId);
  if (deposit.status !== 'unmatched') throw new DomainError('deposit_already_handled');
  if (sumAllocatedAmount(request) !== deposit.remainingAmount) {
    throw new DomainError('allocation_sum_mismatch', { amount: deposit.remainingAmount });
  }

  await saveAllocations(context, deposit, request);
  return deposit.id;
}

/** Allocates those of depositIds whose match is still certain. */
export async function confirmCertainMatches(context: MutationContext, depositIds: string[]): Promise<string> {
  const { transaction, store } = context;
  const deposits = await selectDeposits(transaction, store.id).where('id', 'in', depositIds).execute();
  if (deposits.length < new Set(depositIds).size) throw new DomainError('not_found');
  const suggestionsById = await suggestMatches(transaction, store.id, deposits);

  for (const deposit of deposits) {
    const [suggestion] = suggestionsById.get(deposit.id) ?? [];
    if (suggestion?.isCertain) await saveAllocations(context, deposit, suggestion);
  }
  return store.id;
}
