import type { z } from 'zod';
import type { EditEvent, FieldEdit } from '../edit/fieldEdits';
import { DomainError } from '../error/domainError';
import type { Authorship } from '../order/schemas';
import type { Member } from '../store/schemas';
import type { Conflict } from './conflicts';
import type { EntityLists, EntityReader } from './entities';

export type RuleContext = {
  entities: EntityReader;
  member: Pick<Member, 'userId' | 'role'>;
  now: Date;
  /** The Idempotency-Key, which is the id of a queued mutation. */
  mutationId: string | null;
  /** The device has already reported the mutation as saved, so it has been promised to the customer. */
  isSavedOffline: boolean;
};

export type MutationMetadata = {
  /** Sent as the Idempotency-Key. */
  id: string;
  /** Increases with each mutation of a device. */
  sequence: number;
  storeId: string;
  userId: string;
  createdAt: string;
};

export type MutationRoute = { method: 'POST' | 'PUT' | 'PATCH' | 'DELETE'; path: string };

/**
 * `Request` is what the server also knows: the target and the `body`, which is sent unchanged. `DeviceFields` record what
 * the device displayed, for labels and conflicts. Devices store both, so a field that is added later must be optional.
 */
export type MutationDefinition<Request, DeviceFields = unknown> = {
  bodySchema: z.ZodType;
  getRoute: (request: Request) => MutationRoute;
  /** Whether the created ids cannot exist without this mutation. The ids of an upsert may have existed before. */
  isCreation?: boolean;
  listCreatedIds: (request: Request, storeId: string) => string[];
  /** Returns the ids that must exist on the server before it can apply the mutation. */
  listReferencedIds: (request: Request) => (string | null | undefined)[];
  /** Returns the created and changed entities. Throws a DomainError when a precondition fails. */
  applyMutation: (request: Request, context: RuleContext) => EntityLists;
  /** Returns what the device displays while the mutation is queued and applyMutation rejects it. */
  getFallbackEntities?: (mutation: Request & DeviceFields) => EntityLists;
  /** `response` is the body with which the server accepted the mutation. */
  listConflicts?: (mutation: Request & DeviceFields & MutationMetadata, response: unknown) => Conflict[];
};

export function limitToNow(timestamp: string, now: Date): string {
  return new Date(timestamp) <= now ? timestamp : now.toISOString();
}

/** A mutation that was saved offline keeps the time that the device displayed. */
export function getAuthorship(
  { member, now, isSavedOffline }: Pick<RuleContext, 'member' | 'now' | 'isSavedOffline'>,
  deviceTime?: string,
): Authorship {
  return { by: member.userId, at: isSavedOffline && deviceTime ? limitToNow(deviceTime, now) : now.toISOString() };
}

export function buildEditEvents(
  edits: FieldEdit[],
  { member, now, mutationId }: Pick<RuleContext, 'member' | 'now' | 'mutationId'>,
  at: string = now.toISOString(),
): EditEvent[] {
  return edits.map((edit) => ({ ...edit, by: member.userId, at, mutationId }));
}

export function assertOwner({ role }: Pick<Member, 'role'>): void {
  if (role !== 'owner') throw new DomainError('owner_required');
}
