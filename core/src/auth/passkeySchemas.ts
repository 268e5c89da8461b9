import { z } from 'zod';
import { nameSchema } from '../validation/fields';

export const PASSKEY_PLATFORMS = ['ios', 'android'] as const;
export type PasskeyPlatform = (typeof PASSKEY_PLATFORMS)[number];

export const signInMethodsSchema = z.object({ passkeyPlatforms: z.array(z.enum(PASSKEY_PLATFORMS)) });
export type SignInMethods = z.infer<typeof signInMethodsSchema>;

export const passkeySchema = z.object({ id: z.string(), name: z.string(), createdAt: z.string() });
export type Passkey = z.infer<typeof passkeySchema>;

/** The fields of a WebAuthn credential in its JSON form that the server reads. */
const credentialSchema = z.object({ id: z.base64url().max(1400), rawId: z.string(), type: z.literal('public-key') });

export const registerPasskeyRequestSchema = z.object({
  name: nameSchema.describe('Names the device in the list of passkeys'),
  credential: credentialSchema.extend({
    response: z.object({ clientDataJSON: z.string(), attestationObject: z.string() }),
  }),
});
export type RegisterPasskeyRequest = z.infer<typeof registerPasskeyRequestSchema>;

export const verifyPasskeyRequestSchema = z.object({
  credential: credentialSchema.extend({
    response: z.object({ clientDataJSON: z.string(), authenticatorData: z.string(), signature: z.string() }),
  }),
});
export type VerifyPasskeyRequest = z.infer<typeof verifyPasskeyRequestSchema>;
