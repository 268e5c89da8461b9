import { DomainError } from '../../error/domainError';
import { applyPayment } from '../../order/payment';
import { paymentRequestSchema, type PaymentRequest } from '../../order/requests';
import { limitToNow, type MutationDefinition } from '../mutationDefinition';
import { applyOrderChange, requireOrder, type OrderReference, type OrderRequest } from '../orderRules';

type Request = OrderRequest<PaymentRequest & { id: string; paidAt: string }>;

export const recordPayment: MutationDefinition<Request, { order: OrderReference }> = {
  bodySchema: paymentRequestSchema,
  getRoute: ({ order }) => ({ method: 'POST', path: `/orders/${order.id}/payments` }),
  listCreatedIds: ({ body }) => [body.id],
  listReferencedIds: ({ order }) => [order.id],

  applyMutation(request, context) {
    const { id, amount, method } = request.body;
    const paidAt = limitToNow(request.body.paidAt, context.now);
    const before = requireOrder(request, context);
    if (before.payments.some((payment) => payment.id === id)) return {};
    if (before.amountPaid + amount < 0) throw new DomainError('refund_exceeds_payments', { amount: before.amountPaid });

    const after = applyPayment(before, { id, amount, method, paidAt, createdBy: context.member.userId });
    return applyOrderChange({ before, after }, context);
  },
};
