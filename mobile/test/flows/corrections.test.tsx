import { screen, waitFor } from '@testing-library/react-native';

import { completeOrder } from '../../../dev/test/moneyEntries';
import { createShop, renderApp } from '../flow';
import { fillField, pressButton, pressControl } from '../interactions';
import { waitForOrders } from '../serverState';

describe('Order detail', () => {
  /** A walk-in's order of Japchae for 8,000 won and Kimchi for 4,000 won. */
  async function renderOrder({ amountPaid = 0, isCompleted = true } = {}) {
    const shop = await createShop();
    const menuDay = await shop.openMenuDay({ items: [{ price: 8000 }, { name: 'Kimchi', price: 4000 }] });
    const order = await shop.createOrder(menuDay, {
      lines: menuDay.items.map(({ id }) => ({ menuItemId: id, qty: 1 })),
    });
    if (amountPaid > 0) await shop.owner.post(`/orders/${order.id}/payments`, { amount: amountPaid, method: 'cash' });
    for (const status of ['confirmed', 'ready']) await shop.owner.patch(`/orders/${order.id}/status`, { status });
    if (isCompleted) await completeOrder(shop.owner, order);
    const app = await renderApp({ user: shop.owner, url: `/orders/${order.id}?date=${order.businessDate}` });
    await screen.findByText('Order #1');
    return { shop, app, order };
  }

  it('refunds one dish in 4 taps, also offline', async () => {
    const { shop, app } = await renderOrder({ amountPaid: 12_000 });
    await app.goOffline();

    await pressButton('Refund or correct');
    await pressControl('checkbox', /Japchae/);
    await pressButton('Quality');
    await pressButton('Cash');

    await screen.findByLabelText('Refund · Cash: -8,000 won');
    await app.goOnline();
    await waitForOrders(shop, [{ total: 4000, amountPaid: 4000, corrections: [{ reason: 'Quality' }] }]);
  });

  it('offers no refund that would leave a debt', async () => {
    await renderOrder({ amountPaid: 12_000, isCompleted: false });

    expect(screen.queryByRole('button', { name: 'Refund' })).not.toBeOnTheScreen();
  });

  it('keeps a voided payment in the list', async () => {
    const { shop } = await renderOrder({ amountPaid: 12_000 });

    await pressButton('Void Cash: 12,000 won');

    await waitForOrders(shop, [{ amountPaid: 0 }]);
    expect(screen.getByText(/^Voided · /)).toBeOnTheScreen();
  });

  it('waives the rest of a payment that falls short', async () => {
    const { shop } = await renderOrder();
    await pressButton('Mark paid');

    await fillField('Amount received', '11500');
    await pressControl('checkbox', 'Waive the rest (500 won)');
    await pressButton('Cash');

    await waitForOrders(shop, [{ total: 11_500, amountPaid: 11_500 }]);
  });

  it('records a refund due on Complete', async () => {
    const { shop } = await renderOrder({ amountPaid: 15_000, isCompleted: false });

    await pressButton('Complete #1');
    await pressButton('Cash');

    await waitForOrders(shop, [{ status: 'completed', amountPaid: 12_000 }]);
  });

  it('asks who will pay later, and adds that customer offline', async () => {
    const { shop, app } = await renderOrder({ isCompleted: false });
    await app.goOffline();

    await pressButton('Complete #1');
    await pressButton('Pay later');
    await fillField('Search customers', 'Park');
    await pressButton(/Park/);

    await screen.findByText('Completed #1');
    await app.goOnline();
    await waitForOrders(shop, [{ status: 'completed', customerName: 'Park', amountPaid: 0 }]);
  });

  it('sets the customer of a completed order', async () => {
    const { shop } = await renderOrder();
    const customer = await shop.createCustomer({ name: 'Park' });

    await pressButton('Set customer');
    await fillField('Search customers', 'Par');
    await pressButton('Park');

    await waitForOrders(shop, [{ customerId: customer.id }]);
  });

  it('applies a later top-up to a completed order', async () => {
    const { shop, order } = await renderOrder();
    const { id: customerId } = await shop.createCustomer();
    await shop.owner.patch(`/orders/${order.id}`, { customerId });
    await shop.owner.post(`/customers/${customerId}/prepaid-entries`, {
      kind: 'top_up',
      amount: 50_000,
      method: 'cash',
    });

    await pressButton('Apply balance');

    await waitForOrders(shop, [{ prepaidApplied: 12_000 }]);
  });
});

describe('a prepaid balance', () => {
  async function renderCustomer(prepaidBalance) {
    const shop = await createShop();
    const { id } = await shop.createCustomer({ prepaidBalance });
    const app = await renderApp({ user: shop.owner, url: `/customers/${id}` });
    const waitForLedger = (expectedEntries) =>
      waitFor(async () =>
        expect((await shop.owner.get(`/customers/${id}/prepaid-entries`)).entries).toMatchObject(expectedEntries),
      );
    return { app, waitForLedger };
  }

  it('is paid back', async () => {
    const { waitForLedger } = await renderCustomer(50_000);

    await pressButton('Pay back');
    await pressButton('Transfer');

    await waitForLedger([{ kind: 'withdrawal', method: 'transfer', balance: 0 }, { kind: 'top_up' }]);
  });

  it('loses a top-up that was made and voided offline', async () => {
    const { app, waitForLedger } = await renderCustomer(0);
    await pressButton('Top up');
    await app.goOffline();
    await fillField('Amount received', '500000');
    await pressButton('Add to balance');

    await pressButton(/^Void Top-up/);

    await screen.findByText(/^Voided · /);
    await app.goOnline();
    await waitForLedger([{ kind: 'void', balance: 0 }, { kind: 'top_up' }]);
  });
});
