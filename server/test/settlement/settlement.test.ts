import { describe, expect, it } from 'vitest';
import { createOpenShop } from '../support/openShop';
import { createShop, setTime } from '../support/testServer';

const getSettlement = (shop, from = shop.today, to = from) => shop.owner.get(`/settlement?from=${from}&to=${to}`);
const payOrder = (shop, order, amount, method = 'cash') =>
  shop.owner.post(`/orders/${order.id}/payments`, { amount, method });

describe('totals', () => {
  it('splits an inclusive range by pickup and delivery', async () => {
    const shop = await createShop();
    await shop.createOrder(await shop.openMenuDay({ date: '2027-03-08' }));
    const delivery = { qty: 2, fulfilment: 'delivery', address: '중동 1', deliveryFee: 3000 };
    await shop.createOrder(await shop.openMenuDay({ date: '2027-03-09' }), delivery);
    await shop.createOrder(await shop.openMenuDay({ date: '2027-03-10' }));

    expect(await getSettlement(shop, '2027-03-08', '2027-03-09')).toMatchObject({
      pickup: { orderCount: 1, total: 6000 },
      delivery: { orderCount: 1, deliveryFee: 3000, total: 15_000 },
      overall: { orderCount: 2, total: 21_000 },
    });
  });

  it("does not offset one order's debt with another's overpayment", async () => {
    const shop = await createOpenShop();
    await shop.createOrder(shop.menuDay);
    await payOrder(shop, await shop.createOrder(shop.menuDay), 10_000);

    expect(await getSettlement(shop)).toMatchObject({
      overall: { amountCollected: 6000, amountOutstanding: 6000 },
      refundDue: 4000,
    });
  });

  it('counts a paid, cancelled order only as a refund due', async () => {
    const shop = await createOpenShop();
    const order = await shop.createOrder(shop.menuDay);
    await payOrder(shop, order, 6000);
    await shop.changeStatus(order, 'cancelled');

    expect(await getSettlement(shop)).toMatchObject({
      overall: { orderCount: 0, total: 0 },
      refundDue: 6000,
      topItems: [],
    });
  });

  it('includes sale orders at their sale price', async () => {
    const shop = await createShop();
    await shop.createOrder(await shop.openSale({ items: [{ price: 6000, salePrice: 4000 }] }));

    expect((await getSettlement(shop)).overall.total).toBe(4000);
  });

  it('counts orders by source', async () => {
    const shop = await createOpenShop();
    await shop.submitLinkOrder(shop.menuDay);
    await shop.createOrder(shop.menuDay, { source: 'comment' });

    expect((await getSettlement(shop)).orderCountBySource).toEqual({
      link: 1,
      comment: 1,
      text: 0,
      phone: 0,
      instore: 0,
    });
  });

  it('has a day for each date, with or without orders', async () => {
    const shop = await createOpenShop();
    await shop.createOrder(shop.menuDay);

    expect((await getSettlement(shop, '2027-03-09', '2027-03-11')).days.map((day) => day.total)).toEqual([0, 6000, 0]);
  });

  it('adds up a dish across days', async () => {
    const shop = await createOpenShop();
    await shop.createOrder(shop.menuDay, { qty: 2 });
    await shop.createOrder(await shop.openMenuDay({ date: '2027-03-11', items: [{ price: 7000 }] }));

    expect((await getSettlement(shop, '2027-03-10', '2027-03-11')).topItems).toEqual([
      { name: 'Japchae', qty: 3, amount: 19_000 },
    ]);
  });

  it('lists all of 150 ordered dishes', async () => {
    const shop = await createShop();
    const menuDay = await shop.openMenuDay({
      items: Array.from({ length: 150 }, (_, index) => ({ name: `Dish ${index}` })),
    });
    const lines = menuDay.items.map((item) => ({ menuItemId: item.id, qty: 1 }));
    await shop.createOrder(menuDay, { lines: lines.slice(0, 75) });
    await shop.createOrder(menuDay, { lines: lines.slice(75) });

    expect((await getSettlement(shop)).topItems).toHaveLength(150);
  });

  it('moves an order from pickup to delivery when it is edited', async () => {
    const shop = await createOpenShop();
    const order = await shop.createOrder(shop.menuDay);
    await shop.editOrder(order, { fulfilment: 'delivery', address: '중동 1', deliveryFee: 3000 });

    expect(await getSettlement(shop)).toMatchObject({
      pickup: { orderCount: 0, total: 0 },
      delivery: { orderCount: 1, total: 9000 },
    });
  });
});

describe('money received', () => {
  it('lists a payment under its own date in Korea', async () => {
    const shop = await createOpenShop();
    const order = await shop.createOrder(shop.menuDay);
    setTime('2027-03-10T15:00:00Z');
    await payOrder(shop, order, 6000, 'card');

    expect((await getSettlement(shop, '2027-03-11')).moneyReceived).toEqual([
      { date: '2027-03-11', method: 'card', paymentAmount: 6000, topUpAmount: 0 },
    ]);
  });

  it('lists a top-up without its bonus, apart from revenue', async () => {
    const shop = await createShop();
    const { id } = await shop.createCustomer();
    await shop.owner.post(`/customers/${id}/prepaid-entries`, {
      kind: 'top_up',
      amount: 100_000,
      bonus: 5000,
      method: 'transfer',
    });

    expect(await getSettlement(shop)).toMatchObject({
      overall: { total: 0 },
      moneyReceived: [{ paymentAmount: 0, topUpAmount: 100_000 }],
    });
  });
});

describe('range', () => {
  it('accepts 366 days', async () => {
    expect((await getSettlement(await createShop(), '2028-01-01', '2028-12-31')).days).toHaveLength(366);
  });

  it.each([
    ['2028-01-01', '2029-01-01', 'Choose at most 366 days'],
    ['2027-03-10', '2027-03-09', 'The last day cannot be before the first'],
  ])('rejects %s to %s', async (from, to, expectedMessage) => {
    await expect(getSettlement(await createShop(), from, to)).rejects.toThrow(expectedMessage);
  });
});
