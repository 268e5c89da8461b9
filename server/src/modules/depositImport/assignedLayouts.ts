import { isDeepStrictEqual } from 'node:util';
import type { Executor } from '../../database/connection';
import type { StoreContext } from '../stores/storeTransaction';
import type { AssignedLayout } from './tasks';

export function listAssignedLayouts(executor: Executor, storeId: string): Promise<AssignedLayout[]> {
  return executor.selectFrom('bankLayouts').select(['headerHash', 'columns']).where('storeId', '=', storeId).execute();
}

/** A changed assignment corrects a mistake, so it deletes the unallocated deposits that the earlier one misread. */
export async function saveAssignedLayout(
  context: StoreContext,
  { headerHash, columns }: AssignedLayout,
): Promise<void> {
  const { transaction, store } = context;
  const storedLayouts = await listAssignedLayouts(transaction, store.id);
  if (storedLayouts.some((layout) => layout.headerHash === headerHash && isDeepStrictEqual(layout.columns, columns))) {
    return;
  }

  const row = { storeId: store.id, headerHash, columns: JSON.stringify(columns) };
  await transaction
    .insertInto('bankLayouts')
    .values(row)
    .onConflict((conflict) => conflict.columns(['storeId', 'headerHash']).doUpdateSet(row))
    .execute();
  await transaction
    .deleteFrom('deposits')
    .where('storeId', '=', store.id)
    .where('headerHash', '=', headerHash)
    .whereRef('remainingAmount', '=', 'amount')
    .execute();
}
