import { DomainError } from '../error/domainError';
import { deriveRefundId } from '../id/derivedIds';
import { applyPayment, applyPaymentVoid, buildPayment, calculatePaymentBalance } from './payment';
import { priceOrder } from './pricing';
import type { CorrectionRequest } from './requests';
import type { Authorship, Correction, Order } from './schemas';
import { NOT_VOIDED, omitVoided, toVoidFields } from './voiding';

type CorrectionSplit = { outstandingReduction: number; prepaidReturned: number; refundAmount: number };

/** A correction first lowers what is outstanding, then returns prepaid. The rest is money to refund. */
export function splitCorrection(order: Order, amount: number): CorrectionSplit {
  const outstandingReduction = Math.min(amount, calculatePaymentBalance(order).amountOutstanding);
  const prepaidReturned = Math.min(amount - outstandingReduction, order.prepaidApplied);
  return { outstandingReduction, prepaidReturned, refundAmount: amount - outstandingReduction - prepaidReturned };
}

export function countCorrectedQty(order: Order, menuItemId: string): number {
  return omitVoided(order.corrections)
    .flatMap((correction) => correction.lines)
    .filter((line) => line.menuItemId === menuItemId)
    .reduce((sum, line) => sum + line.qty, 0);
}

function replaceCorrections(order: Order, corrections: Correction[], prepaidApplied: number): Order {
  const correctionAmount = omitVoided(corrections).reduce((sum, { amount }) => sum + amount, 0);
  const price = priceOrder({ ...order, correctionAmount });
  return { ...order, ...price, corrections, prepaidApplied, amountDue: price.total - prepaidApplied };
}

/** Appends the correction and, with request.refundMethod, its refund. Throws a DomainError when a precondition fails. */
export function applyCorrection(
  order: Order,
  request: CorrectionRequest & { id: string },
  authorship: Authorship,
): Order {
  const { id, reason, lines = [], refundMethod, isWaiver } = request;
  // Another device may have waived or collected the same amount.
  const amount = isWaiver ? splitCorrection(order, request.amount).outstandingReduction : request.amount;
  if (amount === 0) return order;
  if (order.status !== 'completed' && !isWaiver) throw new DomainError('order_not_completed');
  if (order.total === 0) throw new DomainError('order_fully_corrected');
  if (amount > order.total) throw new DomainError('correction_exceeds_total', { amount: order.total });

  const { prepaidReturned, refundAmount } = splitCorrection(order, amount);
  const refundFields = { id: deriveRefundId(id), amount: -refundAmount, expectedAmountPaid: order.amountPaid };
  const refund =
    refundMethod && refundAmount > 0 ? buildPayment({ ...refundFields, method: refundMethod }, authorship) : null;
  const correction: Correction = {
    id,
    amount,
    reason,
    lines,
    prepaidReturned,
    refundPaymentId: refund?.id ?? null,
    createdBy: authorship.by,
    createdAt: authorship.at,
    ...NOT_VOIDED,
  };
  const corrections = [...order.corrections, correction];
  const correctedOrder = replaceCorrections(order, corrections, order.prepaidApplied - prepaidReturned);
  assertValidLines(correctedOrder, correction);
  return refund ? applyPayment(correctedOrder, refund) : correctedOrder;
}

function assertValidLines(correctedOrder: Order, correction: Correction): void {
  for (const { menuItemId } of correction.lines) {
    const line = correctedOrder.lines.find((candidate) => candidate.menuItemId === menuItemId);
    if (!line) throw new DomainError('not_found');
    if (countCorrectedQty(correctedOrder, menuItemId) > line.qty) {
      throw new DomainError('correction_exceeds_qty', { name: line.nameSnapshot });
    }
  }
}

/** Restores the total, takes the returned prepaid again and voids the refund that was recorded with `correction`. */
export function applyCorrectionVoid(order: Order, correction: Correction, authorship: Authorship): Order {
  const voidedCorrection = { ...correction, ...toVoidFields(authorship) };
  const corrections = order.corrections.map((other) => (other.id === correction.id ? voidedCorrection : other));
  const restoredOrder = replaceCorrections(order, corrections, order.prepaidApplied + correction.prepaidReturned);
  const refund = omitVoided(order.payments).find(({ id }) => id === correction.refundPaymentId);
  return refund ? applyPaymentVoid(restoredOrder, refund, authorship) : restoredOrder;
}
