import { describe, expect, it } from 'vitest';
import { createShop, guest, SAVED_OFFLINE } from '../support/testServer';
import { getPage, loadOrderForm } from './orderForm';

describe('store link', () => {
  it('shows the form of the only open menu', async () => {
    const shop = await createShop();
    const menuDay = await shop.openMenuDay();
    const submitForm = await loadOrderForm(shop.store);

    await submitForm();

    expect(await shop.listOrders()).toMatchObject([{ menuDayId: menuDay.id, total: 6000 }]);
  });

  it('orders from the displayed menu when another one has opened meanwhile', async () => {
    const shop = await createShop();
    await shop.openMenuDay();
    const submitForm = await loadOrderForm(shop.store);
    await shop.openSale();

    expect((await submitForm()).statusCode).toBe(303);
  });

  it('offers several open menus without revealing their tokens', async () => {
    const shop = await createShop();
    const menuDay = await shop.openMenuDay();
    await shop.openMenuDay({ date: '2027-03-11' });

    const { body } = await getPage(shop.store);

    expect(body).toMatch(/Menu for Wed, Mar 10.*Menu for Thu, Mar 11/);
    expect(body).not.toContain(menuDay.linkToken);
  });

  it('marks a menu whose items are all sold out, and does not link to it', async () => {
    const shop = await createShop();
    const menuDay = await shop.openMenuDay({ items: [{ soldOut: true }] });
    await shop.openSale();

    const { body } = await getPage(shop.store);

    expect(body).toMatch(/Menu for Wed, Mar 10.*Sold out/);
    expect(body).not.toContain(menuDay.id);
  });

  it('names only the available items of each menu', async () => {
    const shop = await createShop();
    await shop.openMenuDay({ items: [{ name: 'Kimchi', soldOut: true }, { name: 'Japchae' }] });
    await shop.openSale();

    expect((await getPage(shop.store)).body).not.toContain('Kimchi');
  });

  it.each([
    ['a draft', (shop) => shop.openMenuDay({ status: 'draft' })],
    ['a day past its cutoff', (shop) => shop.openMenuDay({ cutoffAt: '2027-03-10T10:00:00+09:00' })],
    ['a scheduled sale', (shop) => shop.openSale({ startsAt: '2027-03-10T17:00:00+09:00' })],
  ])('does not offer %s', async (_description, createMenu) => {
    const shop = await createShop();
    await createMenu(shop);

    expect((await getPage(shop.store)).body).toContain('Nothing to order right now');
  });

  it('returns 404 for the menu of another store', async () => {
    const [shop, otherShop] = await Promise.all([createShop(), createShop()]);
    const menuDay = await otherShop.openMenuDay();

    expect((await guest.send('GET', `/order/${shop.store.linkToken}?menu=${menuDay.id}`)).statusCode).toBe(404);
  });
});

describe.each([
  ['stores', (shop) => shop.store],
  ['menu-days', (shop) => shop.openMenuDay()],
  ['sales', (shop) => shop.openSale()],
])('POST /%s/:id/replace-link', (resource, getLinkOwner) => {
  it('makes only the new token resolve', async () => {
    const shop = await createShop();
    const before = await getLinkOwner(shop);

    const after = await shop.owner.post(`/${resource}/${before.id}/replace-link`, {});

    expect((await getPage(before)).statusCode).toBe(404);
    expect((await getPage(after)).statusCode).toBe(200);
  });

  it('returns 403 for staff', async () => {
    const shop = await createShop();
    const { id } = await getLinkOwner(shop);
    const staff = await shop.addStaff();

    expect((await staff.send('POST', `/${resource}/${id}/replace-link`, {})).statusCode).toBe(403);
  });

  it('returns 404 for the owner of another store', async () => {
    const { id } = await getLinkOwner(await createShop());
    const { owner } = await createShop();

    expect((await owner.send('POST', `/${resource}/${id}/replace-link`, {})).statusCode).toBe(404);
  });
});

describe('a replaced link', () => {
  it("shows the shop's phone", async () => {
    const shop = await createShop();
    await shop.updateStore({ phone: '0321234567' });

    await shop.owner.post(`/stores/${shop.store.id}/replace-link`, {});

    expect((await getPage(shop.store)).body).toContain('tel:0321234567');
  });

  it('revokes the additional tokens of its menu day', async () => {
    const shop = await createShop();
    await shop.openMenuDay();
    const menuDay = await shop.openMenuDay({ linkToken: 'replaced-token-2' });

    await shop.owner.post(`/menu-days/${menuDay.id}/replace-link`, {});

    expect((await getPage({ linkToken: 'replaced-token-2' })).statusCode).toBe(404);
  });

  it('is not restored by a late offline PUT', async () => {
    const shop = await createShop();
    const menuDay = await shop.openMenuDay();
    await shop.owner.post(`/menu-days/${menuDay.id}/replace-link`, {});

    await shop.owner.put(`/menu-days/${shop.today}`, { linkToken: menuDay.linkToken }, SAVED_OFFLINE);

    expect((await shop.submitLinkOrder(menuDay)).statusCode).toBe(404);
  });

  it('leaves the other links of the store working', async () => {
    const shop = await createShop();
    const menuDay = await shop.openMenuDay();

    await shop.owner.post(`/stores/${shop.store.id}/replace-link`, {});

    expect((await getPage(menuDay)).statusCode).toBe(200);
  });
});
