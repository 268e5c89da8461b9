import { screen, waitFor } from '@testing-library/react-native';

import { createShop, renderApp } from '../flow';
import { doubleTapButton, fillField, pressButton, pressControl } from '../interactions';

async function openCounter(items = [{}]) {
  const shop = await createShop();
  await shop.openMenuDay({ items });
  await shop.createCustomer({ name: 'Minji', prepaidBalance: 10_000 });
  const app = await renderApp({ user: await shop.addStaff(), url: '/counter' });
  await screen.findByText('Japchae');
  return { shop, app };
}

function waitForOrders(shop, expected) {
  return waitFor(async () => expect(await shop.listOrders()).toMatchObject(expected));
}

it('sells three items by card in four taps', async () => {
  const { shop } = await openCounter([{}, { name: 'Kimchi', price: 4000 }, { name: 'Namul', price: 3000 }]);

  for (const name of ['Japchae', 'Kimchi', 'Namul', 'Card']) await pressButton(name);

  await waitForOrders(shop, [
    { status: 'completed', source: 'instore', total: 13_000, payments: [{ amount: 13_000, method: 'card' }] },
  ]);
});

it('makes one sale of a double tap', async () => {
  const { app } = await openCounter();
  await app.goOffline();
  await pressButton('Japchae');
  await screen.findByText('1 item');

  await doubleTapButton('Cash');

  // The order and its payment.
  expect(await screen.findByText(/pending$/)).toHaveTextContent('Offline – 2 changes pending');
});

it('is ready for the next sale before the server answers', async () => {
  const { app } = await openCounter();
  app.pauseWrites();
  await pressButton('Japchae');

  await pressButton('Cash');

  await screen.findByText('6,000 won · Cash', {}, { timeout: 5000 });
  expect(screen.getByText('0 items')).toBeOnTheScreen();
});

it('keeps an offline sale through a restart', async () => {
  const { shop, app } = await openCounter();
  await app.goOffline();
  await pressButton('Japchae');
  await pressButton('Transfer');
  await screen.findByText(/^P-/);

  await app.restart();
  await app.goOnline();

  await waitForOrders(shop, [{ number: 1, status: 'completed', amountPaid: 6000 }]);
});

it('records a sale beyond the stock as a stock conflict', async () => {
  const { shop } = await openCounter([{ closingQty: 0 }]);

  await pressButton('Japchae');
  await pressButton('Card');

  await waitForOrders(shop, [{ hasStockConflict: true, amountPaid: 6000 }]);
});

it("pays from a customer's balance, and starts the next sale without that customer", async () => {
  const { shop } = await openCounter();
  await pressButton('Customer');
  await fillField('Search customers', 'Minji');
  await pressButton(/Minji/);
  await pressButton('Japchae');

  await pressButton('Pay from balance');

  await waitForOrders(shop, [{ prepaidApplied: 6000, payments: [] }]);
  expect(screen.getByRole('button', { name: 'Customer' })).toBeOnTheScreen();
});

it('removes the item that was tapped last', async () => {
  await openCounter([{}, { name: 'Kimchi', price: 4000 }]);
  await pressButton('Kimchi');
  await pressButton('Japchae');

  await pressButton('Remove the last item');

  expect(await screen.findByLabelText('Amount due 4,000 won')).toBeOnTheScreen();
});

describe('the last sale', () => {
  async function sellByCard() {
    const { shop } = await openCounter();
    await pressButton('Japchae');
    await pressButton('Card');
    return shop;
  }

  it('changes its payment method', async () => {
    const shop = await sellByCard();

    await pressButton('6,000 won · Card');
    await pressButton('Other');

    await waitForOrders(shop, [
      { amountPaid: 6000, payments: [{ method: 'card' }, { method: 'other', voidedAt: null }] },
    ]);
  });

  it('is refunded', async () => {
    const shop = await sellByCard();

    await pressButton('Refund');
    await pressControl('checkbox', 'Whole order');
    await fillField('Reason', 'Returned');
    await pressButton('Other');

    await waitForOrders(shop, [{ total: 0, amountPaid: 0 }]);
  });
});

it('leads the owner to the menu editor on a day without a menu', async () => {
  await renderApp({ user: (await createShop()).owner, url: '/counter' });

  await screen.findByText('Nothing to sell today yet');

  expect(screen.getByRole('button', { name: /menu/i })).toBeOnTheScreen();
});
