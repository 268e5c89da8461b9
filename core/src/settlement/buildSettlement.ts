import { addCalendarDays, countDaysBetween } from '../date/businessDate';
import { calculatePaymentBalance } from '../order/payment';
import { PAYMENT_METHODS, type Order } from '../order/schemas';
import {
  settlementTotalsSchema,
  type DateRange,
  type MoneyReceived,
  type Settlement,
  type SettlementTotals,
} from './schemas';

/**
 * The sums over orders that share a date, status, fulfilment and source, and are either all overpaid or all not
 * overpaid. The payment balance of such a group equals the sum of the payment balances of its orders.
 */
export type OrderGroup = Pick<
  Order,
  | 'businessDate'
  | 'status'
  | 'fulfilment'
  | 'source'
  | 'subtotal'
  | 'deliveryFee'
  | 'total'
  | 'prepaidApplied'
  | 'amountDue'
  | 'amountPaid'
> & { orderCount: number };

export const SETTLEMENT_TOTAL_FIELDS = settlementTotalsSchema.keyof().options;

const ZERO_TOTALS: SettlementTotals = {
  orderCount: 0,
  subtotal: 0,
  deliveryFee: 0,
  total: 0,
  prepaidApplied: 0,
  amountDue: 0,
  amountCollected: 0,
  amountOutstanding: 0,
};

function addTotals(target: SettlementTotals, addend: SettlementTotals): void {
  for (const field of SETTLEMENT_TOTAL_FIELDS) target[field] += addend[field];
}

export function buildSettlement(
  { from, to }: DateRange,
  groups: OrderGroup[],
  lists: Pick<Settlement, 'moneyReceived' | 'topItems'>,
): Settlement {
  const dates = Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) => addCalendarDays(from, index));
  const settlement: Settlement = {
    from,
    to,
    pickup: { ...ZERO_TOTALS },
    delivery: { ...ZERO_TOTALS },
    overall: { ...ZERO_TOTALS },
    refundDue: 0,
    orderCountBySource: { link: 0, comment: 0, text: 0, phone: 0, instore: 0 },
    days: dates.map((date) => ({ date, ...ZERO_TOTALS, refundDue: 0 })),
    ...lists,
  };

  for (const group of groups) {
    const day = settlement.days[countDaysBetween(from, group.businessDate)];
    if (!day) throw new RangeError(`businessDate ${group.businessDate} is outside ${from} to ${to}`);
    const balance = calculatePaymentBalance(group);
    settlement.refundDue += balance.refundDue;
    day.refundDue += balance.refundDue;
    if (group.status === 'cancelled') continue;

    for (const totals of [settlement.overall, settlement[group.fulfilment], day])
      addTotals(totals, { ...group, ...balance });
    settlement.orderCountBySource[group.source] += group.orderCount;
  }
  return settlement;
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
