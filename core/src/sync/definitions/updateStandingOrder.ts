import { updateStandingOrderRequestSchema, type UpdateStandingOrderRequest } from '../../standingOrder/requests';
import { requireEntity } from '../entities';
import type { MutationDefinition } from '../mutationDefinition';
import { applyStandingOrderChange } from '../standingOrderRules';

type Request = { standingOrderId: string; body: UpdateStandingOrderRequest };

export const updateStandingOrder: MutationDefinition<Request, { customerId: string }> = {
  bodySchema: updateStandingOrderRequestSchema,
  getRoute: ({ standingOrderId }) => ({ method: 'PATCH', path: `/standing-orders/${standingOrderId}` }),
  listCreatedIds: () => [],
  listReferencedIds: ({ standingOrderId, body }) => [standingOrderId, ...(body.lines ?? []).map((line) => line.dishId)],

  applyMutation: ({ standingOrderId, body }, context) =>
    applyStandingOrderChange(requireEntity(context.entities.findStandingOrder(standingOrderId)), body, context),
};
