import { z } from 'zod';
import { withReason } from '../validation/describeIssue';
import { nameSchema } from '../validation/fields';
import { normalizeCode } from '../validation/normalizeText';
import { memberSchema } from './schemas';

export const INVITE_CODE_LENGTH = 6;

export const inviteSchema = z.object({ code: z.string(), expiresAt: z.string() });
export type Invite = z.infer<typeof inviteSchema>;

const CODE_IN_MESSAGE = new RegExp(`\\b[A-Z\\d]{${INVITE_CODE_LENGTH}}\\b`, 'g');

/** `text` is a code or a whole invite message, in which the code follows the store's name. */
function extractInviteCode(text: string): string {
  return text.match(CODE_IN_MESSAGE)?.at(-1) ?? normalizeCode(text);
}

export const inviteCodeSchema = z
  .string()
  .overwrite(extractInviteCode)
  .refine((code) => code.length === INVITE_CODE_LENGTH && /^[A-Z\d]+$/.test(code), withReason('inviteCode'));

export const redeemInviteRequestSchema = z.object({ code: inviteCodeSchema, displayName: nameSchema.optional() });
export type RedeemInviteRequest = z.infer<typeof redeemInviteRequestSchema>;

export const memberWithEmailSchema = memberSchema.extend({ email: z.string() });
export type MemberWithEmail = z.infer<typeof memberWithEmailSchema>;

export const updateProfileRequestSchema = z.object({ displayName: nameSchema });

export const deleteAccountRequestSchema = z.object({
  storeName: nameSchema.optional().describe('Required from an owner, whose store is deleted with the account'),
});
