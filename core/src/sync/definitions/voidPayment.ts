import { z } from 'zod';
import { applyPaymentVoid } from '../../order/payment';
import type { VoidQuery } from '../../order/requests';
import { requireEntity } from '../entities';
import type { MutationDefinition } from '../mutationDefinition';
import { applyOrderChange, requireOrder, type OrderReference } from '../orderRules';
import { authorizeVoid, getVoidRoute } from '../voidRules';

type Request = VoidQuery & { order: { id: string }; paymentId: string; body?: undefined };

export const voidPayment: MutationDefinition<Request, { order: OrderReference; amount: number }> = {
  bodySchema: z.undefined(),
  getRoute: (request) => getVoidRoute(`/orders/${request.order.id}/payments/${request.paymentId}`, request),
  listCreatedIds: () => [],
  listReferencedIds: ({ order, paymentId }) => [order.id, paymentId],

  applyMutation(request, context) {
    const before = requireOrder(request, context);
    const payment = requireEntity(before.payments.find(({ id }) => id === request.paymentId));
    if (payment.voidedAt !== null) return {};

    const authorship = authorizeVoid({ by: payment.createdBy, at: payment.paidAt }, request, context);
    return applyOrderChange({ before, after: applyPaymentVoid(before, payment, authorship) }, context);
  },
};
