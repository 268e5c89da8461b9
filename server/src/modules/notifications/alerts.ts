import { DomainError, formatChatNotification, toBusinessDate, type NotificationAlert } from '@chanjang/core';
import type { Dependencies } from '../../dependencies';
import type { StoreContext } from '../stores/storeTransaction';
import { enqueueOrderNotifications } from './enqueueOrderNotifications';
import { deleteAlert, listAlertRows } from './queries';

/** An alert stores only ids, so its text is built from the current order. */
export async function listAlerts(
  { database, clock }: Dependencies,
  storeId: string,
  offset: number,
  limit: number,
): Promise<NotificationAlert[]> {
  const rows = await listAlertRows(database, storeId, offset, limit);
  return rows.map(({ orderId, failedAt, ...content }) => ({
    orderId,
    failedAt,
    businessDate: content.businessDate,
    text: formatChatNotification(content, toBusinessDate(clock.now())),
  }));
}

export async function dismissAlert(
  { transaction, store, publishChange }: StoreContext,
  orderId: string,
): Promise<string> {
  await deleteAlert(transaction, store.id, orderId);
  publishChange({ topic: 'store' });
  return orderId;
}

export async function resendAlert(context: StoreContext, orderId: string): Promise<string> {
  const kind = await deleteAlert(context.transaction, context.store.id, orderId);
  if (context.store.notifyChatId === null) throw new DomainError('chat_not_connected');
  await enqueueOrderNotifications(context, [orderId], kind);
  context.publishChange({ topic: 'store' });
  return orderId;
}
