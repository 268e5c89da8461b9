import { expect, it } from 'vitest';
import { createOpenShop } from '../support/openShop';

const PHONE = '01000001001';
const PROFILE = { name: 'Kim Minji', aliases: ['도담맘'], phone: PHONE, address: '중동 푸른마을 101동 902호' };

async function createShopWithBalance() {
  const shop = await createOpenShop();
  const customer = await shop.createCustomer({ ...PROFILE, prepaidBalance: 10_000 });
  const submitOrder = (fields) => shop.submitLinkOrder(shop.menuDay, { name: PROFILE.name, phone: PHONE, ...fields });
  return { shop, customer, submitOrder };
}

it('creates a customer for a new phone number, with the region of the address', async () => {
  const shop = await createOpenShop();
  await shop.submitLinkOrder(shop.menuDay, {
    name: 'Lee',
    phone: PHONE,
    fulfilment: 'delivery',
    address: '부천시 상동 12',
  });
  const [order] = await shop.listOrders();

  expect(await shop.getCustomer({ id: order.customerId })).toMatchObject({ name: 'Lee', phone: PHONE, region: '상동' });
});

it('matches a customer by the normalized phone number', async () => {
  const { shop, customer, submitOrder } = await createShopWithBalance();

  await submitOrder({ phone: '+82 10-0000-1001' });

  expect(await shop.listOrders()).toMatchObject([{ customerId: customer.id }]);
});

it.each([{ name: 'kimminji' }, { name: '도담 맘' }, { fulfilment: 'delivery', address: '중동푸른마을 101동902호' }])(
  'applies the balance to an order with %j',
  async (fields) => {
    const { shop, submitOrder } = await createShopWithBalance();

    await submitOrder(fields);

    expect(await shop.listOrders()).toMatchObject([{ prepaidApplied: 6000, hasCustomerMismatch: false }]);
  },
);

it.each([{ name: 'Park' }, { fulfilment: 'delivery', address: '상동 1' }])(
  'flags a mismatch and spends nothing for an order with %j',
  async (fields) => {
    const { shop, submitOrder } = await createShopWithBalance();

    await submitOrder(fields);

    expect(await shop.listOrders()).toMatchObject([{ prepaidApplied: 0, hasCustomerMismatch: true }]);
  },
);

it('leaves the customer and the balance unchanged when a known phone number comes with another name', async () => {
  const { shop, customer, submitOrder } = await createShopWithBalance();

  await submitOrder({ name: 'Park', fulfilment: 'delivery', address: '상동 1' });

  expect(await shop.getCustomer(customer)).toMatchObject({ ...PROFILE, region: '중동', prepaidBalance: 10_000 });
});

it('keeps the submitted name and address on the order', async () => {
  const { shop, submitOrder } = await createShopWithBalance();

  await submitOrder({ name: 'Park', fulfilment: 'delivery', address: '상동 1' });

  expect(await shop.listOrders()).toMatchObject([
    { submittedName: 'Park', customerName: 'Kim Minji', address: '상동 1' },
  ]);
});

it('reveals no prepaid amount in the response', async () => {
  const { submitOrder } = await createShopWithBalance();

  expect((await submitOrder({})).body).toEqual({
    number: 1,
    confirmationPath: expect.stringMatching(/^\/confirmation\/[\da-f-]{36}$/),
    lines: [{ nameSnapshot: 'Japchae', unitPrice: 6000, qty: 1 }],
    deliveryFee: 0,
    discount: 0,
    total: 6000,
  });
});

it('spends one balance once across simultaneous link orders', async () => {
  const { shop, submitOrder } = await createShopWithBalance();

  await Promise.all([submitOrder({}), submitOrder({}), submitOrder({})]);

  expect((await shop.listOrders()).map((order) => order.prepaidApplied)).toEqual([6000, 4000, 0]);
});

it('keeps prepaidApplied at 0 when a mismatched order is edited', async () => {
  const { shop, submitOrder } = await createShopWithBalance();
  await submitOrder({ name: 'Park' });
  const [order] = await shop.listOrders();

  expect((await shop.editOrder(order, { lines: shop.toLines(2) })).body.prepaidApplied).toBe(0);
});

it('lets staff apply the balance to a mismatched order', async () => {
  const { shop, submitOrder } = await createShopWithBalance();
  await submitOrder({ name: 'Park' });
  const [order] = await shop.listOrders();

  const response = await shop.editOrder(order, { applyPrepaid: true });

  expect(response.body).toMatchObject({ prepaidApplied: 6000, amountDue: 0, hasCustomerMismatch: false });
});

it('does not spend a later top-up when an order under another name is edited', async () => {
  const shop = await createOpenShop();
  const { id, phone } = await shop.createCustomer({ name: 'Kim' });
  await shop.submitLinkOrder(shop.menuDay, { name: 'Park', phone });
  await shop.owner.post(`/customers/${id}/prepaid-entries`, { kind: 'top_up', amount: 50_000, method: 'cash' });
  const [order] = await shop.listOrders();

  const response = await shop.editOrder(order, { lines: shop.toLines(2) });

  expect(response.body).toMatchObject({ prepaidApplied: 0, hasCustomerMismatch: true });
});
