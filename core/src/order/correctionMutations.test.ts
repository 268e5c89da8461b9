import { expect, it } from 'vitest';
import { AUTHORSHIP, buildTestOrder } from '../../test/builders';
import { buildWaiverMutation, canWaiveRest } from './correctionMutations';

const OPTIONS = {
  customer: null,
  store: { locale: 'en', regions: [], defaultDeliveryFee: 0, freeDeliveryThreshold: null },
  authorship: AUTHORSHIP,
};

it.each([
  ['ready', { type: 'updateOrder', body: { manualDiscount: 500 } }],
  ['completed', { type: 'correctOrder', body: { amount: 500, reason: 'Rest waived' } }],
])('waives the rest of a %s order', (status, expected) => {
  const order = buildTestOrder({ status, amountPaid: 11_500 });

  expect(buildWaiverMutation(order, OPTIONS, () => 'correction-1')).toMatchObject(expected);
});

it('cannot waive the delivery fee of an open order', () => {
  expect(canWaiveRest(buildTestOrder({ deliveryFee: 3000, total: 15_000, amountDue: 15_000 }))).toBe(false);
});
