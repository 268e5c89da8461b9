import { getProducedQtyOnDate, raiseProductionRequestSchema, type RaiseProductionRequest } from '../../menu/production';
import type { Menu } from '../../menu/schemas';
import { createEntityReader, mergeEntities, type EntityReader } from '../entities';
import { findMenuItem } from '../menuRules';
import type { MutationDefinition } from '../mutationDefinition';
import { addProduction } from './addProduction';

/** Returns the menus that addProduction reads for menuItemId. */
function listMenusSharingStock(entities: EntityReader, menuItemId: string): Menu[] {
  const sourceItemId = findMenuItem(entities, menuItemId)?.sourceItemId ?? menuItemId;
  const menus = [menuItemId, sourceItemId].flatMap((id) => entities.findMenuByItemId(id) ?? []);
  return [...menus, ...entities.listClearanceSales(menuItemId)];
}

/**
 * Adds the production that each item lacks to reach its minProducedQty, so a repeat adds nothing. The minimums are
 * what the cook saw: an order that arrives while the mutation is queued is still to produce.
 */
export const raiseProduction: MutationDefinition<{ body: RaiseProductionRequest }> = {
  bodySchema: raiseProductionRequestSchema,
  getRoute: () => ({ method: 'POST', path: '/status-board/production' }),
  listCreatedIds: () => [],
  listReferencedIds: ({ body }) => body.items.map((item) => item.menuItemId),

  applyMutation({ body: { date, items } }, context) {
    const storedMenus = new Set(items.flatMap(({ menuItemId }) => listMenusSharingStock(context.entities, menuItemId)));
    let menus = [...storedMenus];
    for (const { menuItemId, minProducedQty } of items) {
      const entities = createEntityReader(context.entities.store, { menus });
      const menu = entities.findMenuByItemId(menuItemId);
      const item = findMenuItem(entities, menuItemId);
      const delta = menu && item ? minProducedQty - getProducedQtyOnDate(menu, item, date) : 0;
      if (delta <= 0) continue;
      const changes = addProduction.applyMutation({ menuItemId, body: { delta, date } }, { ...context, entities });
      menus = mergeEntities({ menus }, changes).menus;
    }
    return { menus: menus.filter((menu) => !storedMenus.has(menu)) };
  },
};
