import { cashReceiptRequestSchema, type CashReceiptRequest } from '../../order/cashReceipt';
import type { MutationDefinition } from '../mutationDefinition';
import { applyOrderChange, requireOrder, type OrderReference, type OrderRequest } from '../orderRules';

/** Sets the sum of the receipts instead of adding to it, so a receipt that two devices record counts once. */
export const recordCashReceipt: MutationDefinition<OrderRequest<CashReceiptRequest>, { order: OrderReference }> = {
  bodySchema: cashReceiptRequestSchema,
  getRoute: ({ order }) => ({ method: 'PUT', path: `/orders/${order.id}/cash-receipt` }),
  listCreatedIds: () => [],
  listReferencedIds: ({ order }) => [order.id],

  applyMutation(request, context) {
    const before = requireOrder(request, context);
    return applyOrderChange({ before, after: { ...before, cashReceiptAmount: request.body.amount } }, context);
  },
};
