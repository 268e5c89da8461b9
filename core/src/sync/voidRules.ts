import { DomainError } from '../error/domainError';
import type { VoidQuery } from '../order/requests';
import type { Authorship } from '../order/schemas';
import { canVoidEntry } from '../order/voiding';
import { getAuthorship, type MutationRoute, type RuleContext } from './mutationDefinition';

/** A DELETE has no body, so the time of the device is a query parameter. */
export function getVoidRoute(entryPath: string, { at }: VoidQuery): MutationRoute {
  return { method: 'DELETE', path: at ? `${entryPath}?at=${encodeURIComponent(at)}` : entryPath };
}

/** Returns the authorship of the void. Throws a DomainError unless context.member may void `entry`. */
export function authorizeVoid(entry: Authorship, { at }: VoidQuery, context: RuleContext): Authorship {
  const authorship = getAuthorship(context, at);
  if (!canVoidEntry(context.member, entry, authorship.at)) throw new DomainError('owner_required');
  return authorship;
}
