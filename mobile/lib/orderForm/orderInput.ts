import {
  mergeDefined,
  type ParsedLine,
  type ParsedOrder,
  sumLinesByItem,
  type Fulfilment,
  type LineChange,
  type Order,
  type OrderLine,
  type UpdateOrderRequest,
} from '@chanjang/core';

import type { DiscountInput } from './discountInput';
import { diffLineOptions, mergeLineOptions, toLineOptions, type LineOptionsById } from './lineOptions';

export type CustomerChoice =
  { kind: 'none' } | { kind: 'existing'; id: string } | { kind: 'new'; name: string; phone: string };

/**
 * One layer of the order form's values. The form shows the user's layer over that of the saved order or the pasted
 * message, and a default for each field that both leave undefined.
 */
export type OrderInput = {
  source?: UpdateOrderRequest['source'];
  customer?: CustomerChoice;
  /** By menu item id. Each quantity is its own field. */
  quantities: Record<string, number>;
  lineOptions?: LineOptionsById;
  discount?: DiscountInput;
  fulfilment?: Fulfilment;
  address?: string;
  requestedTime?: string | null;
  /** Undefined until staff type a fee, and null while the field is blank. */
  deliveryFee?: number | null;
  memo?: string;
  rawMessage?: string;
  payerName?: string;
  cashReceiptNumber?: string;
};

export const EMPTY_INPUT: OrderInput = { quantities: {} };

const FIELD_NAMES = [
  'source',
  'customer',
  'discount',
  'fulfilment',
  'address',
  'requestedTime',
  'deliveryFee',
  'memo',
  'rawMessage',
  'payerName',
  'cashReceiptNumber',
] as const;
export type FieldName = (typeof FIELD_NAMES)[number];

export function listDefinedFields(input: OrderInput): FieldName[] {
  return FIELD_NAMES.filter((name) => input[name] !== undefined);
}

export function isEmptyInput(input: OrderInput): boolean {
  return (
    listDefinedFields(input).length === 0 && Object.keys({ ...input.quantities, ...input.lineOptions }).length === 0
  );
}

export function mergeInputs(base: OrderInput, overrides: Partial<OrderInput>): OrderInput {
  return {
    ...mergeDefined(base, overrides),
    quantities: { ...base.quantities, ...overrides.quantities },
    lineOptions: mergeLineOptions(base.lineOptions, overrides.lineOptions),
  };
}

/** Returns the fields of `input` that differ from `base`. A missing quantity equals 0. */
export function diffInputs(input: OrderInput, base: OrderInput): OrderInput {
  const fields = listDefinedFields(input)
    .filter((name) => JSON.stringify(input[name]) !== JSON.stringify(base[name]))
    .map((name) => [name, input[name]]);
  const quantities = Object.entries(input.quantities).filter(([itemId, qty]) => qty !== (base.quantities[itemId] ?? 0));
  const lineOptions = diffLineOptions(input.lineOptions, base.lineOptions);
  return { ...Object.fromEntries(fields), quantities: Object.fromEntries(quantities), lineOptions };
}

/** Returns the fields of `input` that `other` defines too. */
export function intersectInputs(input: OrderInput, other: OrderInput): OrderInput {
  const fields = listDefinedFields(other).map((name) => [name, input[name]]);
  const quantities = Object.entries(input.quantities).filter(([itemId]) => itemId in other.quantities);
  return { ...Object.fromEntries(fields), quantities: Object.fromEntries(quantities) };
}

export function toQuantities(lines: LineChange[]): OrderInput['quantities'] {
  return Object.fromEntries(
    sumLinesByItem(lines).flatMap(({ menuItemId, qty }) => (qty === undefined ? [] : [[menuItemId, qty]])),
  );
}

export function toLines(quantities: OrderInput['quantities']): ParsedLine[] {
  return Object.entries(quantities).map(([menuItemId, qty]) => ({ menuItemId, qty }));
}

