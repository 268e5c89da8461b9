import { applyCustomerEdit } from '../../customer/editCustomer';
import { updateCustomerRequestSchema, type UpdateCustomerRequest } from '../../customer/schemas';
import { DomainError } from '../../error/domainError';
import { requireCustomer } from '../customerRules';
import type { MutationDefinition } from '../mutationDefinition';

export const updateCustomer: MutationDefinition<{ customerId: string; body: UpdateCustomerRequest }> = {
  bodySchema: updateCustomerRequestSchema,
  getRoute: ({ customerId }) => ({ method: 'PATCH', path: `/customers/${customerId}` }),
  listCreatedIds: () => [],
  listReferencedIds: ({ customerId }) => [customerId],

  applyMutation({ customerId, body }, { entities }) {
    const customer = requireCustomer(entities, customerId);
    if (customer.status !== 'active') throw new DomainError('customer_removed');

    const phoneOwner = body.phone && entities.findCustomerByPhone(body.phone);
    if (phoneOwner && phoneOwner.id !== customer.id) throw new DomainError('phone_in_use', { name: phoneOwner.name });
    return { customers: [applyCustomerEdit(customer, body, entities.store.regions)] };
  },
};
