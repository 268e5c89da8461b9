import { expect, it } from 'vitest';
import { buildTestOrder } from '../../test/builders';
import { summarizeOrders } from './orderSummary';

it('leaves cancelled orders out of the count and the revenue', () => {
  const summary = summarizeOrders([buildTestOrder(), buildTestOrder({ status: 'cancelled' })]);

  expect(summary).toMatchObject({ orderCount: 1, revenue: 12_000, orderCountByStatus: { new: 1, cancelled: 1 } });
});
