import { createFakeNotifier } from '@chanjang/dev/fakeNotifier';
import { createShopFixture } from '@chanjang/dev/test/shopFixture';
import { expect, it } from 'vitest';
import { buildServerForTest } from '../support/isolatedServer';
import { database } from '../support/testServer';

async function createShopWithNotifier(notifier = createFakeNotifier()) {
  const shop = await createShopFixture(buildServerForTest({ database, notifier }).transport);
  const connectChat = (notifyChatId) => shop.owner.send('PATCH', `/stores/${shop.store.id}`, { notifyChatId });
  return { ...shop, notifier, connectChat };
}

it('sends a test message on connect', async () => {
  const { notifier, connectChat } = await createShopWithNotifier();

  await connectChat(' 1001 ');

  expect(notifier.messages).toEqual([{ chatId: '1001', text: 'Sodam · New orders will appear in this chat' }]);
});

it('does not save the chat id when the test message fails', async () => {
  const { notifier, connectChat, owner } = await createShopWithNotifier();
  notifier.failingChatIds.add('1001');

  expect((await connectChat('1001')).body.code).toBe('notification_failed');
  expect((await owner.get('/me')).store.notifyChatId).toBeNull();
});

it('rejects a test message after disconnecting', async () => {
  const { connectChat, owner } = await createShopWithNotifier();
  await connectChat('1001');
  await connectChat(null);

  expect((await owner.send('POST', '/notifications/test', {})).body.code).toBe('chat_not_connected');
});

it('reports that a server without a notifier has no notification service', async () => {
  const { connectChat } = await createShopWithNotifier(null);

  expect((await connectChat('1001')).body.message).toBe('This server has no notification service');
});

it('does not reveal the chat id to staff', async () => {
  const { connectChat, addStaff } = await createShopWithNotifier();
  await connectChat('1001');
  const staff = await addStaff();

  expect((await staff.get('/me')).store.notifyChatId).toBeNull();
});
