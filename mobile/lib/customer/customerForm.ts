import {
  createCustomerRequestSchema,
  createTextSchema,
  findRegion,
  formatAliasList,
  formatPhone,
  formatPhoneList,
  LIMITS,
  parseAliasList,
  toOptionalText,
  updateCustomerRequestSchema,
  type Customer,
  type UpdateCustomerRequest,
} from '@chanjang/core';
import type { z } from 'zod';

import { createListFieldSchema } from '@/lib/form/createListFieldSchema';
import { omitUnchanged } from '@/lib/form/omitUnchanged';

function parsePhoneList(text: string): string[] {
  return text.split(',').filter((phone) => phone.trim() !== '');
}

const customerFormSchema = createCustomerRequestSchema.omit({ id: true }).extend({
  aliases: createListFieldSchema(updateCustomerRequestSchema.shape.aliases, parseAliasList),
  otherPhones: createListFieldSchema(updateCustomerRequestSchema.shape.otherPhones, parsePhoneList),
});
export type CustomerFormValues = z.infer<typeof customerFormSchema>;

/** A note that a sync has extended past the limit does not block an edit of the other fields. */
export function buildCustomerFormSchema(customer: Customer | undefined): typeof customerFormSchema {
  const maxNoteLength = Math.max(LIMITS.memoLength, customer?.note?.length ?? 0);
  return customerFormSchema.extend({ note: toOptionalText(createTextSchema(maxNoteLength)) });
}

/** A null region follows the address. */
export function getDefaultValues(
  customer: Customer | undefined,
  regions: string[],
): z.input<typeof customerFormSchema> {
  return {
    name: customer?.name ?? '',
    phone: formatPhone(customer?.phone ?? ''),
    otherPhones: formatPhoneList(customer?.otherPhones ?? []),
    address: customer?.address ?? '',
    region: customer && customer.region !== findRegion(customer.address, regions) ? customer.region : null,
    aliases: formatAliasList(customer?.aliases ?? []),
    note: customer?.note ?? '',
  };
}

export function buildUpdateRequest(
  customer: Customer,
  values: CustomerFormValues,
  regions: string[],
): UpdateCustomerRequest {
  const address = omitUnchanged(values.address, customer.address);
  const region = values.region ?? findRegion(values.address ?? null, regions);
  return {
    name: omitUnchanged(values.name, customer.name),
    phone: omitUnchanged(values.phone, customer.phone),
    otherPhones: omitUnchanged(values.otherPhones, customer.otherPhones),
    address,
    // A new address without a region would replace the region that the form shows.
    region: address === undefined ? omitUnchanged(region, customer.region) : region,
    aliases: omitUnchanged(values.aliases, customer.aliases),
    note: omitUnchanged(values.note, customer.note),
  };
}
