import { z } from 'zod';
import { buildStockConflict } from '../../order/stockConflict';
import type { MutationDefinition } from '../mutationDefinition';
import { applyOrderChange, requireOrder, type OrderReference } from '../orderRules';

type Request = { order: { id: string }; body?: undefined };

export const resolveStockConflict: MutationDefinition<Request, { order: OrderReference }> = {
  bodySchema: z.undefined(),
  getRoute: ({ order }) => ({ method: 'DELETE', path: `/orders/${order.id}/stock-conflict` }),
  listCreatedIds: () => [],
  listReferencedIds: ({ order }) => [order.id],

  applyMutation(request, context) {
    const before = requireOrder(request, context);
    return applyOrderChange({ before, after: { ...before, ...buildStockConflict([]) } }, context);
  },
};
