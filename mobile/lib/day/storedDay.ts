import {
  buildStatusEvent,
  getOrderLineId,
  isFinalStatus,
  orderSchema,
  type Order,
  type OrderLine,
  type StatusEvent,
} from '@chanjang/core';

import { countBytes, selectWithinBudget } from '@/lib/storage/keyValueStorage';

import type { CachedDay } from './dayQuery';

/** The order of the values in an OrderTuple. A stored day is valid only for the same list. */
export const STORED_ORDER_FIELDS = orderSchema.omit({ lines: true, statusEvents: true }).keyof().options;

type LineTuple = [
  menuItemId: string,
  nameSnapshot: string,
  unitPrice: number,
  qty: number,
  freeQty: number,
  customUnitPrice: number | null,
  note: string | null,
];
type EventTuple = [from: StatusEvent['from'], to: StatusEvent['to'], by: string, at: string];
type OrderTuple = [values: unknown[], lines: LineTuple[], statusEvents: EventTuple[]];

/** A day without the field names and derived ids of its orders, which are most of its size. */
export type StoredDay = Omit<CachedDay, 'orders'> & { orderTuples: OrderTuple[] };

function encodeOrder(order: Order): OrderTuple {
  return [
    STORED_ORDER_FIELDS.map((field) => order[field]),
    order.lines.map((line) => [
      line.menuItemId,
      line.nameSnapshot,
      line.unitPrice,
      line.qty,
      line.freeQty,
      line.customUnitPrice,
      line.note,
    ]),
    order.statusEvents.map(({ from, to, by, at }) => [from, to, by, at]),
  ];
}

function decodeLine(
  orderId: string,
  [menuItemId, nameSnapshot, unitPrice, qty, freeQty, customUnitPrice, note]: LineTuple,
): OrderLine {
  return {
    id: getOrderLineId(orderId, menuItemId),
    orderId,
    menuItemId,
    nameSnapshot,
    unitPrice,
    qty,
    freeQty,
    customUnitPrice,
    note,
  };
}

function decodeOrder([values, lines, statusEvents]: OrderTuple): Order {
  const fields = Object.fromEntries(STORED_ORDER_FIELDS.map((field, index) => [field, values[index]])) as Order;
  return {
    ...fields,
    lines: lines.map((line) => decodeLine(fields.id, line)),
    statusEvents: statusEvents.map(([from, to, by, at]) => buildStatusEvent(fields.id, from, to, { by, at })),
  };
}

export function isStoredDay(data: unknown): data is StoredDay {
  return typeof data === 'object' && data !== null && 'orderTuples' in data;
}

/** Past budgetBytes, the day keeps its menus and as many orders as fit, unfinished ones first, and is partial. */
export function encodeDay({ orders, ...fields }: CachedDay, budgetBytes: number): StoredDay {
  const encodedOrders = orders.map((order) => ({ tuple: encodeOrder(order), isFinal: isFinalStatus(order.status) }));
  const tuplesByPriority = [...encodedOrders]
    .sort((first, second) => Number(first.isFinal) - Number(second.isFinal))
    .map(({ tuple }) => tuple);
  const selectedTuples = new Set(
    selectWithinBudget(tuplesByPriority, budgetBytes - countBytes(JSON.stringify(fields))),
  );
  const orderTuples = encodedOrders.map(({ tuple }) => tuple).filter((tuple) => selectedTuples.has(tuple));
  return orderTuples.length < orders.length ? { ...fields, orderTuples, isPartial: true } : { ...fields, orderTuples };
}

export function decodeDay({ orderTuples, ...fields }: StoredDay): CachedDay {
  return { ...fields, orders: orderTuples.map(decodeOrder) };
}
