import { DomainError } from '@chanjang/core';
import { revokeUserSessions } from '../auth/queries';
import { listMembers } from '../members/queries';
import { deleteStoreRow, isStoreInUse } from '../stores/queries';
import type { StoreContext } from '../stores/storeTransaction';

/** Deletes the store with all its data, and revokes the sessions of its staff. */
export async function deleteStore({ transaction, store, publishChange }: StoreContext): Promise<void> {
  const members = await listMembers(transaction, store.id);
  for (const { userId, role, active } of members) {
    if (active && role === 'staff') await revokeUserSessions(transaction, userId, 'store_deleted');
  }
  await deleteStoreRow(transaction, store.id);
  publishChange({ topic: 'store' });
}

/** For a store that was created by mistake. Its owner stays signed in, and can then join another. */
export async function discardStore(context: StoreContext): Promise<void> {
  if (await isStoreInUse(context.transaction, context.store.id)) throw new DomainError('store_in_use');
  await deleteStore(context);
}
