import { listDisplayedCustomerValues } from '../customer/customerEdits';
import type { Customer, UpdateCustomerRequest } from '../customer/schemas';
import type { MutationInput } from './mutation';

/** `customer` has the values that the user saw before the edit. */
export function buildUpdateCustomerMutation(
  customer: Customer,
  body: UpdateCustomerRequest,
): MutationInput<'updateCustomer'> {
  return {
    type: 'updateCustomer',
    customerId: customer.id,
    body,
    displayedValues: listDisplayedCustomerValues(customer, body),
  };
}
