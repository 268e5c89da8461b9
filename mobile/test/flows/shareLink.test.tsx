import { screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { createShop, renderApp } from '../flow';
import { pressButton } from '../interactions';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

it('copies the link', async () => {
  const shop = await createShop();
  const { linkToken } = await shop.openMenuDay();
  await renderApp({ user: shop.owner, url: '/share-link' });

  await pressButton('Copy');
  await screen.findByText('Copied');

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith(expect.stringContaining(`/order/${linkToken}`));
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
