import { randomUUID } from 'node:crypto';
import { DomainError, LIMITS, type Member } from '@chanjang/core';
import type { Executor } from '../../database/connection';
import { revokeUserSessions } from '../auth/queries';
import type { Session } from '../auth/sessions';
import type { StoreContext } from '../stores/storeTransaction';
import type { MutationContext } from '../sync/executeMutation';
import { assertNameAvailable, findAvailableName } from './displayNames';
import { getMemberById, insertMember, listMembers, updateMemberRow } from './queries';

type NewMember = Pick<Member, 'storeId' | 'role'> & { user: Session['user']; displayName?: string };

async function listOtherMembers(executor: Executor, storeId: string, userId: string): Promise<Member[]> {
  return (await listMembers(executor, storeId)).filter((member) => member.userId !== userId);
}

/** displayName defaults to the local part of the e-mail address. It must not be the owner's; other repeats are numbered. */
export async function addMember(
  transaction: Executor,
  { storeId, user, role, displayName }: NewMember,
): Promise<Member> {
  const otherMembers = await listOtherMembers(transaction, storeId, user.id);
  const owners = otherMembers.filter((member) => member.role === 'owner');
  if (displayName) assertNameAvailable(displayName, owners);
  const preferredName = displayName ?? user.email.replace(/@.*/, '').slice(0, LIMITS.nameLength);

  const member = {
    id: randomUUID(),
    storeId,
    userId: user.id,
    role,
    displayName: findAvailableName(preferredName, otherMembers),
    active: true,
  };
  if (!(await insertMember(transaction, member))) throw new DomainError('already_member');
  return member;
}

export async function renameMember(
  { transaction, member, publishChange }: MutationContext,
  displayName: string,
): Promise<string> {
  assertNameAvailable(displayName, await listOtherMembers(transaction, member.storeId, member.userId));
  await updateMemberRow(transaction, member.id, { displayName });
  publishChange({ topic: 'store' });
  return member.id;
}

/** The row remains, so that order history still shows the name. */
export async function removeMember(
  { transaction, store, publishChange }: StoreContext,
  memberId: string,
): Promise<string> {
  const member = await getMemberById(transaction, store.id, memberId);
  if (member.role === 'owner') throw new DomainError('owner_not_removable');
  // A member who was removed earlier may have joined another store, whose sessions must stay valid.
  if (!member.active) return memberId;

  await updateMemberRow(transaction, memberId, { active: false });
  await revokeUserSessions(transaction, member.userId, 'member_removed');
  publishChange({ topic: 'store' });
  return memberId;
}
