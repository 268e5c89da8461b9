import { randomUUID } from 'node:crypto';
import { createDeposit } from '@chanjang/dev/test/deposits';
import { createMoneyEntries } from '@chanjang/dev/test/moneyEntries';
import { createOpenShop } from './openShop';
import { database } from './testServer';

/** Returns a shop that has one entity of each kind, with their ids as buildRouteExamples takes them. */
export async function createPopulatedShop() {
  const shop = await createOpenShop();
  const { owner, store, menuDay } = shop;
  const staff = await shop.addStaff();
  const order = await shop.createOrder(menuDay);
  const { id: customerId } = await shop.createCustomer();
  const sale = await owner.post('/sales', {
    title: 'Clearance',
    startsAt: '2027-03-10T00:00:00Z',
    endsAt: '2027-03-10T10:00:00Z',
    items: [{ name: 'Kimchi', price: 4000 }],
  });
  const passkey = { id: randomUUID(), userId: order.createdBy, name: 'iPhone', credentialId: randomUUID() };
  await database
    .insertInto('passkeys')
    .values({ ...passkey, publicKey: Buffer.alloc(1), signCount: 0, createdAt: order.createdAt })
    .execute();
  await database
    .insertInto('notificationAlerts')
    .values({ storeId: store.id, orderId: order.id, failedAt: order.createdAt })
    .execute();

  const ids = {
    storeId: store.id,
    memberId: staff.member.id,
    inviteCode: (await owner.post('/invites', {})).code,
    passkeyId: passkey.id,
    menuDayId: menuDay.id,
    menuItemId: menuDay.items[0].id,
    linkToken: menuDay.linkToken,
    dishId: menuDay.items[0].dishId,
    duplicateDishId: sale.items[0].dishId,
    standingOrderId: (await shop.createFutureStandingOrder(customerId, menuDay.items[0].dishId)).id,
    saleId: sale.id,
    saleItemId: sale.items[0].id,
    customerId,
    duplicateCustomerId: (await shop.createCustomer()).id,
    orderId: order.id,
    alertOrderId: order.id,
    depositId: (await createDeposit(owner, { depositedAt: order.createdAt })).id,
    ...(await createMoneyEntries(staff, menuDay, customerId)),
  };
  return { ...shop, staff, ids };
}
