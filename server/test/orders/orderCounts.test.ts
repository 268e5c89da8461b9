import { addCalendarDays } from '@chanjang/core';
import { expect, it } from 'vitest';
import { createOpenShop } from '../support/openShop';

it('counts orders by business date', async () => {
  const shop = await createOpenShop();
  const tomorrow = addCalendarDays(shop.today, 1);
  await shop.createOrder(shop.menuDay);
  await shop.createOrder(shop.menuDay);
  await shop.createOrder(await shop.openMenuDay({ date: tomorrow }));

  expect(await shop.owner.get('/order-counts')).toEqual({ [shop.today]: 2, [tomorrow]: 1 });
});

it('omits a date more than 31 days ago', async () => {
  const shop = await createOpenShop();
  await shop.createOrder(await shop.openMenuDay({ date: addCalendarDays(shop.today, -32) }));

  expect(await shop.owner.get('/order-counts')).toEqual({});
});
