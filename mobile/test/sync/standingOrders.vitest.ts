import { createStandingShop, THURSDAY } from '@chanjang/server/test/standingOrders/standingShop';
import { describe, expect, it } from 'vitest';
import { buildNewMenuItem, buildNewOrder, buildOrderEdit, buildPayment } from './support/mutationInputs';
import { startPhone } from './support/startPhone';

it('stores one order, with the payment of each, when two offline phones open the same day', async () => {
  const shop = await createStandingShop();
  await shop.createStandingOrder();
  const phones = [await startPhone(shop.owner), await startPhone(shop.owner)];

  for (const [index, phone] of phones.entries()) {
    phone.goOffline();
    await phone.saveMutation(buildNewMenuItem(THURSDAY, `Namul ${index}`));
    await phone.saveMutation(buildPayment(phone.getDay(THURSDAY).orders[0], [30_000, 50_000][index]));
  }
  for (const phone of phones) {
    await phone.syncChanges();
  }

  expect(await shop.listOrders(THURSDAY)).toMatchObject([{ total: 80_000, amountPaid: 80_000 }]);
});

describe('a standing item whose dish another device has put on the menu', () => {
  async function startOfflinePhone() {
    const shop = await createStandingShop();
    await shop.createStandingOrder();
    const phone = await startPhone(shop.owner);
    phone.goOffline();
    await phone.saveMutation(buildNewMenuItem(THURSDAY, 'Namul'));
    await shop.openLunchboxDay(THURSDAY);
    const { menuDay, orders } = phone.getDay(THURSDAY);
    return { shop, phone, menuDay, order: orders[0], menuItemId: orders[0].lines[0].menuItemId };
  }

  it('keeps an offline edit of its due order', async () => {
    const { shop, phone, order, menuItemId } = await startOfflinePhone();
    await phone.saveMutation(buildOrderEdit(phone, order, { lines: [{ menuItemId, qty: 12 }] }));

    await phone.syncChanges();

    expect(await shop.listOrders(THURSDAY)).toMatchObject([{ lines: [{ qty: 12 }] }]);
  });

  it("takes a new offline order from the menu item's stock", async () => {
    const { shop, phone, menuDay, menuItemId } = await startOfflinePhone();
    await phone.saveMutation(buildNewOrder(phone, { menu: menuDay, lines: [{ menuItemId, qty: 2 }] }));

    await phone.syncChanges();

    expect((await shop.getMenuDay(THURSDAY)).items).toMatchObject([{ orderedQty: 12 }, { name: 'Namul' }]);
  });
});
