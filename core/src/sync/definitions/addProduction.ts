import { toBusinessDate } from '../../date/businessDate';
import { addProducedQty } from '../../menu/editMenu';
import { productionRequestSchema, type ProductionRequest } from '../../menu/requests';
import type { Menu, MenuItem } from '../../menu/schemas';
import { hasSeveralOrderDates } from '../../sale/dailyFigures';
import { findMenuItem, findSourceItems, reallocatePortions, replaceMenuItems } from '../menuRules';
import type { MutationDefinition } from '../mutationDefinition';

type Request = { menuItemId: string; body: ProductionRequest };

function countProduction(menu: Menu, item: MenuItem, delta: number, date: string): MenuItem {
  const producedQty = addProducedQty(item.producedQty, delta);
  if (!hasSeveralOrderDates(menu)) return { ...item, producedQty };
  const dateQty = (item.producedQtyByDate[date] ?? 0) + producedQty - item.producedQty;
  return { ...item, producedQty, producedQtyByDate: { ...item.producedQtyByDate, [date]: dateQty } };
}

/**
 * A clearance item and its source count the same portions, so a recount of either changes both.
 * Changes nothing for a deleted item.
 */
export const addProduction: MutationDefinition<Request, { itemName: string }> = {
  bodySchema: productionRequestSchema,
  getRoute: ({ menuItemId }) => ({ method: 'POST', path: `/menu-items/${menuItemId}/production` }),
  listCreatedIds: () => [],
  listReferencedIds: ({ menuItemId }) => [menuItemId],

  applyMutation({ menuItemId, body }, { entities, now }) {
    const menu = entities.findMenuByItemId(menuItemId);
    const before = findMenuItem(entities, menuItemId);
    if (!menu || !before) return {};

    const item = countProduction(menu, before, body.delta, body.date ?? toBusinessDate(now));
    const addedQty = item.producedQty - before.producedQty;
    const sourceItems = findSourceItems(entities, [item]).map((source) => ({
      ...source,
      producedQty: addProducedQty(source.producedQty, addedQty),
      movedQty: addProducedQty(source.movedQty, addedQty),
    }));
    return { menus: replaceMenuItems(entities, [...reallocatePortions(entities, item), ...sourceItems]) };
  },
};
