import {
  describeIssue,
  nameSchema,
  optionalPhoneSchema,
  updateOrderRequestSchema,
  withReason,
  type Locale,
} from '@chanjang/core';
import { z } from 'zod';

import type { ResolvedOrderForm } from './resolveOrderForm';

/** In the order of the screen. */
export const VALIDATED_FIELDS = [
  'rawMessage',
  'customerName',
  'customerPhone',
  'address',
  'deliveryFee',
  'memo',
  'payerName',
  'cashReceiptNumber',
] as const;
export type FieldErrors = Partial<Record<(typeof VALIDATED_FIELDS)[number], string>>;

const fieldsSchema = updateOrderRequestSchema
  .pick({ rawMessage: true, address: true, deliveryFee: true, memo: true, payerName: true, cashReceiptNumber: true })
  .extend({ customerName: nameSchema.optional(), customerPhone: optionalPhoneSchema, isAddressRequired: z.boolean() })
  .refine((fields) => !fields.isAddressRequired || Boolean(fields.address), withReason('addressRequired', 'address'));

export function findFieldErrors({ values, customer, isNewCustomer }: ResolvedOrderForm, locale: Locale): FieldErrors {
  const isDelivery = values.fulfilment === 'delivery';
  const fields = {
    rawMessage: values.rawMessage,
    memo: values.memo,
    payerName: values.payerName,
    cashReceiptNumber: values.cashReceiptNumber,
    isAddressRequired: isDelivery && customer?.status !== 'anonymized',
    ...(isDelivery && { address: values.address, deliveryFee: values.deliveryFee ?? 0 }),
    ...(isNewCustomer && { customerName: customer?.name, customerPhone: customer?.phone }),
  };
  const { error } = fieldsSchema.safeParse(fields, { error: (issue) => describeIssue(issue, locale) });
  return Object.fromEntries(error?.issues.map(({ path, message }) => [path[0], message]) ?? []);
}

/** Only an in-store order may have no customer. An order that was saved without one can stay as it is. */
export function isCustomerMissing({ customer, order, preview }: ResolvedOrderForm): boolean {
  return customer === null && preview.source !== 'instore' && order?.customerId !== null;
}
