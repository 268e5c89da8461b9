import {
  businessDateSchema,
  nameSchema,
  toBusinessDate,
  toTimeOfDay,
  toTimestamp,
  withReason,
  type Sale,
} from '@chanjang/core';
import { z } from 'zod';

const DEFAULT_END_TIME = '23:59';

export type SaleFields = Pick<Sale, 'title' | 'startsAt' | 'endsAt' | 'fulfilmentDate'>;

export const saleFormSchema = z
  .object({
    title: nameSchema,
    startDate: businessDateSchema,
    startTime: z.iso.time(),
    endDate: businessDateSchema,
    endTime: z.iso.time(),
    fulfilmentDate: businessDateSchema.nullable(),
  })
  .refine(
    ({ startDate, startTime, endDate, endTime }) => `${endDate}T${endTime}` > `${startDate}T${startTime}`,
    withReason('endBeforeStart', 'endTime'),
  )
  .refine(
    ({ endDate, fulfilmentDate }) => fulfilmentDate === null || endDate <= fulfilmentDate,
    withReason('endAfterFulfilmentDate', 'endDate'),
  );
export type SaleFormValues = z.infer<typeof saleFormSchema>;

export function toSaleFormValues({ title, startsAt, endsAt, fulfilmentDate }: SaleFields): SaleFormValues {
  return {
    title,
    startDate: toBusinessDate(startsAt),
    startTime: toTimeOfDay(startsAt),
    endDate: toBusinessDate(endsAt),
    endTime: toTimeOfDay(endsAt),
    fulfilmentDate,
  };
}

export function toSaleFields(values: SaleFormValues): SaleFields {
  return {
    title: values.title,
    startsAt: toTimestamp(values.startDate, values.startTime),
    endsAt: toTimestamp(values.endDate, values.endTime),
    fulfilmentDate: values.fulfilmentDate,
  };
}

/** A new sale runs from `now` until the end of that day. */
export function getDefaultSaleFields(now: Date): SaleFields {
  const endsAt = toTimestamp(toBusinessDate(now), DEFAULT_END_TIME);
  return { title: '', startsAt: now.toISOString(), endsAt, fulfilmentDate: null };
}

/** Returns only the edited fields, so that a late offline write overwrites nothing else. */
export function buildSaleUpdate(values: SaleFormValues, initialValues: SaleFormValues): Partial<SaleFields> {
  const initialFields: Record<string, unknown> = toSaleFields(initialValues);
  return Object.fromEntries(
    Object.entries(toSaleFields(values)).filter(([name, value]) => value !== initialFields[name]),
  );
}
