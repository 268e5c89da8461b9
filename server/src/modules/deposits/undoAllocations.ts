import { canVoidEntry, DomainError } from '@chanjang/core';
import { voidPrepaidEntry } from '../customerDirectory/changePrepaidBalance';
import { voidOrderEntry } from '../orderDesk/moneyEntries';
import type { MutationContext } from '../sync/executeMutation';
import { deleteAllocations } from '../depositAllocations/queries';
import { getDepositRow } from './queries';

/** Voids the payments, top-up and waivers that the deposit created, and unlinks what staff had recorded by hand. */
export async function undoAllocations(memberContext: MutationContext, depositId: string): Promise<string> {
  const { transaction, store, member, now } = memberContext;
  const deposit = await getDepositRow(transaction, store.id, depositId);
  if (deposit.status === 'ignored') throw new DomainError('deposit_already_handled');
  const shares = await transaction.selectFrom('depositShares').selectAll().where('depositId', '=', depositId).execute();
  if (!shares.every(({ createdBy: by, createdAt: at }) => canVoidEntry(member, { by, at }, now.toISOString()))) {
    throw new DomainError('owner_required');
  }

  // The entries carry the time of the deposit, so the check above replaces their own check of the day.
  const context: MutationContext = { ...memberContext, member: { ...member, role: 'owner' } };
  for (const share of shares) {
    const { orderId, paymentId, correctionId, customerId, prepaidEntryId } = share;
    if (orderId && correctionId) {
      await voidOrderEntry(context, { type: 'voidCorrection', order: { id: orderId }, correctionId });
    }
    if (share.isRecorded) continue;
    if (orderId && paymentId) await voidOrderEntry(context, { type: 'voidPayment', order: { id: orderId }, paymentId });
    if (customerId && prepaidEntryId) await voidPrepaidEntry(context, { customerId, entryId: prepaidEntryId });
  }
  await deleteAllocations(context, depositId);
  return depositId;
}
