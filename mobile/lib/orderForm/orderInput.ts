import {
  mergeDefined,
  type ParsedLine,
  type ParsedOrder,
  sumLinesByItem,
  type Fulfilment,
  type LineChange,
  type Order,
  type UpdateOrderRequest,
} from '@chanjang/core';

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
  fulfilment?: Fulfilment;
  address?: string;
  /** Undefined until staff type a fee, and null while the field is blank. */
  deliveryFee?: number | null;
  memo?: string;
  rawMessage?: string;
};

export const EMPTY_INPUT: OrderInput = { quantities: {} };

const FIELD_NAMES = ['source', 'customer', 'fulfilment', 'address', 'deliveryFee', 'memo', 'rawMessage'] as const;
export type FieldName = (typeof FIELD_NAMES)[number];

export function listDefinedFields(input: OrderInput): FieldName[] {
  return FIELD_NAMES.filter((name) => input[name] !== undefined);
}

export function isEmptyInput(input: OrderInput): boolean {
  return listDefinedFields(input).length === 0 && Object.keys(input.quantities).length === 0;
}

export function mergeInputs(base: OrderInput, overrides: Partial<OrderInput>): OrderInput {
  return { ...mergeDefined(base, overrides), quantities: { ...base.quantities, ...overrides.quantities } };
}

/** Returns the fields of `input` that differ from `base`. A missing quantity equals 0. */
export function diffInputs(input: OrderInput, base: OrderInput): OrderInput {
  const fields = listDefinedFields(input)
    .filter((name) => JSON.stringify(input[name]) !== JSON.stringify(base[name]))
    .map((name) => [name, input[name]]);
  const quantities = Object.entries(input.quantities).filter(([itemId, qty]) => qty !== (base.quantities[itemId] ?? 0));
  return { ...Object.fromEntries(fields), quantities: Object.fromEntries(quantities) };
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
    fulfilment: order.fulfilment,
    address: order.address ?? undefined,
    deliveryFee: order.isDeliveryFeeManual ? order.deliveryFee : undefined,
    memo: order.memo ?? '',
    rawMessage: order.rawMessage ?? '',
  };
}

export function convertRequestToInput(request: UpdateOrderRequest): OrderInput {
  const toFieldText = (text: string | null | undefined): string | undefined => (text === null ? '' : text);
  return {
    source: request.source,
    customer: request.customerId === undefined ? undefined : toCustomerChoice(request.customerId),
    quantities: toQuantities(request.lines ?? []),
    fulfilment: request.fulfilment,
    address: toFieldText(request.address),
    deliveryFee: request.isDeliveryFeeManual === false ? undefined : request.deliveryFee,
    memo: toFieldText(request.memo),
    rawMessage: toFieldText(request.rawMessage),
  };
}

export function convertParsedOrderToInput({ lines, fulfilment, address, memo }: ParsedOrder): OrderInput {
  return {
    quantities: toQuantities(lines),
    fulfilment: fulfilment ?? undefined,
    address: address ?? undefined,
    memo: memo ?? undefined,
  };
}

export function appendLine(text: string | null | undefined, line: string): string {
  return text ? `${text}\n${line}` : line;
}

/** Returns the edit that adds the input of an unsaved order to `order`. */
export function buildAdditionInput(order: Order, input: OrderInput): OrderInput {
  const addition = {
    quantities: toQuantities([...order.lines, ...toLines(input.quantities)]),
    fulfilment: input.fulfilment,
    address: input.address,
    deliveryFee: input.deliveryFee,
    memo: input.memo ? appendLine(order.memo, input.memo) : undefined,
    rawMessage: input.rawMessage ? appendLine(order.rawMessage, input.rawMessage) : undefined,
  };
  return diffInputs(addition, convertOrderToInput(order));
}
