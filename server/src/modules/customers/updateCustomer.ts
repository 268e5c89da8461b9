import type { UpdateCustomerRequest } from '@chanjang/core';
import { applyRule } from '../sync/applyRule';
import type { MutationContext } from '../sync/executeMutation';
import { loadCustomers, saveCustomerProfiles } from './ruleRows';

export async function updateCustomer(
  context: MutationContext,
  customerId: string,
  body: UpdateCustomerRequest,
): Promise<string> {
  const customers = await loadCustomers(context, [customerId], body.phone);
  const changes = applyRule(context, { type: 'updateCustomer', customerId, body }, { customers });
  await saveCustomerProfiles(context, customers, changes.customers);
  // Orders of any date show the customer's name, phone and region.
  context.publishChange({ topic: 'orders' });
  return customerId;
}
