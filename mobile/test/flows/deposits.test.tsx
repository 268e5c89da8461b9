import { Buffer } from 'node:buffer';

import { buildAlert } from '@chanjang/dev/seed/buildAlert';
import { createDeposit } from '@chanjang/dev/test/deposits';
import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { createShop, renderApp } from '../flow';
import { fillField, pressButton, pressControl } from '../interactions';
import { selectOption } from '../pickers';

/** Kim owes 12,000 won on `order`. */
async function createOwedShop() {
  const shop = await createShop();
  const customer = await shop.createCustomer({ name: 'Kim' });
  const order = await shop.createOrder(await shop.openMenuDay(), { customerId: customer.id, qty: 2 });
  return { ...shop, customer, order, depositedAt: order.createdAt };
}

it('pays an order from Today with a pasted alert', async () => {
  const { owner, order, depositedAt } = await createOwedShop();
  await Clipboard.setStringAsync(buildAlert({ depositedAt, payerName: 'Kim', amount: 12_000 }));
  await renderApp({ user: owner, url: '/' });

  await pressButton('Deposits');
  await pressButton('Paste alerts');
  await pressButton('Confirm 1 certain match');

  await screen.findByText('Confirmed 1 deposit');
  expect((await owner.get(`/orders/${order.id}`)).amountPaid).toBe(12_000);
});

it("splits a relative's deposit into a payment and a top-up", async () => {
  const { owner, customer, depositedAt } = await createOwedShop();
  await createDeposit(owner, { depositedAt, payerName: 'Park', amount: 20_000 });
  await renderApp({ user: owner, url: '/deposits' });

  await pressButton('Find or ignore: Park');
  await fillField('Search customers', 'Kim');
  await pressButton('Kim');
  await pressControl('checkbox', /12,000 won/);
  await pressButton('Confirm this split');

  await screen.findByText('No deposits to check');
  expect((await owner.get(`/customers/${customer.id}`)).prepaidBalance).toBe(8000);
});

it('imports a file with an unknown header once its columns are chosen', async () => {
  const { owner, today } = await createOwedShop();
  const formValue = Buffer.from(`거래일시,입금액,Sender\n${today} 09:03,12000,Kim`);
  await renderApp({ user: owner, url: '/deposits', services: { pickFile: async () => ({ name: 'bank', formValue }) } });

  await pressButton('Bank file');
  await screen.findByText('Choose the columns');
  await selectOption('Payer', 'Sender · Kim');
  await pressButton('Import');

  expect(await screen.findByText('1 new deposit')).toBeOnTheScreen();
});

it('says offline that it needs a connection, and loads once there is one', async () => {
  const { owner } = await createOwedShop();
  const app = await renderApp({ user: owner, url: '/unpaid' });
  await screen.findByText('Kim');
  await app.goOffline();

  await pressButton('Deposits');
  await screen.findByText('Deposits need a connection');
  await app.goOnline();

  expect(await screen.findByText('No deposits to check')).toBeOnTheScreen();
});

it('asks staff before a payer is always ignored', async () => {
  const { owner, depositedAt, addStaff } = await createOwedShop();
  await createDeposit(owner, { depositedAt, payerName: 'Park', amount: 20_000 });
  const showConfirmation = jest.fn().mockResolvedValue(false);
  await renderApp({ user: await addStaff(), url: '/deposits', services: { showConfirmation } });

  await pressButton('Find or ignore: Park');
  await pressButton('Always ignore');

  expect(showConfirmation.mock.lastCall[0].message).toMatch(/^Future deposits from Park/);
});
