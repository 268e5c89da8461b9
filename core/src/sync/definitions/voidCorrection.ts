import { z } from 'zod';
import { applyCorrectionVoid } from '../../order/correction';
import type { VoidQuery } from '../../order/requests';
import { requireEntity } from '../entities';
import type { MutationDefinition } from '../mutationDefinition';
import { applyOrderChange, requireOrder, type OrderReference } from '../orderRules';
import { authorizeVoid, getVoidRoute } from '../voidRules';

type Request = VoidQuery & { order: { id: string }; correctionId: string; body?: undefined };

export const voidCorrection: MutationDefinition<Request, { order: OrderReference; amount: number }> = {
  bodySchema: z.undefined(),
  getRoute: (request) => getVoidRoute(`/orders/${request.order.id}/corrections/${request.correctionId}`, request),
  listCreatedIds: () => [],
  listReferencedIds: ({ order, correctionId }) => [order.id, correctionId],

  applyMutation(request, context) {
    const before = requireOrder(request, context);
    const correction = requireEntity(before.corrections.find(({ id }) => id === request.correctionId));
    if (correction.voidedAt !== null) return {};

    const authorship = authorizeVoid({ by: correction.createdBy, at: correction.createdAt }, request, context);
    return applyOrderChange({ before, after: applyCorrectionVoid(before, correction, authorship) }, context);
  },
};
