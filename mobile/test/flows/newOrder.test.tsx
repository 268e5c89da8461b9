import { act, screen, waitFor } from '@testing-library/react-native';
import { addCalendarDays } from '@chanjang/core';
import { router } from 'expo-router';

import { createShop, renderApp } from '../flow';
import { doubleTapButton, fillField, pressButton, pressControl } from '../interactions';
import { pickDateOrTime } from '../pickers';
import { listCustomers, waitForSavedOrders } from '../serverState';

function getNewOrderUrl(customer) {
  return `/orders/new?customerId=${customer.id}`;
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

    await waitForSavedOrders(shop, [{ subtotal: 12_000, deliveryFee: 3000, amountDue: 5000, address: '중동 12' }]);
    expect(await shop.owner.get(`/customers/${customer.id}`)).toMatchObject({ prepaidBalance: 0 });
  });

  it('saves the requested time', async () => {
    const shop = await createShop();
    await shop.openMenuDay();
    await renderApp({ user: shop.owner, url: getNewOrderUrl(await shop.createCustomer()) });
    await pressButton('Increase Japchae');

    await pickDateOrTime('Requested time', '17:30');
    await pressButton('Save');

    await waitForSavedOrders(shop, [{ requestedTime: '17:30' }]);
  });

  it('saves the payer name and the cash receipt number', async () => {
    const shop = await createShop();
    await shop.openMenuDay();
    await renderApp({ user: shop.owner, url: getNewOrderUrl(await shop.createCustomer()) });
    await pressButton('Increase Japchae');

    await pressButton('Payer name, cash receipt');
    await fillField('Payer name', '김철수');
    await fillField('Cash receipt number', '123-45-67890');
    await pressButton('Save');

    await waitForSavedOrders(shop, [{ payerName: '김철수', cashReceiptNumber: '1234567890' }]);
  });

  it('starts with the source of the previous order', async () => {
    const shop = await createShop();
    await shop.openMenuDay();
    await renderApp({ user: shop.owner, url: '/orders/new' });
    await pressControl('radio', 'In-store');
    await pressButton('Increase Japchae');
    await pressButton('Save');
    await waitForSavedOrders(shop, [{ source: 'instore' }]);

    act(() => router.navigate('/orders/new'));

    expect(await screen.findByRole('radio', { name: 'In-store' })).toBeChecked();
  });

  it('warns that the date is in the past', async () => {
    const shop = await createShop();
    const { date } = await shop.openMenuDay({ date: addCalendarDays(shop.today, -1) });

    await renderApp({ user: shop.owner, url: `/orders/new?date=${date}` });

    expect(await screen.findByText('This order will be saved for Tue, Jan 5, a past date.')).toBeOnTheScreen();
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

    await waitForSavedOrders(shop, [{ customerName: 'Kim', fulfilment: 'pickup', total: 10_000 }]);
  });

  it('saves an in-store order without a customer', async () => {
    const shop = await createShop();
    await shop.openMenuDay();
    await renderApp({ user: shop.owner, url: '/orders/new' });

    await pressControl('radio', 'In-store');
    await pressButton('Increase Japchae');
    await pressButton('Save');

    await waitForSavedOrders(shop, [{ source: 'instore', customerId: null }]);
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

    await waitForSavedOrders(shop, [{ saleId: sale.id, total: 4200 }]);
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
    const app = await renderApp({ user: shop.owner, url: '/orders/new' });
    await pressButton('New customer');
    await fillField('Name or nickname', 'Park');
    await pressButton('Increase Japchae');
    await screen.findByLabelText('Japchae: 1');
    const resumeWrites = app.pauseWrites();
    await pressButton('Save');
    await shop.createOrder(menuDay);
    resumeWrites();

    await pressButton('Override');

    await waitForSavedOrders(shop, [{ customerName: null }, { customerName: 'Park' }]);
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

    await waitForSavedOrders(shop, [{ customerId: customer.id }]);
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

    await waitForSavedOrders(shop, [{ lines: [{ qty: 3 }] }]);
  });
});

describe('Same as last time', () => {
  async function createShopWithEarlierOrder(orderFields = {}) {
    const shop = await createShop();
    const customer = await shop.createCustomer();
    const earlierDay = await shop.openMenuDay({ date: addCalendarDays(shop.today, -1), items: [{}, { name: 'Tofu' }] });
    const lines = earlierDay.items.map(({ id }) => ({ menuItemId: id, qty: 2 }));
    await shop.createOrder(earlierDay, { customerId: customer.id, lines, ...orderFields });
    await shop.openMenuDay({ items: [{ name: 'Kimchi' }, {}] });
    return { shop, customer };
  }

  it('fills in the earlier items that are on this menu', async () => {
    const { shop, customer } = await createShopWithEarlierOrder();
    await renderApp({ user: shop.owner, url: getNewOrderUrl(customer) });

    await pressButton('Same as last time');
    await pressButton('Save');

    await waitForSavedOrders(shop, [{ lines: [{ nameSnapshot: 'Japchae', qty: 2 }] }]);
  });

  it('restores delivery and its address', async () => {
    const delivery = { fulfilment: 'delivery', address: '상동 12' };
    const { shop, customer } = await createShopWithEarlierOrder(delivery);
    await renderApp({ user: shop.owner, url: getNewOrderUrl(customer) });

    await pressButton('Same as last time');
    await pressButton('Save');

    await waitForSavedOrders(shop, [delivery]);
  });

  it('uses a cached day while offline', async () => {
    const { shop } = await createShopWithEarlierOrder();
    const app = await renderApp({ user: shop.owner });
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

    await waitForSavedOrders(shop, [{ lines: [{ qty: 1 }] }]);
  });
});
