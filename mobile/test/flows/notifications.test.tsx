import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { createShop, renderApp } from '../flow';
import { fillField, pressButton } from '../interactions';

/** The chat id is the store id, so that tests share no chat. */
async function createShopWithChat({ isConnected = true } = {}) {
  const shop = await createShop({ locale: 'en' });
  const chatId = shop.store.id;
  if (isConnected) await shop.updateStore({ notifyChatId: chatId });
  return {
    ...shop,
    chatId,
    listMessages: () => shop.guest.get(`/dev/chats/${chatId}/messages`),
    setChatFailing: (isFailing) => shop.guest.put(`/dev/chats/${chatId}`, { isFailing }),
  };
}

async function createAlerts(shop, alertCount) {
  const menuDay = await shop.openMenuDay();
  await shop.setChatFailing(true);
  for (let count = 1; count <= alertCount; count += 1) {
    await shop.submitLinkOrder(menuDay);
    await waitFor(async () => expect((await shop.owner.get('/me')).notificationAlertCount).toBe(count));
  }
  await shop.setChatFailing(false);
}

async function connectChat(chatId) {
  await pressButton('Connect a chat');
  await fillField('Chat ID', chatId);
  await pressButton('Test and connect');
}

it('acceptance check 10: an order sends a message to the connected chat', async () => {
  const shop = await createShopWithChat({ isConnected: false });
  const menuDay = await shop.openMenuDay();
  await renderApp({ user: shop.owner, url: '/notifications' });
  await connectChat(shop.chatId);
  await screen.findByText('Connected');

  await shop.submitLinkOrder(menuDay, { qty: 3, fulfilment: 'delivery', address: '중동 1' });

  await waitFor(async () =>
    expect(await shop.listMessages()).toContain('New order #1 · Kim · 3 items · 18,000 won · Delivery'),
  );
});

it('shows why a chat could not be connected', async () => {
  const shop = await createShopWithChat({ isConnected: false });
  await shop.setChatFailing(true);
  await renderApp({ user: shop.owner, url: '/notifications' });

  await connectChat(shop.chatId);

  expect(await screen.findByRole('alert')).toHaveTextContent('The test message could not be sent. Check the chat ID');
});

it('sends another test message', async () => {
  const shop = await createShopWithChat();
  await renderApp({ user: shop.owner, url: '/notifications' });

  await pressButton('Send test');
  await screen.findByText('Test message sent. Check your chat.');

  expect(await shop.listMessages()).toHaveLength(2);
});

it('disconnects the chat', async () => {
  const shop = await createShopWithChat();
  await renderApp({ user: shop.owner, url: '/notifications' });

  await pressButton('Disconnect');
  await screen.findByText('Not connected');

  expect((await shop.owner.get('/me')).store.notifyChatId).toBeNull();
});

it('says so when the server has no notification service', async () => {
  const shop = await createShop();
  const app = await renderApp({ user: shop.owner, url: '/notifications' });
  await screen.findByText('Not connected');
  // The test server has a notifier, so the app restarts offline with the account that another server would send.
  await app.goOffline();
  await AsyncStorage.mergeItem('account', JSON.stringify({ account: { hasNotifier: false } }));

  await app.restart();

  expect(await screen.findByText('This server has no notification service')).toBeOnTheScreen();
});

it('puts a badge on More when a notification fails', async () => {
  const shop = await createShopWithChat();
  await renderApp({ user: shop.owner });

  await createAlerts(shop, 1);

  expect(await screen.findByLabelText('More, 1 new')).toBeOnTheScreen();
});

it('resends an alert', async () => {
  const shop = await createShopWithChat();
  await createAlerts(shop, 1);
  await renderApp({ user: shop.owner, url: '/more' });

  await pressButton('Review and resend');
  await pressButton('Resend');

  await waitFor(async () =>
    expect(await shop.listMessages()).toContain('New order #1 · Kim · 1 item · 6,000 won · Pickup'),
  );
});

it('resends all alerts', async () => {
  const shop = await createShopWithChat();
  await createAlerts(shop, 2);
  await renderApp({ user: shop.owner, url: '/notifications' });

  await pressButton('Resend all');

  await waitFor(async () =>
    expect((await shop.listMessages()).slice(1).sort()).toEqual([
      'New order #1 · Kim · 1 item · 6,000 won · Pickup',
      'New order #2 · Kim · 1 item · 6,000 won · Pickup',
    ]),
  );
});

it('dismisses an alert', async () => {
  const shop = await createShopWithChat();
  await createAlerts(shop, 1);
  await renderApp({ user: shop.owner, url: '/notifications' });

  await pressButton('Dismiss');

  await waitFor(() => expect(screen.queryByText('Not sent')).not.toBeOnTheScreen());
});
