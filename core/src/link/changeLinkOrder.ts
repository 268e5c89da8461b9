import type { Customer } from '../customer/schemas';
import { toBusinessDate } from '../date/businessDate';
import { listFieldEdits } from '../edit/fieldEdits';
import { DomainError } from '../error/domainError';
import { getOrderingState } from '../menu/schedule';
import type { Menu } from '../menu/schemas';
import { assertValidOrder } from '../order/buildOrder';
import { countCustomerChanges, getSubmittedText } from '../order/customerChanges';
import { isCustomerMismatch } from '../order/customerMismatch';
import { applyOrderEdit } from '../order/editOrder';
import { listOrderEdits } from '../order/orderEdits';
import { calculateStockChanges } from '../order/orderEffects';
import { calculatePrepaidApplied } from '../order/pricing';
import type { UpdateOrderRequest } from '../order/requests';
import { CUSTOMER_AUTHOR, type Order } from '../order/schemas';
import { applyStatusChange } from '../order/status';
import { buildStockConflict } from '../order/stockConflict';
import type { Store } from '../store/schemas';
import { createEntityReader } from '../sync/entities';
import { buildEditEvents } from '../sync/mutationDefinition';
import { checkStock } from '../sync/orderRules';
import { LIMITS } from '../validation/limits';
import { assertLinkOrderTotal } from './linkLimits';
import {
  assertDeliveryAllowed,
  assertItemsVisible,
  assertOrderAsDisplayed,
  assertTimeOffered,
  CUSTOMER_CONTEXT,
  requireDeliveryRegion,
} from './linkRules';
import type { LinkOrderChange } from './schemas';

/** linkToken is the token through which `order` was placed, or null once that link has been replaced. */
export type LinkOrderState = { store: Store; menu: Menu; order: Order; linkToken: string | null };

type ChangeOptions = { request: LinkOrderChange; customer: Customer | null; changeId: string; now: Date };

export function canCustomerChangeOrder({ store, menu, order, linkToken }: LinkOrderState, now: Date): boolean {
  const isLinkOpen = linkToken !== null && !store.areLinksPaused && getOrderingState(menu, now) === 'open';
  // Staff waived an amount for the items that they saw.
  const isUnhandled = order.status === 'new' && order.correctionAmount === 0;
  return isLinkOpen && isUnhandled && !order.isAnonymized && order.businessDate >= toBusinessDate(now);
}

/** request.lines is the whole basket, and a staff edit lists differences. */
function toEditRequest(order: Order, request: LinkOrderChange): UpdateOrderRequest {
  const { fulfilment, requestedTime, cashReceiptNumber } = request;
  // The form displays the customer's own text. Sending it back must not undo an edit by staff.
  const memo = request.memo === getSubmittedText(order, 'memo') ? undefined : request.memo;
  const payerName = request.payerName === getSubmittedText(order, 'payerName') ? undefined : request.payerName;
  const currentAddress = order.fulfilment === 'delivery' ? order.address : null;
  const address = fulfilment === 'delivery' ? (request.address ?? currentAddress) : undefined;
  // Lines for one item are summed, so an item that request.lines omits ends with qty 0.
  const lines = [
    ...order.lines.map(({ menuItemId }) => ({ menuItemId, qty: 0 })),
    ...request.lines.map(({ menuItemId, qty }) => ({ menuItemId, qty })),
  ];
  return { fulfilment, address, memo, requestedTime, payerName, cashReceiptNumber, lines };
}

/** Repeats the identity check, with what `before` has spent counted as part of the balance. */
function recheckPrepaid(before: Order, after: Order, customer: Customer | null): Order {
  if (customer === null) return after;
  const prepaidBalance = customer.prepaidBalance + before.prepaidApplied;
  const identity = { ...after, name: after.submittedName ?? '' };
  const hasCustomerMismatch = isCustomerMismatch(identity, { ...customer, prepaidBalance });
  const availablePrepaid = hasCustomerMismatch ? 0 : prepaidBalance;
  const prepaidApplied = calculatePrepaidApplied(availablePrepaid, after.total, after.amountPaid);
  return { ...after, hasCustomerMismatch, prepaidApplied, amountDue: after.total - prepaidApplied };
}

function hasNewDestination(before: Order, after: Order): boolean {
  return after.fulfilment !== before.fulfilment || after.address !== before.address;
}

function buildChangedOrder({ store, menu, order }: LinkOrderState, { request, customer, now }: ChangeOptions): Order {
  const editedOrder = applyOrderEdit(order, {
    request: toEditRequest(order, request),
    menuItems: menu.items,
    customer,
    store,
    editedAt: now.toISOString(),
  });
  if (!request.region && !hasNewDestination(order, editedOrder)) return editedOrder;
  return { ...editedOrder, region: requireDeliveryRegion(editedOrder, request.region ?? null, store) };
}

/** Checks only what differs from state.order, which the store may have accepted under other settings. */
function assertLinkRules({ store, menu, order: before }: LinkOrderState, after: Order, now: Date): void {
  const stockChanges = calculateStockChanges([{ before, after }]);
  const increasedLines = after.lines.filter(({ menuItemId }) => (stockChanges.get(menuItemId) ?? 0) > 0);
  const hasNewFulfilment = after.fulfilment !== before.fulfilment;

  assertItemsVisible(menu, increasedLines);
  if (after.total > before.total) assertLinkOrderTotal(after, store);
  if (hasNewDestination(before, after) || after.subtotal < before.subtotal) assertDeliveryAllowed(after, store);
  if (hasNewFulfilment || after.requestedTime !== before.requestedTime) assertTimeOffered(after, store, now);
}

/** Returns the order after its customer's change. A request that changes nothing, such as a repeat, returns state.order. */
export function applyCustomerChange(state: LinkOrderState, options: ChangeOptions): Order {
  const { store, menu, order: before } = state;
  const { request, customer, changeId, now } = options;
  if (!canCustomerChangeOrder(state, now)) throw new DomainError('customer_change_closed');

  const after = buildChangedOrder(state, options);
  const edits = [...listOrderEdits(before, after), ...listFieldEdits(['region'], before, after)];
  if (edits.length === 0) return before;
  if (request.expectedEditCount !== before.editEvents.length) throw new DomainError('order_outdated');
  if (countCustomerChanges(before) >= LIMITS.customerChangesPerOrder) throw new DomainError('customer_change_limit');

  assertValidOrder(after);
  assertLinkRules(state, after, now);
  assertOrderAsDisplayed(after, request);
  const entities = createEntityReader(store, { menus: [menu] });
  const context = { ...CUSTOMER_CONTEXT, mutationId: changeId, entities, now };
  return {
    ...recheckPrepaid(before, after, customer),
    ...checkStock({ before, after }, {}, context),
    editEvents: [...before.editEvents, ...buildEditEvents(edits, context)],
  };
}

/** Returns the order after its customer's cancellation. An order that is already cancelled is returned unchanged. */
export function applyCustomerCancellation(state: LinkOrderState, now: Date): Order {
  if (state.order.status === 'cancelled') return state.order;
  if (!canCustomerChangeOrder(state, now)) throw new DomainError('customer_change_closed');
  const authorship = { by: CUSTOMER_AUTHOR, at: now.toISOString() };
  return { ...applyStatusChange(state.order, 'cancelled', authorship), ...buildStockConflict([]) };
}
