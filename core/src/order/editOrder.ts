import type { MenuItem } from '../menu/schemas';
import { mergeDefined } from '../validation/mergeDefined';
import { getCustomerFields, type OrderCustomer, type OrderStore } from './buildOrder';
import { isCustomerMismatch } from './customerMismatch';
import { applyLineInputs } from './lines';
import { resolveOrderRegion } from './orderAddress';
import { resolveEditedOrderFee } from './orderFee';
import { calculatePrepaidApplied, priceOrder } from './pricing';
import type { UpdateOrderRequest } from './requests';
import type { Order } from './schemas';

export type OrderEditOptions = {
  request: UpdateOrderRequest;
  menuItems: MenuItem[];
  /** The customer of the order after the edit, with the balance before it. */
  customer: OrderCustomer | null;
  store: OrderStore;
  editedAt: string;
};

/** A link order is not flagged while the balance is 0, so its identity is checked again before it first spends one. */
export function checkCustomerMismatch(order: Order, customer: OrderCustomer | null): boolean {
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
  const { request, menuItems, customer, store, editedAt } = options;
  const { source, fulfilment = order.fulfilment, address, memo, rawMessage, manualDiscount } = request;
  const { requestedTime, payerName, cashReceiptNumber } = request;
  const details = { memo, rawMessage, requestedTime, payerName, cashReceiptNumber };
  const lines = applyLineInputs(order, request.lines ?? [], menuItems);
  const editedOrder = mergeDefined(order, { ...details, source, fulfilment, address, manualDiscount, lines });

  const fee = resolveEditedOrderFee(order, { ...request, fulfilment }, editedOrder, store);
  const price = priceOrder({ ...editedOrder, ...fee });
  const prepaid = recalculatePrepaid(order, price.total, options);
  // The address no longer names a region that was renamed.
  const keepsRegion = fulfilment === order.fulfilment && editedOrder.address === order.address;

  return {
    ...editedOrder,
    ...getCustomerFields(customer),
    ...prepaid,
    ...fee,
    ...price,
    region: keepsRegion ? order.region : resolveOrderRegion(editedOrder, customer, store.regions),
    amountDue: price.total - prepaid.prepaidApplied,
    submittedName: customer?.id === order.customerId ? order.submittedName : null,
    updatedAt: editedAt,
  };
}
