import { pullChanges } from '@chanjang/dev/test/changeFeed';
import { expect, it } from 'vitest';
import { createShop, SAVED_OFFLINE } from '../support/testServer';

async function createSale() {
  const shop = await createShop();
  const sale = await shop.openSale();
  return { shop, sale, deleteSale: () => shop.owner.send('DELETE', `/sales/${sale.id}`) };
}

it('stops the link of a deleted sale', async () => {
  const { shop, sale, deleteSale } = await createSale();

  await deleteSale();

  expect((await shop.submitLinkOrder(sale)).statusCode).toBe(404);
});

it('sends a tombstone through the change feed', async () => {
  const { shop, sale, deleteSale } = await createSale();
  const { cursor } = await pullChanges(shop.owner);

  await deleteSale();

  expect((await shop.owner.get(`/changes?cursor=${cursor}`)).menus).toMatchObject([{ id: sale.id, isDeleted: true }]);
});

it('rejects the deletion of a sale with orders', async () => {
  const { shop, sale, deleteSale } = await createSale();
  await shop.submitLinkOrder(sale);

  expect(await deleteSale()).toMatchObject({ statusCode: 409, body: { code: 'sale_not_deletable' } });
});

it('returns the portions of a deleted clearance to the surplus', async () => {
  const shop = await createShop();
  const [source] = (await shop.openMenuDay()).items;
  await shop.owner.post(`/menu-items/${source.id}/production`, { delta: 5 });
  const sale = await shop.openSale({ items: [{ sourceItemId: source.id }] });

  await shop.owner.send('DELETE', `/sales/${sale.id}`);

  expect((await shop.owner.get(`/status-board?date=${shop.today}`)).items).toMatchObject([{ surplusQty: 5 }]);
});

it('restores a deleted sale, as closed, for an order that was saved offline', async () => {
  const { shop, sale, deleteSale } = await createSale();
  await deleteSale();

  await shop.createOrder(sale, {}, SAVED_OFFLINE);

  expect(await shop.owner.get(`/sales/${sale.id}`)).toMatchObject({ status: 'closed', orders: [{ total: 4200 }] });
});
