import { calculatePaymentBalance } from '../order/payment';
import type { Order } from '../order/schemas';
import type { UnpaidBalance } from './schemas';

/** Sums unpaidOrders, given oldest first, by customer. Returns the highest amount first. */
export function buildUnpaidBalances(unpaidOrders: Order[]): UnpaidBalance[] {
  const balances = new Map<string | null, UnpaidBalance>();
  for (const order of unpaidOrders) {
    const { customerId, customerName, businessDate: oldestDate } = order;
    const balance = balances.get(customerId) ?? {
      customerId,
      customerName,
      oldestDate,
      orderCount: 0,
      amountOutstanding: 0,
    };
    balance.orderCount += 1;
    balance.amountOutstanding += calculatePaymentBalance(order).amountOutstanding;
    balances.set(customerId, balance);
  }
  return [...balances.values()].sort((first, second) => second.amountOutstanding - first.amountOutstanding);
}
