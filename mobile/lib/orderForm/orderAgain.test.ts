import { buildTestOrderMutation } from '@chanjang/core/test/builders';

import { buildOrderAgainInput } from './orderAgain';

const MENU_ITEMS = [{ id: 'next-japchae', name: 'Japchae' }];

function orderAgain(fields) {
  const lines = [
    { menuItemId: 'japchae', qty: 3, freeQty: 1, note: 'Mild' },
    { menuItemId: 'kimchi', qty: 1 },
  ];
  const { expectedOrder } = buildTestOrderMutation({ lines, manualDiscount: 1000 });
  return buildOrderAgainInput({ ...expectedOrder, ...fields }, MENU_ITEMS);
}

it('keeps the free units and the discount of a cancelled order', () => {
  expect(orderAgain({ status: 'cancelled' }).input).toMatchObject({
    quantities: { 'next-japchae': 3 },
    lineOptions: { 'next-japchae': { freeQty: 1, note: 'Mild' } },
    discount: { value: 1000 },
  });
});

it('omits the free units and the discount of a completed order', () => {
  expect(orderAgain({ status: 'completed' }).input).toMatchObject({
    quantities: { 'next-japchae': 2 },
    lineOptions: { 'next-japchae': { freeQty: 0, note: 'Mild' } },
    discount: { value: 0 },
  });
});

it('names the items that the menu lacks', () => {
  expect(orderAgain({}).missingNames).toEqual(['Kimchi']);
});

it('omits the customer of an order with hasCustomerMismatch', () => {
  expect(orderAgain({ customerId: 'kim', hasCustomerMismatch: true }).input.customer).toEqual({ kind: 'none' });
});
