import type { Menu } from '../menu/schemas';
import { applyOrderEdit } from '../order/editOrder';
import type { OrderChange } from '../order/orderEffects';
import { getOrderMenuId } from '../order/orderFields';
import { applyPayment } from '../order/payment';
import type { Order } from '../order/schemas';
import { applyStatusChange, canChangeStatus, isFinalStatus } from '../order/status';
import type { Mutation } from './mutation';
import type { OrderReference } from './orderRules';

type ExistingOrderMutation = Extract<Mutation, { order: OrderReference }>;

function applyPendingEdit(order: Order, mutation: Mutation<'updateOrder'>, menu: Menu | undefined): Order {
  const menuItems = menu?.items ?? [];
  // Another device may have deleted an item that the edit adds. Its line appears once the server has restored it.
  const knownItemIds = [...menuItems.map((item) => item.id), ...order.lines.map((line) => line.menuItemId)];
  const lines = mutation.body.lines?.filter((line) => knownItemIds.includes(line.menuItemId));
  const request = { ...mutation.body, lines };
  const store = { defaultDeliveryFee: order.deliveryFee, freeDeliveryThreshold: null };
  return applyOrderEdit(order, {
    request,
    menuItems,
    store,
    customer: mutation.customer,
    editedAt: mutation.createdAt,
  });
}

/** A mutation that the server will refuse or ignore leaves the order unchanged. */
function updateOrder(order: Order, mutation: ExistingOrderMutation, menu: Menu | undefined): Order {
  switch (mutation.type) {
    case 'updateOrder':
      return isFinalStatus(order.status) ? order : applyPendingEdit(order, mutation, menu);
    case 'changeOrderStatus':
      if (!canChangeStatus(order.status, mutation.body.status)) return order;
      return applyStatusChange(order, mutation.body.status, { by: mutation.userId, at: mutation.createdAt });
    case 'recordPayment':
      if (order.payments.some((payment) => payment.id === mutation.body.id)) return order;
      return applyPayment(order, { ...mutation.body, createdBy: mutation.userId });
    case 'resolveStockConflict':
      return { ...order, hasStockConflict: false };
    case 'markPrinted':
      return { ...order, printedHash: mutation.body.printedHash };
  }
}

/** Returns the change that `mutation` makes to an order, or null when it creates none and targets none of ordersById. */
export function applyOrderMutation(
  ordersById: Map<string, Order>,
  menusById: Map<string, Menu>,
  mutation: Mutation,
): OrderChange | null {
  if (mutation.type === 'createOrder') {
    return ordersById.has(mutation.expectedOrder.id) ? null : { before: null, after: mutation.expectedOrder };
  }
  if (!('order' in mutation)) return null;
  const order = ordersById.get(mutation.order.id);
  if (!order) return null;
  return { before: order, after: updateOrder(order, mutation, menusById.get(getOrderMenuId(order))) };
}
