import { randomBytes, randomUUID } from 'node:crypto';
import { DomainError, generateLinkToken, type CreateStoreRequest, type Store } from '@chanjang/core';
import { requireRow } from '../../database/rows';
import type { Dependencies } from '../../dependencies';
import { lockUser } from '../auth/queries';
import type { Session } from '../auth/sessions';
import { addLink } from '../stores/linkQueries';
import { addMember } from '../members/members';
import { findActiveMember } from '../members/queries';
import { runIdempotentWrite, type IdempotencyKey } from '../sync/idempotency';
import { getStore, insertStore } from '../stores/queries';

/** Creates a store whose owner is `user`. */
export function createStore(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  { user }: Pick<Session, 'user'>,
  request: CreateStoreRequest,
  idempotencyKey: IdempotencyKey | null,
): Promise<Store> {
  const now = clock.now();
  const { id = randomUUID(), displayName, ...fields } = request;
  return database.transaction().execute(async (transaction) => {
    // There is no store to lock yet, so simultaneous requests wait for the row of the user.
    await lockUser(transaction, user.id);
    const member = await findActiveMember(transaction, user.id);
    await runIdempotentWrite({ transaction, store: { id: member?.storeId ?? id }, now }, idempotencyKey, async () => {
      if (member) throw new DomainError('already_member');
      const linkToken = generateLinkToken(randomBytes);
      await insertStore(transaction, { ...fields, id, linkToken, createdAt: now.toISOString() });
      await addLink(transaction, { token: linkToken, storeId: id, menuId: null });
      await addMember(transaction, { storeId: id, user, role: 'owner', displayName });
      return { entityId: id };
    });
    // The store is read through the membership, because `id` and the key come from the client.
    const owner = requireRow(await findActiveMember(transaction, user.id));
    return getStore(transaction, owner.storeId);
  });
}
