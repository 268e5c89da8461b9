import { z } from 'zod';
import { memberSchema, storeSchema } from '../store/schemas';
import { withReason } from '../validation/describeIssue';
import { createLineSchema } from '../validation/fields';
import { normalizeCode } from '../validation/normalizeText';

const MAX_EMAIL_LENGTH = 254;

const emailSchema = createLineSchema(MAX_EMAIL_LENGTH).toLowerCase().check(z.email());

const signInCodeSchema = z
  .string()
  .overwrite(normalizeCode)
  .refine((code) => /^\d{6}$/.test(code), withReason('signInCode'));

export const requestCodeRequestSchema = z.object({ email: emailSchema });

export const verifyCodeRequestSchema = z.object({ email: emailSchema, code: signInCodeSchema });
export type VerifyCodeRequest = z.infer<typeof verifyCodeRequestSchema>;

export const accountSchema = z.object({
  user: z.object({ id: z.string(), email: z.string() }),
  member: memberSchema.nullable(),
  store: storeSchema.nullable(),
  memberNames: z.record(z.string(), z.string()).describe('Display names by user id, removed members included'),
  hasNotifier: z.boolean().describe('false when the server has no notification service'),
  notificationAlertCount: z.int(),
  isStoreDiscardable: z.boolean().describe('The user owns a store without orders or prepaid balances'),
  publicUrl: z.string().describe('Origin of order links'),
});
export type Account = z.infer<typeof accountSchema>;

/** Why a 401 has the reason 'membership_revoked'. */
export type RevocationCause = 'member_removed' | 'store_deleted' | 'account_deleted';
