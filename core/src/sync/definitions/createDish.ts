import { openCatalog } from '../../dish/catalog';
import { buildDish, toMergedDishRecord } from '../../dish/editDish';
import { createDishRequestSchema, type CreateDishRequest } from '../../dish/requests';
import { applyCatalogEdit } from '../dishRules';
import type { MutationDefinition } from '../mutationDefinition';

/** A known name or id updates the existing dish, which keeps its name. body.id then resolves to that dish too. */
export const createDish: MutationDefinition<{ body: CreateDishRequest & { id: string } }> = {
  bodySchema: createDishRequestSchema,
  getRoute: () => ({ method: 'POST', path: '/dishes' }),
  listCreatedIds: ({ body }) => [body.id],
  listReferencedIds: () => [],

  applyMutation({ body: { id, name, ...fields } }, { entities }) {
    const catalog = openCatalog(entities);
    const newDish = buildDish({ id, name, price: fields.price });
    const dish = catalog.findByName(name) ?? catalog.findById(id) ?? newDish;
    if (dish.id !== id && !entities.findDish(id)) catalog.setDish(toMergedDishRecord(newDish, dish.id));
    return applyCatalogEdit(catalog, dish, { ...fields, status: 'active' });
  },
};
