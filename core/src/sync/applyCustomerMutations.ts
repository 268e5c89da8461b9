import { applyCustomerEdit, buildCustomer } from '../customer/editCustomer';
import { combineCustomerProfiles, toMergedRecord } from '../customer/mergeCustomers';
import type { Customer } from '../customer/schemas';
import type { Store } from '../store/schemas';
import type { Mutation } from './mutation';
import type { BalanceChange } from './orderRules';

export type CustomersById = ReadonlyMap<string, Customer>;

type CustomerIndex = { customersById: Map<string, Customer>; idsByPhone: Map<string, string> };

/** Returns the customer with customerId or, for a merged record, the customer that it was merged into. */
export function resolveCustomer(customersById: CustomersById, customerId: string): Customer | undefined {
  const customer = customersById.get(customerId);
  return customer?.mergedIntoId ? resolveCustomer(customersById, customer.mergedIntoId) : customer;
}

function saveCustomer({ customersById, idsByPhone }: CustomerIndex, customer: Customer): void {
  customersById.set(customer.id, customer);
  if (customer.phone) idsByPhone.set(customer.phone, customer.id);
}

function findCustomerByPhone({ customersById, idsByPhone }: CustomerIndex, phone: string): Customer | undefined {
  const customer = customersById.get(idsByPhone.get(phone) ?? '');
  // idsByPhone also holds numbers that a pending edit has replaced.
  return customer?.phone === phone ? customer : undefined;
}

/** As on the server, a known phone number yields the existing customer, and customer.id resolves to it. */
function addCustomer(index: CustomerIndex, customer: Customer): void {
  if (index.customersById.has(customer.id)) return;
  const existingCustomer = customer.phone && findCustomerByPhone(index, customer.phone);
  if (existingCustomer) {
    saveCustomer(index, combineCustomerProfiles(existingCustomer, customer));
    saveCustomer(index, toMergedRecord(customer, existingCustomer.id));
  } else {
    saveCustomer(index, customer);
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

  const index: CustomerIndex = { customersById: new Map(), idsByPhone: new Map() };
  for (const customer of serverCustomers.values()) saveCustomer(index, customer);

  for (const mutation of mutations) {
    if (mutation.type === 'createCustomer') addCustomer(index, buildCustomer(mutation.body, store));
    if (mutation.type === 'updateCustomer') {
      const customer = resolveCustomer(index.customersById, mutation.customerId);
      if (customer?.status === 'active') saveCustomer(index, applyCustomerEdit(customer, mutation.body, store.regions));
    }
    for (const { customerId, amount } of listBalanceChanges(mutation)) {
      const customer = resolveCustomer(index.customersById, customerId);
      // Another device may have spent the balance. The server then applies only what is left.
      if (customer) saveCustomer(index, { ...customer, prepaidBalance: Math.max(0, customer.prepaidBalance + amount) });
    }
  }
  return index.customersById;
}
