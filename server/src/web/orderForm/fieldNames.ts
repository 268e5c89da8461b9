import type { Fulfilment } from '@chanjang/core';

const QTY_FIELD_PREFIX = 'qty.';

export function getQtyFieldName(itemId: string): string {
  return QTY_FIELD_PREFIX + itemId;
}

/** Each fulfilment has its own list of times, and so its own field. */
export function getTimeFieldName(fulfilment: Fulfilment): `${Fulfilment}Time` {
  return `${fulfilment}Time`;
}

export function getErrorId(fieldName: string): string {
  return `${fieldName}-error`;
}

/** Returns the text of each quantity field by item id. */
export function readTypedQtys(fields: [name: string, value: unknown][]): Record<string, string> {
  const qtyFields = fields.filter(([name]) => name.startsWith(QTY_FIELD_PREFIX));
  return Object.fromEntries(qtyFields.map(([name, value]) => [name.slice(QTY_FIELD_PREFIX.length), String(value)]));
}
