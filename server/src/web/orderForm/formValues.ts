import { hash, randomUUID } from 'node:crypto';
import { calculateQuote, FULFILMENTS, linkOrderRequestSchema, parseTypedQty, type LineInput } from '@chanjang/core';
import { z } from 'zod';
import type { LinkSubmission } from '../../modules/links/placeLinkOrders';
import type { IdempotencyKey } from '../../modules/sync/idempotency';
import { createIdempotencyKey } from '../../modules/sync/syncHeaders';
import { displayedMenuFieldSchema, type DisplayedMenu } from './displayedMenu';
import { readTypedQtys } from './fieldNames';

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
  memo: typedTextSchema,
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

/**
 * Validates the form. The idempotency key identifies the content of the order, because Back loads the page again with
 * a new formId. The same content from the same formId is a retry and succeeds; from another formId it is rejected as
 * 'idempotency_key_reused', and the customer can confirm it under a new `nonce`.
 */
export function toLinkSubmission({
  values,
  displayedMenu,
}: PostedForm): Pick<LinkSubmission, 'request'> & { idempotencyKey: IdempotencyKey } {
  const isDelivery = values.fulfilment === 'delivery';
  const content = linkOrderRequestSchema.parse(
    { ...values, address: isDelivery ? values.address : null, lines: listTypedLines(values) },
    { reportInput: true },
  );
  const contentHash = hash('sha256', JSON.stringify([values.nonce, content]), 'base64url');
  const expectedTotal = calculateQuote(displayedMenu, values.typedQtys, isDelivery).total;
  const expectedItemNames = Object.fromEntries(displayedMenu.items.map((item) => [item.id, item.name]));
  return {
    request: { ...content, expectedTotal, expectedItemNames },
    idempotencyKey: createIdempotencyKey(contentHash, values.formId),
  };
}
