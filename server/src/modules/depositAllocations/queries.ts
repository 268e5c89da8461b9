import { sql, type Insertable } from 'kysely';
import type { Tables } from '../../database/tables';
import type { StoreContext } from '../stores/storeTransaction';
import type { MutationContext } from '../sync/executeMutation';

export type NewAllocation = Omit<Insertable<Tables['depositAllocations']>, 'depositId' | 'createdBy' | 'createdAt'>;

/** The only writer of remainingAmount after the import, so it always equals `amount` less the allocations. */
async function updateRemainingAmount({ transaction, publishChange }: StoreContext, depositId: string): Promise<void> {
  await sql`
    update deposits set
      remaining_amount = amount - allocated_amount,
      status = case when amount = allocated_amount then 'matched' else 'unmatched' end,
      is_payer_ignored = false
    from (
      select coalesce(sum(amount), 0) as allocated_amount from deposit_allocations where deposit_id = ${depositId}
    ) as allocations
    where id = ${depositId}
  `.execute(transaction);
  publishChange({ topic: 'deposits' });
}

export async function insertAllocations(
  context: MutationContext,
  depositId: string,
  allocations: NewAllocation[],
): Promise<void> {
  const fields = { depositId, createdBy: context.member.userId, createdAt: context.now.toISOString() };
  const rows = allocations.map((allocation) => ({ ...allocation, ...fields }));
  await context.transaction.insertInto('depositAllocations').values(rows).execute();
  await updateRemainingAmount(context, depositId);
}

export async function deleteAllocations(context: StoreContext, depositId: string): Promise<void> {
  await context.transaction.deleteFrom('depositAllocations').where('depositId', '=', depositId).execute();
  await updateRemainingAmount(context, depositId);
}

/** Call when a payment or top-up is voided. If a deposit paid it, that amount of the deposit is unmatched again. */
export async function releaseAllocation(context: StoreContext, entryId: string): Promise<void> {
  const allocations = await context.transaction
    .deleteFrom('depositAllocations')
    .using('deposits')
    .whereRef('deposits.id', '=', 'depositId')
    .where('storeId', '=', context.store.id)
    .where((eb) => eb.or({ paymentId: entryId, prepaidEntryId: entryId }))
    .returning('depositId')
    .execute();
  for (const { depositId } of allocations) await updateRemainingAmount(context, depositId);
}
