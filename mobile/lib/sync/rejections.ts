import { describeError, isCreation, listDependentMutations, type Mutation } from '@chanjang/core';

import type { ErrorBody } from '@/lib/api/errors';
import type { RejectedMutation } from '@/store/mutationQueueStore';

const MISSING_ENTITY_CODES = ['not_found', 'item_not_found'];

/** What the server would answer to a mutation that refers to an entity whose creation it rejected. */
const NOT_FOUND_ERROR: ErrorBody = {
  code: 'not_found',
  message: describeError({ code: 'not_found', details: {} }, 'en'),
  details: {},
};

/** Returns the rejection of `mutation`, followed by those of the `pending` mutations that cannot succeed without it. */
export function buildRejections(mutation: Mutation, error: ErrorBody, pending: Mutation[]): RejectedMutation[] {
  const { code, message, details } = error;
  const dependents = isCreation(mutation) ? listDependentMutations(mutation, pending) : [];
  return [
    { mutation, error: { code, message, details } },
    ...dependents.map((dependent) => ({ mutation: dependent, error: NOT_FOUND_ERROR })),
  ];
}

/** Returns the mutations that were rejected because what `mutation` creates was missing. */
export function listBlockedMutations(mutation: Mutation, rejected: RejectedMutation[]): Mutation[] {
  const candidates = rejected.filter(({ error }) => MISSING_ENTITY_CODES.includes(error.code));
  return listDependentMutations(
    mutation,
    candidates.map((candidate) => candidate.mutation),
  );
}

export function listRejectedOrderCreations(rejected: RejectedMutation[]): Mutation<'createOrder'>[] {
  return rejected.flatMap(({ mutation }) => (mutation.type === 'createOrder' ? mutation : []));
}

/** Whether the cause of `rejection` is that its order is among the `rejected` ones. */
export function isBlockedByOrder(rejection: RejectedMutation, rejected: RejectedMutation[]): boolean {
  return listRejectedOrderCreations(rejected).some(
    (creation) => listBlockedMutations(creation, [rejection]).length > 0,
  );
}

/** Returns, by the id of each blocked mutation, the earliest rejected mutation that blocks it. */
export function mapBlockingMutations(rejected: RejectedMutation[]): Map<string, Mutation> {
  const blockersById = new Map<string, Mutation>();
  for (const { mutation } of rejected) {
    if (blockersById.has(mutation.id)) continue;
    for (const { id } of listBlockedMutations(mutation, rejected)) {
      if (!blockersById.has(id)) blockersById.set(id, mutation);
    }
  }
  return blockersById;
}
