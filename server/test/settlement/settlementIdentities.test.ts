import { SETTLEMENT_TOTAL_FIELDS, summarizeOrders } from '@chanjang/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createOpenShop } from '../support/openShop';

const orderArbitrary = fc.record({
  qty: fc.integer({ min: 1, max: 3 }),
  fulfilment: fc.constantFrom('pickup', 'delivery'),
  deliveryFee: fc.nat(4000),
  manualDiscount: fc.nat(4000),
  payment: fc.option(fc.integer({ min: 1, max: 25_000 })),
  isSaleOrder: fc.boolean(),
  hasCustomer: fc.boolean(),
  status: fc.constantFrom('new', 'new', 'confirmed', 'cancelled'),
});

/** Runs `assertDay` on the settlement and the orders of randomly generated days. */
function checkRandomDays(assertDay) {
  const property = fc.asyncProperty(fc.array(orderArbitrary, { minLength: 4, maxLength: 10 }), async (inputs) => {
    const shop = await createOpenShop();
    const sale = await shop.openSale();
    const customer = await shop.createCustomer({ prepaidBalance: 15_000 });
    for (const { payment, isSaleOrder, hasCustomer, status, ...fields } of inputs) {
      const customerId = hasCustomer ? customer.id : null;
      const order = await shop.createOrder(isSaleOrder ? sale : shop.menuDay, {
        ...fields,
        customerId,
        address: '중동 1',
      });
      if (payment) await shop.owner.post(`/orders/${order.id}/payments`, { amount: payment, method: 'cash' });
      await shop.changeStatus(order, status);
    }
    assertDay(await shop.owner.get(`/settlement?from=${shop.today}&to=${shop.today}`), await shop.listOrders());
  });
  return fc.assert(property, { seed: 20_270_310, numRuns: 15 });
}

it('holds the settlement identities', () =>
  checkRandomDays(({ pickup, delivery, overall, refundDue, moneyReceived }) => {
    for (const totals of [pickup, delivery, overall]) {
      expect(totals.subtotal + totals.deliveryFee - totals.discount - totals.prepaidApplied).toBe(totals.amountDue);
      expect(totals.amountCollected + totals.amountOutstanding).toBe(totals.amountDue);
    }
    for (const field of SETTLEMENT_TOTAL_FIELDS) expect(pickup[field] + delivery[field]).toBe(overall[field]);
    expect(overall.amountCollected + refundDue).toBe(moneyReceived[0].paymentAmount);
  }));

it("agrees with Today's figures for the same date", () =>
  checkRandomDays(({ overall }, orders) => {
    const { orderCount, revenue, amountOutstanding } = summarizeOrders(orders);

    expect(overall).toMatchObject({ orderCount, total: revenue, amountOutstanding });
  }));
