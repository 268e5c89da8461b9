import { generateClientAddress } from '@chanjang/dev/test/apiClient';
import { describe, expect, it } from 'vitest';
import { createOpenShop } from '../support/openShop';
import { setTime } from '../support/testServer';
import { getPage, loadOrderForm } from '../web/orderForm';

/** The item costs 100,000 won. submitOrder and submitOrders send from one IP address. */
async function createShopWithPhone() {
  const shop = await createOpenShop({ item: { price: 100_000 } });
  await shop.updateStore({ phone: '0321234567' });
  const headers = { 'x-forwarded-for': generateClientAddress() };
  const submitOrder = (fields?) => shop.submitLinkOrder(shop.menuDay, fields, headers);
  const submitOrders = (count, fields?) => Promise.all(Array.from({ length: count }, () => submitOrder(fields)));
  return { ...shop, headers, submitOrder, submitOrders };
}

it('rejects an 11th order from one phone number', async () => {
  const { submitOrder, submitOrders } = await createShopWithPhone();
  await submitOrders(10, { phone: '01000001001' });

  expect(await submitOrder({ phone: '01000001001' })).toMatchObject({
    statusCode: 429,
    body: { message: 'One phone number can place at most 10 orders here. To order, call the shop: 032-123-4567' },
  });
});

it('rejects a 121st submission in a minute from one IP address', async () => {
  const { submitOrder, submitOrders } = await createShopWithPhone();
  await submitOrders(120, { qty: 0 });

  expect(await submitOrder()).toMatchObject({
    statusCode: 429,
    body: { code: 'rate_limited', message: expect.stringContaining('032-123-4567') },
  });
});

describe('new phone numbers from one IP address', () => {
  async function createShopAtLimit() {
    const shop = await createShopWithPhone();
    await shop.submitOrders(30);
    return shop;
  }

  it('creates 30 customers for 40 concurrent orders', async () => {
    const { submitOrders, owner } = await createShopWithPhone();

    await submitOrders(40);

    expect((await owner.get('/customers')).customers).toHaveLength(30);
  });

  it("states the wait and the shop's phone number", async () => {
    const { submitOrder } = await createShopAtLimit();

    expect(await submitOrder()).toMatchObject({
      statusCode: 429,
      body: { message: 'Too many attempts. Try again in 1 hour. To order, call the shop: 032-123-4567' },
    });
  });

  it('applies to the order page', async () => {
    const { menuDay, headers } = await createShopAtLimit();
    const submitForm = await loadOrderForm(menuDay);

    expect(await submitForm({}, { headers })).toMatchObject({
      statusCode: 429,
      body: expect.stringContaining('call the shop: 032-123-4567'),
    });
  });

  it('accepts another after an hour', async () => {
    const { submitOrder } = await createShopAtLimit();
    setTime('2027-03-10T02:00:00Z');

    expect((await submitOrder()).statusCode).toBe(200);
  });

  it('accepts one from another IP address', async () => {
    const { submitLinkOrder, menuDay } = await createShopAtLimit();

    expect((await submitLinkOrder(menuDay)).statusCode).toBe(200);
  });

  it('accepts one for another store', async () => {
    const [{ headers }, otherShop] = [await createShopAtLimit(), await createOpenShop()];

    expect((await otherShop.submitLinkOrder(otherShop.menuDay, {}, headers)).statusCode).toBe(200);
  });

  it.each([
    ['Park', 200],
    ['Lee', 429],
  ])('responds to the number of the customer Park, submitted as %s, with %i', async (name, expectedStatus) => {
    const { submitOrder, createCustomer } = await createShopAtLimit();
    const { phone } = await createCustomer({ name: 'Park' });

    expect((await submitOrder({ name, phone })).statusCode).toBe(expectedStatus);
  });
});

describe('order total', () => {
  it.each([
    [null, 10, 200],
    [null, 11, 400],
    [2_000_000, 20, 200],
    [150_000, 2, 400],
  ])(
    'with maxLinkOrderTotal %s, responds to %i × 100,000 won with %i',
    async (maxLinkOrderTotal, qty, expectedStatus) => {
      const { submitOrder, updateStore } = await createShopWithPhone();
      await updateStore({ maxLinkOrderTotal });

      expect((await submitOrder({ qty })).statusCode).toBe(expectedStatus);
    },
  );

  it("names the limit and the shop's phone number on the order page", async () => {
    const submitForm = await loadOrderForm((await createShopWithPhone()).menuDay);

    expect((await submitForm({ qty: '11' })).body).toContain(
      'This link takes orders of up to 1,000,000 won. To order, call the shop: 032-123-4567',
    );
  });

  it('does not limit a staff order', async () => {
    const { createOrder, menuDay } = await createShopWithPhone();

    expect((await createOrder(menuDay, { qty: 11 })).total).toBe(1_100_000);
  });
});

describe('areLinksPaused', () => {
  async function createPausedShop() {
    const shop = await createShopWithPhone();
    await shop.updateStore({ areLinksPaused: true });
    return shop;
  }

  it.each([
    ['menu day', (shop) => shop.menuDay],
    ['sale', (shop) => shop.openSale()],
    ['store', (shop) => ({ ...shop.menuDay, linkToken: shop.store.linkToken })],
  ])('rejects an order through the link of the %s', async (_linkKind, getMenu) => {
    const shop = await createPausedShop();

    expect(await shop.submitLinkOrder(await getMenu(shop))).toMatchObject({
      statusCode: 409,
      body: { message: 'The shop has paused online orders. To order, call the shop: 032-123-4567' },
    });
  });

  it('reports the menu as closed', async () => {
    const { guest, menuDay } = await createPausedShop();

    expect(await guest.get(`/link/${menuDay.linkToken}`)).toMatchObject({ isOpen: false, orderingState: 'closed' });
  });

  it("replaces the order page with a message and the shop's phone number", async () => {
    const { menuDay } = await createPausedShop();

    expect((await getPage(menuDay)).body).toMatch(/Orders are paused.*tel:0321234567/);
  });

  it('keeps what was typed on a page that was loaded before the pause', async () => {
    const { menuDay, updateStore } = await createShopWithPhone();
    const submitForm = await loadOrderForm(menuDay);
    await updateStore({ areLinksPaused: true });

    expect((await submitForm({ name: 'Park' })).body).toMatch(/value="Park".*The shop has paused online orders/);
  });

  it.each([
    ['a valid order', {}],
    ['a mistyped phone number', { phone: '010' }],
    ['a request for the total', { isQuoteRequest: 'true' }],
  ])('keeps the submit button after %s, for when the pause has ended', async (_submission, fields) => {
    const { menuDay, updateStore } = await createShopWithPhone();
    const submitForm = await loadOrderForm(menuDay);
    await updateStore({ areLinksPaused: true });

    expect((await submitForm(fields)).body).toContain('Place order');
  });

  it('reports a menu that has closed during the pause as closed', async () => {
    const { menuDay, openMenuDay, updateStore } = await createShopWithPhone();
    const submitForm = await loadOrderForm(menuDay);
    await updateStore({ areLinksPaused: true });
    await openMenuDay({ status: 'closed', items: menuDay.items });

    expect((await submitForm()).body).toContain('Ordering closed');
  });

  it('accepts a staff order', async () => {
    const { createOrder, menuDay } = await createPausedShop();

    expect((await createOrder(menuDay)).number).toBe(1);
  });

  it('accepts a link order after resuming', async () => {
    const { submitOrder, updateStore } = await createPausedShop();
    await updateStore({ areLinksPaused: false });

    expect((await submitOrder()).statusCode).toBe(200);
  });
});
