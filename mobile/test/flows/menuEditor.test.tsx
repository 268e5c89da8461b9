import { screen, waitFor } from '@testing-library/react-native';

import { createShop, renderApp } from '../flow';
import { fillField, pressButton, pressControl } from '../interactions';
import { pickDateOrTime } from '../pickers';
import { waitForMenuDay } from '../serverState';

it('acceptance check 2: after the owner adds an item and taps Open, Share link shows a working link', async () => {
  const shop = await createShop();
  await renderApp({ user: shop.owner });

  await pressButton('Create');
  await pressButton('Add item');
  await fillField('Name', 'Japchae');
  await fillField('Price', '6000');
  await fillField('Closing quantity', '10');
  await pressButton('Save');
  await pressButton('Open');
  await pressButton('Share link');
  const url = (await screen.findByText(/\/order\/\w{16}$/)).props.children;

  await waitFor(async () =>
    expect(await shop.guest.get(`/link/${url.split('/').at(-1)}`)).toMatchObject({
      isOpen: true,
      items: [{ name: 'Japchae', price: 6000, remainingQty: 10 }],
    }),
  );
});

it('starts a blank form after "Save and add another"', async () => {
  const shop = await createShop();
  await renderApp({ user: shop.owner, url: '/menu' });

  await pressButton('Add item');
  await fillField('Name', 'Japchae');
  await fillField('Price', '6000');
  await fillField('Closing quantity', '10');
  await pressButton('Save and add another');
  await waitFor(() => expect(screen.getByLabelText('Price')).toHaveDisplayValue(''));
  await fillField('Name', 'Kimchi');
  await fillField('Price', '0');
  await pressButton('Save');

  await waitForMenuDay(shop, { items: [{ name: 'Japchae' }, { name: 'Kimchi', price: 0, closingQty: null }] });
});

it('requires a price', async () => {
  const shop = await createShop();
  await renderApp({ user: shop.owner, url: '/menu' });

  await pressButton('Add item');
  await fillField('Name', 'Japchae');
  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('This is required');
});

it('fills in the last price of a suggested dish', async () => {
  const shop = await createShop();
  await shop.openMenuDay({ date: '2025-03-03', items: [{ price: 5000 }] });
  await shop.openMenuDay({ date: '2025-03-04', items: [{ price: 6500 }] });
  await renderApp({ user: shop.owner, url: '/menu' });

  await pressButton('Add item');
  await fillField('Name', 'jap');
  await pressButton('Japchae · 6,500 won');
  await pressButton('Save');

  await waitForMenuDay(shop, { items: [{ name: 'Japchae', price: 6500 }] });
});

it('does not close a day that was opened while an edit waited offline', async () => {
  const shop = await createShop();
  await shop.openMenuDay({ status: 'draft' });
  const app = await renderApp({ user: shop.owner, url: '/menu' });
  await pressButton('Japchae');
  await app.goOffline();

  await fillField('Price', '7000');
  await pressButton('Save');
  await screen.findByText('7,000 won', { includeHiddenElements: true });
  await shop.openMenuDay({ items: [] });
  await app.goOnline();

  await waitForMenuDay(shop, { status: 'open', items: [{ price: 7000 }] });
});

it("keeps another device's price when a rename was saved offline", async () => {
  const shop = await createShop();
  const { items } = await shop.openMenuDay();
  const app = await renderApp({ user: shop.owner, url: '/menu' });
  await pressButton('Japchae');
  await app.goOffline();

  await fillField('Name', 'Beef japchae');
  await pressButton('Save');
  await screen.findByText('Beef japchae', { includeHiddenElements: true });
  await shop.openMenuDay({ items: [{ id: items[0].id, price: 7000 }] });
  await app.goOnline();

  await waitForMenuDay(shop, { items: [{ name: 'Beef japchae', price: 7000 }] });
});

it.each([
  ['Same dish', [{ name: '새우볶음', orderedQty: 1 }]],
  [
    'Different dish',
    [
      { name: '멸치볶음', orderedQty: 1, soldOut: true },
      { name: '새우볶음', orderedQty: 0, soldOut: false },
    ],
  ],
])('renames an item that has orders with the answer "%s"', async (answer, expectedItems) => {
  const shop = await createShop();
  await shop.submitLinkOrder(await shop.openMenuDay({ items: [{ name: '멸치볶음' }] }));
  await renderApp({ user: shop.owner, url: '/menu' });

  await pressButton('멸치볶음');
  await fillField('Name', '새우볶음');
  await pressButton('Save');
  await pressButton(answer);

  await waitForMenuDay(shop, { items: expectedItems });
});

