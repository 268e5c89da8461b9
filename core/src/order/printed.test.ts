import { expect, it } from 'vitest';
import { buildTestOrder } from '../../test/builders';
import { calculateSlipHash, isOrderPrinted, needsPrinting } from './printed';

const order = buildTestOrder({ fulfilment: 'delivery', address: '중동 101동 902호', memo: '덜 맵게' });
const printedOrder = { ...order, printedHash: calculateSlipHash(order) };

it.each([
  { lines: [{ ...order.lines[0], qty: 3 }] },
  { lines: [{ ...order.lines[0], note: '덜 맵게' }] },
  { lines: [{ ...order.lines[0], customUnitPrice: 5000 }] },
  { discount: 1000 },
  { fulfilment: 'pickup' },
  { address: '중동 101동 903호' },
  { memo: null },
  { requestedTime: '17:30' },
  { deliveryFee: 1000 },
  { customerName: '박서준' },
  { customerPhone: '01033334444' },
  { amountPaid: 5000 },
  { prepaidApplied: 5000, amountDue: 7000 },
])('counts an order as unprinted after the edit %j', (fields) => {
  expect(isOrderPrinted({ ...printedOrder, ...fields })).toBe(false);
});

it.each([{ number: 7 }, { status: 'ready' }, { amountPaid: 12_000 }, { memo: ' 덜 맵게\n' }])(
  'counts an order as printed after the change %j',
  (fields) => {
    expect(isOrderPrinted({ ...printedOrder, ...fields })).toBe(true);
  },
);

it.each([
  ['payment is voided', { amountPaid: 12_000 }],
  ['prepaid is returned', { prepaidApplied: 12_000, amountDue: 0 }],
])('counts an order that was printed as paid as unprinted after its %s', (_description, paidFields) => {
  const printedHash = calculateSlipHash({ ...order, ...paidFields });

  expect(isOrderPrinted({ ...order, printedHash })).toBe(false);
});

it.each([
  [{}, true],
  [{ memo: null }, false],
])('with a hash of release 1.0.0 and the edit %j, isOrderPrinted is %s', (fields, expected) => {
  expect(isOrderPrinted({ ...order, ...fields, printedHash: '5ce415ec' })).toBe(expected);
});

it('gives two orders with the same content different hashes', () => {
  expect(isOrderPrinted({ ...printedOrder, id: 'order-2' })).toBe(false);
});

it.each([
  ['ready', true],
  ['completed', false],
  ['cancelled', false],
])('needsPrinting of an unprinted %s order is %s', (status, expected) => {
  expect(needsPrinting({ ...order, status })).toBe(expected);
});
