import { DomainError } from '../error/domainError';
import type { Conflict } from './conflicts';
import * as definitions from './definitions';
import type { EntityLists, EntityReader } from './entities';
import type { MutationDefinition, MutationMetadata, MutationRoute, RuleContext } from './mutationDefinition';

export type MutationType = keyof typeof definitions;

type TypeArguments = {
  [Type in MutationType]: (typeof definitions)[Type] extends MutationDefinition<infer Request, infer DeviceFields>
    ? { request: Request; deviceFields: DeviceFields }
    : never;
};
type Requests = { [Type in MutationType]: TypeArguments[Type]['request'] };
type DeviceFields = { [Type in MutationType]: TypeArguments[Type]['deviceFields'] };

export const MUTATION_DEFINITIONS: { [Type in MutationType]: MutationDefinition<Requests[Type], DeviceFields[Type]> } =
  definitions;

/** A write as the server receives it. */
export type MutationRequest<Type extends MutationType = MutationType> = {
  [Key in Type]: { type: Key } & Requests[Key];
}[Type];

/** A write as a screen describes it. */
export type MutationInput<Type extends MutationType = MutationType> = {
  [Key in Type]: { type: Key } & Requests[Key] & DeviceFields[Key];
}[Type];

/** A write in the queue of a device. */
export type Mutation<Type extends MutationType = MutationType> = {
  [Key in Type]: { type: Key } & Requests[Key] & DeviceFields[Key] & MutationMetadata;
}[Type];

export function getMutationRoute<Type extends MutationType>(request: MutationRequest<Type>): MutationRoute {
  return MUTATION_DEFINITIONS[request.type].getRoute(request);
}

/** Returns the entities that `request` creates or changes. Throws a DomainError when a precondition fails. */
export function applyMutation<Type extends MutationType>(
  request: MutationRequest<Type>,
  context: RuleContext,
): EntityLists {
  return MUTATION_DEFINITIONS[request.type].applyMutation(request, context);
}

/** Returns the entities that a device displays as changed while `mutation` is in its queue. */
export function applyQueuedMutation<Type extends MutationType>(
  mutation: Mutation<Type>,
  entities: EntityReader,
): EntityLists {
  const definition = MUTATION_DEFINITIONS[mutation.type];
  try {
    return definition.applyMutation(mutation, {
      entities,
      // The screens offer only the actions of the member's role, and the server checks the role.
      member: { userId: mutation.userId, role: 'owner' },
      now: new Date(mutation.createdAt),
      mutationId: mutation.id,
      isSavedOffline: true,
    });
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    return definition.getFallbackEntities?.(mutation) ?? {};
  }
}

/** `response` is the body with which the server accepted `mutation`. */
export function listConflicts<Type extends MutationType>(mutation: Mutation<Type>, response: unknown): Conflict[] {
  const conflicts = MUTATION_DEFINITIONS[mutation.type].listConflicts?.(mutation, response) ?? [];
  return conflicts.map((conflict) => ({ ...conflict, sequence: mutation.sequence }));
}
