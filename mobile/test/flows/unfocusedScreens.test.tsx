import { screen } from '@testing-library/react-native';

import { DayOverview } from '@/components/today/DayOverview';

import { createShop, renderApp } from '../flow';
import { pressButton, pressControl } from '../interactions';

// Records each render of Today's content.
jest.mock('@/components/today/DayOverview', () => ({
  DayOverview: jest.fn(jest.requireActual('@/components/today/DayOverview').DayOverview),
}));

describe('Today behind the Orders tab', () => {
  /** An order of 6,000 won arrives, and the user confirms it. */
  async function confirmOrderOnOrdersTab() {
    const shop = await createShop();
    const menuDay = await shop.openMenuDay();
    await renderApp({ user: shop.owner });
    await screen.findByLabelText('Orders 0');
    await pressControl('tab', 'Orders');
    await screen.findByLabelText('All 0');
    jest.mocked(DayOverview).mockClear();

    await shop.submitLinkOrder(menuDay);
    await pressButton('Confirm #1');
    await screen.findByLabelText('Mark ready #1');
  }

  it('does not re-render', async () => {
    await confirmOrderOnOrdersTab();

    expect(DayOverview).toHaveBeenCalledTimes(0);
  });

  it('shows the change when it has the focus again', async () => {
    await confirmOrderOnOrdersTab();

    await pressControl('tab', 'Today');

    expect(await screen.findByLabelText('Active 1')).toBeOnTheScreen();
  });
});

describe('Settlement under Unpaid', () => {
  /** A second order of 6,000 won arrives. Returns the number of settlement requests since it was created. */
  async function receiveOrderOnUnpaid() {
    const shop = await createShop();
    const menuDay = await shop.openMenuDay();
    await shop.submitLinkOrder(menuDay, { name: 'Kim' });
    const { id: customerId } = await shop.createCustomer({ name: 'Park' });
    const app = await renderApp({ user: shop.owner, url: '/settlement' });
    await pressButton('See who owes');
    await screen.findByRole('button', { name: /Kim/ });
    const previousCount = app.countRequests('/settlement');

    await shop.createOrder(menuDay, { customerId });
    await screen.findByRole('button', { name: /Park/ });
    return app.countRequests('/settlement') - previousCount;
  }

  it('is not refetched', async () => {
    expect(await receiveOrderOnUnpaid()).toBe(0);
  });

  it('shows the change when it has the focus again', async () => {
    await receiveOrderOnUnpaid();

    await pressButton('Back');

    expect(await screen.findByText('Revenue · 2 orders')).toBeOnTheScreen();
  });
});
