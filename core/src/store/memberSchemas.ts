import { z } from 'zod';
import { withReason } from '../validation/describeIssue';
import { nameSchema } from '../validation/fields';
import { normalizeCode } from '../validation/normalizeText';
import { memberSchema } from './schemas';

export const INVITE_CODE_LENGTH = 6;

export const inviteSchema = z.object({ code: z.string(), expiresAt: z.string() });
export type Invite = z.infer<typeof inviteSchema>;

export const inviteCodeSchema = z
  .string()
  .overwrite(normalizeCode)
  .refine((code) => code.length === INVITE_CODE_LENGTH && /^[A-Z\d]+$/.test(code), withReason('inviteCode'));

export const redeemInviteRequestSchema = z.object({ code: inviteCodeSchema, displayName: nameSchema.optional() });
export type RedeemInviteRequest = z.infer<typeof redeemInviteRequestSchema>;

export const memberWithEmailSchema = memberSchema.extend({ email: z.string() });
export type MemberWithEmail = z.infer<typeof memberWithEmailSchema>;

export const updateProfileRequestSchema = z.object({ displayName: nameSchema });

export const deleteAccountRequestSchema = z.object({
  storeName: nameSchema.optional().describe('Required from an owner, whose store is deleted with the account'),
});
