import { describe, expect, it } from 'vitest';
import { createShop, SAVED_OFFLINE } from '../support/testServer';

async function createMenuDay() {
  const shop = await createShop();
  const menu = await shop.openMenuDay();
  return { shop, menu, editMenu: (body) => shop.owner.put(`/menu-days/${menu.date}`, body, SAVED_OFFLINE) };
}

async function createSale() {
  const shop = await createShop();
  const menu = await shop.openSale();
  return { shop, menu, editMenu: (body) => shop.owner.patch(`/sales/${menu.id}`, body, SAVED_OFFLINE) };
}

const DRAFT_EDIT = { displayedStatus: 'draft', items: [{ name: 'Kimchi', price: 4000 }] };

describe.each([
  ['menu day', createMenuDay],
  ['sale', createSale],
])('a late edit of an open %s', (_kind, createMenu) => {
  it('changes only the fields of its itemUpdates', async () => {
    const { menu, editMenu } = await createMenu();
    const { id } = menu.items[0];
    await editMenu({ itemUpdates: [{ id, price: 7000 }] });

    const { items } = await editMenu({ itemUpdates: [{ id, name: 'Beef japchae' }] });

    expect(items).toMatchObject([{ name: 'Beef japchae', price: 7000 }]);
  });

  it.each(['items', 'itemUpdates'])('does not restore a deleted item through %s', async (fieldName) => {
    const { menu, editMenu } = await createMenu();
    const { id } = menu.items[0];
    await editMenu({ deletedItemIds: [id] });

    const { items } = await editMenu({ [fieldName]: [{ id, name: 'Beef japchae', price: 6000 }] });

    expect(items).toEqual([]);
  });

  it('rejects a rename with expectsNoOrders once the item has orders', async () => {
    const { shop, menu, editMenu } = await createMenu();
    await shop.submitLinkOrder(menu);

    const rename = editMenu({ itemUpdates: [{ id: menu.items[0].id, name: 'Kimchi', expectsNoOrders: true }] });

    await expect(rename).rejects.toThrow('renamed_item_has_orders');
  });

  it('adds the items of a draft as unreviewed', async () => {
    const { editMenu } = await createMenu();

    expect((await editMenu(DRAFT_EDIT)).items).toMatchObject([{ hiddenReason: null }, { hiddenReason: 'unreviewed' }]);
  });
});

it('adds the items of a day that was created offline as unreviewed', async () => {
  const { editMenu } = await createMenuDay();

  const { items } = await editMenu({ items: DRAFT_EDIT.items, linkToken: 'offline-draft-01' });

  expect(items[1].hiddenReason).toBe('unreviewed');
});

describe('a hidden item', () => {
  async function createHiddenItem() {
    const { shop, menu, editMenu } = await createMenuDay();
    const { id } = (await editMenu(DRAFT_EDIT)).items[1];
    return { shop, menu, editMenu, id, lines: [{ menuItemId: id, qty: 1 }] };
  }

  it('cannot be ordered through the link', async () => {
    const { shop, menu, lines } = await createHiddenItem();

    expect((await shop.submitLinkOrder(menu, { lines })).body.code).toBe('item_not_found');
  });

  it('can be ordered by staff', async () => {
    const { shop, menu, lines } = await createHiddenItem();

    expect((await shop.createOrder(menu, { lines })).total).toBe(4000);
  });

  it('can be ordered through the link once hiddenReason is cleared', async () => {
    const { shop, menu, editMenu, id, lines } = await createHiddenItem();

    await editMenu({ itemUpdates: [{ id, hiddenReason: null }] });

    expect((await shop.submitLinkOrder(menu, { lines })).statusCode).toBe(200);
  });
});
