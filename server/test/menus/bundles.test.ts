import { randomUUID } from 'node:crypto';
import { buildBundleMenuFields } from '@chanjang/dev/test/shopFixture';
import { expect, it } from 'vitest';
import { createOpenShop } from '../support/openShop';

async function createBundleShop() {
  const shop = await createOpenShop(buildBundleMenuFields());
  return {
    ...shop,
    bundle: shop.menuDay.bundles[0],
    itemIds: shop.menuDay.items.map((item) => item.id),
    saveMenuDay: (fields) => shop.owner.send('PUT', `/menu-days/${shop.today}`, fields),
    copyMenuDay: () => shop.owner.post(`/menu-days/${shop.menuDay.id}/copy`, { date: '2027-04-01' }),
  };
}

it('keeps the bundles when a save omits them', async () => {
  const { saveMenuDay, bundle } = await createBundleShop();

  expect((await saveMenuDay({ notice: 'Closed on Sunday' })).body.bundles).toEqual([bundle]);
});

it('replaces the list of bundles', async () => {
  const { saveMenuDay, itemIds } = await createBundleShop();
  const bundles = [{ qty: 2, price: 6000, menuItemIds: [itemIds[0]] }];

  expect((await saveMenuDay({ bundles })).body.bundles).toEqual(bundles);
});

it('rejects an item in two bundles', async () => {
  const { saveMenuDay, bundle } = await createBundleShop();

  const response = await saveMenuDay({ bundles: [bundle, { ...bundle, qty: 2 }] });

  expect(response.body.message).toBe('bundles: An item can be in only one bundle');
});

it('rejects an item that is not on the menu', async () => {
  const { saveMenuDay, bundle } = await createBundleShop();

  const response = await saveMenuDay({ bundles: [{ ...bundle, menuItemIds: [randomUUID()] }] });

  expect(response.body.code).toBe('invalid_bundle_item');
});

it('removes a deleted item from its bundle', async () => {
  const { saveMenuDay, itemIds } = await createBundleShop();

  expect((await saveMenuDay({ deletedItemIds: [itemIds[0]] })).body.bundles[0].menuItemIds).toEqual(itemIds.slice(1));
});

it('removes a bundle with its last item', async () => {
  const { saveMenuDay, itemIds } = await createBundleShop();

  expect((await saveMenuDay({ deletedItemIds: itemIds })).body.bundles).toEqual([]);
});

it('saves a bundle without the item that another device has deleted', async () => {
  const { saveMenuDay, bundle, itemIds } = await createBundleShop();
  await saveMenuDay({ deletedItemIds: [itemIds[0]] });

  expect((await saveMenuDay({ bundles: [bundle] })).body.bundles[0].menuItemIds).toEqual(itemIds.slice(1));
});

it('copies a bundle with the ids of the copied items', async () => {
  const { copyMenuDay } = await createBundleShop();

  const copy = await copyMenuDay();

  expect(copy.bundles).toEqual([{ qty: 3, price: 10_000, menuItemIds: copy.items.map((item) => item.id) }]);
});

it('does not copy a bundle again when the copy is repeated', async () => {
  const { copyMenuDay } = await createBundleShop();
  await copyMenuDay();

  expect((await copyMenuDay()).bundles).toHaveLength(1);
});
