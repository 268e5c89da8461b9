import { buildEmptyStandingOrder } from '../../standingOrder/editStandingOrder';
import { createStandingOrderRequestSchema, type CreateStandingOrderRequest } from '../../standingOrder/requests';
import { requireCustomer } from '../customerRules';
import type { MutationDefinition } from '../mutationDefinition';
import { applyStandingOrderChange } from '../standingOrderRules';

export const createStandingOrder: MutationDefinition<{ body: CreateStandingOrderRequest & { id: string } }> = {
  bodySchema: createStandingOrderRequestSchema,
  getRoute: () => ({ method: 'POST', path: '/standing-orders' }),
  isCreation: true,
  listCreatedIds: ({ body }) => [body.id],
  listReferencedIds: ({ body }) => [body.customerId, ...body.lines.map((line) => line.dishId)],

  applyMutation({ body: { id, customerId, ...fields } }, context) {
    if (context.entities.findStandingOrder(id)) return {};
    const customer = requireCustomer(context.entities, customerId);
    return applyStandingOrderChange(buildEmptyStandingOrder(id, customer.id, fields.startsOn), fields, context);
  },
};
