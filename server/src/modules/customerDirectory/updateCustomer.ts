import {
  buildEditEvents,
  listCustomerEdits,
  listPhones,
  requireEntity,
  type UpdateCustomerRequest,
} from '@chanjang/core';
import { applyRule } from '../sync/applyRule';
import type { MutationContext } from '../sync/executeMutation';
import { recordCustomerEdits } from '../customers/editHistory';
import { loadCustomers, saveCustomerProfiles } from '../customers/ruleRows';

export async function updateCustomer(
  context: MutationContext,
  customerId: string,
  body: UpdateCustomerRequest,
): Promise<string> {
  const customers = await loadCustomers(context, [customerId], listPhones(body));
  const changes = applyRule(context, { type: 'updateCustomer', customerId, body }, { customers });
  await saveCustomerProfiles(context, customers, changes.customers);
  for (const after of changes.customers) {
    const before = requireEntity(customers.find(({ id }) => id === after.id));
    const events = buildEditEvents(listCustomerEdits(before, after, body), context);
    await recordCustomerEdits(context.transaction, after.id, events);
  }
  // Orders of any date show the customer's name, phone and region.
  context.publishChange({ topic: 'orders' });
  return customerId;
}
