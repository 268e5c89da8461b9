import { buildMergedCustomer } from '../../customer/buildMergedCustomer';
import { buildCustomer } from '../../customer/editCustomer';
import { toMergedRecord } from '../../customer/mergeCustomers';
import { createCustomerRequestSchema, customerSchema, type CreateCustomerRequest } from '../../customer/schemas';
import { DomainError } from '../../error/domainError';
import { LIMITS } from '../../validation/limits';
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

    const mergedCustomer = buildMergedCustomer(phoneOwner, customer, entities.store.locale);
    if ((mergedCustomer.note ?? '').length > LIMITS.combinedNoteLength) throw new DomainError('combined_note_too_long');
    return { customers: [mergedCustomer, toMergedRecord(customer, phoneOwner.id)] };
  },

  listConflicts({ id, body }, response) {
    const customer = customerSchema.safeParse(response).data;
    if (!customer || customer.id === body.id) return [];
    if (customer.name === body.name && (!body.address || customer.address === body.address)) return [];
    return [
      { id, kind: 'customerMerged', customerId: customer.id, customerName: body.name, existingName: customer.name },
    ];
  },
};
