import { setTimeout } from 'node:timers/promises';

import { screen, waitFor } from '@testing-library/react-native';

import { KeepAwake } from '@/components/status/KeepAwake';
import { StatusCell } from '@/components/status/StatusCell';
import { DOUBLE_TAP_MS } from '@/lib/form/useDoubleTapGuard';

import { createShop, renderApp } from '../flow';
import { fillField, pressButton, pressControl } from '../interactions';

// Records each render of a row.
jest.mock('@/components/status/StatusCell', () => ({
  StatusCell: jest.fn(jest.requireActual('@/components/status/StatusCell').StatusCell),
}));

it("adds an offline tap to another cook's count", async () => {
  const shop = await createShop();
  const { items } = await shop.openMenuDay();
  const app = await renderApp({ user: shop.owner, url: '/status' });
  await pressButton('Japchae');
  await app.goOffline();

  await pressButton('Increase Japchae produced');
  await shop.owner.post(`/menu-items/${items[0].id}/production`, { delta: 5 });
  await app.goOnline();

  expect(await screen.findByLabelText('Produced 6')).toBeOnTheScreen();
});

it.each([
  { action: 'Add', expected: 70 },
  { action: 'Subtract', expected: 10 },
])('changes producedQty from 40 to $expected with $action and a batch of 30', async ({ action, expected }) => {
  const shop = await createShop();
  const { items } = await shop.openMenuDay();
  await shop.owner.post(`/menu-items/${items[0].id}/production`, { delta: 40 });
  await renderApp({ user: shop.owner, url: '/status' });

  await pressButton('Japchae');
  await pressButton('Enter batch: Japchae');
  await fillField('Batch quantity', '30');
  await pressButton(action);

  await waitFor(async () =>
    expect((await shop.owner.get(`/menu-days/${shop.today}`)).items[0].producedQty).toBe(expected),
  );
});

it('shows production beyond the orders as surplus', async () => {
  const shop = await createShop();
  const menuDay = await shop.openMenuDay();
  await shop.submitLinkOrder(menuDay, { qty: 3 });
  await shop.owner.post(`/menu-items/${menuDay.items[0].id}/production`, { delta: 5 });

  await renderApp({ user: shop.owner, url: '/status' });

  expect(await screen.findByText('Surplus 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('To produce 0')).toBeOnTheScreen();
});

it('shows "2 over" after an override', async () => {
  const shop = await createShop();
  const menuDay = await shop.openMenuDay({ items: [{ closingQty: 1 }] });
  await shop.createOrder(menuDay, { qty: 3, source: 'instore', overrideStock: true });

  await renderApp({ user: shop.owner, url: '/status' });

  expect(await screen.findByText('2 over')).toBeOnTheScreen();
});

it("lists a sale's items under its title", async () => {
  const shop = await createShop();
  await shop.openMenuDay();
  await shop.owner.post('/sales', {
    title: 'Evening sale',
    startsAt: `${shop.today}T18:00:00+09:00`,
    endsAt: `${shop.today}T20:00:00+09:00`,
    items: [{ name: 'Kimchi', price: 5000, salePrice: 3000 }],
  });

  await renderApp({ user: shop.owner, url: '/status' });
  await screen.findByText('Kimchi');

  const texts = screen.getAllByText(/^(Japchae|Evening sale|Kimchi)$/).map((text) => text.props.children);
  expect(texts).toEqual(['Japchae', 'Evening sale', 'Kimchi']);
});

it('keeps the display on only while the board is focused', async () => {
  const shop = await createShop();
  await renderApp({ user: shop.owner, url: '/status' });
  await screen.findByText('Nothing to make yet');
  expect(screen.UNSAFE_queryAllByType(KeepAwake)).toHaveLength(1);

  await pressControl('tab', 'Today');

  await waitFor(() => expect(screen.UNSAFE_queryAllByType(KeepAwake)).toHaveLength(0));
});

it('renders only the row of an ordered item again', async () => {
  const shop = await createShop();
  const menuDay = await shop.openMenuDay({ items: [{}, { name: 'Kimchi' }] });
  await shop.openSale({ items: [{ name: 'Namul' }] });
  await renderApp({ user: shop.owner, url: '/status' });
  await screen.findByText('Namul');
  jest.mocked(StatusCell).mockClear();

  await shop.createOrder(menuDay, { qty: 3 });

  await screen.findByLabelText('Ordered 3');
  expect(new Set(jest.mocked(StatusCell).mock.calls.map(([{ item }]) => item.name))).toEqual(new Set(['Japchae']));
});

describe('Made as ordered', () => {
  async function openBoard() {
    const shop = await createShop();
    const menuDay = await shop.openMenuDay();
    await shop.submitLinkOrder(menuDay, { qty: 3 });
    const app = await renderApp({ user: shop.owner, url: '/status' });
    await screen.findByLabelText('To produce 3');
    return { shop, menuDay, app };
  }

  it('leaves an order that arrived while the phone was offline to produce', async () => {
    const { shop, menuDay, app } = await openBoard();
    await app.goOffline();

    await pressButton('Made as ordered');
    await shop.submitLinkOrder(menuDay, { qty: 2 });
    await app.goOnline();

    await screen.findByLabelText('Ordered 5');
    expect(screen.getByLabelText('To produce 2')).toBeOnTheScreen();
  });

  it("keeps another cook's count when it is undone offline", async () => {
    const { shop, menuDay, app } = await openBoard();
    await app.goOffline();
    await shop.owner.post(`/menu-items/${menuDay.items[0].id}/production`, { delta: 4 });
    await pressButton('Made as ordered');
    await setTimeout(DOUBLE_TAP_MS);

    await pressButton('Undo 1 item');
    await app.goOnline();

    expect(await screen.findByLabelText('Produced 4')).toBeOnTheScreen();
  });

  it('can be undone', async () => {
    await openBoard();
    await pressButton('Made as ordered');
    await screen.findByLabelText('Produced 3');
    await setTimeout(DOUBLE_TAP_MS);

    await pressButton('Undo 1 item');

    expect(await screen.findByLabelText('Produced 0')).toBeOnTheScreen();
  });
});
