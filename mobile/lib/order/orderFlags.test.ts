import { listOrderFlags } from './orderFlags';

it.each([
  { status: 'new', amountPaid: 0, expected: ['unpaid'] },
  { status: 'ready', amountPaid: 6000, expected: ['paid'] },
  { status: 'completed', amountPaid: 1000, expected: ['unpaid'] },
  { status: 'completed', amountPaid: 6000, expected: [] },
  { status: 'cancelled', amountPaid: 0, expected: [] },
  { status: 'cancelled', amountPaid: 6000, expected: ['refundDue'] },
])('returns $expected for a $status order with $amountPaid of 6000 won paid', ({ status, amountPaid, expected }) => {
  expect(listOrderFlags({ status, amountPaid, amountDue: 6000 }, false)).toEqual(expected);
});