function toCustomerChoice(customerId: string | null): CustomerChoice {
  return customerId === null ? { kind: 'none' } : { kind: 'existing', id: customerId };
}

export function convertOrderToInput(order: Order): OrderInput {
  return {
    source: order.source === 'link' ? undefined : order.source,
    customer: toCustomerChoice(order.customerId),
    quantities: toQuantities(order.lines),
    lineOptions: toLineOptions(order.lines),
    discount: { unit: 'won', value: order.manualDiscount },
    fulfilment: order.fulfilment,
    address: order.address ?? undefined,
    requestedTime: order.requestedTime,
    deliveryFee: order.isDeliveryFeeManual ? order.deliveryFee : undefined,
    memo: order.memo ?? '',
    rawMessage: order.rawMessage ?? '',
    payerName: order.payerName ?? '',
    cashReceiptNumber: order.cashReceiptNumber ?? '',
  };
}

export function convertRequestToInput(request: UpdateOrderRequest): OrderInput {
  const toFieldText = (text: string | null | undefined): string | undefined => (text === null ? '' : text);
  return {
    source: request.source,
    customer: request.customerId === undefined ? undefined : toCustomerChoice(request.customerId),
    quantities: toQuantities(request.lines ?? []),
    lineOptions: toLineOptions(request.lines ?? []),
    discount: request.manualDiscount === undefined ? undefined : { unit: 'won', value: request.manualDiscount },
    fulfilment: request.fulfilment,
    address: toFieldText(request.address),
    requestedTime: request.requestedTime,
    deliveryFee: request.isDeliveryFeeManual === false ? undefined : request.deliveryFee,
    memo: toFieldText(request.memo),
    rawMessage: toFieldText(request.rawMessage),
    payerName: toFieldText(request.payerName),
    cashReceiptNumber: toFieldText(request.cashReceiptNumber),
  };
}

export function convertParsedOrderToInput({
  lines,
  fulfilment,
  address,
  requestedTime,
  memo,
}: ParsedOrder): OrderInput {
  return {
    quantities: toQuantities(lines),
    fulfilment: fulfilment ?? undefined,
    address: address ?? undefined,
    requestedTime: requestedTime ?? undefined,
    memo: memo ?? undefined,
  };
}

export function appendLine(text: string | null | undefined, line: string): string {
  return text ? `${text}\n${line}` : line;
}

function addToSavedLine(line: OrderLine, order: Order): OrderLine {
  const savedLine = order.lines.find(({ menuItemId }) => menuItemId === line.menuItemId);
  if (!savedLine) return line;
  return {
    ...savedLine,
    qty: savedLine.qty + line.qty,
    freeQty: savedLine.freeQty + line.freeQty,
    customUnitPrice: line.customUnitPrice ?? savedLine.customUnitPrice,
    note: [savedLine.note, line.note].filter(Boolean).join(', ') || null,
  };
}

/** Returns the edit that adds an unsaved order, given as its `input` and `preview`, to `order`. */
export function buildAdditionInput(order: Order, input: OrderInput, preview: Order): OrderInput {
  const lines = preview.lines.map((line) => addToSavedLine(line, order));
  const addition: OrderInput = {
    quantities: toQuantities(lines),
    lineOptions: toLineOptions(lines),
    discount: { unit: 'won', value: order.manualDiscount + preview.manualDiscount },
    fulfilment: input.fulfilment,
    address: input.address,
    requestedTime: input.requestedTime ?? undefined,
    deliveryFee: input.deliveryFee,
    memo: input.memo ? appendLine(order.memo, input.memo) : undefined,
    rawMessage: input.rawMessage ? appendLine(order.rawMessage, input.rawMessage) : undefined,
    payerName: input.payerName || undefined,
    cashReceiptNumber: input.cashReceiptNumber || undefined,
  };
  return diffInputs(addition, convertOrderToInput(order));
}
