import { hash, randomUUID } from 'node:crypto';
import {
  calculateQuote,
  FULFILMENTS,
  linkOrderChangeSchema,
  linkOrderRequestSchema,
  parseTypedQty,
  type LineInput,
  type LinkOrderChange,
  type LinkOrderRequest,
} from '@chanjang/core';
import { z } from 'zod';
import type { LinkSubmission } from '../../modules/links/placeLinkOrders';
import type { IdempotencyKey } from '../../modules/sync/idempotency';
import { createIdempotencyKey } from '../../modules/sync/syncHeaders';
import { displayedMenuFieldSchema, type DisplayedMenu } from './displayedMenu';
import { getTimeFieldName, readTypedQtys } from './fieldNames';

const typedTextSchema = z.string().default('');

const formFieldsSchema = z.object({
  /** Random for each page load. */
  formId: z.string(),
  /** Differs between two deliberate orders with the same content. */
  nonce: typedTextSchema,
  name: typedTextSchema,
  phone: typedTextSchema,
  fulfilment: z.enum(FULFILMENTS).default('pickup'),
  address: typedTextSchema,
  region: typedTextSchema,
  pickupTime: typedTextSchema,
  deliveryTime: typedTextSchema,
  memo: typedTextSchema,
  payerName: typedTextSchema,
  cashReceiptNumber: typedTextSchema,
  remember: z.stringbool().default(false),
});

const formBodySchema = z.looseObject({
  displayedMenu: displayedMenuFieldSchema,
  isQuoteRequest: z.stringbool().default(false),
});

/** The fields exactly as typed. */
export type FormValues = z.infer<typeof formFieldsSchema> & { typedQtys: Record<string, string> };

export type PostedForm = {
  values: FormValues;
  displayedMenu: DisplayedMenu;
  /** The customer asked for the total, and no order is placed. */
  isQuoteRequest: boolean;
};

export function createFormValues(nonce: string | undefined): FormValues {
  return { ...formFieldsSchema.parse({ formId: randomUUID(), nonce }), remember: true, typedQtys: {} };
}

/** Throws only for a body that the order page cannot have produced. */
export function parsePostedForm(body: unknown): PostedForm {
  const { displayedMenu, isQuoteRequest, ...fields } = formBodySchema.parse(body);
  return {
    displayedMenu,
    isQuoteRequest,
    values: { ...formFieldsSchema.parse(fields), typedQtys: readTypedQtys(Object.entries(fields)) },
  };
}

/** Keeps a line whose qty is NaN, so that validation reports it. */
export function listTypedLines({ typedQtys }: FormValues): LineInput[] {
  return Object.entries(typedQtys)
    .map(([menuItemId, typedQty]) => ({ menuItemId, qty: parseTypedQty(typedQty) }))
    .filter((line) => line.qty !== 0);
}

/** Drops the fields of the other fulfilment, which are hidden but still posted. */
function toRequestFields(values: FormValues): object {
  const requestedTime = values[getTimeFieldName(values.fulfilment)];
  const pickupFields = values.fulfilment === 'pickup' && { address: null, region: null };
  return { ...values, ...pickupFields, requestedTime, lines: listTypedLines(values) };
}

function getExpectedValues({
  values,
  displayedMenu,
}: PostedForm): Pick<LinkOrderRequest, 'expectedTotal' | 'expectedItemNames'> {
  return {
    expectedTotal: calculateQuote(displayedMenu, values.typedQtys, values.fulfilment === 'delivery').total,
    expectedItemNames: Object.fromEntries(displayedMenu.items.map((item) => [item.id, item.name])),
  };
}

/**
 * Validates the form. The idempotency key identifies the content of the order, because Back loads the page again with
 * a new formId. The same content from the same formId is a retry and succeeds; from another formId it is rejected as
 * 'idempotency_key_reused', and the customer can confirm it under a new `nonce`.
 */
export function toLinkSubmission(
  form: PostedForm,
): Pick<LinkSubmission, 'request'> & { idempotencyKey: IdempotencyKey } {
  const content = linkOrderRequestSchema.parse(toRequestFields(form.values), { reportInput: true });
  const contentHash = hash('sha256', JSON.stringify([form.values.nonce, content]), 'base64url');
  return {
    request: { ...content, ...getExpectedValues(form) },
    idempotencyKey: createIdempotencyKey(contentHash, form.values.formId),
  };
}

/** Validates the form that changes an order. It does not show the cash receipt number, so a blank one is unchanged. */
export function toLinkOrderChange(form: PostedForm): LinkOrderChange {
  const fields = {
    ...toRequestFields(form.values),
    cashReceiptNumber: form.values.cashReceiptNumber.trim() || undefined,
    expectedEditCount: form.displayedMenu.changedOrder?.editCount,
  };
  return { ...linkOrderChangeSchema.parse(fields, { reportInput: true }), ...getExpectedValues(form) };
}
