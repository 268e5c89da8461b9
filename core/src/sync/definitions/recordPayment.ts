import { applyPayment, buildPayment, isDuplicatePayment, type PaymentBalance } from '../../order/payment';
import { paymentRequestSchema, type PaymentRequest } from '../../order/requests';
import { limitToNow, type MutationDefinition } from '../mutationDefinition';
import { findExcessRefund, findOverpayment, listOrderConflicts } from '../orderConflicts';
import { applyOrderChange, requireOrder, type OrderReference, type OrderRequest } from '../orderRules';

type Request = OrderRequest<PaymentRequest & { id: string; paidAt: string }>;

type DeviceFields = {
  order: OrderReference;
  /** The balance after the payment. Missing in a mutation of release 1.0.0. */
  expectedBalance?: PaymentBalance;
};

export const recordPayment: MutationDefinition<Request, DeviceFields> = {
  bodySchema: paymentRequestSchema,
  getRoute: ({ order }) => ({ method: 'POST', path: `/orders/${order.id}/payments` }),
  listCreatedIds: ({ body }) => [body.id],
  listReferencedIds: ({ order }) => [order.id],

  applyMutation(request, context) {
    const before = requireOrder(request, context);
    const { expectedAmountPaid = before.amountPaid, paidAt } = request.body;
    const authorship = { by: context.member.userId, at: limitToNow(paidAt, context.now) };
    const payment = buildPayment({ ...request.body, expectedAmountPaid }, authorship);
    if (before.payments.some(({ id }) => id === payment.id) || isDuplicatePayment(before, payment)) return {};

    return applyOrderChange({ before, after: applyPayment(before, payment) }, context);
  },

  listConflicts({ id, body, expectedBalance }, response) {
    if (!expectedBalance) return [];
    const findDifference = body.amount > 0 ? findOverpayment : findExcessRefund;
    return listOrderConflicts(id, response, (order) => [findDifference(order, expectedBalance)]);
  },
};
