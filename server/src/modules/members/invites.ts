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
import { runIdempotentWrite, type IdempotencyKey } from '../sync/idempotency';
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

/** Returns the id of the member. Repeating a successful redemption returns the same id. */
async function addInvitedMember(
  { transaction, store, now, publishChange }: StoreContext,
  user: Session['user'],
  { code, displayName }: RedeemInviteRequest,
): Promise<string> {
  // A simultaneous request may have added the member since the session was read.
  const existingMember = await findActiveMember(transaction, user.id);
  if (existingMember) {
    if (!(await hasUsedInvite(transaction, existingMember, code))) throw new DomainError('already_member');
    return existingMember.id;
  }

  if (!(await markInviteUsed(transaction, code, user.id, now))) throw new DomainError('invalid_invite');
  const member = await addMember(transaction, { storeId: store.id, user, role: 'staff', displayName });
  publishChange({ topic: 'store' });
  return member.id;
}

export async function redeemInvite(
  dependencies: Dependencies,
  { user, member }: Session,
  request: RedeemInviteRequest,
  idempotencyKey: IdempotencyKey | null,
): Promise<Member> {
  const storeId = member?.storeId ?? (await findInviteStoreId(dependencies.database, request.code));
  if (!storeId) throw new DomainError('invalid_invite');

  return runStoreTransaction(dependencies, storeId, async (context) => {
    await runIdempotentWrite(context, idempotencyKey, async () => ({
      entityId: await addInvitedMember(context, user, request),
    }));
    // A repeated request finds no member if the owner has removed the user since the first one.
    const activeMember = await findActiveMember(context.transaction, user.id);
    if (!activeMember) throw new DomainError('invalid_invite');
    return activeMember;
  });
}
