import type { Dependencies } from '../../dependencies';
import { runStoreTransaction } from '../stores/storeTransaction';

/** Does nothing if the id is unchanged, or if the owner has connected another chat in the meantime. */
export async function saveMigratedChatId(
  dependencies: Dependencies,
  storeId: string,
  { from, to }: { from: string | null; to: string },
): Promise<void> {
  if (from === to) return;
  await runStoreTransaction(dependencies, storeId, async ({ transaction, store, publishChange }) => {
    if (store.notifyChatId !== from) return;
    await transaction.updateTable('stores').set({ notifyChatId: to }).where('id', '=', storeId).execute();
    publishChange({ topic: 'store' });
  });
}
