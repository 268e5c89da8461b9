import { addCalendarDays, countDaysBetween } from '../date/businessDate';
import { calculatePaymentBalance } from '../order/payment';
import { PAYMENT_METHODS, type Order } from '../order/schemas';
import { calculateTaxExemptAmount, type TaxFlags } from './revenueShares';
import {
  settlementTotalsSchema,
  type DateRange,
  type MoneyReceived,
  type Settlement,
  type SettlementTotals,
} from './schemas';

/** The sums over any set of orders. A cancelled order counts only in refundDue. */
export type OrderSums = SettlementTotals & { refundDue: number };

export type OrderGroup = Pick<Order, 'fulfilment' | 'source'> & OrderSums;

/** `days` omits the dates without orders. `groups` covers the whole range. */
type SettlementRows = Pick<Settlement, 'days' | 'moneyReceived' | 'topItems'> & { groups: OrderGroup[] };

export const SETTLEMENT_TOTAL_FIELDS = settlementTotalsSchema.keyof().options;

const ZERO_TOTALS: SettlementTotals = {
  orderCount: 0,
  subtotal: 0,
  deliveryFee: 0,
  discount: 0,
  correctionAmount: 0,
  total: 0,
  prepaidApplied: 0,
  amountDue: 0,
  amountCollected: 0,
  amountOutstanding: 0,
  taxableAmount: 0,
  taxExemptAmount: 0,
};

function sumTotals(addends: SettlementTotals[]): SettlementTotals {
  const totals = { ...ZERO_TOTALS };
  for (const addend of addends) {
    for (const field of SETTLEMENT_TOTAL_FIELDS) totals[field] += addend[field];
  }
  return totals;
}

/** Returns what one order adds to the settlement of its business date. */
export function calculateOrderSums(order: Order, taxFlags: TaxFlags): OrderSums {
  const balance = calculatePaymentBalance(order);
  if (order.status === 'cancelled') return { ...ZERO_TOTALS, refundDue: balance.refundDue };

  const taxExemptAmount = calculateTaxExemptAmount(order, taxFlags);
  const taxableAmount = order.total - taxExemptAmount;
  const totals = sumTotals([{ ...order, ...balance, orderCount: 1, taxableAmount, taxExemptAmount }]);
  return { ...totals, refundDue: balance.refundDue };
}

export function buildSettlement({ from, to }: DateRange, { groups, days, ...lists }: SettlementRows): Settlement {
  const dates = Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) => addCalendarDays(from, index));
  const daysByDate = new Map(days.map((day) => [day.date, day]));
  const orderCountBySource = { link: 0, comment: 0, text: 0, phone: 0, instore: 0 };
  for (const group of groups) orderCountBySource[group.source] += group.orderCount;

  return {
    from,
    to,
    pickup: sumTotals(groups.filter((group) => group.fulfilment === 'pickup')),
    delivery: sumTotals(groups.filter((group) => group.fulfilment === 'delivery')),
    overall: sumTotals(groups),
    refundDue: groups.reduce((sum, group) => sum + group.refundDue, 0),
    orderCountBySource,
    days: dates.map((date) => daysByDate.get(date) ?? { date, ...ZERO_TOTALS, refundDue: 0 }),
    ...lists,
  };
}

/** Returns the sums for each method that was used. */
export function sumMoneyByMethod(moneyReceived: MoneyReceived[]): Omit<MoneyReceived, 'date'>[] {
  return PAYMENT_METHODS.flatMap((method) => {
    const rows = moneyReceived.filter((row) => row.method === method);
    if (rows.length === 0) return [];
    return {
      method,
      paymentAmount: rows.reduce((sum, row) => sum + row.paymentAmount, 0),
      topUpAmount: rows.reduce((sum, row) => sum + row.topUpAmount, 0),
    };
  });
}
