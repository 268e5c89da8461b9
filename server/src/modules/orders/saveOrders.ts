import {
  calculateBalanceChanges,
  calculateOrderCountChanges,
  calculateSpendingChanges,
  calculateStockChanges,
  getOrderMenuId,
  isCounterSale,
  type Authorship,
  type Order,
  type OrderChange,
} from '@chanjang/core';
import { addPrepaidEntries, type NewPrepaidEntry } from '../customers/prepaidLedger';
import { addCustomerStatistics, type StatisticsChange } from '../customers/queries';
import { updateStockConflicts } from '../menus/stockConflicts';
import { enqueueOrderNotifications } from '../notifications/enqueueOrderNotifications';
import type { StoreContext } from '../stores/storeTransaction';
import { updateDailyTotals, type TaxFlagChange } from './dailyTotals';
import { getNextOrderNumber, type NumberedOrder } from './queries';
import { savePayments } from './savePayments';
import { readTaxFlags } from './taxFlags';
import {
  addOrderedQty,
  insertOrderLines,
  insertOrderRows,
  insertStatusEvents,
  replaceOrderLines,
  updateOrderRow,
} from './writeQueries';

function listPrepaidEntries(change: OrderChange): NewPrepaidEntry[] {
  return [...calculateBalanceChanges([change])].map(([customerId, amount]) => ({
    customerId,
    amount,
    kind: amount < 0 ? 'order' : 'refund',
    orderId: change.after.id,
  }));
}

function listStatisticsChanges(changes: OrderChange[]): StatisticsChange[] {
  const orderCountChanges = calculateOrderCountChanges(changes);
  const spendingChanges = calculateSpendingChanges(changes);
  return [...new Set([...orderCountChanges.keys(), ...spendingChanges.keys()])].map((customerId) => ({
    customerId,
    orderCount: orderCountChanges.get(customerId) ?? 0,
    totalSpent: spendingChanges.get(customerId) ?? 0,
  }));
}

/** Brings stock, prepaid ledgers, customer statistics and daily totals into agreement with the stored orders. */
async function saveOrderEffects(
  context: StoreContext,
  changes: OrderChange[],
  taxFlags: TaxFlagChange,
  authorship: Authorship,
): Promise<void> {
  await addOrderedQty(context, calculateStockChanges(changes));
  await addPrepaidEntries(context, changes.flatMap(listPrepaidEntries), authorship);
  await addCustomerStatistics(context, listStatisticsChanges(changes));
  await updateDailyTotals(context.transaction, changes, taxFlags);
  for (const { after } of changes) {
    // The stock of a sale can appear on several dates.
    context.publishChange({ topic: 'orders', date: after.saleId ? undefined : after.businessDate });
  }
}

async function assignOrderNumbers({ transaction, store }: StoreContext, orders: Order[]): Promise<NumberedOrder[]> {
  const nextNumbersByDate = new Map<string, number>();
  const numberedOrders: NumberedOrder[] = [];
  for (const order of orders) {
    const date = order.businessDate;
    const number = nextNumbersByDate.get(date) ?? (await getNextOrderNumber(transaction, store.id, date));
    nextNumbersByDate.set(date, number + 1);
    numberedOrders.push({ ...order, number });
  }
  return numberedOrders;
}

/** Every new order, from any source, is numbered and stored here, with as many statements for many orders as for one. */
export async function saveNewOrders(
  context: StoreContext,
  newOrders: Order[],
  { linkToken, ...authorship }: Authorship & { linkToken?: string },
): Promise<NumberedOrder[]> {
  if (newOrders.length === 0) return [];
  const { transaction, store } = context;
  const orders = await assignOrderNumbers(context, newOrders);
  const notifiedOrderIds = orders
    .filter((order) => store.notifiesCounterSales || !isCounterSale(order))
    .map((order) => order.id);
  const statusEvents = orders.flatMap((order) => order.statusEvents);
  const changes = orders.map((order) => ({ before: null, after: order }));
  await insertOrderRows(context, orders, linkToken ?? null);
  const taxFlags = await insertOrderLines(transaction, orders);
  await insertStatusEvents(transaction, statusEvents);
  await saveOrderEffects(context, changes, { before: new Map(), after: taxFlags }, authorship);
  await enqueueOrderNotifications(context, notifiedOrderIds);
  return orders;
}

/** Every change to an existing order is stored here. Status events and payments are never removed. */
export async function saveChangedOrder(
  context: StoreContext,
  { before, after }: OrderChange & { before: NumberedOrder },
  authorship: Authorship,
): Promise<void> {
  const { transaction } = context;
  await updateOrderRow(transaction, { ...after, number: before.number });
  const flagsBefore = await readTaxFlags(transaction, [before.id]);
  const flagsAfter =
    after.lines === before.lines ? flagsBefore : await replaceOrderLines(transaction, after, flagsBefore);
  await insertStatusEvents(transaction, after.statusEvents.slice(before.statusEvents.length));
  await savePayments(context, { before, after }, authorship);
  await saveOrderEffects(context, [{ before, after }], { before: flagsBefore, after: flagsAfter }, authorship);
  // The account counts notification alerts, and a cancelled order has none.
  if (after.status === 'cancelled') context.publishChange({ topic: 'store' });
  const returnsStock = [...calculateStockChanges([{ before, after }]).values()].some((addedQty) => addedQty < 0);
  if (returnsStock) await updateStockConflicts(context, getOrderMenuId(after));
}
