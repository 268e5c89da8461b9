import { applySaleUpdate, DomainError, listSourceItemIds, type UpdateSaleRequest } from '@chanjang/core';
import { assignItemIds, saveMenu } from '../menus/saveMenu';
import type { StoreContext } from '../stores/storeTransaction';
import { getSale, hasSaleOrders } from './queries';
import { listSourceItems, saveSourceItems } from './sourceItems';

export async function updateSale(context: StoreContext, saleId: string, request: UpdateSaleRequest): Promise<string> {
  const { transaction, store } = context;
  const before = await getSale(transaction, store.id, saleId);
  const storedItems = await listSourceItems(context, listSourceItemIds(before.items));
  const { sale, sourceItems } = applySaleUpdate(before, assignItemIds(request), storedItems);

  if (sale.fulfilmentDate !== before.fulfilmentDate && (await hasSaleOrders(transaction, saleId))) {
    throw new DomainError('sale_has_orders');
  }
  await saveMenu(context, { before, after: sale }, request.linkToken);
  await saveSourceItems(context, sourceItems);
  return saleId;
}
