import { randomBytes } from 'node:crypto';
import {
  addDaysToTimestamp,
  DomainError,
  generateCode,
  INVITE_CODE_LENGTH,
  type Member,
  type RedeemInviteRequest,
} from '@chanjang/core';
import type { Dependencies } from '../../dependencies';
import type { Session } from '../auth/sessions';
import { runStoreTransaction, type StoreContext } from '../stores/storeTransaction';
import { addMember } from './members';
import { deleteInvite, getInvite, hasUsedInvite, insertInvite, listUsableInvites, markInviteUsed } from './queries';

const INVITE_LIFETIME_DAYS = 7;

/** Returns the code. */
export async function createInvite(context: StoreContext): Promise<string> {
  const { transaction, store, now, publishChange } = context;
  const code = generateCode(INVITE_CODE_LENGTH, randomBytes);
  const expiresAt = addDaysToTimestamp(now.toISOString(), INVITE_LIFETIME_DAYS);
  const isInserted = await insertInvite(transaction, { code, storeId: store.id, expiresAt, usedBy: null });
  if (!isInserted) return createInvite(context);
  publishChange({ topic: 'store' });
  return code;
}

export async function revokeInvite({ transaction, store, publishChange }: StoreContext, code: string): Promise<string> {
  const invite = await getInvite(transaction, store.id, code);
  await deleteInvite(transaction, invite.code);
  publishChange({ topic: 'store' });
  return code;
}

/** Repeating a successful redemption returns the same member. */
export async function redeemInvite(
  dependencies: Dependencies,
  { user, member }: Session,
  { code, displayName }: RedeemInviteRequest,
): Promise<Member> {
  const { database, clock } = dependencies;
  if (member && (await hasUsedInvite(database, member, code))) return member;
  if (member) throw new DomainError('already_member');

  const [invite] = await listUsableInvites(database, { code }, clock.now());
  if (!invite) throw new DomainError('invalid_invite');
  return runStoreTransaction(dependencies, invite.storeId, async ({ transaction, store, publishChange }) => {
    if (!(await markInviteUsed(transaction, code, user.id))) throw new DomainError('invalid_invite');
    publishChange({ topic: 'store' });
    return addMember(transaction, { storeId: store.id, user, role: 'staff', displayName });
  });
}
