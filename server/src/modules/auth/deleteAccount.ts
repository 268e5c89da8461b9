import { DomainError, toComparisonKey } from '@chanjang/core';
import type { Dependencies } from '../../dependencies';
import { listMembers } from '../members/queries';
import { deleteStoreRow } from '../stores/queries';
import { runStoreTransaction, type StoreContext } from '../stores/storeTransaction';
import { deleteUser, deleteUserSessions } from './queries';
import type { Session } from './sessions';

async function deleteStore({ transaction, store }: StoreContext, typedStoreName: string): Promise<void> {
  if (toComparisonKey(typedStoreName) !== toComparisonKey(store.name)) throw new DomainError('store_name_mismatch');
  const members = await listMembers(transaction, store.id);
  const activeUserIds = members.filter((member) => member.active).map((member) => member.userId);
  await deleteUserSessions(transaction, activeUserIds);
  await deleteStoreRow(transaction, store.id);
}

/** Deletes the user. An owner must confirm with the name of the store, which is deleted with all its data. */
export function deleteAccount(
  dependencies: Dependencies,
  { user, member }: Session,
  typedStoreName = '',
): Promise<void> {
  if (!member) return deleteUser(dependencies.database, user);
  return runStoreTransaction(dependencies, member.storeId, async (context) => {
    if (member.role === 'owner') await deleteStore(context, typedStoreName);
    await deleteUser(context.transaction, user);
    context.publishChange({ topic: 'store' });
  });
}
