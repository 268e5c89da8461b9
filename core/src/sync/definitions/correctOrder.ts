import { applyCorrection } from '../../order/correction';
import type { PaymentBalance } from '../../order/payment';
import { correctionRequestSchema, type CorrectionRequest } from '../../order/requests';
import type { Order } from '../../order/schemas';
import type { OrderDifference } from '../conflicts';
import { getAuthorship, type MutationDefinition } from '../mutationDefinition';
import { findAmountDifference, findOverpayment, listOrderConflicts } from '../orderConflicts';
import { applyOrderChange, requireOrder, type OrderReference, type OrderRequest } from '../orderRules';

type Request = OrderRequest<CorrectionRequest & { id: string }>;

/** The expected values are those after the correction. */
type DeviceFields = {
  order: OrderReference;
  expectedTotal: number;
  expectedBalance: PaymentBalance;
  expectedRefundAmount: number;
};

function findRefundDifference(order: Order, correctionId: string, expectedAmount: number): OrderDifference | null {
  const correction = order.corrections.find(({ id }) => id === correctionId);
  const refund = order.payments.find(({ id }) => id === correction?.refundPaymentId);
  const actualAmount = refund ? -refund.amount : 0;
  return actualAmount === expectedAmount ? null : { kind: 'refund', expectedAmount, actualAmount };
}

export const correctOrder: MutationDefinition<Request, DeviceFields> = {
  bodySchema: correctionRequestSchema,
  getRoute: ({ order }) => ({ method: 'POST', path: `/orders/${order.id}/corrections` }),
  listCreatedIds: ({ body }) => [body.id],
  listReferencedIds: ({ order }) => [order.id],

  applyMutation(request, context) {
    const { body } = request;
    const before = requireOrder(request, context);
    if (before.corrections.some(({ id }) => id === body.id)) return {};

    // An offline device has already returned the money, also for a line that the stored order lacks.
    const lines = body.lines?.filter(
      ({ menuItemId }) => !context.isSavedOffline || before.lines.some((line) => line.menuItemId === menuItemId),
    );
    const after = applyCorrection(before, { ...body, lines }, getAuthorship(context, body.createdAt));
    return after === before ? {} : applyOrderChange({ before, after }, context);
  },

  listConflicts: ({ id, body, expectedTotal, expectedBalance, expectedRefundAmount }, response) =>
    listOrderConflicts(id, response, (order) => [
      findAmountDifference(order, 'total', expectedTotal),
      findRefundDifference(order, body.id, expectedRefundAmount),
      findOverpayment(order, expectedBalance),
    ]),
};
