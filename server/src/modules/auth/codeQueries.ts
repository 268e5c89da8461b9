import { sql, type Insertable, type Selectable } from 'kysely';
import type { Executor } from '../../database/connection';
import type { Tables } from '../../database/tables';

export type SignInCodeRow = Selectable<Tables['signInCodes']>;

/** The e-mail address of a request, and the hash of the IP address that sent it. */
export type CodeRequester = Pick<SignInCodeRow, 'email' | 'clientHash'>;

/** Makes the code requests and attempts for `email` serial, so that concurrent ones cannot exceed a limit. */
export async function lockEmail(transaction: Executor, email: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${email}, 0))`.execute(transaction);
}

/** Returns the codes that share the e-mail address or the client of `requester`, newest first. */
export function listRelatedCodes(executor: Executor, { email, clientHash }: CodeRequester): Promise<SignInCodeRow[]> {
  return executor
    .selectFrom('signInCodes')
    .selectAll()
    .where((eb) => eb.or({ email, clientHash }))
    .orderBy('requestedAt', 'desc')
    .execute();
}

export function listActiveCodes(executor: Executor, email: string, requestedAfter: Date): Promise<SignInCodeRow[]> {
  return executor
    .selectFrom('signInCodes')
    .selectAll()
    .where('email', '=', email)
    .where('isActive', 'is', true)
    .where('requestedAt', '>', requestedAfter.toISOString())
    .execute();
}

export async function insertCode(executor: Executor, code: Insertable<Tables['signInCodes']>): Promise<void> {
  await executor.insertInto('signInCodes').values(code).execute();
}

export async function deleteCode(executor: Executor, codeId: string): Promise<void> {
  await executor.deleteFrom('signInCodes').where('id', '=', codeId).execute();
}

/** Makes codeId the only active code of `requester`. */
export async function activateCode(executor: Executor, requester: CodeRequester, codeId: string): Promise<void> {
  await executor
    .updateTable('signInCodes')
    .set((eb) => ({ isActive: eb('id', '=', codeId).$castTo<boolean>() }))
    .where((eb) => eb.and(requester))
    .execute();
}

export async function deactivateCodes(executor: Executor, email: string): Promise<void> {
  await executor.updateTable('signInCodes').set({ isActive: false }).where('email', '=', email).execute();
}

export async function recordFailedAttempt(
  executor: Executor,
  codes: SignInCodeRow[],
  clientHash: string,
): Promise<void> {
  if (codes.length === 0) return;
  const codeIds = codes.map((code) => code.id);
  await executor
    .updateTable('signInCodes')
    .set({ failedClientHashes: sql`array_append(failed_client_hashes, ${clientHash})` })
    .where('id', 'in', codeIds)
    .execute();
}
