import { randomUUID } from 'node:crypto';
import {
  applyQueuedMutation,
  createEntityReader,
  getMutationRoute,
  mergeEntities,
  MUTATION_DEFINITIONS,
} from '@chanjang/core';
import { pullChanges } from '@chanjang/dev/test/changeFeed';
import { describe, expect, it } from 'vitest';
import { createOpenShop } from '../support/openShop';
import { SAVED_OFFLINE } from '../support/testServer';
import { CONTRACT_CASES } from './contractCases';

async function createContractShop() {
  const shop = await createOpenShop({ items: [{ closingQty: 10 }, { name: 'Kimchi', price: 4000 }] });
  const [item, otherItem] = shop.menuDay.items;
  await shop.owner.post(`/menu-items/${item.id}/production`, { delta: 8 });
  const customer = await shop.createCustomer({ prepaidBalance: 10_000 });
  const order = await shop.createOrder(shop.menuDay, { customerId: customer.id });
  return { ...shop, item, otherItem, customer, order };
}

function omitTombstones(rows) {
  return rows.flatMap(({ isDeleted, ...row }) => (isDeleted ? [] : row));
}

async function readEntities(shop) {
  const { menus, menuItems, orders, customers, dishes, standingOrders, stores } = await pullChanges(shop.owner);
  const items = omitTombstones(menuItems).sort((first, second) => first.sort - second.sort);
  const listItems = (menu) => items.filter((item) => item.menuId === menu.id);
  return {
    menus: omitTombstones(menus).map((menu) => ({ ...menu, items: listItems(menu) })),
    orders,
    customers,
    dishes,
    standingOrders,
    stores,
  };
}

/** Indexes `entities` by id, without the fields that need the server's whole history. */
function indexEntities(entities) {
  return Object.fromEntries(
    Object.values(entities)
      .flat()
      .map(({ number, lastOrderAt, olderServings, ...entity }) => [entity.id, entity]),
  );
}

it('has cases for every mutation type', () => {
  expect(Object.keys(CONTRACT_CASES).sort()).toEqual(Object.keys(MUTATION_DEFINITIONS).sort());
});

describe.each(Object.entries(CONTRACT_CASES))('%s', (type, cases) => {
  it.each(Object.entries(cases))(
    '%s gives the same entities on the device and the server',
    async (_title, buildFields) => {
      const shop = await createContractShop();
      const metadata = { id: randomUUID(), userId: shop.order.createdBy, createdAt: shop.order.createdAt };
      const mutation = { type, ...(await buildFields(shop)), ...metadata };
      const before = await readEntities(shop);
      const { method, path } = getMutationRoute(mutation);

      const deviceChanges = applyQueuedMutation(mutation, createEntityReader(before.stores[0], before));
      const response = await shop.owner.send(method, path, mutation.body, {
        ...SAVED_OFFLINE,
        'idempotency-key': mutation.id,
      });

      const serverEntities = indexEntities(await readEntities(shop));
      expect(response).toMatchObject({ statusCode: 200 });
      expect(serverEntities).not.toEqual(indexEntities(before));
      expect(indexEntities(mergeEntities(before, deviceChanges))).toEqual(serverEntities);
    },
  );
});
