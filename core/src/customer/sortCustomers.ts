import type { CustomerSort } from './listSchemas';
import type { Customer } from './schemas';

/** Code point order is dictionary order for Hangul, and localeCompare is slow on Hermes. */
function compareText(left: string, right: string): number {
  return left === right ? 0 : left < right ? -1 : 1;
}

const COMPARATORS: Record<CustomerSort, (left: Customer, right: Customer) => number> = {
  lastOrder: (left, right) => compareText(right.lastOrderAt ?? '', left.lastOrderAt ?? ''),
  totalSpent: (left, right) => right.totalSpent - left.totalSpent,
};

/** Returns the latest order or the largest total first, and ties by name. */
export function sortCustomers(customers: Customer[], sort: CustomerSort): Customer[] {
  return [...customers].sort((left, right) => COMPARATORS[sort](left, right) || compareText(left.name, right.name));
}
