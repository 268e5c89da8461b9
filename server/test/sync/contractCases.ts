import { randomBytes, randomUUID } from 'node:crypto';
import { generateLinkToken } from '@chanjang/core';
import { buildOrderRequest } from '@chanjang/dev/test/shopFixture';
import { MONEY_CONTRACT_CASES } from './moneyContractCases';
import { buildStandingOrderBody, STANDING_CONTRACT_CASES } from './standingContractCases';

const EARLIER_TIME = '2027-03-10T00:30:00.000Z';

function buildClearanceRequest(item) {
  return {
    id: randomUUID(),
    linkToken: generateLinkToken(randomBytes),
    title: 'Clearance',
    startsAt: '2027-03-10T09:00:00.000Z',
    endsAt: '2027-03-10T12:00:00.000Z',
    items: [{ id: randomUUID(), name: item.name, price: 6000, salePrice: 3000, closingQty: 3, sourceItemId: item.id }],
  };
}

/**
 * By mutation type and title, a function that returns the fields of a mutation. It receives a shop that has a menu day
 * with `item` (10 portions, 8 produced) and `otherItem`, a `customer` with a balance, and the customer's `order` of `item`.
 */
export const CONTRACT_CASES = {
  ...STANDING_CONTRACT_CASES,
  createOrder: {
    'with stock and a prepaid balance': ({ menuDay, customer }) => ({
      body: buildOrderRequest(menuDay, { id: randomUUID(), customerId: customer.id, qty: 2, createdAt: EARLIER_TIME }),
    }),
    'at the counter': ({ menuDay, customer }) => ({
      body: buildOrderRequest(menuDay, { id: randomUUID(), customerId: customer.id, qty: 12, isCounterSale: true }),
    }),
    'beyond the stock': ({ menuDay }) => ({ body: buildOrderRequest(menuDay, { id: randomUUID(), qty: 12 }) }),
    'for a deleted customer': async ({ menuDay, owner, createCustomer }) => {
      const customer = await owner.delete(`/customers/${(await createCustomer()).id}`);
      return { body: buildOrderRequest(menuDay, { id: randomUUID(), customerId: customer.id }) };
    },
  },
  updateOrder: {
    'of lines and fulfilment': ({ order, toLines }) => ({
      order,
      body: { lines: toLines(0, 3), fulfilment: 'delivery', address: '중동 12' },
    }),
    'of the customer': async ({ order, createCustomer }) => ({
      order,
      body: { customerId: (await createCustomer({ prepaidBalance: 1000 })).id },
    }),
  },
  changeOrderStatus: {
    'to confirmed': ({ order }) => ({ order, body: { status: 'confirmed', at: EARLIER_TIME } }),
    'to cancelled': ({ order }) => ({ order, body: { status: 'cancelled' } }),
  },
  ...MONEY_CONTRACT_CASES,
  markPrinted: {
    'with a hash': ({ order }) => ({ order, body: { printedHash: '0123abcd' } }),
  },
  resolveStockConflict: {
    'of an order beyond the stock': async ({ menuDay, createOrder }) => ({
      order: await createOrder(menuDay, { qty: 12 }, { 'x-saved-offline': 'true' }),
    }),
  },
  createCustomer: {
    'with a new phone number': () => ({
      body: { id: randomUUID(), name: 'Lee', phone: '01011112222', address: '중동 3' },
    }),
    'with a known phone number': ({ customer }) => ({ body: { id: randomUUID(), name: 'Lee', phone: customer.phone } }),
  },
  updateCustomer: {
    'of the address and an alias': async ({ createCustomer }) => ({
      customerId: (await createCustomer()).id,
      body: { address: '상동 7', addedAlias: 'Minji' },
    }),
  },
  saveMenuDay: {
    'of a new date': () => ({
      date: '2027-03-11',
      body: { linkToken: generateLinkToken(randomBytes), items: [{ id: randomUUID(), name: 'Namul', price: 3000 }] },
    }),
    'with sizes and a category': ({ menuDay }) => ({
      date: menuDay.date,
      body: {
        linkToken: menuDay.linkToken,
        items: ['Japchae (L)', '제육볶음 소'].map((name) => ({
          id: randomUUID(),
          name,
          price: 9000,
          category: 'Mains',
        })),
      },
    }),
    'that opens a day with a standing order': async (shop) => {
      await shop.owner.post('/standing-orders', buildStandingOrderBody(shop));
      return { date: '2027-03-11', body: { linkToken: generateLinkToken(randomBytes), status: 'open' } };
    },
    'of an existing date': ({ menuDay, otherItem }) => ({
      date: menuDay.date,
      body: { linkToken: menuDay.linkToken, notice: 'Closing early', deletedItemIds: [otherItem.id] },
    }),
  },
  copyMenuDay: {
    'to an empty date': ({ menuDay }) => ({
      source: menuDay,
      body: { date: '2027-03-11', linkToken: generateLinkToken(randomBytes) },
    }),
  },
  createSale: {
    'of a surplus': ({ item }) => ({ body: buildClearanceRequest(item) }),
  },
  updateSale: {
    'that closes a clearance': async ({ item, owner }) => {
      const sale = await owner.post('/sales', buildClearanceRequest(item));
      return { saleId: sale.id, body: { status: 'closed' } };
    },
    'that deletes a clearance item': async ({ item, owner }) => {
      const sale = await owner.post('/sales', buildClearanceRequest(item));
      return { saleId: sale.id, body: { title: 'Ended', deletedItemIds: [sale.items[0].id] } };
    },
  },
  createDish: {
    'with a new category': () => ({
      body: { id: randomUUID(), name: 'Jeon', price: 5000, category: 'Mains', sizes: [{ label: '대', price: 9000 }] },
    }),
    'with a known name': () => ({ body: { id: randomUUID(), name: 'Japchae', price: 7000 } }),
  },
  updateDish: {
    'of the price and an alias': ({ item }) => ({ dishId: item.dishId, body: { price: 7000, addedAlias: '잡채' } }),
  },
  mergeDishes: {
    'of two dishes of one menu': ({ item, otherItem }) => ({
      dishId: item.dishId,
      body: { sourceId: otherItem.dishId },
    }),
  },
  updateCategories: {
    'that renames one': async ({ owner, item }) => {
      await owner.patch(`/dishes/${item.dishId}`, { category: 'Mains' });
      return { body: { renamed: { from: 'Mains', to: 'Noodles' } } };
    },
  },
  setMessagesSkipped: {
    "beside another device's key": async ({ item, owner }) => {
      await owner.patch(`/menus/${item.menuId}/skipped-messages`, { messageKeys: [randomUUID()], isSkipped: true });
      return { menuId: item.menuId, body: { messageKeys: [randomUUID()], isSkipped: true } };
    },
  },
  setSoldOut: {
    'to true': ({ item }) => ({ menuItemId: item.id, body: { soldOut: true } }),
  },
  raiseProduction: {
    'of two items, one the source of a clearance': async ({ item, otherItem, owner, today }) => {
      await owner.post('/sales', buildClearanceRequest(item));
      const items = [item, otherItem].map(({ id }) => ({ menuItemId: id, minProducedQty: 9 }));
      return { body: { date: today, items } };
    },
  },
  addProduction: {
    'of the source of a clearance': async ({ item, owner }) => {
      await owner.post('/sales', buildClearanceRequest(item));
      return { menuItemId: item.id, body: { delta: -5 } };
    },
    'below zero': ({ item }) => ({ menuItemId: item.id, body: { delta: -20 } }),
  },
};
