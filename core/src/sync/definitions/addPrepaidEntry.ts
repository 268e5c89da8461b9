import { getEntryAmounts } from '../../customer/prepaidEntry';
import { customerSchema, prepaidEntryRequestSchema, type PrepaidEntryRequest } from '../../customer/schemas';
import { addToBalance, requireCustomer, requireCustomerForWrite } from '../customerRules';
import { assertOwner, type MutationDefinition } from '../mutationDefinition';

type Request = { customerId: string; body: PrepaidEntryRequest & { id: string } };

/** A top-up with its bonus, a withdrawal, or an adjustment by the owner. */
export const addPrepaidEntry: MutationDefinition<Request> = {
  bodySchema: prepaidEntryRequestSchema,
  getRoute: ({ customerId }) => ({ method: 'POST', path: `/customers/${customerId}/prepaid-entries` }),
  listCreatedIds: ({ body }) => [body.id],
  listReferencedIds: ({ customerId }) => [customerId],

  applyMutation({ customerId, body }, context) {
    if (body.kind === 'adjustment') assertOwner(context.member);
    const { amount, bonus } = getEntryAmounts(body);
    // A cancellation or a late top-up can leave an anonymized customer with a balance, which must be paid back.
    const customer =
      amount < 0 ? requireCustomer(context.entities, customerId) : requireCustomerForWrite(context, customerId);
    return { customers: [addToBalance(customer, amount + bonus)] };
  },

  listConflicts({ id, body }, response) {
    const customer = customerSchema.safeParse(response).data;
    if (!customer || customer.status === 'active' || getEntryAmounts(body).amount < 0) return [];
    return [{ id, kind: 'removedCustomerTopUp', customerId: customer.id, customerName: null, amount: body.amount }];
  },
};
