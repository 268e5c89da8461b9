import { screen, waitFor } from '@testing-library/react-native';
import { readSheet } from 'read-excel-file/node';

import { createShop, renderApp } from '../flow';
import { pressButton, pressControl } from '../interactions';

/** Opens December's statement of Kim, who owes 6,000 won for November, 11,000 for December and 6,000 for today. */
async function renderStatement() {
  const shop = await createShop();
  const businessInfo = {
    representativeName: 'Lee',
    address: '중동 1',
    email: 'a@example.com',
    registrationNumber: '1234567890',
  };
  await shop.updateStore({ bankAccount: 'NH 000-00', businessInfo });
  const { id: customerId } = await shop.createCustomer();
  await shop.createOrder(await shop.openMenuDay({ date: '2026-11-30' }), { customerId });
  await shop.createOrder(await shop.openMenuDay({ date: '2026-12-01' }), { customerId, qty: 2, manualDiscount: 1000 });
  await shop.createOrder(await shop.openMenuDay(), { customerId });
  const app = await renderApp({ user: shop.owner, url: `/customers/${customerId}` });
  await pressButton('Statement');
  await pressControl('radio', 'Last month');
  await screen.findByLabelText('Amount to send: 17,000 won');
  return { shop, app };
}

it("shares a text with the amount to send, the seller's details and each order", async () => {
  const { app } = await renderStatement();

  await pressButton('Share text');

  expect(app.services.shareText.mock.calls[0][0].split('\n\n')).toEqual([
    '[Sodam] Statement\nKim · 2026-12-01 ~ 2026-12-31',
    'Total of 1 order: 11,000 won\nUnpaid from earlier: 6,000 won\nAmount to send: 17,000 won',
    'Account: NH 000-00\nSeller: Sodam\nRepresentative: Lee\nBusiness number: 123-45-67890\nAddress: 중동 1\nE-mail: a@example.com',
    'Tue, Dec 1 #1: 11,000 won\n· Japchae ×2: 12,000 won\n· Discount: -1,000 won',
  ]);
});

it('shares a spreadsheet with a row for each line and discount', async () => {
  const { app } = await renderStatement();

  await pressButton('Spreadsheet');

  await waitFor(() => expect(app.services.shareFile).toHaveBeenCalled());
  const rows = await readSheet(Buffer.from(app.services.shareFile.mock.calls[0][0].content));
  expect(rows.slice(-2)).toEqual([
    ['2026-12-01', '#1', 'Japchae', 2, 6000, 12_000, 11_000, 11_000],
    ['2026-12-01', '#1', 'Discount', null, null, -1000, null, null],
  ]);
});

it('cannot be shared while the earlier debt has failed to load', async () => {
  const shop = await createShop();
  const { id: customerId } = await shop.createCustomer();
  await shop.createOrder(await shop.openMenuDay(), { customerId });
  const app = await renderApp({ user: shop.owner, url: '/more' });
  app.failRequests('/unpaid-orders');

  await app.restart(`/customers/${customerId}/statement`);

  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.queryByRole('button', { name: 'Share text' })).not.toBeOnTheScreen();
});

it.each([
  ['Mark all paid', '0 won', 6000],
  ['These dates paid', '6,000 won', 12_000],
])('after one payment with "%s", leaves %s to send', async (label, expectedAmount, expectedOutstanding) => {
  const { shop } = await renderStatement();

  await pressButton(label);
  await pressButton('Transfer');

  await screen.findByText(/^Recorded/);
  expect(await screen.findByLabelText(`Amount to send: ${expectedAmount}`)).toBeOnTheScreen();
  expect((await shop.owner.get('/unpaid-balances')).amountOutstanding).toBe(expectedOutstanding);
});
