import { addCalendarDays, calculateSlipHash } from '@chanjang/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Audio from 'expo-audio';
import { Vibration } from 'react-native';

import { usePreferencesStore } from '@/store/preferencesStore';

import { createShop, renderApp } from '../flow';
import { pressButton, pressControl } from '../interactions';

const player = jest.mocked(Audio.useAudioPlayer)();

/** Resolves once the app has finished its first pull, which announces nothing. */
async function renderListeningApp(shop, options = {}) {
  for (const mock of [player.play, Vibration.vibrate]) jest.mocked(mock).mockClear();
  await renderApp({ user: shop.owner, url: '/status', ...options });
  await waitFor(async () => expect(await AsyncStorage.getItem('replica')).not.toBeNull());
}

it('announces a link order for tomorrow with a toast, a chime and a vibration', async () => {
  const shop = await createShop();
  const menuDay = await shop.openMenuDay({ date: addCalendarDays(shop.today, 1) });
  await renderListeningApp(shop);

  await shop.submitLinkOrder(menuDay, { qty: 3 });

  expect(await screen.findByText('New order #1 · Kim · 3 items · 18,000 won · Pickup')).toBeOnTheScreen();
  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
  expect(player.play).toHaveBeenCalledTimes(1);
});

it("plays the chime in the phone's silent and vibrate modes", async () => {
  const shop = await createShop();
  const menuDay = await shop.openMenuDay();
  await renderListeningApp(shop);

  await shop.submitLinkOrder(menuDay);

  await screen.findByText(/New order #1/);
  expect(Audio.setAudioModeAsync).toHaveBeenLastCalledWith(expect.objectContaining({ playsInSilentMode: true }));
});

it("opens an order of the same user's other device from its toast", async () => {
  const shop = await createShop();
  const menuDay = await shop.openMenuDay();
  await renderListeningApp(shop);
  await shop.createOrder(menuDay);

  fireEvent.press(await screen.findByText(/^New order #1/));

  expect(await screen.findByText('Order #1')).toBeOnTheScreen();
});

it('alerts once for a burst, and not for the orders of the first load', async () => {
  const shop = await createShop();
  const menuDay = await shop.openMenuDay();
  await shop.submitLinkOrder(menuDay);
  await renderListeningApp(shop);

  await Promise.all([1, 2, 3].map(() => shop.submitLinkOrder(menuDay)));

  await screen.findByText(/^New order #4/);
  expect(screen.getByText('3 new orders')).toBeOnTheScreen();
  expect(player.play).toHaveBeenCalledTimes(1);
});

it('plays no chime when isOrderSoundEnabled is false', async () => {
  const shop = await createShop();
  const menuDay = await shop.openMenuDay();
  await renderListeningApp(shop);
  usePreferencesStore.setState({ isOrderSoundEnabled: false });

  await shop.submitLinkOrder(menuDay);

  await screen.findByText(/^New order #1/);
  expect(player.play).not.toHaveBeenCalled();
});

it("does not announce this device's own order", async () => {
  const shop = await createShop();
  const menuDay = await shop.openMenuDay();
  await renderListeningApp(shop, { url: '/orders/new' });
  await pressControl('radio', 'In-store');
  await pressButton('Increase Japchae');
  await pressButton(/^Save/);
  await screen.findByText('Order #1');

  await shop.submitLinkOrder(menuDay);

  await screen.findByText(/^New order #2/);
  expect(screen.queryByText('2 new orders')).not.toBeOnTheScreen();
  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
});

it("does not announce another device's counter sale", async () => {
  const shop = await createShop();
  const menuDay = await shop.openMenuDay();
  await renderListeningApp(shop);

  await shop.createOrder(menuDay, { source: 'instore', isCounterSale: true });

  await screen.findByLabelText('Ordered 1');
  expect(Vibration.vibrate).not.toHaveBeenCalled();
});

it("announces a customer's cancellation of a printed order", async () => {
  const shop = await createShop();
  const { confirmationPath } = (await shop.submitLinkOrder(await shop.openMenuDay())).body;
  const [order] = await shop.listOrders();
  await shop.owner.put(`/orders/${order.id}/printed`, { printedHash: calculateSlipHash(order) });
  await renderListeningApp(shop);

  await shop.guest.post(`${confirmationPath}/cancel`, '');

  expect(await screen.findByText(/^Customer cancelled order #1 · Kim/)).toBeOnTheScreen();
  expect(screen.getByText('Discard its printed slip')).toBeOnTheScreen();
});
