import { randomUUID } from 'node:crypto';

import { addCalendarDays } from '@chanjang/core';
import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { Linking } from 'react-native';

import { createShop, renderApp } from '../flow';
import { doubleTapButton, fillField, pressButton, pressControl } from '../interactions';
import { waitForOrders } from '../serverState';

function renderDetail(user, order, services?) {
  return renderApp({ user, url: `/orders/${order.id}?date=${order.businessDate}`, services });
}

/** By default, a new pickup order for 6,000 won without a customer. */
async function createShopWithOrder({ statuses = [], amountPaid = 0, ...fields } = {}) {
  const shop = await createShop();
  const order = await shop.createOrder(await shop.openMenuDay(), fields);
  if (amountPaid > 0) await shop.owner.post(`/orders/${order.id}/payments`, { amount: amountPaid, method: 'card' });
  for (const status of statuses) await shop.owner.patch(`/orders/${order.id}/status`, { status });
  return { shop, order };
}

it('acceptance check 6: cancelling returns the balance to 10,000 and raises the remaining stock', async () => {
  const shop = await createShop();
  const menuDay = await shop.openMenuDay({ items: [{ closingQty: 10 }] });
  const customer = await shop.createCustomer({ prepaidBalance: 10_000, address: '중동 5' });
  const order = await shop.createOrder(menuDay, {
    customerId: customer.id,
    qty: 2,
    fulfilment: 'delivery',
    deliveryFee: 3000,
  });
  await renderDetail(shop.owner, order);
  await screen.findByLabelText('Amount due: 5,000 won');

  await pressButton('Cancel order');

  await waitForOrders(shop, [{ status: 'cancelled' }]);
  expect((await shop.owner.get('/changes')).customers).toMatchObject([{ prepaidBalance: 10_000 }]);
  await pressButton('Back');
  await pressControl('tab', 'Status');
  expect(await screen.findByLabelText('Remaining 10')).toBeOnTheScreen();
});

it('keeps the order when the cancellation dialog is declined', async () => {
  const { shop, order } = await createShopWithOrder();
  await renderDetail(shop.owner, order, { showConfirmation: async () => false });

  await pressButton('Cancel order');
  await pressButton('Confirm #1');

  await waitForOrders(shop, [{ status: 'confirmed' }]);
});

it("finds another day's order without a date parameter", async () => {
  const shop = await createShop();
  const order = await shop.createOrder(await shop.openMenuDay({ date: addCalendarDays(shop.today, -3) }));

  await renderApp({ user: shop.owner, url: `/orders/${order.id}` });

  expect(await screen.findByText('Order #1')).toBeOnTheScreen();
});

it('reports an unknown order id', async () => {
  const shop = await createShop();

  await renderApp({ user: shop.owner, url: `/orders/${randomUUID()}` });

  expect(await screen.findByText('Order not found')).toBeOnTheScreen();
});

it('says that the customer of an anonymized order was deleted', async () => {
  const shop = await createShop();
  const customer = await shop.createCustomer();
  const order = await shop.createOrder(await shop.openMenuDay(), { customerId: customer.id });
  await shop.owner.delete(`/customers/${customer.id}`);

  await renderDetail(shop.owner, order);

  expect(await screen.findByText('Deleted customer')).toBeOnTheScreen();
});

it('shows the temporary number of a synced order', async () => {
  const { shop, order } = await createShopWithOrder({ temporaryNumber: 'P-7KQ2M' });

  await renderDetail(shop.owner, order);

  expect(await screen.findByText('P-7KQ2M')).toBeOnTheScreen();
});

it("shows staff another member's status change and name as it happens", async () => {
  const { shop, order } = await createShopWithOrder();
  const otherStaff = await shop.addStaff('Hana');
  await renderDetail(await shop.addStaff('Duri'), order);
  await screen.findByText('Order #1');

  await otherStaff.patch(`/orders/${order.id}/status`, { status: 'confirmed' });

  expect(await screen.findByText(/^Hana · /)).toBeOnTheScreen();
});

it('records one payment for a double tap on a method of Complete', async () => {
  const { shop, order } = await createShopWithOrder({ statuses: ['confirmed', 'ready'] });
  await renderDetail(shop.owner, order);
  await pressButton('Complete #1');

  await doubleTapButton('Cash');

  await screen.findByText('Completed #1');
  expect(screen.getAllByLabelText('Cash: 6,000 won')).toHaveLength(1);
  await waitForOrders(shop, [{ status: 'completed', amountPaid: 6000 }]);
});

it('completes without a payment on Pay later', async () => {
  const { shop, order } = await createShopWithOrder({ statuses: ['confirmed', 'ready'] });
  await renderDetail(shop.owner, order);

  await pressButton('Complete #1');
  await pressButton('Pay later');
  await pressButton('Complete without a name');

  await waitForOrders(shop, [{ status: 'completed', payments: [] }]);
});

