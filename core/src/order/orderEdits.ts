import { listFieldEdits, toRestoredFields, type EditEvent, type FieldEdit } from '../edit/fieldEdits';
import { DEFAULT_LINE_OPTIONS, type LineOptions } from './lines';
import type { UpdateOrderRequest } from './requests';
import type { Order, OrderLine } from './schemas';

type OrderField = Exclude<keyof UpdateOrderRequest & keyof Order, 'lines' | 'isDeliveryFeeManual'>;
type LineField = 'qty' | keyof LineOptions;
export type EditableOrderField = OrderField | LineField;

/** Anonymizing clears the history of a 'personal' field. A 'staffPrice' has history from the creation of the order on. */
type FieldKind = 'plain' | 'personal' | 'staffPrice';

const ORDER_FIELD_KINDS: Record<OrderField, FieldKind> = {
  customerId: 'plain',
  source: 'plain',
  fulfilment: 'plain',
  address: 'personal',
  requestedTime: 'plain',
  deliveryFee: 'plain',
  manualDiscount: 'staffPrice',
  memo: 'personal',
  rawMessage: 'personal',
  payerName: 'personal',
  cashReceiptNumber: 'personal',
};

const LINE_FIELD_KINDS: Record<LineField, FieldKind> = {
  qty: 'plain',
  freeQty: 'staffPrice',
  customUnitPrice: 'staffPrice',
  note: 'personal',
};

const FIELD_KINDS: Record<string, FieldKind> = { ...ORDER_FIELD_KINDS, ...LINE_FIELD_KINDS };
const ORDER_FIELDS = Object.keys(ORDER_FIELD_KINDS) as OrderField[];
const LINE_FIELDS = Object.keys(LINE_FIELD_KINDS) as LineField[];
const ABSENT_LINE = { qty: 0, ...DEFAULT_LINE_OPTIONS };

type LineValues = Pick<OrderLine, 'menuItemId' | 'nameSnapshot' | LineField>;
export type EditableValues = Partial<Pick<Order, OrderField>> & { lines: LineValues[] };

export function getEditableValues(order: Order): EditableValues {
  return {
    ...Object.fromEntries(ORDER_FIELDS.map((field) => [field, order[field]])),
    lines: order.lines.map(({ id, orderId, unitPrice, ...values }) => values),
  };
}

function listLineEdits(linesBefore: LineValues[], linesAfter: LineValues[]): FieldEdit[] {
  const before = new Map(linesBefore.map((line) => [line.menuItemId, line]));
  const after = new Map(linesAfter.map((line) => [line.menuItemId, line]));
  return [...new Map([...before, ...after])].flatMap(([menuItemId, { nameSnapshot }]) => {
    const edits = listFieldEdits(
      LINE_FIELDS,
      before.get(menuItemId) ?? ABSENT_LINE,
      after.get(menuItemId) ?? ABSENT_LINE,
    );
    return edits.map((edit) => ({ ...edit, menuItemId, itemName: nameSnapshot }));
  });
}

export function listOrderEdits(before: EditableValues, after: Order): FieldEdit[] {
  return [...listLineEdits(before.lines, after.lines), ...listFieldEdits(ORDER_FIELDS, before, after)];
}

/** Returns the prices that staff set on a new order, as edits of an order that has none. */
export function listStaffPriceEdits(order: Order): FieldEdit[] {
  return listOrderEdits({ manualDiscount: 0, lines: [] }, order).filter(
    ({ field }) => FIELD_KINDS[field] === 'staffPrice',
  );
}

export function anonymizeEditEvents(events: EditEvent[]): EditEvent[] {
  return events.map((event) => (FIELD_KINDS[event.field] === 'personal' ? { ...event, from: null, to: null } : event));
}

/** Returns the request that sets each field of `edits` back to its `from` value. */
export function buildOrderRestoreRequest(edits: FieldEdit[]): UpdateOrderRequest {
  const getFields = (menuItemId?: string): object =>
    toRestoredFields(edits.filter((edit) => edit.menuItemId === menuItemId));
  const menuItemIds = [...new Set(edits.flatMap((edit) => edit.menuItemId ?? []))];
  const lines = menuItemIds.map((menuItemId) => ({ menuItemId, ...getFields(menuItemId) }));
  return { ...getFields(), lines: lines.length > 0 ? lines : undefined };
}
