import { createRateLimitError, DomainError, formatTestNotification, type Store } from '@chanjang/core';
import { ChatRejectedError, NotifierRateLimitError, sendToChat, type Notifier } from './notifier';

/** Sends immediately and without retries, so that the owner sees the result. Returns the current id of the chat. */
export async function sendTestNotification(notifier: Notifier | null, store: Store): Promise<string> {
  if (!notifier) throw new DomainError('notifier_not_configured');
  if (store.notifyChatId === null) throw new DomainError('chat_not_connected');
  const text = formatTestNotification(store.name, store.locale);
  return sendToChat(notifier, store.notifyChatId, text).catch((error: Error) => {
    if (error instanceof NotifierRateLimitError) throw createRateLimitError(error.retryAfterMs);
    throw new DomainError('notification_failed', { isChatRejected: error instanceof ChatRejectedError });
  });
}
