import { listItemInputs, type Menu, type MenuItem, type MenuItemUpdate, type MutationRequest } from '@chanjang/core';
import { listDishes, listDishesForRule, saveCatalog } from '../dishes/queries';
import { applyRule } from '../sync/applyRule';
import type { MutationContext } from '../sync/executeMutation';

type MenuRequest = MutationRequest<'saveMenuDay' | 'copyMenuDay' | 'createSale' | 'updateSale'>;

/** Returns null when the rule takes the dish from the name of `input`, or from its source item. */
function findDishId(input: MenuItemUpdate & { sourceItemId?: string | null }, storedItems: MenuItem[]): string | null {
  if (input.sourceItemId) return null;
  if (input.dishId !== undefined || input.name !== undefined) return input.dishId ?? null;
  return storedItems.find(({ id }) => id === input.id)?.dishId ?? null;
}

/** Returns the dishes of the items that `request` adds or edits, or null if the rule needs the whole catalog. */
function listDishIds(request: MenuRequest, menus: Menu[]): string[] | null {
  const storedItems = menus.flatMap((menu) => menu.items);
  const dishIds =
    request.type === 'copyMenuDay'
      ? [...storedItems, ...(request.body.displayedSource ?? request.source).items].map(({ dishId }) => dishId ?? null)
      : listItemInputs(request.body).map((input) => findDishId(input, storedItems));
  return dishIds.every((dishId) => dishId !== null) ? dishIds : null;
}

/** Runs the definition of `request` on `menus` and the catalog. Stores the catalog, and returns the changed menus. */
export async function applyMenuRule(
  context: MutationContext,
  request: MenuRequest,
  menus: Menu[] = [],
): Promise<Menu[]> {
  const { transaction, store } = context;
  const dishIds = listDishIds(request, menus);
  const dishes = await (dishIds
    ? listDishesForRule(transaction, store.id, dishIds)
    : listDishes(transaction, store.id));
  const changes = applyRule(context, request, { menus, dishes });
  await saveCatalog(context, changes);
  return changes.menus;
}
