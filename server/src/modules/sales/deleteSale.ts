import { DomainError } from '@chanjang/core';
import { setMenuDeleted } from '../menus/queries';
import type { MutationContext } from '../sync/executeMutation';
import { getSale, hasSaleOrders } from './queries';
import { updateSale } from './updateSale';

/** Deleting the items returns their portions to their sources. An offline order restores the sale, which is then closed. */
export async function deleteSale(context: MutationContext, saleId: string): Promise<string> {
  const { transaction, store } = context;
  const sale = await getSale(transaction, store.id, saleId);
  if (await hasSaleOrders(transaction, saleId)) throw new DomainError('sale_not_deletable');

  await updateSale(context, saleId, { status: 'closed', deletedItemIds: sale.items.map((item) => item.id) });
  await setMenuDeleted(transaction, store.id, saleId, true);
  return saleId;
}
