import { describe, expect, it } from 'vitest';
import { createOpenShop } from '../support/openShop';
import { SAVED_OFFLINE } from '../support/testServer';

describe('stock', () => {
  it('returns 409 "Only 2 left" when qty exceeds remainingQty', async () => {
    const shop = await createOpenShop({ item: { closingQty: 2 } });

    const response = await shop.submitLinkOrder(shop.menuDay, { qty: 3 });

    expect(response).toMatchObject({ statusCode: 409, body: { code: 'insufficient_stock', message: 'Only 2 left' } });
  });

  it('sums several lines for one item before the stock check', async () => {
    const shop = await createOpenShop({ item: { closingQty: 3 } });

    const response = await shop.submitLinkOrder(shop.menuDay, { lines: [...shop.toLines(2), ...shop.toLines(2)] });

    expect(response.body.message).toBe('Only 3 left');
  });

  it('rejects an unlimited item that is toggled sold out', async () => {
    const shop = await createOpenShop({ item: { soldOut: true } });

    expect((await shop.submitLinkOrder(shop.menuDay)).body).toMatchObject({
      code: 'insufficient_stock',
      message: 'Sold out',
    });
  });

  it('turns 100 simultaneous orders for a stock of 10 into 10 orders numbered 1 to 10', async () => {
    const shop = await createOpenShop({ item: { closingQty: 10 } });

    const responses = await Promise.all(Array.from({ length: 100 }, () => shop.submitLinkOrder(shop.menuDay)));

    expect(responses.filter((response) => response.body.code === 'insufficient_stock')).toHaveLength(90);
    expect((await shop.listOrders()).map((order) => order.number)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
  });
});

describe('ordering period', () => {
  it.each([{ status: 'draft' }, { status: 'closed' }, { cutoffAt: '2027-03-10T10:00:00+09:00' }])(
    'returns ordering_closed for a day with %j',
    async (menuDayFields) => {
      const shop = await createOpenShop(menuDayFields);

      expect(await shop.submitLinkOrder(shop.menuDay)).toMatchObject({
        statusCode: 409,
        body: { message: 'Ordering closed' },
      });
    },
  );

  it("assigns an order to its menu day's date, not to the day it was placed", async () => {
    const shop = await createOpenShop({ date: '2027-03-11', cutoffAt: '2027-03-10T20:00:00+09:00' });

    await shop.submitLinkOrder(shop.menuDay);

    expect(await shop.listOrders('2027-03-11')).toMatchObject([{ number: 1, source: 'link', createdBy: 'customer' }]);
  });
});

describe('amounts', () => {
  it('charges the default fee for delivery', async () => {
    const shop = await createOpenShop({ store: { defaultDeliveryFee: 3000 } });

    const response = await shop.submitLinkOrder(shop.menuDay, {
      fulfilment: 'delivery',
      address: '중동 1',
      deliveryFee: 0,
      discount: 0,
    });

    expect(response.body.total).toBe(9000);
  });

  it('ignores a price that the client sends', async () => {
    const shop = await createOpenShop();
    const lines = [{ ...shop.toLines(1)[0], unitPrice: 1 }];

    expect((await shop.submitLinkOrder(shop.menuDay, { lines }, SAVED_OFFLINE)).body.total).toBe(6000);
  });

  it('rejects a total that differs from expectedTotal and reports the new one', async () => {
    const shop = await createOpenShop();

    const response = await shop.submitLinkOrder(shop.menuDay, { expectedTotal: 5000 });

    expect(response.body).toMatchObject({ code: 'total_changed', details: { amount: 6000 } });
  });
});

describe('validation', () => {
  it.each([
    [{ phone: '12345678' }, 'phone: Phone must be 9–11 digits'],
    [{ fulfilment: 'delivery', address: '  ' }, 'address: Delivery requires an address'],
    [{ qty: 0 }, 'lines.0.qty: Must be at least 1'],
    [{ qty: 100 }, 'lines.0.qty: Must be at most 99'],
    [{ lines: [] }, 'lines: Choose at least one item'],
  ])('rejects %j', async (fields, expectedMessage) => {
    const shop = await createOpenShop();

    expect(await shop.submitLinkOrder(shop.menuDay, fields)).toMatchObject({
      statusCode: 400,
      body: { message: expectedMessage },
    });
  });

  it.each([
    ['en', 'ko-KR,ko;q=0.9,en;q=0.8', '2개만 남았어요'],
    ['ko', 'en-US', 'Only 2 left'],
    ['ko', 'fr', '2개만 남았어요'],
    ['ko', '*', '2개만 남았어요'],
  ])('for store locale %s and Accept-Language %s, responds with "%s"', async (locale, language, expectedMessage) => {
    const shop = await createOpenShop({ store: { locale }, item: { closingQty: 2 } });

    const response = await shop.submitLinkOrder(shop.menuDay, { qty: 3 }, { 'accept-language': language });

    expect(response.body.message).toBe(expectedMessage);
  });
});

describe('Idempotency-Key', () => {
  const submitWithKey = (shop, qty = 1) =>
    shop.submitLinkOrder(shop.menuDay, { phone: '01000001001', qty }, { 'idempotency-key': 'key-1' });

  it('creates one order from simultaneous repeats', async () => {
    const shop = await createOpenShop();

    const responses = await Promise.all([shop.submitLinkOrder(shop.menuDay), submitWithKey(shop), submitWithKey(shop)]);

    expect(responses.map((response) => response.body.number)).toEqual([1, 2, 2]);
  });

  it('returns a repeat with the order after the day has closed', async () => {
    const shop = await createOpenShop();
    await submitWithKey(shop);
    await shop.owner.put(`/menu-days/${shop.today}`, { status: 'closed' });

    expect((await submitWithKey(shop)).body).toMatchObject({ number: 1, total: 6000 });
  });

  it('rejects the same key with a different request', async () => {
    const shop = await createOpenShop();
    await submitWithKey(shop);

    expect((await submitWithKey(shop, 2)).body.code).toBe('idempotency_key_reused');
  });
});
