import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addBusinessDays } from '@chanjang/core';
import * as Clipboard from 'expo-clipboard';

import { createShop, renderApp } from '../flow';
import { doubleTapButton, fillField, pressButton, pressControl } from '../interactions';

function getNewOrderUrl(customer) {
  return `/orders/new?customerId=${customer.id}`;
}

/** Also waits for Order detail: the router would run an unfinished navigation in the next test. */
async function waitForOrders(shop, expectedOrders) {
  await screen.findByRole('heading', { name: /#\d/ });
  await waitFor(async () => expect(await shop.listOrders()).toMatchObject(expectedOrders));
}

async function listCustomers(shop) {
  return (await shop.owner.get('/customer-changes')).customers;
}

describe('entering an order', () => {
  it('acceptance check 5: a balance of 10,000 leaves 5,000 due on a delivery of 12,000 plus 3,000', async () => {
    const shop = await createShop();
    await shop.updateStore({ defaultDeliveryFee: 3000 });
    await shop.openMenuDay();
    const customer = await shop.createCustomer({ prepaidBalance: 10_000, address: '중동 12' });
    await renderApp({ user: await shop.addStaff(), url: '/orders/new' });

    await fillField('Search customers', 'kim');
    await pressButton('Kim');
    await pressButton('Increase Japchae');
    await screen.findByLabelText('Japchae: 1');
    await pressButton('Increase Japchae');
    await pressControl('radio', 'Delivery');
    expect(await screen.findByLabelText('Amount due: 5,000 won')).toBeOnTheScreen();
    expect(screen.getByLabelText('Balance after this order: 0 won')).toBeOnTheScreen();
    await pressButton('Save');

    await waitForOrders(shop, [{ subtotal: 12_000, deliveryFee: 3000, amountDue: 5000, address: '중동 12' }]);
    expect(await shop.owner.get(`/customers/${customer.id}`)).toMatchObject({ prepaidBalance: 0 });
  });

  it('acceptance check 10: a manual order sends a chat message in the stated format', async () => {
    const shop = await createShop({ locale: 'en' });
    await shop.updateStore({ notifyChatId: shop.store.id });
    await shop.openMenuDay();
    await renderApp({ user: shop.owner, url: getNewOrderUrl(await shop.createCustomer({ address: '중동 12' })) });
    await screen.findByText('Kim');

    await pressButton('Japchae: 0');
    await fillField('Quantity', '3');
    await pressButton('Done');
    await screen.findByLabelText('Japchae: 3');
    await pressControl('radio', 'Delivery');
    await fillField('Delivery fee', '0');
    await pressButton('Save');

    await waitFor(async () =>
      expect(await shop.guest.get(`/dev/chats/${shop.store.id}/messages`)).toContain(
        'New order #1 · Kim · 3 items · 18,000 won · Delivery',
      ),
    );
  });

  it("takes 6 taps from Today to Order detail for a returning customer's two-item pickup order", async () => {
    const shop = await createShop();
    await shop.openMenuDay({ items: [{}, { name: 'Kimchi', price: 4000 }] });
    await shop.createCustomer({ phone: '01012345678' });
    await renderApp({ user: shop.owner });
    const taps = [
      () => pressButton('New order'),
      () => fillField('Search customers', '5678'),
      () => pressButton('Kim'),
      () => pressButton('Increase Japchae'),
      () => pressButton('Increase Kimchi'),
      () => pressButton('Save'),
    ];

    for (const performTap of taps) await performTap();

    await waitForOrders(shop, [{ customerName: 'Kim', fulfilment: 'pickup', total: 10_000 }]);
  });

  it('saves an in-store order without a customer', async () => {
    const shop = await createShop();
    await shop.openMenuDay();
    await renderApp({ user: shop.owner, url: '/orders/new' });

    await pressControl('radio', 'In-store');
    await pressButton('Increase Japchae');
    await pressButton('Save');

    await waitForOrders(shop, [{ source: 'instore', customerId: null }]);
  });

  it('requires a customer for a phone order', async () => {
    const shop = await createShop();
    await shop.openMenuDay();
    await renderApp({ user: shop.owner, url: '/orders/new' });

    await pressButton('Increase Japchae');
    await pressButton('Save');

    expect(await screen.findByText(/^Choose a customer/)).toBeOnTheScreen();
  });

  it('orders from the sale that menuId names', async () => {
    const shop = await createShop();
    await shop.openMenuDay();
    const sale = await shop.openSale();
    await renderApp({ user: shop.owner, url: `/orders/new?menuId=${sale.id}` });

    await pressControl('radio', 'In-store');
    await pressButton('Increase Japchae');
    await pressButton('Save');

    await waitForOrders(shop, [{ saleId: sale.id, total: 4200 }]);
  });

  it('creates one order and one customer on a double tap', async () => {
    const shop = await createShop();
    await shop.openMenuDay();
    await renderApp({ user: shop.owner, url: '/orders/new' });
    await pressButton('New customer');
    await fillField('Name or nickname', 'Park');
    await pressButton('Increase Japchae');
    await screen.findByLabelText('Japchae: 1');

    await doubleTapButton('Save');

    await screen.findByRole('heading', { name: /#1/ });
    expect(await shop.listOrders()).toHaveLength(1);
    expect(await listCustomers(shop)).toMatchObject([{ name: 'Park' }]);
  });

  it('creates one customer when the order is saved again after a rejection', async () => {
    const shop = await createShop();
    const menuDay = await shop.openMenuDay({ items: [{ closingQty: 1 }] });
    await renderApp({ user: shop.owner, url: '/orders/new', isEventStreamBlocked: true });
    await pressButton('New customer');
    await fillField('Name or nickname', 'Park');
    await pressButton('Increase Japchae');
    await screen.findByLabelText('Japchae: 1');
    await shop.createOrder(menuDay);

    // A poll can report the shortage first, which disables Save.
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await pressButton('Override');

    await waitForOrders(shop, [{ customerName: null }, { customerName: 'Park' }]);
    expect(await listCustomers(shop)).toHaveLength(1);
  });
});

describe('the customer', () => {
  it('is the existing one when a new customer has a known phone number', async () => {
    const shop = await createShop();
    await shop.openMenuDay();
    const customer = await shop.createCustomer({ phone: '01012345678' });
    await renderApp({ user: shop.owner, url: '/orders/new' });

    await pressButton('New customer');
    await fillField('Phone number', '+82 10-1234-5678');
    await screen.findByText(/This is the number of Kim/);
    await pressButton('Increase Japchae');
    await pressButton('Save');

    await waitForOrders(shop, [{ customerId: customer.id }]);
  });

  it('gets the delivery address when they have none', async () => {
    const shop = await createShop();
    await shop.openMenuDay();
    await renderApp({ user: shop.owner, url: getNewOrderUrl(await shop.createCustomer()) });
    await screen.findByText('Kim');

    await pressButton('Increase Japchae');
    await pressControl('radio', 'Delivery');
    await fillField('Delivery address', '상동 7');
    await pressButton('Save');

    await waitFor(async () => expect(await listCustomers(shop)).toMatchObject([{ address: '상동 7', region: '상동' }]));
  });

  it('can top up with a bonus without leaving the form', async () => {
    const shop = await createShop();
    await shop.openMenuDay();
    await renderApp({ user: shop.owner, url: getNewOrderUrl(await shop.createCustomer()) });
    await pressButton('Increase Japchae');

    await pressButton('Top up');
    await pressButton('50,000 won');
    await fillField('Bonus', '5000');
    await pressButton('Add to balance');

    expect(await screen.findByLabelText('Balance after this order: 49,000 won')).toBeOnTheScreen();
    await waitFor(async () => expect(await listCustomers(shop)).toMatchObject([{ prepaidBalance: 55_000 }]));
  });

  it('can add to their existing order of the day', async () => {
    const shop = await createShop();
    const customer = await shop.createCustomer();
    await shop.createOrder(await shop.openMenuDay(), { customerId: customer.id, qty: 2 });
    await renderApp({ user: shop.owner, url: getNewOrderUrl(customer) });

    await pressButton('Increase Japchae');
    await pressButton('Add to #1');
    await screen.findByText('Edit order');
    await pressButton('Save');

    await waitForOrders(shop, [{ lines: [{ qty: 3 }] }]);
  });
});

describe('Same as last time', () => {
  async function createShopWithEarlierOrder() {
    const shop = await createShop();
    const customer = await shop.createCustomer();
    const earlierDay = await shop.openMenuDay({ date: addBusinessDays(shop.today, -1), items: [{}, { name: 'Tofu' }] });
    const lines = earlierDay.items.map(({ id }) => ({ menuItemId: id, qty: 2 }));
    await shop.createOrder(earlierDay, { customerId: customer.id, lines });
    await shop.openMenuDay({ items: [{ name: 'Kimchi' }, {}] });
    return { shop, customer };
  }

  it('fills in the earlier items that are on this menu', async () => {
    const { shop, customer } = await createShopWithEarlierOrder();
    await renderApp({ user: shop.owner, url: getNewOrderUrl(customer) });

    await pressButton('Same as last time');
    await pressButton('Save');

    await waitForOrders(shop, [{ lines: [{ nameSnapshot: 'Japchae', qty: 2 }] }]);
  });

  it('uses a cached day while offline', async () => {
    const { shop } = await createShopWithEarlierOrder();
    const app = await renderApp({ user: shop.owner });
    await pressButton('Previous day');
    await screen.findByText('Kim');
    await pressButton('Next day');
    await pressButton('New order');
    await fillField('Search customers', 'Kim');
    await screen.findByRole('button', { name: 'Kim' });
    await app.goOffline();

    await pressButton('Kim');
    await pressButton('Same as last time');

    expect(await screen.findByLabelText('Japchae: 2')).toBeOnTheScreen();
  });
});

describe('a stock shortage', () => {
  it('blocks staff, also offline', async () => {
    const shop = await createShop();
    await shop.openMenuDay({ items: [{ closingQty: 1 }] });
    const app = await renderApp({ user: await shop.addStaff(), url: '/orders/new' });
    await pressButton('Increase Japchae');
    await app.goOffline();

    await pressButton('Increase Japchae');

    expect(await screen.findByText('Japchae: Only 1 left')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(screen.queryByRole('button', { name: 'Override' })).not.toBeOnTheScreen();
  });

  it('can be overridden by the owner', async () => {
    const shop = await createShop();
    await shop.openMenuDay({ items: [{ soldOut: true }] });
    await renderApp({ user: shop.owner, url: '/orders/new' });

    await pressControl('radio', 'In-store');
    await pressButton('Increase Japchae');
    await pressButton('Override');

    await waitForOrders(shop, [{ lines: [{ qty: 1 }] }]);
  });
});

describe('pasting a message', () => {
  async function createSideDishShop() {
    const shop = await createShop();
    const items = ['진미채볶음', '멸치볶음', '김치찌개', '된장찌개'].map((name) => ({ name }));
    const menuDay = await shop.openMenuDay({ items });
    return { shop, menuDay, customer: await shop.createCustomer({ phone: '01012345678' }) };
  }

  async function pasteMessage(message) {
    await Clipboard.setStringAsync(message);
    await pressButton('Paste');
    await screen.findByDisplayValue(message);
  }

  it('fills in the items, fulfilment, customer and address, and keeps the text', async () => {
    const { shop, customer } = await createSideDishShop();
    const rawMessage = '진미채2 멸치볶음 하나 배달이요\n푸른마을 101동 202호\n010-1234-5678';
    await renderApp({ user: shop.owner, url: '/orders/new' });

    await pasteMessage(rawMessage);
    await screen.findByText('Kim');
    await pressButton('Save');

    const lines = [
      { nameSnapshot: '진미채볶음', qty: 2 },
      { nameSnapshot: '멸치볶음', qty: 1 },
    ];
    await waitForOrders(shop, [
      { customerId: customer.id, fulfilment: 'delivery', address: '푸른마을 101동 202호', rawMessage, lines },
    ]);
  });

  it('starts a new customer from an unknown phone number in the text box', async () => {
    const { shop } = await createSideDishShop();
    await renderApp({ user: shop.owner, url: '/orders/new' });

    await pressControl('radio', 'Comment');
    await fillField('Original message', '진미채 2개 01099990000');

    expect(await screen.findByLabelText('Phone number')).toHaveDisplayValue('010-9999-0000');
  });

  it('adds the candidate that the user chooses for an ambiguous item', async () => {
    const { shop } = await createSideDishShop();
    await renderApp({ user: shop.owner, url: '/orders/new' });
    await pasteMessage('찌개 2개 주세요');

    await pressButton('된장찌개 ×2');

    expect(await screen.findByLabelText('된장찌개: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('김치찌개: 0')).toBeOnTheScreen();
  });

  it('refuses to save while an issue is unreviewed', async () => {
    const { shop, customer } = await createSideDishShop();
    await renderApp({ user: shop.owner, url: getNewOrderUrl(customer) });
    await pasteMessage('진미채 1개 찌개 2개 주세요');

    await pressButton('Save');

    expect(await screen.findByText('Check the highlighted parts of the message first.')).toBeOnTheScreen();
  });

  it('replaces a quantity that the user chose only on request', async () => {
    const { shop } = await createSideDishShop();
    await renderApp({ user: shop.owner, url: '/orders/new' });
    await pressButton('Increase 진미채볶음');

    await pasteMessage('진미채 3개');
    expect(screen.getByLabelText('진미채볶음: 1')).toBeOnTheScreen();
    await pressButton('Use the message');

    expect(await screen.findByLabelText('진미채볶음: 3')).toBeOnTheScreen();
  });

  it("links a cancellation to the customer's order and applies nothing", async () => {
    const { shop, menuDay, customer } = await createSideDishShop();
    await shop.createOrder(menuDay, { customerId: customer.id });
    await renderApp({ user: shop.owner, url: '/orders/new' });

    await pasteMessage('진미채 1개 취소해 주세요 010-1234-5678');

    expect(await screen.findByRole('button', { name: 'Open #1' })).toBeOnTheScreen();
    expect(screen.getByLabelText('진미채볶음: 0')).toBeOnTheScreen();
  });
});
