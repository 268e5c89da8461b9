import type { NotificationKind } from '@chanjang/core';
import type { StoreContext } from '../stores/storeTransaction';
import { insertPendingNotifications } from './queueQueries';

/** The rows commit with the orders, so a message is neither lost nor sent for an order that was rolled back. */
export async function enqueueOrderNotifications(
  { transaction, store }: StoreContext,
  orderIds: string[],
  kind: NotificationKind = 'created',
): Promise<void> {
  if (store.notifyChatId !== null) await insertPendingNotifications(transaction, store.id, orderIds, kind);
}
