import { randomUUID } from 'node:crypto';
import { listPhones, type CreateCustomerRequest } from '@chanjang/core';
import { applyRule } from '../sync/applyRule';
import type { MutationContext } from '../sync/executeMutation';
import { loadCustomers, saveCustomerProfiles } from '../customers/ruleRows';

export async function createCustomer(context: MutationContext, request: CreateCustomerRequest): Promise<string> {
  const customers = await loadCustomers(context, [request.id], listPhones(request));
  const body = { ...request, id: request.id ?? randomUUID() };
  const changes = applyRule(context, { type: 'createCustomer', body }, { customers });
  await saveCustomerProfiles(context, customers, changes.customers);
  return body.id;
}
