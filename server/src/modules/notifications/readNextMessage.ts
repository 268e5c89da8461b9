import { formatChatNotification } from '@chanjang/core';
import type { Executor } from '../../database/connection';
import { listPendingNotifications, type PendingNotification } from './queueQueries';

/** Telegram's limit. */
const MAX_MESSAGE_LENGTH = 4096;
const MAX_ORDERS_PER_MESSAGE = 100;

/** A notification that has waited this long shows that the chat service is slower than the orders arrive. */
const BACKLOG_AGE_MS = 10_000;

/** `text` is empty when a cancellation has made all of `notifications` obsolete. */
export type Message = { chatId: string | null; text: string; notifications: PendingNotification[] };

/** Returns a message for the first pending order of the store or, if that is delayed, for as many orders as fit. */
export async function readNextMessage(executor: Executor, storeId: string, today: string): Promise<Message | null> {
  const [first] = await listPendingNotifications(executor, storeId, 1);
  if (!first) return null;
  const isDelayed = first.rateLimitCount > 0 || first.ageMs > BACKLOG_AGE_MS;
  const candidates = isDelayed ? await listPendingNotifications(executor, storeId, MAX_ORDERS_PER_MESSAGE) : [first];

  const message: Message = { chatId: first.notifyChatId, text: '', notifications: [] };
  for (const notification of candidates) {
    const isObsolete = notification.status === 'cancelled' && notification.kind !== 'cancelled';
    const orderText = isObsolete ? '' : formatChatNotification(notification, today);
    const text = `${message.text}\n${orderText}`.trim();
    if (text.length > MAX_MESSAGE_LENGTH) break;
    message.text = text;
    message.notifications.push(notification);
  }
  return message;
}
