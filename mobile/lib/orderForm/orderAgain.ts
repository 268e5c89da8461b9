import type { MenuItem, Order } from '@chanjang/core';

import { matchLinesByName, omitFreeUnits } from './lastOrder';
import { convertOrderToInput, type OrderInput } from './orderInput';

/** The free units, discount, fee and message of a completed order belong to that occasion. Any other order is being replaced. */
function omitOneTimeFields(order: Order): Order {
  if (order.status !== 'completed') return order;
  return {
    ...order,
    lines: omitFreeUnits(order.lines),
    manualDiscount: 0,
    isDeliveryFeeManual: false,
    rawMessage: null,
  };
}

/** Returns the input of a new order like sourceOrder, and the names of its items that menuItems lacks. */
export function buildOrderAgainInput(
  sourceOrder: Order,
  menuItems: MenuItem[],
): { input: OrderInput; missingNames: string[] } {
  const order = omitOneTimeFields(sourceOrder);
  const { matchedLines, missingNames } = matchLinesByName(order.lines, menuItems);
  // A staff order spends the prepaid balance, so a customer whose identity is unverified must be chosen again.
  const customerId = order.hasCustomerMismatch ? null : order.customerId;
  return { input: convertOrderToInput({ ...order, customerId, lines: matchedLines }), missingNames };
}
