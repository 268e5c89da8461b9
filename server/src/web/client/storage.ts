import type { RememberedOrder } from '../rememberedOrder';

const STORAGE_KEY = 'chanjang.customer';

/** `values` are by field name, and `orders` are newest first. isDeclined records that the customer cleared the checkbox. */
type StoredCustomer = { values?: Record<string, unknown>; orders?: RememberedOrder[]; isDeclined?: boolean };

/** Access to localStorage throws where the browser blocks it. */
export function readStoredCustomer(): StoredCustomer {
  try {
    return { ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') };
  } catch {
    return {};
  }
}

export function writeStoredCustomer(customer: StoredCustomer): void {
  try {
    localStorage.setItem(STORAGE_KEY, JSON.stringify(customer));
  } catch {
    // Storage is blocked or full. The order does not depend on it.
  }
}
