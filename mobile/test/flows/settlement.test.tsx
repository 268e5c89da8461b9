import { addCalendarDays } from '@chanjang/core';
import { screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { readSheet } from 'read-excel-file/node';

import { createShop, renderApp } from '../flow';
import { pressButton, pressControl } from '../interactions';
import { pickDateOrTime } from '../pickers';

describe('Settlement', () => {
  /** A 6,000 won pickup order two days ago and a 15,000 won delivery order yesterday. */
  async function renderTwoPastDays() {
    const shop = await createShop();
    await shop.createOrder(await shop.openMenuDay({ date: addCalendarDays(shop.today, -2) }));
    const delivery = { qty: 2, fulfilment: 'delivery', address: '중동 1', deliveryFee: 3000 };
    await shop.createOrder(await shop.openMenuDay({ date: addCalendarDays(shop.today, -1) }), delivery);
    const app = await renderApp({ user: shop.owner, url: '/settlement' });
    await pressControl('radio', '7 days');
    return { shop, app };
  }

  it('acceptance check 11: separate pickup and delivery totals of two past days add up to the overall total', async () => {
    await renderTwoPastDays();

    const [overall, pickup, delivery] = await screen.findAllByRole('summary');

    expect(pickup).toHaveTextContent('Pickup · 1 order6,000 won');
    expect(delivery).toHaveTextContent('Delivery · 1 order15,000 won');
    expect(overall).toHaveTextContent('Revenue · 2 orders21,000 won');
  });

  it('exports the totals as numbers', async () => {
    const { app } = await renderTwoPastDays();

    await pressButton('Export');

    await waitFor(() => expect(app.services.shareFile).toHaveBeenCalled());
    const [{ content }] = app.services.shareFile.mock.calls[0];
    expect(await readSheet(Buffer.from(content))).toContainEqual(['Revenue', 6000, 15_000, 21_000]);
  });

  it('names the limit for a range of more than 366 days', async () => {
    const { shop } = await renderTwoPastDays();

    await pickDateOrTime('From', addCalendarDays(shop.today, -366));

    expect(await screen.findByText('Choose at most 366 days')).toBeOnTheScreen();
  });
});

describe('Unpaid', () => {
  /** Opens the unpaid orders of Kim, who owes 6,000 won for one day and 5,000 won for another. */
  async function renderUnpaidOrders() {
    const shop = await createShop();
    await shop.updateStore({ bankAccount: 'NH 000-00' });
    const { id: customerId } = await shop.createCustomer();
    await shop.createOrder(await shop.openMenuDay({ date: '2026-03-02' }), { customerId });
    const order = await shop.createOrder(await shop.openMenuDay({ date: '2026-03-03' }), { customerId });
    await shop.owner.post(`/orders/${order.id}/payments`, { amount: 1000, method: 'cash' });
    const app = await renderApp({ user: shop.owner, url: '/unpaid' });
    await pressButton(/Kim/);
    await screen.findByText('1,000 won paid');
    return { shop, app };
  }

  it('records the outstanding amount on each order with "Mark all paid"', async () => {
    const { shop } = await renderUnpaidOrders();

    await pressButton('Mark all paid');
    await pressButton('Transfer');
    await screen.findByText('Recorded 11,000 won');

    const orders = [...(await shop.listOrders('2026-03-02')), ...(await shop.listOrders('2026-03-03'))];
    expect(orders.map((order) => order.payments.at(-1))).toMatchObject([
      { amount: 6000, method: 'transfer' },
      { amount: 5000, method: 'transfer' },
    ]);
  });

  it('does not offer orders again that were marked paid offline', async () => {
    const { app } = await renderUnpaidOrders();
    await app.goOffline();

    await pressButton('Mark all paid');
    await pressButton('Cash');

    expect(await screen.findByText('Everything is paid')).toBeOnTheScreen();
  });

  it('copies a reminder with each order, the total and the bank account', async () => {
    await renderUnpaidOrders();

    await pressButton('Copy reminder');

    expect(await Clipboard.getStringAsync()).toContain(
      '· Mar 2, 2026 #1: 6,000 won\n· Mar 3, 2026 #1: 5,000 won\nTotal: 11,000 won\nAccount: NH 000-00',
    );
  });
});
