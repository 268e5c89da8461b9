import { createShop } from '@chanjang/server/test/support/testServer';
import { describe, expect, it } from 'vitest';
import { buildNewCustomer, buildNewMenuItem, buildNewOrder, buildOrderEdit } from './support/mutationInputs';
import { startPhone } from './support/startPhone';
import { startShopPhone } from './support/startShopPhone';
import { advanceUntilSettled } from './support/virtualClock';

async function startOfflinePhones(shop) {
  const phones = [await startPhone(shop.owner), await startPhone(shop.owner)];
  for (const phone of phones) phone.goOffline();
  return phones;
}

async function syncInOrder(phones) {
  for (const phone of phones) await phone.syncChanges();
}

describe('a queued order', () => {
  it('is accepted and flagged when the stock has run out', async () => {
    const { phone, shop, menu } = await startShopPhone({ closingQty: 1 });
    phone.goOffline();
    await phone.saveMutation(buildNewOrder(phone));
    await shop.submitLinkOrder(menu);

    await phone.syncChanges();

    expect(await shop.listOrders()).toMatchObject([{ hasStockConflict: false }, { hasStockConflict: true }]);
    expect(phone.getQueueState().conflicts).toMatchObject([{ kind: 'stock', order: { number: 2 } }]);
  });

  it('keeps the price that the phone showed', async () => {
    const { phone, shop, item } = await startShopPhone();
    phone.goOffline();
    await phone.saveMutation(buildNewOrder(phone));
    await shop.openMenuDay({ items: [{ id: item.id, price: 9000 }] });

    await phone.syncChanges();

    expect(await shop.listOrders()).toMatchObject([{ total: 6000 }]);
    expect(phone.getQueueState().conflicts).toEqual([]);
  });
});

describe('a stock conflict', () => {
  async function createStockConflict() {
    const { phone, shop, menu } = await startShopPhone({ closingQty: 1 });
    phone.goOffline();
    await phone.saveMutation(buildNewOrder(phone));
    await shop.submitLinkOrder(menu);
    await phone.syncChanges();
    return { phone, shop, order: phone.getQueueState().conflicts[0].order };
  }

  it('ends when another device cancels the order', async () => {
    const { phone, shop, order } = await createStockConflict();
    await shop.owner.patch(`/orders/${order.id}/status`, { status: 'cancelled' });

    await phone.syncChanges();

    expect(phone.getQueueState().conflicts).toEqual([]);
  });

  it('ends as soon as it is resolved on the order, also offline', async () => {
    const { phone, order } = await createStockConflict();
    phone.goOffline();

    await phone.saveMutation({ type: 'resolveStockConflict', order });

    expect(phone.getQueueState().conflicts).toEqual([]);
  });
});

it('reports a higher total that the balance covers', async () => {
  const shop = await createShop();
  const { items } = await shop.openMenuDay();
  const customer = await shop.createCustomer({ prepaidBalance: 50_000 });
  const phone = await startPhone(shop.owner);
  await shop.openMenuDay({ items: [{ id: items[0].id, price: 9000 }] });

  await phone.saveMutation(buildNewOrder(phone, { customerId: customer.id }));

  expect(phone.getQueueState().conflicts).toMatchObject([{ kind: 'total', expectedAmount: 6000, actualAmount: 9000 }]);
});

describe('two offline phones that spend one balance', () => {
  async function spendBalanceTwice() {
    const shop = await createShop();
    await shop.openMenuDay();
    const customer = await shop.createCustomer({ prepaidBalance: 10_000 });
    const phones = await startOfflinePhones(shop);
    for (const phone of phones) await phone.saveMutation(buildNewOrder(phone, { customerId: customer.id }));
    await syncInOrder(phones);
    return { shop, secondPhone: phones[1] };
  }

  it('spend it once', async () => {
    const { shop } = await spendBalanceTwice();

    expect(await shop.listOrders()).toMatchObject([
      { prepaidApplied: 6000, amountDue: 0 },
      { prepaidApplied: 4000, amountDue: 2000 },
    ]);
  });

  it('report the changed amount on the second phone, also after a restart', async () => {
    const { secondPhone } = await spendBalanceTwice();

    await secondPhone.restartApp();

    expect(secondPhone.getQueueState().conflicts).toMatchObject([
      { kind: 'amountDue', order: { number: 2 }, expectedAmount: 0, actualAmount: 2000 },
    ]);
  });

  it('do not report a dismissed amount after a restart', async () => {
    const { secondPhone } = await spendBalanceTwice();
    await advanceUntilSettled(secondPhone.getQueue().dismissConflicts(secondPhone.getQueueState().conflicts));

    await secondPhone.restartApp();

    expect(secondPhone.getQueueState().conflicts).toEqual([]);
  });
});

