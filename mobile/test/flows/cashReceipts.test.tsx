import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { completeOrder } from '../../../dev/test/moneyEntries';
import { createShop, renderApp } from '../flow';
import { fillField, pressButton } from '../interactions';
import { waitForOrders } from '../serverState';

/** A shop with a completed order of 6,000 won that was paid in cash. */
async function createShopWithPaidOrder(fields?) {
  const shop = await createShop();
  const order = await completeOrder(shop.owner, await shop.createOrder(await shop.openMenuDay(), fields));
  const orderPath = `/orders/${order.id}`;
  await shop.owner.post(`${orderPath}/payments`, { amount: 6000, method: 'cash' });
  return { shop, orderPath };
}

async function renderCashReceipts() {
  const { shop } = await createShopWithPaidOrder({ cashReceiptNumber: '123-45-67890' });
  const app = await renderApp({ user: shop.owner, url: '/more' });
  await pressButton(/Cash receipts/);
  await screen.findByText('Issue 6,000 won');
  return { shop, app };
}

it('copies the number as digits', async () => {
  await renderCashReceipts();

  await pressButton('Copy');

  expect(await Clipboard.getStringAsync()).toBe('1234567890');
});

it('marks a receipt as issued, also offline', async () => {
  const { shop, app } = await renderCashReceipts();
  await app.goOffline();

  await pressButton('Issued');

  await screen.findByText('Issued for 6,000 won');
  await app.goOnline();
  await waitForOrders(shop, [{ cashReceiptAmount: 6000 }]);
});

it('marks the orders that a customer paid together with one tap', async () => {
  const shop = await createShop();
  const menuDay = await shop.openMenuDay();
  const { id: customerId } = await shop.createCustomer();
  for (const qty of [1, 2]) {
    const order = await shop.createOrder(menuDay, { customerId, qty, cashReceiptNumber: '1234567890' });
    await shop.owner.post(`/orders/${order.id}/payments`, { amount: order.total, method: 'transfer' });
  }
  await renderApp({ user: shop.owner, url: '/cash-receipts' });
  await screen.findByText('Issue 18,000 won');

  await pressButton('Issued');

  await waitForOrders(shop, [{ cashReceiptAmount: 6000 }, { cashReceiptAmount: 12_000 }]);
});

it('undoes an issued receipt on Order detail', async () => {
  const { shop, orderPath } = await createShopWithPaidOrder({ cashReceiptNumber: '1234567890' });
  await shop.owner.put(`${orderPath}/cash-receipt`, { amount: 6000 });
  await renderApp({ user: shop.owner, url: orderPath });

  await pressButton('Undo');

  await waitForOrders(shop, [{ cashReceiptAmount: 0 }]);
});

it('adds a payer name and a number to a completed order', async () => {
  const { shop, orderPath } = await createShopWithPaidOrder();
  await renderApp({ user: shop.owner, url: orderPath });

  await pressButton('Payer name, cash receipt');
  await fillField('Payer name', 'Lee');
  await fillField('Cash receipt number', '010-1234-5678');
  await pressButton('Save');

  await waitForOrders(shop, [{ payerName: 'Lee', cashReceiptNumber: '01012345678' }]);
});
