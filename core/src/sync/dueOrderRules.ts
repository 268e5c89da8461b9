import { DomainError } from '../error/domainError';
import { deriveDueOrderId } from '../id/derivedIds';
import type { MenuDay } from '../menu/schemas';
import type { CreateOrderRequest, UpdateOrderRequest } from '../order/requests';
import type { Order } from '../order/schemas';
import { listDueOrders } from '../standingOrder/dueOrders';
import type { StandingOrderChange } from '../standingOrder/editStandingOrder';
import type { StandingOrder } from '../standingOrder/schemas';
import { findLineItem, resolveLineItems } from '../standingOrder/standingItems';
import { compareLines } from '../standingOrder/standingLines';
import { applyOrderCreation } from './applyOrderCreation';
import { requireCustomer } from './customerRules';
import { updateOrder } from './definitions/updateOrder';
import type { EntityLists, EntityReader } from './entities';
import type { RuleContext } from './mutationDefinition';
import { openChangeSet } from './openChangeSet';

/** The order has been promised to the customer, like one that was saved offline, so a shortage is a stock conflict. */
function toPromisedContext(context: RuleContext, menu: MenuDay): RuleContext {
  return { ...context, isSavedOffline: true, entities: { ...context.entities, findMenu: () => menu } };
}

function getOrderFields(standingOrder: StandingOrder, entities: EntityReader): Omit<CreateOrderRequest, 'lines'> {
  const { customerId, source, fulfilment, address, deliveryFee, requestedTime, memo, cashReceiptNumber } =
    standingOrder;
  const fields = { customerId, source, fulfilment, requestedTime, memo, cashReceiptNumber };
  if (fulfilment === 'pickup') return { ...fields, address: null };
  return {
    ...fields,
    address: address ?? requireCustomer(entities, customerId).address,
    deliveryFee: deliveryFee ?? undefined,
    isDeliveryFeeManual: deliveryFee !== null,
  };
}

/** Every device and the server give the order the same id, so it exists once. */
export function applyDueOrderCreation(
  standingOrder: StandingOrder,
  menuDay: MenuDay,
  context: RuleContext,
): EntityLists {
  const { menu, lines } = resolveLineItems(menuDay, standingOrder.lines, context.entities.findDish);
  const id = deriveDueOrderId(standingOrder.id, menu.date);
  const request = {
    ...getOrderFields(standingOrder, context.entities),
    id,
    standingOrderId: standingOrder.id,
    temporaryNumber: `P-${id.slice(0, 6).toUpperCase()}`,
    menuDayId: menu.id,
    lines,
  };
  return applyOrderCreation(request, toPromisedContext(context, menu));
}

/** Sets only the fields and lines that differ between `before` and `after`, so other edits of `order` remain. */
export function applyDueOrderEdit(
  order: Order,
  { before, after }: StandingOrderChange,
  menuDay: MenuDay,
  context: RuleContext,
): EntityLists {
  const { entities } = context;
  const previousValues = new Map(Object.entries(getOrderFields(before, entities)));
  const changedFields: UpdateOrderRequest = Object.fromEntries(
    Object.entries(getOrderFields(after, entities)).filter(([field, value]) => value !== previousValues.get(field)),
  );

  const { changedLines, removedLines } = compareLines(before.lines, after.lines);
  const removals = removedLines
    .flatMap((line) => findLineItem(menuDay, line) ?? [])
    .map((item) => ({ menuItemId: item.id, qty: 0 }));

  const { menu, lines } = resolveLineItems(menuDay, changedLines, entities.findDish);
  const body = { ...changedFields, lines: [...lines, ...removals] };
  return updateOrder.applyMutation({ order, body }, toPromisedContext(context, menu));
}

/**
 * Creates the missing orders of menuDay. One that is invalid, such as a delivery to a customer whose address has been
 * cleared, does not prevent the others: it stays due, and its error is among `errors`.
 */
export function applyDueOrders(
  menuDay: MenuDay,
  ruleContext: RuleContext,
): { changes: EntityLists; errors: DomainError[] } {
  const { context, addChanges, getChanges } = openChangeSet(ruleContext);
  const errors: DomainError[] = [];
  addChanges({ menus: [menuDay] });
  for (const { standingOrder, orderId } of listDueOrders(context.entities.listStandingOrders(), menuDay.date)) {
    if (context.entities.findOrder(orderId)) continue;
    const items = context.entities.findMenu(menuDay.id)?.items ?? [];
    try {
      addChanges(applyDueOrderCreation(standingOrder, { ...menuDay, items }, context));
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      errors.push(error);
    }
  }
  return { changes: getChanges(), errors };
}
