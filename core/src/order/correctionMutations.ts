import type { Locale } from '../locale/locale';
import type { MutationInput } from '../sync/mutation';
import { toOrderReference } from '../sync/orderRules';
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

/** Lowers the total by what is outstanding. It is a correction, not a discount, so it can be voided in any status. */
export function buildWaiverMutation(
  order: Order,
  { id, locale }: { id: string; locale: Locale },
  authorship: Authorship,
): MutationInput<'correctOrder'> {
  const amount = calculatePaymentBalance(order).amountOutstanding;
  return buildCorrectionMutation(order, { id, amount, reason: WAIVER_REASON[locale], isWaiver: true }, authorship);
}
