import { backUpStore } from '@chanjang/dev/test/storeBackup';
import { database } from '@chanjang/server/test/support/testServer';
import { describe, expect, it } from 'vitest';
import { buildNewOrder, buildProduction } from './support/mutationInputs';
import { startShopPhone } from './support/startShopPhone';
import { setVirtualTime } from './support/virtualClock';

const dropPulls = ({ url }) => (url.startsWith('/changes') ? { fault: 'dropRequest' } : {});

async function startPhoneWithBackup() {
  const shopPhone = await startShopPhone();
  return { ...shopPhone, restoreBackup: await backUpStore(database, shopPhone.shop.store.id) };
}

describe('after a backup is restored, a phone', () => {
  it('drops a later customer, although the revision has passed its cursor', async () => {
    const { phone, shop, restoreBackup } = await startPhoneWithBackup();
    await shop.createCustomer({ name: 'Undone', prepaidBalance: 50_000 });
    await phone.pullChanges();
    await restoreBackup();
    for (const name of ['A', 'B', 'C']) await shop.createCustomer({ name });

    await phone.pullChanges();
    phone.goOffline();
    await phone.restartApp();

    expect([...phone.getCustomersById().values()].map(({ name }) => name)).toEqual(['A', 'B', 'C']);
  });

  it('lists an order that the server no longer has', async () => {
    const { phone, shop, menu, restoreBackup } = await startPhoneWithBackup();
    const { id } = await shop.createOrder(menu);
    await phone.pullChanges();
    await restoreBackup();

    await phone.pullChanges();
    await phone.restartApp();

    expect(phone.getQueueState().conflicts).toMatchObject([
      { kind: 'missingOrder', missingOrder: { id, total: 6000 } },
    ]);
  });

  it('stops listing an order that is sent again', async () => {
    const { phone, shop, menu, restoreBackup } = await startPhoneWithBackup();
    const { id } = await shop.createOrder(menu);
    await phone.pullChanges();
    await restoreBackup();
    await phone.pullChanges();

    await shop.createOrder(menu, { id });
    await phone.pullChanges();

    expect(phone.getQueueState().conflicts).toEqual([]);
  });

  it('does not list an order that has only left the offline window', async () => {
    const { phone, shop, menu } = await startShopPhone();
    const order = await shop.createOrder(menu);
    await shop.owner.post(`/orders/${order.id}/payments`, { amount: 6000, method: 'cash' });
    const restoreBackup = await backUpStore(database, shop.store.id);
    await shop.createCustomer();
    await phone.pullChanges();
    await restoreBackup();

    setVirtualTime('2027-04-01T01:00:00Z');
    await phone.pullChanges();

    expect(phone.getQueueState().conflicts).toEqual([]);
  });

  it('sends its pending order', async () => {
    const { phone, shop, restoreBackup } = await startPhoneWithBackup();
    await shop.createCustomer();
    await phone.pullChanges();
    phone.goOffline();
    await phone.saveMutation(buildNewOrder(phone));
    await restoreBackup();

    await phone.syncChanges();

    expect(await shop.listOrders()).toHaveLength(1);
  });

  it('sends an acknowledged order again that no pull had included', async () => {
    const { phone, shop, restoreBackup } = await startPhoneWithBackup();
    phone.network.planRequest = dropPulls;
    await phone.saveMutation(buildNewOrder(phone));
    await restoreBackup();

    phone.network.planRequest = () => ({});
    await phone.syncChanges();

    expect(await shop.listOrders()).toHaveLength(1);
  });

  it('lists an acknowledged order whose sequence number a later mutation has passed', async () => {
    const { phone, item, restoreBackup } = await startPhoneWithBackup();
    phone.network.planRequest = dropPulls;
    await phone.saveMutation(buildNewOrder(phone));
    await restoreBackup();
    await phone.saveMutation(buildProduction(item, 1));
    await phone.syncChanges();

    phone.network.planRequest = () => ({});
    await phone.syncChanges();

    expect(phone.getQueueState().conflicts).toMatchObject([{ kind: 'missingOrder' }]);
  });
});
