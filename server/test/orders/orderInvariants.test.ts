import { buildOrderRequest } from '@chanjang/dev/test/shopFixture';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createOpenShop } from '../support/openShop';
import { listInvariantViolations } from '@chanjang/dev/test/storeInvariants';
import { database } from '../support/testServer';

/** Each operation resolves to its last response. The server may reject any of them. */
const OPERATIONS = {
  create: ({ shop, customer, quantities, headers }) => {
    const fields = { customerId: customer.id, lines: shop.toLines(...quantities.map((qty) => qty || null)) };
    return shop.owner.send('POST', '/orders', buildOrderRequest(shop.menuDay, fields), headers);
  },
  createByLink: ({ shop, customer, amount }) =>
    shop.submitLinkOrder(shop.menuDay, { phone: customer.phone, name: amount > 0 ? customer.name : 'Other' }),
  editLines: ({ shop, order, quantities, headers }) =>
    shop.editOrder(order, { lines: shop.toLines(...quantities) }, headers),
  editDelivery: ({ shop, order, amount }) =>
    shop.editOrder(order, { fulfilment: 'delivery', address: '중동 1', deliveryFee: amount }),
  editCustomer: ({ shop, order, customer }) => shop.editOrder(order, { customerId: customer.id, applyPrepaid: true }),
  cancel: ({ shop, order }) => shop.changeStatus(order, 'cancelled'),
  complete: async ({ shop, order }) => {
    await shop.changeStatus(order, 'confirmed');
    await shop.changeStatus(order, 'ready');
    return shop.changeStatus(order, 'completed');
  },
  topUp: ({ shop, customer, amount }) =>
    shop.owner.send('POST', `/customers/${customer.id}/prepaid-entries`, {
      kind: 'top_up',
      amount,
      bonus: 500,
      method: 'cash',
    }),
  pay: ({ shop, order, amount }) => shop.owner.send('POST', `/orders/${order.id}/payments`, { amount, method: 'card' }),
};

const stepArbitrary = fc.record({
  operation: fc.constantFrom(...Object.keys(OPERATIONS)),
  orderIndex: fc.nat(100),
  customerIndex: fc.nat(1),
  quantities: fc.tuple(fc.option(fc.nat(4)), fc.option(fc.nat(4))),
  amount: fc.integer({ min: -3000, max: 15_000 }),
  headers: fc.record({ 'x-saved-offline': fc.constantFrom('true', 'false') }),
});

it(
  'keeps stock, balances and statistics equal to their source rows after any sequence of writes',
  { timeout: 300_000 },
  async () => {
    const acceptedOperations = new Set();
    const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 15, maxLength: 30 }), async (steps) => {
      const shop = await createOpenShop({ items: [{ closingQty: 12 }, { name: 'Kimchi', price: 3500 }] });
      const customers = [await shop.createCustomer({ prepaidBalance: 10_000 }), await shop.createCustomer()];
      await shop.createOrder(shop.menuDay, { customerId: customers[0].id });

      for (const step of steps) {
        const orders = await shop.listOrders();
        const targets = {
          shop,
          order: orders[step.orderIndex % orders.length],
          customer: customers[step.customerIndex],
        };
        const response = await OPERATIONS[step.operation]({ ...step, ...targets });
        if (response.statusCode === 200) acceptedOperations.add(step.operation);

        expect(response.statusCode).toBeLessThan(500);
        expect(await listInvariantViolations(database, shop.store.id)).toEqual([]);
      }
    });

    await fc.assert(property, { seed: 20_270_310, numRuns: 25 });
    expect(acceptedOperations).toEqual(new Set(Object.keys(OPERATIONS)));
  },
);
