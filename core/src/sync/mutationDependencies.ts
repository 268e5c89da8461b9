import { MUTATION_DEFINITIONS, type Mutation, type MutationType } from './mutation';

export function listCreatedIds<Type extends MutationType>(mutation: Mutation<Type>): string[] {
  return MUTATION_DEFINITIONS[mutation.type].listCreatedIds(mutation, mutation.storeId);
}

export function listReferencedIds<Type extends MutationType>(mutation: Mutation<Type>): string[] {
  return MUTATION_DEFINITIONS[mutation.type].listReferencedIds(mutation).flatMap((id) => id ?? []);
}

/** Whether the entity of `mutation` cannot exist on the server without it. */
export function isCreation({ type }: Mutation): boolean {
  return MUTATION_DEFINITIONS[type].isCreation ?? false;
}

/** Returns the `candidates`, given in sequence order, that refer directly or indirectly to what `mutation` creates. */
export function listDependentMutations(mutation: Mutation, candidates: Mutation[]): Mutation[] {
  const createdIds = new Set(listCreatedIds(mutation));
  const dependents: Mutation[] = [];
  for (const candidate of candidates) {
    if (candidate.id === mutation.id || !listReferencedIds(candidate).some((id) => createdIds.has(id))) continue;
    dependents.push(candidate);
    for (const id of listCreatedIds(candidate)) createdIds.add(id);
  }
  return dependents;
}
