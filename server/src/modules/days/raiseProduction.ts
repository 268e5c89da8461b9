import { DomainError, type RaiseProductionRequest } from '@chanjang/core';
import { listMenusSharingStock } from '../menus/queries';
import { saveItemStock } from '../menus/updateMenuItem';
import { applyRule } from '../sync/applyRule';
import type { MutationContext } from '../sync/executeMutation';

/** Returns the store's id, since a status board has none. */
export async function raiseProduction(context: MutationContext, body: RaiseProductionRequest): Promise<string> {
  const { transaction, store } = context;
  const itemIds = new Set(body.items.map((item) => item.menuItemId));
  const items = await transaction
    .selectFrom('menuItems')
    .innerJoin('menus', 'menus.id', 'menuItems.menuId')
    .select(['menuItems.id', 'menuItems.sourceItemId'])
    .where('menus.storeId', '=', store.id)
    .where('menuItems.id', 'in', [...itemIds])
    .execute();
  if (items.length < itemIds.size) throw new DomainError('not_found');

  const menus = await listMenusSharingStock(transaction, store.id, items);
  await saveItemStock(context, menus, applyRule(context, { type: 'raiseProduction', body }, { menus }).menus);
  return store.id;
}
