import { findRegion } from '../customer/region';
import type { Customer } from '../customer/schemas';
import { toComparisonKey } from '../validation/normalizeText';
import type { Order } from './schemas';

type AddressedCustomer = Pick<Customer, 'address' | 'region'>;

export function isCustomerAddress(address: string | null, customer: AddressedCustomer | null | undefined): boolean {
  return address !== null && toComparisonKey(address) === toComparisonKey(customer?.address ?? '');
}

/** The customer's region, which staff may have chosen, applies only to the customer's own address. */
export function resolveOrderRegion(
  { fulfilment, address }: Pick<Order, 'fulfilment' | 'address'>,
  customer: AddressedCustomer | null,
  regions: string[],
): string | null {
  if (fulfilment !== 'delivery') return null;
  return findRegion(address, regions) ?? (customer && isCustomerAddress(address, customer) ? customer.region : null);
}

/** Returns the region to display and filter by. A pickup order has no address, and so uses its customer's region. */
export function getOrderRegion(order: Order): string | null {
  return order.fulfilment === 'delivery' ? order.region : order.customerRegion;
}