describe('two offline phones that edit one order', () => {
  async function startPhonesWithOrder() {
    const shop = await createShop();
    const menu = await shop.openMenuDay({ items: [{}, { name: 'Kimchi', price: 4000 }] });
    const order = await shop.createOrder(menu);
    const editOrder = (phone, request) => phone.saveMutation(buildOrderEdit(phone, order, request));
    return { shop, items: menu.items, editOrder, phones: await startOfflinePhones(shop) };
  }

  it('keep both edits of different fields', async () => {
    const { shop, items, editOrder, phones } = await startPhonesWithOrder();
    await editOrder(phones[0], { memo: 'Less spicy' });
    await editOrder(phones[1], { lines: [{ menuItemId: items[0].id, qty: 3 }] });

    await syncInOrder(phones);

    expect(await shop.listOrders()).toMatchObject([{ memo: 'Less spicy', lines: [{ qty: 3 }] }]);
  });

  it('keep the edit of the same field that arrives last', async () => {
    const { shop, editOrder, phones } = await startPhonesWithOrder();
    await editOrder(phones[1], { memo: 'Arrives last' });
    await editOrder(phones[0], { memo: 'Arrives first' });

    await syncInOrder(phones);

    expect(await shop.listOrders()).toMatchObject([{ memo: 'Arrives last' }]);
  });

  it("report the amount that the other phone's edit added", async () => {
    const { items, editOrder, phones } = await startPhonesWithOrder();
    await editOrder(phones[0], { lines: [{ menuItemId: items[1].id, qty: 1 }] });
    await editOrder(phones[1], { lines: [{ menuItemId: items[0].id, qty: 2 }] });

    await syncInOrder(phones);

    expect(phones[1].getQueueState().conflicts).toMatchObject([{ expectedAmount: 12_000, actualAmount: 16_000 }]);
  });
});

describe('two offline phones that create the same menu day', () => {
  async function createMenuDayTwice() {
    const shop = await createShop();
    const phones = await startOfflinePhones(shop);
    await phones[0].saveMutation(buildNewMenuItem(shop.today, 'Japchae'));
    await phones[1].saveMutation(buildNewMenuItem(shop.today, 'Kimchi'));
    const linkTokens = phones.map((phone) => phone.getDay().menuDay.linkToken);
    await syncInOrder(phones);
    return { shop, phones, linkTokens };
  }

  it('both show both items', async () => {
    const { phones } = await createMenuDayTwice();

    for (const phone of phones)
      expect(phone.getDay().menuDay.items).toMatchObject([{ name: 'Japchae' }, { name: 'Kimchi' }]);
  });

  it('both showed a link that works', async () => {
    const { shop, linkTokens } = await createMenuDayTwice();

    for (const token of linkTokens) expect((await shop.guest.send('GET', `/link/${token}`)).statusCode).toBe(200);
  });
});

it('ends with one customer and both orders when two offline phones create the same phone number', async () => {
  const shop = await createShop();
  await shop.openMenuDay();
  const phones = await startOfflinePhones(shop);
  for (const phone of phones) {
    const customer = buildNewCustomer({ phone: '01012345678' });
    await phone.saveMutation(customer);
    await phone.saveMutation(buildNewOrder(phone, { customerId: customer.body.id }));
  }

  await syncInOrder(phones);

  const { customers } = await shop.owner.get('/changes');
  expect(customers.filter(({ status }) => status === 'active')).toMatchObject([{ orderCount: 2 }]);
});
