import { assertValidOrder, buildOrder, type NewOrderRequest } from '../order/buildOrder';
import { listStaffPriceEdits } from '../order/orderEdits';
import { getOrderMenuId } from '../order/orderFields';
import { requireCustomerForWrite } from './customerRules';
import { requireEntity } from './entities';
import { buildEditEvents, getAuthorship, type RuleContext } from './mutationDefinition';
import { applyOrderChange, assertDiscountApplied, checkStock, selectPrices, type OrderEntities } from './orderRules';

/** Creates every order, whoever places it. The server assigns the number when it stores the order. */
export function applyOrderCreation(request: NewOrderRequest, context: RuleContext): OrderEntities {
  const { entities } = context;
  const order = buildOrder({
    request: selectPrices(request, context),
    menu: requireEntity(entities.findMenu(getOrderMenuId(request))),
    customer: request.customerId ? requireCustomerForWrite(context, request.customerId) : null,
    store: entities.store,
    authorship: getAuthorship(context, request.createdAt),
  });
  assertValidOrder(order);
  assertDiscountApplied(order, request, context);
  const stockConflict = checkStock({ before: null, after: order }, request, context);
  const editEvents = buildEditEvents(listStaffPriceEdits(order), context, order.createdAt);
  return applyOrderChange({ before: null, after: { ...order, ...stockConflict, editEvents } }, context);
}
