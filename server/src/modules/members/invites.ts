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
import { findRecordedEntityId, insertIdempotencyRecords, type IdempotencyKey } from '../sync/idempotency';
import { addMember } from './members';
import {
  deleteInvite,
  findActiveMember,
  findInviteStoreId,
  getInvite,
  hasUsedInvite,
  insertInvite,
  markInviteUsed,
} from './queries';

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
  session: Session,
  { code, displayName }: RedeemInviteRequest,
  idempotencyKey: IdempotencyKey | null,
): Promise<Member> {
  const { user } = session;
  const storeId = session.member?.storeId ?? (await findInviteStoreId(dependencies.database, code));
  if (!storeId) throw new DomainError('invalid_invite');

  return runStoreTransaction(dependencies, storeId, async (context) => {
    const { transaction, now, publishChange } = context;
    const recordedMemberId = await findRecordedEntityId(transaction, storeId, idempotencyKey);
    // A simultaneous request may have added the member since the session was read.
    const existingMember = await findActiveMember(transaction, user.id);
    if (existingMember) {
      const isRepeat =
        recordedMemberId === existingMember.id || (await hasUsedInvite(transaction, existingMember, code));
      if (!isRepeat) throw new DomainError('already_member');
      return existingMember;
    }

    if (!(await markInviteUsed(transaction, code, user.id, now))) throw new DomainError('invalid_invite');
    const member = await addMember(transaction, { storeId, user, role: 'staff', displayName });
    if (idempotencyKey) await insertIdempotencyRecords(context, storeId, [{ ...idempotencyKey, entityId: member.id }]);
    publishChange({ topic: 'store' });
    return member;
  });
}
