import { randomBytes, randomUUID } from 'node:crypto';
import { DomainError, generateLinkToken, LIMITS, type CreateStoreRequest, type Store } from '@chanjang/core';
import type { Dependencies } from '../../dependencies';
import type { Session } from '../auth/sessions';
import { addLink } from '../links/queries';
import { findRecordedEntityId, insertIdempotencyRecords, type IdempotencyKey } from '../sync/idempotency';
import { getStore, insertMember, insertStore } from './queries';

export function getDefaultDisplayName(email: string): string {
  return email.slice(0, Math.min(email.indexOf('@'), LIMITS.nameLength));
}

/** Creates a store whose owner is the user of `session`. */
export async function createStore(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  { user, member }: Pick<Session, 'user' | 'member'>,
  request: CreateStoreRequest,
  idempotencyKey: IdempotencyKey | null,
): Promise<Store> {
  if (member) {
    const isRepeat = (await findRecordedEntityId(database, member.storeId, idempotencyKey)) !== undefined;
    if (!isRepeat) throw new DomainError('already_member');
    return getStore(database, member.storeId);
  }

  const now = clock.now();
  const { id = randomUUID(), displayName = getDefaultDisplayName(user.email), ...fields } = request;
  return database.transaction().execute(async (transaction) => {
    const linkToken = generateLinkToken(randomBytes);
    const store = await insertStore(transaction, { ...fields, id, linkToken, createdAt: now.toISOString() });
    await addLink(transaction, { token: linkToken, storeId: id, menuId: null });
    const isInserted = await insertMember(transaction, {
      id: randomUUID(),
      storeId: store.id,
      userId: user.id,
      role: 'owner',
      displayName,
      active: true,
    });
    if (!isInserted) throw new DomainError('already_member');
    if (idempotencyKey) {
      await insertIdempotencyRecords({ transaction, store, now }, store.id, [
        { ...idempotencyKey, entityId: store.id },
      ]);
    }
    return store;
  });
}
