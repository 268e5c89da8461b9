import { randomUUID } from 'node:crypto';
import type { Member, RevocationCause } from '@chanjang/core';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Executor } from '../../database/connection';
import type { Tables } from '../../database/tables';

type SessionRow = { userId: string; email: string; lastUsedAt: string; member: Member | null };

/** Returns the id of the user with this address, creating the user if there is none. */
export async function upsertUser(executor: Executor, email: string, now: Date): Promise<string> {
  const user = await executor
    .insertInto('users')
    .values({ id: randomUUID(), email, createdAt: now.toISOString() })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return user.id;
}

export async function lockUser(transaction: Executor, userId: string): Promise<void> {
  await transaction.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
}

export async function insertSession(executor: Executor, session: Tables['sessions']): Promise<void> {
  await executor.insertInto('sessions').values(session).execute();
}

export function findSession(executor: Executor, tokenHash: string, usedAfter: Date): Promise<SessionRow | undefined> {
  return executor
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select((eb) => [
      'sessions.userId',
      'sessions.lastUsedAt',
      'users.email',
      jsonObjectFrom(
        eb.selectFrom('members').selectAll().whereRef('members.userId', '=', 'users.id').where('active', 'is', true),
      ).as('member'),
    ])
    .where('tokenHash', '=', tokenHash)
    .where('lastUsedAt', '>', usedAfter.toISOString())
    .executeTakeFirst();
}

export async function updateSessionUse(executor: Executor, tokenHash: string, now: Date): Promise<void> {
  await executor
    .updateTable('sessions')
    .set({ lastUsedAt: now.toISOString() })
    .where('tokenHash', '=', tokenHash)
    .execute();
}

export async function deleteSession(executor: Executor, tokenHash: string): Promise<void> {
  await executor.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}

/** A revoked session holds no user id and never expires, so a device learns `cause` however long it was offline. */
export async function revokeUserSessions(executor: Executor, userId: string, cause: RevocationCause): Promise<void> {
  const sessions = await executor.deleteFrom('sessions').where('userId', '=', userId).returning('tokenHash').execute();
  if (sessions.length === 0) return;
  await executor
    .insertInto('revokedSessions')
    .values(sessions.map(({ tokenHash }) => ({ tokenHash, cause })))
    .execute();
}

export async function findRevocationCause(executor: Executor, tokenHash: string): Promise<RevocationCause | undefined> {
  const query = executor.selectFrom('revokedSessions').select('cause').where('tokenHash', '=', tokenHash);
  return (await query.executeTakeFirst())?.cause;
}

/** Sessions, passkeys and memberships are deleted by cascade. */
export async function deleteUser(executor: Executor, user: { id: string; email: string }): Promise<void> {
  await executor.deleteFrom('signInCodes').where('email', '=', user.email).execute();
  await executor.deleteFrom('users').where('id', '=', user.id).execute();
}
