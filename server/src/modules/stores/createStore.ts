import { randomBytes, randomUUID } from 'node:crypto';
import { DomainError, generateLinkToken, type CreateStoreRequest, type Store } from '@chanjang/core';
import type { Dependencies } from '../../dependencies';
import type { Session } from '../auth/sessions';
import { addLink } from '../links/queries';
import { addMember } from '../members/members';
import { findRecordedEntityId, insertIdempotencyRecords, type IdempotencyKey } from '../sync/idempotency';
import { getStore, insertStore } from './queries';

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
  const { id = randomUUID(), displayName, ...fields } = request;
  return database.transaction().execute(async (transaction) => {
    const linkToken = generateLinkToken(randomBytes);
    const store = await insertStore(transaction, { ...fields, id, linkToken, createdAt: now.toISOString() });
    await addLink(transaction, { token: linkToken, storeId: id, menuId: null });
    await addMember(transaction, { storeId: id, user, role: 'owner', displayName });
    if (idempotencyKey) {
      await insertIdempotencyRecords({ transaction, store, now }, store.id, [
        { ...idempotencyKey, entityId: store.id },
      ]);
    }
    return store;
  });
}
