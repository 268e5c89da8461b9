import { openCatalog } from '../../dish/catalog';
import { updateDishRequestSchema, type UpdateDishRequest } from '../../dish/requests';
import { applyCatalogEdit, assertStandingOrdersServed } from '../dishRules';
import { requireEntity } from '../entities';
import type { MutationDefinition } from '../mutationDefinition';

/** Changes no menu item and no order. */
export const updateDish: MutationDefinition<{ dishId: string; body: UpdateDishRequest }, { dishName: string }> = {
  bodySchema: updateDishRequestSchema,
  getRoute: ({ dishId }) => ({ method: 'PATCH', path: `/dishes/${dishId}` }),
  listCreatedIds: () => [],
  listReferencedIds: ({ dishId }) => [dishId],

  applyMutation({ dishId, body }, { entities, now }) {
    const catalog = openCatalog(entities);
    const changes = applyCatalogEdit(catalog, requireEntity(catalog.findById(dishId)), body);
    if (body.status || body.sizes) assertStandingOrdersServed(requireEntity(catalog.findById(dishId)), entities, now);
    return changes;
  },
};
