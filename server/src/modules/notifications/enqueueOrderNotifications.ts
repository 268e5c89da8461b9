import type { StoreContext } from '../stores/storeTransaction';
import { insertNotificationJobs } from './queries';

/** The jobs commit with the orders, so a message is neither lost nor sent for an order that was rolled back. */
export async function enqueueOrderNotifications(
  { transaction, store }: StoreContext,
  orderIds: string[],
): Promise<void> {
  if (store.notifyChatId === null) return;
  const jobs = orderIds.map((orderId) => ({ storeId: store.id, orderId, failureCount: 0 }));
  await insertNotificationJobs(transaction, jobs);
}
