import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createShop, renderApp } from '../flow';
import { pressButton } from '../interactions';

async function renderEmptyDay(options = {}) {
  const shop = await createShop();
  const app = await renderApp({ user: shop.owner, ...options });
  await screen.findByText('No menu for this day');
  await waitFor(async () => expect(await AsyncStorage.getItem('replica')).not.toBeNull());
  return { shop, app };
}

it("shows another device's change", async () => {
  const { shop } = await renderEmptyDay();

  await shop.openMenuDay();

  await waitFor(() => expect(screen.queryByText('No menu for this day')).not.toBeOnTheScreen());
});

it("lists another device's new customer", async () => {
  const shop = await createShop();
  await renderApp({ user: shop.owner, url: '/customers' });
  await screen.findByText('No customers yet');

  await shop.createCustomer({ name: 'Lee' });

  expect(await screen.findByText('Lee')).toBeOnTheScreen();
});

it('polls while the event stream is down', async () => {
  const { shop } = await renderEmptyDay({ isEventStreamBlocked: true });

  await shop.openMenuDay();

  await waitFor(() => expect(screen.queryByText('No menu for this day')).not.toBeOnTheScreen());
});

it('starts offline, signed in, with the cached day', async () => {
  const { app } = await renderEmptyDay();
  await app.goOffline();

  await app.restart();

  expect(await screen.findByText('No menu for this day')).toBeOnTheScreen();
  expect(await screen.findByText('Offline – showing saved data')).toBeOnTheScreen();
});

it('fetches what changed while the phone was offline', async () => {
  const { shop, app } = await renderEmptyDay();
  await app.goOffline();
  await shop.openMenuDay();

  await app.goOnline();

  await waitFor(() => expect(screen.queryByText('No menu for this day')).not.toBeOnTheScreen());
});

it('counts a change in the offline banner, also after a restart', async () => {
  const shop = await createShop();
  await shop.openMenuDay();
  const app = await renderApp({ user: shop.owner, url: '/status' });
  await pressButton('Japchae');
  const increaseButton = await screen.findByRole('button', { name: /^Increase/ });
  await app.goOffline();
  fireEvent.press(increaseButton);
  await screen.findByText('Offline – 1 change pending');

  await app.restart();

  expect(await screen.findByText('Offline – 1 change pending')).toBeOnTheScreen();
});
