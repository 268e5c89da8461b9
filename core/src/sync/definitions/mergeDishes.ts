import { resolveDish } from '../../dish/catalog';
import { buildMergedDish, toMergedDishRecord } from '../../dish/editDish';
import { mergeDishesRequestSchema } from '../../dish/requests';
import { requireEntity } from '../entities';
import type { MutationDefinition } from '../mutationDefinition';

type Request = { dishId: string; body: { sourceId: string } };

/** The menu items of the source move to the target and keep their names. Merging the same dishes again has no effect. */
export const mergeDishes: MutationDefinition<Request, { dishName: string; sourceName: string }> = {
  bodySchema: mergeDishesRequestSchema,
  getRoute: ({ dishId }) => ({ method: 'POST', path: `/dishes/${dishId}/merge` }),
  listCreatedIds: () => [],
  listReferencedIds: ({ dishId, body }) => [dishId, body.sourceId],

  applyMutation({ dishId, body }, { entities }) {
    const target = requireEntity(resolveDish(entities.findDish, dishId));
    const source = requireEntity(resolveDish(entities.findDish, body.sourceId));
    if (source.id === target.id) return {};

    const menus = entities.listMenusWithDish(source.id).map((menu) => ({
      ...menu,
      items: menu.items.map((item) => (item.dishId === source.id ? { ...item, dishId: target.id } : item)),
    }));
    return { dishes: [buildMergedDish(target, source), toMergedDishRecord(source, target.id)], menus };
  },
};
