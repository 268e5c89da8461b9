import { buildRouteExamples, sendExample } from '@chanjang/dev/test/routeExamples';
import { buildOrderRequest } from '@chanjang/dev/test/shopFixture';
import { expect, it } from 'vitest';
import { createPopulatedShop } from '../support/populatedShop';

// Every request in this file is rejected or has no effect, so the tests can share the two shops.
const shop = await createPopulatedShop();
const otherShop = await createPopulatedShop();
const otherIds = otherShop.ids;

/** For each example and each id in it, the example with only that id replaced. A link token is public. */
const foreignIdCases = Object.entries(otherIds)
  .filter(([idName]) => idName !== 'linkToken')
  .flatMap(([idName, foreignId]) =>
    buildRouteExamples(shop.today, { ...shop.ids, [idName]: foreignId })
      .filter((example) => JSON.stringify(example).includes(`"${foreignId}"`))
      .map((example) => [example.route, idName, example]),
  );

it.each(foreignIdCases)("%s answers 404 to another store's %s", async (_route, _idName, example) => {
  expect((await sendExample(shop.owner, example)).statusCode).toBe(404);
});

const SALE = { title: 'Clearance', startsAt: '2027-03-10T00:00:00Z', endsAt: '2027-03-10T10:00:00Z' };

it.each([
  ['order id', 'POST', '/orders', buildOrderRequest(shop.menuDay, { id: otherIds.orderId })],
  [
    'sale',
    'POST',
    '/orders',
    buildOrderRequest({ kind: 'sale', id: otherIds.saleId, items: [{ id: otherIds.saleItemId }] }),
  ],
  ['customer id', 'POST', '/customers', { id: otherIds.customerId, name: 'Kim' }],
  ['sale id', 'POST', '/sales', { ...SALE, id: otherIds.saleId }],
  [
    'surplus',
    'POST',
    '/sales',
    { ...SALE, items: [{ name: 'A', price: 1, closingQty: 1, sourceItemId: otherIds.menuItemId }] },
  ],
  ['link token', 'PUT', '/menu-days/2027-03-11', { linkToken: otherIds.linkToken }],
])("answers 404 when a new entity uses another store's %s", async (_description, method, path, body) => {
  expect((await shop.owner.send(method, path, body)).statusCode).toBe(404);
});

it("does not delete another store's item", async () => {
  await shop.owner.put(`/menu-days/${shop.today}`, { deletedItemIds: [otherIds.menuItemId] });

  expect((await otherShop.getItem()).name).toBe('Japchae');
});

const readExamples = buildRouteExamples(shop.today, shop.ids).filter(({ route }) => route.startsWith('GET'));

it.each(readExamples)("$route returns none of another store's ids", async (example) => {
  const responseText = JSON.stringify((await sendExample(shop.owner, example)).body);

  expect(Object.values(otherIds).filter((id) => responseText.includes(`"${id}"`))).toEqual([]);
});
