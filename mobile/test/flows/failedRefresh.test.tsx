import { FlashList } from '@shopify/flash-list';
import { act, screen, waitFor } from '@testing-library/react-native';

import { createShop, renderApp } from '../flow';
import { fillField, pressButton } from '../interactions';

/** Shows the total of one order, and then fails the refresh that a second order causes. */
async function renderOutdatedTotal(url, pathPrefix) {
  const shop = await createShop();
  const menuDay = await shop.openMenuDay();
  await shop.submitLinkOrder(menuDay);
  const app = await renderApp({ user: shop.owner, url });
  await screen.findAllByText('6,000 won');
  app.failRequests(pathPrefix);
  await shop.submitLinkOrder(menuDay);
  return app;
}

it.each([
  ['/settlement', '/settlement'],
  ['/unpaid', '/unpaid-balances'],
])('%s says that its totals are outdated', async (url, pathPrefix) => {
  await renderOutdatedTotal(url, pathPrefix);

  expect(await screen.findByText('Could not refresh')).toBeOnTheScreen();
});

it('does not export an outdated settlement', async () => {
  const app = await renderOutdatedTotal('/settlement', '/settlement');

  await pressButton('Export');

  await screen.findByText('Nothing was exported');
  expect(app.services.shareFile).not.toHaveBeenCalled();
});

it('keeps the first added region while GET /me fails', async () => {
  const shop = await createShop({ regions: [] });
  const app = await renderApp({ user: shop.owner, url: '/regions' });
  await screen.findByRole('button', { name: 'Add regions' });
  app.failRequests('/me');

  for (const region of ['중동', '상동']) {
    await pressButton('Add regions');
    await fillField('Regions', region);
    await pressButton('Save');
    await waitFor(() => expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen());
  }

  expect((await shop.owner.get('/me')).store.regions).toEqual(['중동', '상동']);
  expect(screen.getAllByText(/^(중동|상동)$/)).toHaveLength(2);
});

it("loads the next page of a customer's history whose end is reached during a refresh", async () => {
  const shop = await createShop();
  const menuDay = await shop.openMenuDay();
  const customer = await shop.createCustomer();
  for (let index = 0; index < 21; index += 1) await shop.createOrder(menuDay, { customerId: customer.id });
  await renderApp({ user: shop.owner, url: `/customers/${customer.id}` });
  const getListProps = () => screen.UNSAFE_getAllByType(FlashList).at(-1).props;
  await waitFor(() => expect(getListProps().data).toHaveLength(20));

  await act(async () => void getListProps().onRefresh());
  await act(async () => getListProps().onEndReached());

  await waitFor(() => expect(getListProps().data.length).toBe(21));
});
