import { randomUUID } from 'node:crypto';
import type { CorrectionRequest, MutationRequest, PaymentRequest } from '@chanjang/core';
import { loadCustomers } from '../customers/ruleRows';
import type { MutationContext } from '../sync/executeMutation';
import { changeOrder } from './changeOrder';

/** A phone that is online gets the server's time. Any other client may record a payment of an earlier time. */
export function recordPayment(context: MutationContext, orderId: string, request: PaymentRequest): Promise<string> {
  const { isQueued, isSavedOffline, now } = context;
  const requestedTime = isQueued && !isSavedOffline ? undefined : request.paidAt;
  const body = { ...request, id: request.id ?? randomUUID(), paidAt: requestedTime ?? now.toISOString() };
  return changeOrder(context, { type: 'recordPayment', order: { id: orderId }, body });
}

export function correctOrder(context: MutationContext, orderId: string, request: CorrectionRequest): Promise<string> {
  const body = { ...request, id: request.id ?? randomUUID() };
  return changeOrder(context, { type: 'correctOrder', order: { id: orderId }, body }, { deviceTime: body.createdAt });
}

/** Loads the customer, because a void that would make the balance negative is rejected. */
export function voidOrderEntry(
  context: MutationContext,
  request: MutationRequest<'voidPayment' | 'voidCorrection'>,
): Promise<string> {
  return changeOrder(context, request, {
    loadRows: async (order) => ({ customers: await loadCustomers(context, [order.customerId]) }),
    deviceTime: request.at,
  });
}
