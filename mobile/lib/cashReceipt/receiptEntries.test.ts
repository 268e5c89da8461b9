import { groupReceiptEntries } from './receiptEntries';

function buildEntry(id, { paidAt = '2027-01-06T01:00:00.000Z', undoAmount = 0, ...fields } = {}) {
  const order = {
    id,
    customerId: 'office',
    status: 'completed',
    amountDue: 6000,
    amountPaid: 6000,
    payments: [{ amount: 6000, method: 'transfer', paidAt, voidedAt: null }],
    cashReceiptNumber: '1234567890',
    cashReceiptAmount: undoAmount,
    ...fields,
  };
  return { order, undoAmount };
}

const listGroupSizes = (entries) => groupReceiptEntries(entries).map((group) => group.entries.length);

it('groups the orders that a customer paid on one date', () => {
  expect(listGroupSizes([buildEntry('first'), buildEntry('second')])).toEqual([2]);
});

it.each([
  ['another payment date', { paidAt: '2027-01-06T15:00:00.000Z' }],
  ['another number', { cashReceiptNumber: '01012345678' }],
  ['another customer', { customerId: 'clinic' }],
  ['a receipt to cancel', { undoAmount: 8000 }],
])('separates an order with %s', (_description, fields) => {
  expect(listGroupSizes([buildEntry('first'), buildEntry('second', fields)])).toEqual([1, 1]);
});
