import type { Invite, Member, MemberWithEmail } from '@chanjang/core';
import type { Executor } from '../../database/connection';
import { requireRow } from '../../database/rows';
import type { Tables } from '../../database/tables';

/** Replaces an earlier, removed membership of the same store. Returns false when the user is already a member. */
export async function insertMember(executor: Executor, member: Member): Promise<boolean> {
  await executor
    .deleteFrom('members')
    .where('storeId', '=', member.storeId)
    .where('userId', '=', member.userId)
    .where('active', 'is', false)
    .execute();
  const row = await executor
    .insertInto('members')
    .values(member)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

/** Returns the owner first. Includes removed members. */
export function listMembers(executor: Executor, storeId: string): Promise<MemberWithEmail[]> {
  return executor
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .selectAll('members')
    .select('email')
    .where('storeId', '=', storeId)
    .orderBy('role')
    .orderBy('displayName')
    .execute();
}

export async function getMemberById(executor: Executor, storeId: string, memberId: string): Promise<Member> {
  const query = executor.selectFrom('members').selectAll().where('storeId', '=', storeId).where('id', '=', memberId);
  return requireRow(await query.executeTakeFirst());
}

export function findActiveMember(executor: Executor, userId: string): Promise<Member | undefined> {
  return executor
    .selectFrom('members')
    .selectAll()
    .where('userId', '=', userId)
    .where('active', '=', true)
    .executeTakeFirst();
}

export async function updateMemberRow(executor: Executor, memberId: string, fields: Partial<Member>): Promise<void> {
  await executor.updateTable('members').set(fields).where('id', '=', memberId).execute();
}

/** Returns false, inserting nothing, when the code exists. */
export async function insertInvite(executor: Executor, invite: Tables['invites']): Promise<boolean> {
  const row = await executor
    .insertInto('invites')
    .values(invite)
    .onConflict((conflict) => conflict.doNothing())
    .returning('code')
    .executeTakeFirst();
  return row !== undefined;
}

export async function getInvite(executor: Executor, storeId: string, code: string): Promise<Invite> {
  const query = executor
    .selectFrom('invites')
    .select(['code', 'expiresAt'])
    .where('storeId', '=', storeId)
    .where('code', '=', code);
  return requireRow(await query.executeTakeFirst());
}

export async function findInviteStoreId(executor: Executor, code: string): Promise<string | undefined> {
  const invite = await executor.selectFrom('invites').select('storeId').where('code', '=', code).executeTakeFirst();
  return invite?.storeId;
}

/** Returns the unused, unexpired invites, newest first. */
export function listUsableInvites(executor: Executor, storeId: string, now: Date): Promise<Invite[]> {
  return executor
    .selectFrom('invites')
    .select(['code', 'expiresAt'])
    .where('storeId', '=', storeId)
    .where('usedBy', 'is', null)
    .where('expiresAt', '>', now.toISOString())
    .orderBy('expiresAt', 'desc')
    .execute();
}

/** Returns false when the invite is used, expired or revoked. */
export async function markInviteUsed(executor: Executor, code: string, userId: string, now: Date): Promise<boolean> {
  const { numUpdatedRows } = await executor
    .updateTable('invites')
    .set({ usedBy: userId })
    .where('code', '=', code)
    .where('usedBy', 'is', null)
    .where('expiresAt', '>', now.toISOString())
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export async function deleteInvite(executor: Executor, code: string): Promise<void> {
  await executor.deleteFrom('invites').where('code', '=', code).execute();
}

export async function hasUsedInvite(executor: Executor, { storeId, userId }: Member, code: string): Promise<boolean> {
  const invite = await executor
    .selectFrom('invites')
    .select('code')
    .where((eb) => eb.and({ code, storeId, usedBy: userId }))
    .executeTakeFirst();
  return invite !== undefined;
}
