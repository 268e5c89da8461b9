import { createShop } from '@chanjang/server/test/support/testServer';
import { describe, expect, it } from 'vitest';
import { buildNewOrder } from './support/mutationInputs';
import { startPhone } from './support/startPhone';
import { startShopPhone } from './support/startShopPhone';
import { advanceTime, setVirtualTime } from './support/virtualClock';

const OLD_DATE = '2027-02-01';

const readStoredText = (phone) => [...phone.disk.rows.values()].join();
const listNewOrders = (phone) => phone.getSessionState().syncEngine.puller.store.getState().newOrders;

async function startPhoneWithOldOrder() {
  const shop = await createShop();
  const order = await shop.createOrder(await shop.openMenuDay({ date: OLD_DATE }));
  await shop.owner.post(`/orders/${order.id}/payments`, { amount: 6000, method: 'cash' });
  return { shop, order, phone: await startPhone(shop.owner) };
}

it('has an older date offline once it has been pulled', async () => {
  const { phone } = await startPhoneWithOldOrder();
  await phone.pullChanges(OLD_DATE);

  phone.goOffline();
  await phone.restartApp();

  expect(phone.getDay(OLD_DATE)).toMatchObject({ menuDay: { date: OLD_DATE }, orders: [{ number: 1 }] });
});

describe('newOrders', () => {
  it('has a link order of a later date', async () => {
    const { phone, shop } = await startShopPhone();
    await shop.submitLinkOrder(await shop.openMenuDay({ date: '2027-05-01' }));

    await phone.pullChanges();

    expect(listNewOrders(phone)).toMatchObject([{ businessDate: '2027-05-01' }]);
  });

  it("omits the device's own order", async () => {
    const { phone } = await startShopPhone();
    const newOrders = [];
    phone.getSessionState().syncEngine.puller.store.subscribe((state) => newOrders.push(...state.newOrders));

    await phone.saveMutation(buildNewOrder(phone));
    await phone.syncChanges();

    expect(newOrders).toEqual([]);
  });

  it('omits the orders of an added date', async () => {
    const { phone } = await startPhoneWithOldOrder();

    await phone.pullChanges(OLD_DATE);

    expect(listNewOrders(phone)).toEqual([]);
  });
});

describe('the stored replica', () => {
  it('is not written by a pull without changes', async () => {
    const { phone } = await startShopPhone();
    phone.disk.writtenRows = [];

    await advanceTime(60_000);

    expect(phone.disk.writtenRows).toEqual([]);
  });

  it('is written only for the row that changed', async () => {
    const { phone, shop, menu } = await startShopPhone();
    const [changedOrder] = [await shop.createOrder(menu), await shop.createOrder(menu)];
    await phone.pullChanges();
    phone.disk.writtenRows = [];

    await shop.owner.patch(`/orders/${changedOrder.id}/status`, { status: 'confirmed' });
    await phone.pullChanges();

    const segments = phone.disk.writtenRows.filter(([key]) => key.startsWith('replica/'));
    expect(segments.flatMap(([, text]) => JSON.parse(text))).toMatchObject([{ fields: { id: changedOrder.id } }]);
  });

  it('loses the name of an anonymized customer', async () => {
    const { phone, shop, menu } = await startShopPhone();
    const customer = await shop.createCustomer({ name: '김민지' });
    await shop.createOrder(menu, { customerId: customer.id });
    await phone.pullChanges();

    await shop.owner.delete(`/customers/${customer.id}`);
    await phone.pullChanges();

    expect(readStoredText(phone)).not.toContain('김민지');
  });

  it("loses a menu when the server's date is 15 days later", async () => {
    const { phone, item } = await startShopPhone();

    setVirtualTime('2027-03-25T01:00:00Z');
    await phone.pullChanges();

    expect(readStoredText(phone)).not.toContain(item.id);
  });

  it('is downloaded again when a segment is unreadable', async () => {
    const { phone } = await startShopPhone();
    phone.disk.rows.set('replica/0', '[{"type":');

    await phone.restartApp();
    await phone.syncChanges();

    expect(phone.getDay().menuDay.items).toMatchObject([{ name: 'Japchae' }]);
  });

  it('is deleted on sign-out', async () => {
    const { phone } = await startShopPhone();

    await phone.signOut();

    expect(readStoredText(phone)).not.toContain('Japchae');
  });
});
