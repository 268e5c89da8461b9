import type { MutationInput } from '../sync/mutation';
import { buildUpdateOrderMutation } from '../sync/orderMutations';
import { toOrderReference } from '../sync/orderRules';
import type { Store } from '../store/schemas';
import type { OrderCustomer } from './buildOrder';
import { applyCorrection } from './correction';
import { calculatePaymentBalance } from './payment';
import type { CorrectionRequest } from './requests';
import type { Authorship, Order } from './schemas';

const WAIVER_REASON = { en: 'Rest waived', ko: '남은 금액 안 받음' };

/** Throws a DomainError when a precondition fails. */
export function buildCorrectionMutation(
  order: Order,
  request: CorrectionRequest & { id: string },
  authorship: Authorship,
): MutationInput<'correctOrder'> {
  const expectedOrder = applyCorrection(order, request, authorship);
  return {
    type: 'correctOrder',
    order: toOrderReference(order),
    body: { ...request, createdAt: authorship.at },
    expectedTotal: expectedOrder.total,
    expectedBalance: calculatePaymentBalance(expectedOrder),
    expectedRefundAmount: order.amountPaid - expectedOrder.amountPaid,
  };
}

type WaiverOptions = { customer: OrderCustomer | null; store: Store; authorship: Authorship };

/** The rest of an open order becomes a discount, which cannot cover a delivery fee. */
export function canWaiveRest(order: Order): boolean {
  const { amountOutstanding } = calculatePaymentBalance(order);
  return (
    amountOutstanding > 0 && (order.status === 'completed' || amountOutstanding <= order.subtotal - order.discount)
  );
}

/** Lowers the total by what is outstanding: with a correction if `order` is completed, and otherwise with a discount. */
export function buildWaiverMutation(
  order: Order,
  { customer, store, authorship }: WaiverOptions,
  generateId: () => string,
): MutationInput<'correctOrder' | 'updateOrder'> {
  const amount = calculatePaymentBalance(order).amountOutstanding;
  if (order.status === 'completed') {
    return buildCorrectionMutation(
      order,
      { id: generateId(), amount, reason: WAIVER_REASON[store.locale] },
      authorship,
    );
  }
  const request = { manualDiscount: order.manualDiscount + amount };
  return buildUpdateOrderMutation(order, { request, menuItems: [], customer, store, editedAt: authorship.at });
}
