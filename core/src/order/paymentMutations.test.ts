import { expect, it } from 'vitest';
import { AUTHORSHIP, buildTestOrder } from '../../test/builders';
import { allocatePayment, buildCompletionMutations, buildPaymentMutations } from './paymentMutations';

const { at } = AUTHORSHIP;
const generateId = () => 'payment-1';

it.each([
  [0, []],
  [5000, [5000]],
  [-5000, [-5000]],
  [25_000_000, [10_000_000, 10_000_000, 5_000_000]],
])('records the amount %d as the payments %j', (amount, expected) => {
  const mutations = buildPaymentMutations(buildTestOrder(), { amount, method: 'cash', paidAt: at }, generateId);

  expect(mutations.map(({ body }) => body.amount)).toEqual(expected);
});

it.each([
  [5000, [5000, 0]],
  [15_000, [10_000, 5000]],
  [25_000, [10_000, 15_000]],
])('allocates %d to orders with 10,000 and 12,000 outstanding as %j', (amount, expected) => {
  const orders = [buildTestOrder({ amountPaid: 2000 }), buildTestOrder()];

  expect(allocatePayment(orders, amount).map((allocation) => allocation.amount)).toEqual(expected);
});

it('pays the outstanding amount before the remaining status steps', () => {
  const order = buildTestOrder({ status: 'confirmed', amountPaid: 2000 });

  expect(buildCompletionMutations(order, { method: 'card', at }, generateId)).toMatchObject([
    { body: { amount: 10_000, method: 'card' } },
    { body: { status: 'ready' } },
    { body: { status: 'completed' } },
  ]);
});

it('completes without a payment when method is null', () => {
  const mutations = buildCompletionMutations(buildTestOrder({ status: 'ready' }), { method: null, at }, generateId);

  expect(mutations.map(({ type }) => type)).toEqual(['changeOrderStatus']);
});
