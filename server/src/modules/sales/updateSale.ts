import { DomainError, type UpdateSaleRequest } from '@chanjang/core';
import { applyMenuRule } from '../menus/applyMenuRule';
import { assignItemIds, includeEarlierDeletions, saveMenu } from '../menus/saveMenu';
import { saveItemStock } from '../menus/updateMenuItem';
import type { MutationContext } from '../sync/executeMutation';
import { getSale, getSourceMenus, hasSaleOrders } from './queries';

export async function updateSale(
  context: MutationContext,
  saleId: string,
  request: UpdateSaleRequest,
): Promise<string> {
  const { transaction, store } = context;
  const before = await getSale(transaction, store.id, saleId);
  const menus = [before, ...(await getSourceMenus(transaction, store.id, before.items))];
  const isDateChanged = request.fulfilmentDate !== undefined && request.fulfilmentDate !== before.fulfilmentDate;
  if (isDateChanged && (await hasSaleOrders(transaction, saleId))) throw new DomainError('sale_has_orders');

  const body = assignItemIds(await includeEarlierDeletions(transaction, saleId, request));
  const [sale, ...sourceMenus] = await applyMenuRule(context, { type: 'updateSale', saleId, body }, menus);
  if (sale) await saveMenu(context, { before, after: sale }, request.linkToken);
  await saveItemStock(context, menus, sourceMenus);
  return saleId;
}
