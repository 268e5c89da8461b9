import type { Passkey } from '@chanjang/core';
import { addMinutes } from 'date-fns/addMinutes';
import type { Executor } from '../../database/connection';
import { requireRow } from '../../database/rows';
import type { Tables } from '../../database/tables';
import type { Dependencies } from '../../dependencies';

const CHALLENGE_LIFETIME_MINUTES = 5;

type PasskeyRow = Tables['passkeys'];

/** userId is null for a sign-in challenge. */
export async function insertChallenge(
  { database, clock }: Dependencies,
  challenge: string,
  userId: string | null,
): Promise<void> {
  const expiresAt = addMinutes(clock.now(), CHALLENGE_LIFETIME_MINUTES).toISOString();
  await database.insertInto('passkeyChallenges').values({ challenge, userId, expiresAt }).execute();
}

/** Returns true at most once for each challenge. */
export async function consumeChallenge(
  { database, clock }: Dependencies,
  challenge: string,
  userId: string | null,
): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('passkeyChallenges')
    .where('challenge', '=', challenge)
    .where('userId', 'is not distinct from', userId)
    .where('expiresAt', '>', clock.now().toISOString())
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

/** Returns undefined, inserting nothing, when the credential is already registered. */
export function insertPasskey(executor: Executor, passkey: PasskeyRow): Promise<Passkey | undefined> {
  return executor
    .insertInto('passkeys')
    .values(passkey)
    .onConflict((conflict) => conflict.doNothing())
    .returning(['id', 'name', 'createdAt'])
    .executeTakeFirst();
}

export function findPasskey(executor: Executor, credentialId: string): Promise<PasskeyRow | undefined> {
  return executor.selectFrom('passkeys').selectAll().where('credentialId', '=', credentialId).executeTakeFirst();
}

export function listPasskeys(executor: Executor, userId: string): Promise<PasskeyRow[]> {
  return executor.selectFrom('passkeys').selectAll().where('userId', '=', userId).orderBy('createdAt').execute();
}

export async function updateSignCount(executor: Executor, passkeyId: string, signCount: number): Promise<void> {
  await executor.updateTable('passkeys').set({ signCount }).where('id', '=', passkeyId).execute();
}

export async function deletePasskey(executor: Executor, userId: string, passkeyId: string): Promise<{ id: string }> {
  const query = executor
    .deleteFrom('passkeys')
    .where('userId', '=', userId)
    .where('id', '=', passkeyId)
    .returning('id');
  return requireRow(await query.executeTakeFirst());
}
