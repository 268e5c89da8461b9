import { screen } from '@testing-library/react-native';

import { createShop, renderApp } from '../flow';
import { pressButton, pressControl } from '../interactions';
import { waitForSales } from '../serverState';

async function createShopWithSurplus(items = [{}]) {
  const shop = await createShop({ locale: 'en' });
  const menuDay = await shop.openMenuDay({ items });
  for (const { id } of menuDay.items) await shop.owner.post(`/menu-items/${id}/production`, { delta: 5 });
  return shop;
}

describe('Sell leftovers', () => {
  it('leads from the Status board to a link at the chosen discount in three taps', async () => {
    const shop = await createShopWithSurplus();
    await renderApp({ user: shop.owner, url: '/status' });

    await pressButton('Sell leftovers');
    await pressControl('radio', '50%');
    await pressButton('Open sale and show link');

    const linkToken = (await screen.findByText(/\/order\//)).props.children.split('/').at(-1);
    await waitForSales(shop, [{ linkToken, status: 'open', items: [{ salePrice: 3000, closingQty: 5 }] }]);
  });

  it('omits an unchecked item', async () => {
    const shop = await createShopWithSurplus([{ name: 'Japchae' }, { name: 'Kimchi' }]);
    await renderApp({ user: shop.owner, url: '/status' });

    await pressButton('Sell leftovers');
    await pressControl('checkbox', 'Kimchi ×5');
    await pressButton('Open sale and show link');
    await screen.findByText(/\/order\//);

    await waitForSales(shop, [{ items: [{ name: 'Japchae' }] }]);
  });

  it('offers the unsold portions of a sale that has reached its end', async () => {
    const shop = await createShopWithSurplus();
    const { items } = await shop.owner.get(`/menu-days/${shop.today}`);
    await shop.openSale({
      title: 'Closing sale',
      startsAt: '2020-01-01T00:00:00Z',
      endsAt: '2020-01-02T00:00:00Z',
      fulfilmentDate: shop.today,
      items: [{ sourceItemId: items[0].id }],
    });
    await renderApp({ user: shop.owner, url: '/status' });

    await pressButton('Sell leftovers');
    await pressButton('Open sale and show link');
    await screen.findByText(/\/order\//);

    await waitForSales(shop, [{ title: 'Closing sale 2', items: [{ closingQty: 5 }] }, { status: 'closed' }]);
  });

  it('does not offer the same portions twice while offline', async () => {
    const shop = await createShopWithSurplus();
    const app = await renderApp({ user: shop.owner, url: '/status' });
    await pressButton('Sell leftovers');
    await app.goOffline();

    await pressButton('Open sale and show link');
    await screen.findByText('not yet synced');
    await pressButton('Back');

    expect(await screen.findByText('5 moved to a sale')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Sell leftovers' })).not.toBeOnTheScreen();
  });

  it('says so when the surplus was ordered while the sheet was open', async () => {
    const shop = await createShopWithSurplus();
    await renderApp({ user: shop.owner, url: '/status' });
    await pressButton('Sell leftovers');

    await shop.submitLinkOrder(await shop.owner.get(`/menu-days/${shop.today}`), { qty: 5 });
    await pressButton('Open sale and show link');

    expect(await screen.findByText('These leftovers have already been ordered or put on sale')).toBeOnTheScreen();
  });

  it('is not offered to staff', async () => {
    const shop = await createShopWithSurplus();

    await renderApp({ user: await shop.addStaff(), url: '/status' });
    await screen.findByText('Surplus 5');

    expect(screen.queryByText('Sell leftovers')).not.toBeOnTheScreen();
  });
});
