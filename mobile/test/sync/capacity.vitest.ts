import { randomUUID } from 'node:crypto';
import { buildCustomer } from '@chanjang/core';
import { insertCustomers } from '@chanjang/server/src/modules/customers/queries';
import { runStoreTransaction } from '@chanjang/server/src/modules/stores/storeTransaction';
import { app, createShop } from '@chanjang/server/test/support/testServer';
import { expect, it } from 'vitest';
import { buildNewOrder } from './support/mutationInputs';
import { startPhone } from './support/startPhone';
import { startShopPhone } from './support/startShopPhone';
import { advanceTime } from './support/virtualClock';

const countRowBytes = ([key, value]) => Buffer.byteLength(key) + Buffer.byteLength(value);
const sumRowBytes = (rows) => rows.reduce((sum, row) => sum + countRowBytes(row), 0);

async function measureReplay(orderCount) {
  const { phone } = await startShopPhone();
  phone.goOffline();
  await phone.saveMutation(Array.from({ length: orderCount }, () => buildNewOrder(phone)));
  phone.disk.writtenRows = [];
  phone.network.requests = [];

  await phone.syncChanges();

  return { writtenBytes: sumRowBytes(phone.disk.writtenRows), requestCount: phone.network.requests.length };
}

function insertCustomerBatch(store, batchIndex) {
  const customers = Array.from({ length: 1000 }, (_, index) => {
    const phone = `010${10_000_000 + batchIndex * 1000 + index}`;
    const fields = { id: randomUUID(), name: '김민지', phone, address: '부천시 중동 은하마을 아파트 512동 1203호' };
    return { ...buildCustomer(fields, store), orderCount: 37, totalSpent: 842_000, lastOrderAt: store.createdAt };
  });
  return runStoreTransaction(app.dependencies, store.id, (context) => insertCustomers(context, customers));
}

it('replays 500 orders with at most five times the requests and written bytes of 100', async () => {
  const small = await measureReplay(100);

  const large = await measureReplay(500);

  expect(large.requestCount / small.requestCount).toBeLessThanOrEqual(5);
  expect(large.writtenBytes / small.writtenBytes).toBeLessThanOrEqual(5);
});

it('deletes outdated rows once it has stored more than 1,000', async () => {
  const shop = await createShop();
  const { items } = await shop.openMenuDay({
    items: Array.from({ length: 100 }, (_, index) => ({ name: `Dish ${index}` })),
  });
  const phone = await startPhone(shop.owner);
  const initialBytes = phone.disk.usedBytes;

  for (let price = 1; price <= 12; price += 1) {
    await shop.openMenuDay({ items: items.map(({ id, name }) => ({ id, name, price })) });
    await phone.pullChanges();
  }

  expect(phone.disk.usedBytes).toBeLessThan(2 * initialBytes);
});

it('writes nothing to storage while its polls fail', async () => {
  const { phone } = await startShopPhone();
  phone.goOffline();
  phone.disk.writtenRows = [];

  await advanceTime(60_000);

  expect(phone.disk.writtenRows).toEqual([]);
});

it("stays within Android's storage limits with 15,000 customers while 500 orders replay", async () => {
  const shop = await createShop();
  const { items } = await shop.openMenuDay({
    items: [{ name: '소고기 잡채' }, { name: '배추김치' }, { name: '멸치볶음' }],
  });
  for (let batchIndex = 0; batchIndex < 15; batchIndex += 1) await insertCustomerBatch(shop.store, batchIndex);
  const phone = await startPhone(shop.owner);
  phone.goOffline();
  await phone.restartApp();
  const customerIds = [...phone.getCustomersById().keys()];
  const lines = items.map(({ id }) => ({ menuItemId: id, qty: 1 }));

  await phone.saveMutation(customerIds.slice(0, 500).map((customerId) => buildNewOrder(phone, { customerId, lines })));
  await phone.syncChanges();

  expect(customerIds).toHaveLength(15_000);
  expect(Math.max(...phone.disk.writtenRows.map(countRowBytes))).toBeLessThan(2_000_000);
  expect(phone.disk.peakBytes).toBeLessThan(16_000_000);
});
