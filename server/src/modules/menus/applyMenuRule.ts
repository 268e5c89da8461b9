import { listItemInputs, type Menu, type MutationRequest } from '@chanjang/core';
import { listDishes, saveCatalog } from '../dishes/queries';
import { applyRule } from '../sync/applyRule';
import type { MutationContext } from '../sync/executeMutation';

/** Runs the definition of `request` on `menus` and the catalog. Stores the catalog, and returns the changed menus. */
export async function applyMenuRule(
  context: MutationContext,
  request: MutationRequest<'saveMenuDay' | 'copyMenuDay' | 'createSale' | 'updateSale'>,
  menus: Menu[] = [],
): Promise<Menu[]> {
  const hasItems = request.type === 'copyMenuDay' || listItemInputs(request.body).length > 0;
  const dishes = hasItems ? await listDishes(context.transaction, context.store.id) : [];
  const changes = applyRule(context, request, { menus, dishes });
  await saveCatalog(context, changes);
  return changes.menus;
}
