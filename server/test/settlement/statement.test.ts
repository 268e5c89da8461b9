import { expect, it } from 'vitest';
import { createMoneyShop } from '../support/moneyShop';
import { createShop } from '../support/testServer';

/** A shop whose customer has one order of 6,000 won on each of `dates`. */
async function createShopWithOrders(dates) {
  const shop = await createShop();
  const customer = await shop.createCustomer();
  const orders = [];
  for (const date of dates) {
    orders.push(await shop.createOrder(await shop.openMenuDay({ date }), { customerId: customer.id }));
  }
  return { ...shop, customer, orders };
}

function getStatement({ owner, customer }, from = '2027-02-01', to = '2027-02-28') {
  return owner.get(`/customers/${customer.id}/statement?from=${from}&to=${to}`);
}

it('lists the orders of an inclusive range, oldest first', async () => {
  const shop = await createShopWithOrders(['2027-03-01', '2027-02-28', '2027-02-01', '2027-01-31']);

  const { orders } = await getStatement(shop);

  expect(orders.map((order) => order.businessDate)).toEqual(['2027-02-01', '2027-02-28']);
});

it('adds what is outstanding on earlier orders to the amount to send', async () => {
  const shop = await createShopWithOrders(['2027-01-31', '2027-02-01', '2027-03-01']);
  await shop.owner.post(`/orders/${shop.orders[0].id}/payments`, { amount: 1000, method: 'cash' });

  expect(await getStatement(shop)).toMatchObject({
    amountOutstanding: 6000,
    earlierOutstanding: 5000,
    amountToSend: 11_000,
  });
});

it('counts a future order before the range as earlier', async () => {
  const shop = await createShopWithOrders(['2027-05-31']);

  expect((await getStatement(shop, '2027-06-01', '2027-06-30')).earlierOutstanding).toBe(6000);
});

it('leaves out cancelled orders', async () => {
  const shop = await createShopWithOrders(['2027-01-31', '2027-02-01']);
  for (const { id } of shop.orders) await shop.owner.patch(`/orders/${id}/status`, { status: 'cancelled' });

  expect(await getStatement(shop)).toMatchObject({ orders: [], total: 0, amountToSend: 0 });
});

it('lists what was paid for a cancelled order as a refund due', async () => {
  const shop = await createShopWithOrders(['2027-02-01', '2027-02-02']);
  await shop.owner.post(`/orders/${shop.orders[0].id}/payments`, { amount: 6000, method: 'cash' });
  await shop.owner.patch(`/orders/${shop.orders[0].id}/status`, { status: 'cancelled' });

  expect(await getStatement(shop)).toMatchObject({ refundDue: 6000, amountToSend: 6000 });
});

it("leaves out another customer's orders", async () => {
  const shop = await createShopWithOrders(['2027-01-31', '2027-02-01']);
  const customer = await shop.createCustomer();

  expect(await getStatement({ ...shop, customer })).toMatchObject({ orders: [], amountToSend: 0 });
});

it('deducts corrections, prepaid and payments', async () => {
  const shop = await createMoneyShop({ prepaidBalance: 4000, cashAmount: 3000 });
  await shop.sendCorrection({ amount: 500 });

  expect(await getStatement(shop, shop.today, shop.today)).toMatchObject({
    total: 11_500,
    prepaidApplied: 4000,
    amountCollected: 3000,
    amountOutstanding: 4500,
  });
});
