import { setTimeout as sleep } from 'node:timers/promises';
import { ChatRejectedError, type Notifier } from '@chanjang/server/src/modules/notifications/notifier';

export type ChatMessage = { chatId: string; text: string };

export type FakeNotifier = Notifier & {
  /** Every call of `send`, successful or not. */
  attempts: ChatMessage[];
  messages: ChatMessage[];
  /** Messages to these chats fail. */
  failingChatIds: Set<string>;
  delayMs: number;
};

/** Records chat messages in memory instead of sending them. */
export function createFakeNotifier(onSend?: (message: ChatMessage) => void): FakeNotifier {
  const notifier: FakeNotifier = {
    attempts: [],
    messages: [],
    failingChatIds: new Set(),
    delayMs: 0,
    async send(chatId, text) {
      notifier.attempts.push({ chatId, text });
      await sleep(notifier.delayMs);
      if (notifier.failingChatIds.has(chatId))
        throw new ChatRejectedError('the fake notifier is set to fail for this chat');
      notifier.messages.push({ chatId, text });
      onSend?.({ chatId, text });
    },
  };
  return notifier;
}
