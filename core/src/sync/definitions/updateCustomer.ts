import { editedCustomerSchema } from '../../customer/customerEdits';
import { applyCustomerEdit } from '../../customer/editCustomer';
import { listPhones } from '../../customer/phone';
import { updateCustomerRequestSchema, type UpdateCustomerRequest } from '../../customer/schemas';
import { listOverwrites, type DisplayedValue } from '../../edit/fieldEdits';
import { DomainError } from '../../error/domainError';
import { requireCustomer } from '../customerRules';
import type { MutationDefinition } from '../mutationDefinition';

type Request = { customerId: string; body: UpdateCustomerRequest };

export const updateCustomer: MutationDefinition<Request, { displayedValues?: DisplayedValue[] }> = {
  bodySchema: updateCustomerRequestSchema,
  getRoute: ({ customerId }) => ({ method: 'PATCH', path: `/customers/${customerId}` }),
  listCreatedIds: () => [],
  listReferencedIds: ({ customerId }) => [customerId],

  applyMutation({ customerId, body }, { entities }) {
    const customer = requireCustomer(entities, customerId);
    if (customer.status !== 'active') throw new DomainError('customer_removed');

    const phoneOwner = listPhones(body)
      .map(entities.findCustomerByPhone)
      .find((owner) => owner && owner.id !== customer.id);
    if (phoneOwner) throw new DomainError('phone_in_use', { name: phoneOwner.name });
    return { customers: [applyCustomerEdit(customer, body, entities.store.regions)] };
  },

  listConflicts({ id, displayedValues }, response) {
    const customer = editedCustomerSchema.safeParse(response).data;
    if (!customer || !displayedValues) return [];
    const edits = listOverwrites(customer.editEvents, id, displayedValues);
    if (edits.length === 0) return [];
    return [{ id, kind: 'customerOverwrite', customerId: customer.id, customerName: customer.name, edits }];
  },
};
