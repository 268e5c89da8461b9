import { hash, randomBytes } from 'node:crypto';
import { DomainError, type Member } from '@chanjang/core';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import { isReadOnlyError } from '../../database/errors';
import type { Dependencies } from '../../dependencies';
import { findRevocationCause, findSession, insertSession, updateSessionUse } from './queries';

export const SESSION_IDLE_DAYS = 90;

export type Session = { tokenHash: string; user: { id: string; email: string }; member: Member | null };

type SessionDependencies = Pick<Dependencies, 'database' | 'clock'>;

/** Returns the session token. Only its hash is stored. */
export async function createSession({ database, clock }: SessionDependencies, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await insertSession(database, { tokenHash: hash('sha256', token), userId, lastUsedAt: clock.now().toISOString() });
  return token;
}

export async function authenticateToken({ database, clock }: SessionDependencies, token: string): Promise<Session> {
  const now = clock.now();
  const tokenHash = hash('sha256', token);
  const session = await findSession(database, tokenHash, subDays(now, SESSION_IDLE_DAYS));
  if (!session) {
    const cause = await findRevocationCause(database, tokenHash);
    throw new DomainError('unauthorized', cause ? { reason: 'membership_revoked', cause } : {});
  }

  // Recording use once an hour keeps most requests free of this write. A read-only database still serves reads.
  if (new Date(session.lastUsedAt) < subHours(now, 1)) {
    await updateSessionUse(database, tokenHash, now).catch((error: Error) => {
      if (!isReadOnlyError(error)) throw error;
    });
  }
  return { tokenHash, user: { id: session.userId, email: session.email }, member: session.member };
}
