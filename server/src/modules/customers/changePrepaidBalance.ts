import { randomUUID } from 'node:crypto';
import { getAuthorship, type PrepaidEntryRequest } from '@chanjang/core';
import { applyRule } from '../sync/applyRule';
import type { MutationContext } from '../sync/executeMutation';
import { addPrepaidEntries, hasPrepaidEntry, type NewPrepaidEntry } from './prepaidLedger';
import { loadCustomers, saveCustomerStatuses } from './ruleRows';

function buildEntries(customerId: string, request: PrepaidEntryRequest): NewPrepaidEntry[] {
  const { id, kind, amount, note } = request;
  if (request.kind === 'adjustment') return [{ id, customerId, kind, amount, note }];
  const topUp = { id, customerId, kind, amount, note, method: request.method };
  return request.bonus ? [topUp, { customerId, kind: 'bonus', amount: request.bonus }] : [topUp];
}

/** Records a top-up with its bonus, or an adjustment by the owner. */
export async function changePrepaidBalance(
  context: MutationContext,
  customerId: string,
  request: PrepaidEntryRequest,
): Promise<string> {
  if (request.id && (await hasPrepaidEntry(context, request.id))) return customerId;
  const customers = await loadCustomers(context, [customerId]);

  const body = { ...request, id: request.id ?? randomUUID() };
  const changes = applyRule(context, { type: 'addPrepaidEntry', customerId, body }, { customers });
  await saveCustomerStatuses(context, customers, changes.customers);
  const entries = changes.customers.flatMap(({ id, status }) =>
    buildEntries(id, status === 'active' ? body : { ...body, note: null }),
  );
  await addPrepaidEntries(context, entries, getAuthorship(context, request.createdAt));
  return customerId;
}