it('ends the bill of a paid order with 0 won to collect', async () => {
  const { shop, order } = await createShopWithOrder({ amountPaid: 6000 });

  await renderDetail(shop.owner, order);

  expect(await screen.findByLabelText('Left to collect: 0 won')).toBeOnTheScreen();
});

it('completes a paid order in one tap', async () => {
  const { shop, order } = await createShopWithOrder({ statuses: ['confirmed', 'ready'], amountPaid: 6000 });
  await renderDetail(shop.owner, order);

  await pressButton('Complete #1');

  await waitForOrders(shop, [{ status: 'completed', amountPaid: 6000 }]);
});

it('records one payment for a double tap on a method of Mark paid', async () => {
  const { shop, order } = await createShopWithOrder();
  await renderDetail(shop.owner, order);
  await pressButton('Mark paid');

  await doubleTapButton('Transfer');

  await screen.findByText('Recorded a payment of 6,000 won');
  expect(screen.getAllByLabelText('Transfer: 6,000 won')).toHaveLength(1);
});

it('shows the rest of a partial payment as outstanding, also offline', async () => {
  const { shop, order } = await createShopWithOrder();
  const app = await renderDetail(shop.owner, order);
  await pressButton('Mark paid');
  await app.goOffline();

  await fillField('Amount received', '2000');
  await pressButton('Cash');

  expect(await screen.findByLabelText('Outstanding: 4,000 won')).toBeOnTheScreen();
});

it('shows "Refund due" on a cancelled paid order until the refund is recorded', async () => {
  const { shop, order } = await createShopWithOrder({ statuses: ['cancelled'], amountPaid: 6000 });
  await renderDetail(shop.owner, order);
  await screen.findByLabelText('Refund due: 6,000 won');

  await pressButton('Refund');
  await pressButton('Cash');

  await waitForOrders(shop, [{ payments: [{ amount: 6000 }, { amount: -6000, method: 'cash' }] }]);
  expect(screen.queryByText('Refund due')).not.toBeOnTheScreen();
});

it('names the limit for a refund above the refund due', async () => {
  const { shop, order } = await createShopWithOrder({ amountPaid: 8500 });
  await renderDetail(shop.owner, order);
  await pressButton('Refund');

  await fillField('Amount refunded', '3000');
  await pressButton('Cash');

  expect(await screen.findByRole('alert')).toHaveTextContent(/2,500/);
});

it('shows both names of a mismatched link order and applies the balance on request', async () => {
  const shop = await createShop();
  const customer = await shop.createCustomer({ name: 'Kim', prepaidBalance: 10_000 });
  await shop.submitLinkOrder(await shop.openMenuDay(), { name: 'Park', phone: customer.phone });
  await renderDetail(shop.owner, (await shop.listOrders())[0]);
  await screen.findByText(/Ordered as Park, with the phone number of Kim/);

  await pressButton('Apply balance');

  await waitForOrders(shop, [{ prepaidApplied: 6000, hasCustomerMismatch: false }]);
});

it('applies a balance that was topped up after the order', async () => {
  const shop = await createShop();
  const customer = await shop.createCustomer();
  await renderDetail(shop.owner, await shop.createOrder(await shop.openMenuDay(), { customerId: customer.id }));
  await shop.owner.post(`/customers/${customer.id}/prepaid-entries`, { kind: 'top_up', amount: 4000, method: 'cash' });

  await pressButton('Apply balance');

  await waitForOrders(shop, [{ prepaidApplied: 4000, amountDue: 2000 }]);
});

it('resolves a stock conflict', async () => {
  const shop = await createShop();
  const menuDay = await shop.openMenuDay({ items: [{ closingQty: 1 }] });
  await renderDetail(shop.owner, await shop.createOrder(menuDay, { qty: 2 }, { 'x-saved-offline': 'true' }));

  await pressButton('Resolve');

  await waitForOrders(shop, [{ hasStockConflict: false }]);
});

it.each([
  { action: 'Call', expected: 'tel:01012345678' },
  { action: 'Send a text', expected: 'sms:01012345678' },
])('opens $expected on $action', async ({ action, expected }) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const shop = await createShop();
  const customer = await shop.createCustomer({ phone: '010-1234-5678' });
  await renderDetail(shop.owner, await shop.createOrder(await shop.openMenuDay(), { customerId: customer.id }));

  await pressButton(action);

  expect(openUrl).toHaveBeenLastCalledWith(expected);
});

it("copies the confirmation message in the store's language", async () => {
  const { shop, order } = await createShopWithOrder();
  await shop.updateStore({ locale: 'ko', bankAccount: '국민 123-45' });
  await renderDetail(shop.owner, order);

  await pressButton('Copy confirmation message');

  expect(await Clipboard.getStringAsync()).toContain('합계: 6,000원\n입금 계좌: 국민 123-45');
});
