import { DomainError, formatTestNotification, type Store } from '@chanjang/core';
import { NotifierRateLimitError, type Notifier } from './notifier';

/** Sends at once, without retries, so that the owner sees the result. */
export async function sendTestNotification(notifier: Notifier | null, store: Store): Promise<void> {
  if (!notifier) throw new DomainError('notifier_not_configured');
  if (store.notifyChatId === null) throw new DomainError('chat_not_connected');
  await notifier.send(store.notifyChatId, formatTestNotification(store.name, store.locale)).catch((error: Error) => {
    throw new DomainError(error instanceof NotifierRateLimitError ? 'rate_limited' : 'notification_failed');
  });
}
