import { addCalendarDays } from '@chanjang/core';
import { buildUpload } from '@chanjang/server/test/customers/importHelpers';
import { createShop } from '@chanjang/server/test/support/testServer';
import { readOrderForm } from '@chanjang/server/test/web/orderForm';
import sharp from 'sharp';
import { createDeposit } from '../deposits';
import { buildBundleMenuFields } from '../shopFixture';

async function addCatalog({ owner }, menu) {
  const photo = sharp({ create: { width: 16, height: 16, channels: 3, background: 'green' } });
  await owner.put(`/dishes/${menu.items[0].dishId}/photo`, buildUpload(await photo.jpeg().toBuffer()));
  const sizes = [{ label: '대', price: 9000 }];
  await owner.post('/dishes', { name: '제육볶음', price: 7000, category: '볶음', allergens: ['pork'], sizes });
}

/** Returns a completed order with a bundle, a voided payment, and a correction with its refund. */
async function addCorrectedOrder({ owner, createOrder }, menu) {
  const { id, total } = await createOrder(menu, { qty: 4, manualDiscount: 500, cashReceiptNumber: '01000000009' });
  const { payments } = await owner.post(`/orders/${id}/payments`, { amount: total, method: 'card' });
  await owner.delete(`/orders/${id}/payments/${payments[0].id}`);
  await owner.post(`/orders/${id}/payments`, { amount: total, method: 'cash' });
  for (const status of ['confirmed', 'ready', 'completed']) await owner.patch(`/orders/${id}/status`, { status });
  return owner.post(`/orders/${id}/corrections`, { amount: 1000, reason: '국물이 샘', refundMethod: 'cash' });
}

/** Returns a link order that its customer has changed, and that a deposit has paid. Another deposit is unmatched. */
async function addLinkOrder({ owner, guest, store, submitLinkOrder, listOrders }, menu) {
  const { confirmationPath } = (await submitLinkOrder(menu, { name: '한솔비', phone: '01000000002' })).body;
  await readOrderForm(await guest.get(`${confirmationPath}/change`))({ qty: '2' });
  const { id } = (await listOrders()).find(({ source }) => source === 'link');
  const deposit = await createDeposit(owner, { depositedAt: store.createdAt, payerName: '한솔비', amount: 7000 });
  await owner.post(`/deposits/${deposit.id}/allocations`, { orders: [{ orderId: id, amount: 7000 }] });
  await createDeposit(owner, { depositedAt: store.createdAt, payerName: '오나래', amount: 12_300 });
  return owner.get(`/orders/${id}`);
}

/** Creates a shop with a row of each kind that the server stores. */
export async function seedFixtureShop() {
  const shop = await createShop({ name: '소담 반찬', locale: 'ko', defaultDeliveryFee: 3000 });
  await shop.updateStore({ phone: '0320000000', notifyChatId: '1001', freeDeliveryThreshold: 30_000 });
  await shop.addStaff();
  await shop.owner.post('/customers/import', buildUpload('이름,전화번호,선불금\n정마루,010-0000-0003,5000'));

  const menu = await shop.openMenuDay(buildBundleMenuFields());
  const sale = await shop.openSale({ items: [{ closingQty: 1 }] });
  await addCatalog(shop, menu);

  const customer = await shop.createCustomer({ name: '김가람', phone: '01000000001', prepaidBalance: 20_000 });
  const standingOrder = await shop.createFutureStandingOrder(customer.id, menu.items[0].dishId);
  await shop.openMenuDay({ date: addCalendarDays(shop.today, 7) });

  const correctedOrder = await addCorrectedOrder(shop, menu);
  const linkOrder = await addLinkOrder(shop, menu);
  const counterSale = await shop.createOrder(menu, { source: 'instore', isCounterSale: true });
  await shop.owner.post(`/orders/${counterSale.id}/payments`, { amount: counterSale.total, method: 'card' });
  return { ...shop, menu, sale, customer, standingOrder, correctedOrder, linkOrder };
}
