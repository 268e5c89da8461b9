import { markPrintedRequestSchema, type MarkPrintedRequest } from '../../order/printed';
import type { MutationDefinition } from '../mutationDefinition';
import { applyOrderChange, requireOrder, type OrderReference, type OrderRequest } from '../orderRules';

/** Stores the hash of what the device printed, which differs from the order's own hash if it has been edited since. */
export const markPrinted: MutationDefinition<OrderRequest<MarkPrintedRequest>, { order: OrderReference }> = {
  bodySchema: markPrintedRequestSchema,
  getRoute: ({ order }) => ({ method: 'PUT', path: `/orders/${order.id}/printed` }),
  listCreatedIds: () => [],
  listReferencedIds: ({ order }) => [order.id],

  applyMutation(request, context) {
    const before = requireOrder(request, context);
    return applyOrderChange({ before, after: { ...before, printedHash: request.body.printedHash } }, context);
  },
};
