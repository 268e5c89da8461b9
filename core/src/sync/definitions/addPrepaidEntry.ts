import { customerSchema, prepaidEntryRequestSchema, type PrepaidEntryRequest } from '../../customer/schemas';
import { DomainError } from '../../error/domainError';
import { getStatusAfterWrite, requireCustomer, requireCustomerForWrite } from '../customerRules';
import { assertOwner, type MutationDefinition } from '../mutationDefinition';

type Request = { customerId: string; body: PrepaidEntryRequest & { id: string } };

/** A top-up with its bonus, or an adjustment by the owner. */
export const addPrepaidEntry: MutationDefinition<Request> = {
  bodySchema: prepaidEntryRequestSchema,
  getRoute: ({ customerId }) => ({ method: 'POST', path: `/customers/${customerId}/prepaid-entries` }),
  listCreatedIds: ({ body }) => [body.id],
  listReferencedIds: ({ customerId }) => [customerId],

  applyMutation({ customerId, body }, context) {
    if (body.kind === 'adjustment') assertOwner(context.member);
    // A cancellation or a late top-up can leave an anonymized customer with a balance, which an adjustment pays out.
    const isPayout = body.amount < 0;
    const customer = isPayout
      ? requireCustomer(context.entities, customerId)
      : requireCustomerForWrite(context, customerId);

    const bonus = body.kind === 'top_up' ? (body.bonus ?? 0) : 0;
    const prepaidBalance = customer.prepaidBalance + body.amount + bonus;
    if (prepaidBalance < 0) throw new DomainError('insufficient_balance', { amount: customer.prepaidBalance });
    return { customers: [{ ...customer, status: getStatusAfterWrite(customer), prepaidBalance }] };
  },

  listConflicts({ id, body }, response) {
    const customer = customerSchema.safeParse(response).data;
    if (!customer || customer.status === 'active' || body.amount < 0) return [];
    return [{ id, kind: 'removedCustomerTopUp', customerId: customer.id, customerName: null, amount: body.amount }];
  },
};
