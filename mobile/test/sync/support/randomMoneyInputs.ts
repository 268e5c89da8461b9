import { randomUUID } from 'node:crypto';
import { buildCorrectionMutation, NOT_VOIDED, toOrderReference } from '@chanjang/core';
import { buildTopUp } from './mutationInputs';

function getAuthorship(phone) {
  return { by: phone.getSessionState().account.member.userId, at: phone.getCurrentTime() };
}

export function buildRandomCorrection(random, phone, order) {
  const refundMethod = random.pickElement(['cash', order.customerId ? 'prepaid' : undefined]);
  const request = { id: randomUUID(), amount: Math.ceil(order.total / 2), reason: 'Spoiled', refundMethod };
  return buildCorrectionMutation(order, request, getAuthorship(phone));
}

export function listVoidBuilders(phone, order) {
  const fields = { order: toOrderReference(order), at: phone.getCurrentTime() };
  return [
    ...order.payments.map(({ id, amount }) => () => ({ ...fields, type: 'voidPayment', paymentId: id, amount })),
    ...order.corrections.map(({ id, amount }) => () => ({
      ...fields,
      type: 'voidCorrection',
      correctionId: id,
      amount,
    })),
  ];
}

/** Returns a top-up, a top-up with its void, or a withdrawal. */
export function buildRandomLedgerInput(random, phone, customerId) {
  const { by, at } = getAuthorship(phone);
  const topUp = buildTopUp(customerId, 5000);
  const entry = { ...topUp.body, ...NOT_VOIDED, customerId, bonus: 0, orderId: null, createdBy: by, createdAt: at };
  return random.pickElement([
    topUp,
    [topUp, { type: 'voidPrepaidEntry', entry, at }],
    { ...topUp, body: { ...topUp.body, kind: 'withdrawal', amount: 2000 } },
  ]);
}
