import type { ChangeEvent, Member, RuleContext } from '@chanjang/core';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Executor } from '../../database/connection';
import { getMember } from '../../plugins/authentication';
import { runStoreTransaction, type StoreContext } from '../stores/storeTransaction';
import { recordAppliedSequence } from './devices';
import { runIdempotentWrite } from './idempotency';
import { readIdempotencyKey, readSyncHeaders } from './syncHeaders';

export type MutationContext = StoreContext &
  Pick<RuleContext, 'mutationId' | 'isSavedOffline'> & {
    member: Member;
    /** The request comes from the mutation queue of a device. */
    isQueued: boolean;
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
  const requestFields = {
    member,
    mutationId: idempotencyKey?.key ?? null,
    isSavedOffline,
    isQueued: sequence !== undefined,
  };

  return runStoreTransaction(request.server.dependencies, member.storeId, async (context) => {
    const { transaction, store } = context;
    // Only a queued mutation has a sequence. Its device already shows the change and defers its refetch.
    const publishChange = (event: ChangeEvent): void =>
      context.publishChange(sequence ? { ...event, deviceId } : event);
    const { entityId } = await runIdempotentWrite(context, idempotencyKey, async () => ({
      entityId: await write({ ...context, ...requestFields, publishChange }),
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
