import { addProducedQty } from '../../menu/editMenu';
import { productionRequestSchema } from '../../menu/requests';
import { findMenuItem, replaceMenuItems } from '../menuRules';
import type { MutationDefinition } from '../mutationDefinition';

type Request = { menuItemId: string; body: { delta: number } };

/** Changes nothing for a deleted item. */
export const addProduction: MutationDefinition<Request, { itemName: string }> = {
  bodySchema: productionRequestSchema,
  getRoute: ({ menuItemId }) => ({ method: 'POST', path: `/menu-items/${menuItemId}/production` }),
  listCreatedIds: () => [],
  listReferencedIds: ({ menuItemId }) => [menuItemId],

  applyMutation({ menuItemId, body }, { entities }) {
    const item = findMenuItem(entities, menuItemId);
    if (!item) return {};
    const producedQty = addProducedQty(item.producedQty, body.delta);
    return { menus: replaceMenuItems(entities, [{ ...item, producedQty }]) };
  },
};
