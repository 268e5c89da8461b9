import { addCalendarDays } from '@chanjang/core';
import { screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { createShop, renderApp } from '../flow';
import { fillField, pressButton, pressControl } from '../interactions';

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
  return { shop, app, customerId };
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

it('leaves an order for tomorrow out of the total', async () => {
  const { shop, customerId } = await renderUnpaidOrders();

  await shop.createOrder(await shop.openMenuDay({ date: addCalendarDays(shop.today, 1) }), { customerId });

  await screen.findByText('Future orders, not due yet');
  expect(screen.getByLabelText('Total outstanding: 11,000 won')).toBeOnTheScreen();
});

it('does not pay an order that arrives while the sheet is open', async () => {
  const { shop, customerId } = await renderUnpaidOrders();
  await pressButton('Mark all paid');
  await shop.createOrder(await shop.openMenuDay(), { customerId });
  await screen.findByLabelText('Total outstanding: 17,000 won', { includeHiddenElements: true });

  await pressButton('Cash');

  await screen.findByText('Recorded 11,000 won');
  expect(await shop.listOrders()).toMatchObject([{ amountPaid: 0 }]);
});

it('pays the oldest order first with one amount', async () => {
  await renderUnpaidOrders();
  await pressButton('Mark all paid');

  await fillField('Amount received', '8000');
  await pressButton('Cash');

  expect(await screen.findByText('3,000 won paid')).toBeOnTheScreen();
});

it('pays only the selected orders', async () => {
  await renderUnpaidOrders();

  await pressControl('checkbox', /Mar 2/);
  await pressButton('Mark paid');
  await pressButton('Cash');

  expect(await screen.findByText('Recorded a payment of 5,000 won')).toBeOnTheScreen();
});

it('applies a later top-up to the orders', async () => {
  const { shop, customerId } = await renderUnpaidOrders();
  await shop.owner.post(`/customers/${customerId}/prepaid-entries`, { kind: 'top_up', amount: 10_000, method: 'cash' });

  await pressButton('Apply balance');

  expect(await screen.findByLabelText('Total outstanding: 1,000 won')).toBeOnTheScreen();
});

it('lists and searches customers after an offline start', async () => {
  const shop = await createShop();
  const menuDay = await shop.openMenuDay();
  await shop.submitLinkOrder(menuDay, { name: 'Kim', phone: '01011112222' });
  await shop.submitLinkOrder(menuDay, { name: 'Park', phone: '01033334444' });
  const app = await renderApp({ user: shop.owner, url: '/unpaid' });
  await screen.findByText('Kim');
  await app.goOffline();
  await app.restart();
  await screen.findByText('Kim');

  await fillField('Name, nickname or phone', '4444');

  await waitFor(() => expect(screen.queryByText('Kim')).not.toBeOnTheScreen());
  expect(screen.getByText('Park')).toBeOnTheScreen();
});
