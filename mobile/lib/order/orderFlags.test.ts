import { listOrderFlags } from './orderFlags';

it.each([
  { status: 'new', amountPaid: 0, expected: ['unpaid'] },
  { status: 'ready', amountPaid: 6000, expected: ['paid'] },
  { status: 'completed', amountPaid: 1000, expected: ['unpaid'] },
  { status: 'completed', amountPaid: 6000, expected: [] },
  { status: 'cancelled', amountPaid: 0, expected: [] },
  { status: 'cancelled', amountPaid: 6000, expected: ['refundDue'] },
])('returns $expected for a $status order with $amountPaid of 6000 won paid', ({ status, amountPaid, expected }) => {
  expect(listOrderFlags({ status, amountPaid, amountDue: 6000, editEvents: [] }, false)).toEqual(expected);
});

it.each([
  { status: 'new', expected: ['unpaid', 'changedByCustomer'] },
  { status: 'confirmed', expected: ['unpaid'] },
])('returns $expected for a $status order that its customer has changed', ({ status, expected }) => {
  const editEvents = [{ by: 'customer', mutationId: 'change-1' }];

  expect(listOrderFlags({ status, amountPaid: 0, amountDue: 6000, editEvents }, false)).toEqual(expected);
});
