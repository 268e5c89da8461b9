import {
  applyMutation,
  createEntityReader,
  mergeEntities,
  type EntityLists,
  type LoadedEntities,
  type MutationRequest,
} from '@chanjang/core';
import type { MutationContext } from './executeMutation';

/** Runs the definition of `request` on `rows`, which must hold every stored entity that it reads. Stores nothing. */
export function applyRule(
  context: MutationContext,
  request: MutationRequest,
  rows: LoadedEntities,
): Required<EntityLists> {
  const changes = applyMutation(request, { ...context, entities: createEntityReader(context.store, rows) });
  return mergeEntities({}, changes);
}
