import { createShop } from '@chanjang/server/test/support/testServer';
import { expect, it } from 'vitest';
import { decodeDay, encodeDay } from '@/lib/day/storedDay';
import { STORAGE_BUDGET_BYTES } from '@/lib/storage/keyValueStorage';

const storeAndRestore = (day) => decodeDay(JSON.parse(JSON.stringify(encodeDay(day, STORAGE_BUDGET_BYTES.day))));

/** Returns a day with one paid and completed delivery of three items. */
async function createDay() {
  const shop = await createShop();
  const menu = await shop.openMenuDay({ items: [{ name: '소고기 잡채' }, { name: '배추김치' }, { name: '멸치볶음' }] });
  const customer = await shop.createCustomer({ name: '김민지', address: '부천시 중동 은하마을 아파트 512동 1203호' });
  const lines = menu.items.map(({ id }) => ({ menuItemId: id, qty: 1 }));
  const { id } = await shop.createOrder(menu, { customerId: customer.id, fulfilment: 'delivery', lines });
  for (const status of ['confirmed', 'ready', 'completed']) await shop.owner.patch(`/orders/${id}/status`, { status });
  await shop.owner.post(`/orders/${id}/payments`, { amount: 18_000, method: 'cash' });
  return shop.owner.get(`/days/${shop.today}`);
}

it('restores every field of a day', async () => {
  const day = await createDay();

  expect(storeAndRestore(day)).toEqual(day);
});

it('stores all of 800 completed orders', async () => {
  const day = await createDay();

  expect(storeAndRestore({ ...day, orders: Array(800).fill(day.orders[0]) }).orders).toHaveLength(800);
});

it('keeps the menu and the unfinished orders of a day that exceeds its budget', async () => {
  const day = await createDay();
  const [order] = day.orders;

  const restoredDay = storeAndRestore({ ...day, orders: [...Array(2000).fill(order), { ...order, status: 'ready' }] });

  expect(restoredDay).toMatchObject({ isPartial: true, menuDay: day.menuDay });
  expect(restoredDay.orders.at(-1).status).toBe('ready');
});
