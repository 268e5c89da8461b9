import { soldOutRequestSchema } from '../../menu/requests';
import { findMenuItem, replaceMenuItems } from '../menuRules';
import type { MutationDefinition } from '../mutationDefinition';

type Request = { menuItemId: string; body: { soldOut: boolean } };

/** Changes nothing for a deleted item. */
export const setSoldOut: MutationDefinition<Request, { itemName: string }> = {
  bodySchema: soldOutRequestSchema,
  getRoute: ({ menuItemId }) => ({ method: 'PATCH', path: `/menu-items/${menuItemId}` }),
  listCreatedIds: () => [],
  listReferencedIds: ({ menuItemId }) => [menuItemId],

  applyMutation({ menuItemId, body }, { entities }) {
    const item = findMenuItem(entities, menuItemId);
    if (!item) return {};
    return { menus: replaceMenuItems(entities, [{ ...item, soldOut: body.soldOut }]) };
  },
};
