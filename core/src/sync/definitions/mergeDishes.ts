import { toBusinessDate } from '../../date/businessDate';
import { resolveDish, type FindDish } from '../../dish/catalog';
import { buildMergedDish, toMergedDishRecord } from '../../dish/editDish';
import { mergeDishesRequestSchema } from '../../dish/requests';
import { omitEnded } from '../../standingOrder/schedule';
import { normalizeLines } from '../../standingOrder/standingLines';
import { requireEntity } from '../entities';
import type { MutationDefinition } from '../mutationDefinition';

type Request = { dishId: string; body: { sourceId: string } };

/**
 * The menu items and standing orders of the source move to the target, and the items keep their names. Merging the same
 * dishes again has no effect.
 */
export const mergeDishes: MutationDefinition<Request, { dishName: string; sourceName: string }> = {
  bodySchema: mergeDishesRequestSchema,
  getRoute: ({ dishId }) => ({ method: 'POST', path: `/dishes/${dishId}/merge` }),
  listCreatedIds: () => [],
  listReferencedIds: ({ dishId, body }) => [dishId, body.sourceId],

  applyMutation({ dishId, body }, { entities, now }) {
    const target = requireEntity(resolveDish(entities.findDish, dishId));
    const source = requireEntity(resolveDish(entities.findDish, body.sourceId));
    if (source.id === target.id) return {};

    const menus = entities.listMenusWithDish(source.id).map((menu) => ({
      ...menu,
      items: menu.items.map((item) => (item.dishId === source.id ? { ...item, dishId: target.id } : item)),
    }));
    const dishes = [buildMergedDish(target, source), toMergedDishRecord(source, target.id)];
    const findDish: FindDish = (id) => dishes.find((dish) => dish.id === id) ?? entities.findDish(id);
    const standingOrders = omitEnded(entities.listStandingOrders(), toBusinessDate(now))
      .filter(({ lines }) => lines.some((line) => line.dishId === source.id))
      .map((standingOrder) => ({ ...standingOrder, lines: normalizeLines(findDish, standingOrder.lines) }));
    return { dishes, menus, standingOrders };
  },
};
