import { toComparisonKey } from '../validation/normalizeText';
import type { OrderCustomer } from './buildOrder';
import type { Fulfilment } from './schemas';

type SubmittedIdentity = { name: string; fulfilment: Fulfilment; address?: string | null };

export function matchesCustomerName(name: string, customer: OrderCustomer): boolean {
  return [customer.name, ...customer.aliases].map(toComparisonKey).includes(toComparisonKey(name));
}

function matchesCustomer({ name, fulfilment, address }: SubmittedIdentity, customer: OrderCustomer): boolean {
  if (!matchesCustomerName(name, customer)) return false;
  return fulfilment === 'pickup' || toComparisonKey(address ?? '') === toComparisonKey(customer.address ?? '');
}

/** A phone number alone never spends a balance: the name, and the address of a delivery, must match too. */
export function isCustomerMismatch(identity: SubmittedIdentity, customer: OrderCustomer): boolean {
  return customer.prepaidBalance > 0 && !matchesCustomer(identity, customer);
}
