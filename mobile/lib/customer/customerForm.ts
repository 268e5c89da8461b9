import {
  createCustomerRequestSchema,
  createTextSchema,
  findRegion,
  formatAliasList,
  formatPhone,
  LIMITS,
  parseAliasList,
  toOptionalText,
  type Customer,
  type UpdateCustomerRequest,
} from '@chanjang/core';
import { z } from 'zod';

import { omitUnchanged } from '@/lib/form/omitUnchanged';

/** The aliases are typed in one field, so an issue of any alias is reported on that field. */
const aliasListSchema = z.string().transform((text, context) => {
  const { data = [], error } = createCustomerRequestSchema.shape.aliases.safeParse(parseAliasList(text));
  for (const issue of error?.issues ?? []) {
    if (issue.code === 'too_big') context.addIssue({ code: issue.code, origin: issue.origin, maximum: issue.maximum });
    else context.addIssue({ code: 'custom' });
  }
  return data;
});

const customerFormSchema = createCustomerRequestSchema.omit({ id: true }).extend({ aliases: aliasListSchema });
export type CustomerFormValues = z.infer<typeof customerFormSchema>;

/** A note that a sync has extended past the limit does not block an edit of the other fields. */
export function buildCustomerFormSchema(customer: Customer | undefined): typeof customerFormSchema {
  const maxNoteLength = Math.max(LIMITS.memoLength, customer?.note?.length ?? 0);
  return customerFormSchema.extend({ note: toOptionalText(createTextSchema(maxNoteLength)) });
}

export function getDefaultValues(customer: Customer | undefined): z.input<typeof customerFormSchema> {
  return {
    name: customer?.name ?? '',
    phone: formatPhone(customer?.phone ?? ''),
    address: customer?.address ?? '',
    region: customer?.region ?? null,
    aliases: formatAliasList(customer?.aliases ?? []),
    note: customer?.note ?? '',
  };
}

export function buildUpdateRequest(
  customer: Customer,
  values: CustomerFormValues,
  regions: string[],
): UpdateCustomerRequest {
  return {
    name: omitUnchanged(values.name, customer.name),
    phone: omitUnchanged(values.phone, customer.phone),
    address: omitUnchanged(values.address, customer.address),
    region: omitUnchanged(values.region ?? findRegion(values.address ?? null, regions), customer.region),
    aliases: omitUnchanged(values.aliases, customer.aliases),
    note: omitUnchanged(values.note, customer.note),
  };
}
