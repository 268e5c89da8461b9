import { mergeDefined, type UpdateStoreRequest } from '@chanjang/core';
import type { Dependencies } from '../../dependencies';
import { sendTestNotification } from '../notifications/sendTestNotification';
import { getStore, updateStoreRow } from './queries';
import type { StoreContext } from './storeTransaction';
import { updateRegions } from './updateRegions';

/**
 * Sends a test message to a newly connected chat, and returns `request` with the id that received it. Runs before
 * updateStore, so the store is not locked meanwhile.
 */
export async function verifyNewChat(
  { database, notifier }: Dependencies,
  storeId: string,
  request: UpdateStoreRequest,
): Promise<UpdateStoreRequest> {
  if (!request.notifyChatId) return request;
  const store = await getStore(database, storeId);
  if (request.notifyChatId === store.notifyChatId) return request;
  return { ...request, notifyChatId: await sendTestNotification(notifier, mergeDefined(store, request)) };
}

export async function updateStore(
  context: StoreContext,
  { renamedRegions, ...fields }: UpdateStoreRequest,
): Promise<string> {
  await updateStoreRow(context.transaction, mergeDefined(context.store, fields));
  if (fields.regions) await updateRegions(context, fields.regions, renamedRegions);
  context.publishChange({ topic: 'store' });
  return context.store.id;
}
