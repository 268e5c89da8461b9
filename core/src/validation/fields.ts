import { z } from 'zod';
import { isValidPhone, normalizePhone } from '../customer/phone';
import { withReason } from './describeIssue';
import { LIMITS } from './limits';
import { normalizeSingleLine, normalizeText } from './normalizeText';

type OptionalTextSchema = z.ZodOptional<z.ZodNullable<z.ZodString>>;

export function createLineSchema(maxLength: number): z.ZodString {
  return z.string().overwrite(normalizeSingleLine).max(maxLength);
}

export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().overwrite(normalizeText).max(maxLength);
}

/** Blank text becomes null, which clears the field. An omitted field stays undefined, which leaves it unchanged. */
export function toOptionalText(schema: z.ZodString): OptionalTextSchema {
  return schema
    .nullable()
    .overwrite((text) => (text === '' ? null : text))
    .optional();
}

function hasSupportedYear(dateText: string): boolean {
  return dateText >= '1900' && dateText < '3000';
}

export const idSchema = z.guid().toLowerCase();
export const linkTokenSchema = z.string().regex(/^[\w-]{16}$/);
export const nameSchema = createLineSchema(LIMITS.nameLength).min(1);
export const addressSchema = toOptionalText(createLineSchema(LIMITS.addressLength));
export const memoSchema = toOptionalText(createTextSchema(LIMITS.memoLength));
export const amountSchema = z.number().min(0).max(LIMITS.amount).int();
export const stockQtySchema = z.number().min(0).max(LIMITS.stockQty).int();

export const signedAmountSchema = z
  .number()
  .min(-LIMITS.amount)
  .max(LIMITS.amount)
  .int()
  .refine((amount) => amount !== 0, withReason('zeroAmount'));

export const phoneSchema = z.string().overwrite(normalizePhone).refine(isValidPhone, withReason('phone'));

export const optionalPhoneSchema = toOptionalText(
  z
    .string()
    .overwrite(normalizePhone)
    .refine((phone) => phone === '' || isValidPhone(phone), withReason('phone')),
);

/** A mobile phone number, or a business registration number of 10 digits. */
export const cashReceiptNumberSchema = toOptionalText(
  z
    .string()
    .overwrite(normalizePhone)
    .refine((number) => /^(\d{10,11})?$/.test(number), withReason('cashReceiptNumber')),
);

/** 'HH:mm' in Korea time. */
export const timeOfDaySchema = z.iso.time({ precision: -1 });

export const optionalTimeOfDaySchema = toOptionalText(
  z
    .string()
    .trim()
    .refine((time) => time === '' || timeOfDaySchema.safeParse(time).success, withReason('timeOfDay')),
);

export const businessDateSchema = z.iso.date({ abort: true }).refine(hasSupportedYear, withReason('year'));

/** Converted to UTC with milliseconds, so that timestamps compare correctly as strings. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine(hasSupportedYear, withReason('year'))
  .overwrite((timestamp) => new Date(timestamp).toISOString());

export const idParamsSchema = z.object({ id: idSchema });
export const dateParamsSchema = z.object({ date: businessDateSchema });
export const pageLimitSchema = z.coerce.number().min(1).max(LIMITS.pageSize).int().default(50);
export const integerCursorSchema = z.coerce.number().pipe(z.int32().min(0)).default(0);
