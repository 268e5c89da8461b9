import { listFieldEdits, listOverwrites, type DisplayedValue } from '../edit/fieldEdits';
import { getEditableValues, listOrderEdits, type EditableValues } from '../order/orderEdits';
import { getOrderCustomerName } from '../order/orderFields';
import { calculatePaymentBalance, type PaymentBalance } from '../order/payment';
import { orderSchema, type Order } from '../order/schemas';
import type { Conflict, OrderDifference } from './conflicts';
import { toOrderReference, type OrderReference } from './orderRules';

const AMOUNT_FIELDS = ['total', 'prepaidApplied', 'amountPaid'] as const;
export type OrderAmountField = (typeof AMOUNT_FIELDS)[number];

export type DisplayedOrder = EditableValues & Pick<Order, OrderAmountField>;

/** Omits customerId, which a merge of customers changes without an edit. */
export function toDisplayedOrder(order: Order): DisplayedOrder {
  const { total, prepaidApplied, amountPaid } = order;
  return { ...getEditableValues(order), customerId: undefined, total, prepaidApplied, amountPaid };
}

/** Only the latest difference in stock or an amount matters. Any other has values that a later one does not repeat. */
function getConflictId({ kind }: OrderDifference, order: Order, mutationId: string): string {
  // Complete sends a payment and then a final status, whose conflict includes the overpayment.
  if (kind === 'overpayment' || kind === 'finalStatus') return `${order.id}:balance`;
  const isReplaceable = kind === 'stock' || kind === 'amountDue' || kind === 'total' || kind === 'excessRefund';
  return `${isReplaceable ? order.id : mutationId}:${kind}`;
}

function getOrderFields(order: Order): { order: OrderReference; customerName: string | null } {
  return { order: toOrderReference(order), customerName: getOrderCustomerName(order) };
}

/** `response` is the order with which the server accepted mutationId. findDifferences returns null for each match. */
export function listOrderConflicts(
  mutationId: string,
  response: unknown,
  findDifferences: (order: Order) => (OrderDifference | null)[],
): Conflict[] {
  const order = orderSchema.safeParse(response).data;
  if (!order) return [];
  return findDifferences(order)
    .filter((difference) => difference !== null)
    .map((difference) => ({
      ...difference,
      ...getOrderFields(order),
      id: getConflictId(difference, order, mutationId),
    }));
}

export function buildMissingOrderConflict(order: Order): Conflict {
  return { kind: 'missingOrder', missingOrder: order, ...getOrderFields(order), id: `${order.id}:missingOrder` };
}

export function findStockDifference(order: Order, addedLines: { menuItemId?: string }[]): OrderDifference | null {
  const shortfalls = order.stockShortfalls;
  const isCause = shortfalls.some(({ menuItemId }) => addedLines.some((line) => line.menuItemId === menuItemId));
  return isCause ? { kind: 'stock', shortfalls } : null;
}

export function findAmountDifference(
  order: Order,
  kind: 'amountDue' | 'total',
  expectedAmount: number,
): OrderDifference | null {
  return order[kind] === expectedAmount ? null : { kind, expectedAmount, actualAmount: order[kind] };
}

export function findOverpayment(order: Order, expectedBalance: PaymentBalance): OrderDifference | null {
  const amount = calculatePaymentBalance(order).refundDue;
  return amount > expectedBalance.refundDue ? { kind: 'overpayment', amount } : null;
}

export function findExcessRefund(order: Order, expectedBalance: PaymentBalance): OrderDifference | null {
  const amount = calculatePaymentBalance(order).amountOutstanding;
  return amount > expectedBalance.amountOutstanding ? { kind: 'excessRefund', amount } : null;
}

export function findOverwrite(
  order: Order,
  mutationId: string,
  displayedValues: DisplayedValue[],
): OrderDifference | null {
  // The server also changes the fee by itself, when the edits of two devices together cross the free-delivery threshold.
  const isFeeEdited = displayedValues.some(({ field }) => field === 'deliveryFee');
  const edits = listOverwrites(order.editEvents, mutationId, displayedValues).filter(
    ({ field }) => field !== 'deliveryFee' || isFeeEdited,
  );
  return edits.length > 0 && !order.isAnonymized ? { kind: 'overwrite', edits } : null;
}

export function findFinalStatusDifference(order: Order, displayedOrder: DisplayedOrder): OrderDifference | null {
  const fieldEdits = order.isAnonymized ? [] : listOrderEdits(displayedOrder, order);
  const edits = [...fieldEdits, ...listFieldEdits(AMOUNT_FIELDS, displayedOrder, order)];
  if (edits.length === 0) return null;
  return { kind: 'finalStatus', status: order.status, edits, balance: calculatePaymentBalance(order) };
}
