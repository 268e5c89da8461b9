import { buildDevServer } from '@chanjang/dev/api/buildDevServer';
import { createApiClient } from '@chanjang/dev/test/apiClient';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createInjectTransport } from '../support/injectTransport';
import { createShop, database } from '../support/testServer';
import { loadOrderForm, readOrderForm } from './orderForm';

async function openOrderForm(menuFields?) {
  const shop = await createShop();
  const menuDay = await shop.openMenuDay(menuFields);
  return { shop, menuDay, submitForm: await loadOrderForm(menuDay) };
}

/** Returns a client of a server on which every query fails as it does when PostgreSQL is down. */
function createClientWithoutDatabase() {
  const failingDatabase = database.withPlugin({
    transformQuery() {
      throw Object.assign(new Error('connect ECONNREFUSED'), { code: 'ECONNREFUSED' });
    },
  });
  const app = buildDevServer({
    database: Object.assign(failingDatabase, { pool: database.pool }),
    config: { logLevel: 'silent' },
  });
  onTestFinished(() => app.close());
  return createApiClient(createInjectTransport(app));
}

describe('POST /order/:token', () => {
  it.each(['2', '２', ' 02 ', '2개'])('reads the quantity "%s" as 2', async (qty) => {
    const { shop, submitForm } = await openOrderForm();

    await submitForm({ qty });

    expect(await shop.listOrders()).toMatchObject([{ total: 12_000 }]);
  });

  it.each([
    ['', 'Choose at least one item'],
    ['1.5', 'Enter a whole number'],
    ['-1', 'Enter a whole number'],
    ['100', 'Must be at most 99'],
  ])('rejects the quantity "%s" with "%s"', async (qty, expectedMessage) => {
    const { submitForm } = await openOrderForm();

    const response = await submitForm({ qty });

    expect(response.statusCode).toBe(400);
    expect(response.body).toContain(expectedMessage);
  });

  it('redirects simultaneous posts of one form to one order', async () => {
    const { shop, submitForm } = await openOrderForm();

    const responses = await Promise.all([submitForm(), submitForm(), submitForm()]);

    expect(responses.map((response) => response.statusCode)).toEqual([303, 303, 303]);
    expect(await shop.listOrders()).toHaveLength(1);
  });

  it('confirms a retry that arrives after the menu has closed', async () => {
    const { shop, submitForm } = await openOrderForm();
    await submitForm();
    await shop.openMenuDay({ items: [], status: 'closed' });

    expect((await submitForm()).statusCode).toBe(303);
  });

  it('accepts a different order from the same form', async () => {
    const { shop, submitForm } = await openOrderForm();

    await submitForm({ qty: '1' });
    await submitForm({ qty: '2' });

    expect(await shop.listOrders()).toMatchObject([{ total: 6000 }, { total: 12_000 }]);
  });

  it('does not store the remembered address with a pickup order', async () => {
    const { shop, submitForm } = await openOrderForm();

    await submitForm({ fulfilment: 'pickup', address: '중동 12' });

    expect(await shop.listOrders()).toMatchObject([{ address: null }]);
  });

  it('names a changed total also when the form is rejected for another cause', async () => {
    const { shop, menuDay, submitForm } = await openOrderForm();
    await shop.openMenuDay({ items: [{ id: menuDay.items[0].id, price: 7000 }] });

    expect((await submitForm({ phone: '1234' })).body).toContain('The total is now 7,000 won');
  });

  it('marks a chosen item that was deleted from the menu', async () => {
    const { shop, menuDay, submitForm } = await openOrderForm();
    await shop.openMenuDay({ items: [{ name: 'Kimchi' }], deletedItemIds: [menuDay.items[0].id] });

    expect((await submitForm()).body).toMatch(/>Japchae<.*No longer on the menu/);
  });

  it('rejects an order for an item that was renamed, and shows the displayed name', async () => {
    const { shop, menuDay, submitForm } = await openOrderForm({ items: [{ name: '멸치볶음' }] });
    await shop.openMenuDay({ items: [{ id: menuDay.items[0].id, name: '새우볶음' }] });

    const response = await submitForm();

    expect(response.statusCode).toBe(409);
    expect(response.body).toMatch(/>새우볶음<.*This item has changed. It was 멸치볶음/);
  });

  it('accepts a renamed item on the second submission', async () => {
    const { shop, menuDay, submitForm } = await openOrderForm({ items: [{ name: '멸치볶음' }] });
    await shop.openMenuDay({ items: [{ id: menuDay.items[0].id, name: '새우볶음' }] });
    const submitRejectedForm = readOrderForm((await submitForm()).body);

    await submitRejectedForm();

    expect(await shop.listOrders()).toMatchObject([{ lines: [{ nameSnapshot: '새우볶음' }] }]);
  });

  it('reports only "Ordering closed" for an invalid phone on a closed menu', async () => {
    const { shop, submitForm } = await openOrderForm();
    await shop.openMenuDay({ items: [], status: 'closed' });

    const { body } = await submitForm({ phone: '1234' });

    expect(body).toContain('Ordering closed');
    expect(body).not.toContain('Phone must be');
  });

  it("keeps what was typed and shows the shop's phone after the link was replaced", async () => {
    const { shop, menuDay, submitForm } = await openOrderForm();
    await shop.updateStore({ phone: '0321234567' });
    await shop.owner.post(`/menu-days/${menuDay.id}/replace-link`, {});

    const response = await submitForm({ qty: '7', name: 'Park' });

    expect(response.statusCode).toBe(404);
    expect(response.body).toMatch(/value="7".*value="Park".*The shop has replaced this link.*tel:0321234567/);
  });

  it('reports a menu that became a draft as closed, not its items as deleted', async () => {
    const { shop, submitForm } = await openOrderForm();
    await shop.openMenuDay({ items: [], status: 'draft' });

    const { body } = await submitForm();

    expect(body).toContain('Ordering closed');
    expect(body).not.toContain('No longer on the menu');
  });

  it.each([
    [{ isDeliveryEnabled: false }, 'This shop is not delivering now'],
    [{ minDeliverySubtotal: 15_000 }, 'Delivery needs an order of at least 15,000 won'],
  ])('rejects delivery with %o and keeps the address', async (storeFields, expectedMessage) => {
    const { shop, submitForm } = await openOrderForm();
    await shop.updateStore(storeFields);

    const { body } = await submitForm({ fulfilment: 'delivery', address: '중동 12' });

    expect(body).toContain(expectedMessage);
    expect(body).toContain('value="중동 12"');
  });

  it('keeps what was typed when the database is unavailable', async () => {
    const { submitForm } = await openOrderForm();

    const response = await submitForm({ qty: '7', name: 'Park' }, { client: createClientWithoutDatabase() });

    expect(response.statusCode).toBe(503);
    expect(response.body).toMatch(/>Japchae<.*value="7".*value="Park"/);
  });

  it('shares the limit of 120 a minute with the JSON route, and keeps what was typed', async () => {
    const { shop, menuDay, submitForm } = await openOrderForm();
    const headers = { 'x-forwarded-for': '127.0.9.120' };
    await Promise.all(Array.from({ length: 119 }, () => shop.submitLinkOrder(menuDay, { qty: 0 }, headers)));

    const lastAllowedResponse = await submitForm({}, { headers });
    const limitedResponse = await submitForm({ name: 'Park' }, { headers });

    expect([lastAllowedResponse.statusCode, limitedResponse.statusCode]).toEqual([303, 429]);
    expect(limitedResponse.body).toContain('value="Park"');
  });

  it('accepts the form of the largest menu within the body limit', async () => {
    const items = Array.from({ length: 300 }, () => ({ name: '찬'.repeat(40), price: 10_000_000 }));
    const { shop, menuDay, submitForm } = await openOrderForm({ items });
    await shop.updateStore({ maxLinkOrderTotal: 10_000_000 });
    const blankQtyFields = Object.fromEntries(menuDay.items.slice(1).map((item) => [`qty.${item.id}`, '']));

    expect((await submitForm({ ...blankQtyFields, memo: '찬'.repeat(500) })).statusCode).toBe(303);
  });

  it('names the limit of an oversized body', async () => {
    const { submitForm } = await openOrderForm();

    const response = await submitForm({ memo: 'a'.repeat(300_000) });

    expect(response.statusCode).toBe(413);
    expect(response.body).toContain('The request is larger than 256 KB');
  });
});
