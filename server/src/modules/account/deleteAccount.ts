import { DomainError, toComparisonKey } from '@chanjang/core';
import type { Executor } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { deleteStore } from '../storeSettings/deleteStore';
import { runStoreTransaction } from '../stores/storeTransaction';
import { deleteUser, revokeUserSessions } from '../auth/queries';
import type { Session } from '../auth/sessions';

async function revokeAndDeleteUser(transaction: Executor, user: Session['user']): Promise<void> {
  await revokeUserSessions(transaction, user.id, 'account_deleted');
  await deleteUser(transaction, user);
}

/** Deletes the user. An owner must confirm with the name of the store, which is deleted with all its data. */
export function deleteAccount(
  dependencies: Dependencies,
  { user, member }: Session,
  typedStoreName = '',
): Promise<void> {
  if (!member) {
    return dependencies.database.transaction().execute((transaction) => revokeAndDeleteUser(transaction, user));
  }
  return runStoreTransaction(dependencies, member.storeId, async (context) => {
    const { transaction, store, publishChange } = context;
    if (member.role === 'owner') {
      if (toComparisonKey(typedStoreName) !== toComparisonKey(store.name)) throw new DomainError('store_name_mismatch');
      await deleteStore(context);
    }
    await revokeAndDeleteUser(transaction, user);
    publishChange({ topic: 'store' });
  });
}
