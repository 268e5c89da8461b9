import { assertOwner, DomainError, type IgnoreScope } from '@chanjang/core';
import type { MutationContext } from '../sync/executeMutation';
import { getDepositRow } from './queries';

export async function ignoreDeposit(context: MutationContext, depositId: string, scope: IgnoreScope): Promise<string> {
  const { transaction, store, member } = context;
  if (scope === 'earlier') assertOwner(member);
  const { status, payerKey, depositedAt } = await getDepositRow(transaction, store.id, depositId);
  if (status === 'matched') throw new DomainError('deposit_already_handled');

  const update = transaction
    .updateTable('deposits')
    .set({ status: 'ignored' })
    .where('storeId', '=', store.id)
    .where('status', '<>', 'matched');
  if (scope === 'payer' && payerKey) {
    await update.set({ isPayerIgnored: true }).where('payerKey', '=', payerKey).execute();
  } else if (scope === 'earlier') {
    await update.where('status', '=', 'unmatched').where('depositedAt', '<=', depositedAt).execute();
  } else {
    await update.where('id', '=', depositId).execute();
  }
  context.publishChange({ topic: 'deposits' });
  return depositId;
}

/** Makes an ignored deposit unmatched again. Future deposits of its payer are then no longer ignored. */
export async function restoreDeposit(context: MutationContext, depositId: string): Promise<string> {
  const { transaction, store } = context;
  const { payerKey } = await getDepositRow(transaction, store.id, depositId);

  const update = transaction.updateTable('deposits').where('storeId', '=', store.id).where('status', '=', 'ignored');
  await update.set({ isPayerIgnored: false }).where('payerKey', '=', payerKey).execute();
  await update.set({ status: 'unmatched' }).where('id', '=', depositId).execute();
  context.publishChange({ topic: 'deposits' });
  return depositId;
}