it('finds the dish of a renamed item by its new name on a later menu', async () => {
  const shop = await createShop();
  const menuDay = await shop.openMenuDay({ items: [{ name: '도시락' }] });
  await shop.submitLinkOrder(menuDay);
  await renderApp({ user: shop.owner, url: '/menu' });
  await pressButton('도시락');
  await fillField('Name', '정식');
  await pressButton('Save');
  await pressButton('Same dish');
  await waitFor(async () => expect((await shop.owner.get('/changes')).dishes).toMatchObject([{ aliases: ['정식'] }]));

  const laterDay = await shop.openMenuDay({ date: '2027-02-01', items: [{ name: '정식' }] });

  expect(laterDay.items[0].dishId).toBe(menuDay.items[0].dishId);
});

it('shows the items of an offline draft on the link once the owner has reviewed them', async () => {
  const shop = await createShop();
  const { linkToken } = await shop.openMenuDay();
  await shop.openMenuDay({ displayedStatus: 'draft', items: [{ name: 'Kimchi' }, { name: 'Japchae', price: 5000 }] });
  await renderApp({ user: shop.owner, url: '/menu' });

  await pressButton('Checked. Show on the link');

  await waitFor(async () =>
    expect((await shop.guest.get(`/link/${linkToken}`)).items).toMatchObject([{ price: 6000 }, { name: 'Kimchi' }]),
  );
});

it('moves an item up', async () => {
  const shop = await createShop();
  await shop.openMenuDay({ items: [{ name: 'Japchae' }, { name: 'Kimchi' }] });
  await renderApp({ user: shop.owner, url: '/menu' });

  await pressButton('Reorder');
  await pressButton('Move Kimchi up');

  await waitForMenuDay(shop, { items: [{ name: 'Kimchi' }, { name: 'Japchae' }] });
});

it('deletes an item that has no orders', async () => {
  const shop = await createShop();
  await shop.openMenuDay();
  await renderApp({ user: shop.owner, url: '/menu' });

  await pressButton('Japchae');
  await pressButton('Delete item');

  await waitForMenuDay(shop, { items: [] });
});

it.each(['confirmed', 'cancelled'])('offers sold out instead of deleting an item with a %s order', async (status) => {
  const shop = await createShop();
  const order = await shop.createOrder(await shop.openMenuDay(), { source: 'instore' });
  await shop.owner.patch(`/orders/${order.id}/status`, { status });
  await renderApp({ user: shop.owner, url: '/menu' });

  await pressButton('Japchae');
  await pressButton('Delete item');
  await pressButton('Mark sold out instead');

  await waitForMenuDay(shop, { items: [{ name: 'Japchae', soldOut: true }] });
});

it('marks both items that have the same name', async () => {
  const shop = await createShop();
  await shop.openMenuDay({ items: [{ name: 'Japchae' }, { name: 'Kimchi' }, { name: 'Japchae' }] });

  await renderApp({ user: shop.owner, url: '/menu' });

  await waitFor(() => expect(screen.getAllByText('Duplicate name')).toHaveLength(2));
});

it('sets a cutoff on the evening before the menu date', async () => {
  const shop = await createShop();
  await renderApp({ user: shop.owner, url: '/menu?date=2025-03-04' });

  await pressButton('Order cutoff');
  await screen.findByRole('button', { name: 'Date' });
  await pickDateOrTime('Date', '2025-03-03');
  await screen.findByRole('button', { name: 'Time' });
  await pickDateOrTime('Time', '20:00');
  await pressButton('Save');

  await waitForMenuDay(shop, { cutoffAt: '2025-03-03T11:00:00.000Z' }, '2025-03-04');
});

it('removes the cutoff', async () => {
  const shop = await createShop();
  await shop.openMenuDay({ cutoffAt: '2025-03-03T11:00:00.000Z' });
  await renderApp({ user: shop.owner, url: '/menu' });

  await pressButton('Order cutoff');
  await pressButton('Remove cutoff');

  await waitForMenuDay(shop, { cutoffAt: null });
});

it('saves the notice', async () => {
  const shop = await createShop();
  await renderApp({ user: shop.owner, url: '/menu' });

  await pressButton('Notice for customers');
  await fillField('Notice', 'Pickup from 3 PM');
  await pressButton('Save');

  await waitForMenuDay(shop, { notice: 'Pickup from 3 PM' });
});

it('closes an open day', async () => {
  const shop = await createShop();
  await shop.openMenuDay();
  await renderApp({ user: shop.owner, url: '/menu' });

  await pressButton('Close');

  await waitForMenuDay(shop, { status: 'closed' });
});

it('lets staff toggle sold out', async () => {
  const shop = await createShop();
  await shop.openMenuDay();
  await renderApp({ user: await shop.addStaff(), url: '/menu' });

  await pressControl('switch', 'Japchae sold out');

  await waitForMenuDay(shop, { items: [{ soldOut: true }] });
});

it('shows staff no button that edits the menu', async () => {
  const shop = await createShop();
  await shop.openMenuDay();

  await renderApp({ user: await shop.addStaff(), url: '/menu' });
  await screen.findByText('Japchae');

  expect(screen.queryByRole('button', { name: /Add item|Japchae|Close|Order cutoff|Notice/ })).not.toBeOnTheScreen();
});
