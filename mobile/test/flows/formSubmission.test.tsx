import { fireEventAsync, screen } from '@testing-library/react-native';

import { createShop, renderApp } from '../flow';
import { doubleTapButton, fillField, pressButton, pressControl } from '../interactions';

describe('a double tap', () => {
  it('adds a batch once', async () => {
    const shop = await createShop();
    await shop.openMenuDay();
    const app = await renderApp({ user: shop.owner, url: '/status' });
    await pressButton('Japchae');
    await pressButton('Enter batch: Japchae');
    await fillField('Batch quantity', '30');
    await app.goOffline();

    await doubleTapButton('Add');

    expect(await screen.findByText(/pending$/)).toHaveTextContent('Offline – 1 change pending');
  });

  it('adds a menu item once', async () => {
    const shop = await createShop();
    const app = await renderApp({ user: shop.owner, url: '/menu' });
    await pressButton('Add item');
    await fillField('Name', 'Japchae');
    await fillField('Price', '6000');
    await app.goOffline();

    await doubleTapButton('Save');

    expect(await screen.findByText(/pending$/)).toHaveTextContent('Offline – 1 change pending');
  });

  it('on Close does not open the menu again', async () => {
    const shop = await createShop();
    await shop.openMenuDay();
    const app = await renderApp({ user: shop.owner, url: '/menu' });
    await screen.findByText('Japchae');
    await app.goOffline();
    const frozenClock = jest.spyOn(performance, 'now').mockReturnValue(0);

    await fireEventAsync.press(screen.getByRole('button', { name: 'Close' }));
    await fireEventAsync.press(screen.getByRole('button', { name: 'Open' }));
    frozenClock.mockRestore();

    expect(await screen.findByText(/pending$/)).toHaveTextContent('Offline – 1 change pending');
  });
});

describe('a response that arrives after the user has left the form', () => {
  async function openCustomerFromList() {
    const shop = await createShop();
    await shop.createCustomer();
    const app = await renderApp({ user: shop.owner, url: '/customers' });
    await pressButton(/Kim/);
    return app;
  }

  it('does not close the current screen after an edit', async () => {
    const app = await openCustomerFromList();
    await pressButton('Edit customer');
    await fillField('Name', 'Lee');
    const resumeWrites = app.pauseWrites();
    await pressButton('Save');
    await pressButton('Back');
    await screen.findByText('Prepaid balance');

    resumeWrites();
    await screen.findByText('Saved');

    expect(screen.getByText('Prepaid balance')).toBeOnTheScreen();
  });

  it('does not close the current screen after a deletion', async () => {
    const app = await openCustomerFromList();
    await pressButton('Manage customer');
    const resumeWrites = app.pauseWrites();
    await pressButton('Delete customer');
    await pressButton('Close');
    await pressButton('Back');
    await screen.findByRole('button', { name: 'Add customer' });

    resumeWrites();
    await screen.findByText('Deleted');

    expect(screen.getByRole('button', { name: 'Add customer' })).toBeOnTheScreen();
  });

  it('reports a rejected balance adjustment', async () => {
    const shop = await createShop();
    const { id } = await shop.createCustomer({ prepaidBalance: 3000 });
    const app = await renderApp({ user: shop.owner, url: `/customers/${id}` });
    await pressButton('Adjust');
    await fillField('Amount', '3000');
    const resumeWrites = app.pauseWrites();
    await pressButton('Save');
    await pressButton('Close');
    await shop.owner.post(`/customers/${id}/prepaid-entries`, { kind: 'adjustment', amount: -1000 });

    resumeWrites();

    expect(await screen.findByText('Could not save')).toBeOnTheScreen();
  });

  it('reports a rejected order', async () => {
    const shop = await createShop();
    const menuDay = await shop.openMenuDay();
    const app = await renderApp({ user: shop.owner, url: '/orders/new' });
    await pressControl('radio', 'In-store');
    await pressButton('Increase Japchae');
    await screen.findByLabelText('Japchae: 1');
    const resumeWrites = app.pauseWrites();
    await pressButton('Save');
    await pressButton('Back');
    await screen.findByRole('tab', { name: 'Today' });
    await shop.owner.patch(`/menu-items/${menuDay.items[0].id}`, { soldOut: true });

    resumeWrites();

    expect(await screen.findByText('Could not save')).toBeOnTheScreen();
  });
});
