import type { MenuItem } from '../menu/schemas';
import { mergeDefined } from '../validation/mergeDefined';
import { getCustomerFields, type OrderCustomer } from './buildOrder';
import { isCustomerMismatch } from './customerMismatch';
import { applyLineInputs } from './lines';
import { calculatePrepaidApplied, calculateSubtotal } from './pricing';
import type { UpdateOrderRequest } from './requests';
import type { Order } from './schemas';

export type OrderEditOptions = {
  request: UpdateOrderRequest;
  menuItems: MenuItem[];
  /** The customer of the order after the edit, with the balance before it. */
  customer: OrderCustomer | null;
  editedAt: string;
};

/** A link order is not flagged while the balance is 0, so its identity is checked again before it first spends one. */
function checkCustomerMismatch(order: Order, customer: OrderCustomer | null): boolean {
  if (order.hasCustomerMismatch) return true;
  if (customer === null || order.submittedName === null || order.prepaidApplied > 0) return false;
  return isCustomerMismatch({ ...order, name: order.submittedName }, customer);
}

function recalculatePrepaid(
  order: Order,
  total: number,
  { request, customer }: OrderEditOptions,
): Pick<Order, 'prepaidApplied' | 'hasCustomerMismatch'> {
  const isSameCustomer = (customer?.id ?? null) === order.customerId;
  const hasCustomerMismatch = checkCustomerMismatch(order, customer);
  const keepsPrepaid = isSameCustomer && !request.applyPrepaid && (hasCustomerMismatch || total === order.total);
  if (keepsPrepaid) return { prepaidApplied: order.prepaidApplied, hasCustomerMismatch };

  const availablePrepaid = (customer?.prepaidBalance ?? 0) + (isSameCustomer ? order.prepaidApplied : 0);
  return {
    prepaidApplied: calculatePrepaidApplied(availablePrepaid, total, order.amountPaid),
    hasCustomerMismatch: false,
  };
}

/** Sets the fields that the request lists and recomputes the amounts. */
export function applyOrderEdit(order: Order, options: OrderEditOptions): Order {
  const { request, menuItems, customer, editedAt } = options;
  const { source, fulfilment, address, memo, rawMessage } = request;
  const editedOrder = mergeDefined(order, { source, fulfilment, address, memo, rawMessage });

  const lines = applyLineInputs(order, request.lines ?? [], menuItems);
  const subtotal = calculateSubtotal(lines);
  const deliveryFee = editedOrder.fulfilment === 'delivery' ? (request.deliveryFee ?? order.deliveryFee) : 0;
  const total = subtotal + deliveryFee;
  const prepaid = recalculatePrepaid(order, total, options);

  return {
    ...editedOrder,
    ...getCustomerFields(customer),
    ...prepaid,
    lines,
    subtotal,
    deliveryFee,
    total,
    amountDue: total - prepaid.prepaidApplied,
    submittedName: customer?.id === order.customerId ? order.submittedName : null,
    updatedAt: editedAt,
  };
}
