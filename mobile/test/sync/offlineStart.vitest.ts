import { createShop } from '@chanjang/server/test/support/testServer';
import { describe, expect, it } from 'vitest';
import { buildNewCustomer, buildNewMenuItem, buildNewOrder } from './support/mutationInputs';
import { REFRESH_DURATION_MS, startPhone } from './support/startPhone';
import { startShopPhone } from './support/startShopPhone';
import { advanceTime, setVirtualTime } from './support/virtualClock';

/** Five days after the test server's date. */
const MONDAY = '2027-03-15';

async function restartOfflineOnMonday(phone) {
  phone.goOffline();
  setVirtualTime(`${MONDAY}T00:00:00Z`);
  await phone.restartApp();
  await advanceTime(REFRESH_DURATION_MS);
}

describe('an offline start after a weekend', () => {
  it('has the menu and orders of a date that no screen has shown', async () => {
    const shop = await createShop();
    await shop.createOrder(await shop.openMenuDay({ date: MONDAY }));
    const phone = await startPhone(shop.owner);

    await restartOfflineOnMonday(phone);

    expect(phone.getDay()).toMatchObject({ menuDay: { date: MONDAY }, orders: [{ number: 1 }] });
  });

  it('has what other devices added while the app was open', async () => {
    const { phone, shop } = await startShopPhone();
    await shop.createOrder(await shop.openMenuDay({ date: MONDAY }));
    await advanceTime(REFRESH_DURATION_MS);

    await restartOfflineOnMonday(phone);

    expect(phone.getDay().orders).toHaveLength(1);
  });

  it('has an open sale and its orders', async () => {
    const shop = await createShop();
    const sale = await shop.openSale({ endsAt: '2027-03-16T00:00:00.000Z' });
    await shop.createOrder(sale);
    const phone = await startPhone(shop.owner);

    await restartOfflineOnMonday(phone);

    expect(phone.getDay().sales).toMatchObject([{ title: 'Special' }]);
    expect(phone.getReplica().orders.listBy('saleId', sale.id)).toHaveLength(1);
  });

  it('has an earlier menu to copy', async () => {
    const { phone, menu } = await startShopPhone();

    await restartOfflineOnMonday(phone);

    expect(phone.getReplica().menus.listBy('kind', 'day')).toEqual([menu]);
  });

  it('has the customers', async () => {
    const shop = await createShop();
    const customer = await shop.createCustomer({ prepaidBalance: 7000 });
    const phone = await startPhone(shop.owner);

    await restartOfflineOnMonday(phone);

    expect(phone.getCustomersById().get(customer.id).prepaidBalance).toBe(7000);
  });
});

it('keeps showing an applied order while pulls fail', async () => {
  const { phone } = await startShopPhone();
  phone.network.planRequest = ({ url }) => (url.startsWith('/changes') ? { fault: 'dropRequest' } : {});
  await phone.saveMutation(buildNewMenuItem('2027-05-01', 'Namul'));
  await phone.saveMutation(buildNewOrder(phone, { menu: phone.getDay('2027-05-01').menuDay }));

  await phone.syncChanges();

  expect(phone.getDay('2027-05-01').orders).toHaveLength(1);
});

it('keeps showing a customer that was synced in the background', async () => {
  const { phone } = await startShopPhone();
  phone.getSessionState().syncEngine.pause();

  await phone.saveMutation(buildNewCustomer());
  await advanceTime(REFRESH_DURATION_MS);

  expect([...phone.getCustomersById().values()]).toMatchObject([{ name: 'Lee' }]);
});
