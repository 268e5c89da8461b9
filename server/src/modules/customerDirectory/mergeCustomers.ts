import { buildMergedCustomer, DomainError, getAuthorship, LIMITS, toMergedRecord, type Customer } from '@chanjang/core';
import { clearCustomerEdits } from '../customers/editHistory';
import { addPrepaidEntries } from '../customers/prepaidLedger';
import { addCustomerStatistics, getCustomer, updateCustomerRow } from '../customers/queries';
import { moveStandingOrders } from '../standingOrders/customerChanges';
import type { MutationContext } from '../sync/executeMutation';
import { reassignCustomerRows } from './removalQueries';

async function transferBalance(context: MutationContext, source: Customer, target: Customer): Promise<void> {
  if (source.prepaidBalance === 0) return;
  await addPrepaidEntries(
    context,
    [
      { customerId: source.id, kind: 'merge', amount: -source.prepaidBalance },
      { customerId: target.id, kind: 'merge', amount: source.prepaidBalance, note: source.name },
    ],
    getAuthorship(context),
  );
}

/** Call it after the orders have moved, since lastOrderAt is read from them. */
async function transferStatistics(context: MutationContext, source: Customer, target: Customer): Promise<void> {
  const { orderCount, totalSpent } = source;
  await addCustomerStatistics(context, [
    { customerId: source.id, orderCount: -orderCount, totalSpent: -totalSpent },
    { customerId: target.id, orderCount, totalSpent },
  ]);
}

/** Moves everything of sourceId to targetId. sourceId then resolves to the target, so a repeat changes nothing. */
export async function mergeCustomers(context: MutationContext, targetId: string, sourceId: string): Promise<string> {
  const { transaction, store } = context;
  const target = await getCustomer(transaction, store.id, targetId);
  const source = await getCustomer(transaction, store.id, sourceId);
  if (target.status !== 'active' || source.status !== 'active') throw new DomainError('customer_removed');
  if (target.id === source.id) return target.id;

  const mergedCustomer = buildMergedCustomer(target, source, store.locale);
  if ((mergedCustomer.note ?? '').length > LIMITS.memoLength) throw new DomainError('combined_note_too_long');

  // The source releases its phone number first, since a phone number is unique in a store.
  await updateCustomerRow(context, toMergedRecord(source, target.id));
  await updateCustomerRow(context, mergedCustomer);
  await clearCustomerEdits(transaction, source.id);
  await transferBalance(context, source, target);
  await reassignCustomerRows(context, source.id, target.id);
  await transferStatistics(context, source, target);
  await moveStandingOrders(context, source, mergedCustomer);
  context.publishChange({ topic: 'orders' });
  return target.id;
}
