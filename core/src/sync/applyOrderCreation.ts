import { assertValidOrder, buildOrder, type NewOrderRequest } from '../order/buildOrder';
import { listStaffPriceEdits } from '../order/orderEdits';
import { getOrderMenuId } from '../order/orderFields';
import { buildStockConflict } from '../order/stockConflict';
import { resolveStandingItemIds } from '../standingOrder/standingItems';
import { requireCustomerForWrite } from './customerRules';
import { requireEntity, type EntityReader } from './entities';
import { findMenuItem, reallocatePortions, replaceMenuItems } from './menuRules';
import { buildEditEvents, getAuthorship, type RuleContext } from './mutationDefinition';
import { applyOrderChange, assertDiscountApplied, checkStock, selectPrices, type OrderEntities } from './orderRules';

/** A counter sale hands over portions that exist, so it takes unsold ones back from a clearance. Those are no shortfall. */
function reclaimClearancePortions(changes: OrderEntities, entities: EntityReader): OrderEntities {
  const [order] = changes.orders;
  const items = (changes.menus ?? [])
    .flatMap((menu) => menu.items)
    .filter((item) => order.lines.some((line) => line.menuItemId === item.id))
    .flatMap((item) => (item.movedQty > 0 ? reallocatePortions(entities, item) : item));
  const shortfalls = order.stockShortfalls.map((shortfall) => {
    const before = requireEntity(findMenuItem(entities, shortfall.menuItemId));
    const after = requireEntity(items.find((item) => item.id === shortfall.menuItemId));
    return { ...shortfall, qty: shortfall.qty - (before.movedQty - after.movedQty) };
  });
  return {
    ...changes,
    orders: [{ ...order, ...buildStockConflict(shortfalls) }],
    menus: replaceMenuItems(entities, items),
  };
}

/** Creates every order, whoever places it. The server assigns the number when it stores the order. */
export function applyOrderCreation(request: NewOrderRequest, context: RuleContext): OrderEntities {
  const { entities } = context;
  const menu = requireEntity(entities.findMenu(getOrderMenuId(request)));
  const order = buildOrder({
    request: selectPrices(resolveStandingItemIds(request, menu.items), context),
    menu,
    customer: request.customerId ? requireCustomerForWrite(context, request.customerId) : null,
    store: entities.store,
    authorship: getAuthorship(context, request.createdAt),
  });
  assertValidOrder(order);
  assertDiscountApplied(order, request, context);
  const stockConflict = checkStock({ before: null, after: order }, request, context);
  const editEvents = buildEditEvents(listStaffPriceEdits(order), context, order.createdAt);
  const changes = applyOrderChange({ before: null, after: { ...order, ...stockConflict, editEvents } }, context);
  return request.isCounterSale ? reclaimClearancePortions(changes, entities) : changes;
}
