import { buildCustomer } from '../../customer/editCustomer';
import { combineCustomerProfiles, toMergedRecord } from '../../customer/mergeCustomers';
import { createCustomerRequestSchema, type CreateCustomerRequest } from '../../customer/schemas';
import type { MutationDefinition } from '../mutationDefinition';

/** A known phone number yields the existing customer. body.id then resolves to that customer too. */
export const createCustomer: MutationDefinition<{ body: CreateCustomerRequest & { id: string } }> = {
  bodySchema: createCustomerRequestSchema,
  getRoute: () => ({ method: 'POST', path: '/customers' }),
  isCreation: true,
  listCreatedIds: ({ body }) => [body.id],
  listReferencedIds: () => [],

  applyMutation({ body }, { entities }) {
    if (entities.findCustomer(body.id)) return {};

    const customer = buildCustomer(body, entities.store);
    const phoneOwner = customer.phone && entities.findCustomerByPhone(customer.phone);
    if (!phoneOwner) return { customers: [customer] };
    return { customers: [combineCustomerProfiles(phoneOwner, customer), toMergedRecord(customer, phoneOwner.id)] };
  },
};
