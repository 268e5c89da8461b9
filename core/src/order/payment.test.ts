import { expect, it } from 'vitest';
import { calculatePaymentBalance } from './payment';

it.each([
  ['new', 2000, { amountCollected: 2000, amountOutstanding: 3000, refundDue: 0 }],
  ['completed', 7000, { amountCollected: 5000, amountOutstanding: 0, refundDue: 2000 }],
  ['cancelled', 2000, { amountCollected: 0, amountOutstanding: 0, refundDue: 2000 }],
])('splits a %s order with 5,000 due and %i paid', (status, amountPaid, expected) => {
  expect(calculatePaymentBalance({ status, amountDue: 5000, amountPaid })).toEqual(expected);
});
