import type { Authorship, ChangeEvent, Member } from '@chanjang/core';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Executor } from '../../database/connection';
import { getMember } from '../../plugins/authentication';
import { runStoreTransaction, type StoreContext } from '../stores/storeTransaction';
import { recordAppliedSequence } from './devices';
import { runIdempotentWrite } from './idempotency';
import { readIdempotencyKey, readSyncHeaders } from './syncHeaders';

export type MutationContext = StoreContext & {
  member: Member;
  /** The device has already reported the mutation as saved, so it has been promised to the customer. */
  isSavedOffline: boolean;
};

/**
 * Runs a member's write at most once per Idempotency-Key, in one store transaction.
 * `write` returns the id of the entity that it wrote. `readEntity` loads the response, also for a repeated key.
 */
export function executeMutation<Entity>(
  request: FastifyRequest,
  write: (context: MutationContext) => Promise<string>,
  readEntity: (executor: Executor, storeId: string, entityId: string) => Promise<Entity>,
): Promise<Entity> {
  const member = getMember(request);
  const idempotencyKey = readIdempotencyKey(request);
  const { deviceId, sequence, isSavedOffline } = readSyncHeaders(request);

  return runStoreTransaction(request.server.dependencies, member.storeId, async (context) => {
    const { transaction, store } = context;
    // Only a queued mutation has a sequence. Its device already shows the change and defers its refetch.
    const publishChange = (event: ChangeEvent): void =>
      context.publishChange(sequence ? { ...event, deviceId } : event);
    const { entityId } = await runIdempotentWrite(context, idempotencyKey, async () => ({
      entityId: await write({ ...context, publishChange, member, isSavedOffline }),
    }));
    if (deviceId && sequence) await recordAppliedSequence(transaction, member, deviceId, sequence);
    return readEntity(transaction, store.id, entityId);
  });
}

export const ID_RESPONSE = { 200: z.object({ id: z.string() }) };

/** The `readEntity` of a mutation that leaves no entity to return. */
export async function readId(_executor: Executor, _storeId: string, entityId: string): Promise<{ id: string }> {
  return { id: entityId };
}

/** A mutation that was saved offline keeps the time that the device showed. */
export function getAuthorship({ member, now, isSavedOffline }: MutationContext, deviceTime?: string): Authorship {
  return { by: member.userId, at: isSavedOffline && deviceTime ? deviceTime : now.toISOString() };
}
