import type { RememberedOrder } from '../rememberedOrder';

const STORAGE_KEY = 'chanjang.customer';

type StoredCustomer = {
  /** By field name. */
  values?: Record<string, unknown>;
  /** Newest first. */
  orders?: RememberedOrder[];
  /** The next unknown confirmation belongs to this browser's order. Any other was forwarded. */
  isAwaitingConfirmation?: boolean;
  /** The customer cleared "Remember my details". */
  isDeclined?: boolean;
};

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
