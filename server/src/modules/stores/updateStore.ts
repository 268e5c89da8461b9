import { mergeDefined, type UpdateStoreRequest } from '@chanjang/core';
import type { Dependencies } from '../../dependencies';
import { sendTestNotification } from '../notifications/sendTestNotification';
import { getStore, updateStoreRow } from './queries';
import type { StoreContext } from './storeTransaction';
import { updateCustomerRegions } from './updateCustomerRegions';

/** Sends a test message to a newly connected chat. Runs before updateStore, so the store is not locked meanwhile. */
export async function verifyNewChat(
  { database, notifier }: Dependencies,
  storeId: string,
  request: UpdateStoreRequest,
): Promise<void> {
  if (!request.notifyChatId) return;
  const store = await getStore(database, storeId);
  if (request.notifyChatId !== store.notifyChatId) await sendTestNotification(notifier, mergeDefined(store, request));
}

export async function updateStore(
  context: StoreContext,
  { renamedRegions, ...fields }: UpdateStoreRequest,
): Promise<string> {
  await updateStoreRow(context.transaction, mergeDefined(context.store, fields));
  if (fields.regions) await updateCustomerRegions(context, fields.regions, renamedRegions);
  context.publishChange({ topic: 'store' });
  return context.store.id;
}
