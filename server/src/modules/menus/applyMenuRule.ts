import { listItemInputs, type Menu, type MenuItem, type MenuItemUpdate, type MutationRequest } from '@chanjang/core';
import { loadCatalogRows, loadDishes } from '../dishes/loadCatalogRows';
import { saveCatalog } from '../dishes/queries';
import { applyRule } from '../sync/applyRule';
import type { MutationContext } from '../sync/executeMutation';

type MenuRequest = MutationRequest<'saveMenuDay' | 'copyMenuDay' | 'createSale' | 'updateSale'>;

/** The rule finds a dish by dishId or, when that is absent or unknown, by name. */
type DishReference = Pick<MenuItemUpdate, 'dishId' | 'name'>;

function listStoredVersions(input: MenuItemUpdate & { sourceItemId?: string | null }, items: MenuItem[]): MenuItem[] {
  return items.filter(({ id }) => id === input.id || id === input.sourceItemId);
}

/** Returns the references of the items that `request` adds or edits. */
function listDishReferences(request: MenuRequest, menus: Menu[]): DishReference[] {
  const storedItems = menus.flatMap((menu) => menu.items);
  return request.type === 'copyMenuDay'
    ? [...storedItems, ...(request.body.displayedSource ?? request.source).items]
    : listItemInputs(request.body).flatMap((input) => [input, ...listStoredVersions(input, storedItems)]);
}

/** Runs the definition of `request` on `menus` and the catalog. Stores the catalog, and returns the changed menus. */
export async function applyMenuRule(
  context: MutationContext,
  request: MenuRequest,
  menus: Menu[] = [],
): Promise<Menu[]> {
  const references = listDishReferences(request, menus);
  const dishIds = references.flatMap(({ dishId }) => dishId ?? []);
  const dishes = await loadDishes(context, dishIds);
  const names = references.flatMap(({ dishId, name }) => (dishes.some(({ id }) => id === dishId) ? [] : (name ?? [])));
  const catalogRows = names.length > 0 ? await loadCatalogRows(context, names, dishes) : { dishes };
  const changes = applyRule(context, request, { menus, ...catalogRows });
  await saveCatalog(context, changes);
  return changes.menus;
}
