import {
  formatPhone,
  FULFILMENTS,
  ORDER_SOURCES,
  type EditableCustomerField,
  type EditableOrderField,
  type EditValue,
  type FieldEdit,
  type OrderAmountField,
} from '@chanjang/core';
import { z } from 'zod';

import type { DescriptionContext } from './useDescriptionContext';

type DescribedField = EditableOrderField | EditableCustomerField | OrderAmountField;
type FormatValue = (value: string | number, context: DescriptionContext) => string;

const formatAmount: FormatValue = (value, { formatWon }) => formatWon(Number(value));

/** An element of a list is formatted like a single value. */
const VALUE_FORMATTERS: Record<DescribedField, FormatValue> = {
  qty: String,
  freeQty: String,
  customUnitPrice: formatAmount,
  customerId: (value, { getCustomerName }) => getCustomerName(String(value)),
  name: String,
  phone: (value) => formatPhone(String(value)),
  otherPhones: (value) => formatPhone(String(value)),
  aliases: String,
  source: (value, { t }) => t(`common:source.${z.enum(ORDER_SOURCES).parse(value)}`),
  fulfilment: (value, { t }) => t(`common:fulfilment.${z.enum(FULFILMENTS).parse(value)}`),
  region: String,
  address: String,
  requestedTime: (value, { formatTimeOfDay }) => formatTimeOfDay(String(value)),
  deliveryFee: formatAmount,
  manualDiscount: formatAmount,
  memo: String,
  note: String,
  rawMessage: String,
  payerName: String,
  cashReceiptNumber: String,
  total: formatAmount,
  prepaidApplied: formatAmount,
  amountPaid: formatAmount,
};

/** False for a field that only a later release has. */
function isDescribedField(field: string): field is DescribedField {
  return field in VALUE_FORMATTERS;
}

export function formatFieldLabel(
  { field, itemName }: Pick<FieldEdit, 'field' | 'itemName'>,
  { t }: DescriptionContext,
): string {
  const label = isDescribedField(field) ? t(`field.${field}`) : field;
  return itemName ? `${itemName} · ${label}` : label;
}

export function formatFieldValue(field: string, value: EditValue, context: DescriptionContext): string {
  const formatValue: FormatValue = isDescribedField(field) ? VALUE_FORMATTERS[field] : String;
  const texts = [value ?? []].flat().map((element) => formatValue(element, context));
  return texts.join(', ') || context.t('common:none');
}

/** An edit that was cleared by anonymizing has only its label, and one that appends lines has only those. */
export function formatEdit(edit: FieldEdit, context: DescriptionContext): string {
  const { field, from, to } = edit;
  const label = formatFieldLabel(edit, context);
  if (from === null && to === null) return label;
  if (typeof from === 'string' && typeof to === 'string' && to.startsWith(`${from}\n`)) {
    return `${label}: + ${to.slice(from.length).trim()}`;
  }
  return `${label}: ${formatFieldValue(field, from, context)} → ${formatFieldValue(field, to, context)}`;
}

/** Returns "label: value" for each editable field that `request` sets. */
export function listFieldTexts(
  request: Partial<Record<DescribedField, EditValue>>,
  context: DescriptionContext,
): string[] {
  return Object.keys(VALUE_FORMATTERS)
    .filter(isDescribedField)
    .flatMap((field) => {
      const value = request[field];
      return value === undefined
        ? []
        : `${formatFieldLabel({ field }, context)}: ${formatFieldValue(field, value, context)}`;
    });
}
