import { DomainError, type Customer } from '@chanjang/core';
import type { MutationContext } from '../sync/executeMutation';
import { getCustomer, updateCustomerRow } from './queries';

/**
 * Returns the customer to which a new order or top-up is attached. A removed customer is refused, unless the write was
 * saved offline: its amounts are then recorded against the anonymized record.
 */
export async function getCustomerForWrite(context: MutationContext, customerId: string): Promise<Customer> {
  const customer = await getCustomer(context.transaction, context.store.id, customerId);
  if (customer.status === 'active') return customer;
  if (!context.isSavedOffline) throw new DomainError('customer_removed');

  const anonymizedCustomer: Customer = { ...customer, status: 'anonymized' };
  await updateCustomerRow(context, anonymizedCustomer);
  return anonymizedCustomer;
}
