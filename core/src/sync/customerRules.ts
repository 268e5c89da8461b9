import type { Customer } from '../customer/schemas';
import { DomainError } from '../error/domainError';
import { requireEntity, type EntityReader } from './entities';
import type { RuleContext } from './mutationDefinition';

/** Returns the customer with customerId or, for a merged record, the customer that it was merged into. */
export function requireCustomer(entities: EntityReader, customerId: string): Customer {
  const customer = requireEntity(entities.findCustomer(customerId));
  return customer.mergedIntoId ? requireCustomer(entities, customer.mergedIntoId) : customer;
}

/** Rejects a removed customer, unless the order or top-up was saved offline: its amounts must still be recorded. */
export function requireCustomerForWrite({ entities, isSavedOffline }: RuleContext, customerId: string): Customer {
  const customer = requireCustomer(entities, customerId);
  if (customer.status !== 'active' && !isSavedOffline) throw new DomainError('customer_removed');
  return customer;
}

/** Rejects a negative result. A deleted customer has no amounts, so a late write makes it an anonymized customer. */
export function addToBalance(customer: Customer, amount: number): Customer {
  const prepaidBalance = customer.prepaidBalance + amount;
  if (prepaidBalance < 0) throw new DomainError('insufficient_balance', { amount: customer.prepaidBalance });
  return { ...customer, prepaidBalance, status: customer.status === 'deleted' ? 'anonymized' : customer.status };
}
