import { screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { createShop, renderApp } from '../flow';
import { pressButton, pressControl } from '../interactions';

it('copies the link', async () => {
  const shop = await createShop();
  const { linkToken } = await shop.openMenuDay();
  await renderApp({ user: shop.owner, url: '/share-link' });

  await pressButton('Copy');
  await screen.findByText('Copied');

  expect(await Clipboard.getStringAsync()).toContain(`/order/${linkToken}`);
});

it('passes the link to the share sheet', async () => {
  const shop = await createShop();
  const { linkToken } = await shop.openMenuDay();
  const { services } = await renderApp({ user: shop.owner, url: '/share-link' });

  await pressButton('Share');

  expect(services.shareText).toHaveBeenCalledWith(expect.stringContaining(`/order/${linkToken}`));
});

it.each([
  { status: 'draft', expected: /still a draft/ },
  { status: 'closed', expected: /Ordering is closed/ },
])('says that a $status menu accepts no orders', async ({ status, expected }) => {
  const shop = await createShop();
  await shop.openMenuDay({ status });

  await renderApp({ user: shop.owner, url: '/share-link' });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('marks the link "not yet synced" until an offline change reaches the server', async () => {
  const shop = await createShop();
  await shop.openMenuDay({ status: 'draft' });
  const app = await renderApp({ user: shop.owner, url: '/share-link' });
  await screen.findByText('Draft');

  await app.goOffline();
  await pressButton('Open');
  expect(await screen.findByText('not yet synced')).toBeOnTheScreen();

  await app.goOnline();
  await waitFor(() => expect(screen.queryByText('not yet synced')).not.toBeOnTheScreen());
});

it('offers the store link on a day without a menu', async () => {
  const shop = await createShop();
  await renderApp({ user: shop.owner, url: '/share-link' });

  await pressControl('radio', 'Store link');

  expect(await screen.findByText(`/order/${shop.store.linkToken}`, { exact: false })).toBeOnTheScreen();
});

it('offers the link of a running sale that is fulfilled on a later date', async () => {
  const shop = await createShop();
  const { linkToken } = await shop.openSale({ title: 'Pre-order', fulfilmentDate: '2999-01-01' });
  await renderApp({ user: shop.owner, url: '/share-link' });

  await pressControl('radio', 'Pre-order');

  expect(await screen.findByText(`/order/${linkToken}`, { exact: false })).toBeOnTheScreen();
});

describe('Replace link', () => {
  it.each([
    { option: 'Daily menu', createTarget: (shop) => shop.openMenuDay() },
    { option: 'Special', createTarget: (shop) => shop.openSale() },
    { option: 'Store link', createTarget: (shop) => shop.store },
  ])('shows a new link for $option', async ({ option, createTarget }) => {
    const shop = await createShop();
    const { linkToken } = await createTarget(shop);
    await renderApp({ user: shop.owner, url: '/share-link', isEventStreamBlocked: true });
    await pressControl('radio', option);

    await pressButton('Replace link');
    await screen.findByText('Link replaced. Share the new one.');

    await waitFor(() => expect(screen.getByText(/\/order\//)).not.toHaveTextContent(linkToken, { exact: false }));
  });

  it('changes nothing when the confirmation is declined', async () => {
    const shop = await createShop();
    const menuDay = await shop.openMenuDay();
    const showConfirmation = jest.fn().mockResolvedValue(false);
    await renderApp({ user: shop.owner, url: '/share-link', services: { showConfirmation } });

    await pressButton('Replace link');
    await waitFor(() => expect(showConfirmation).toHaveBeenCalled());

    expect((await shop.submitLinkOrder(menuDay)).statusCode).toBe(200);
  });

  it('is disabled offline, with the reason', async () => {
    const shop = await createShop();
    await shop.openMenuDay();
    const app = await renderApp({ user: shop.owner, url: '/share-link' });
    await screen.findByText('Replace link');

    await app.goOffline();

    expect(await screen.findByText('Available once this phone is online and synced')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Replace link' })).toBeDisabled();
  });

  it('is not offered to staff', async () => {
    const shop = await createShop();
    await shop.openMenuDay();

    await renderApp({ user: await shop.addStaff(), url: '/share-link' });
    await screen.findByText(/\/order\//);

    expect(screen.queryByText('Replace link')).not.toBeOnTheScreen();
  });
});

describe('posts', () => {
  it("copies the menu post in the store's language", async () => {
    const shop = await createShop({ locale: 'ko' });
    await shop.openMenuDay({ items: [{ name: '잡채', closingQty: 10 }] });
    await renderApp({ user: shop.owner, url: '/share-link' });

    await pressControl('radio', 'Menu post');
    await pressButton('Copy');

    expect(await Clipboard.getStringAsync()).toContain('1. 잡채 — 6,000원 (10개 한정)');
  });

  it('updates "Still available" when an order arrives', async () => {
    const shop = await createShop({ locale: 'en' });
    const menuDay = await shop.openMenuDay({ items: [{ closingQty: 10 }] });
    await renderApp({ user: shop.owner, url: '/share-link' });
    await pressControl('radio', 'Still available');

    await shop.submitLinkOrder(menuDay, { qty: 3 });

    expect(await screen.findByText(/1\. Japchae — 6,000 won \(7 left\)/)).toBeOnTheScreen();
  });
});

it('numbers the chips of sales that have the same title', async () => {
  const shop = await createShop();
  await shop.openSale({ title: 'Closing sale' });
  await shop.openSale({ title: 'Closing sale' });

  await renderApp({ user: shop.owner, url: '/share-link' });

  expect(await screen.findByRole('radio', { name: 'Closing sale 2' })).toBeOnTheScreen();
});
