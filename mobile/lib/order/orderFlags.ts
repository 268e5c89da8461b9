import {
  calculatePaymentBalance,
  countCustomerChanges,
  isFinalStatus,
  isOrderPrinted,
  type Order,
} from '@chanjang/core';

export type OrderFlag =
  | 'paid'
  | 'unpaid'
  | 'refundDue'
  | 'stockConflict'
  | 'customerMismatch'
  | 'changedByCustomer'
  | 'printed'
  | 'slipOutdated'
  | 'pending';

/** Returns what staff need to know about `order` besides its status. 'paid' matters only until it is handed over. */
export function listOrderFlags(order: Order, isPending: boolean): OrderFlag[] {
  const { amountOutstanding, refundDue } = calculatePaymentBalance(order);
  const flags: OrderFlag[] = [];

  if (amountOutstanding > 0) flags.push('unpaid');
  else if (refundDue > 0) flags.push('refundDue');
  else if (!isFinalStatus(order.status)) flags.push('paid');

  if (order.hasStockConflict) flags.push('stockConflict');
  if (order.hasCustomerMismatch && !isFinalStatus(order.status)) flags.push('customerMismatch');
  if (order.status === 'new' && countCustomerChanges(order) > 0) flags.push('changedByCustomer');
  if (order.printedHash && !isFinalStatus(order.status)) flags.push(isOrderPrinted(order) ? 'printed' : 'slipOutdated');
  if (isPending) flags.push('pending');
  return flags;
}
