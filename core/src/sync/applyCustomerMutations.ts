import { applyCustomerEdit, buildCustomer } from '../customer/editCustomer';
import { combineCustomerProfiles, toMergedRecord } from '../customer/mergeCustomers';
import type { Customer } from '../customer/schemas';
import type { Store } from '../store/schemas';
import type { BalanceChange, Mutation } from './mutation';

export type CustomersById = ReadonlyMap<string, Customer>;

/** Returns the customer with customerId or, for a merged record, the customer that it was merged into. */
export function resolveCustomer(customersById: CustomersById, customerId: string): Customer | undefined {
  const customer = customersById.get(customerId);
  return customer?.mergedIntoId ? resolveCustomer(customersById, customer.mergedIntoId) : customer;
}

/** As on the server, a known phone number yields the existing customer, and customer.id resolves to it. */
function addCustomer(customersById: Map<string, Customer>, customer: Customer): void {
  if (customersById.has(customer.id)) return;
  const existingCustomer = customer.phone && [...customersById.values()].find(({ phone }) => phone === customer.phone);
  if (existingCustomer) {
    customersById.set(existingCustomer.id, combineCustomerProfiles(existingCustomer, customer));
    customersById.set(customer.id, toMergedRecord(customer, existingCustomer.id));
  } else {
    customersById.set(customer.id, customer);
  }
}

function listBalanceChanges(mutation: Mutation): BalanceChange[] {
  if ('balanceChanges' in mutation) return mutation.balanceChanges;
  if (mutation.type !== 'addPrepaidEntry') return [];
  const { customerId, body } = mutation;
  const bonus = body.kind === 'top_up' ? (body.bonus ?? 0) : 0;
  return [{ customerId, amount: body.amount + bonus }];
}

function isCustomerMutation(mutation: Mutation): boolean {
  return ['createCustomer', 'updateCustomer'].includes(mutation.type) || listBalanceChanges(mutation).length > 0;
}

/** Returns profiles and balances as they will be after `mutations`, or serverCustomers itself if none concerns them. */
export function applyCustomerMutations(
  serverCustomers: CustomersById,
  mutations: Mutation[],
  store: Pick<Store, 'id' | 'regions'>,
): CustomersById {
  if (!mutations.some(isCustomerMutation)) return serverCustomers;

  const customersById = new Map(serverCustomers);
  for (const mutation of mutations) {
    if (mutation.type === 'createCustomer') addCustomer(customersById, buildCustomer(mutation.body, store));
    if (mutation.type === 'updateCustomer') {
      const customer = resolveCustomer(customersById, mutation.customerId);
      if (customer?.status === 'active')
        customersById.set(customer.id, applyCustomerEdit(customer, mutation.body, store.regions));
    }
    for (const { customerId, amount } of listBalanceChanges(mutation)) {
      const customer = resolveCustomer(customersById, customerId);
      if (!customer) continue;
      // Another device may have spent the balance. The server then applies only what is left.
      customersById.set(customer.id, { ...customer, prepaidBalance: Math.max(0, customer.prepaidBalance + amount) });
    }
  }
  return customersById;
}
