import { completeOrder } from '@chanjang/dev/test/moneyEntries';
import { expect, it } from 'vitest';
import { createOpenShop } from '../support/openShop';

const WAIVER = { amount: 500, reason: 'Rest waived', isWaiver: true };

/** An open order for 6,000 won. */
async function createPaidOrder(amountPaid) {
  const shop = await createOpenShop();
  const order = await shop.createOrder(shop.menuDay);
  await shop.owner.post(`/orders/${order.id}/payments`, { amount: amountPaid, method: 'cash' });
  return { ...shop, order, waiveRest: () => shop.owner.post(`/orders/${order.id}/corrections`, WAIVER) };
}

it('waives once what two phones waive', async () => {
  const { waiveRest } = await createPaidOrder(5500);
  await waiveRest();

  expect(await waiveRest()).toMatchObject({ total: 5500, corrections: [{ amount: 500 }] });
});

it('waives no more than is outstanding', async () => {
  const { waiveRest } = await createPaidOrder(5800);

  expect((await waiveRest()).total).toBe(5800);
});

it('keeps a waiver through an edit', async () => {
  const { order, waiveRest, ...shop } = await createPaidOrder(5500);
  await waiveRest();

  expect((await shop.editOrder(order, { lines: shop.toLines(2) })).body.total).toBe(11_500);
});

it('voids a waiver after the order is completed', async () => {
  const { order, owner, waiveRest } = await createPaidOrder(5500);
  const { corrections } = await waiveRest();
  await completeOrder(owner, order);

  expect((await owner.delete(`/orders/${order.id}/corrections/${corrections[0].id}`)).total).toBe(6000);
});
