import { toBusinessDate } from '../date/businessDate';
import { appendToGroup } from '../paste/text/appendToGroup';
import { LIMITS } from '../validation/limits';
import type { Debtor, OpenOrder, RecordedTransfer } from './debtors';
import type { DepositSuggestion } from './schemas';
import { splitDeposit, sumAllocatedAmount } from './splitDeposit';

/** One way to allocate a deposit of `amount` to one debtor. */
export type Candidate = Pick<DepositSuggestion, 'orders' | 'topUp' | 'shortfall'> & {
  debtor: Debtor;
  fit: 'recorded' | 'exact' | 'some_orders' | 'part_payment' | 'excess' | 'top_up';
  amount: number;
  /** The date on which the latest of its orders or transfers was entered. Null for a new top-up. */
  entryDate: string | null;
};

function sumOutstanding(orders: OpenOrder[]): number {
  return orders.reduce((sum, order) => sum + order.amountOutstanding, 0);
}

function getLatestDate(timestamps: string[]): string | null {
  const latestTimestamp = [...timestamps].sort().at(-1);
  return latestTimestamp ? toBusinessDate(latestTimestamp) : null;
}

/** Pays `orders` with `amount`, and keeps any excess as a top-up. */
function buildCandidate(debtor: Debtor, fit: Candidate['fit'], orders: OpenOrder[], amount: number): Candidate {
  const { orders: shares, shortfall, excess } = splitDeposit(amount, orders);
  const { customer } = debtor;
  const topUp = customer && excess > 0 ? { customerId: customer.id, amount: excess, isRecorded: false } : undefined;
  const entryDate = getLatestDate(orders.map((order) => order.createdAt));
  return { debtor, fit, orders: shares, topUp, shortfall, amount, entryDate };
}

/** Links `transfers`, of which at most one is a top-up, and pays openOrders. */
function buildRecordedCandidate(debtor: Debtor, transfers: RecordedTransfer[], openOrders: OpenOrder[]): Candidate {
  const linkedShares = transfers.flatMap(({ order, amount }) => (order ? { ...order, amount, isRecorded: true } : []));
  const orders = [...linkedShares, ...splitDeposit(sumOutstanding(openOrders), openOrders).orders];
  const [topUp] = transfers.flatMap(({ order, customerId, amount }) =>
    !order && customerId ? { customerId, amount, isRecorded: true } : [],
  );
  const amount = sumAllocatedAmount({ orders, topUp });
  const entryDate = getLatestDate(transfers.map((transfer) => transfer.at));
  return { debtor, fit: 'recorded', orders, topUp, shortfall: 0, amount, entryDate };
}

/** Staff record one deposit for several orders as several transfers, at once or in the course of a day. */
function listTransferGroups(transfers: RecordedTransfer[]): RecordedTransfer[][] {
  const groups = new Map<string, RecordedTransfer[]>();
  for (const transfer of transfers) {
    appendToGroup(groups, transfer.at.slice(0, 'YYYY-MM-DDTHH:mm'.length), transfer);
    appendToGroup(groups, toBusinessDate(transfer.at), transfer);
  }
  return [...groups.values()].filter((group) => group.filter(({ order }) => !order).length <= 1);
}

function listRecordedCandidates(debtor: Debtor, amounts: Set<number>): Candidate[] {
  const singleCandidates = debtor.transfers
    .filter(({ amount }) => amounts.has(amount))
    .map((transfer) => buildRecordedCandidate(debtor, [transfer], []));
  const distinctGroups = new Map<string, Candidate>();
  for (const group of listTransferGroups(debtor.transfers)) {
    const groupAmount = group.reduce((sum, { amount }) => sum + amount, 0);
    for (const openOrders of [[], debtor.orders]) {
      if (group.length + openOrders.length === 1 || !amounts.has(groupAmount + sumOutstanding(openOrders))) continue;
      const candidate = buildRecordedCandidate(debtor, group, openOrders);
      distinctGroups.set(`${candidate.entryDate}/${candidate.amount}`, candidate);
    }
  }
  return [...singleCandidates, ...distinctGroups.values()];
}

/** Returns the candidates that have one of `amounts`, among recorded transfers, each order and all orders. */
export function listFixedCandidates(debtor: Debtor, amounts: Set<number>): Candidate[] {
  const { orders } = debtor;
  const orderGroups = [...orders.map((order) => [order]), ...(orders.length > 1 ? [orders] : [])];
  return [
    ...listRecordedCandidates(debtor, amounts),
    ...orderGroups
      .filter((group) => amounts.has(sumOutstanding(group)))
      .map((group) => buildCandidate(debtor, 'exact', group, sumOutstanding(group))),
  ];
}

/** Returns the orders of the oldest month that add up to `amount`, as those of a monthly statement do. */
function findMonthOrders(orders: OpenOrder[], amount: number): OpenOrder[] | undefined {
  const ordersByMonth = new Map<string, OpenOrder[]>();
  for (const order of orders) appendToGroup(ordersByMonth, order.businessDate.slice(0, 'YYYY-MM'.length), order);
  return [...ordersByMonth.values()].find((monthOrders) => sumOutstanding(monthOrders) === amount);
}

/** Returns the oldest consecutive orders that add up to `amount`. */
function findOrderRange(orders: OpenOrder[], amount: number): OpenOrder[] | null {
  const startIndexesBySum = new Map([[0, 0]]);
  let sum = 0;
  for (const [index, order] of orders.entries()) {
    sum += order.amountOutstanding;
    const startIndex = startIndexesBySum.get(sum - amount);
    if (startIndex !== undefined) return orders.slice(startIndex, index + 1);
    startIndexesBySum.set(sum, index + 1);
  }
  return null;
}

/** Returns the one order, or else all orders, whose outstanding amount is nearest to `amount` without an excess. */
function selectPartlyPaidOrders(orders: OpenOrder[], amount: number): OpenOrder[] {
  const { shortfall } = splitDeposit(amount, orders);
  const [nearestOrder] = orders
    .filter(({ amountOutstanding }) => amountOutstanding > amount && amountOutstanding - amount < shortfall)
    .sort((left, right) => left.amountOutstanding - right.amountOutstanding);
  return nearestOrder ? [nearestOrder] : orders;
}

/** Returns the best use of an `amount` that no fixed candidate has. Null if an excess cannot become a top-up. */
export function findFallbackCandidate(debtor: Debtor, amount: number): Candidate | null {
  const { orders, customer } = debtor;
  const orderRange = findMonthOrders(orders, amount) ?? findOrderRange(orders, amount);
  if (orderRange) return buildCandidate(debtor, 'some_orders', orderRange, amount);

  const excess = amount - sumOutstanding(orders);
  if (excess < 0) return buildCandidate(debtor, 'part_payment', selectPartlyPaidOrders(orders, amount), amount);
  if (!customer || excess > LIMITS.amount) return null;
  return buildCandidate(debtor, orders.length > 0 ? 'excess' : 'top_up', orders, amount);
}
