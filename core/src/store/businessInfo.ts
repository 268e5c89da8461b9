import { z } from 'zod';
import { withReason } from '../validation/describeIssue';
import { createLineSchema, nameSchema, toOptionalText } from '../validation/fields';
import { LIMITS } from '../validation/limits';
import { normalizeUnicode } from '../validation/normalizeText';

/** Returns 10 digits, whatever their separators, as "123-45-67890". */
export function formatRegistrationNumber(text: string): string {
  const characters = normalizeUnicode(text, 'NFKC').replace(/[^\p{L}\p{N}]/gu, '');
  return characters.replace(/^(\d{3})(\d{2})(\d{5})$/, '$1-$2-$3');
}

export const businessInfoSchema = z.object({
  representativeName: nameSchema,
  address: createLineSchema(LIMITS.addressLength).min(1),
  email: createLineSchema(LIMITS.descriptionLength).check(z.email()),
  registrationNumber: z
    .string()
    .overwrite(formatRegistrationNumber)
    .refine((number) => /^\d{3}-\d{2}-\d{5}$/.test(number), withReason('registrationNumber'))
    .describe('사업자등록번호: 10 digits, stored as 123-45-67890'),
  mailOrderNumber: toOptionalText(createLineSchema(LIMITS.nameLength)).describe('통신판매업 신고번호'),
});
/** The seller details that the customer's pages and statements show beside the store's name and phone number. */
export type BusinessInfo = z.infer<typeof businessInfoSchema>;
