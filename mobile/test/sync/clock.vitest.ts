import { createShop } from '@chanjang/server/test/support/testServer';
import { millisecondsInDay } from 'date-fns/constants';
import { describe, expect, it } from 'vitest';
import { buildNewOrder, buildPayment } from './support/mutationInputs';
import { startPhone } from './support/startPhone';
import { setVirtualTime } from './support/virtualClock';

const toMinute = (timestamp) => timestamp.slice(0, 16);

describe.each([
  ['three years ahead', 3 * 365 * millisecondsInDay],
  ['15 days ahead', 15 * millisecondsInDay],
  ['15 days behind', -15 * millisecondsInDay],
])("with the phone's clock %s", (_description, errorMs) => {
  /** The clock changes after the phone's last pull, at 01:00 UTC. */
  async function startPhoneWithWrongClock() {
    const shop = await createShop();
    const sale = await shop.openSale();
    const order = await shop.createOrder(await shop.openMenuDay());
    const phone = await startPhone(shop.owner);
    phone.deviceClock.errorMs = errorMs;
    const savePayment = () => phone.saveMutation(buildPayment(order, 6000, phone.getCurrentTime()));
    const readPaymentTime = async () => toMinute((await shop.owner.get(`/orders/${order.id}`)).payments[0].paidAt);
    return { shop, sale, phone, savePayment, readPaymentTime };
  }

  it("gives an online payment the server's time", async () => {
    const { savePayment, readPaymentTime } = await startPhoneWithWrongClock();
    setVirtualTime('2027-03-10T03:00:00Z');

    await savePayment();

    expect(await readPaymentTime()).toBe('2027-03-10T03:00');
  });

  it('corrects an offline payment by the stored offset', async () => {
    const { phone, savePayment, readPaymentTime } = await startPhoneWithWrongClock();
    await phone.pullChanges();
    phone.goOffline();
    await phone.restartApp();
    setVirtualTime('2027-03-10T03:00:30Z');
    await savePayment();

    setVirtualTime('2027-03-11T01:00:00Z');
    await phone.syncChanges();

    expect(await readPaymentTime()).toBe('2027-03-10T03:00');
  });

  it("files an offline sale order under the server's date when the offset is outdated", async () => {
    const { shop, sale, phone } = await startPhoneWithWrongClock();
    phone.goOffline();
    await phone.saveMutation(buildNewOrder(phone, { menu: sale }));

    await phone.syncChanges();

    expect(await shop.listOrders('2027-03-10')).toMatchObject([{}, { saleId: sale.id }]);
  });

  it("stores changes, and has the server's day after an offline restart", async () => {
    const { shop, sale, phone } = await startPhoneWithWrongClock();
    await shop.createOrder(sale);
    await phone.pullChanges();

    phone.goOffline();
    await phone.restartApp();

    expect(phone.getDay()).toMatchObject({ date: '2027-03-10', orders: [{ number: 1 }, { number: 2 }] });
  });
});
