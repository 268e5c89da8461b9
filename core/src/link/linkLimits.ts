import type { Customer } from '../customer/schemas';
import { DomainError } from '../error/domainError';
import { matchesCustomerName } from '../order/customerMismatch';
import type { Order } from '../order/schemas';
import type { Store } from '../store/schemas';
import { LIMITS } from '../validation/limits';
import type { LinkOrderRequest } from './schemas';

export function getMaxLinkOrderTotal(store: Store): number {
  return store.maxLinkOrderTotal ?? LIMITS.defaultLinkOrderTotal;
}

export function assertLinkOrderTotal(order: Order, store: Store): void {
  const limit = getMaxLinkOrderTotal(store);
  if (order.total > limit) throw new DomainError('link_total_limit', { limit });
}

/** Requires the name too, so that a limit on new phone numbers does not reveal which numbers are known. */
export function isReturningCustomer(request: LinkOrderRequest, phoneOwner: Customer | undefined): boolean {
  return phoneOwner !== undefined && matchesCustomerName(request.name, phoneOwner);
}
